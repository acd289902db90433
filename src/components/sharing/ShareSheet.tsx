import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Friend, Place } from '@/api/types';
import { FriendChecklist, SEARCHABLE_FRIEND_COUNT } from '@/components/friends/FriendChecklist';
import { Banner, Button, EmptyState, IconButton, Sheet, TextField } from '@/components/ui';
import { MAX_NOTE_LENGTH } from '@/domain/typedInput';
import type { Venue } from '@/domain/venues';
import { useShareForm } from '@/hooks/sharing/useShareForm';
import { useDeferredSessionExpiry } from '@/hooks/useDeferredSessionExpiry';
import { useFriends } from '@/store';
import { spacing, useIsCompactLayout } from '@/theme';

import { SharePreview } from './SharePreview';

const TITLE = 'Share with friends';

interface ShareSheetProps {
  venue: Venue;
  place: Place;
  isOpen: boolean;
  onClose: () => void;
}

function describeExistingAccess(venue: Venue, { id }: Friend): string | undefined {
  if (venue.ownPlace?.sharedWith.includes(id)) return 'Can already see it';
  if (venue.places.some(({ ownerId }) => ownerId === id)) return 'Has saved it';
  return venue.friendLikeIns.some(({ userId }) => userId === id) ? 'Already likes it' : undefined;
}

function NoFriendsSheet({ isOpen, onClose }: Pick<ShareSheetProps, 'isOpen' | 'onClose'>) {
  const navigation = useNavigation();

  function openFriends(): void {
    onClose();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Friends' }));
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={TITLE}>
      <EmptyState
        isCompact
        illustration="friends"
        title="No friends yet"
        message="Add a friend, then send them the places you love."
        action={{ label: 'Add a friend', icon: 'account-plus-outline', onPress: openFriends }}
      />
    </Sheet>
  );
}

/** Recommends the venue to the selected friends. Remount it for each use. */
export function ShareSheet({ venue, place, isOpen, onClose }: ShareSheetProps): ReactNode {
  const friendCount = useFriends().length;
  const isCompact = useIsCompactLayout();
  const form = useShareForm(venue, place);
  // Above a keyboard there is room for the preview or for the friend list, not both.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasUnsavedInput = form.message.trim() !== '';
  useDeferredSessionExpiry(isOpen && hasUnsavedInput);
  if (friendCount === 0) return <NoFriendsSheet isOpen={isOpen} onClose={onClose} />;

  const recipientCount = form.recipientIds.length;
  const sendLabel = recipientCount > 1 ? `Send (${recipientCount})` : 'Send';
  const isSendDisabled = recipientCount === 0 || form.messageError !== undefined;

  async function submitForm(): Promise<void> {
    if (await form.sendRecommendations()) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={TITLE}
      isFullHeight={friendCount >= SEARCHABLE_FRIEND_COUNT}
      hasUnsavedInput={hasUnsavedInput}
      footer={
        <>
          {form.status === 'failed' && (
            <Banner variant="error" message="It wasn’t sent. Free some space and try again." />
          )}
          {/* One row, so that the friends stay visible above the keyboard. */}
          <View style={styles.composer}>
            <TextField
              label="Message"
              isLabelHidden
              multiline
              placeholder="Add a message"
              value={form.message}
              onChangeText={form.setMessage}
              error={form.messageError}
              characterLimit={form.message === '' ? undefined : MAX_NOTE_LENGTH}
              containerStyle={styles.messageField}
              style={styles.messageInput}
            />
            {isCompact ? (
              <IconButton
                variant="filled"
                icon="send"
                label={sendLabel}
                isDisabled={isSendDisabled || form.status === 'sending'}
                onPress={submitForm}
                style={styles.sendIconButton}
              />
            ) : (
              <Button
                label={sendLabel}
                isDisabled={isSendDisabled}
                isLoading={form.status === 'sending'}
                onPress={submitForm}
                style={styles.sendButton}
              />
            )}
          </View>
        </>
      }
    >
      {!isKeyboardVisible && <SharePreview venue={venue} place={place} />}
      <FriendChecklist
        selectedIds={form.recipientIds}
        onChange={form.setRecipientIds}
        getStatus={(friend) => describeExistingAccess(venue, friend)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  messageField: { flex: 1 },
  messageInput: { minHeight: 48, maxHeight: 112 },
  sendButton: { minWidth: 88 },
  sendIconButton: { width: 52, height: 52 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Friend, Place } from '@/api/types';
import { PagedRows } from '@/components/lists/PagedRows';
import { AppText, Avatar, Button, ListRow, Sheet, useConfirm } from '@/components/ui';
import { getFirstName } from '@/domain/userNames';
import { useActions } from '@/store';

interface SharedWithSheetProps {
  place: Place;
  /** The friends that `place` is shared with. */
  friends: readonly Friend[];
  isOpen: boolean;
  onClose: () => void;
}

export function SharedWithSheet({
  place,
  friends,
  isOpen,
  onClose,
}: SharedWithSheetProps): ReactNode {
  const { unsharePlace, makePlacePrivate } = useActions();
  const confirm = useConfirm();

  async function stopSharing(friend: Friend): Promise<void> {
    const isConfirmed = await confirm({
      title: `Stop sharing with ${getFirstName(friend)}?`,
      message: `They won’t see ${place.name} any more. You can share it again later.`,
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isSaved = await unsharePlace(place.id, [friend.id]);
    // A failure is reported in a toast, which the open sheet would cover.
    if (!isSaved || friends.length === 1) onClose();
  }

  async function makePrivate(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Make it private?',
      message: `Only you will see ${place.name}. You can share it again later.`,
      confirmLabel: 'Make private',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await makePlacePrivate(place.id);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Shared with"
      footer={
        <Button
          variant="secondary"
          icon="lock-outline"
          label="Make it private"
          onPress={makePrivate}
        />
      }
    >
      <AppText variant="caption" color="textSecondary">
        They see everything but your private notes. Only you see this list.
      </AppText>
      <View>
        <PagedRows
          items={friends}
          moreLabel="Show more friends"
          renderItem={(friend) => (
            <ListRow
              key={friend.id}
              title={friend.displayName}
              subtitle={`@${friend.username}`}
              leading={<Avatar user={friend} size={38} />}
              trailing={
                <Button
                  variant="destructiveText"
                  size="small"
                  label="Stop sharing"
                  aria-label={`Stop sharing with ${friend.displayName}`}
                  onPress={() => stopSharing(friend)}
                  style={styles.stopButton}
                />
              }
            />
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stopButton: { maxWidth: '40%' },
});

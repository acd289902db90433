import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { FriendChecklist, SEARCHABLE_FRIEND_COUNT } from '@/components/friends/FriendChecklist';
import { AppText, Button, CheckboxRow, SectionTitle, Sheet } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import type { ShareSelection } from '@/domain/placeForm/sharing';
import type { PlaceFormValues } from '@/domain/placeForm/values';
import { useFriendsById } from '@/store';

interface VisibilitySelectorProps {
  /** The place's current shares, which the selector shows until the user changes it. */
  sharedWith: string[];
  style?: StyleProp<ViewStyle>;
}

export function VisibilitySelector({ sharedWith, style }: VisibilitySelectorProps): ReactNode {
  const { field } = useController<PlaceFormValues, 'shareSelection'>({ name: 'shareSelection' });
  const friendsById = useFriendsById();
  const [isOpen, setIsOpen] = useState(false);

  const selection: ShareSelection = field.value ?? {
    initialIds: sharedWith,
    friendIds: sharedWith,
    isReset: false,
  };
  const friendCount = selection.friendIds.length;
  const summary = friendCount === 0 ? 'Private' : formatCount(friendCount, 'friend');
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Button
        variant="secondary"
        icon={friendCount === 0 ? 'lock-outline' : 'account-multiple-outline'}
        label={summary}
        aria-label={`Who can see it: ${summary}`}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title="Who can see it?"
        isFullHeight={friendsById.size >= SEARCHABLE_FRIEND_COUNT}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <CheckboxRow
          role="radio"
          icon="lock-outline"
          title="Private"
          subtitle="Only you"
          isChecked={friendCount === 0}
          onChange={() => field.onChange({ ...selection, friendIds: [], isReset: true })}
        />
        <SectionTitle title="Or these friends" />
        <AppText variant="caption" color="textSecondary">
          {friendsById.size === 0
            ? 'Add friends from the Friends tab, then share this place with them.'
            : 'They see everything but your private notes, and get no notification.'}
        </AppText>
        <FriendChecklist
          selectedIds={selection.friendIds}
          onChange={(friendIds) => field.onChange({ ...selection, friendIds })}
        />
      </Sheet>
    </>
  );
}

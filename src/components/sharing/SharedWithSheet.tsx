import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Friend, Place } from '@/api/types';
import { AppText, Button, IconButton, Sheet, useConfirm } from '@/components/ui';
import { getFirstName } from '@/domain/userNames';
import { useActions } from '@/store';
import { useIsCompactLayout } from '@/theme';

import { FriendRows } from './FriendRows';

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
  const isCompact = useIsCompactLayout();

  async function stopSharing(friend: Friend): Promise<void> {
    const isConfirmed = await confirm({
      title: `Stop sharing with ${getFirstName(friend)}?`,
      message: `They won’t see ${place.name} any more. You can share it again later.`,
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isSaved = await unsharePlace(place.id, [friend.id]);
    if (isSaved && friends.length === 1) onClose();
  }

  async function makePrivate(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Make it private?',
      message: `Only you will see ${place.name}. You can share it again later.`,
      confirmLabel: 'Make private',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await makePlacePrivate(place.id)) onClose();
  }

  function renderStopButton(friend: Friend): ReactNode {
    const label = `Stop sharing with ${friend.displayName}`;
    const onPress = () => stopSharing(friend);
    return isCompact ? (
      <IconButton icon="account-remove-outline" color="error" label={label} onPress={onPress} />
    ) : (
      <Button
        variant="destructiveText"
        size="small"
        label="Stop sharing"
        aria-label={label}
        onPress={onPress}
      />
    );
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
        <FriendRows
          friends={friends}
          getActionProps={(friend) => ({ trailing: renderStopButton(friend) })}
        />
      </View>
    </Sheet>
  );
}

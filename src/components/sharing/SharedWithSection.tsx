import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Friend, Place } from '@/api/types';
import { AvatarStack, Card, ListRow, SectionTitle } from '@/components/ui';
import { getFirstName } from '@/domain/likeInSummary';
import { useFriends } from '@/store';
import { spacing } from '@/theme';

import { SharedWithSheet } from './SharedWithSheet';

const MAX_NAME_COUNT = 2;

function formatFriendNames(friends: readonly Friend[]): string {
  const names = friends.slice(0, MAX_NAME_COUNT).map(getFirstName);
  const remainingCount = friends.length - names.length;
  return remainingCount > 0
    ? `${names.join(', ')} and ${remainingCount} more`
    : names.join(' and ');
}

interface SharedWithSectionProps {
  /** A place that the viewer owns. */
  place: Place;
  onShare: () => void;
}

export function SharedWithSection({ place, onShare }: SharedWithSectionProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recipientIds = new Set(place.sharedWith);
  const friends = useFriends().filter(({ id }) => recipientIds.has(id));

  return (
    <>
      <SectionTitle title="Who can see it" />
      <Card contentStyle={styles.card}>
        {friends.length === 0 ? (
          <ListRow
            icon="lock-outline"
            title="Only you"
            subtitle="Choose friends to send it to"
            onPress={onShare}
          />
        ) : (
          <ListRow
            leading={<AvatarStack users={friends} size={34} />}
            title={formatFriendNames(friends)}
            subtitle="Review or stop sharing"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Card>
      <SharedWithSheet
        place={place}
        friends={friends}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});

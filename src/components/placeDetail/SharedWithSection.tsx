import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Place } from '@/api/types';
import { SharedWithSheet } from '@/components/sharing/SharedWithSheet';
import { AvatarStack, Card, ListRow } from '@/components/ui';
import { formatFirstNames } from '@/domain/userNames';
import { useFriends } from '@/store';
import { spacing } from '@/theme';

import { Section } from './Section';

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
    <Section title="Who can see it">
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
            title={formatFirstNames(friends)}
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
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});

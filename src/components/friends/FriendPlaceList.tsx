import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Friend } from '@/api/types';
import { PickCard } from '@/components/likeIns/PickCard';
import { OfflineBanner } from '@/components/lists/ListStates';
import { rowStyles, SectionedList } from '@/components/lists/SectionedList';
import { EmptyState, SectionTitle } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { getFirstName } from '@/domain/userNames';
import { useVenues } from '@/hooks/venues/useVenues';
import { spacing } from '@/theme';

import { buildFriendPlaceRows, type FriendPlaceRow } from './friendPlaceRows';

interface FriendPlaceListProps {
  friend: Friend;
  header: ReactNode;
}

/** A friend's places, each quoting that friend's note when there is one. */
export function FriendPlaceList({ friend, header }: FriendPlaceListProps): ReactNode {
  const venues = useVenues();
  const insets = useSafeAreaInsets();
  const rows = useMemo(() => buildFriendPlaceRows(venues, friend.id), [venues, friend.id]);
  const friendIds = useMemo(() => [friend.id], [friend.id]);

  const renderRow = useCallback<ListRenderItem<FriendPlaceRow>>(
    ({ item: row }) =>
      row.type === 'heading' ? (
        <SectionTitle
          title={row.title}
          detail={formatCount(row.placeCount, 'place')}
          style={rowStyles.heading}
        />
      ) : (
        <View style={rowStyles.card}>
          <PickCard venue={row.venue} place={row.place} preferredFriendIds={friendIds} />
        </View>
      ),
    [friendIds],
  );

  return (
    <SectionedList
      rows={rows}
      renderItem={renderRow}
      header={
        <View style={styles.header}>
          <OfflineBanner />
          {header}
        </View>
      }
      emptyState={
        <EmptyState
          isCompact
          title="Nothing shared yet"
          message={`The places ${getFirstName(friend)} shares with you will appear here, with their notes.`}
        />
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.lg },
});

import type { FlashListProps, ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRowKey } from '@/components/lists/listRows';
import { LiveList } from '@/components/lists/LiveList';
import { contentColumnStyle, SectionTitle } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { useSharingCounts } from '@/hooks/friends/useSharingCounts';
import { spacing } from '@/theme';

import { FriendCard } from './FriendCard';
import type { FriendRow } from './friendRows';
import { RequestCard } from './RequestCard';

function getRowType(row: FriendRow): string {
  return row.type === 'user' && row.relationship?.status === 'friend' ? 'friend' : row.type;
}

interface FriendListProps extends Pick<FlashListProps<FriendRow>, 'onScroll'> {
  rows: readonly FriendRow[];
  /** See `LiveList`. */
  resetKey: string;
  header: ReactNode;
  footer: ReactNode;
}

export function FriendList({
  rows,
  resetKey,
  header,
  footer,
  onScroll,
}: FriendListProps): ReactNode {
  const { ownPlaceCount, receivedCounts, sharedCounts } = useSharingCounts();

  const renderRow = useCallback<ListRenderItem<FriendRow>>(
    ({ item: row }) => {
      if (row.type === 'heading') {
        const detail = formatCount(row.userCount, 'person', 'people');
        return <SectionTitle title={row.title} detail={detail} style={styles.heading} />;
      }
      const { user, relationship } = row;
      return (
        <View style={styles.card}>
          {relationship?.status === 'friend' ? (
            <FriendCard
              friend={user}
              receivedCount={receivedCounts.get(user.id) ?? 0}
              isSharingOffered={ownPlaceCount > 0 && !sharedCounts.has(user.id)}
            />
          ) : (
            <RequestCard user={user} request={relationship} />
          )}
        </View>
      );
    },
    [ownPlaceCount, receivedCounts, sharedCounts],
  );

  return (
    <LiveList
      data={rows}
      getKey={getRowKey}
      getItemType={getRowType}
      resetKey={resetKey}
      renderItem={renderRow}
      onScroll={onScroll}
      ListHeaderComponent={<View>{header}</View>}
      ListFooterComponent={<View>{footer}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumnStyle, paddingTop: spacing.xl, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.xs, paddingBottom: 10 },
  card: { paddingBottom: spacing.md },
});

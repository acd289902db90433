import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Recommendation } from '@/api/types';
import { InboxToolbar } from '@/components/inbox/InboxToolbar';
import { RecommendationCard } from '@/components/inbox/RecommendationCard';
import { FirstLoadState } from '@/components/lists/ListStates';
import { LiveList } from '@/components/lists/LiveList';
import { contentColumnStyle, EmptyState, Screen, SkeletonRows, StackHeader } from '@/components/ui';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { RootScreenProps } from '@/navigation/types';
import { useLoadStatus, useRecommendations } from '@/store';
import { spacing } from '@/theme';

function getRecommendationKey({ id }: Recommendation): string {
  return id;
}

export function InboxScreen({ navigation }: RootScreenProps<'Inbox'>): ReactNode {
  const recommendations = useRecommendations();
  const loadStatus = useLoadStatus();
  const currentTimeMs = useCurrentTime();
  const insets = useSafeAreaInsets();

  const renderRecommendation = useCallback<ListRenderItem<Recommendation>>(
    ({ item }) => (
      <View style={styles.row}>
        <RecommendationCard recommendation={item} currentTimeMs={currentTimeMs} />
      </View>
    ),
    [currentTimeMs],
  );

  const emptyState =
    loadStatus === 'ready' ? (
      <EmptyState
        illustration="inbox"
        title="No recommendations yet"
        message="When a friend sends you a place, it arrives here with their message."
        action={{
          label: 'Find friends',
          icon: 'account-plus-outline',
          onPress: () => navigation.popTo('Tabs', { screen: 'Friends' }),
        }}
      />
    ) : (
      <FirstLoadState subject="your Inbox" skeleton={<SkeletonRows label="Loading Inbox" />} />
    );

  return (
    <Screen header={<StackHeader title="Inbox" />}>
      <LiveList
        data={recommendations}
        getKey={getRecommendationKey}
        renderItem={renderRecommendation}
        ListHeaderComponent={InboxToolbar}
        ListEmptyComponent={emptyState}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumnStyle, paddingTop: spacing.lg },
  row: { paddingBottom: spacing.md },
});

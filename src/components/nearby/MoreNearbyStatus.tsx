import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { useGridColumnCount } from '@/components/lists/cardGrid';
import { AppText, Banner, SkeletonRows } from '@/components/ui';
import type { NearbyResults } from '@/hooks/nearby/useNearbyResults';
import { spacing } from '@/theme';

import { NoticeCard } from './NoticeCard';

/** The footer of More nearby: the provider's attribution, or a loading, error or empty state. */
export function MoreNearbyStatus({
  providerSearch: { status, data, error, retry },
  moreNearby,
}: Pick<NearbyResults, 'providerSearch' | 'moreNearby'>): ReactNode {
  const columnCount = useGridColumnCount();
  if (status === 'error') {
    return (
      <Banner
        variant="error"
        title="Couldn’t search nearby"
        message={getErrorMessage(error)}
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (!data)
    return <SkeletonRows label="Searching nearby" rowCount={3} columnCount={columnCount} />;
  if (moreNearby.length > 0) {
    return (
      <AppText variant="caption" color="textSecondary" isCentered style={styles.attribution}>
        Place data © OpenStreetMap contributors
      </AppText>
    );
  }
  return data.hasCoverage ? (
    <NoticeCard
      icon="magnify"
      title="Nothing more nearby"
      message="Try a wider radius or other words."
    />
  ) : (
    <NoticeCard
      icon="map-marker-off"
      title="No place data here"
      message="Pinfolk has no listings for this area. Friends’ picks and your own places still work."
    />
  );
}

const styles = StyleSheet.create({
  attribution: { paddingTop: spacing.md },
});

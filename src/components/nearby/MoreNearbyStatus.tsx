import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { AppText, Banner, SkeletonRows } from '@/components/ui';
import type { NearbyResults } from '@/hooks/nearby/useNearbyResults';
import { spacing } from '@/theme';

import { NoticeCard } from './NoticeCard';

/** The end of More nearby: the provider's attribution, or why it lists nothing. */
export function MoreNearbyStatus({
  providerSearch: { status, data, error, retry },
  moreNearby,
}: Pick<NearbyResults, 'providerSearch' | 'moreNearby'>): ReactNode {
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
  if (!data) return <SkeletonRows label="Searching nearby" rowCount={3} />;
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

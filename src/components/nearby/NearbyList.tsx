import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import type { ProviderPlace } from '@/api/types';
import { PickCard } from '@/components/likeIns/PickCard';
import { getRowKey, getRowType } from '@/components/lists/listRows';
import { LiveList } from '@/components/lists/LiveList';
import { AppText, Banner, contentColumnStyle, Divider, SectionTitle } from '@/components/ui';
import type { NearbyOrigin } from '@/domain/nearby';
import type { NearbyFilterState } from '@/hooks/nearby/useNearbyFilters';
import { useNearbyResults } from '@/hooks/nearby/useNearbyResults';
import { useLocation } from '@/hooks/useLocation';
import { useIsOnline } from '@/store';
import { radii, spacing, useTheme } from '@/theme';

import { MoreNearbyStatus } from './MoreNearbyStatus';
import { NearbyControls } from './NearbyControls';
import { buildNearbyRows, type NearbyRow } from './nearbyRows';
import { NoPicksNotice } from './NoPicksNotice';
import { ProviderResultRow } from './ProviderResultRow';

interface NearbyListProps {
  origin: NearbyOrigin;
  filters: NearbyFilterState;
  onChooseCity: () => void;
  onScroll: ScrollViewProps['onScroll'];
}

export function NearbyList({
  origin,
  filters,
  onChooseCity,
  onScroll,
}: NearbyListProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { refreshPosition } = useLocation();
  const { locatedVenues, sections, providerSearch, moreNearby, filterCategories } =
    useNearbyResults(origin, filters);

  const { radiusMeters, terms, order, categoryId, friendIds } = filters;
  const hasPicks = sections.picks.length > 0;
  const resetKey = JSON.stringify([
    origin.city,
    radiusMeters,
    terms,
    order,
    categoryId,
    friendIds,
    hasPicks,
  ]);

  const isOffline = !isOnline || providerSearch.status === 'offline';
  const hasMoreNearby = !isOffline && providerSearch.status !== 'idle';
  const rows = useMemo(
    () => buildNearbyRows(sections, hasMoreNearby ? moreNearby : null),
    [sections, hasMoreNearby, moreNearby],
  );

  const openAddPlace = useCallback(
    (providerPlace: ProviderPlace) => navigation.navigate('AddPlace', { providerPlace }),
    [navigation],
  );

  function refreshSearch(): void {
    void refreshPosition();
    providerSearch.retry();
  }

  function renderRow({ item: row }: { item: NearbyRow }) {
    switch (row.type) {
      case 'title':
        return <SectionTitle title={row.title} detail={row.detail} style={styles.title} />;
      case 'venue':
        return (
          <PickCard
            venue={row.entry.venue}
            place={row.entry.place}
            rank={row.entry.rank}
            distanceMeters={row.entry.distanceMeters}
            terms={terms}
            preferredFriendIds={friendIds}
            style={styles.card}
          />
        );
      case 'noPicks':
        return (
          <View style={styles.card}>
            <NoPicksNotice
              filters={filters}
              widerRadius={sections.widerRadius}
              onChooseCity={onChooseCity}
            />
          </View>
        );
      case 'providerResult':
        return (
          <View
            style={[
              styles.result,
              { backgroundColor: colors.surface },
              row.isFirst && styles.firstResult,
              row.isLast && styles.lastResult,
            ]}
          >
            <ProviderResultRow result={row.result} onSelect={openAddPlace} />
            {!row.isLast && <Divider />}
          </View>
        );
    }
  }

  return (
    <LiveList
      data={rows}
      getKey={getRowKey}
      getItemType={getRowType}
      resetKey={resetKey}
      renderItem={renderRow}
      onRefresh={refreshSearch}
      onScroll={onScroll}
      ListFooterComponent={
        hasMoreNearby ? (
          <MoreNearbyStatus providerSearch={providerSearch} moreNearby={moreNearby} />
        ) : null
      }
      contentContainerStyle={[contentColumnStyle, styles.content]}
      ListHeaderComponent={
        <View style={styles.header}>
          <NearbyControls
            filters={filters}
            categories={filterCategories}
            locatedVenues={locatedVenues}
          />
          {isOffline && (
            <Banner
              variant="offline"
              title="Needs a connection"
              message="Showing saved places only."
              action={{ label: 'Try again', onPress: providerSearch.retry }}
              style={styles.banner}
            />
          )}
          {origin.city !== null && hasPicks && (
            <AppText variant="caption" color="textSecondary" style={styles.caption}>
              All of {origin.city}, with distances from the centre.
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.xs },
  banner: { marginBottom: spacing.xs },
  caption: { marginBottom: spacing.xs },
  title: { paddingTop: spacing.xs, paddingBottom: 10 },
  card: { marginBottom: spacing.md },
  result: { paddingHorizontal: spacing.md },
  firstResult: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, paddingTop: 2 },
  lastResult: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    paddingBottom: 2,
  },
});

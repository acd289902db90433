import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickCard } from '@/components/likeIns/PickCard';
import { gridStyles, useGridColumnCount } from '@/components/lists/cardGrid';
import { SectionedList, type ListContentProps } from '@/components/lists/SectionedList';
import { AppText, Banner, SectionTitle } from '@/components/ui';
import type { CityOption } from '@/domain/cityOptions';
import { formatRadius, type NearbyOrigin } from '@/domain/nearby';
import type { NearbyFilterState } from '@/hooks/nearby/useNearbyFilters';
import { useNearbyResults } from '@/hooks/nearby/useNearbyResults';
import { useLocation } from '@/hooks/useLocation';
import { useIsOnline, useLoadStatus } from '@/store';
import { spacing } from '@/theme';

import { MoreNearbyStatus } from './MoreNearbyStatus';
import { NearbyControls } from './NearbyControls';
import { buildNearbyRows, type NearbyRow } from './nearbyRows';
import { NoPicksNotice } from './NoPicksNotice';
import { ProviderResultCell } from './ProviderResultCell';

interface NearbyListProps extends Pick<ListContentProps, 'onScroll'> {
  origin: NearbyOrigin;
  filters: NearbyFilterState;
  onSelectCity: (city: CityOption) => void;
  onSearchCities: () => void;
}

function setRowSpan(cell: { span?: number }, row: NearbyRow, _index: number, columnCount: number) {
  cell.span = row.type === 'heading' || row.type === 'noPicks' ? columnCount : 1;
}

/** Nearby's three sections: one column on a phone, a grid on wider screens. */
export function NearbyList({
  origin,
  filters,
  onSelectCity,
  onSearchCities,
  onScroll,
}: NearbyListProps): ReactNode {
  const isOnline = useIsOnline();
  const loadStatus = useLoadStatus();
  const columnCount = useGridColumnCount();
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

  function refreshSearch(): void {
    void refreshPosition();
    providerSearch.retry();
  }

  function renderRow({ item: row }: { item: NearbyRow }) {
    switch (row.type) {
      case 'heading':
        return <SectionTitle title={row.title} detail={row.detail} style={gridStyles.heading} />;
      case 'venue':
        return (
          <View style={gridStyles.card}>
            <PickCard
              venue={row.entry.venue}
              place={row.entry.place}
              rank={row.entry.rank}
              distanceMeters={row.entry.distanceMeters}
              terms={terms}
              preferredFriendIds={friendIds}
              style={styles.pickCard}
            />
          </View>
        );
      case 'noPicks':
        return (
          <View style={gridStyles.card}>
            <NoPicksNotice
              filters={filters}
              widerRadius={sections.widerRadius}
              onSelectCity={onSelectCity}
              onSearchCities={onSearchCities}
            />
          </View>
        );
      case 'providerResult':
        return <ProviderResultCell result={row.result} isFirst={row.isFirst} isLast={row.isLast} />;
    }
  }

  return (
    <SectionedList
      rows={rows}
      resetKey={resetKey}
      renderItem={renderRow}
      numColumns={columnCount}
      overrideItemLayout={setRowSpan}
      onRefresh={refreshSearch}
      onScroll={onScroll}
      contentContainerStyle={gridStyles.content}
      header={
        <View style={[gridStyles.fullWidth, styles.header]}>
          <NearbyControls
            filters={filters}
            categories={filterCategories}
            locatedVenues={locatedVenues}
          />
          {isOffline && loadStatus === 'ready' && (
            <Banner
              variant="offline"
              title="Needs a connection"
              message="Showing saved places only."
              action={{ label: 'Try again', onPress: providerSearch.retry }}
              style={styles.notice}
            />
          )}
          {isOffline && loadStatus !== 'ready' && (
            <Banner variant="offline" message="Needs a connection" style={styles.notice} />
          )}
          {origin.city !== null && (
            <AppText variant="caption" color="textSecondary" style={styles.notice}>
              Saved places in all of {origin.city}, and more within {formatRadius(radiusMeters)}.
              Distances are from the centre.
            </AppText>
          )}
        </View>
      }
      footer={
        hasMoreNearby && (
          <View style={gridStyles.fullWidth}>
            <MoreNearbyStatus providerSearch={providerSearch} moreNearby={moreNearby} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  notice: { marginBottom: spacing.xs },
  pickCard: { flexGrow: 1 },
});

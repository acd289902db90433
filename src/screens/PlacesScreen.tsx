import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { InboxBell } from '@/components/inbox/InboxBell';
import { FirstLoadState } from '@/components/lists/ListStates';
import { PlaceCardSkeletons } from '@/components/places/PlaceCardSkeletons';
import { PlaceList, usePlaceColumnCount } from '@/components/places/PlaceList';
import { PlaceSearchField } from '@/components/places/PlaceSearchField';
import { PlacesEmptyState } from '@/components/places/PlacesEmptyState';
import { PlacesToolbar } from '@/components/places/PlacesToolbar';
import { FloatingButton, Screen, useCollapsingHeader, WaveHeader } from '@/components/ui';
import { useFilteredVenues } from '@/hooks/places/useFilteredVenues';
import { usePlaceFilters } from '@/hooks/places/usePlaceFilters';
import { usePlaceRows } from '@/hooks/places/usePlaceRows';
import { useLoadStatus } from '@/store';
import { layout } from '@/theme';

export function PlacesScreen(): ReactNode {
  const navigation = useNavigation();
  const loadStatus = useLoadStatus();
  const { venues, scope, query, unfilteredCount } = useFilteredVenues();
  const { groupingMode } = usePlaceFilters();
  const rows = usePlaceRows(venues, scope, groupingMode);
  const columnCount = usePlaceColumnCount();
  const { collapseProgress, onScroll } = useCollapsingHeader();

  const emptyState =
    loadStatus === 'ready' ? (
      <PlacesEmptyState isSearching={query !== '' && unfilteredCount > 0} />
    ) : (
      <FirstLoadState
        subject="your places"
        skeleton={<PlaceCardSkeletons columnCount={columnCount} />}
      />
    );
  // The "No places yet" state has its own Add button.
  const hasAddButton = loadStatus === 'ready' && unfilteredCount === 0 && scope !== 'friends';

  return (
    <Screen
      header={
        <WaveHeader
          title="Places"
          search={<PlaceSearchField />}
          right={<InboxBell />}
          collapseProgress={collapseProgress}
          maxWidth={layout.maxGridWidth}
        />
      }
    >
      <PlaceList
        rows={rows}
        resetKey={`${scope}/${groupingMode}/${query}`}
        header={<PlacesToolbar isGroupingShown={rows.length > 0} />}
        emptyState={emptyState}
        onScroll={onScroll}
      />
      {!hasAddButton && (
        <FloatingButton
          icon="plus"
          label="Add place"
          onPress={() => navigation.navigate('AddPlace')}
        />
      )}
    </Screen>
  );
}

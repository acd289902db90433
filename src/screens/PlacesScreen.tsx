import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { InboxBell } from '@/components/inbox/InboxBell';
import { FirstLoadState } from '@/components/lists/ListStates';
import { PlaceCardSkeletons } from '@/components/places/PlaceCardSkeletons';
import { PlaceList } from '@/components/places/PlaceList';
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
  const { collapseProgress, onScroll } = useCollapsingHeader();

  const emptyState =
    loadStatus === 'ready' ? (
      <PlacesEmptyState isSearching={query !== '' && unfilteredCount > 0} />
    ) : (
      <FirstLoadState subject="your places" skeleton={<PlaceCardSkeletons />} />
    );
  // An empty state has its own action, which the floating button would cover on a small phone.
  const isEmpty = loadStatus === 'ready' && rows.length === 0;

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
      {!isEmpty && (
        <FloatingButton
          icon="plus"
          label="Add place"
          onPress={() => navigation.navigate('AddPlace')}
        />
      )}
    </Screen>
  );
}

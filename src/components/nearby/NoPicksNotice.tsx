import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useGridColumnCount } from '@/components/lists/cardGrid';
import { SkeletonRows } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { formatRadius, type WiderRadius } from '@/domain/nearby';
import { useCitiesWithPicks } from '@/hooks/nearby/useCitiesWithPicks';
import type { NearbyFilterState } from '@/hooks/nearby/useNearbyFilters';
import { useFriends, useLoadStatus, useRefreshControl } from '@/store';

import { NoticeCard } from './NoticeCard';

interface NoPicksNoticeProps {
  filters: NearbyFilterState;
  widerRadius: WiderRadius | null;
  onChooseCity: () => void;
}

/** The empty state of Friends' picks: its cause, and the action most likely to resolve it. */
export function NoPicksNotice({
  filters,
  widerRadius,
  onChooseCity,
}: NoPicksNoticeProps): ReactNode {
  const navigation = useNavigation();
  const loadStatus = useLoadStatus();
  const { refreshing, onRefresh } = useRefreshControl();
  const friends = useFriends();
  const cities = useCitiesWithPicks();
  const columnCount = useGridColumnCount();
  const openFriends = () => navigation.navigate('Tabs', { screen: 'Friends' });

  if (loadStatus === 'loading' || (loadStatus === 'error' && refreshing)) {
    return <SkeletonRows label="Loading friends’ picks" rowCount={2} columnCount={columnCount} />;
  }
  if (loadStatus === 'error') {
    return (
      <NoticeCard
        icon="cloud-alert-outline"
        title="Couldn’t load the picks"
        message="Your friends’ places haven’t reached this device yet."
        action={{ label: 'Try again', icon: 'refresh', onPress: onRefresh }}
      />
    );
  }
  if (friends.length === 0) {
    return (
      <NoticeCard
        icon="account-heart"
        title="Better with friends"
        message="Add a friend to see where they love to go, and what to order there."
        action={{ label: 'Add a friend', icon: 'account-plus-outline', onPress: openFriends }}
      />
    );
  }
  if (widerRadius) {
    const radiusLabel = formatRadius(widerRadius.radiusMeters);
    return (
      <NoticeCard
        icon="radar"
        title={`No picks within ${formatRadius(filters.radiusMeters)}`}
        message={`Your friends have ${formatCount(widerRadius.pickCount, 'pick')} within ${radiusLabel}.`}
        action={{
          label: `Widen to ${radiusLabel}`,
          onPress: () => filters.setRadiusMeters(widerRadius.radiusMeters),
        }}
      />
    );
  }
  if (cities.length > 0 && !filters.isFiltered) {
    return (
      <NoticeCard
        icon="map-marker-star"
        title="No picks around here"
        message={`Your friends have picks in ${cities.length === 1 ? cities[0]?.title : `${cities.length} cities`}.`}
        action={{ label: 'Choose a city', onPress: onChooseCity }}
      />
    );
  }
  if (filters.isFiltered) {
    return (
      <NoticeCard
        icon="magnify"
        title="No picks match"
        message="None of your friends’ picks around here fits this search."
        action={{ label: 'Clear filters', onPress: filters.clearFilters }}
      />
    );
  }
  return (
    <NoticeCard
      icon="heart-multiple"
      title="No picks yet"
      message="Picks appear when friends share places with you. Share yours to get things going."
      action={{ label: 'See your friends', onPress: openFriends }}
    />
  );
}

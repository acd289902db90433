import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useGridColumnCount } from '@/components/lists/cardGrid';
import { SkeletonRows } from '@/components/ui';
import { listCityOptions, type CityOption } from '@/domain/cityOptions';
import { formatCount } from '@/domain/formatting';
import { formatRadius, type WiderRadius } from '@/domain/nearby';
import { useCitiesWithPicks } from '@/hooks/nearby/useCitiesWithPicks';
import type { NearbyFilterState } from '@/hooks/nearby/useNearbyFilters';
import { useFriends, useLoadStatus, useRefreshControl } from '@/store';

import { NoticeCard } from './NoticeCard';

interface NoPicksNoticeProps {
  filters: NearbyFilterState;
  widerRadius: WiderRadius | null;
  onSelectCity: (city: CityOption) => void;
  onSearchCities: () => void;
}

/** The empty state of Friends' picks: its cause, and the action most likely to resolve it. */
export function NoPicksNotice({
  filters,
  widerRadius,
  onSelectCity,
  onSearchCities,
}: NoPicksNoticeProps): ReactNode {
  const navigation = useNavigation();
  const loadStatus = useLoadStatus();
  const { refreshing, onRefresh } = useRefreshControl();
  const friends = useFriends();
  const cities = listCityOptions('', useCitiesWithPicks(), []);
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
  if (cities.length > 0) {
    const onlyCity = cities.length === 1 ? cities[0] : undefined;
    return (
      <NoticeCard
        icon="map-marker-star"
        title="No picks around here"
        message={`Your friends have picks in ${onlyCity?.title ?? `${cities.length} cities`}.`}
        action={
          onlyCity
            ? { label: `Show ${onlyCity.title}`, onPress: () => onSelectCity(onlyCity) }
            : { label: 'Choose a city', onPress: onSearchCities }
        }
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

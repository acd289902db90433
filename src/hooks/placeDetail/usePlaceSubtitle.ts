import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Place } from '@/api/types';
import { getDistanceMeters } from '@/domain/distance';
import { formatCount } from '@/domain/formatting';
import { applyNoBreakSpaces } from '@/domain/noBreakSpaces';
import { getFirstName } from '@/domain/userNames';
import { useCategory } from '@/hooks/places/useCategory';
import { useDistanceFormatter } from '@/hooks/useDistanceFormatter';
import { useLocation } from '@/hooks/useLocation';
import { useFriendsById, useViewerId } from '@/store';

/** About the accuracy of a position fix. */
const ON_SITE_RADIUS_METERS = 20;

/** "Restaurant · Helsinki · 350 m · Shared by Marco". It never prompts for the location. */
export function usePlaceSubtitle(place: Place): string {
  const category = useCategory(place.categoryId);
  const viewerId = useViewerId();
  const owner = useFriendsById().get(place.ownerId);
  const formatDistance = useDistanceFormatter();
  const { position, refreshPosition } = useLocation();

  useFocusEffect(useCallback(() => void refreshPosition(), [refreshPosition]));

  function describeSharing(): string {
    if (place.ownerId !== viewerId) return `Shared by ${owner ? getFirstName(owner) : 'a friend'}`;
    const friendCount = place.sharedWith.length;
    return friendCount === 0 ? 'Private' : `Shared with ${formatCount(friendCount, 'friend')}`;
  }

  function describeDistance(): string | null {
    if (!position) return null;
    const distanceMeters = getDistanceMeters(position, place);
    if (distanceMeters < ON_SITE_RADIUS_METERS) return 'You’re here';
    return applyNoBreakSpaces(formatDistance(distanceMeters));
  }

  return [category.name, place.city, describeDistance(), describeSharing()]
    .filter(Boolean)
    .join(' · ');
}

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category, Friend } from '@/api/types';
import { Chip, ChipRow, parseIconName, SegmentedControl } from '@/components/ui';
import { formatDistance } from '@/domain/formatting';
import { NEARBY_RADII_METERS, type NearbyVenue } from '@/domain/nearby';
import { getFirstName } from '@/domain/userNames';
import type { NearbyFilterState } from '@/hooks/nearby/useNearbyFilters';
import { useFriends } from '@/store';
import { spacing, useIsWideLayout } from '@/theme';

import { FriendFilterSheet } from './FriendFilterSheet';

// The radius choices are metric on every device.
const RADIUS_OPTIONS = NEARBY_RADII_METERS.map((value) => ({
  value,
  label: formatDistance(value, 'metric'),
}));

interface NearbyControlsProps {
  filters: NearbyFilterState;
  categories: readonly Category[];
  locatedVenues: readonly NearbyVenue[];
}

function formatFriendFilter([firstFriend, ...otherFriends]: readonly Friend[]): string {
  if (!firstFriend) return 'All friends';
  const name = getFirstName(firstFriend);
  return otherFriends.length > 0 ? `${name} + ${otherFriends.length}` : name;
}

/** A mouse cannot scroll sideways, so a wide layout wraps the chips. */
function Chips({ children }: { children: ReactNode }) {
  return useIsWideLayout() ? (
    <View style={styles.wrappedChips}>{children}</View>
  ) : (
    <ChipRow>{children}</ChipRow>
  );
}

export function NearbyControls({
  filters,
  categories,
  locatedVenues,
}: NearbyControlsProps): ReactNode {
  const friends = useFriends();
  const [isFriendSheetOpen, setIsFriendSheetOpen] = useState(false);
  const isClosestFirst = filters.order === 'closest';
  const orderLabel = isClosestFirst ? 'Closest' : 'Most liked';
  const friendFilterLabel = formatFriendFilter(
    friends.filter(({ id }) => filters.friendIds.includes(id)),
  );

  return (
    <View style={styles.controls}>
      <SegmentedControl<number>
        label="Radius"
        options={RADIUS_OPTIONS}
        value={filters.radiusMeters}
        onChange={filters.setRadiusMeters}
      />
      <Chips>
        <Chip
          icon="swap-vertical"
          label={orderLabel}
          aria-label={`Order: ${orderLabel}`}
          onPress={() => filters.setOrder(isClosestFirst ? 'mostLiked' : 'closest')}
        />
        {friends.length > 0 && (
          <Chip
            role="button"
            icon="account-multiple-outline"
            label={friendFilterLabel}
            aria-label={`Whose taste: ${friendFilterLabel}`}
            isSelected={filters.friendIds.length > 0}
            onPress={() => setIsFriendSheetOpen(true)}
          />
        )}
        {categories.map(({ id, name, icon }) => (
          <Chip
            key={id}
            icon={parseIconName(icon)}
            trailingIcon={id === filters.categoryId ? 'close' : undefined}
            label={name}
            isSelected={id === filters.categoryId}
            onPress={() => filters.setCategoryId(id === filters.categoryId ? null : id)}
          />
        ))}
      </Chips>
      <FriendFilterSheet
        isOpen={isFriendSheetOpen}
        onClose={() => setIsFriendSheetOpen(false)}
        filters={filters}
        locatedVenues={locatedVenues}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  controls: { gap: spacing.xs },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category, Friend } from '@/api/types';
import { Chip, ChipRow, parseIconName, SegmentedControl } from '@/components/ui';
import { formatRadius, NEARBY_RADII_METERS, type NearbyVenue } from '@/domain/nearby';
import { getFirstName } from '@/domain/userNames';
import type { NearbyFilterState } from '@/hooks/nearby/useNearbyFilters';
import { useFriends } from '@/store';
import { spacing, useIsWideLayout } from '@/theme';

import { FriendFilterSheet } from './FriendFilterSheet';

const RADIUS_OPTIONS = NEARBY_RADII_METERS.map((value) => ({ value, label: formatRadius(value) }));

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

export function NearbyControls({
  filters,
  categories,
  locatedVenues,
}: NearbyControlsProps): ReactNode {
  const friends = useFriends();
  const isWide = useIsWideLayout();
  const [isFriendSheetOpen, setIsFriendSheetOpen] = useState(false);
  const isClosestFirst = filters.order === 'closest';
  const orderLabel = isClosestFirst ? 'Closest' : 'Most liked';
  const friendFilterLabel = formatFriendFilter(
    friends.filter(({ id }) => filters.friendIds.includes(id)),
  );

  const orderAndFriendChips = (
    <>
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
    </>
  );
  const categoryChips = categories.map(({ id, name, icon }) => (
    <Chip
      key={id}
      icon={parseIconName(icon)}
      trailingIcon={id === filters.categoryId ? 'close' : undefined}
      label={name}
      isSelected={id === filters.categoryId}
      onPress={() => filters.setCategoryId(id === filters.categoryId ? null : id)}
    />
  ));

  return (
    <View style={[styles.controls, isWide && styles.wideControls]}>
      <SegmentedControl<number>
        label="Radius"
        options={RADIUS_OPTIONS}
        value={filters.radiusMeters}
        onChange={filters.setRadiusMeters}
        style={isWide && styles.wideRadius}
      />
      {/* A mouse cannot scroll horizontally, so the wide layout wraps the chips. */}
      {isWide ? (
        <>
          <View style={styles.chipGroup}>{orderAndFriendChips}</View>
          <View style={styles.chipGroup}>{categoryChips}</View>
        </>
      ) : (
        <ChipRow>
          {orderAndFriendChips}
          {categoryChips}
        </ChipRow>
      )}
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
  controls: { gap: spacing.xs },
  wideControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    marginVertical: spacing.sm,
  },
  wideRadius: { width: 340 },
  chipGroup: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

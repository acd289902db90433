import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/api/types';
import { AppText, CategoryTile, SegmentedControl, type SegmentOption } from '@/components/ui';
import { useDirections } from '@/hooks/directions/useDirections';
import { useCategory } from '@/hooks/places/useCategory';
import type { TravelMode } from '@/services/routing';
import { radii, spacing, useIsLargeText, useIsWideLayout } from '@/theme';

import { DeviceMapsButton } from './DeviceMapsButton';
import { DirectionsLayout } from './DirectionsLayout';
import { DirectionsStatus } from './DirectionsStatus';
import { RouteMap } from './RouteMap';

const MODE_OPTIONS: SegmentOption<TravelMode>[] = [
  { value: 'drive', label: 'Drive', icon: 'car' },
  { value: 'walk', label: 'Walk', icon: 'walk' },
];

function Destination({ place }: { place: Place }): ReactElement {
  const category = useCategory(place.categoryId);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.destination}>
      {!isLargeText && <CategoryTile category={category} size={48} />}
      <View style={styles.fill}>
        <AppText role="heading" aria-level={2} variant="cardTitle" numberOfLines={2}>
          {place.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {[place.address, place.city].filter(Boolean).join(', ') || category.name}
        </AppText>
      </View>
    </View>
  );
}

export function PlaceDirections({ place }: { place: Place }): ReactElement {
  const isWide = useIsWideLayout();
  const directions = useDirections(place);
  const { result, origin, mode, setMode } = directions;

  return (
    <DirectionsLayout
      map={
        <RouteMap
          place={place}
          origin={origin}
          route={result.status === 'found' ? result.route : null}
          bottomInset={isWide ? 0 : radii.sheet}
        />
      }
      footer={<DeviceMapsButton destination={place} mode={mode} />}
    >
      <Destination place={place} />
      <SegmentedControl
        label="Travel mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <DirectionsStatus directions={directions} destination={place} />
    </DirectionsLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  destination: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

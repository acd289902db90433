import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '@/api/types';
import { AppText, CategoryTile, SegmentedControl, type SegmentOption } from '@/components/ui';
import { useDirections } from '@/hooks/directions/useDirections';
import { useCategory } from '@/hooks/places/useCategory';
import type { TravelMode } from '@/services/routing';
import { layout, radii, spacing, useIsLargeText, useIsWideLayout, useTheme } from '@/theme';

import { DeviceMapsButton } from './DeviceMapsButton';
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

/** The map, with a panel below it on a phone and beside it in a wide window. */
export function PlaceDirections({ place }: { place: Place }): ReactElement {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const directions = useDirections(place);
  const { result, origin, mode, setMode } = directions;

  return (
    <View style={[styles.fill, isWide && styles.wideLayout]}>
      <RouteMap
        place={place}
        origin={origin}
        route={result.status === 'found' ? result.route : null}
        bottomInset={isWide ? 0 : radii.sheet}
      />
      <View
        style={[
          styles.panel,
          isWide ? styles.sidePanel : styles.bottomPanel,
          { backgroundColor: colors.surface, boxShadow: shadows.floating },
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.details}
        >
          <Destination place={place} />
          <SegmentedControl
            label="Travel mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
          />
          <DirectionsStatus directions={directions} destination={place} />
        </ScrollView>
        <View style={styles.footer}>
          <DeviceMapsButton destination={place} mode={mode} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideLayout: { flexDirection: 'row-reverse' },
  panel: { paddingTop: spacing.xs },
  bottomPanel: {
    maxHeight: '72%',
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  sidePanel: { width: 400, paddingTop: spacing.lg },
  scrollView: { flexGrow: 0 },
  details: { gap: spacing.lg, padding: layout.screenMargin, paddingBottom: spacing.xs },
  destination: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  footer: { paddingTop: spacing.md, paddingHorizontal: layout.screenMargin },
});

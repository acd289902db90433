import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyMapCard } from '@/components/map/EmptyMapCard';
import { LocateButton } from '@/components/map/LocateButton';
import { MapCanvas } from '@/components/map/MapCanvas';
import { MapCardScrollView } from '@/components/map/MapCardScrollView';
import { MapTopBar } from '@/components/map/MapTopBar';
import { VenuePreview } from '@/components/map/VenuePreview';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { FocusedStatusBar, Screen } from '@/components/ui';
import { isInRegion } from '@/domain/mapRegions';
import { useMapViewport } from '@/hooks/map/useMapViewport';
import { usePinSelection } from '@/hooks/map/usePinSelection';
import { useVenuePins } from '@/hooks/map/useVenuePins';
import { useFilteredVenues } from '@/hooks/places/useFilteredVenues';
import { useLocation } from '@/hooks/useLocation';
import { layout, spacing, useIsWideLayout, useTheme } from '@/theme';

const MAX_CARD_COLUMN_WIDTH = 440;
/** Keeps the map provider's logo and attribution visible below the cards. */
const ATTRIBUTION_CLEARANCE = 20;

export function MapScreen(): ReactElement {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const cardColumnWidth = Math.min(MAX_CARD_COLUMN_WIDTH, useWindowDimensions().width);
  const [cardColumnHeight, setCardColumnHeight] = useState(0);

  const { venues, scope, unfilteredCount } = useFilteredVenues();
  const { position, refreshPosition } = useLocation();
  const pins = useVenuePins(venues, scope);
  const viewport = useMapViewport(pins, position);
  const { selectedVenues, ...selection } = usePinSelection(venues, pins, viewport);

  useFocusEffect(useCallback(() => void refreshPosition(), [refreshPosition]));

  const [firstSelectedVenue] = selectedVenues;
  const arePinsOutOfView =
    pins.length > 0 && !pins.some((pin) => isInRegion(pin, viewport.visibleRegion));

  return (
    <Screen>
      <FocusedStatusBar contentStyle={isDark ? 'light' : 'dark'} />
      <View style={[styles.topBar, { paddingTop: insets.top + spacing.md }]}>
        <MapTopBar onShowNearest={arePinsOutOfView ? viewport.showNearestPins : undefined} />
      </View>
      <MapCanvas
        accessibilityLabel="Map of places"
        camera={viewport.camera}
        interaction="full"
        pins={pins}
        captionOffset={cardColumnHeight}
        selectedPinId={firstSelectedVenue?.id}
        viewerPosition={position}
        onPress={selection.clearSelection}
        onMarkerPress={selection.openMarker}
        onRegionChange={viewport.setVisibleRegion}
      />
      <View style={[styles.bottomBar, isWide && styles.wideBottomBar]}>
        <View
          style={[styles.buttons, firstSelectedVenue && !isWide && styles.buttonsBesidePreview]}
        >
          {isWide && <ZoomButtons onScale={viewport.scaleBy} />}
          <LocateButton onLocate={viewport.showNeighborhood} />
        </View>
        <View
          style={[styles.cardColumn, { width: cardColumnWidth }]}
          onLayout={({ nativeEvent }) => setCardColumnHeight(nativeEvent.layout.height)}
        >
          {pins.length === 0 && (
            <MapCardScrollView>
              <EmptyMapCard hasPlaces={unfilteredCount > 0} />
            </MapCardScrollView>
          )}
          {firstSelectedVenue && (
            <VenuePreview
              key={firstSelectedVenue.id}
              venues={selectedVenues}
              scope={scope}
              viewerPosition={position}
              width={cardColumnWidth}
              onClose={selection.clearSelection}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { zIndex: 1, pointerEvents: 'box-none' },
  bottomBar: { marginTop: 'auto', marginBottom: ATTRIBUTION_CLEARANCE, pointerEvents: 'box-none' },
  wideBottomBar: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  buttons: { alignSelf: 'flex-end', gap: spacing.lg, marginHorizontal: layout.screenMargin },
  /** Shares the row of the preview's close button. */
  buttonsBesidePreview: { marginBottom: -layout.minTouchTarget },
  cardColumn: { pointerEvents: 'box-none' },
});

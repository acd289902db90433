import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PickCard } from '@/components/likeIns/PickCard';
import { AppText, IconButton } from '@/components/ui';
import { type Coordinates, getDistanceMeters } from '@/domain/distance';
import { getDisplayedPlace, type PlaceScope, type Venue } from '@/domain/venues';
import { layout, radii, spacing, useTheme } from '@/theme';

import { MapCardScrollView } from './MapCardScrollView';

interface VenuePreviewProps {
  /** One venue, or all the venues at one position. */
  venues: readonly Venue[];
  scope: PlaceScope;
  viewerPosition: Coordinates | null;
  width: number;
  onClose: () => void;
}

interface PagerProps {
  index: number;
  pageCount: number;
  onChange: (index: number) => void;
}

function Pager({ index, pageCount, onChange }: PagerProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View style={[styles.pager, { backgroundColor: colors.surface, boxShadow: shadows.raised }]}>
      <IconButton
        icon="chevron-left"
        label="Previous place"
        color="primary"
        onPress={() => onChange((index + pageCount - 1) % pageCount)}
      />
      <AppText role="status" variant="label" color="textHeading" maxFontSizeMultiplier={1.2}>
        {index + 1} of {pageCount} here
      </AppText>
      <IconButton
        icon="chevron-right"
        label="Next place"
        color="primary"
        onPress={() => onChange((index + 1) % pageCount)}
      />
    </View>
  );
}

/** A snap carousel of preview cards, each of which opens Place Detail. */
export function VenuePreview({
  venues,
  scope,
  viewerPosition,
  width,
  onClose,
}: VenuePreviewProps): ReactElement {
  const containerRef = useRef<View>(null);
  const listRef = useRef<FlatList<Venue>>(null);
  const [pageIndex, setPageIndex] = useState(0);

  // Without this, keyboard focus would pass through the remaining pins first.
  useEffect(() => containerRef.current?.focus(), []);

  function showPage(index: number): void {
    setPageIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  function renderCard({ item: venue }: { item: Venue }): ReactElement {
    const place = getDisplayedPlace(venue, scope);
    const distanceMeters = viewerPosition ? getDistanceMeters(viewerPosition, place) : undefined;
    return (
      <View style={[styles.page, { width }]}>
        <PickCard venue={venue} place={place} distanceMeters={distanceMeters} />
      </View>
    );
  }

  return (
    <View ref={containerRef} role="group" aria-label="Preview" tabIndex={-1} style={styles.preview}>
      <View style={styles.controls}>
        <IconButton variant="raised" icon="close" label="Close preview" onPress={onClose} />
        {venues.length > 1 && (
          <Pager
            index={Math.min(pageIndex, venues.length - 1)}
            pageCount={venues.length}
            onChange={showPage}
          />
        )}
      </View>
      <MapCardScrollView>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          data={venues}
          renderItem={renderCard}
          getItemLayout={(_venues, index) => ({ length: width, offset: width * index, index })}
          initialNumToRender={3}
          windowSize={5}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
        />
      </MapCardScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { outlineWidth: 0, outlineStyle: 'solid', pointerEvents: 'box-none' },
  controls: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: layout.screenMargin,
    pointerEvents: 'box-none',
  },
  pager: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.round },
  page: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: layout.screenMargin,
    paddingVertical: spacing.md,
  },
});

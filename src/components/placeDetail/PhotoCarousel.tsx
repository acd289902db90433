import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Touchable } from '@/components/ui';
import { usePhotoPager } from '@/hooks/placeDetail/usePhotoPager';
import type { VenuePhoto } from '@/hooks/placeDetail/useVenuePhotos';
import { layout, radii, spacing, useIsWideLayout, useTheme } from '@/theme';

import type { HeroFrame } from './DetailLayout';
import { getPhotoLabel, PhotoCaption } from './PhotoCaption';
import { PhotoStepButtons } from './PhotoStepButtons';
import { ProgressivePhoto } from './ProgressivePhoto';

interface PhotoCarouselProps extends HeroFrame {
  /** At least one photo. */
  photos: readonly VenuePhoto[];
  onOpenPhoto: (index: number) => void;
}

export function PhotoCarousel({
  photos,
  width,
  height,
  overlap,
  onOpenPhoto,
}: PhotoCarouselProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { index, isPageActive, scrollToIndex, scrollViewProps } = usePhotoPager(
    photos.length,
    width,
  );
  const visiblePhoto = photos[index];

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollView {...scrollViewProps} role="group" aria-label="Photos">
        {photos.map((photo, pageIndex) => (
          <Touchable
            key={photo.id}
            aria-label={getPhotoLabel(photo, pageIndex, photos.length)}
            onPress={() => onOpenPhoto(pageIndex)}
            style={[styles.page, { width, height }]}
          >
            {isPageActive(pageIndex) && <ProgressivePhoto photoId={photo.id} contentFit="cover" />}
          </Touchable>
        ))}
      </ScrollView>
      {isWide ? (
        <View style={styles.stepButtons}>
          <PhotoStepButtons
            variant="raised"
            index={index}
            photoCount={photos.length}
            onSelect={scrollToIndex}
          />
        </View>
      ) : (
        <LinearGradient
          colors={[colors.scrim, 'transparent']}
          style={[styles.statusBarScrim, { height: 2 * insets.top }]}
        />
      )}
      <View aria-hidden style={[styles.captions, { bottom: overlap + spacing.lg }]}>
        <View style={styles.caption}>{visiblePhoto && <PhotoCaption photo={visiblePhoto} />}</View>
        {photos.length > 1 && (
          <View style={[styles.counter, { backgroundColor: colors.scrim }]}>
            <AppText variant="smallLabel" color="onArtwork" maxFontSizeMultiplier={1.4}>
              {`${index + 1} / ${photos.length}`}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const overlayRow = {
  position: 'absolute',
  left: layout.screenMargin,
  right: layout.screenMargin,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
} as const;

const styles = StyleSheet.create({
  page: { outlineOffset: -3 },
  statusBarScrim: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  stepButtons: { ...overlayRow, top: 0, bottom: 0, pointerEvents: 'box-none' },
  captions: { ...overlayRow, gap: spacing.sm, pointerEvents: 'none' },
  caption: { flex: 1 },
  counter: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.round },
});

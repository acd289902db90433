import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, ModalLayer } from '@/components/ui';
import { usePhotoPager } from '@/hooks/placeDetail/usePhotoPager';
import type { VenuePhoto } from '@/hooks/placeDetail/useVenuePhotos';
import { darkTheme, layout, spacing } from '@/theme';

import { getPhotoLabel, PhotoCaption } from './PhotoCaption';
import { PhotoStepButtons } from './PhotoStepButtons';
import { ZoomablePhoto } from './ZoomablePhoto';

const BAR_HEIGHT = 68;

interface PhotoViewerProps {
  placeName: string;
  photos: readonly VenuePhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({
  placeName,
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { index, isPageActive, scrollToIndex, scrollViewProps } = usePhotoPager(
    photos.length,
    width,
    initialIndex,
  );
  const photoHeight = height - insets.top - insets.bottom - 2 * BAR_HEIGHT;
  const visiblePhoto = photos[index];

  return (
    <ModalLayer label={`Photos of ${placeName}`} onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <StatusBar style="light" />
        <View style={styles.bar}>
          <IconButton variant="header" icon="close" label="Close" onPress={onClose} />
          <AppText
            variant="cardTitle"
            color="onArtwork"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {placeName}
          </AppText>
        </View>
        {/* A browser scrolls the focused view with the arrow keys. */}
        <ScrollView {...scrollViewProps} tabIndex={Platform.OS === 'web' ? 0 : undefined}>
          {photos.map((photo, pageIndex) => (
            <View key={photo.id} style={{ width }}>
              {isPageActive(pageIndex) && (
                <ZoomablePhoto
                  photoId={photo.id}
                  label={getPhotoLabel(photo, pageIndex, photos.length)}
                  width={width}
                  height={photoHeight}
                />
              )}
            </View>
          ))}
        </ScrollView>
        <View style={[styles.bar, styles.controls]}>
          <View aria-hidden style={styles.caption}>
            {visiblePhoto && <PhotoCaption photo={visiblePhoto} />}
          </View>
          <PhotoStepButtons
            variant="header"
            index={index}
            photoCount={photos.length}
            onSelect={scrollToIndex}
          >
            <AppText aria-live="polite" variant="bodyStrong" color="onArtwork" isCentered>
              {`${index + 1} of ${photos.length}`}
            </AppText>
          </PhotoStepButtons>
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.background },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: layout.screenMargin,
  },
  title: { flex: 1 },
  caption: {
    position: 'absolute',
    left: layout.screenMargin,
    right: layout.screenMargin,
    bottom: BAR_HEIGHT + spacing.sm,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  controls: { justifyContent: 'center', gap: spacing.xl },
});

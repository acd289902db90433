import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText, Icon } from '@/components/ui';
import { useIsOnline } from '@/store';

import { ProgressivePhoto } from './ProgressivePhoto';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  photoId: string;
  label: string;
  width: number;
  height: number;
}

/** Shows until a photo covers it. */
function PhotoPlaceholder() {
  const isOnline = useIsOnline();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon name={isOnline ? 'image-outline' : 'cloud-off-outline'} size={40} color="onArtwork" />
      {!isOnline && (
        <AppText variant="caption" color="onArtwork" maxFontSizeMultiplier={1.2}>
          Needs a connection
        </AppText>
      )}
    </View>
  );
}

/** Zooms with a pinch or a double tap. While zoomed, a drag pans instead of changing the page. */
export function ZoomablePhoto({ photoId, label, width, height }: ZoomablePhotoProps): ReactNode {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });
  // `offset` is the pan as a fraction of the overflow, so no scale can expose an edge.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const overflow = Math.max(scale.get() - 1, Number.EPSILON);
      const { x, y } = offset.get();
      offset.set({
        x: clamp(x + changeX / (width * overflow), -0.5, 0.5),
        y: clamp(y + changeY / (height * overflow), -0.5, 0.5),
      });
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x * width * (scale.get() - 1) },
      { translateY: offset.get().y * height * (scale.get() - 1) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View accessible role="img" aria-label={label} style={[styles.frame, { width, height }]}>
        <PhotoPlaceholder />
        <Animated.View style={[styles.photo, zoomStyle]}>
          <ProgressivePhoto photoId={photoId} contentFit="contain" allowDownscaling={false} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center', opacity: 0.6 },
  photo: { flex: 1, pointerEvents: 'none' },
});

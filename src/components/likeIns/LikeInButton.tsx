import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { Place } from '@/api/types';
import { AppText, Icon, showToast, Touchable } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import type { Venue } from '@/domain/venues';
import { useLikeInActions } from '@/hooks/likeIns/useLikeInActions';
import { useOpenNoteSheet } from '@/hooks/likeIns/useOpenNoteSheet';
import { layout, radii, spacing, useTheme, type ColorName } from '@/theme';

/** The space that a card must leave for the compact button. */
export const LIKE_IN_BUTTON_WIDTH = 68;

const SPRING_CONFIG = { mass: 0.6, damping: 7, stiffness: 260 };

const COLORS = {
  compact: {
    liked: { foreground: 'likeIn', background: 'likeInContainer', border: 'likeInContainer' },
    unliked: { foreground: 'textSecondary', background: 'surface', border: 'border' },
  },
  large: {
    liked: { foreground: 'onLikeIn', background: 'likeIn', border: 'likeIn' },
    unliked: { foreground: 'likeIn', background: 'likeInContainer', border: 'likeIn' },
  },
} satisfies Record<string, Record<string, Record<string, ColorName>>>;

interface LikeInButtonProps {
  venue: Venue;
  /** The place of `venue` that the screen shows. */
  place: Place;
  /** After a like-in, `compact` offers a note in a toast and `large` opens the note sheet. */
  size?: keyof typeof COLORS;
  style?: StyleProp<ViewStyle>;
}

export function LikeInButton({
  venue,
  place: { id: placeId, name: placeName },
  size = 'compact',
  style,
}: LikeInButtonProps): ReactNode {
  const { colors } = useTheme();
  const { likeVenue, unlikeVenue } = useLikeInActions();
  const openNoteSheet = useOpenNoteSheet();
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));

  const { isLikedByViewer, likeInCount } = venue;
  const isLarge = size === 'large';
  const { foreground, background, border } = COLORS[size][isLikedByViewer ? 'liked' : 'unliked'];
  const stateLabel = isLikedByViewer ? 'You like it' : 'Like it in';
  const largeLabel = likeInCount > 0 ? `${stateLabel} · ${likeInCount}` : stateLabel;

  function offerNote(): void {
    if (isLarge) return openNoteSheet(placeId);
    showToast({
      message: `You like ${placeName}`,
      variant: 'likeIn',
      action: { label: 'Add note', onPress: () => openNoteSheet(placeId) },
    });
  }

  async function toggleLikeIn(): Promise<void> {
    void impactAsync(isLikedByViewer ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium);
    // Reanimated skips both steps when the system asks for reduced motion.
    heartScale.set(
      withSequence(
        withTiming(isLikedByViewer ? 0.8 : 1.5, { duration: 90 }),
        withSpring(1, SPRING_CONFIG),
      ),
    );
    if (isLikedByViewer) await unlikeVenue(venue);
    else if (await likeVenue(venue)) offerNote();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isLikedByViewer}
      aria-label={`Like ${placeName}, ${formatCount(likeInCount, 'like-in')}`}
      onPress={toggleLikeIn}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          isLarge && styles.largePill,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        <Animated.View style={heartStyle}>
          <Icon
            name={isLikedByViewer ? 'heart' : 'heart-outline'}
            size={isLarge ? 22 : 18}
            color={foreground}
          />
        </Animated.View>
        <AppText
          variant="button"
          color={foreground}
          maxFontSizeMultiplier={isLarge ? 2 : 1.2}
          style={styles.label}
        >
          {isLarge ? largeLabel : likeInCount}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: layout.minTouchTarget,
    minWidth: layout.minTouchTarget,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
  largePill: { minHeight: 52, gap: spacing.sm, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});

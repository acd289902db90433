import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Category } from '@/api/types';
import {
  AppText,
  CategoryCover,
  contentColumnStyle,
  IconButton,
  Screen,
  WaveBackground,
} from '@/components/ui';
import { useRefreshControl } from '@/store';
import { layout, radii, spacing, useIsWideLayout, useTheme } from '@/theme';

const BAR_HEIGHT = 64;
const BAR_FADE_DISTANCE = 48;
const HERO_HEIGHTS = { artwork: 156, photo: 250 };
/** The scroll offset at which the wide layout's bar covers the first line of the heading. */
const WIDE_HEADING_END_OFFSET = 56;
const WIDE_HERO_SIZE = 400;
const WIDE_MAX_WIDTH = 1040;

export interface HeroFrame {
  width: number;
  height: number;
  /** The height at the bottom that the content covers. */
  overlap: number;
}

interface DetailLayoutProps {
  /** Shown in the top bar once the hero, or in the wide layout the heading, has scrolled away. */
  title: string;
  /** Selects the hero's artwork. */
  category: Category;
  /** Covers the artwork, and makes the hero taller. */
  renderPhotos?: (frame: HeroFrame) => ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

function useHeroFrame(hasPhotos: boolean): HeroFrame {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (useIsWideLayout()) return { width: WIDE_HERO_SIZE, height: WIDE_HERO_SIZE, overlap: 0 };
  const height = insets.top + HERO_HEIGHTS[hasPhotos ? 'photo' : 'artwork'] + radii.sheet;
  return { width, height, overlap: radii.sheet };
}

/**
 * A hero under the status bar, overlapped by the scrolling content, with a floating Back button.
 * In a wide window the hero is beside the content, so that friends' notes need no scrolling.
 */
export function DetailLayout({
  title,
  category,
  renderPhotos,
  footer,
  children,
}: DetailLayoutProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const refreshProps = useRefreshControl();
  const frame = useHeroFrame(renderPhotos !== undefined);
  const scrollOffset = useSharedValue(0);
  const scrollHandler = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });

  const heroEndOffset = frame.height - frame.overlap - insets.top - BAR_HEIGHT;
  const barStyle = useAnimatedStyle(() => {
    const fadeRange = [heroEndOffset - BAR_FADE_DISTANCE, heroEndOffset];
    const opacity = isWide ? 1 : interpolate(scrollOffset.get(), fadeRange, [0, 1], 'clamp');
    // An opaque bar must not pass taps to the controls that it hides.
    return { opacity, pointerEvents: opacity === 1 ? 'auto' : 'none' };
  });
  const barTitleStyle = useAnimatedStyle(() => {
    const fadeRange = [WIDE_HEADING_END_OFFSET - BAR_FADE_DISTANCE, WIDE_HEADING_END_OFFSET];
    return { opacity: isWide ? interpolate(scrollOffset.get(), fadeRange, [0, 1], 'clamp') : 1 };
  });

  const barRowStyle = [contentColumnStyle, styles.barRow, isWide && styles.wideBarRow];
  const topBar = (
    <View style={styles.topBar}>
      <Animated.View aria-hidden style={barStyle}>
        <WaveBackground style={barRowStyle}>
          <Animated.View style={[styles.barTitle, barTitleStyle]}>
            <AppText
              variant="headline"
              color="onArtwork"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          </Animated.View>
        </WaveBackground>
      </Animated.View>
      <View style={[barRowStyle, styles.backRow, { top: insets.top }]}>
        <IconButton
          variant={isWide ? 'header' : 'raised'}
          icon="chevron-left"
          label="Back"
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );

  const hero = (
    <View style={[{ width: frame.width, height: frame.height }, isWide && styles.wideHero]}>
      <CategoryCover category={category} emblemSize={70} style={styles.fill}>
        {renderPhotos?.(frame)}
      </CategoryCover>
    </View>
  );

  const scrollView = (
    <Animated.ScrollView
      onScroll={scrollHandler}
      scrollEventThrottle={16}
      // The wide hero is sticky content, so that the full window width scrolls.
      stickyHeaderIndices={isWide ? [0] : []}
      // Sheets render inside this view, which would otherwise consume their first tap.
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          {...refreshProps}
          colors={[colors.primary]}
          tintColor={colors.primary}
          progressBackgroundColor={colors.surface}
          progressViewOffset={insets.top}
        />
      }
    >
      <View style={isWide && styles.wideRow}>{hero}</View>
      <View
        style={[
          styles.panel,
          { marginTop: -frame.overlap, backgroundColor: colors.background },
          isWide && [styles.wideRow, styles.besideHero, styles.widePanel],
        ]}
      >
        <View style={[contentColumnStyle, styles.content]}>{children}</View>
      </View>
    </Animated.ScrollView>
  );

  // Both layouts nest `scrollView` alike, so that an open sheet survives a resize.
  return (
    <Screen header={topBar} footer={isWide ? undefined : footer}>
      <View style={[styles.fill, isWide && { marginTop: insets.top + BAR_HEIGHT }]}>
        {scrollView}
        {isWide && footer && (
          <View style={[styles.wideRow, styles.besideHero, { paddingBottom: insets.bottom }]}>
            <View style={[styles.wideFooter, { borderColor: colors.border }]}>{footer}</View>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { position: 'absolute', width: '100%', zIndex: 1, pointerEvents: 'box-none' },
  barRow: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  barTitle: { flex: 1, marginLeft: layout.minTouchTarget + spacing.md },
  backRow: { position: 'absolute', pointerEvents: 'box-none' },
  wideBarRow: { maxWidth: WIDE_MAX_WIDTH },
  fill: { flex: 1 },
  wideRow: { width: '100%', maxWidth: WIDE_MAX_WIDTH, alignSelf: 'center' },
  besideHero: { paddingLeft: layout.screenMargin + WIDE_HERO_SIZE + spacing.lg },
  wideHero: {
    position: 'absolute',
    top: spacing.md + spacing.lg,
    left: layout.screenMargin,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  widePanel: { minHeight: WIDE_HERO_SIZE + spacing.xxl, paddingTop: spacing.md },
  wideFooter: {
    marginHorizontal: layout.screenMargin,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xl },
});

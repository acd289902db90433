import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { layout, spacing, useIsWideLayout } from '@/theme';

import { AppText } from './AppText';
import { WaveBackground } from './WaveBackground';

const TITLE_MIN_HEIGHT = 48;
const WIDE_HEIGHT = 84;
const RIGHT_SLOT_WIDTH = layout.minTouchTarget + spacing.md;

interface WaveHeaderProps {
  title: string;
  subtitle?: ReactNode;
  search?: ReactNode;
  /** One icon button, which stays visible when the header is collapsed. */
  right?: ReactNode;
  /** From `useCollapsingHeader`. */
  collapseProgress?: SharedValue<number>;
  maxWidth?: number;
}

/**
 * A tab's header. On collapse `search` replaces the title, or without `search` the title shrinks.
 * In the wide layout it is one row, which does not collapse.
 */
export function WaveHeader({
  title,
  subtitle,
  search,
  right,
  collapseProgress,
  maxWidth = layout.maxContentWidth,
}: WaveHeaderProps): ReactNode {
  const [titleHeight, setTitleHeight] = useState(TITLE_MIN_HEIGHT);
  const isWideLayout = useIsWideLayout();
  const hasSearch = Boolean(search);
  const rightSlotWidth = right ? RIGHT_SLOT_WIDTH : 0;

  const titleStyle = useAnimatedStyle(() => {
    const progress = isWideLayout ? 0 : (collapseProgress?.get() ?? 0);
    return {
      opacity: hasSearch ? 1 - progress : 1,
      marginTop: hasSearch ? -progress * (titleHeight + spacing.sm) : 0,
      marginBottom: hasSearch ? 0 : -progress * spacing.xs,
      transform: [{ scale: 1 - progress * 0.2 }],
    };
  });
  const searchStyle = useAnimatedStyle(() => ({
    marginRight: (isWideLayout ? 1 : (collapseProgress?.get() ?? 0)) * rightSlotWidth,
  }));

  return (
    <WaveBackground style={[styles.content, isWideLayout && styles.wideContent, { maxWidth }]}>
      <Animated.View
        onLayout={(event) => setTitleHeight(event.nativeEvent.layout.height)}
        style={[
          styles.titleBlock,
          isWideLayout && styles.wideTitleBlock,
          { marginRight: rightSlotWidth },
          titleStyle,
        ]}
      >
        <AppText
          role="heading"
          aria-level={1}
          variant="screenTitle"
          color="onArtwork"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {subtitle}
      </Animated.View>
      <View style={[styles.right, isWideLayout && styles.wideRight]}>{right}</View>
      {hasSearch && (
        <Animated.View style={[isWideLayout ? styles.wideSearch : styles.search, searchStyle]}>
          {search}
        </Animated.View>
      )}
    </WaveBackground>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: layout.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  titleBlock: { minHeight: TITLE_MIN_HEIGHT, justifyContent: 'center', transformOrigin: 'left' },
  right: { position: 'absolute', top: spacing.sm + 2, right: layout.screenMargin },
  search: { marginTop: spacing.sm },
  wideContent: {
    height: WIDE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 0,
    paddingBottom: 0,
  },
  wideTitleBlock: { flex: 1 },
  wideRight: { top: (WIDE_HEIGHT - layout.minTouchTarget) / 2 },
  wideSearch: { width: 340 },
});

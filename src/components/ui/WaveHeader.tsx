import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { layout, spacing } from '@/theme';

import { AppText } from './AppText';
import { WaveBackground } from './WaveBackground';

const TITLE_MIN_HEIGHT = 48;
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

/** A tab's header. On collapse `search` replaces the title, or without `search` the title shrinks. */
export function WaveHeader({
  title,
  subtitle,
  search,
  right,
  collapseProgress,
  maxWidth = layout.maxContentWidth,
}: WaveHeaderProps): ReactNode {
  const [titleHeight, setTitleHeight] = useState(TITLE_MIN_HEIGHT);
  const hasSearch = Boolean(search);
  const rightSlotWidth = right ? RIGHT_SLOT_WIDTH : 0;

  const titleStyle = useAnimatedStyle(() => {
    const progress = collapseProgress?.get() ?? 0;
    return {
      opacity: hasSearch ? 1 - progress : 1,
      marginTop: hasSearch ? -progress * (titleHeight + spacing.sm) : 0,
      marginBottom: hasSearch ? 0 : -progress * spacing.xs,
      transform: [{ scale: 1 - progress * 0.2 }],
    };
  });
  const searchStyle = useAnimatedStyle(() => ({
    marginRight: (collapseProgress?.get() ?? 0) * rightSlotWidth,
  }));

  return (
    <WaveBackground style={[styles.content, { maxWidth }]}>
      <Animated.View
        onLayout={(event) => setTitleHeight(event.nativeEvent.layout.height)}
        style={[styles.titleBlock, { marginRight: rightSlotWidth }, titleStyle]}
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
      <View style={styles.right}>{right}</View>
      {hasSearch && <Animated.View style={[styles.search, searchStyle]}>{search}</Animated.View>}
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
});

import { useCallback, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useIsWideLayout } from '@/theme';

const COLLAPSE_OFFSET = 56;
const EXPAND_OFFSET = 8;
/** Collapsing enlarges the viewport. With less scroll range the header would expand again at once. */
const MIN_SCROLL_RANGE = 160;
const DURATION_MS = 200;

interface CollapsingHeader {
  /** 0 when expanded, 1 when collapsed. */
  collapseProgress: SharedValue<number>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Connects a list's `onScroll` to a `WaveHeader` without re-rendering either. */
export function useCollapsingHeader(): CollapsingHeader {
  const collapseProgress = useSharedValue(0);
  const isCollapsedRef = useRef(false);
  const isWideLayout = useIsWideLayout();

  // Switching between the tab bar and the side rail resets the scroll offset without an event.
  useEffect(() => {
    isCollapsedRef.current = false;
    collapseProgress.set(0);
  }, [isWideLayout, collapseProgress]);

  const onScroll = useCallback<CollapsingHeader['onScroll']>(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const shouldCollapse = isCollapsedRef.current
        ? contentOffset.y > EXPAND_OFFSET
        : contentOffset.y > COLLAPSE_OFFSET &&
          contentSize.height - layoutMeasurement.height > MIN_SCROLL_RANGE;
      if (shouldCollapse === isCollapsedRef.current) return;
      isCollapsedRef.current = shouldCollapse;
      collapseProgress.set(withTiming(shouldCollapse ? 1 : 0, { duration: DURATION_MS }));
    },
    [collapseProgress],
  );

  return { collapseProgress, onScroll };
}

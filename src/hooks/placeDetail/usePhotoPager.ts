import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PhotoPager {
  /** The index of the visible photo. */
  index: number;
  /** Whether the page at `pageIndex` is visible or adjacent. The others load no image. */
  isPageActive: (pageIndex: number) => boolean;
  scrollToIndex: (index: number) => void;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/**
 * Drives a horizontal `ScrollView` that snaps to pages of `pageWidth`. It is not a virtualized list,
 * because a browser cannot snap to a page that is not rendered.
 */
export function usePhotoPager(pageCount: number, pageWidth: number, initialIndex = 0): PhotoPager {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [initialOffset] = useState({ x: initialIndex * pageWidth, y: 0 });
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const index = Math.max(0, Math.min(scrolledIndex, pageCount - 1));

  // The web ignores `contentOffset`, and a rotation or a window resize moves every page.
  const restoreOffset = useEffectEvent(() => {
    scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: false });
  });
  useEffect(() => restoreOffset(), [pageWidth]);

  return {
    index,
    isPageActive: (pageIndex) => Math.abs(pageIndex - index) <= 1,
    scrollToIndex(targetIndex) {
      scrollViewRef.current?.scrollTo({ x: targetIndex * pageWidth, animated: !isMotionReduced });
    },
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: true,
      pagingEnabled: true,
      showsHorizontalScrollIndicator: false,
      contentOffset: initialOffset,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        setScrolledIndex(Math.round(nativeEvent.contentOffset.x / pageWidth)),
    },
  };
}

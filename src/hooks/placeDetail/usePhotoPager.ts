import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { VenuePhoto } from './useVenuePhotos';

interface PhotoPager {
  /** The index of the visible photo. */
  index: number;
  scrollToIndex: (index: number) => void;
  listProps: Omit<FlatListProps<VenuePhoto>, 'renderItem'> & {
    ref: RefObject<FlatList<VenuePhoto> | null>;
  };
}

/** Drives a horizontal `FlatList` that snaps to one photo of `pageWidth` at a time. */
export function usePhotoPager(
  photos: readonly VenuePhoto[],
  pageWidth: number,
  initialIndex = 0,
): PhotoPager {
  const listRef = useRef<FlatList<VenuePhoto>>(null);
  const isMotionReduced = useReducedMotion();
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const index = Math.max(0, Math.min(scrolledIndex, photos.length - 1));

  // A rotation or a window resize changes the offset of every page.
  const restoreOffset = useEffectEvent(() => {
    listRef.current?.scrollToOffset({ offset: index * pageWidth, animated: false });
  });
  useEffect(() => restoreOffset(), [pageWidth]);

  return {
    index,
    scrollToIndex(targetIndex) {
      const offset = targetIndex * pageWidth;
      listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
    },
    listProps: {
      ref: listRef,
      data: photos,
      horizontal: true,
      pagingEnabled: true,
      showsHorizontalScrollIndicator: false,
      initialScrollIndex: initialIndex,
      initialNumToRender: 2,
      windowSize: 3,
      scrollEventThrottle: 16,
      keyExtractor: ({ id }) => id,
      getItemLayout: (_photos, itemIndex) => ({
        index: itemIndex,
        length: pageWidth,
        offset: itemIndex * pageWidth,
      }),
      onScroll: ({ nativeEvent }) =>
        setScrolledIndex(Math.round(nativeEvent.contentOffset.x / pageWidth)),
    },
  };
}

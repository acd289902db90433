import { useEffect, useMemo, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { restoreOrder } from '@/domain/collections';

/** Long enough to see a like-in's result, or to tap it again, before its row moves. */
const RELEASE_DELAY_MS = 1200;
/** Bounds the lock when a touch's end event is lost, as when its row unmounts. */
const MAX_LOCK_MS = 10_000;

interface StableOrder<Item> {
  orderedItems: readonly Item[];
  /** Spread onto the list. */
  interactionProps: Pick<
    ScrollViewProps,
    | 'onTouchStart'
    | 'onTouchEnd'
    | 'onTouchCancel'
    | 'onScrollBeginDrag'
    | 'onScrollEndDrag'
    | 'onPointerMove'
  >;
}

function useInteractionLock() {
  const [isLocked, setIsLocked] = useState(false);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  const interactionProps = useMemo<StableOrder<unknown>['interactionProps']>(() => {
    function lockOrder(durationMs: number): void {
      clearTimeout(timeoutRef.current);
      timeoutRef.current = setTimeout(() => setIsLocked(false), durationMs);
      setIsLocked(true);
    }
    return {
      onTouchStart: () => lockOrder(MAX_LOCK_MS),
      onScrollBeginDrag: () => lockOrder(MAX_LOCK_MS),
      onTouchEnd: () => lockOrder(RELEASE_DELAY_MS),
      onTouchCancel: () => lockOrder(RELEASE_DELAY_MS),
      onScrollEndDrag: () => lockOrder(RELEASE_DELAY_MS),
      onPointerMove: ({ nativeEvent }) => {
        if (nativeEvent.pointerType === 'mouse') lockOrder(RELEASE_DELAY_MS);
      },
    };
  }, []);

  return { isLocked, interactionProps };
}

/**
 * Keeps a live list's rows in position while the user touches it. Their contents still update and
 * removed items still leave; moves and insertions between rows wait. A new `resetKey`, which should
 * encode the user's own filters, applies the order at once. `items` and `getKey` must be memoized.
 */
export function useStableOrder<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  resetKey: string,
): StableOrder<Item> {
  const { isLocked, interactionProps } = useInteractionLock();
  const [snapshot, setSnapshot] = useState<{ items: readonly Item[]; resetKey: string } | null>(
    null,
  );

  if (!isLocked && snapshot) setSnapshot(null);
  if (isLocked && snapshot?.resetKey !== resetKey) setSnapshot({ items, resetKey });

  const orderedItems = useMemo(
    () =>
      snapshot && snapshot.items !== items ? restoreOrder(items, snapshot.items, getKey) : items,
    [snapshot, items, getKey],
  );

  return { orderedItems, interactionProps };
}

import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Platform, RefreshControl } from 'react-native';

import { useStableOrder } from '@/hooks/useStableOrder';
import { useRefreshControl } from '@/store';
import { useIsWideLayout, useTheme } from '@/theme';

import { ReorderingCell, RowIdentitiesContext } from './ReorderingCell';
import { useRowTabOrder } from './rowTabOrder';
import { useCommittedValue } from './useCommittedValue';

/** When enabled, FlashList scrolls to follow a visible row that changes rank. */
const VISIBLE_CONTENT_POSITION = { disabled: true };
/** The web treats every scroll as a drag, so the scroll to the top would blur a search field. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

export interface LiveListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'keyExtractor'> {
  /** Must be memoized, as must `getKey`. */
  data: readonly Item[];
  getKey: (item: Item) => string;
  /** Encodes the user's filters. A change applies the order at once and scrolls to the top. */
  resetKey?: string;
  /** Called on pull to refresh, in addition to the sync. */
  onRefresh?: () => void;
}

/** A list of synced data with pull to refresh. Rows keep their order during a touch, then animate. */
export function LiveList<Item>({
  data,
  getKey,
  resetKey = '',
  onRefresh,
  ...listProps
}: LiveListProps<Item>): ReactNode {
  const { colors } = useTheme();
  const { refreshing, onRefresh: startSync } = useRefreshControl();
  const listRef = useRef<FlashListRef<Item>>(null);
  const { orderedItems, interactionProps } = useStableOrder(data, getKey, resetKey);
  const latestRows = useMemo(
    () => ({ items: orderedItems, keys: orderedItems.map(getKey), resetKey }),
    [orderedItems, getKey, resetKey],
  );
  // The web hides a covered screen with `display: none`. FlashList would measure every row as 0 high
  // and render them all, so `Activity` stops its effects.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  // FlashList stores `data` during a render. It indexes past the end of shorter data if React
  // discards that render, or if its effects are stopped.
  const rows = useCommittedValue(latestRows, isCovered);

  useRowTabOrder(listRef);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [rows.resetKey]);

  // The change to the side rail moves the screen's DOM node, which resets the scroll offset without
  // an event. FlashList would keep rendering the rows at the previous offset.
  const isWideLayout = useIsWideLayout();
  useEffect(() => {
    if (Platform.OS !== 'web' || isCovered) return;
    listRef.current?.getScrollableNode()?.dispatchEvent(new Event('scroll'));
  }, [isWideLayout, isCovered]);

  return (
    <Activity mode={isCovered ? 'hidden' : 'visible'}>
      <RowIdentitiesContext value={rows}>
        <FlashList
          ref={listRef}
          data={rows.items}
          keyExtractor={getKey}
          CellRendererComponent={ReorderingCell}
          maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={KEYBOARD_DISMISS_MODE}
          refreshControl={
            <RefreshControl
              refreshing={refreshing}
              onRefresh={() => {
                startSync();
                onRefresh?.();
              }}
              tintColor={colors.primary}
              colors={[colors.primary]}
              progressBackgroundColor={colors.surface}
            />
          }
          {...interactionProps}
          {...listProps}
        />
      </RowIdentitiesContext>
    </Activity>
  );
}

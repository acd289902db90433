import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { ViewProps } from 'react-native';

type ListRef = RefObject<Pick<FlashListRef<unknown>, 'getScrollableNode'> | null>;

/** Returns the props by which `useRowTabOrder` finds the cell at `index`. */
export const getCellTabOrderProps: (index: number) => ViewProps = () => ({});

/** Makes Tab visit a list's rows in display order. A phone orders the focus by position itself. */
export const useRowTabOrder: (listRef: ListRef) => void = () => {};

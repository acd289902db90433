import { useEffect } from 'react';
import type { ViewProps } from 'react-native';

import type * as Native from './rowTabOrder';

export const getCellTabOrderProps: typeof Native.getCellTabOrderProps = (index) =>
  ({ dataSet: { rowIndex: index } }) as ViewProps;

/** Tab follows the DOM order, and FlashList leaves a recycled cell at its first DOM position. */
export const useRowTabOrder: typeof Native.useRowTabOrder = (listRef) => {
  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent): void {
      const listElement: HTMLElement | undefined = listRef.current?.getScrollableNode();
      if (key === 'Tab' && listElement) sortCells(listElement);
    }
    // A text input stops the event from bubbling.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [listRef]);
};

function sortCells(listElement: HTMLElement): void {
  const cells = Array.from(listElement.querySelectorAll<HTMLElement>('[data-row-index]')).sort(
    (first, second) => Number(first.dataset.rowIndex) - Number(second.dataset.rowIndex),
  );
  // A moved element loses the focus, so the other cells move around the focused one.
  const fixedCell = cells.find((cell) => cell.contains(document.activeElement)) ?? cells[0];
  if (!fixedCell) return;
  const fixedIndex = cells.indexOf(fixedCell);
  fixedCell.before(...cells.slice(0, fixedIndex));
  fixedCell.after(...cells.slice(fixedIndex + 1));
}

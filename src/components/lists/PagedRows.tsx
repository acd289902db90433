import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui';

const DEFAULT_PAGE_SIZE = 30;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Must return an element with a `key`. */
  renderItem: (item: Item) => ReactNode;
  /** The label of the button that reveals the next page. */
  moreLabel: string;
  pageSize?: number;
}

/** Bounds the rows mounted inside a scroll view, where a list cannot be virtualized. */
export function PagedRows<Item>({
  items,
  renderItem,
  moreLabel,
  pageSize = DEFAULT_PAGE_SIZE,
}: PagedRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(pageSize);
  return (
    <>
      {items.slice(0, rowCount).map((item) => renderItem(item))}
      {items.length > rowCount && (
        <Button variant="text" label={moreLabel} onPress={() => setRowCount(rowCount + pageSize)} />
      )}
    </>
  );
}

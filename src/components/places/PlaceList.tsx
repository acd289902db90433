import type { FlashListProps, ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getRowKey, getRowType } from '@/components/lists/listRows';
import { LiveList } from '@/components/lists/LiveList';
import { SectionTitle } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import type { PlaceRow } from '@/hooks/places/usePlaceRows';
import { layout, spacing } from '@/theme';

import { PlaceCard } from './PlaceCard';

/** Half the gap between columns. Each cell has it on both sides. */
const CELL_MARGIN = spacing.sm;
const TWO_COLUMN_WIDTH = 700;
const THREE_COLUMN_WIDTH = 1240;

export function usePlaceColumnCount(): number {
  const { width } = useWindowDimensions();
  if (width >= THREE_COLUMN_WIDTH) return 3;
  return width >= TWO_COLUMN_WIDTH ? 2 : 1;
}

function setRowSpan(cell: { span?: number }, row: PlaceRow, _index: number, columnCount: number) {
  cell.span = row.type === 'heading' ? columnCount : 1;
}

function renderRow({ item: row }: ListRenderItemInfo<PlaceRow>) {
  if (row.type === 'heading') {
    const detail = formatCount(row.placeCount, 'place');
    return <SectionTitle title={row.title} detail={detail} style={styles.heading} />;
  }
  return (
    <View style={styles.card}>
      <PlaceCard venue={row.venue} place={row.place} />
    </View>
  );
}

interface PlaceListProps extends Pick<FlashListProps<PlaceRow>, 'onScroll'> {
  rows: readonly PlaceRow[];
  /** See `LiveList`. */
  resetKey: string;
  header: ReactNode;
  emptyState: ReactNode;
}

/** Place cards under their headings: one column on a phone, a grid on wider screens. */
export function PlaceList({
  rows,
  resetKey,
  header,
  emptyState,
  onScroll,
}: PlaceListProps): ReactNode {
  const columnCount = usePlaceColumnCount();
  return (
    <LiveList
      data={rows}
      getKey={getRowKey}
      getItemType={getRowType}
      resetKey={resetKey}
      renderItem={renderRow}
      numColumns={columnCount}
      overrideItemLayout={setRowSpan}
      onScroll={onScroll}
      ListHeaderComponent={<View style={styles.fullWidth}>{header}</View>}
      ListEmptyComponent={<View style={styles.fullWidth}>{emptyState}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: layout.maxGridWidth,
    alignSelf: 'center',
    paddingHorizontal: layout.screenMargin - CELL_MARGIN,
    paddingTop: spacing.lg,
    paddingBottom: layout.floatingButtonClearance,
  },
  fullWidth: { paddingHorizontal: CELL_MARGIN },
  heading: { paddingHorizontal: CELL_MARGIN, paddingTop: spacing.xs, paddingBottom: 10 },
  card: { flexGrow: 1, paddingHorizontal: CELL_MARGIN, paddingBottom: spacing.md },
});

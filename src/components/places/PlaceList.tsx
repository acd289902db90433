import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { rowStyles, SectionedList, type ListContentProps } from '@/components/lists/SectionedList';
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

interface PlaceListProps extends ListContentProps {
  rows: readonly PlaceRow[];
}

/** Place cards under their headings: one column on a phone, a grid on wider screens. */
export function PlaceList({ header, emptyState, ...listProps }: PlaceListProps): ReactNode {
  const columnCount = usePlaceColumnCount();
  return (
    <SectionedList
      {...listProps}
      renderItem={renderRow}
      numColumns={columnCount}
      overrideItemLayout={setRowSpan}
      header={<View style={styles.cell}>{header}</View>}
      emptyState={<View style={styles.cell}>{emptyState}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    maxWidth: layout.maxGridWidth,
    paddingHorizontal: layout.screenMargin - CELL_MARGIN,
    paddingTop: spacing.lg,
    paddingBottom: layout.floatingButtonClearance,
  },
  cell: { paddingHorizontal: CELL_MARGIN },
  heading: { ...rowStyles.heading, paddingHorizontal: CELL_MARGIN },
  card: { ...rowStyles.card, flexGrow: 1, paddingHorizontal: CELL_MARGIN },
});

import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridStyles, useGridColumnCount } from '@/components/lists/cardGrid';
import { SectionedList, type ListContentProps } from '@/components/lists/SectionedList';
import { SectionTitle } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import type { PlaceRow } from '@/hooks/places/usePlaceRows';
import { layout } from '@/theme';

import { PlaceCard } from './PlaceCard';

function setRowSpan(cell: { span?: number }, row: PlaceRow, _index: number, columnCount: number) {
  cell.span = row.type === 'heading' ? columnCount : 1;
}

function renderRow({ item: row }: ListRenderItemInfo<PlaceRow>) {
  if (row.type === 'heading') {
    const detail = formatCount(row.placeCount, 'place');
    return <SectionTitle title={row.title} detail={detail} style={gridStyles.heading} />;
  }
  return (
    <View style={gridStyles.card}>
      <PlaceCard venue={row.venue} place={row.place} />
    </View>
  );
}

interface PlaceListProps extends ListContentProps {
  rows: readonly PlaceRow[];
}

/** Place cards under their headings: one column on a phone, a grid on wider screens. */
export function PlaceList({ header, emptyState, ...listProps }: PlaceListProps): ReactNode {
  const columnCount = useGridColumnCount();
  return (
    <SectionedList
      {...listProps}
      renderItem={renderRow}
      numColumns={columnCount}
      overrideItemLayout={setRowSpan}
      header={<View style={gridStyles.fullWidth}>{header}</View>}
      emptyState={<View style={gridStyles.fullWidth}>{emptyState}</View>}
      contentContainerStyle={[gridStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: layout.floatingButtonClearance },
});

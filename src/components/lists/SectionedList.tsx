import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { contentColumnStyle } from '@/components/ui';
import { spacing } from '@/theme';

import { LiveList, type LiveListProps } from './LiveList';

interface TypedRow {
  key: string;
  /** Rows of one type share recycled views. */
  type: string;
}

/** The props that a screen passes through a feature's list. */
export interface ListContentProps {
  /** See `LiveList`. */
  resetKey?: string;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
}

interface SectionedListProps<Row>
  extends ListContentProps, Omit<LiveListProps<Row>, 'data' | 'getKey'> {
  /** Must be memoized. */
  rows: readonly Row[];
}

function getRowKey(row: TypedRow): string {
  return row.key;
}

function getRowType(row: TypedRow): string {
  return row.type;
}

/** A `LiveList` of headings and cards in the screen's content column. */
export function SectionedList<Row extends TypedRow>({
  rows,
  header,
  footer,
  emptyState,
  contentContainerStyle,
  ...listProps
}: SectionedListProps<Row>): ReactNode {
  return (
    <LiveList
      data={rows}
      getKey={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={<View>{header}</View>}
      ListFooterComponent={<View>{footer}</View>}
      ListEmptyComponent={<View>{emptyState}</View>}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

/** The spacing around a `SectionTitle` row and below a card row. */
export const rowStyles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingBottom: 10 },
  card: { paddingBottom: spacing.md },
});

const styles = StyleSheet.create({
  content: { ...contentColumnStyle, paddingTop: spacing.xl, paddingBottom: spacing.lg },
});

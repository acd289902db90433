import { StyleSheet, useWindowDimensions } from 'react-native';

import { layout, spacing } from '@/theme';

import { rowStyles } from './SectionedList';

/** Half the gap between columns. Each cell has it on both sides. */
const CELL_MARGIN = spacing.sm;
const TWO_COLUMN_MIN_WIDTH = 700;
const THREE_COLUMN_MIN_WIDTH = 1240;

export function useGridColumnCount(): number {
  const { width } = useWindowDimensions();
  if (width >= THREE_COLUMN_MIN_WIDTH) return 3;
  return width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

/** The styles of a `SectionedList` with `numColumns`. */
export const gridStyles = StyleSheet.create({
  content: {
    maxWidth: layout.maxGridWidth,
    paddingHorizontal: layout.screenMargin - CELL_MARGIN,
    paddingTop: spacing.lg,
  },
  fullWidth: { paddingHorizontal: CELL_MARGIN },
  heading: { ...rowStyles.heading, paddingHorizontal: CELL_MARGIN },
  card: { ...rowStyles.card, flexGrow: 1, paddingHorizontal: CELL_MARGIN },
});

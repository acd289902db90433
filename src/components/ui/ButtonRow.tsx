import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '@/theme';

/** Gives its buttons equal widths, or stacks them with large text. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(
        children,
        (button) => button && <View style={!isStacked && styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});

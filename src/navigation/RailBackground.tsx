import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinfolkMark } from '@/components/ui';
import { useTheme } from '@/theme';

export const RAIL_HEADER_HEIGHT = 84;

/** The side rail's surface, with the brand mark above the tabs. */
export function RailBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.rail, { backgroundColor: colors.surface }]}>
      <View style={styles.header}>
        <PinfolkMark size={48} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { flex: 1 },
  header: { height: RAIL_HEADER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});

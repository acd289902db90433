import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/theme';

import { AppText } from './AppText';

export function TagPill({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { borderColor: colors.border }]}>
      <AppText variant="caption" color="textHeading" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: 9,
    paddingVertical: 1,
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
  label: { fontSize: 12 },
});

import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/theme';

/** The rounded outline of a small map among other content. */
export function MapFrame({
  style,
  ...viewProps
}: ComponentPropsWithRef<typeof View>): ReactElement {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.frame, { borderColor: colors.border }, style]} />;
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
});

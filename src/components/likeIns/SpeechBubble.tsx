import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

/** The background of a friend's note or message inside a card. */
export function SpeechBubble({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.primaryContainer }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderTopLeftRadius: spacing.xs,
  },
});

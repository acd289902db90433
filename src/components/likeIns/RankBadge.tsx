import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { fonts, radii, spacing, useIsCompactLayout, useTheme } from '@/theme';

/** Overlaps the top left corner of its parent. */
export function RankBadge({ rank }: { rank: number }): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  return (
    <View
      style={[
        styles.badge,
        isCompact && styles.compactBadge,
        { backgroundColor: colors.textHeading, borderColor: colors.surface },
      ]}
    >
      <AppText color="surface" maxFontSizeMultiplier={1.2} style={styles.text}>
        {rank}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -7,
    left: -7,
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.round,
  },
  // Clears the category icon of the smaller thumbnail.
  compactBadge: { minWidth: 22, minHeight: 22 },
  text: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
});

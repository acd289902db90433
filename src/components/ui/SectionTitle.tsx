import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  /** Text after the rule, such as "18 places". */
  detail?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, detail, trailing, style }: SectionTitleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, style]}>
      <AppText
        role="heading"
        aria-level={2}
        variant="sectionTitle"
        color="textHeading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.6}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.rule, { backgroundColor: colors.border }]} />
      {detail !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.6}
          style={styles.detail}
        >
          {detail}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
  detail: { flexShrink: 0 },
  rule: { flexGrow: 1, minWidth: spacing.md, height: 2, borderRadius: 1 },
});

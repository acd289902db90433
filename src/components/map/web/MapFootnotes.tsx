import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { radii, spacing, useTheme } from '@/theme';

interface MapFootnotesProps {
  caption: string | null;
  captionOffset: number;
  bottomInset: number;
}

/** The attribution that the data's licences require, below an optional `caption`. */
export function MapFootnotes({
  caption,
  captionOffset,
  bottomInset,
}: MapFootnotesProps): ReactElement {
  const pillStyle = [styles.pill, { backgroundColor: useTheme().colors.surface }];
  return (
    <View style={[styles.column, { bottom: bottomInset }]}>
      {caption !== null && (
        <AppText
          variant="smallLabel"
          maxFontSizeMultiplier={1.2}
          color="textHeading"
          style={[pillStyle, styles.caption, { marginBottom: captionOffset }]}
        >
          {caption}
        </AppText>
      )}
      <AppText
        color="textSecondary"
        allowFontScaling={false}
        style={[pillStyle, styles.attribution]}
      >
        © OpenStreetMap contributors · GeoNames
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginBottom: 6,
    pointerEvents: 'none',
  },
  pill: { paddingHorizontal: spacing.sm, borderRadius: radii.round },
  caption: { paddingVertical: 2 },
  attribution: { fontSize: 10, lineHeight: 16 },
});

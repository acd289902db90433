import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { radii, spacing, useTheme } from '@/theme';

const STEP_COUNT = 2;

export function StepIndicator({ stepNumber }: { stepNumber: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor: index < stepNumber ? colors.primary : colors.border },
          ]}
        />
      ))}
      <AppText variant="label" color="textSecondary">
        {`Step ${stepNumber} of ${STEP_COUNT}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1, height: 6, borderRadius: radii.round },
});

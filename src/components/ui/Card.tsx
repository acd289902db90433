import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** The accessible name of a card with `onPress`. */
  label?: string;
  /**
   * Controls with their own action, rendered beside the pressable area and positioned by the
   * caller. Screen readers cannot reach a control nested in another.
   */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  accessory,
  style,
  contentStyle,
}: CardProps): ReactNode {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, boxShadow: shadows.card }, style]}
    >
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={[styles.content, contentStyle]}>
          {children}
        </Touchable>
      ) : (
        <View style={[styles.content, contentStyle]}>{children}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  content: { flexGrow: 1, padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
});

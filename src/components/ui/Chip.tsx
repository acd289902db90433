import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout, radii, spacing, useIsCompactLayout, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** When given, the default role is checkbox and not button. */
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  role,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const resolvedRole = role ?? (isSelected === undefined ? 'button' : 'checkbox');
  const foreground = isSelected ? 'primary' : 'textHeading';

  return (
    <Touchable
      role={resolvedRole}
      aria-label={label}
      aria-checked={resolvedRole === 'button' ? undefined : isSelected}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row that extends over its parent's screen margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, isCompact && styles.compactRowContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: layout.minTouchTarget,
    minWidth: layout.minTouchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.round,
    outlineOffset: -2,
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.screenMargin },
  rowContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: layout.screenMargin },
  compactRowContent: { gap: 6 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, radii, useTheme, type ColorName } from '@/theme';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  plain: { foreground: 'textSecondary', background: null },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  filled: { foreground: 'onPrimary', background: 'primary' },
  raised: { foreground: 'textPrimary', background: 'surface' },
  header: { foreground: 'onArtwork', background: 'artworkOverlay' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  badgeCount = 0,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      {...touchableProps}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'raised' && { boxShadow: shadows.raised },
        variant === 'header' && { outlineColor: colors.onArtwork },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color ?? foreground} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -3, right: -3 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radii, spacing, useIsLargeText, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS } from './tones';
import { Touchable } from './Touchable';
import type { Action } from './types';
import { useAnnouncement } from './useAnnouncement';

const VARIANTS = {
  info: { tone: 'info', icon: 'information-outline' },
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
  warning: { tone: 'warning', icon: 'alert-outline' },
  error: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  variant?: keyof typeof VARIANTS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  variant = 'info',
  title,
  message,
  icon,
  action,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[VARIANTS[variant].tone];
  useAnnouncement(variant === 'error' ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View
        accessible
        role={variant === 'info' ? 'status' : 'alert'}
        style={[styles.content, isLargeText && styles.fullWidth]}
      >
        <Icon name={icon ?? VARIANTS[variant].icon} size={20} color={foreground} />
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
  },
  content: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1 },
  action: {
    minHeight: layout.minTouchTarget,
    minWidth: layout.minTouchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});

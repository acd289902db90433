import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './types';

const VARIANTS = {
  info: { icon: 'information', color: 'primary' },
  success: { icon: 'check-circle', color: 'success' },
  likeIn: { icon: 'heart', color: 'likeIn' },
  error: { icon: 'alert-circle', color: 'error' },
} as const;

export interface ToastOptions {
  message: string;
  detail?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  action?: Action;
}

export function ToastCard({
  message,
  detail,
  variant = 'info',
  icon,
  action,
  onHide,
}: ToastOptions & { onHide: () => void }): ReactNode {
  const { colors, shadows } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, boxShadow: shadows.raised }]}>
      <View style={styles.content}>
        <Icon name={icon ?? VARIANTS[variant].icon} size={24} color={VARIANTS[variant].color} />
        <View role="alert" style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3} maxFontSizeMultiplier={1.4}>
            {message}
          </AppText>
          {detail ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && (
        <Button
          variant="tonal"
          size="small"
          label={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  content: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});

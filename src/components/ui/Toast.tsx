import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { layout, radii, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './types';

const DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;
/** Keeps the header's Back button and bell uncovered. */
const TOP_OFFSET = 60;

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

/** Shows a toast in place of the current one. */
export function showToast(options: ToastOptions): void {
  const needsReadingTime = options.action !== undefined || options.variant === 'error';
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: needsReadingTime ? ACTION_DURATION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

function ToastCard({
  message,
  detail,
  variant = 'info',
  icon,
  action,
  hide,
}: ToastOptions & { hide: () => void }) {
  const { colors, shadows } = useTheme();
  return (
    <View style={styles.margin}>
      <View
        style={[
          styles.card,
          { backgroundColor: colors.surface, borderColor: colors.textSecondary },
          { boxShadow: shadows.floating },
        ]}
      >
        <Icon name={icon ?? VARIANTS[variant].icon} size={24} color={VARIANTS[variant].color} />
        <View role="alert" style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={4}>
            {message}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Button
            variant="tonal"
            size="small"
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where its action would still take keyboard focus.
  message: ({ isVisible, props, hide }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastCard {...props} hide={hide} /> : null,
  // The library renders its initial type before the first toast is shown.
  success: () => null,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  margin: { width: '100%', maxWidth: 480, paddingHorizontal: layout.screenMargin },
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: 10,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});

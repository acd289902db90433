import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkTheme, DarkThemeScope, radii, spacing } from '@/theme';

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

/** Dark in both themes, which separates it from the search field, cards and sheets. */
export function ToastCard({
  message,
  detail,
  variant = 'info',
  icon,
  action,
  onHide,
}: ToastOptions & { onHide: () => void }): ReactNode {
  return (
    <DarkThemeScope>
      <View style={styles.card}>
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
                numberOfLines={3}
                maxFontSizeMultiplier={1.4}
              >
                {detail}
              </AppText>
            ) : null}
          </View>
        </View>
        {action && (
          <Button
            variant="text"
            size="small"
            label={action.label}
            onPress={() => {
              onHide();
              action.onPress();
            }}
          />
        )}
      </View>
    </DarkThemeScope>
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
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: darkTheme.colors.primaryContainer,
    boxShadow: darkTheme.shadows.raised,
  },
  content: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, paddingVertical: 2 },
});

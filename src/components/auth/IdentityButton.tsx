import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, Button, Icon, Touchable } from '@/components/ui';
import type { IdentityProviderName, PromptIdentityProvider } from '@/services/identity/types';
import { radii, spacing, useTheme } from '@/theme';

export const PROVIDER_LABELS: Record<IdentityProviderName, string> = {
  apple: 'Apple',
  google: 'Google',
};

/** Apple's guidelines allow only black and white, whatever the app's theme. */
const APPLE_COLORS = {
  light: { background: '#000000', foreground: '#FFFFFF' },
  dark: { background: '#FFFFFF', foreground: '#000000' },
};

interface IdentityButtonProps {
  provider: PromptIdentityProvider;
  isLoading: boolean;
  onPress: () => void;
}

export function IdentityButton({ provider, isLoading, onPress }: IdentityButtonProps): ReactNode {
  const { isDark } = useTheme();
  const label = PROVIDER_LABELS[provider.name];
  const controlProps = { 'aria-label': `Continue with ${label}`, onPress };

  useEffect(() => provider.preload?.(), [provider]);

  if (provider.name === 'google') {
    return (
      <Button
        {...controlProps}
        variant="neutral"
        icon="google"
        label={label}
        isLoading={isLoading}
        style={styles.button}
      />
    );
  }

  const { background, foreground } = APPLE_COLORS[isDark ? 'dark' : 'light'];
  return (
    <Touchable
      {...controlProps}
      aria-busy={isLoading}
      disabled={isLoading}
      style={[styles.button, styles.apple, { backgroundColor: background }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        <Icon name="apple" size={20} style={{ color: foreground }} />
      )}
      <AppText variant="button" style={{ color: foreground }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 128 },
  apple: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import type { IdentityProviderName } from '@/services/identity/types';
import { radii, spacing, useTheme } from '@/theme';

import { GoogleLogo } from './GoogleLogo';
import { PROVIDER_LABELS } from './providerLabels';

export const BRAND_BUTTON_HEIGHT = 48;

/** Each provider's guidelines fix these, whatever the app's theme. */
const BRAND_COLORS = {
  apple: {
    light: { backgroundColor: '#000000', borderColor: '#000000', color: '#FFFFFF' },
    dark: { backgroundColor: '#FFFFFF', borderColor: '#FFFFFF', color: '#000000' },
  },
  google: {
    light: { backgroundColor: '#FFFFFF', borderColor: '#747775', color: '#1F1F1F' },
    dark: { backgroundColor: '#131314', borderColor: '#8E918F', color: '#E3E3E3' },
  },
};

interface BrandButtonProps {
  providerName: IdentityProviderName;
  isLoading: boolean;
  onPress: () => void;
}

/** A provider's sign-in button. Neither provider allows its bare name as the label. */
export function BrandButton({ providerName, isLoading, onPress }: BrandButtonProps): ReactNode {
  const { isDark } = useTheme();
  const { color, ...surfaceStyle } = BRAND_COLORS[providerName][isDark ? 'dark' : 'light'];
  const label = `Continue with ${PROVIDER_LABELS[providerName]}`;
  const logo =
    providerName === 'apple' ? (
      <Icon name="apple" size={22} style={{ color }} />
    ) : (
      <GoogleLogo size={18} />
    );

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.button, surfaceStyle]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={color} /> : logo}
      <AppText
        variant="bodyStrong"
        isCentered
        maxFontSizeMultiplier={1.6}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BRAND_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});

import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

import { BrandButton, BRAND_BUTTON_HEIGHT } from './BrandButton';

interface AppleSystemButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** The button that iOS draws, with the logo artwork that Apple's guidelines require. */
export function AppleSystemButton({ isLoading, onPress }: AppleSystemButtonProps): ReactNode {
  const { isDark } = useTheme();
  // The system's button has no busy state.
  if (isLoading) return <BrandButton providerName="apple" isLoading onPress={onPress} />;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={BRAND_BUTTON_HEIGHT / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: BRAND_BUTTON_HEIGHT },
});

import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { PromptIdentityProvider } from '@/services/identity/types';

import { AppleSystemButton } from './AppleSystemButton';
import { BrandButton } from './BrandButton';

interface PromptIdentityButtonProps {
  provider: PromptIdentityProvider;
  isLoading: boolean;
  onPress: () => void;
}

export function PromptIdentityButton({
  provider,
  ...buttonProps
}: PromptIdentityButtonProps): ReactNode {
  useEffect(() => provider.preloadPrompt?.(), [provider]);

  if (provider.name === 'apple' && Platform.OS === 'ios') {
    return <AppleSystemButton {...buttonProps} />;
  }
  return <BrandButton providerName={provider.name} {...buttonProps} />;
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui';
import type { EmbeddedIdentityProvider, IdentityCredential } from '@/services/identity/types';
import { layout, useTheme } from '@/theme';

import { PROVIDER_LABELS } from './providerLabels';

interface EmbeddedIdentityButtonProps {
  provider: EmbeddedIdentityProvider;
  isLoading: boolean;
  onCredential: (credential: IdentityCredential) => void;
}

/** Hosts the button that `provider` renders. Web only, where a `View` is a DOM element. */
export function EmbeddedIdentityButton({
  provider,
  isLoading,
  onCredential,
}: EmbeddedIdentityButtonProps): ReactNode {
  const { colors, isDark } = useTheme();
  const isFocused = useIsFocused();
  const containerRef = useRef<View & HTMLElement>(null);
  const [width, setWidth] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const handleCredential = useEffectEvent(onCredential);

  useEffect(() => {
    if (!containerRef.current || !isFocused || width === 0 || hasFailed) return;
    provider
      .renderButton(containerRef.current, {
        width,
        isDark,
        onCredential: (credential) => handleCredential(credential),
      })
      .catch(() => setHasFailed(true));
  }, [provider, isFocused, width, isDark, hasFailed]);

  if (hasFailed) {
    return (
      <Banner
        variant="offline"
        message={`${PROVIDER_LABELS[provider.name]} sign-in didn’t load.`}
        action={{ label: 'Reload', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <>
      <View
        ref={containerRef}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.container}
      />
      {isLoading && <ActivityIndicator aria-label="Signing in" color={colors.primary} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: layout.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { ApiError, hasErrorCode } from '@/api/errors';
import { AppText, Banner } from '@/components/ui';
import { useIdentitySignIn } from '@/hooks/auth/useIdentitySignIn';
import { useServices } from '@/services/ServicesProvider';
import { spacing, useTheme } from '@/theme';

import { EmbeddedIdentityButton } from './EmbeddedIdentityButton';
import { PromptIdentityButton } from './PromptIdentityButton';
import { PROVIDER_LABELS } from './providerLabels';

function IdentityError({ error, providerLabel }: { error: Error; providerLabel: string }) {
  const navigation = useNavigation();
  if (hasErrorCode(error, 'email_in_use')) {
    return (
      <Banner
        variant="error"
        message={`${getErrorMessage(error)} Sign in with its password, or reset it.`}
        action={{ label: 'Reset password', onPress: () => navigation.navigate('ForgotPassword') }}
      />
    );
  }
  const message =
    error instanceof ApiError
      ? getErrorMessage(error)
      : `${providerLabel} couldn’t sign you in. Try again, or use your email.`;
  return <Banner variant="error" message={message} />;
}

/** The buttons of the configured identity providers, under an "or" rule. */
export function IdentitySignIn(): ReactNode {
  const { identityProviders } = useServices();
  const { colors } = useTheme();
  const { signIn, provider: latestProvider, isPending, error } = useIdentitySignIn();
  if (identityProviders.length === 0) return null;

  const rule = <View style={[styles.rule, { backgroundColor: colors.border }]} />;
  return (
    <>
      <View style={styles.separator}>
        {rule}
        <AppText variant="caption" color="textSecondary">
          or
        </AppText>
        {rule}
      </View>
      {error && latestProvider && (
        <IdentityError error={error} providerLabel={PROVIDER_LABELS[latestProvider]} />
      )}
      <View style={styles.buttons}>
        {identityProviders.map((provider) =>
          provider.kind === 'prompt' ? (
            <PromptIdentityButton
              key={provider.name}
              provider={provider}
              isLoading={isPending && latestProvider === provider.name}
              onPress={() =>
                signIn({ provider: provider.name, requestCredential: provider.requestCredential })
              }
            />
          ) : (
            <EmbeddedIdentityButton
              key={provider.name}
              provider={provider}
              isLoading={isPending && latestProvider === provider.name}
              onCredential={(credential) =>
                signIn({ provider: provider.name, requestCredential: async () => credential })
              }
            />
          ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1, height: 2, borderRadius: 1 },
  buttons: { gap: spacing.md },
});

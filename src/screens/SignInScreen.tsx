import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { unwrapResponse } from '@/api/client';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField } from '@/components/auth/CredentialFields';
import { IdentitySignIn } from '@/components/auth/IdentitySignIn';
import { InviteWaitingBanner } from '@/components/auth/InviteWaitingBanner';
import { PromptLink } from '@/components/auth/PromptLink';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { Banner, Button, FormTextField } from '@/components/ui';
import { signInFormSchema } from '@/domain/accountForms';
import { useSessionRequest } from '@/hooks/auth/useSessionRequest';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesProvider';
import { usePreference, useSession } from '@/store';
import { spacing } from '@/theme';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactNode {
  const { SignInFooter } = useServices();
  const session = useSession();
  const [inviteCode] = usePreference('pendingInviteCode');
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: valibotResolver(signInFormSchema),
    values: { email: route.params?.email ?? '', password: '' },
  });
  const signIn = useSessionRequest((api, credentials: { email: string; password: string }) =>
    unwrapResponse(api.POST('/auth/session', { body: { provider: 'password', ...credentials } })),
  );
  const submitForm = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  const isExpired = session.status === 'signedOut' && session.isExpired;
  // Most users who open an invite link have no account yet. Sign-up sets `params` for the rest.
  const isInvitee = inviteCode !== null && !isExpired && !route.params;
  useEffect(() => {
    if (isInvitee) navigation.navigate('SignUp');
  }, [isInvitee, navigation]);

  return (
    <AuthScreen title="Pinfolk" subtitle="Your places. Your friends’ best finds." isHeroLarge>
      {isExpired && (
        <Banner
          icon="lock-clock"
          title="Your session has ended"
          message="Sign in again to pick up where you left off."
        />
      )}
      {inviteCode !== null && <InviteWaitingBanner message="Sign in to join your friend." />}
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        variant="text"
        size="small"
        label="Forgot password?"
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        style={styles.forgotPassword}
      />
      <SubmitButton
        label="Sign in"
        onPress={submitForm}
        isPending={signIn.isPending}
        error={signIn.error}
      />
      <IdentitySignIn />
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
      {SignInFooter && <SignInFooter />}
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.lg, marginRight: -spacing.sm },
});

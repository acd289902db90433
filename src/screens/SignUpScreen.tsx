import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { unwrapResponse } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField, NewPasswordField } from '@/components/auth/CredentialFields';
import { IdentitySignIn } from '@/components/auth/IdentitySignIn';
import { InviteCodeField } from '@/components/auth/InviteCodeField';
import { PromptLink } from '@/components/auth/PromptLink';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { signUpFormSchema } from '@/domain/accountForms';
import { useSessionRequest } from '@/hooks/auth/useSessionRequest';
import type { RootScreenProps } from '@/navigation/types';
import { usePreference } from '@/store';

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>): ReactNode {
  const [inviteCode] = usePreference('pendingInviteCode');
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: valibotResolver(signUpFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const signUp = useSessionRequest((api, credentials: { email: string; password: string }) =>
    unwrapResponse(api.POST('/auth/accounts', { body: { ...credentials, inviteCode } })),
  );
  const submitForm = handleSubmit((credentials) => {
    if (!signUp.isPending) signUp.mutate(credentials);
  });
  const openSignIn = () => navigation.popTo('SignIn', { email: getValues('email') });
  const resetAction = {
    label: 'Reset password',
    onPress: () => navigation.navigate('ForgotPassword', { email: signUp.variables?.email }),
  };

  return (
    <AuthScreen
      title="Create an account"
      subtitle="Your places stay private until you share them."
      onBack={openSignIn}
    >
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField control={control} name="password" onSubmitEditing={() => submitForm()} />
      <InviteCodeField />
      <SubmitButton
        label="Create account"
        onPress={submitForm}
        isPending={signUp.isPending}
        error={signUp.error}
        errorAction={hasErrorCode(signUp.error, 'email_in_use') ? resetAction : undefined}
      />
      <IdentitySignIn />
      <PromptLink prompt="Have an account?" label="Sign in" onPress={openSignIn} />
    </AuthScreen>
  );
}

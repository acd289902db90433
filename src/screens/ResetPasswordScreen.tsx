import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { unwrapResponse } from '@/api/client';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CodeField } from '@/components/auth/CodeField';
import { NewPasswordField } from '@/components/auth/CredentialFields';
import { ResendCodeLink } from '@/components/auth/ResendCodeLink';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { resetFormSchema } from '@/domain/accountForms';
import { useResetCodeRequest } from '@/hooks/auth/useResetCodeRequest';
import { useSessionRequest } from '@/hooks/auth/useSessionRequest';
import type { RootScreenProps } from '@/navigation/types';

export function ResetPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ResetPassword'>): ReactNode {
  // On the web the parameter comes from the URL, which can lack it.
  const email = route.params?.email;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(resetFormSchema),
    defaultValues: { code: '', password: '' },
  });
  const codeRequest = useResetCodeRequest();
  const passwordReset = useSessionRequest((api, values: { code: string; password: string }) =>
    unwrapResponse(api.POST('/auth/password-reset', { body: { email, ...values } })),
  );
  const submitForm = handleSubmit((values) => {
    if (!passwordReset.isPending) passwordReset.mutate(values);
  });

  useEffect(() => {
    if (!email) navigation.replace('ForgotPassword');
  }, [email, navigation]);

  if (!email) return null;
  return (
    <AuthScreen
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way.`}
      onBack={() => navigation.popTo('ForgotPassword', { email })}
    >
      <CodeField control={control} name="code" onComplete={() => setFocus('password')} />
      <NewPasswordField
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label="Set password and sign in"
        onPress={submitForm}
        isPending={passwordReset.isPending}
        error={passwordReset.error}
      />
      <ResendCodeLink sendCode={() => codeRequest.mutateAsync(email)} />
    </AuthScreen>
  );
}

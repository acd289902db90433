import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField } from '@/components/auth/CredentialFields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { emailFormSchema } from '@/domain/accountForms';
import { useResetCodeRequest } from '@/hooks/auth/useResetCodeRequest';
import type { RootScreenProps } from '@/navigation/types';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(emailFormSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const codeRequest = useResetCodeRequest();
  const submitForm = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('ResetPassword', { email }) });
  });

  return (
    <AuthScreen
      title="Forgot password?"
      subtitle="We’ll email you a code to set a new one."
      onBack={() => navigation.popTo('SignIn')}
    >
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label="Send code"
        onPress={submitForm}
        isPending={codeRequest.isPending}
        error={codeRequest.error}
      />
    </AuthScreen>
  );
}

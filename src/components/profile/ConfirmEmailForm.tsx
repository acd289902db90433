import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { unwrapResponse } from '@/api/client';
import { CodeField } from '@/components/auth/CodeField';
import { PromptLink } from '@/components/auth/PromptLink';
import { ResendCodeLink } from '@/components/auth/ResendCodeLink';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { EmptyState } from '@/components/ui';
import { codeFormSchema } from '@/domain/accountForms';
import { useActions, useApi, useMe } from '@/store';

import { ChangeEmailSheet } from './ChangeEmailSheet';

export function ConfirmEmailForm(): ReactNode {
  const api = useApi();
  const { email } = useMe();
  const { updateMe } = useActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const confirmation = useMutation({
    mutationFn: (body: { code: string }) =>
      unwrapResponse(api.POST('/me/email/confirmation', { body })),
    onSuccess: updateMe,
  });
  const submitForm = handleSubmit((values) => {
    if (!confirmation.isPending) confirmation.mutate(values);
  });

  return (
    <>
      <EmptyState
        isCompact
        illustration="inbox"
        title="Check your email"
        message={`Enter the code we sent to ${email}.\nIt lasts 15 minutes.`}
      />
      <CodeField control={control} name="code" onComplete={submitForm} />
      <SubmitButton
        label="Confirm email"
        onPress={submitForm}
        isPending={confirmation.isPending}
        error={confirmation.error}
      />
      <View>
        <ResendCodeLink sendCode={() => unwrapResponse(api.POST('/me/email/code'))} />
        <PromptLink
          prompt="Wrong address?"
          label="Correct it"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ChangeEmailSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

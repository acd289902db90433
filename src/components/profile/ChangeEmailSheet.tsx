import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { unwrapResponse } from '@/api/client';
import { EmailField } from '@/components/auth/CredentialFields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { Sheet, showToast } from '@/components/ui';
import { emailFormSchema } from '@/domain/accountForms';
import { useActions, useApi, useMe } from '@/store';

interface ChangeEmailSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Corrects an unconfirmed address, which also mails a code to the new one. */
export function ChangeEmailSheet({ isOpen, onClose }: ChangeEmailSheetProps): ReactNode {
  const api = useApi();
  const { email } = useMe();
  const { updateMe } = useActions();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(emailFormSchema),
    values: { email },
  });
  const change = useMutation({
    mutationFn: (body: { email: string }) => unwrapResponse(api.PUT('/me/email', { body })),
    onSuccess(me) {
      updateMe(me);
      onClose();
      showToast({ variant: 'success', message: 'Code sent', detail: me.email });
    },
  });
  const submitForm = handleSubmit((values) => {
    if (!change.isPending) change.mutate(values);
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Correct your email" icon="email-edit-outline">
      <EmailField
        control={control}
        name="email"
        hint="You’ll sign in with this address from now on."
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label="Save and send code"
        onPress={submitForm}
        isPending={change.isPending}
        error={change.error}
      />
    </Sheet>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { showToast } from '@/components/ui';

import { PromptLink } from './PromptLink';

export function ResendCodeLink({ sendCode }: { sendCode: () => Promise<unknown> }): ReactNode {
  const { mutate, isPending } = useMutation({
    mutationFn: sendCode,
    onSuccess: () =>
      showToast({
        variant: 'success',
        message: 'New code sent',
        detail: 'It lasts 15 minutes. Check your spam folder too.',
      }),
    onError: (error) => showToast({ variant: 'error', message: getErrorMessage(error) }),
  });

  return (
    <PromptLink
      prompt="No code?"
      label="Send a new one"
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}

import type { ReactNode } from 'react';

import { showToast } from '@/components/ui';
import { useBlockingAction } from '@/hooks/useBlockingAction';

import { PromptLink } from './PromptLink';

export function ResendCodeLink({ sendCode }: { sendCode: () => Promise<unknown> }): ReactNode {
  const { runAction, isPending } = useBlockingAction('No code was sent', async () => {
    await sendCode();
    showToast({
      variant: 'success',
      message: 'New code sent',
      detail: 'It lasts 15 minutes. Check your spam folder too.',
    });
  });

  return (
    <PromptLink
      prompt="Need a code?"
      label="Send a new one"
      isLoading={isPending}
      onPress={runAction}
    />
  );
}

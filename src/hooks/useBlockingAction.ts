import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errorMessages';
import { showToast } from '@/components/ui';

export interface BlockingAction {
  runAction: () => void;
  isPending: boolean;
}

/** Runs `action` on demand, and shows a failure in a toast that is headed by `failureMessage`. */
export function useBlockingAction(
  failureMessage: string,
  action: () => Promise<void>,
): BlockingAction {
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: (error) =>
      showToast({ variant: 'error', message: failureMessage, detail: getErrorMessage(error) }),
  });
  return { runAction: () => mutate(), isPending };
}

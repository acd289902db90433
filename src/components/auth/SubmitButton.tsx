import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { ApiError } from '@/api/errors';
import { Banner, Button, type Action } from '@/components/ui';

interface SubmitButtonProps {
  label: string;
  onPress: () => void;
  isPending: boolean;
  /** The failure of the latest submission. */
  error: Error | null;
  /** The recovery action in the banner of `error`. */
  errorAction?: Action;
}

function isTransientError(error: Error | null): boolean {
  return error instanceof ApiError && (error.isNetworkError || error.status >= 500);
}

/** A form's main button, under the reason why the latest submission failed. */
export function SubmitButton({
  label,
  onPress,
  isPending,
  error,
  errorAction,
}: SubmitButtonProps): ReactNode {
  const canRetry = isTransientError(error);
  return (
    <>
      {error && (
        <Banner
          variant={canRetry ? 'offline' : 'error'}
          message={getErrorMessage(error)}
          action={errorAction}
        />
      )}
      <Button
        label={canRetry ? 'Try again' : label}
        icon={canRetry ? 'refresh' : undefined}
        onPress={onPress}
        isLoading={isPending}
      />
    </>
  );
}

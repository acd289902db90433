import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui';
import { useIsOnline } from '@/store';

interface LoadErrorStateProps {
  message: string;
  onRetry: () => void;
}

/** An `ErrorState` whose title and illustration name the connection while the device is offline. */
export function LoadErrorState(props: LoadErrorStateProps): ReactNode {
  return useIsOnline() ? (
    <ErrorState {...props} />
  ) : (
    <ErrorState {...props} illustration="offline" title="Needs a connection" />
  );
}

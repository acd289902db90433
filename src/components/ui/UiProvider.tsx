import type { ReactNode } from 'react';

import { ConfirmProvider } from './ConfirmProvider';
import { ToastProvider } from './Toast';

interface UiProviderProps {
  /** A change cancels the open dialog and removes the toast. */
  resetKey?: string;
  children: ReactNode;
}

/** Hosts the confirmation dialog and toasts. Requires `ThemeProvider` and `SafeAreaProvider`. */
export function UiProvider({ resetKey, children }: UiProviderProps): ReactNode {
  return (
    <ToastProvider resetKey={resetKey}>
      <ConfirmProvider resetKey={resetKey}>{children}</ConfirmProvider>
    </ToastProvider>
  );
}

import type { ReactNode } from 'react';

import { ConfirmProvider } from './ConfirmDialog';
import { ToastHost } from './Toast';

interface UiProviderProps {
  /** A change cancels the open dialog and removes the toast. */
  resetKey?: string;
  children: ReactNode;
}

/** Hosts the confirmation dialog and toasts. Requires `ThemeProvider` and `SafeAreaProvider`. */
export function UiProvider({ resetKey, children }: UiProviderProps): ReactNode {
  return (
    <ConfirmProvider resetKey={resetKey}>
      {children}
      <ToastHost key={resetKey} />
    </ConfirmProvider>
  );
}

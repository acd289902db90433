import type { ReactNode } from 'react';

import { ConfirmProvider } from './ConfirmDialog';
import { ToastHost } from './Toast';

/** Hosts the confirmation dialog and toasts. Requires `ThemeProvider` and `SafeAreaProvider`. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <ConfirmProvider>
      {children}
      <ToastHost />
    </ConfirmProvider>
  );
}

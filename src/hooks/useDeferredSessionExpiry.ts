import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import { useActions } from '@/store';

function announceExpiry(): void {
  showToast({
    icon: 'lock-clock',
    message: 'Your session has ended',
    detail: 'You’ll be asked to sign in once you’re done here.',
  });
}

/** While `hasUnsavedInput` is true, an expired token does not replace the screen with Sign-in. */
export function useDeferredSessionExpiry(hasUnsavedInput: boolean): void {
  const { deferSessionExpiry } = useActions();
  useEffect(
    () => (hasUnsavedInput ? deferSessionExpiry(announceExpiry) : undefined),
    [deferSessionExpiry, hasUnsavedInput],
  );
}

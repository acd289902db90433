import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { DISCARD_CHANGES_OPTIONS, useConfirm } from '@/components/ui';
import { useDeferredSessionExpiry } from '@/hooks/useDeferredSessionExpiry';

interface UnsavedChangesGuard {
  /** Lets the screen close without the question. Call it after a save, before navigating. */
  allowLeaving: () => void;
}

/**
 * Asks before any navigation, a page reload or a tab close discards the screen's input, and keeps
 * the screen open when the session expires.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);
  // A covered form must not keep an ended session open for the screens above it.
  const isFocused = useIsFocused();
  useDeferredSessionExpiry(hasUnsavedChanges && isFocused);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (isLeavingAllowedRef.current || (await confirm(DISCARD_CHANGES_OPTIONS))) {
      navigation.dispatch(action);
    }
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return;
    const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasUnsavedChanges]);

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}

import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Platform } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const DISCARD_CHANGES_OPTIONS: ConfirmOptions = {
  title: 'Discard changes?',
  message: 'What you entered will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const ConfirmContext = createContext<Confirm | null>(null);
const IsConfirmOpenContext = createContext(false);

export function useIsConfirmOpen(): boolean {
  return use(IsConfirmOpenContext);
}

/** Returns a function that opens the dialog and resolves to true only if the user confirms. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a UiProvider ancestor');
  return confirm;
}

interface ConfirmProviderProps {
  /** A change cancels the open dialog. */
  resetKey?: string;
  children: ReactNode;
}

export function ConfirmProvider({ resetKey, children }: ConfirmProviderProps): ReactNode {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>((nextOptions) => {
    // A dialog that is replaced counts as cancelled.
    resolveRef.current?.(false);
    // On the web the dialog takes the focus, and returns it only to a field that still had it.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  const handleResult = useCallback((isConfirmed: boolean) => {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }, []);

  useEffect(() => () => handleResult(false), [handleResult, resetKey]);

  return (
    <ConfirmContext value={confirm}>
      <IsConfirmOpenContext value={options !== null}>{children}</IsConfirmOpenContext>
      {options && <ConfirmDialog {...options} onResult={handleResult} />}
    </ConfirmContext>
  );
}

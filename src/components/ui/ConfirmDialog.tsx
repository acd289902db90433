import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const DISCARD_CHANGES_OPTIONS: ConfirmOptions = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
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
    Keyboard.dismiss();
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

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResult,
}: ConfirmOptions & { onResult: (isConfirmed: boolean) => void }) {
  const { colors, shadows } = useTheme();
  return (
    <ModalLayer label={title} onRequestClose={() => onResult(false)}>
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.backdrop}>
        <View
          style={[styles.dialog, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}
        >
          <AppText role="heading" aria-level={2} variant="headline" color="textHeading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={() => onResult(false)}
              style={styles.action}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => onResult(true)}
              style={styles.action}
            />
          </View>
        </View>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10, marginTop: spacing.lg },
  action: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});

import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState, ScrollScreen } from '@/components/ui';

/** Replaces the navigator after a render error. The store, and so the outbox, stays mounted. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollScreen contentContainerStyle={[styles.content, { paddingTop: insets.top }]}>
      <ErrorState
        message="Your places and unsent changes are safe on this device."
        onRetry={() => resetErrorBoundary()}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

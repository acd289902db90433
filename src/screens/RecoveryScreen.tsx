import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';

import { ErrorState, ScrollScreen } from '@/components/ui';

/** Replaces the navigator after a render error. The store, and so the outbox, stays mounted. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <ErrorState
        title="Something went wrong"
        message="Your places and unsent changes are safe on this device."
        onRetry={() => resetErrorBoundary()}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

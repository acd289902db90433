import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LoadErrorState } from '@/components/lists/LoadErrorState';
import { EmptyState } from '@/components/ui';

interface MissingPlaceStateProps {
  status: 'error' | 'unavailable';
  onRetry: () => void;
}

/** Explains why `useRequestedPlace` returned no place. */
export function MissingPlaceState({ status, onRetry }: MissingPlaceStateProps): ReactNode {
  const navigation = useNavigation();

  if (status === 'error') {
    return <LoadErrorState message="This place isn’t on this device yet." onRetry={onRetry} />;
  }
  return (
    <EmptyState
      illustration="locked"
      title="No longer shared"
      message="This place was deleted, or its owner stopped sharing it."
      action={{
        label: 'Back to Places',
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Places' })),
      }}
    />
  );
}

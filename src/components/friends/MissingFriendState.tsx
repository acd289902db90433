import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FirstLoadState } from '@/components/lists/ListStates';
import { EmptyState, ScrollScreen, SkeletonRows, StackHeader } from '@/components/ui';
import { useLoadStatus } from '@/store';

/** Replaces the screen `title` while friends are loading, or when its user is not a friend. */
export function MissingFriendState({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  const loadStatus = useLoadStatus();

  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      {loadStatus === 'ready' ? (
        <EmptyState
          illustration="locked"
          title="No longer a friend"
          message="You can’t see each other’s places any more. Copies you saved are still yours."
          action={{
            label: 'Back to Friends',
            onPress: () => navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true }),
          }}
        />
      ) : (
        <FirstLoadState subject="your friend" skeleton={<SkeletonRows label="Loading friend" />} />
      )}
    </ScrollScreen>
  );
}

import { useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  buildRelationships,
  type FriendshipChange,
  type Relationship,
} from '@/domain/relationships';
import { useFriendships } from '@/store';

import { FRIENDSHIP_MUTATION_KEY } from './useChangeFriendship';

/** The viewer's friends and requests by user id, with the changes in flight applied. */
export function useRelationships(): ReadonlyMap<string, Relationship> {
  const friendships = useFriendships();
  const pendingChanges = useMutationState({
    filters: { mutationKey: FRIENDSHIP_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as FriendshipChange,
  });
  return useMemo(
    () => buildRelationships(friendships, pendingChanges),
    [friendships, pendingChanges],
  );
}

import { useMutation, useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';

import { unwrapResponse, type ApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { showToast } from '@/components/ui';
import {
  buildRelationships,
  type FriendshipChange,
  type Relationship,
} from '@/domain/relationships';
import { getFirstName } from '@/domain/userNames';
import { useActions, useApi, useFriendships } from '@/store';

const MUTATION_KEY = ['friendshipChange'];

function sendChange(api: ApiClient, change: FriendshipChange): Promise<unknown> {
  if (change.type === 'request') {
    return unwrapResponse(api.POST('/friendships', { body: { addresseeId: change.user.id } }));
  }
  const params = { path: { friendship_id: change.friendshipId } };
  if (change.type === 'cancel' || change.type === 'remove') {
    return unwrapResponse(api.DELETE('/friendships/{friendship_id}', { params }));
  }
  const status = change.type === 'accept' ? 'accepted' : 'declined';
  return unwrapResponse(api.PATCH('/friendships/{friendship_id}', { params, body: { status } }));
}

/** Whether `error` means that the other user or another device already reached the same result. */
function isAlreadyApplied({ type }: FriendshipChange, error: unknown): boolean {
  if (type === 'request') {
    return hasErrorCode(error, 'friend_request_pending') || hasErrorCode(error, 'already_friends');
  }
  return type !== 'accept' && hasErrorCode(error, 'friendship_not_found');
}

function describeFailure({ type, user }: FriendshipChange): string {
  const name = getFirstName(user);
  return {
    request: `Couldn’t send ${name} a request`,
    accept: `Couldn’t accept ${name}’s request`,
    decline: `Couldn’t decline ${name}’s request`,
    cancel: `Couldn’t cancel your request to ${name}`,
    remove: `Couldn’t remove ${name}`,
  }[type];
}

/** Returns a function that sends a change. A failure reverts `useRelationships` and shows a toast. */
export function useChangeFriendship(): (change: FriendshipChange) => void {
  const api = useApi();
  const { refresh } = useActions();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (change: FriendshipChange) => sendChange(api, change),
    // The mutation stays pending until the pull that holds its result has finished.
    onSuccess: () => refresh(),
    onError(error, change) {
      if (isAlreadyApplied(change, error)) return refresh();
      showToast({
        variant: 'error',
        message: describeFailure(change),
        detail: getErrorMessage(error),
      });
      void refresh();
    },
  });
  return mutate;
}

/** The viewer's friends and requests by user id, with the changes in flight applied. */
export function useRelationships(): ReadonlyMap<string, Relationship> {
  const friendships = useFriendships();
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as FriendshipChange,
  });
  return useMemo(
    () => buildRelationships(friendships, pendingChanges),
    [friendships, pendingChanges],
  );
}

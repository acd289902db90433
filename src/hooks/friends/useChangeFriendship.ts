import { useMutation } from '@tanstack/react-query';

import { unwrapResponse, type ApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { showToast } from '@/components/ui';
import type { FriendshipChange } from '@/domain/relationships';
import { getFirstName } from '@/domain/userNames';
import { useActions, useApi } from '@/store';

export const FRIENDSHIP_MUTATION_KEY = ['friendshipChange'];

function sendChange(api: ApiClient, change: FriendshipChange): Promise<unknown> {
  if (change.type === 'request') {
    return unwrapResponse(api.POST('/friendships', { body: { addresseeId: change.user.id } }));
  }
  const params = { path: { friendship_id: change.friendshipId } };
  if (change.type === 'remove') {
    return unwrapResponse(api.DELETE('/friendships/{friendship_id}', { params }));
  }
  if (change.type === 'cancel') {
    // Without `status`, this would end a friendship that the addressee has just accepted.
    const query = { status: 'pending' } as const;
    return unwrapResponse(
      api.DELETE('/friendships/{friendship_id}', { params: { ...params, query } }),
    );
  }
  const status = change.type === 'accept' ? 'accepted' : 'declined';
  return unwrapResponse(api.PATCH('/friendships/{friendship_id}', { params, body: { status } }));
}

/**
 * Whether `error` means that the other user or another device acted first, so that the pull shows
 * the outcome. `FriendshipNotices` announces a request that was accepted in the meantime.
 */
function isSuperseded({ type }: FriendshipChange, error: unknown): boolean {
  if (type === 'request') {
    return hasErrorCode(error, 'friend_request_pending') || hasErrorCode(error, 'already_friends');
  }
  return (
    type !== 'accept' &&
    (hasErrorCode(error, 'friendship_not_found') ||
      hasErrorCode(error, 'friend_request_not_pending'))
  );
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
  const { refreshData } = useActions();
  const { mutate } = useMutation({
    mutationKey: FRIENDSHIP_MUTATION_KEY,
    mutationFn: (change: FriendshipChange) => sendChange(api, change),
    // The mutation stays pending until the pull that holds its result has finished.
    onSuccess: () => refreshData(),
    onError(error, change) {
      if (isSuperseded(change, error)) return refreshData();
      showToast({
        variant: 'error',
        message: describeFailure(change),
        detail: getErrorMessage(error),
      });
      void refreshData();
    },
  });
  return mutate;
}

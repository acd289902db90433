import type { Friend } from '@/api/types';

import { useRelationships } from './useRelationships';

/** The accepted friendship with `userId`, or null when there is none. */
export function useFriendship(userId: string): { friend: Friend; friendshipId: string } | null {
  const relationship = useRelationships().get(userId);
  if (relationship?.status !== 'friend' || relationship.friendshipId === null) return null;
  return { friend: relationship.user, friendshipId: relationship.friendshipId };
}

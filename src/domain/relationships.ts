import type { Friend, Friendship, PublicUser } from '@/api/types';

import { isOnboarding } from './userNames';

/** A friendship or a request, from the viewer's side. */
export interface Relationship {
  status: 'friend' | 'incoming' | 'sent';
  user: Friend;
  /** Null while the request that creates it is in flight. */
  friendshipId: string | null;
}

export type FriendshipChange =
  | { type: 'request'; user: PublicUser }
  | { type: 'accept' | 'decline' | 'cancel' | 'remove'; user: PublicUser; friendshipId: string };

function createRelationship({ id, status, requesterId, user }: Friendship): Relationship {
  const requestStatus = requesterId === user.id ? 'incoming' : 'sent';
  return { status: status === 'accepted' ? 'friend' : requestStatus, user, friendshipId: id };
}

function applyChange(current: Relationship | undefined, change: FriendshipChange) {
  switch (change.type) {
    case 'request':
      // Crossed requests accept each other.
      if (current?.status === 'incoming') return { ...current, status: 'friend' as const };
      return (
        current ?? {
          status: 'sent' as const,
          user: { ...change.user, phone: null },
          friendshipId: null,
        }
      );
    case 'accept':
      return current && { ...current, status: 'friend' as const };
    case 'decline':
    case 'cancel':
      // The server refuses both once the request has been accepted.
      return current?.status === 'friend' ? current : undefined;
    case 'remove':
      return undefined;
  }
}

/** The relationships by the other user's id, as they will be if `pendingChanges` succeed. */
export function buildRelationships(
  friendships: readonly Friendship[],
  pendingChanges: readonly FriendshipChange[],
): ReadonlyMap<string, Relationship> {
  const relationships = new Map(
    friendships.map((friendship) => [friendship.user.id, createRelationship(friendship)]),
  );
  for (const change of pendingChanges) {
    const relationship = applyChange(relationships.get(change.user.id), change);
    if (relationship) relationships.set(change.user.id, relationship);
    else relationships.delete(change.user.id);
  }
  return relationships;
}

/**
 * The first incoming request or accepted friendship of `current` that `previous` lacks. A user who
 * signed up with an invite counts only once they have a name.
 */
export function findNewRelationship(
  previous: readonly Friendship[],
  current: readonly Friendship[],
): Relationship | undefined {
  const hasNamedUser = ({ user }: Friendship) => !isOnboarding(user);
  const previousRelationships = buildRelationships(previous.filter(hasNamedUser), []);
  return current
    .filter(hasNamedUser)
    .map(createRelationship)
    .find(
      ({ status, user }) =>
        status !== 'sent' && previousRelationships.get(user.id)?.status !== status,
    );
}

import type { PublicUser } from '@/api/types';
import type { Relationship } from '@/domain/relationships';
import { buildSearchText, matchesQuery, parseQuery } from '@/domain/search';
import { compareStrings, foldText } from '@/domain/text';

export type FriendRow =
  | { type: 'heading'; key: string; title: string; userCount: number }
  | { type: 'user'; key: string; user: PublicUser; relationship: Relationship | undefined };

type Relationships = ReadonlyMap<string, Relationship>;

function listUsers(relationships: Relationships, status: Relationship['status']): PublicUser[] {
  return [...relationships.values()]
    .filter((relationship) => relationship.status === status)
    .map(({ user }) => user);
}

function listFriends(relationships: Relationships): PublicUser[] {
  return listUsers(relationships, 'friend')
    .map((user) => ({ user, sortKey: foldText(user.displayName) }))
    .sort((a, b) => compareStrings(a.sortKey, b.sortKey))
    .map(({ user }) => user);
}

function buildSection(
  title: string,
  users: readonly PublicUser[],
  relationships: Relationships,
): FriendRow[] {
  if (users.length === 0) return [];
  return [
    { type: 'heading', key: title, title, userCount: users.length },
    ...users.map((user): FriendRow => ({
      type: 'user',
      key: user.id,
      user,
      relationship: relationships.get(user.id),
    })),
  ];
}

export function buildFriendRows(relationships: Relationships): FriendRow[] {
  return [
    ...buildSection('Requests', listUsers(relationships, 'incoming'), relationships),
    ...buildSection('Your friends', listFriends(relationships), relationships),
    ...buildSection('Sent requests', listUsers(relationships, 'sent'), relationships),
  ];
}

/** Friends match by any part of their name, offline too. Others come from `foundUsers` only. */
export function buildSearchRows(
  relationships: Relationships,
  query: string,
  foundUsers: readonly PublicUser[] = [],
): FriendRow[] {
  const terms = parseQuery(query);
  const foundIds = new Set(foundUsers.map(({ id }) => id));
  const friends = listFriends(relationships).filter(
    ({ id, displayName, username }) =>
      foundIds.has(id) || matchesQuery(buildSearchText([displayName, `@${username}`]), terms),
  );
  const otherUsers = foundUsers.filter(({ id }) => relationships.get(id)?.status !== 'friend');
  return [
    ...buildSection('Your friends', friends, relationships),
    ...buildSection('On Pinfolk', otherUsers, relationships),
  ];
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Friend } from '@/api/types';
import { PagedRows } from '@/components/lists/PagedRows';
import { AppText, Avatar, CheckboxRow, SearchField } from '@/components/ui';
import { buildSearchText, matchesQuery, parseQuery } from '@/domain/search';
import { useFriends } from '@/store';

/** A shorter list needs no search field. */
export const SEARCHABLE_FRIEND_COUNT = 8;

interface FriendChecklistProps {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  /** A row's subtitle, in place of the username. */
  getStatus?: (friend: Friend) => string | undefined;
  /** Friends with a higher priority come first. */
  getPriority?: (friend: Friend) => number;
}

/** The viewer's friends as checkboxes, for a sheet. Those selected at mount come first. */
export function FriendChecklist({
  selectedIds,
  onChange,
  getStatus,
  getPriority = () => 0,
}: FriendChecklistProps): ReactNode {
  const friends = useFriends();
  const [query, setQuery] = useState('');
  const [initialSelectedIds] = useState(() => new Set(selectedIds));

  const terms = parseQuery(query);
  const matches = friends
    .filter(({ displayName, username }) =>
      matchesQuery(buildSearchText([displayName, username]), terms),
    )
    .sort(
      (a, b) =>
        Number(initialSelectedIds.has(b.id)) - Number(initialSelectedIds.has(a.id)) ||
        getPriority(b) - getPriority(a),
    );

  function toggleFriend(friendId: string, isChecked: boolean): void {
    onChange(isChecked ? [...selectedIds, friendId] : selectedIds.filter((id) => id !== friendId));
  }

  return (
    <>
      {friends.length >= SEARCHABLE_FRIEND_COUNT && (
        <SearchField label="Search friends" value={query} onChangeText={setQuery} isOutlined />
      )}
      <View>
        <PagedRows
          items={matches}
          moreLabel="Show more friends"
          renderItem={(friend) => (
            <CheckboxRow
              key={friend.id}
              title={friend.displayName}
              subtitle={getStatus?.(friend) ?? `@${friend.username}`}
              leading={<Avatar user={friend} size={38} />}
              isChecked={selectedIds.includes(friend.id)}
              onChange={(isChecked) => toggleFriend(friend.id, isChecked)}
            />
          )}
        />
      </View>
      {matches.length === 0 && terms.length > 0 && (
        <AppText color="textSecondary" isCentered>
          No friend has that name.
        </AppText>
      )}
    </>
  );
}

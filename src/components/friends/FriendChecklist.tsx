import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Friend } from '@/api/types';
import { AppText, Avatar, Button, CheckboxRow, SearchField } from '@/components/ui';
import { buildSearchText, matchesQuery, parseQuery } from '@/domain/search';
import { useFriends } from '@/store';

const PAGE_SIZE = 30;
/** A shorter list needs no search field. */
export const SEARCHABLE_FRIEND_COUNT = 8;

interface FriendChecklistProps {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  /** A row's subtitle, in place of the username. */
  getStatus?: (friend: Friend) => string | undefined;
  /** Defaults to true from `SEARCHABLE_FRIEND_COUNT` friends. */
  isSearchable?: boolean;
}

/** The viewer's friends as checkboxes, for a sheet. Those selected at mount come first. */
export function FriendChecklist({
  selectedIds,
  onChange,
  getStatus,
  isSearchable,
}: FriendChecklistProps): ReactNode {
  const friends = useFriends();
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [leadingIds] = useState(() => new Set(selectedIds));

  const terms = parseQuery(query);
  const matches = friends
    .filter(({ displayName, username }) =>
      matchesQuery(buildSearchText([displayName, username]), terms),
    )
    .sort((a, b) => Number(leadingIds.has(b.id)) - Number(leadingIds.has(a.id)));

  return (
    <>
      {(isSearchable ?? friends.length >= SEARCHABLE_FRIEND_COUNT) && (
        <SearchField label="Search friends" value={query} onChangeText={setQuery} isOutlined />
      )}
      <View>
        {matches.slice(0, rowCount).map((friend) => (
          <CheckboxRow
            key={friend.id}
            title={friend.displayName}
            subtitle={getStatus?.(friend) ?? `@${friend.username}`}
            leading={<Avatar user={friend} size={38} />}
            isChecked={selectedIds.includes(friend.id)}
            onChange={(isChecked) =>
              onChange(
                isChecked
                  ? [...selectedIds, friend.id]
                  : selectedIds.filter((id) => id !== friend.id),
              )
            }
          />
        ))}
      </View>
      {matches.length > rowCount && (
        <Button
          variant="text"
          label="Show more friends"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {matches.length === 0 && terms.length > 0 && (
        <AppText color="textSecondary" isCentered>
          No friend has that name.
        </AppText>
      )}
    </>
  );
}

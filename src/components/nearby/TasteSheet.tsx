import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Button, CheckboxRow, SearchField, Sheet } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { countPicksByFriend, type NearbyVenue } from '@/domain/nearby';
import { buildSearchText, matchesQuery, parseQuery } from '@/domain/search';
import type { NearbyFilterState } from '@/hooks/nearby/useNearbyFilters';
import { useFriends } from '@/store';
import { spacing } from '@/theme';

const MIN_FRIEND_COUNT_FOR_SEARCH = 9;
/** A sheet does not virtualize its rows; the search field reaches the others. */
const MAX_ROW_COUNT = 40;

interface TasteListProps {
  filters: NearbyFilterState;
  locatedVenues: readonly NearbyVenue[];
}

interface TasteSheetProps extends TasteListProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Narrows the picks to those of one or more friends. Changes apply at once. */
export function TasteSheet({ isOpen, onClose, ...listProps }: TasteSheetProps): ReactNode {
  const { friendIds, setFriendIds } = listProps.filters;
  const hasSearch = useFriends().length >= MIN_FRIEND_COUNT_FOR_SEARCH;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Whose taste?"
      isFullHeight={hasSearch}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label="All friends"
            isDisabled={friendIds.length === 0}
            onPress={() => {
              setFriendIds([]);
              onClose();
            }}
            style={styles.action}
          />
          <Button label="Done" onPress={onClose} style={styles.action} />
        </View>
      }
    >
      <TasteList {...listProps} hasSearch={hasSearch} />
    </Sheet>
  );
}

function TasteList({ filters, locatedVenues, hasSearch }: TasteListProps & { hasSearch: boolean }) {
  const { friendIds, setFriendIds, radiusMeters } = filters;
  const friends = useFriends();
  const [query, setQuery] = useState('');
  // Fixed while the sheet is open, so that no row moves under a finger.
  const [pickCounts] = useState(() => countPicksByFriend(locatedVenues, radiusMeters));
  const [initialFriendIds] = useState(friendIds);

  const terms = parseQuery(query);
  const matches = friends
    .filter(({ displayName, username }) =>
      matchesQuery(buildSearchText([displayName ?? '', username]), terms),
    )
    .map((friend) => ({
      friend,
      pickCount: pickCounts.get(friend.id) ?? 0,
      priority: Number(initialFriendIds.includes(friend.id)),
    }))
    .sort((a, b) => b.priority - a.priority || b.pickCount - a.pickCount);

  function toggleFriend(friendId: string, isChecked: boolean): void {
    setFriendIds(isChecked ? [...friendIds, friendId] : friendIds.filter((id) => id !== friendId));
  }

  return (
    <>
      {hasSearch && (
        <SearchField label="Search friends" value={query} onChangeText={setQuery} isOutlined />
      )}
      <View>
        {matches.slice(0, MAX_ROW_COUNT).map(({ friend, pickCount }) => (
          <CheckboxRow
            key={friend.id}
            leading={<Avatar user={friend} />}
            title={friend.displayName ?? friend.username}
            subtitle={pickCount > 0 ? `${formatCount(pickCount, 'pick')} here` : 'No picks here'}
            isChecked={friendIds.includes(friend.id)}
            onChange={(isChecked) => toggleFriend(friend.id, isChecked)}
          />
        ))}
      </View>
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <AppText color="textSecondary" isCentered>
          {matches.length === 0
            ? 'No friend has that name.'
            : `Search to find ${formatCount(matches.length - MAX_ROW_COUNT, 'more friend')}.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});

import { useState, type ReactNode } from 'react';

import type { Friend } from '@/api/types';
import { FriendChecklist, SEARCHABLE_FRIEND_COUNT } from '@/components/friends/FriendChecklist';
import { Button, ButtonRow, Sheet } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { countPicksByFriend, type NearbyVenue } from '@/domain/nearby';
import type { NearbyFilterState } from '@/hooks/nearby/useNearbyFilters';
import { useFriends } from '@/store';

interface FriendFilterListProps {
  filters: NearbyFilterState;
  locatedVenues: readonly NearbyVenue[];
}

interface FriendFilterSheetProps extends FriendFilterListProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Narrows the picks to those of one or more friends. Changes apply at once. */
export function FriendFilterSheet({
  isOpen,
  onClose,
  ...listProps
}: FriendFilterSheetProps): ReactNode {
  const { friendIds, setFriendIds } = listProps.filters;
  const friendCount = useFriends().length;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Whose taste?"
      isFullHeight={friendCount >= SEARCHABLE_FRIEND_COUNT}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="All friends"
            isDisabled={friendIds.length === 0}
            onPress={() => {
              setFriendIds([]);
              onClose();
            }}
          />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <FriendFilterList {...listProps} />
    </Sheet>
  );
}

function FriendFilterList({ filters, locatedVenues }: FriendFilterListProps) {
  // Computed once for each opening, so that no row moves during a touch.
  const [pickCounts] = useState(() => countPicksByFriend(locatedVenues, filters.radiusMeters));
  const getPickCount = ({ id }: Friend): number => pickCounts.get(id) ?? 0;

  function describePicks(friend: Friend): string {
    const pickCount = getPickCount(friend);
    return pickCount > 0 ? `${formatCount(pickCount, 'pick')} here` : 'No picks here';
  }

  return (
    <FriendChecklist
      selectedIds={filters.friendIds}
      onChange={filters.setFriendIds}
      getStatus={describePicks}
      getPriority={getPickCount}
    />
  );
}

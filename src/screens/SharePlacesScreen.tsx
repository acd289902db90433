import { useState, type ReactNode } from 'react';

import { MissingFriendState } from '@/components/friends/MissingFriendState';
import { PlaceSelectionList } from '@/components/friends/PlaceSelectionList';
import { OfflineBanner } from '@/components/lists/ListStates';
import {
  AppText,
  Button,
  EmptyState,
  Screen,
  SearchField,
  showToast,
  StackHeader,
} from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { getFirstName } from '@/domain/userNames';
import { useFriendship } from '@/hooks/friends/useFriendship';
import { usePlaceSelection } from '@/hooks/friends/usePlaceSelection';
import { useSharingCounts } from '@/hooks/friends/useSharingCounts';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { RootScreenProps } from '@/navigation/types';
import { useActions } from '@/store';

/** A shorter list needs no search field. */
const SEARCHABLE_PLACE_COUNT = 12;

export function SharePlacesScreen({
  navigation,
  route,
}: RootScreenProps<'SharePlaces'>): ReactNode {
  const { friendId } = route.params;
  const [query, setQuery] = useState('');
  const friendship = useFriendship(friendId);
  const selection = usePlaceSelection(friendId, query);
  const { ownPlaceCount } = useSharingCounts();
  const { sharePlaces } = useActions();
  const selectedCount = selection.selectedIds.size;
  const { allowLeaving } = useUnsavedChangesGuard(friendship !== null && selectedCount > 0);

  if (!friendship) return <MissingFriendState title="Share places" />;
  const name = getFirstName(friendship.friend);
  const selectionText = formatCount(selectedCount, 'place');
  const hasPlaces = ownPlaceCount > 0;

  async function shareSelection(): Promise<void> {
    if (!(await sharePlaces(friendId, [...selection.selectedIds]))) return;
    showToast({ variant: 'success', message: `${selectionText} shared with ${name}` });
    allowLeaving();
    navigation.goBack();
  }

  const header = hasPlaces && (
    <>
      <OfflineBanner />
      <AppText color="textSecondary">
        <AppText variant="bodyStrong">{friendship.friend.displayName}</AppText> will see the places
        you choose, with their photos and your notes for friends. Private notes stay private.
      </AppText>
      {ownPlaceCount >= SEARCHABLE_PLACE_COUNT && (
        <SearchField label="Search your places" value={query} onChangeText={setQuery} isOutlined />
      )}
    </>
  );
  const emptyState = hasPlaces ? (
    <EmptyState
      isCompact
      illustration="search"
      title="No matches"
      message="Try another name or tag."
      action={{ label: 'Show all places', onPress: () => setQuery('') }}
    />
  ) : (
    <EmptyState
      title="No places yet"
      message={`Save a place you love, then share it with ${name}.`}
      action={{
        label: 'Add a place',
        icon: 'plus',
        onPress: () => navigation.navigate('AddPlace'),
      }}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Share places" />}
      footer={
        hasPlaces && (
          <Button
            label={selectedCount > 0 ? `Share ${selectionText}` : 'Choose places to share'}
            isDisabled={selectedCount === 0}
            onPress={shareSelection}
          />
        )
      }
    >
      <PlaceSelectionList {...selection} resetKey={query} header={header} emptyState={emptyState} />
    </Screen>
  );
}

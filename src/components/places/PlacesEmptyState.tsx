import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui';
import { usePlaceFilters } from '@/hooks/places/usePlaceFilters';
import { useFriends } from '@/store';

/** Explains an empty Places list by the filter that emptied it. */
export function PlacesEmptyState({ isSearching }: { isSearching: boolean }): ReactNode {
  const navigation = useNavigation();
  const { scope, setScope, setQuery } = usePlaceFilters();
  const hasFriends = useFriends().length > 0;

  if (isSearching) {
    return (
      <EmptyState
        illustration="search"
        title="No matches"
        message="No place here has that name or tag."
        action={
          scope === 'all'
            ? { label: 'Show all places', onPress: () => setQuery('') }
            : { label: 'Search all places', onPress: () => setScope('all') }
        }
      />
    );
  }

  if (scope === 'friends') {
    return (
      <EmptyState
        illustration="friends"
        title="Nothing shared yet"
        message="Places that your friends share with you appear here."
        action={{
          label: hasFriends ? 'See your friends' : 'Find friends',
          icon: hasFriends ? 'account-multiple-outline' : 'account-plus-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Friends' }),
        }}
      />
    );
  }

  return (
    <EmptyState
      title="No places yet"
      message="Save the first place you love. It stays private until you share it."
      action={{ label: 'Add', icon: 'plus', onPress: () => navigation.navigate('AddPlace') }}
    />
  );
}

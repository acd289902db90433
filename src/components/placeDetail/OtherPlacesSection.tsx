import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Place } from '@/api/types';
import { PagedRows } from '@/components/lists/PagedRows';
import { Avatar, Card, ListRow } from '@/components/ui';
import { useFriendsById, useMe } from '@/store';
import { spacing } from '@/theme';

import { Section } from './Section';

const PAGE_SIZE = 6;

interface OtherPlacesSectionProps {
  places: readonly Place[];
  /** The name on the screen. A row shows its place's name only when it differs. */
  displayedName: string;
}

/** Links to the venue's other `places`. */
export function OtherPlacesSection({ places, displayedName }: OtherPlacesSectionProps): ReactNode {
  const navigation = useNavigation();
  const me = useMe();
  const friendsById = useFriendsById();

  function renderRow({ id: placeId, ownerId, name }: Place): ReactNode {
    const isOwn = ownerId === me.id;
    const owner = isOwn ? me : friendsById.get(ownerId);
    return (
      <ListRow
        key={placeId}
        title={isOwn ? 'You' : (owner?.displayName ?? 'A friend')}
        subtitle={name === displayedName ? undefined : `Saved as ${name}`}
        leading={owner && <Avatar user={owner} size={38} />}
        onPress={() => navigation.dispatch(StackActions.push('PlaceDetail', { placeId }))}
      />
    );
  }

  return (
    <Section title="Also saved by">
      <Card contentStyle={styles.card}>
        <PagedRows
          items={places}
          pageSize={PAGE_SIZE}
          moreLabel="Show more friends"
          renderItem={renderRow}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});

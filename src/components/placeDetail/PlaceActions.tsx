import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/api/types';
import { openDialer } from '@/components/links/externalLinks';
import { RoundActionButton, showToast } from '@/components/ui';
import type { Venue } from '@/domain/venues';
import { useContactDetails } from '@/hooks/placeDetail/useContactDetails';
import { useSaveCopy } from '@/hooks/sharing/useSaveCopy';

interface PlaceActionsProps {
  venue: Venue;
  place: Place;
  onShare: () => void;
}

export function PlaceActions({ venue, place, onShare }: PlaceActionsProps): ReactNode {
  const navigation = useNavigation();
  const saveCopy = useSaveCopy(venue, place);
  const { phone } = useContactDetails(venue, place);
  const placeId = place.id;
  const { ownPlace } = venue;

  async function saveCopyAndNotify(): Promise<void> {
    if (!(await saveCopy())) return;
    showToast({
      variant: 'success',
      message: 'Saved to your places',
      detail: 'Your copy is private until you share it.',
    });
  }

  return (
    <View style={styles.row}>
      {phone && (
        <RoundActionButton icon="phone" label="Call" onPress={() => openDialer(phone.value)} />
      )}
      <RoundActionButton
        icon="directions"
        label="Directions"
        onPress={() => navigation.navigate('Directions', { placeId })}
      />
      <RoundActionButton icon="send" label="Share" onPress={onShare} />
      {!ownPlace && (
        <RoundActionButton
          icon="bookmark-plus-outline"
          label="Save copy"
          onPress={saveCopyAndNotify}
        />
      )}
      {ownPlace?.id === placeId && (
        <RoundActionButton
          icon="pencil"
          label="Edit"
          onPress={() => navigation.navigate('EditPlace', { placeId })}
        />
      )}
      {ownPlace && ownPlace.id !== placeId && (
        <RoundActionButton
          icon="bookmark-check"
          label="Your copy"
          onPress={() =>
            navigation.dispatch(StackActions.push('PlaceDetail', { placeId: ownPlace.id }))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

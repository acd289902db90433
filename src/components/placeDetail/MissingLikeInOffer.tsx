import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, showToast } from '@/components/ui';
import { getFirstName } from '@/domain/likeInSummary';
import { getPlacesMissingViewerLikeIn, type Venue } from '@/domain/venues';
import { useLikeInActions } from '@/hooks/likeIns/useLikeInActions';
import { useFriendsById } from '@/store';
import { radii, spacing, useTheme } from '@/theme';

/** Offers to repeat the viewer's like-in on the friends' places of the venue that lack it. */
export function MissingLikeInOffer({ venue }: { venue: Venue }): ReactNode {
  const { colors } = useTheme();
  const friendsById = useFriendsById();
  const { addMissingLikeIns } = useLikeInActions();
  const [firstPlace, ...otherPlaces] = getPlacesMissingViewerLikeIn(venue);
  if (!firstPlace) return null;

  const owner = friendsById.get(firstPlace.ownerId);
  const target =
    otherPlaces.length > 0
      ? `${otherPlaces.length + 1} friends’ saves`
      : `${owner ? getFirstName(owner) : 'your friend'}’s save`;
  const subject = venue.viewerLikeIn?.note ? 'your like-in and your note' : 'your like-in';

  async function acceptOffer(): Promise<void> {
    if (!(await addMissingLikeIns(venue))) return;
    showToast({ variant: 'likeIn', message: `Added to ${target}` });
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.likeInContainer }]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{`Like ${target} too?`}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`Friends there will see ${subject}.`}
        </AppText>
      </View>
      <Button
        variant="likeIn"
        size="small"
        icon="heart-plus"
        label="Add"
        aria-label={`Add your like-in to ${target}`}
        onPress={acceptOffer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  text: { flex: 1 },
});

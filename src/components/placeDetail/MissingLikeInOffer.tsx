import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, showToast } from '@/components/ui';
import { formatFirstNames } from '@/domain/userNames';
import { getPlacesMissingViewerLikeIn, type Venue } from '@/domain/venues';
import { useLikeInActions } from '@/hooks/likeIns/useLikeInActions';
import { useFriendsById } from '@/store';
import { radii, spacing, useIsCompactLayout, useTheme } from '@/theme';

/** Offers to repeat the viewer's like-in on the friends' places of the venue that lack it. */
export function MissingLikeInOffer({ venue }: { venue: Venue }): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const friendsById = useFriendsById();
  const { addMissingLikeIns } = useLikeInActions();
  const owners = getPlacesMissingViewerLikeIn(venue).flatMap(
    ({ ownerId }) => friendsById.get(ownerId) ?? [],
  );
  if (owners.length === 0) return null;

  const names = formatFirstNames(owners);
  const subject = venue.viewerLikeIn?.note ? 'your like-in and note' : 'your like-in';

  async function acceptOffer(): Promise<void> {
    if (!(await addMissingLikeIns(venue))) return;
    showToast({ variant: 'likeIn', message: `Added ${subject}` });
  }

  return (
    <View
      style={[styles.card, !isCompact && styles.row, { backgroundColor: colors.likeInContainer }]}
    >
      <View style={!isCompact && styles.text}>
        <AppText variant="bodyStrong">{`${names} saved it too`}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`Add ${subject} to their ${owners.length === 1 ? 'place' : 'places'}, so friends see it there.`}
        </AppText>
      </View>
      <Button
        variant="likeIn"
        size="small"
        icon="heart-plus"
        label="Add"
        aria-label={`Add your like-in for ${names}`}
        onPress={acceptOffer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

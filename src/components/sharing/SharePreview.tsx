import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/api/types';
import { PlaceThumbnail } from '@/components/places/PlaceCover';
import { AppText, Icon } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { formatPhoneNumber } from '@/domain/phoneNumbers';
import { getPlaceCopyFields } from '@/domain/placeCopy';
import { formatWebsite } from '@/domain/typedInput';
import { getFirstName } from '@/domain/userNames';
import type { Venue } from '@/domain/venues';
import { useCategory } from '@/hooks/places/useCategory';
import { useCategories, useFriendsById } from '@/store';
import { radii, spacing, useTheme } from '@/theme';

function getPreviewExplanation(venue: Venue, place: Place, ownerName: string): string {
  if (!venue.ownPlace) {
    return `Sending saves your own copy and shares that, without ${ownerName}’s photos or notes.`;
  }
  if (venue.ownPlace.id !== place.id) {
    return `This sends your own copy, not ${ownerName}’s. Your private notes stay private.`;
  }
  return 'Friends see everything but your private notes.';
}

/** What the recipients will receive: the viewer's own place, or the copy that sending creates. */
export function SharePreview({ venue, place }: { venue: Venue; place: Place }): ReactNode {
  const { colors } = useTheme();
  const categories = useCategories();
  const owner = useFriendsById().get(place.ownerId);
  const { ownPlace, viewerLikeIn } = venue;
  const fields = ownPlace ?? getPlaceCopyFields(place, categories);
  const category = useCategory(fields.categoryId);
  const photoIds = ownPlace?.photoIds ?? [];
  const likeIn = ownPlace
    ? ownPlace.likeIns.find(({ userId }) => userId === ownPlace.ownerId)
    : viewerLikeIn;
  const location = [fields.address, fields.city].filter(Boolean).join(', ');
  const details = [
    fields.tags.join(', '),
    fields.phone && formatPhoneNumber(fields.phone),
    fields.website && formatWebsite(fields.website),
  ].filter(Boolean);

  return (
    <View style={[styles.card, { backgroundColor: colors.background }]}>
      <View style={styles.row}>
        <PlaceThumbnail categoryId={fields.categoryId} photoId={photoIds[0] ?? null} size={56} />
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {fields.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {[category.name, location].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      {details.length > 0 && (
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {details.join(' · ')}
        </AppText>
      )}
      {photoIds.length > 0 && (
        <View style={styles.photos}>
          {photoIds.map((photoId) => (
            <PlaceThumbnail
              key={photoId}
              categoryId={fields.categoryId}
              photoId={photoId}
              size={36}
            />
          ))}
          <AppText variant="caption" color="textSecondary">
            {`With your ${formatCount(photoIds.length, 'photo')}`}
          </AppText>
        </View>
      )}
      {likeIn?.note ? (
        <AppText variant="caption" numberOfLines={3}>{`Your note: “${likeIn.note}”`}</AppText>
      ) : null}
      <View style={[styles.explanation, { borderColor: colors.border }]}>
        <Icon
          name={ownPlace?.id === place.id ? 'lock-outline' : 'content-copy'}
          size={16}
          color="textHeading"
        />
        <AppText variant="caption" color="textHeading" style={styles.text}>
          {getPreviewExplanation(venue, place, owner ? getFirstName(owner) : 'your friend')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.tile },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  explanation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
});

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Place } from '@/api/types';
import { PlaceThumbnail } from '@/components/places/PlaceCover';
import { AppText, Badge, Card, PendingSyncBadge } from '@/components/ui';
import { formatLikeInSentence } from '@/domain/likeInSummary';
import { applyNoBreakSpaces } from '@/domain/noBreakSpaces';
import { findMatchingTags, type QueryTerms } from '@/domain/search';
import { getFirstName } from '@/domain/userNames';
import { getCoverPhotoId, type Venue } from '@/domain/venues';
import { useFeaturedNote } from '@/hooks/likeIns/useFeaturedNote';
import { useLikeInAuthors } from '@/hooks/likeIns/useLikeInAuthors';
import { useCategory } from '@/hooks/places/useCategory';
import { useDistanceFormatter } from '@/hooks/useDistanceFormatter';
import { useVenueRecommendation } from '@/hooks/venues/useVenueRecommendation';
import { useIsPending } from '@/store';
import { spacing, useIsCompactLayout } from '@/theme';

import { HighlightedText } from './HighlightedText';
import { LIKE_IN_BUTTON_WIDTH, LikeInButton } from './LikeInButton';
import { LikeInFriendsRow } from './LikeInFriendsRow';
import { NoteQuote } from './NoteQuote';
import { RankBadge } from './RankBadge';

interface PickCardProps {
  venue: Venue;
  /** The place that the card shows and opens. */
  place: Place;
  rank?: number;
  /** Without it the card shows the city. */
  distanceMeters?: number;
  /** The words to highlight. They also select the quoted note. */
  terms?: QueryTerms;
  /** These friends are named and quoted first. Without any, the recommender is quoted first. */
  preferredFriendIds?: readonly string[];
  style?: StyleProp<ViewStyle>;
}

/** A venue with the friends who like it and one of their notes. Opens Place Detail. */
export const PickCard = memo(function PickCard({
  venue,
  place,
  rank,
  distanceMeters,
  terms = [],
  preferredFriendIds,
  style,
}: PickCardProps): ReactNode {
  const navigation = useNavigation();
  // The compact layout moves the friends and the button to a last row, which widens the name.
  const isCompact = useIsCompactLayout();
  const formatDistance = useDistanceFormatter();
  const category = useCategory(place.categoryId);
  const isPending = useIsPending(venue.places.map(({ id }) => id));
  const recommendation = useVenueRecommendation(venue);
  const recommenderIds = recommendation ? [recommendation.sender.id] : [];
  const quotedFriendIds = preferredFriendIds?.length ? preferredFriendIds : recommenderIds;
  const note = useFeaturedNote(venue, terms, quotedFriendIds);
  const { summary } = useLikeInAuthors(venue, preferredFriendIds);

  const location =
    distanceMeters === undefined ? place.city : applyNoBreakSpaces(formatDistance(distanceMeters));
  const matchingTags = findMatchingTags(venue, terms);
  const recommendationLabel =
    recommendation && `Recommended by ${getFirstName(recommendation.sender)}`;
  const labelParts = [
    place.name,
    rank && `number ${rank}`,
    category.name,
    location,
    formatLikeInSentence(summary),
    recommendationLabel,
    isPending && 'Pending sync',
    note && `${note.authorName}: ${note.text}`,
  ];
  const friendsRow = <LikeInFriendsRow venue={venue} preferredFriendIds={preferredFriendIds} />;

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      accessory={
        <LikeInButton
          venue={venue}
          place={place}
          style={isCompact ? styles.bottomButton : styles.topButton}
        />
      }
      style={style}
      contentStyle={styles.content}
    >
      <View style={styles.summary}>
        <View>
          <PlaceThumbnail
            categoryId={place.categoryId}
            photoId={getCoverPhotoId(venue, place)}
            size={isCompact ? 48 : 64}
          />
          {rank !== undefined && <RankBadge rank={rank} />}
        </View>
        <View style={styles.details}>
          <View style={!isCompact && styles.besideButton}>
            <AppText variant="cardTitle" numberOfLines={isCompact ? 3 : 2}>
              <HighlightedText text={place.name} terms={terms} />
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {[category.name, location].filter(Boolean).join(' · ')}
              {matchingTags.length > 0 && (
                <HighlightedText text={` · ${matchingTags.join(', ')}`} terms={terms} />
              )}
            </AppText>
          </View>
          {!isCompact && friendsRow}
        </View>
      </View>
      {note && <NoteQuote {...note} terms={terms} />}
      {(recommendationLabel || isPending) && (
        <View style={styles.badges}>
          {recommendationLabel && <Badge tone="likeIn" icon="send" label={recommendationLabel} />}
          {isPending && <PendingSyncBadge />}
        </View>
      )}
      {isCompact && <View style={[styles.lastRow, styles.besideButton]}>{friendsRow}</View>}
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: 10, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  details: { flex: 1, gap: 2 },
  lastRow: { minHeight: 30, marginTop: 'auto', justifyContent: 'center' },
  besideButton: { marginRight: LIKE_IN_BUTTON_WIDTH },
  topButton: { position: 'absolute', top: spacing.sm, right: spacing.md },
  bottomButton: { position: 'absolute', bottom: 5, right: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

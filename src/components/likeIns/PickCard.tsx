import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Place } from '@/api/types';
import { PlaceThumbnail } from '@/components/places/PlaceCover';
import { AppText, Badge, Card, PendingSyncBadge } from '@/components/ui';
import { formatLikeInSentence } from '@/domain/likeInSummary';
import { findMatchingTags, type QueryTerms } from '@/domain/search';
import { getFirstName } from '@/domain/userNames';
import { getCoverPhotoId, type Venue } from '@/domain/venues';
import { useFeaturedNote } from '@/hooks/likeIns/useFeaturedNote';
import { useLikeInAuthors } from '@/hooks/likeIns/useLikeInAuthors';
import { useCategory } from '@/hooks/places/useCategory';
import { useDistanceFormatter } from '@/hooks/useDistanceFormatter';
import { useVenueRecommendation } from '@/hooks/venues/useVenueRecommendation';
import { useIsPending } from '@/store';
import { fonts, radii, spacing, useTheme } from '@/theme';

import { HighlightedText } from './HighlightedText';
import { LIKE_IN_BUTTON_WIDTH, LikeInButton } from './LikeInButton';
import { LikeInFriendsRow } from './LikeInFriendsRow';
import { NoteQuote } from './NoteQuote';

const NO_BREAK_SPACE = '\u00a0';
/** On a narrower screen a full-size thumbnail would wrap the name and the distance. */
const FULL_THUMBNAIL_MIN_WIDTH = 360;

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

function RankBadge({ rank }: { rank: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.rank, { backgroundColor: colors.textHeading, borderColor: colors.surface }]}
    >
      <AppText color="surface" maxFontSizeMultiplier={1.2} style={styles.rankText}>
        {rank}
      </AppText>
    </View>
  );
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
  const thumbnailSize = useWindowDimensions().width < FULL_THUMBNAIL_MIN_WIDTH ? 48 : 64;
  const formatDistance = useDistanceFormatter();
  const category = useCategory(place.categoryId);
  const isPending = useIsPending(venue.places.map(({ id }) => id));
  const recommendation = useVenueRecommendation(venue);
  const recommenderIds = recommendation ? [recommendation.sender.id] : [];
  const quotedFriendIds = preferredFriendIds?.length ? preferredFriendIds : recommenderIds;
  const note = useFeaturedNote(venue, terms, quotedFriendIds);
  const { summary } = useLikeInAuthors(venue, preferredFriendIds);

  const location = distanceMeters === undefined ? place.city : formatDistance(distanceMeters);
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

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      accessory={<LikeInButton venue={venue} place={place} style={styles.likeInButton} />}
      style={style}
      contentStyle={styles.content}
    >
      <View style={styles.summary}>
        <View>
          <PlaceThumbnail
            categoryId={place.categoryId}
            photoId={getCoverPhotoId(venue, place)}
            size={thumbnailSize}
          />
          {rank !== undefined && <RankBadge rank={rank} />}
        </View>
        <View style={styles.details}>
          <View style={styles.heading}>
            <AppText variant="cardTitle" numberOfLines={2}>
              <HighlightedText text={place.name} terms={terms} />
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {[category.name, location?.replace(/ /g, NO_BREAK_SPACE)].filter(Boolean).join(' · ')}
              {matchingTags.length > 0 && (
                <HighlightedText text={` · ${matchingTags.join(', ')}`} terms={terms} />
              )}
            </AppText>
          </View>
          <LikeInFriendsRow venue={venue} preferredFriendIds={preferredFriendIds} />
        </View>
      </View>
      {note && <NoteQuote {...note} terms={terms} />}
      {(recommendationLabel || isPending) && (
        <View style={styles.badges}>
          {recommendationLabel && <Badge tone="likeIn" icon="send" label={recommendationLabel} />}
          {isPending && <PendingSyncBadge />}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: 10, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  details: { flex: 1, gap: 2 },
  heading: { marginRight: LIKE_IN_BUTTON_WIDTH },
  likeInButton: { position: 'absolute', top: spacing.sm, right: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rank: {
    position: 'absolute',
    top: -7,
    left: -7,
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.round,
  },
  rankText: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
});

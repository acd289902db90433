import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/api/types';
import { LIKE_IN_BUTTON_WIDTH, LikeInButton } from '@/components/likeIns/LikeInButton';
import { useGridColumnCount } from '@/components/lists/cardGrid';
import { AppText, Card, Icon, parseIconName, PendingSyncBadge, TagPill } from '@/components/ui';
import { getCoverPhotoId, type Venue } from '@/domain/venues';
import { useCategory } from '@/hooks/places/useCategory';
import { useSharingSummary } from '@/hooks/places/useSharingSummary';
import { useIsPending } from '@/store';
import { spacing, useIsLargeText, useTheme } from '@/theme';

import { PlaceCover } from './PlaceCover';
import { SharingLabel } from './SharingLabel';

export const PLACE_COVER_HEIGHT = 116;
const MAX_TAG_COUNT = 2;
const BODY_PADDING = 14;

interface PlaceCardProps {
  venue: Venue;
  /** The place of `venue` that the card shows and opens. */
  place: Place;
}

export const PlaceCard = memo(function PlaceCard({ venue, place }: PlaceCardProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const category = useCategory(place.categoryId);
  const isPending = useIsPending(venue.places.map(({ id }) => id));
  const sharing = useSharingSummary(venue, place);
  const isLargeText = useIsLargeText();
  const isInGrid = useGridColumnCount() > 1;
  // Without tags, a phone's card is shorter and shows its sharing beside the city.
  const hasFooter = place.tags.length > 0 || isInGrid || isLargeText;
  const labelParts = [
    place.name,
    category.name,
    place.city,
    sharing.text,
    isPending && 'Pending sync',
  ];

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      accessory={<LikeInButton venue={venue} place={place} style={styles.likeInButton} />}
      style={styles.card}
      contentStyle={styles.content}
    >
      <View>
        <PlaceCover
          categoryId={place.categoryId}
          photoId={getCoverPhotoId(venue, place)}
          style={styles.cover}
        />
        <View style={[styles.notch, { backgroundColor: colors.surface }]}>
          <Icon name={parseIconName(category.icon)} size={15} color="textHeading" />
          <AppText
            variant="smallLabel"
            color="textHeading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.shrink}
          >
            {category.name}
          </AppText>
        </View>
        {isPending && <PendingSyncBadge style={styles.pendingBadge} />}
      </View>

      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText
            variant="cardTitle"
            numberOfLines={isLargeText ? 4 : 2}
            maxFontSizeMultiplier={1.8}
          >
            {place.name}
          </AppText>
          <View style={styles.subtitle}>
            {place.city ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.shrink}
              >
                {place.city}
              </AppText>
            ) : null}
            {!hasFooter && <SharingLabel summary={sharing} />}
          </View>
        </View>
        {hasFooter && (
          <View style={styles.footer}>
            <View style={[styles.tags, isLargeText && styles.wrap]}>
              {place.tags.slice(0, MAX_TAG_COUNT).map((tag, index) => (
                // An index key lets a recycled card reuse its views.
                <TagPill key={index} label={tag} />
              ))}
            </View>
            <SharingLabel summary={sharing} />
          </View>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { padding: 0 },
  cover: { height: PLACE_COVER_HEIGHT },
  notch: {
    position: 'absolute',
    left: 0,
    bottom: -1,
    maxWidth: '70%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: BODY_PADDING,
    paddingTop: 6,
    paddingBottom: 2,
    borderTopRightRadius: spacing.lg,
  },
  pendingBadge: { position: 'absolute', top: spacing.md, right: spacing.md },
  likeInButton: { position: 'absolute', top: PLACE_COVER_HEIGHT + 6, right: BODY_PADDING },
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: BODY_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  heading: { minHeight: 40, justifyContent: 'center', paddingRight: LIKE_IN_BUTTON_WIDTH },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  footer: {
    minHeight: 26,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  tags: { maxWidth: '100%', flexDirection: 'row', gap: 6 },
  wrap: { flexWrap: 'wrap' },
  shrink: { flexShrink: 1 },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/api/types';
import { LikeInFriendsRow } from '@/components/likeIns/LikeInFriendsRow';
import { AppText, Icon, PendingSyncBadge, Touchable } from '@/components/ui';
import { formatLikeInSentence } from '@/domain/likeInSummary';
import type { Venue } from '@/domain/venues';
import { useLikeInAuthors } from '@/hooks/likeIns/useLikeInAuthors';
import { usePlaceSubtitle } from '@/hooks/placeDetail/usePlaceSubtitle';
import { useIsPending } from '@/store';
import { layout, radii, spacing, useIsWideLayout } from '@/theme';

import { LikedBySheet } from './LikedBySheet';

/** The width that the title leaves free for the Pending sync badge in the wide layout. */
const PENDING_BADGE_WIDTH = 132;

/** The place's name and subtitle, and who likes it. */
export function PlaceHeading({ venue, place }: { venue: Venue; place: Place }): ReactNode {
  const subtitle = usePlaceSubtitle(place);
  const { summary } = useLikeInAuthors(venue);
  const isPending = useIsPending(venue.places.map(({ id }) => id));
  const isWide = useIsWideLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View>
      <AppText
        role="heading"
        aria-level={1}
        variant="title"
        selectable
        maxFontSizeMultiplier={1.5}
        style={isWide && styles.wideTitle}
      >
        {place.name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {subtitle}
      </AppText>
      {venue.likeInCount > 0 && (
        <Touchable
          aria-label={`${formatLikeInSentence(summary)}, see who`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.likedBy}
        >
          <LikeInFriendsRow venue={venue} size="large" ringColor="background" />
          <Icon name="chevron-right" size={20} />
        </Touchable>
      )}
      {/* Positioned absolutely, so that a sync never shifts the content. */}
      {isPending && (
        <PendingSyncBadge style={isWide ? styles.widePendingBadge : styles.pendingBadge} />
      )}
      <LikedBySheet venue={venue} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  likedBy: {
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
    borderRadius: radii.input,
  },
  pendingBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: '100%',
    marginBottom: spacing.xs,
  },
  wideTitle: { marginRight: PENDING_BADGE_WIDTH },
  widePendingBadge: { position: 'absolute', top: 0, right: 0 },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recommendation } from '@/api/types';
import { SpeechBubble } from '@/components/likeIns/SpeechBubble';
import { PlaceThumbnail } from '@/components/places/PlaceCover';
import { AppText, Avatar, Card, CategoryTile, Icon, IconButton } from '@/components/ui';
import { FALLBACK_CATEGORY_ID } from '@/domain/categories';
import { formatRelativeDate } from '@/domain/formatting';
import { useCategory } from '@/hooks/places/useCategory';
import { useActions, usePlace } from '@/store';
import { layout, spacing, useIsCompactLayout } from '@/theme';

const THUMBNAIL_SIZE = 56;
const UNSHARED_ARTWORK = { id: 'other', icon: 'lock-outline' };

interface RecommendationCardProps {
  recommendation: Recommendation;
  currentTimeMs: number;
}

export const RecommendationCard = memo(function RecommendationCard({
  recommendation: { id, placeId, sender, message, read: isRead, createdAt },
  currentTimeMs,
}: RecommendationCardProps) {
  const isCompact = useIsCompactLayout();
  const navigation = useNavigation();
  const { markRecommendationsRead } = useActions();
  const place = usePlace(placeId);
  const category = useCategory(place?.categoryId ?? FALLBACK_CATEGORY_ID);
  const senderName = sender.displayName;
  const relativeDate = formatRelativeDate(createdAt, currentTimeMs);

  // A readable place can be missing from the cache until the next pull. Place Detail fetches it.
  const missingPlace =
    placeId === null
      ? { title: 'No longer shared', subtitle: 'You can’t open this place any more.' }
      : { title: 'A place for you', subtitle: 'Open it to see the details.' };
  const { title, subtitle } = place
    ? { title: place.name, subtitle: [category.name, place.city].filter(Boolean).join(' · ') }
    : missingPlace;
  const labelParts = [!isRead && 'Unread', title, `from ${senderName}`, message, relativeDate];

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={placeId === null ? undefined : () => navigation.navigate('PlaceDetail', { placeId })}
      contentStyle={styles.content}
      accessory={
        <IconButton
          icon={isRead ? 'email-outline' : 'check'}
          variant={isRead ? 'plain' : 'tonal'}
          label={`Mark as ${isRead ? 'unread' : 'read'}: ${title}, from ${senderName}`}
          onPress={() => void markRecommendationsRead([id], !isRead)}
          style={styles.readButton}
        />
      }
    >
      <View style={[styles.row, styles.senderRow]}>
        <Avatar user={sender} size={38} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {senderName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {!isRead && (
              <AppText variant="label" color="likeIn">
                New ·{' '}
              </AppText>
            )}
            {relativeDate}
          </AppText>
        </View>
      </View>

      {message ? (
        <SpeechBubble>
          <AppText>{message}</AppText>
        </SpeechBubble>
      ) : null}

      <View style={styles.row}>
        {placeId === null ? (
          <CategoryTile category={UNSHARED_ARTWORK} size={THUMBNAIL_SIZE} />
        ) : (
          <PlaceThumbnail
            categoryId={category.id}
            photoId={place?.photoIds[0] ?? null}
            size={THUMBNAIL_SIZE}
          />
        )}
        <View style={styles.text}>
          <AppText
            variant="cardTitle"
            color={place ? 'textPrimary' : 'textSecondary'}
            numberOfLines={isCompact ? 3 : 2}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        {placeId !== null && !isCompact && <Icon name="chevron-right" style={styles.chevron} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: 10, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  senderRow: {
    minHeight: layout.minTouchTarget,
    gap: 10,
    paddingRight: layout.minTouchTarget + spacing.sm,
  },
  text: { flex: 1 },
  readButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  chevron: { marginRight: 10 },
});

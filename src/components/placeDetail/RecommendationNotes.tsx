import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recommendation } from '@/api/types';
import { PagedRows } from '@/components/lists/PagedRows';
import { AppText, Avatar } from '@/components/ui';
import { formatRelativeDate } from '@/domain/formatting';
import { getFirstName } from '@/domain/userNames';
import type { Venue } from '@/domain/venues';
import { useMarkRecommendationsRead } from '@/hooks/placeDetail/useMarkRecommendationsRead';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useVenueRecommendations } from '@/hooks/venues/useVenueRecommendation';
import { radii, spacing, useTheme } from '@/theme';

const PAGE_SIZE = 2;

function RecommendationNote({ recommendation }: { recommendation: Recommendation }) {
  const { colors } = useTheme();
  const currentTimeMs = useCurrentTime();
  const { sender, message, createdAt } = recommendation;
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <Avatar user={sender} size={36} />
      <View style={styles.text}>
        <AppText variant="label" color="textHeading">
          {`${getFirstName(sender)} recommended it to you`}
        </AppText>
        {message ? <AppText>{`“${message}”`}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {formatRelativeDate(createdAt, currentTimeMs)}
        </AppText>
      </View>
    </View>
  );
}

/** Who recommended the venue to the viewer, with their messages. Marks them as read. */
export function RecommendationNotes({ venue }: { venue: Venue }): ReactNode {
  const recommendations = useVenueRecommendations(venue);
  useMarkRecommendationsRead(recommendations);
  return (
    <PagedRows
      items={recommendations}
      pageSize={PAGE_SIZE}
      moreLabel="Show earlier recommendations"
      renderItem={(recommendation) => (
        <RecommendationNote key={recommendation.id} recommendation={recommendation} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.tile },
  text: { flex: 1, gap: 2 },
});

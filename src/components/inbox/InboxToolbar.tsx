import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/lists/ListStates';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { AppText, Button } from '@/components/ui';
import { useActions, useRecommendations } from '@/store';
import { layout, spacing } from '@/theme';

export function InboxToolbar(): ReactNode {
  const recommendations = useRecommendations();
  const { markRecommendationsRead } = useActions();
  const unreadIds = recommendations.filter(({ read }) => !read).map(({ id }) => id);

  return (
    <View style={styles.toolbar}>
      <OfflineBanner />
      {recommendations.length > 0 && <NotificationPrompt />}
      {recommendations.length > 0 && (
        <View style={styles.row}>
          <AppText aria-live="polite" variant="sectionTitle" color="textHeading">
            {unreadIds.length === 0 ? 'All caught up' : `${unreadIds.length} unread`}
          </AppText>
          {unreadIds.length > 0 && (
            <Button
              variant="text"
              size="small"
              icon="check-all"
              label="Mark all as read"
              onPress={() => void markRecommendationsRead(unreadIds)}
              style={styles.markAllButton}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: {
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  // Offsets the button's padding, so that its label aligns with the edge of the cards.
  markAllButton: { marginRight: -spacing.sm },
});

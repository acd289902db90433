import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGridColumnCount } from '@/components/lists/cardGrid';
import { AppText, Button, Card, CategoryTile, type Action, type IconName } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

/** Category ids, which select the tile's gradient: blue with an action, and grey without. */
const ACTIVE_GRADIENT_ID = 'hotel';
const NEUTRAL_GRADIENT_ID = 'other';

interface NoticeCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

/** A section's empty state, short enough to leave the next section in view. */
export function NoticeCard({ icon, title, message, action }: NoticeCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isInGrid = useGridColumnCount() > 1;
  return (
    <Card contentStyle={[styles.content, isInGrid && styles.inlineContent]}>
      <View accessible role="status" style={[styles.summary, isInGrid && styles.inlineSummary]}>
        {!isLargeText && (
          <CategoryTile
            category={{ id: action ? ACTIVE_GRADIENT_ID : NEUTRAL_GRADIENT_ID, icon }}
            size={52}
          />
        )}
        <View style={styles.text}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  inlineSummary: { flex: 1 },
  action: { minWidth: 200 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

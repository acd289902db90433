import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, CategoryTile, type Action, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

interface NoticeCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

/** A section's empty state, short enough to leave the next section in view. */
export function NoticeCard({ icon, title, message, action }: NoticeCardProps): ReactNode {
  return (
    <Card contentStyle={styles.content}>
      <View accessible role="status" style={styles.summary}>
        <CategoryTile category={{ id: action ? 'hotel' : 'other', icon }} size={52} />
        <View style={styles.text}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

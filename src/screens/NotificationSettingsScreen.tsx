import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NotificationPermissionBanner } from '@/components/notifications/NotificationPermissionBanner';
import { RowGroup } from '@/components/profile/RowGroup';
import { AppText, ScrollScreen, StackHeader, SwitchRow } from '@/components/ui';
import { useNotificationSettings } from '@/hooks/notifications/useNotificationSettings';
import { spacing } from '@/theme';

const TOPICS = [
  {
    topic: 'recommendations',
    icon: 'send',
    title: 'Places sent to me',
    subtitle: 'A friend recommends a place',
  },
  {
    topic: 'friendRequests',
    icon: 'account-plus',
    title: 'Friend requests',
    subtitle: 'New and accepted requests',
  },
  {
    topic: 'likeIns',
    icon: 'heart',
    title: 'Like-ins on my places',
    subtitle: 'A friend likes a place you shared',
  },
] as const;

export function NotificationSettingsScreen(): ReactNode {
  const { settings, changeSettings } = useNotificationSettings();

  return (
    <ScrollScreen header={<StackHeader title="Notifications" />}>
      <NotificationPermissionBanner />
      <RowGroup title="Notify me about">
        {TOPICS.map(({ topic, ...rowProps }) => (
          <SwitchRow
            key={topic}
            {...rowProps}
            isChecked={settings[topic]}
            onChange={(isChecked) => changeSettings({ [topic]: isChecked })}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        You’ll always find recommendations in your Inbox, and requests in Friends.
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg },
});

import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NotificationPermissionBanner } from '@/components/notifications/NotificationPermissionBanner';
import {
  AppText,
  Card,
  Divider,
  ScrollScreen,
  SectionTitle,
  StackHeader,
  SwitchRow,
} from '@/components/ui';
import { useNotificationSettings } from '@/hooks/notifications/useNotificationSettings';
import { spacing } from '@/theme';

const TOPICS = [
  {
    topic: 'recommendations',
    icon: 'send',
    title: 'Recommendations',
    subtitle: 'A friend sends you a place',
  },
  {
    topic: 'friendRequests',
    icon: 'account-plus',
    title: 'Friend requests',
    subtitle: 'Someone asks, or accepts',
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
      <SectionTitle title="Notify me about" />
      <Card contentStyle={styles.topics}>
        {TOPICS.map(({ topic, ...rowProps }, index) => (
          <Fragment key={topic}>
            {index > 0 && <Divider />}
            <SwitchRow
              {...rowProps}
              isChecked={settings[topic]}
              onChange={(isChecked) => changeSettings({ [topic]: isChecked })}
            />
          </Fragment>
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        Recommendations always reach your Inbox, and requests your Friends tab.
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  topics: { gap: spacing.xs, paddingVertical: spacing.sm },
  footnote: { paddingHorizontal: spacing.lg },
});

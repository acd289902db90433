import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Card, CategoryTile, ListRow } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { usePreference } from '@/store';
import { spacing } from '@/theme';

/** Explains notifications before the system's prompt, until the user has answered once. */
export function NotificationPrompt(): ReactNode {
  const { permission, requestPermission } = useNotificationPermission();
  const [hasAsked, setHasAsked] = usePreference('hasAskedNotificationPermission');
  if (hasAsked || permission !== 'undetermined') return null;

  return (
    <Card contentStyle={styles.content}>
      <ListRow
        title="Hear from your friends"
        subtitle="Get a notification when a friend sends you a place or a request."
        leading={<CategoryTile category={{ id: 'hotel', icon: 'bell-ring' }} size={52} />}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          label="Not now"
          onPress={() => setHasAsked(true)}
        />
        <Button
          variant="tonal"
          size="small"
          label="Turn on"
          aria-label="Turn on notifications"
          onPress={requestPermission}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs },
});

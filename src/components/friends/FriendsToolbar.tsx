import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { Banner, Button, type Action } from '@/components/ui';
import { useIsOnline } from '@/store';
import { spacing } from '@/theme';

interface FriendsToolbarProps {
  inviteAction: Action;
  enterCodeAction: Action;
}

export function FriendsToolbar({ inviteAction, enterCodeAction }: FriendsToolbarProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View style={styles.toolbar}>
      {!isOnline && (
        <Banner
          variant="offline"
          message="You’re offline. Requests and invites need a connection."
        />
      )}
      <View style={styles.actions}>
        <Button {...inviteAction} size="small" style={styles.action} />
        <Button {...enterCodeAction} variant="secondary" size="small" style={styles.action} />
      </View>
      <NotificationPrompt />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.md, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicUser } from '@/api/types';
import { AppText, Avatar } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

interface UserSummaryProps {
  user: PublicUser;
  /** Defaults to the username. */
  subtitle?: string;
  /** A line below `subtitle`. */
  detail?: string;
}

/** An avatar beside a name and a username. It fills the free width of a row. */
export function UserSummary({
  user,
  subtitle = `@${user.username}`,
  detail,
}: UserSummaryProps): ReactNode {
  // A larger basis wraps the row's button onto a line of its own.
  const flexBasis = useIsLargeText() ? 280 : 160;
  return (
    <View style={[styles.summary, { flexBasis }]}>
      <Avatar user={user} size={52} />
      <View style={styles.text}>
        <AppText variant="cardTitle">{user.displayName}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textHeading">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});

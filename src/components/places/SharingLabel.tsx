import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, AvatarStack, Icon } from '@/components/ui';
import type { SharingSummary } from '@/hooks/places/useSharingSummary';
import { spacing } from '@/theme';

export function SharingLabel({ summary }: { summary: SharingSummary }): ReactNode {
  return (
    <View style={styles.row}>
      {summary.icon ? (
        <Icon name={summary.icon} size={16} />
      ) : (
        <AvatarStack users={summary.friends} />
      )}
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
        {summary.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});

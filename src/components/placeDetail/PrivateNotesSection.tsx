import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon } from '@/components/ui';
import { spacing } from '@/theme';

import { Section } from './Section';

export function PrivateNotesSection({ notes }: { notes: string }): ReactNode {
  return (
    <Section title="Private notes">
      <Card contentStyle={styles.card}>
        <AppText selectable>{notes}</AppText>
        <View style={styles.hint}>
          <Icon name="lock-outline" size={14} />
          <AppText variant="caption" color="textSecondary" style={styles.hintText}>
            Friends never see these.
          </AppText>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  hintText: { flex: 1 },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResult,
}: ConfirmOptions & { onResult: (isConfirmed: boolean) => void }): ReactNode {
  const { colors, shadows } = useTheme();
  return (
    <ModalLayer label={title} onRequestClose={() => onResult(false)}>
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.backdrop}>
        <View
          style={[styles.dialog, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}
        >
          <AppText role="heading" aria-level={2} variant="headline" color="textHeading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={() => onResult(false)}
              style={styles.action}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => onResult(true)}
              style={styles.action}
            />
          </View>
        </View>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10, marginTop: spacing.lg },
  action: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText, Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, spacing, useTheme } from '@/theme';

/** An invite's code above its link, or their skeleton while `invite` is undefined. */
export function InviteCodeCard({ invite }: { invite?: Schemas['InviteResponse'] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
      ]}
    >
      <AppText variant="smallLabel" color="textHeading">
        Invite code
      </AppText>
      {invite ? (
        <>
          <AppText
            selectable
            variant="title"
            color="textHeading"
            maxFontSizeMultiplier={1.2}
            style={styles.code}
          >
            {invite.code}
          </AppText>
          <AppText selectable variant="caption" color="textSecondary" isCentered style={styles.url}>
            {invite.url}
          </AppText>
        </>
      ) : (
        <SkeletonGroup label="Creating your invite">
          <Skeleton width={200} height={60} />
        </SkeletonGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  code: { fontSize: 30, lineHeight: 38, letterSpacing: 2 },
  url: { maxWidth: '100%' },
});

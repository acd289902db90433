import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { useProfileCounts } from '@/hooks/profile/useProfileCounts';
import { useLoadStatus } from '@/store';
import { radii, spacing, useIsLargeText, useTheme } from '@/theme';

function StatPill({ icon, label }: { icon: IconName; label: string }) {
  const { colors } = useTheme();
  const flexBasis = useIsLargeText() ? '100%' : '45%';
  const isLikeIn = icon === 'heart';
  const backgroundColor = isLikeIn ? colors.likeInContainer : colors.primaryContainer;
  return (
    <View style={[styles.pill, { backgroundColor, flexBasis }]}>
      <Icon name={icon} size={18} color={isLikeIn ? 'likeIn' : 'primary'} />
      <AppText variant="label" color={isLikeIn ? 'likeIn' : 'textHeading'} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ProfileStats(): ReactNode {
  const { placeCount, cityCount, likeInCount, friendCount } = useProfileCounts();
  // Before the first pull every count would be a false zero.
  if (useLoadStatus() !== 'ready') return null;

  return (
    <View style={styles.pills}>
      <StatPill icon="map-marker" label={formatCount(placeCount, 'place')} />
      <StatPill icon="city-variant" label={formatCount(cityCount, 'city', 'cities')} />
      <StatPill icon="heart" label={formatCount(likeInCount, 'like-in')} />
      <StatPill icon="account-multiple" label={formatCount(friendCount, 'friend')} />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: {
    flexGrow: 1,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});

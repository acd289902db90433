import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { radii, useTheme } from '@/theme';

const HALO_WIDTH = 6;

function getDiameter(pinCount: number): number {
  return 32 + 5 * String(pinCount).length;
}

export function getClusterHeight(pinCount: number): number {
  return getDiameter(pinCount) + 2 * HALO_WIDTH;
}

export const ClusterGlyph = memo(function ClusterGlyph({
  pinCount,
}: {
  pinCount: number;
}): ReactElement {
  const { colors } = useTheme();
  const diameter = getDiameter(pinCount);
  const fill = { backgroundColor: colors.textHeading };

  return (
    <View collapsable={false} style={styles.bounds}>
      <View style={[StyleSheet.absoluteFill, styles.halo, fill]} />
      <View style={[styles.disc, fill, { width: diameter, height: diameter }]}>
        <AppText variant="button" color="surface" allowFontScaling={false}>
          {pinCount}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bounds: { padding: HALO_WIDTH },
  halo: { borderRadius: radii.round, opacity: 0.25 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});

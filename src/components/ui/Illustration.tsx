import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { BackdropColorContext } from './BackdropColorContext';
import { CategoryTile } from './CategoryCover';
import type { IconName } from './Icon';

const GAP_WIDTH = 4;

/** The left, centre and right tiles of each illustration, as category id and icon. */
const ILLUSTRATIONS = {
  places: [
    ['cafe', 'coffee'],
    ['restaurant', 'silverware-fork-knife'],
    ['sight', 'bank'],
  ],
  search: [
    ['cafe', 'coffee'],
    ['hotel', 'magnify'],
    ['bar', 'glass-cocktail'],
  ],
  friends: [
    ['shop', 'heart'],
    ['hotel', 'account-multiple'],
    ['sight', 'map-marker'],
  ],
  inbox: [
    ['shop', 'heart'],
    ['hotel', 'email-open'],
    ['restaurant', 'silverware-fork-knife'],
  ],
  location: [
    ['sight', 'city-variant'],
    ['hotel', 'map-marker-radius'],
    ['bar', 'compass'],
  ],
  offline: [
    ['other', 'map-marker'],
    ['hotel', 'cloud-off-outline'],
    ['other', 'wifi-off'],
  ],
  locked: [
    ['other', 'map-marker'],
    ['hotel', 'lock'],
    ['other', 'eye-off'],
  ],
  error: [
    ['other', 'map-marker'],
    ['restaurant', 'alert-circle'],
    ['other', 'refresh'],
  ],
} as const satisfies Record<string, readonly (readonly [string, IconName])[]>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

interface IllustrationProps {
  name: IllustrationName;
  tileSize: number;
}

/** Three fanned tiles. */
export function Illustration({ name, tileSize }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const backdropColor = use(BackdropColorContext);
  const [[leftId, leftIcon], [centerId, centerIcon], [rightId, rightIcon]] = ILLUSTRATIONS[name];
  const borderRadius = tileSize * 0.27;
  const sideStyle = {
    height: tileSize * 1.2,
    marginHorizontal: -tileSize * 0.12,
    top: tileSize * 0.2,
    borderRadius,
  };

  return (
    <View aria-hidden style={styles.illustration}>
      <CategoryTile
        category={{ id: leftId, icon: leftIcon }}
        size={tileSize}
        style={[sideStyle, styles.leftTile]}
      />
      <View
        style={[
          styles.centerGap,
          { backgroundColor: colors[backdropColor], borderRadius: borderRadius + GAP_WIDTH },
        ]}
      >
        <CategoryTile
          category={{ id: centerId, icon: centerIcon }}
          size={tileSize * 1.08}
          style={{ height: tileSize * 1.35, borderRadius }}
        />
      </View>
      <CategoryTile
        category={{ id: rightId, icon: rightIcon }}
        size={tileSize}
        style={[sideStyle, styles.rightTile]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xl,
  },
  leftTile: { transform: [{ rotate: '-12deg' }] },
  centerGap: { zIndex: 1, padding: GAP_WIDTH },
  rightTile: { transform: [{ rotate: '12deg' }] },
});

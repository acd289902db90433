import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { AppText, Icon, parseIconName } from '@/components/ui';
import { fonts, layout, radii, useTheme } from '@/theme';

import type { PinAppearance } from './mapTypes';

const MIN_DIAMETER = 38;
const MAX_DIAMETER = 56;
const DIAMETER_PER_LIKE_IN = 3;
const SELECTED_SCALE = 1.2;
/** The artwork is 40 units wide and 50 high, with the tip at the bottom centre. */
const ASPECT_RATIO = 50 / 40;
const OUTLINE_PATH = 'M20 2a18 18 0 0 1 13.4 30L22 46.4a2.6 2.6 0 0 1-4 0L6.6 32A18 18 0 0 1 20 2z';
/** Android crops a marker to its bounds, so they include the counts on both sides of the tip. */
const COUNT_OVERHANG = { x: 14, y: 8 };

export interface PinGlyphProps extends PinAppearance {
  isSelected: boolean;
  /** The number of other pins in this pin's cluster. */
  hiddenPinCount: number;
}

/** A pin's dimensions in points. More like-ins make a larger pin. */
export function measurePin({ likeInCount, isSelected, hiddenPinCount }: PinGlyphProps): {
  diameter: number;
  width: number;
  height: number;
} {
  const growth = Math.max(0, likeInCount - 1) * DIAMETER_PER_LIKE_IN;
  const restingDiameter = Math.min(MAX_DIAMETER, MIN_DIAMETER + growth);
  const diameter = Math.round(restingDiameter * (isSelected ? SELECTED_SCALE : 1));
  const overhang = likeInCount > 1 || hiddenPinCount > 0 ? COUNT_OVERHANG : { x: 0, y: 0 };
  return {
    diameter,
    width: Math.max(layout.minTouchTarget, diameter + 2 * overhang.x),
    height: Math.round(diameter * ASPECT_RATIO) + overhang.y,
  };
}

export const PinGlyph = memo(function PinGlyph(props: PinGlyphProps): ReactElement {
  const { icon, owner, likeInCount, isSelected, hiddenPinCount } = props;
  const { colors } = useTheme();
  const { diameter, width, height } = measurePin(props);
  // A friend's pin has a white centre, so that colour is not the only signal.
  const isFriendPin = owner === 'friend';

  return (
    <View collapsable={false} style={[styles.bounds, { width, height }]}>
      <View>
        <Svg width={diameter} height={Math.round(diameter * ASPECT_RATIO)} viewBox="0 0 40 50">
          <Ellipse cx={20} cy={47.5} rx={7} ry={2.5} fill={colors.scrim} opacity={0.35} />
          <Path d={OUTLINE_PATH} fill="none" stroke={colors.scrim} strokeWidth={4} opacity={0.2} />
          <Path
            d={OUTLINE_PATH}
            fill={isFriendPin ? colors.friendMarker : colors.ownMarker}
            stroke={isSelected ? colors.textHeading : colors.onArtwork}
            strokeWidth={2.5}
          />
          {isFriendPin && <Circle cx={20} cy={20} r={12.5} fill={colors.onArtwork} />}
        </Svg>
        <View style={[styles.icon, { height: diameter }]}>
          <Icon
            name={parseIconName(icon)}
            size={Math.round(diameter * (isFriendPin ? 0.42 : 0.5))}
            color={isFriendPin ? 'friendMarker' : 'onArtwork'}
          />
        </View>
      </View>
      {likeInCount > 1 && (
        <View
          style={[
            styles.count,
            styles.likeInCount,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          <Icon name="heart" size={11} color="likeIn" />
          <AppText allowFontScaling={false} style={styles.countText}>
            {likeInCount}
          </AppText>
        </View>
      )}
      {hiddenPinCount > 0 && (
        <View
          style={[
            styles.count,
            styles.hiddenPinCount,
            { backgroundColor: colors.textHeading, borderColor: colors.surface },
          ]}
        >
          <AppText color="surface" allowFontScaling={false} style={styles.countText}>
            {`+${hiddenPinCount}`}
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bounds: { alignItems: 'center', justifyContent: 'flex-end' },
  icon: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
  count: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 5,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  likeInCount: { top: 0, right: 0 },
  hiddenPinCount: { bottom: '22%', right: 2 },
  countText: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 17 },
});

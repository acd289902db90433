import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getCategoryStyle, radii } from '@/theme';

import { Icon, parseIconName } from './Icon';
import { IconPattern } from './IconPattern';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

interface CategoryArtworkProps {
  category: { id: string; icon: string };
  style?: StyleProp<ViewStyle>;
  /** Drawn above the artwork, for example a photo with `StyleSheet.absoluteFill`. */
  children?: ReactNode;
}

function CategoryGradient({ category, style, children }: CategoryArtworkProps) {
  return (
    <LinearGradient
      colors={getCategoryStyle(category.id).gradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.gradient, style]}
    >
      {children}
    </LinearGradient>
  );
}

/** The cover of a place without a photo. `style` must give it a height. */
export function CategoryCover({
  category,
  emblemSize = 52,
  style,
  children,
}: CategoryArtworkProps & { emblemSize?: number }): ReactNode {
  const { gradient, patternIcons } = getCategoryStyle(category.id);
  const icon = parseIconName(category.icon);
  return (
    <CategoryGradient category={category} style={style}>
      <IconPattern icons={[icon, ...patternIcons]} />
      <View
        style={[
          styles.emblem,
          { width: emblemSize, height: emblemSize, backgroundColor: gradient[1] },
        ]}
      >
        <Icon name={icon} size={emblemSize * 0.54} color="onArtwork" />
      </View>
      {children}
    </CategoryGradient>
  );
}

export function CategoryTile({
  category,
  size = 64,
  style,
  children,
}: CategoryArtworkProps & { size?: number }): ReactNode {
  return (
    <CategoryGradient
      category={category}
      style={[{ width: size, height: size, borderRadius: size * 0.28 }, style]}
    >
      <Icon name={parseIconName(category.icon)} size={size * 0.46} color="onArtwork" />
      {children}
    </CategoryGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'rgba(255, 255, 255, 0.45)',
    borderRadius: radii.round,
  },
});

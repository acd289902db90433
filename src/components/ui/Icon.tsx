import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon. The enclosing control carries the accessible name. */
export function Icon({ name, size = 22, color = 'textSecondary', style }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}

/** Narrows an icon `name` received from the API, substituting a pin for an unknown one. */
export function parseIconName(name: string): IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name) ? (name as IconName) : 'map-marker';
}

import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Gradient } from './tokens';

type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface CategoryStyle {
  gradient: Gradient;
  /** Icons that accompany the category's own icon in its cover pattern. */
  patternIcons: readonly IconName[];
}

const DEFAULT_STYLE: CategoryStyle = {
  gradient: ['#7C8FA6', '#52657D'],
  patternIcons: ['heart', 'map-marker', 'star'],
};

const BUILT_IN_STYLES: Record<string, CategoryStyle> = {
  restaurant: { gradient: ['#F0764B', '#D9502E'], patternIcons: ['pizza', 'noodles', 'fish'] },
  cafe: {
    gradient: ['#C98B4E', '#9A5F2C'],
    patternIcons: ['food-croissant', 'cupcake', 'kettle'],
  },
  bar: { gradient: ['#8B6BE0', '#6243BF'], patternIcons: ['glass-mug', 'music', 'glass-wine'] },
  hotel: {
    gradient: ['#4A9BE0', '#2468C4'],
    patternIcons: ['key-variant', 'bag-suitcase', 'room-service'],
  },
  shop: { gradient: ['#E2669F', '#BF3B7B'], patternIcons: ['tag', 'tshirt-crew', 'gift'] },
  sight: { gradient: ['#35AE8A', '#17866A'], patternIcons: ['camera', 'pine-tree', 'binoculars'] },
};

/** Returns the style of a built-in `categoryId`, or the one shared by Other and custom categories. */
export function getCategoryStyle(categoryId: string): CategoryStyle {
  return BUILT_IN_STYLES[categoryId] ?? DEFAULT_STYLE;
}

import type { Category } from '@/api/types';

export const FALLBACK_CATEGORY_ID = 'other';

/** Stands in for the server's list until the first pull, so a place can be saved before it. */
export const BUILT_IN_CATEGORIES: readonly Category[] = [
  { id: 'restaurant', name: 'Restaurant', icon: 'silverware-fork-knife', ownerId: null },
  { id: 'bar', name: 'Bar', icon: 'glass-cocktail', ownerId: null },
  { id: 'cafe', name: 'Café', icon: 'coffee', ownerId: null },
  { id: 'hotel', name: 'Hotel', icon: 'bed', ownerId: null },
  { id: 'shop', name: 'Shop', icon: 'shopping', ownerId: null },
  { id: 'sight', name: 'Sight', icon: 'camera', ownerId: null },
  { id: FALLBACK_CATEGORY_ID, name: 'Other', icon: 'map-marker', ownerId: null },
];

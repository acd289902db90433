import type { Category } from '@/api/types';

const FALLBACK_CATEGORY: Category = {
  id: 'other',
  name: 'Other',
  icon: 'map-marker',
  ownerId: null,
};

export const FALLBACK_CATEGORY_ID = FALLBACK_CATEGORY.id;

/** The category list until the first pull, so that a place can be saved before it. */
export const BUILT_IN_CATEGORIES: readonly Category[] = [
  { id: 'restaurant', name: 'Restaurant', icon: 'silverware-fork-knife', ownerId: null },
  { id: 'bar', name: 'Bar', icon: 'glass-cocktail', ownerId: null },
  { id: 'cafe', name: 'Café', icon: 'coffee', ownerId: null },
  { id: 'hotel', name: 'Hotel', icon: 'bed', ownerId: null },
  { id: 'shop', name: 'Shop', icon: 'shopping', ownerId: null },
  { id: 'sight', name: 'Sight', icon: 'camera', ownerId: null },
  FALLBACK_CATEGORY,
];

/** A friend's custom category is missing until the pull that follows its place's arrival. */
export function getCategory(
  categoriesById: ReadonlyMap<string, Category>,
  categoryId: string,
): Category {
  return categoriesById.get(categoryId) ?? FALLBACK_CATEGORY;
}

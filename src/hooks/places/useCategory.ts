import type { Category } from '@/api/types';
import { useCategoriesById } from '@/store';

const FALLBACK_CATEGORY: Category = {
  id: 'other',
  name: 'Other',
  icon: 'map-marker',
  ownerId: null,
};

/** A friend's custom category is missing until the pull that follows its place's arrival. */
export function getCategory(
  categoriesById: ReadonlyMap<string, Category>,
  categoryId: string,
): Category {
  return categoriesById.get(categoryId) ?? FALLBACK_CATEGORY;
}

export function useCategory(categoryId: string): Category {
  return getCategory(useCategoriesById(), categoryId);
}

import type { Category } from '@/api/types';
import { getCategory } from '@/domain/categories';
import { useCategoriesById } from '@/store';

export function useCategory(categoryId: string): Category {
  return getCategory(useCategoriesById(), categoryId);
}

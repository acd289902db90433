import type { Category } from '@/api/types';
import type { IconName } from '@/components/ui';
import type { Draft } from '@/store';

export const DRAFT_KINDS: Record<Draft['operation']['type'], { label: string; icon: IconName }> = {
  createPlace: { label: 'New place', icon: 'map-marker-plus-outline' },
  editPlace: { label: 'Edit', icon: 'pencil-outline' },
  uploadPhoto: { label: 'Photo', icon: 'image-outline' },
};

/** Lists what the user entered, so that it can be read and copied before a discard. */
export function listDraftFields(
  { operation }: Draft,
  categoriesById: ReadonlyMap<string, Category>,
): { label: string; text: string }[] {
  if (operation.type === 'uploadPhoto') return [];
  const { fields } = operation;
  const isEdit = operation.type === 'editPlace';
  const hasMovedPin = isEdit && (fields.lat !== undefined || fields.lng !== undefined);
  const valuesByLabel = {
    Name: isEdit ? fields.name : undefined,
    Category: fields.categoryId && categoriesById.get(fields.categoryId)?.name,
    Note: isEdit ? undefined : operation.likeInNote,
    Pin: hasMovedPin ? 'Moved' : undefined,
    Address: fields.address,
    City: fields.city,
    Phone: fields.phone,
    Website: fields.website,
    Tags: fields.tags?.join(', '),
    'Private notes': fields.notes,
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) => {
    if (value) return [{ label, text: value }];
    return isEdit && value !== undefined ? [{ label, text: 'Removed' }] : [];
  });
}

export function describeDiscard({ operation, heldCount }: Draft): string {
  if (operation.type === 'uploadPhoto') return 'The photo won’t be added to the place.';
  if (operation.type === 'createPlace') {
    return 'The place and everything you added to it will be lost.';
  }
  return heldCount > 0
    ? 'The place stays as it was. The photos and shares that wait for this edit will be sent without it.'
    : 'The place stays as it was.';
}

import type { PlaceFields } from '@/sync/operations';

import type { PlaceFormValues } from './values';

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The fields of `current` that differ. Sending only these keeps another device's other edits. */
export function getChangedFields(initial: PlaceFields, current: PlaceFields): Partial<PlaceFields> {
  const changes: Partial<PlaceFields> = Object.fromEntries(
    Object.entries(current).filter(
      ([name, value]) => !isEqual(value, initial[name as keyof PlaceFields]),
    ),
  );
  const hasMoved = 'lat' in changes || 'lng' in changes;
  return hasMoved ? { ...changes, lat: current.lat, lng: current.lng } : changes;
}

/** Omits what the form fills in by itself: the device's position and the geocoded address. */
function listUserInput(values: PlaceFormValues): unknown[] {
  return [
    values.name,
    values.categoryId,
    values.likeInNote,
    values.isPinAtDevice ? null : values.position,
    values.isAddressTyped && values.address,
    values.isCityTyped && values.city,
    values.providerRef,
    values.phone,
    values.website,
    values.notes,
    values.tags,
    values.tagInput,
    values.photoEdits,
    values.shareSelection,
  ];
}

export function hasUserChanges(initial: PlaceFormValues, current: PlaceFormValues): boolean {
  return !isEqual(listUserInput(initial), listUserInput(current));
}

/** Whether `values` holds anything that picking a provider result could not fill in again. */
export function hasPersonalInput(values: PlaceFormValues): boolean {
  const { likeInNote, notes, tagInput, tags, photoEdits } = values;
  return [likeInNote, notes, tagInput, tags, photoEdits.addedUris].some(({ length }) => length > 0);
}

export const MAX_PHOTO_COUNT = 6;

/** Edits rather than a list, so a photo that another device adds meanwhile is left alone. */
export interface PhotoEdits {
  addedUris: string[];
  removedIds: string[];
  /** The `key` of the photo that the user chose as the cover. */
  coverKey: string | null;
}

export interface FormPhoto {
  /** The URI of a new photo, or the id of one that the place already has. */
  key: string;
  isNew: boolean;
}

export const NO_PHOTO_EDITS: PhotoEdits = { addedUris: [], removedIds: [], coverKey: null };

/** The photos that the place has once `edits` are saved, cover first. */
export function listFormPhotos(photoIds: readonly string[], edits: PhotoEdits): FormPhoto[] {
  const photos = [
    ...photoIds
      .filter((id) => !edits.removedIds.includes(id))
      .map((key) => ({ key, isNew: false })),
    ...edits.addedUris.map((key) => ({ key, isNew: true })),
  ];
  return [
    ...photos.filter(({ key }) => key === edits.coverKey),
    ...photos.filter(({ key }) => key !== edits.coverKey),
  ];
}

export function removeFormPhoto(edits: PhotoEdits, { key, isNew }: FormPhoto): PhotoEdits {
  return {
    addedUris: edits.addedUris.filter((uri) => uri !== key),
    removedIds: isNew ? edits.removedIds : [...edits.removedIds, key],
    coverKey: edits.coverKey === key ? null : edits.coverKey,
  };
}

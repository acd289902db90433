import { useWatch } from 'react-hook-form';

import type { Place } from '@/api/types';
import {
  type FormPhoto,
  listFormPhotos,
  MAX_PHOTO_COUNT,
  type PhotoEdits,
  removeFormPhoto,
} from '@/domain/placeForm/photos';
import { type PhotoProblem, usePhotoChooser } from '@/hooks/usePhotoChooser';
import type { PhotoSource } from '@/services/photoPicker';
import { usePhotoUploads } from '@/store';
import type { PhotoUpload } from '@/store/photoHooks';

import type { PlaceFormMethods } from './usePlaceForm';

export interface FormPhotoWithUpload extends FormPhoto {
  /** Defined for a saved photo that the server does not have yet. */
  upload: PhotoUpload | undefined;
}

export interface FormPhotos {
  /** Cover first, failed uploads last. */
  photos: FormPhotoWithUpload[];
  isPreparing: boolean;
  problem: PhotoProblem | null;
  addPhotos: (source: PhotoSource) => Promise<void>;
  removePhoto: (photo: FormPhoto) => void;
  setCover: (photo: FormPhoto) => void;
}

/** The photos of `place` with the form's edits applied. Nothing is written until Save. */
export function useFormPhotos(form: PlaceFormMethods, place: Place | undefined): FormPhotos {
  const edits = useWatch({ control: form.control, name: 'photoEdits' });
  const uploads = usePhotoUploads(place?.id);
  const { choosePhotos, isPreparing, problem } = usePhotoChooser();

  const failedPhotos = uploads
    .filter(({ photoId, status }) => status === 'failed' && !edits.removedIds.includes(photoId))
    .map(({ photoId }) => ({ key: photoId, isNew: false }));
  const photos = [...listFormPhotos(place?.photoIds ?? [], edits), ...failedPhotos].map(
    (photo) => ({ ...photo, upload: uploads.find(({ photoId }) => photoId === photo.key) }),
  );

  function updateEdits(update: (current: PhotoEdits) => PhotoEdits): void {
    form.setValue('photoEdits', update(form.getValues('photoEdits')));
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    const chosenPhotos = await choosePhotos(source, MAX_PHOTO_COUNT - photos.length);
    updateEdits((current) => ({
      ...current,
      addedUris: [...new Set([...current.addedUris, ...chosenPhotos.map(({ uri }) => uri)])],
    }));
  }

  return {
    photos,
    isPreparing,
    problem,
    addPhotos,
    removePhoto: (photo) => updateEdits((current) => removeFormPhoto(current, photo)),
    setCover: ({ key }) => updateEdits((current) => ({ ...current, coverKey: key })),
  };
}

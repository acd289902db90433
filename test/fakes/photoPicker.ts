import type { PhotoPicker } from '@/services/photoPicker';

/** `preparePhoto` rejects this URI. */
export const UNREADABLE_IMAGE_URI = 'file:///unreadable.jpg';

interface FakePhotoPickerOptions {
  /** What the user picks each time. An empty list is a cancellation. */
  uris?: string[];
  isCameraAllowed?: boolean;
}

export function createFakePhotoPicker({
  uris = ['file:///photo.jpg'],
  isCameraAllowed = true,
}: FakePhotoPickerOptions = {}): PhotoPicker {
  return {
    async pickImages(source) {
      if (source === 'camera' && !isCameraAllowed) return { status: 'permissionDenied' };
      return { status: 'picked', uris };
    },
    async preparePhoto(uri) {
      if (uri === UNREADABLE_IMAGE_URI) throw new Error(`Cannot decode ${uri}`);
      return { uri, width: 1200, height: 1600 };
    },
  };
}

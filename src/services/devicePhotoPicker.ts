import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PickResult } from '@/services/photoPicker';

const MAX_SIDE_PIXELS = 1600;
/** At this quality, even 1600 by 1600 pixels of noise encode to less than the 5 MB limit. */
const JPEG_QUALITY = 0.8;

function parsePickerResult({ assets }: ImagePicker.ImagePickerResult): PickResult {
  return { status: 'picked', uris: assets?.map(({ uri }) => uri) ?? [] };
}

export const devicePhotoPicker: PhotoPicker = {
  async pickImages(source, selectionLimit) {
    if (source === 'gallery') {
      // The system gallery runs outside the app and needs no permission.
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
      });
      return parsePickerResult(result);
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'permissionDenied' };
    return parsePickerResult(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  // Decoding applies the EXIF orientation and reads HEIC; encoding writes no metadata.
  async preparePhoto(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    // The picker's own width and height can be those from before the rotation.
    let image = await context.renderAsync();
    try {
      const { width, height } = image;
      if (Math.max(width, height) > MAX_SIDE_PIXELS) {
        context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
        image.release();
        image = await context.renderAsync();
      }
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri: saved.uri, width: saved.width, height: saved.height };
    } finally {
      image.release();
      context.release();
    }
  },
};

import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { PhotoKey, PhotoStorage } from './syncServices.types';

// Paths are derived on each call, because iOS moves the app's container when the app updates.
function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'queued-photos', userId);
}

function getPhotoFile({ userId, photoId }: PhotoKey): File {
  return new File(getUserDirectory(userId), `${photoId}.jpg`);
}

export const photoStorage: PhotoStorage = {
  async savePhoto(key, sourceUri) {
    getUserDirectory(key.userId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(getPhotoFile(key));
  },
  async getUri(key) {
    const file = getPhotoFile(key);
    return file.exists ? file.uri : null;
  },
  uploadPhoto: (key, { url, headers, signal, onProgress }) =>
    getPhotoFile(key).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      // A background session waits for a connection without failing; the outbox does the retrying.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  async removePhoto(key) {
    const file = getPhotoFile(key);
    if (file.exists) file.delete();
  },
  async removeUserPhotos(userId) {
    const directory = getUserDirectory(userId);
    if (directory.exists) directory.delete();
  },
};

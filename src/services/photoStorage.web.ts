import * as idb from 'idb-keyval';

import type { PhotoKey, PhotoStorage } from './syncServices.types';

const store = idb.createStore('pinfolk-queued-photos', 'photos');
const objectUrls = new Map<string, string>();

function formatKey({ userId, photoId }: PhotoKey): string {
  return `${userId}:${photoId}`;
}

/** Photos are stored as buffers, because Safari's private mode cannot store a Blob. */
async function readPhoto(key: PhotoKey): Promise<Blob | null> {
  const buffer = await idb.get<ArrayBuffer>(formatKey(key), store);
  return buffer ? new Blob([buffer], { type: 'image/jpeg' }) : null;
}

async function removePhotos(storageKeys: string[]): Promise<void> {
  await idb.delMany(storageKeys, store);
  for (const storageKey of storageKeys) {
    const objectUrl = objectUrls.get(storageKey);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(storageKey);
  }
}

export const photoStorage: PhotoStorage = {
  async savePhoto(key, sourceUri) {
    const response = await fetch(sourceUri);
    await idb.set(formatKey(key), await response.arrayBuffer(), store);
  },
  async getUri(key) {
    const photo = await readPhoto(key);
    if (!photo) return null;
    const objectUrl = objectUrls.get(formatKey(key)) ?? URL.createObjectURL(photo);
    objectUrls.set(formatKey(key), objectUrl);
    return objectUrl;
  },
  async uploadPhoto(key, { url, headers, signal, onProgress }) {
    const photo = await readPhoto(key);
    if (!photo) throw new Error(`No stored photo has photoId ${key.photoId}`);
    signal.throwIfAborted();
    const form = new FormData();
    form.append('file', photo, `${key.photoId}.jpg`);

    // XMLHttpRequest, because `fetch` reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`PUT ${url} got no response`));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
  removePhoto: (key) => removePhotos([formatKey(key)]),
  async removeUserPhotos(userId) {
    const storageKeys = await idb.keys<string>(store);
    await removePhotos(storageKeys.filter((storageKey) => storageKey.startsWith(`${userId}:`)));
  },
};

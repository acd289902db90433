import type {
  Credentials,
  KeyValuePair,
  KeyValueStorage,
  PhotoKey,
  PhotoStorage,
  PhotoUploadRequest,
  TokenStorage,
} from '@/services/syncServices.types';

import type { FakeNetwork } from './network';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The keys of every successful write, oldest first. */
  readonly writtenKeys: string[] = [];
  isFull = false;

  async getKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async setMany(pairs: KeyValuePair[]) {
    if (this.isFull) throw new Error('database or disk is full');
    for (const [key, value] of pairs) {
      this.values.set(key, value);
      this.writtenKeys.push(key);
    }
  }

  async removeMany(keys: string[]) {
    for (const key of keys) this.values.delete(key);
  }
}

export class FakeTokenStorage implements TokenStorage {
  credentials: Credentials | null = null;
  signedOutTokens: string[] = [];

  async readCredentials() {
    return this.credentials;
  }

  async writeCredentials(credentials: Credentials) {
    this.credentials = credentials;
  }

  async clearCredentials() {
    this.credentials = null;
  }

  async readSignedOutTokens() {
    return this.signedOutTokens;
  }

  async writeSignedOutTokens(tokens: string[]) {
    this.signedOutTokens = tokens;
  }
}

/** An 8 by 8 pixel JPEG, uploaded in place of any photo whose URI is not a data URI. */
const PLACEHOLDER_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

export class FakePhotoStorage implements PhotoStorage {
  /** The source URI of each stored photo, by `userId/photoId`. */
  readonly uris = new Map<string, string>();

  constructor(private readonly network: FakeNetwork) {}

  async savePhoto({ userId, photoId }: PhotoKey, sourceUri: string) {
    this.uris.set(`${userId}/${photoId}`, sourceUri);
  }

  async getUri({ userId, photoId }: PhotoKey) {
    return this.uris.get(`${userId}/${photoId}`) ?? null;
  }

  async uploadPhoto(key: PhotoKey, { url, headers, signal, onProgress }: PhotoUploadRequest) {
    const base64 = (await this.getUri(key))?.match(/^data:.*;base64,(.*)$/)?.[1];
    const boundary = 'photo-boundary';
    // Encoded directly, because React Native's FormData replaces Node's under the Jest presets.
    const body = Buffer.concat([
      Buffer.from(`--${boundary}\r\n`),
      Buffer.from('Content-Disposition: form-data; name="file"; filename="photo.jpg"\r\n'),
      Buffer.from('Content-Type: image/jpeg\r\n\r\n'),
      base64 === undefined ? PLACEHOLDER_JPEG : Buffer.from(base64, 'base64'),
      Buffer.from(`\r\n--${boundary}--\r\n`),
    ]);
    const request = new Request(url, {
      method: 'PUT',
      headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      body,
    });
    if (this.network.isOnline) onProgress(0.5);
    const response = await this.network.fetch(request, { signal });
    return { status: response.status, body: await response.text() };
  }

  async removePhoto({ userId, photoId }: PhotoKey) {
    this.uris.delete(`${userId}/${photoId}`);
  }

  async removeUserPhotos(userId: string) {
    for (const key of this.uris.keys()) {
      if (key.startsWith(`${userId}/`)) this.uris.delete(key);
    }
  }
}

import type { FetchRequest } from '@/api/client';

export type Unsubscribe = () => void;
export type KeyValuePair = [key: string, value: string];

/** Calls take effect in the order in which they are made. */
export interface KeyValueStorage {
  getKeys(): Promise<readonly string[]>;
  /** Returns the values in the order of `keys`, with null for a missing key. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  /** Rejects when the storage is full. */
  setMany(pairs: KeyValuePair[]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Credentials {
  token: string;
  userId: string;
}

export interface TokenStorage {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
  /** The tokens of signed-out sessions that the server has not yet been told to end. */
  readSignedOutTokens(): Promise<string[]>;
  writeSignedOutTokens(tokens: string[]): Promise<void>;
}

export interface PhotoKey {
  userId: string;
  photoId: string;
}

export interface PhotoUploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Holds queued photos where the system does not evict them, as it may a picker's files. */
export interface PhotoStorage {
  savePhoto(key: PhotoKey, sourceUri: string): Promise<void>;
  /** Returns null when no photo is stored under `key`. */
  getUri(key: PhotoKey): Promise<string | null>;
  /** Sends the photo as the multipart field `file` of a PUT. Rejects when no response arrives. */
  uploadPhoto(
    key: PhotoKey,
    request: PhotoUploadRequest,
  ): Promise<{ status: number; body: string }>;
  removePhoto(key: PhotoKey): Promise<void>;
  removeUserPhotos(userId: string): Promise<void>;
}

export type TabMessage =
  { type: 'outboxChanged' } | { type: 'sessionChanged' } | { type: 'signedOut'; userId: string };

/** Coordinates the app instances that share one storage: browser tabs, or the one phone app. */
export interface TabCoordinator {
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Delivers `message` to every other instance. */
  broadcastMessage(message: TabMessage): void;
  subscribeToMessages(listener: (message: TabMessage) => void): Unsubscribe;
}

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

export interface SyncServices {
  apiUrl: string;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  photoStorage: PhotoStorage;
  tabCoordinator: TabCoordinator;
  clearImageCache(): Promise<void>;
  fetch: FetchRequest;
  openSocket(url: string): Socket;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the device clock, which may be wrong, in milliseconds since the epoch. */
  getCurrentTime(): number;
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: () => void): Unsubscribe;
}

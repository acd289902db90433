import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { createAuthorizationHeader } from '@/api/client';

import type * as Native from './imageCache';
import { clearImages, readImage, writeImage } from './imageStorage.web';

interface MemoryEntry {
  objectUrl: string | null;
  isLoading: boolean;
  listeners: Set<() => void>;
}

const MAX_MEMORY_ENTRY_COUNT = 300;

/** By URL, least recently used first. A recycled row finds its avatars here, with no storage read. */
const memoryEntries = new Map<string, MemoryEntry>();

/** Aborted by `clearImageCache`, so that a download in flight cannot repopulate the store. */
let downloadController = new AbortController();

async function loadImageBlob(url: string, token: string): Promise<Blob> {
  const { signal } = downloadController;
  const cachedBlob = await readImage(url);
  if (cachedBlob) return cachedBlob;

  // `no-store` keeps private images out of the HTTP cache, which sign-out cannot clear.
  const response = await fetch(url, {
    headers: createAuthorizationHeader(token),
    cache: 'no-store',
    signal,
  });
  if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
  const blob = await response.blob();
  // A full store only costs offline availability, so the write's failure is ignored.
  if (!signal.aborted) void Promise.allSettled([writeImage(url, blob)]);
  return blob;
}

async function loadEntry(entry: MemoryEntry, url: string, token: string): Promise<void> {
  if (entry.objectUrl || entry.isLoading) return;
  entry.isLoading = true;
  const blob = await loadImageBlob(url, token).catch(() => null);
  entry.isLoading = false;
  if (!blob || memoryEntries.get(url) !== entry) return;
  entry.objectUrl = URL.createObjectURL(blob);
  for (const listener of entry.listeners) listener();
}

function deleteEntry(url: string, { objectUrl }: MemoryEntry): void {
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  memoryEntries.delete(url);
}

function evictUnusedEntries(): void {
  for (const [url, entry] of memoryEntries) {
    if (memoryEntries.size <= MAX_MEMORY_ENTRY_COUNT) return;
    if (entry.listeners.size === 0) deleteEntry(url, entry);
  }
}

/** Loads the image at `url`, and after a failure again whenever the browser goes online. */
function subscribeToImage(url: string, token: string, listener: () => void): () => void {
  const entry = memoryEntries.get(url) ?? {
    objectUrl: null,
    isLoading: false,
    listeners: new Set(),
  };
  entry.listeners.add(listener);
  memoryEntries.delete(url);
  memoryEntries.set(url, entry);
  evictUnusedEntries();

  const loadImage = () => void loadEntry(entry, url, token);
  loadImage();
  window.addEventListener('online', loadImage);
  return () => {
    entry.listeners.delete(listener);
    window.removeEventListener('online', loadImage);
  };
}

export const useCachedImageSource: typeof Native.useCachedImageSource = (url, token) => {
  const subscribe = useCallback(
    (listener: () => void) => subscribeToImage(url, token, listener),
    [url, token],
  );
  const uri = useSyncExternalStore(subscribe, () => memoryEntries.get(url)?.objectUrl);
  return useMemo(() => (uri ? { uri } : null), [uri]);
};

export const clearImageCache: typeof Native.clearImageCache = async () => {
  downloadController.abort();
  downloadController = new AbortController();
  for (const [url, entry] of memoryEntries) deleteEntry(url, entry);
  await clearImages();
};

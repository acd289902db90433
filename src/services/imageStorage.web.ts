/** Keeps downloaded images in IndexedDB, for offline use, up to a total size. */
import * as idb from 'idb-keyval';

interface ImageUsage {
  byteCount: number;
  lastUsedTimeMs: number;
}

const MAX_BYTE_COUNT = 200_000_000;
/** An eviction reads every `ImageUsage`, so it runs once for this many written bytes. */
const EVICTION_INTERVAL_BYTES = 5_000_000;

const blobStore = idb.createStore('pinfolk-images', 'blobs');
// Separate from the blobs, so that recording a use does not rewrite the image.
const usageStore = idb.createStore('pinfolk-image-usage', 'values');

/** Starts at 0, so that the first write after each page load evicts. */
let bytesUntilEviction = 0;

function recordUsage(url: string, { size }: Blob): Promise<void> {
  const usage: ImageUsage = { byteCount: size, lastUsedTimeMs: Date.now() };
  return idb.set(url, usage, usageStore);
}

async function evictLeastRecentlyUsed(): Promise<void> {
  const usages = await idb.entries<string, ImageUsage>(usageStore);
  usages.sort(([, left], [, right]) => right.lastUsedTimeMs - left.lastUsedTimeMs);
  const evictedUrls: string[] = [];
  let totalByteCount = 0;
  for (const [url, { byteCount }] of usages) {
    totalByteCount += byteCount;
    if (totalByteCount > MAX_BYTE_COUNT) evictedUrls.push(url);
  }
  await idb.delMany(evictedUrls, blobStore);
  await idb.delMany(evictedUrls, usageStore);
}

export async function readImage(url: string): Promise<Blob | undefined> {
  const blob = await idb.get<Blob>(url, blobStore);
  if (blob) await Promise.allSettled([recordUsage(url, blob)]);
  return blob;
}

/** Rejects when the browser's storage is full. */
export async function writeImage(url: string, blob: Blob): Promise<void> {
  await Promise.all([recordUsage(url, blob), idb.set(url, blob, blobStore)]);
  bytesUntilEviction -= blob.size;
  if (bytesUntilEviction > 0) return;
  bytesUntilEviction = EVICTION_INTERVAL_BYTES;
  await evictLeastRecentlyUsed();
}

export async function clearImages(): Promise<void> {
  await Promise.all([idb.clear(blobStore), idb.clear(usageStore)]);
}

import { clear, createStore, get, set } from 'idb-keyval';
import { useEffect, useState } from 'react';

import { createAuthorizationHeader } from '@/api/client';

import type * as Native from './imageCache';

const blobStore = createStore('pinfolk-images', 'blobs');

/** Aborted by `clearImageCache`, so that a download in flight cannot repopulate the store. */
let downloadController = new AbortController();

async function loadImageBlob(url: string, token: string): Promise<Blob> {
  const { signal } = downloadController;
  const cachedBlob = await get<Blob>(url, blobStore);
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
  if (!signal.aborted) set(url, blob, blobStore).catch(() => undefined);
  return blob;
}

export const useCachedImageSource: typeof Native.useCachedImageSource = (url, token) => {
  const [loadedImage, setLoadedImage] = useState<{ url: string; objectUrl: string } | null>(null);

  useEffect(() => {
    let isActive = true;
    let objectUrl: string | undefined;

    function loadImage(): void {
      loadImageBlob(url, token).then(
        (blob) => {
          if (!isActive) return;
          objectUrl = URL.createObjectURL(blob);
          setLoadedImage({ url, objectUrl });
        },
        () => {
          if (isActive) window.addEventListener('online', loadImage, { once: true });
        },
      );
    }

    loadImage();
    return () => {
      isActive = false;
      window.removeEventListener('online', loadImage);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      setLoadedImage(null);
    };
  }, [url, token]);

  return loadedImage?.url === url ? { uri: loadedImage.objectUrl } : null;
};

export const clearImageCache: typeof Native.clearImageCache = async () => {
  downloadController.abort();
  downloadController = new AbortController();
  await clear(blobStore);
};

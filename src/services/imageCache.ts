import { Image, type ImageSource } from 'expo-image';

import { createAuthorizationHeader } from '@/api/client';

/**
 * Returns the `expo-image` source for `url`, or null while it is loading or unavailable.
 * The native cache is keyed by `url`, so a cached image survives a change of `token`.
 */
export function useCachedImageSource(url: string, token: string): ImageSource | null {
  return { uri: url, headers: createAuthorizationHeader(token), cacheKey: url };
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

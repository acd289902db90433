import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { AuthenticatedImage } from '@/components/ui';
import { useIsPhotoQueued, useLocalPhotoUri } from '@/store';

interface PlacePhotoProps extends Omit<ImageProps, 'source'> {
  photoId: string;
  size?: 'thumbnail' | 'full';
}

/** Shows the device's copy of `photoId` while its upload is queued, and the server's afterwards. */
export function PlacePhoto({
  photoId,
  size = 'thumbnail',
  ...imageProps
}: PlacePhotoProps): ReactNode {
  const localUri = useLocalPhotoUri(photoId);
  const isQueued = useIsPhotoQueued(photoId);
  if (!isQueued) {
    return <AuthenticatedImage {...imageProps} path={`/photos/${photoId}?size=${size}`} />;
  }
  return <Image accessibilityLabel="" recyclingKey={photoId} {...imageProps} source={localUri} />;
}

import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PlacePhoto } from '@/components/places/PlacePhoto';

interface ProgressivePhotoProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling'> {
  photoId: string;
}

/** Fills its parent. The thumbnail, which lists have cached, shows until the full size loads. */
export function ProgressivePhoto(props: ProgressivePhotoProps): ReactNode {
  return (
    <>
      <PlacePhoto {...props} style={StyleSheet.absoluteFill} />
      <PlacePhoto {...props} size="full" style={StyleSheet.absoluteFill} />
    </>
  );
}

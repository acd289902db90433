import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CategoryCover, CategoryTile } from '@/components/ui';
import { useCategory } from '@/hooks/places/useCategory';

import { PlacePhoto } from './PlacePhoto';

interface PlaceArtworkProps {
  categoryId: string;
  /** The category's artwork shows when this is null, and until the photo has loaded. */
  photoId: string | null;
  style?: StyleProp<ViewStyle>;
}

/** `style` must give the cover a height. */
export function PlaceCover({ categoryId, photoId, style }: PlaceArtworkProps): ReactNode {
  const category = useCategory(categoryId);
  return (
    <CategoryCover category={category} style={style}>
      {photoId !== null && <PlacePhoto photoId={photoId} style={StyleSheet.absoluteFill} />}
    </CategoryCover>
  );
}

export function PlaceThumbnail({
  categoryId,
  photoId,
  size,
  style,
}: PlaceArtworkProps & { size?: number }): ReactNode {
  const category = useCategory(categoryId);
  return (
    <CategoryTile category={category} size={size} style={style}>
      {photoId !== null && <PlacePhoto photoId={photoId} style={StyleSheet.absoluteFill} />}
    </CategoryTile>
  );
}

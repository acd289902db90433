import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PhotoProblemBanner } from '@/components/photos/PhotoProblemBanner';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { CategoryCover, Chip, parseIconName } from '@/components/ui';
import { FALLBACK_CATEGORY_ID } from '@/domain/categories';
import { MAX_PHOTO_COUNT } from '@/domain/placeForm/photos';
import type { PlaceFormValues } from '@/domain/placeForm/values';
import type { FormPhotos } from '@/hooks/placeForm/useFormPhotos';
import { useCategory } from '@/hooks/places/useCategory';
import { radii, spacing, useIsLargeText } from '@/theme';

import { CategorySheet } from './CategorySheet';
import { PhotoStrip } from './PhotoStrip';
import { FormPhotoImage } from './PhotoTile';

/** Previews the place's cover, and changes the two things that make it: category and photos. */
export function CoverEditor(formPhotos: FormPhotos): ReactNode {
  const { photos, isPreparing, problem, addPhotos } = formPhotos;
  const { field } = useController<PlaceFormValues, 'categoryId'>({ name: 'categoryId' });
  const category = useCategory(field.value ?? FALLBACK_CATEGORY_ID);
  const [visibleSheet, setVisibleSheet] = useState<'category' | 'photoSource' | null>(null);
  const isLargeText = useIsLargeText();
  const coverPhoto = photos.find(({ upload }) => upload?.status !== 'failed');
  const closeSheet = () => setVisibleSheet(null);

  return (
    <View style={styles.editor}>
      <View style={[styles.cover, isLargeText && styles.largeTextCover]}>
        <CategoryCover
          category={category}
          emblemSize={48}
          style={[styles.artwork, isLargeText && styles.largeTextArtwork]}
        >
          {coverPhoto && <FormPhotoImage photo={coverPhoto} />}
        </CategoryCover>
        <View style={styles.actions}>
          <Chip
            label={field.value ? category.name : 'Category'}
            aria-label={`Category: ${field.value ? category.name : 'not chosen'}`}
            icon={field.value ? parseIconName(category.icon) : 'shape-outline'}
            trailingIcon="chevron-down"
            onPress={() => setVisibleSheet('category')}
          />
          {photos.length < MAX_PHOTO_COUNT && !isPreparing && (
            <Chip
              label="Photos"
              aria-label="Add photos"
              icon="camera-plus-outline"
              onPress={() => setVisibleSheet('photoSource')}
            />
          )}
        </View>
      </View>
      <PhotoStrip {...formPhotos} />
      <PhotoProblemBanner problem={problem} />
      <CategorySheet
        isOpen={visibleSheet === 'category'}
        onClose={closeSheet}
        selectedId={field.value}
        onSelect={field.onChange}
      />
      <PhotoSourceSheet
        isOpen={visibleSheet === 'photoSource'}
        onClose={closeSheet}
        title="Add photos"
        onSelect={addPhotos}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  cover: {
    minHeight: 140,
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  // The padding lifts the emblem clear of the chips.
  artwork: { position: 'absolute', inset: 0, paddingBottom: 36 },
  // Large text can put the chips on two rows.
  largeTextCover: { minHeight: 184 },
  largeTextArtwork: { paddingBottom: 88 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
});

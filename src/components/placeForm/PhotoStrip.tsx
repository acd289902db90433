import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, ChipRow, ListRow, Sheet } from '@/components/ui';
import { MAX_PHOTO_COUNT } from '@/domain/placeForm/photos';
import type { FormPhotos, FormPhotoWithUpload } from '@/hooks/placeForm/useFormPhotos';
import { useActions } from '@/store';
import { radii, spacing, useTheme } from '@/theme';

import { FormPhotoImage, PhotoTile, PreparingTile } from './PhotoTile';

function hasFailed({ upload }: FormPhotoWithUpload): boolean {
  return upload?.status === 'failed';
}

/** The place's photos. Each opens a sheet that makes it the cover, retries it or removes it. */
export function PhotoStrip({ photos, isPreparing, removePhoto, setCover }: FormPhotos): ReactNode {
  const { colors } = useTheme();
  const { retryPhoto } = useActions();
  // The selection outlives `isOpen`, so the sheet keeps its content while it slides out.
  const [selection, setSelection] = useState<{ photo: FormPhotoWithUpload; index: number }>();
  const [isOpen, setIsOpen] = useState(false);
  const failedPhoto = photos.find(hasFailed);

  function runAndCloseSheet(action: () => void): void {
    action();
    setIsOpen(false);
  }

  return (
    <>
      {(photos.length > 0 || isPreparing) && (
        <View style={styles.strip}>
          <ChipRow>
            {photos.map((photo, index) => (
              <PhotoTile
                key={photo.key}
                photo={photo}
                name={`Photo ${index + 1}`}
                isCover={index === 0 && !hasFailed(photo)}
                onPress={() => {
                  setSelection({ photo, index });
                  setIsOpen(true);
                }}
              />
            ))}
            {isPreparing && <PreparingTile />}
          </ChipRow>
          <AppText variant="caption" color="textSecondary">
            {isPreparing
              ? 'Preparing photos…'
              : `${photos.length} of ${MAX_PHOTO_COUNT}. Tap one to remove it or make it the cover.`}
          </AppText>
        </View>
      )}
      {failedPhoto?.upload?.errorMessage ? (
        <Banner
          variant="error"
          title="A photo didn’t upload"
          message={failedPhoto.upload.errorMessage}
          action={{ label: 'Try again', onPress: () => void retryPhoto(failedPhoto.key) }}
        />
      ) : null}
      {selection && (
        <Sheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          title={`Photo ${selection.index + 1}`}
        >
          <View style={[styles.preview, { backgroundColor: colors.skeleton }]}>
            <FormPhotoImage photo={selection.photo} />
          </View>
          <View>
            {hasFailed(selection.photo) && (
              <ListRow
                icon="refresh"
                title="Upload again"
                trailing={null}
                onPress={() => runAndCloseSheet(() => retryPhoto(selection.photo.key))}
              />
            )}
            {!hasFailed(selection.photo) && selection.index > 0 && (
              <ListRow
                icon="star-outline"
                title="Use as cover"
                trailing={null}
                onPress={() => runAndCloseSheet(() => setCover(selection.photo))}
              />
            )}
            <ListRow
              icon="trash-can-outline"
              title="Remove photo"
              isDestructive
              trailing={null}
              onPress={() => runAndCloseSheet(() => removePhoto(selection.photo))}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 6, marginBottom: -spacing.xs },
  preview: { height: 220, borderRadius: radii.tile, overflow: 'hidden' },
});

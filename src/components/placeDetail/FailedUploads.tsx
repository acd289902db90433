import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/api/types';
import { PlaceThumbnail } from '@/components/places/PlaceCover';
import { AppText, Button, useConfirm } from '@/components/ui';
import { useActions, usePhotoUploads } from '@/store';
import { radii, spacing, useTheme } from '@/theme';

/** One card for each photo of the viewer's `place` that the server refused. */
export function FailedUploads({ place }: { place: Place }): ReactNode {
  const { colors } = useTheme();
  const { retryPhoto, removePhoto } = useActions();
  const confirm = useConfirm();
  const failedUploads = usePhotoUploads(place.id).filter(({ status }) => status === 'failed');

  async function confirmRemoval(photoId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      confirmLabel: 'Remove photo',
      isDestructive: true,
    });
    if (isConfirmed) await removePhoto(place.id, photoId);
  }

  return failedUploads.map(({ photoId, errorMessage }) => (
    <View key={photoId} style={[styles.card, { backgroundColor: colors.errorContainer }]}>
      <View style={styles.row}>
        <PlaceThumbnail categoryId={place.categoryId} photoId={photoId} size={48} />
        <View accessible role="alert" style={styles.text}>
          <AppText variant="bodyStrong" color="error">
            This photo wasn’t uploaded
          </AppText>
          <AppText variant="caption" color="error">
            {errorMessage}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="destructiveText"
          size="small"
          label="Remove"
          onPress={() => confirmRemoval(photoId)}
        />
        <Button
          variant="neutral"
          size="small"
          label="Try again"
          onPress={() => retryPhoto(photoId)}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.tile },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PlacePhoto } from '@/components/places/PlacePhoto';
import { AppText, Icon, Touchable } from '@/components/ui';
import type { FormPhoto } from '@/domain/placeForm/photos';
import type { FormPhotoWithUpload } from '@/hooks/placeForm/useFormPhotos';
import type { PhotoUpload } from '@/store/photoHooks';
import { radii, spacing, useTheme } from '@/theme';

const TILE_SIZE = 72;

/** Fills its parent with a newly picked or an already saved photo. */
export function FormPhotoImage({ photo }: { photo: FormPhoto }): ReactNode {
  return photo.isNew ? (
    <Image accessibilityLabel="" source={{ uri: photo.key }} style={StyleSheet.absoluteFill} />
  ) : (
    <PlacePhoto photoId={photo.key} style={StyleSheet.absoluteFill} />
  );
}

function describeUpload({ status, progress }: PhotoUpload): string {
  if (status === 'uploading') return `uploading, ${Math.round(progress * 100)}%`;
  return status === 'queued' ? 'waiting to upload' : 'upload failed';
}

function UploadOverlay({ upload: { status, progress } }: { upload: PhotoUpload }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.centered,
        { backgroundColor: colors.scrim },
        status === 'failed' && [styles.failed, { borderColor: colors.error }],
      ]}
    >
      {status === 'uploading' ? (
        <AppText variant="label" color="onArtwork" maxFontSizeMultiplier={1.4}>
          {`${Math.round(progress * 100)}%`}
        </AppText>
      ) : (
        <Icon name={status === 'queued' ? 'cloud-upload-outline' : 'alert'} color="onArtwork" />
      )}
    </View>
  );
}

interface PhotoTileProps {
  photo: FormPhotoWithUpload;
  name: string;
  isCover: boolean;
  onPress: () => void;
}

export function PhotoTile({ photo, name, isCover, onPress }: PhotoTileProps): ReactNode {
  const { colors } = useTheme();
  const labelParts = [name, isCover && 'cover', photo.upload && describeUpload(photo.upload)];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.skeleton }]}
    >
      <FormPhotoImage photo={photo} />
      {photo.upload && <UploadOverlay upload={photo.upload} />}
      {isCover && (
        <View style={[styles.coverLabel, { backgroundColor: colors.primary }]}>
          <AppText variant="smallLabel" color="onPrimary" maxFontSizeMultiplier={1.2} isCentered>
            Cover
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function PreparingTile(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles.centered, { backgroundColor: colors.skeleton }]}>
      <ActivityIndicator accessible accessibilityLabel="Preparing photos" color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.input, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  failed: { borderWidth: 3, borderRadius: radii.input },
  coverLabel: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: spacing.xs / 2 },
});

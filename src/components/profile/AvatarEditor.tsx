import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { PhotoProblemBanner } from '@/components/photos/PhotoProblemBanner';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { Avatar, Banner, Button, ListRow, showToast, useConfirm } from '@/components/ui';
import { useUpdateAvatar } from '@/hooks/profile/useUpdateAvatar';
import { usePhotoChooser } from '@/hooks/usePhotoChooser';
import type { PhotoSource } from '@/services/photoPicker';
import { useMe } from '@/store';
import { spacing } from '@/theme';

/** Saves a change of photo at once, independently of the form around it. */
export function AvatarEditor(): ReactNode {
  const me = useMe();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { choosePhotos, isPreparing, problem } = usePhotoChooser();
  const update = useUpdateAvatar();
  const confirm = useConfirm();

  function saveAvatar(uri: string | null): void {
    const message = uri === null ? 'Photo removed' : 'Photo saved';
    update.mutate(uri, { onSuccess: () => showToast({ variant: 'success', message }) });
  }

  async function chooseAvatar(source: PhotoSource): Promise<void> {
    const [photo] = await choosePhotos(source);
    if (photo) saveAvatar(photo.uri);
  }

  async function removeAvatar(): Promise<void> {
    setIsSheetOpen(false);
    const isConfirmed = await confirm({
      title: 'Remove your photo?',
      message: 'Friends will see your initials instead.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) saveAvatar(null);
  }

  return (
    <>
      <View style={styles.editor}>
        <Avatar user={me} size={112} />
        <Button
          variant="tonal"
          size="small"
          icon="camera-outline"
          label={me.avatarUrl ? 'Change photo' : 'Add a photo'}
          isLoading={isPreparing || update.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <PhotoProblemBanner problem={problem} />
      {update.isError && (
        <Banner
          variant="error"
          title="Your photo wasn’t changed"
          message={getErrorMessage(update.error)}
          action={{ label: 'Try again', onPress: () => saveAvatar(update.variables) }}
        />
      )}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Profile photo"
        onSelect={chooseAvatar}
      >
        {me.avatarUrl !== null && (
          <ListRow
            icon="trash-can-outline"
            title="Remove photo"
            isDestructive
            trailing={null}
            onPress={removeAvatar}
          />
        )}
      </PhotoSourceSheet>
    </>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
});

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoProblemBanner } from '@/components/photos/PhotoProblemBanner';
import { Button, Card, IconButton, ListRow } from '@/components/ui';
import { usePhotoChooser } from '@/hooks/usePhotoChooser';
import { spacing } from '@/theme';

interface ScreenshotFieldProps {
  uri: string | null;
  onChange: (uri: string | null) => void;
}

export function ScreenshotField({ uri, onChange }: ScreenshotFieldProps): ReactNode {
  const { choosePhotos, isPreparing, problem } = usePhotoChooser();

  async function chooseScreenshot(): Promise<void> {
    const [photo] = await choosePhotos('gallery');
    if (photo) onChange(photo.uri);
  }

  if (uri === null) {
    return (
      <>
        <Button
          variant="secondary"
          icon="image-plus"
          label="Add a screenshot"
          isLoading={isPreparing}
          onPress={chooseScreenshot}
        />
        <PhotoProblemBanner problem={problem} />
      </>
    );
  }
  return (
    <Card contentStyle={styles.card}>
      <ListRow
        leading={<Image accessibilityLabel="Your screenshot" source={uri} style={styles.preview} />}
        title="Screenshot attached"
        trailing={
          <IconButton icon="close" label="Remove screenshot" onPress={() => onChange(null)} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  preview: { width: 56, height: 96, borderRadius: spacing.sm },
});

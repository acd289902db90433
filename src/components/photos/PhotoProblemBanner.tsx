import type { ReactNode } from 'react';

import { OPEN_SETTINGS_ACTION } from '@/components/links/systemSettings';
import { Banner } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import type { PhotoProblem } from '@/hooks/usePhotoChooser';

export function PhotoProblemBanner({ problem }: { problem: PhotoProblem | null }): ReactNode {
  if (!problem) return null;
  switch (problem.type) {
    case 'cameraDenied':
      return (
        <Banner
          variant="warning"
          icon="camera-off-outline"
          title="Camera access is off"
          message="Allow the camera in Settings, or choose from your gallery."
          action={OPEN_SETTINGS_ACTION}
        />
      );
    case 'cameraUnavailable':
      return (
        <Banner
          variant="error"
          message="The camera didn’t open. Try again, or choose from your gallery."
        />
      );
    case 'unreadable':
      return (
        <Banner
          variant="error"
          message={
            problem.fileCount === 1
              ? 'That file isn’t a photo we can read. Choose a JPEG or PNG picture.'
              : `${problem.fileCount} files aren’t photos we can read. Choose JPEG or PNG pictures.`
          }
        />
      );
    case 'overLimit':
      return (
        <Banner
          variant="warning"
          message={`There was no room for ${formatCount(problem.fileCount, 'photo')} that you chose.`}
        />
      );
  }
}

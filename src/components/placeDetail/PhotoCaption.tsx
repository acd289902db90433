import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import type { VenuePhoto } from '@/hooks/placeDetail/useVenuePhotos';

/** The upload state of `photo`, or else whose it is. */
function describePhoto({ upload, credit }: VenuePhoto): string | null {
  if (!upload) return credit;
  if (upload.status === 'uploading') return `Uploading ${Math.round(upload.progress * 100)}%`;
  return upload.status === 'queued' ? 'Waiting to upload' : 'Upload failed';
}

export function getPhotoLabel(photo: VenuePhoto, index: number, photoCount: number): string {
  return [`Photo ${index + 1} of ${photoCount}`, describePhoto(photo)].filter(Boolean).join(', ');
}

export function PhotoCaption({ photo }: { photo: VenuePhoto }): ReactNode {
  const label = describePhoto(photo);
  if (label === null) return null;
  if (!photo.upload) return <Badge label={label} icon="camera-outline" />;
  return photo.upload.status === 'failed' ? (
    <Badge label={label} icon="alert-circle-outline" tone="error" />
  ) : (
    <Badge label={label} icon="cloud-upload-outline" tone="warning" />
  );
}

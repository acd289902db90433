import { useState } from 'react';

import type { PhotoSource, PreparedPhoto } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesProvider';

export type PhotoProblem =
  | { type: 'cameraDenied' }
  | { type: 'cameraUnavailable' }
  | { type: 'unreadable'; fileCount: number }
  | { type: 'overLimit'; fileCount: number };

interface PhotoChooser {
  /** Resolves with at most `maxCount` photos, and with none on cancellation. Never rejects. */
  choosePhotos: (source: PhotoSource, maxCount?: number) => Promise<PreparedPhoto[]>;
  /** True from the moment that files are picked until they are resized. */
  isPreparing: boolean;
  /** Why the last choice gave fewer photos than the user picked. */
  problem: PhotoProblem | null;
}

export function usePhotoChooser(): PhotoChooser {
  const { photoPicker } = useServices();
  const [isPreparing, setIsPreparing] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  async function pickUris(source: PhotoSource, maxCount: number): Promise<string[]> {
    try {
      const result = await photoPicker.pickImages(source, maxCount);
      if (result.status === 'picked') return result.uris;
      setProblem({ type: 'cameraDenied' });
    } catch {
      // The gallery rejects a file that is not an image.
      setProblem(
        source === 'camera' ? { type: 'cameraUnavailable' } : { type: 'unreadable', fileCount: 1 },
      );
    }
    return [];
  }

  async function choosePhotos(source: PhotoSource, maxCount = 1): Promise<PreparedPhoto[]> {
    setProblem(null);
    const uris = await pickUris(source, maxCount);
    if (uris.length === 0) return [];

    setIsPreparing(true);
    const photos: PreparedPhoto[] = [];
    let unreadableCount = 0;
    // One at a time, because each decoded original can take 200 MB.
    for (const uri of uris) {
      if (photos.length === maxCount) break;
      try {
        photos.push(await photoPicker.preparePhoto(uri));
      } catch {
        unreadableCount += 1;
      }
    }
    setIsPreparing(false);

    const skippedCount = uris.length - photos.length;
    if (unreadableCount > 0) setProblem({ type: 'unreadable', fileCount: unreadableCount });
    else if (skippedCount > 0) setProblem({ type: 'overLimit', fileCount: skippedCount });
    return photos;
  }

  return { choosePhotos, isPreparing, problem };
}

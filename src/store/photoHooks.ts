import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getErrorCodeMessage } from '@/api/errorMessages';
import type { OutboxEntry } from '@/sync/operations';

import { useAppState, useAppStore } from './StoreProvider';

export interface PhotoUpload {
  photoId: string;
  status: 'queued' | 'uploading' | 'failed';
  /** From 0 to 1. */
  progress: number;
  errorMessage: string | null;
}

function getUploadPhotoId({ operation }: OutboxEntry): string | null {
  return operation.type === 'uploadPhoto' ? operation.photoId : null;
}

/** The photos of a place that the server does not have yet. */
export function usePhotoUploads(placeId: string | undefined): PhotoUpload[] {
  const entries = useAppState(
    useShallow(({ outboxEntries }) =>
      outboxEntries.filter(
        ({ operation, status }) =>
          status !== 'accepted' && 'photoId' in operation && operation.placeId === placeId,
      ),
    ),
  );
  const progress = useAppState((state) => (entries.length > 0 ? state.uploadProgress : null));

  return useMemo(() => {
    const removedIds = entries.flatMap(({ operation }) =>
      operation.type === 'deletePhoto' ? [operation.photoId] : [],
    );
    return entries.flatMap((entry): PhotoUpload[] => {
      const photoId = getUploadPhotoId(entry);
      if (photoId === null || removedIds.includes(photoId)) return [];
      if (entry.errorCode) {
        const errorMessage = getErrorCodeMessage(entry.errorCode);
        return [{ photoId, status: 'failed', progress: 0, errorMessage }];
      }
      return progress?.photoId === photoId
        ? [{ photoId, status: 'uploading', progress: progress.fraction, errorMessage: null }]
        : [{ photoId, status: 'queued', progress: 0, errorMessage: null }];
    });
  }, [entries, progress]);
}

/** Whether the device holds the photo, so that the server need not have it yet. */
export function useIsPhotoQueued(photoId: string | undefined): boolean {
  return useAppState((state) =>
    state.outboxEntries.some((entry) => getUploadPhotoId(entry) === photoId),
  );
}

/** The URI of a queued photo's local copy. Null for any other photo, and until it is read. */
export function useLocalPhotoUri(photoId: string | undefined): string | null {
  const { photoStorage } = useAppStore().services;
  const userId = useAppState((state) => state.me?.id);
  const isQueued = useIsPhotoQueued(photoId);
  const [photo, setPhoto] = useState<{ photoId: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (!isQueued || !photoId || !userId) return;
    let isCurrent = true;
    void photoStorage
      .getUri({ userId, photoId })
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setPhoto({ photoId, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [isQueued, photoId, photoStorage, userId]);

  return isQueued && photo && photo.photoId === photoId ? photo.uri : null;
}

import { ApiError, convertToApiError, createResponseError } from '@/api/errors';
import { parseJson } from '@/domain/json';
import type { SyncServices } from '@/services/syncServices.types';

/** A slow upload may take any time, provided that it makes progress at this interval. */
const STALL_TIMEOUT_MS = 60_000;

interface PhotoUpload {
  userId: string;
  placeId: string;
  photoId: string;
  headers: Record<string, string>;
  /** Aborting it cancels the upload. */
  controller: AbortController;
  onProgress(fraction: number): void;
}

/** Uploads a queued photo. Rejects with an `ApiError`. */
export async function uploadPhoto(
  { apiUrl, photoStorage }: SyncServices,
  { userId, placeId, photoId, headers, controller, onProgress }: PhotoUpload,
): Promise<void> {
  const key = { userId, photoId };
  const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  try {
    if (!(await photoStorage.getUri(key))) {
      throw new ApiError(400, 'photo_file_missing', `No stored photo has photoId ${photoId}`);
    }
    const { status, body } = await photoStorage.uploadPhoto(key, {
      url: `${apiUrl}/places/${placeId}/photos/${photoId}`,
      headers,
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress(fraction);
      },
    });
    if (status >= 300) throw createResponseError(status, parseJson(body));
  } catch (error) {
    throw convertToApiError(error);
  } finally {
    clearTimeout(stallTimer);
  }
}

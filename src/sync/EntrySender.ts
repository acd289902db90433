import { createAuthorizationHeader, type ApiClient } from '@/api/client';
import type { Credentials, SyncServices } from '@/services/syncServices.types';

import type { OutboxEntry } from './operations';
import { isSuperseded } from './scheduling';
import { sendOperation } from './sendOperation';
import { uploadPhoto } from './uploadPhoto';

export interface UploadProgress {
  photoId: string;
  fraction: number;
}

/** Makes the request for an outbox entry, and tracks the one upload in flight. */
export class EntrySender {
  private uploadController: AbortController | null = null;

  constructor(
    private readonly services: SyncServices,
    private readonly api: ApiClient,
    private readonly credentials: Credentials,
    private readonly onUploadProgress: (progress: UploadProgress | null) => void,
  ) {}

  /** Rejects with an `ApiError` unless the server accepts `entry`. */
  async sendEntry(entry: OutboxEntry, entries: readonly OutboxEntry[]): Promise<void> {
    const { operation } = entry;
    const headers = { 'Idempotency-Key': entry.id };
    if (operation.type !== 'uploadPhoto') {
      await sendOperation(this.api, operation, headers);
      return;
    }
    // A photo that the user has already removed never leaves the device.
    if (isSuperseded(entry, entries)) return;

    const { placeId, photoId } = operation;
    this.uploadController = new AbortController();
    this.onUploadProgress({ photoId, fraction: 0 });
    try {
      await uploadPhoto(this.services, {
        userId: this.credentials.userId,
        placeId,
        photoId,
        headers: { ...headers, ...createAuthorizationHeader(this.credentials.token) },
        controller: this.uploadController,
        onProgress: (fraction) => this.onUploadProgress({ photoId, fraction }),
      });
    } finally {
      this.uploadController = null;
      this.onUploadProgress(null);
    }
  }

  cancelUpload(): void {
    this.uploadController?.abort();
  }
}

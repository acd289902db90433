import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Place } from '@/api/types';
import { type Account, getApiUrl } from '@test/server/accounts';

import { readSeedPhoto } from './photos';

/** Uploads the seed's illustrations named in `pictureNames`, in order. */
export async function uploadPhotos(owner: Account, place: Place, pictureNames: string[]) {
  for (const pictureName of pictureNames) {
    const { name, buffer } = await readSeedPhoto(pictureName);
    const body = new FormData();
    body.append('file', new Blob([Uint8Array.from(buffer)]), name);
    const response = await fetch(`${getApiUrl()}/places/${place.id}/photos/${randomUUID()}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${owner.token}` },
      body,
    });
    expect(response.ok).toBe(true);
  }
}

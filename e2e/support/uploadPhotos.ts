import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { Place } from '@/api/types';
import { type Account, getApiUrl } from '@test/server/accounts';

function getSeedPicturePath(pictureName: string) {
  return `server/dev/seed/pictures/${pictureName}.webp`;
}

/** Uploads the seed's illustrations named in `pictureNames`, in order. */
export async function uploadPhotos(owner: Account, place: Place, pictureNames: string[]) {
  for (const pictureName of pictureNames) {
    const body = new FormData();
    body.append('file', new Blob([await readFile(getSeedPicturePath(pictureName))]), 'photo.webp');
    const response = await fetch(`${getApiUrl()}/places/${place.id}/photos/${randomUUID()}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${owner.token}` },
      body,
    });
    expect(response.ok).toBe(true);
  }
}

import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** An APP1 segment with orientation 6 (turn 90 degrees clockwise) and a GPS latitude of 60° N. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000 4d4d002a00000008',
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000',
    '0000003c00000001 0000000000000001 0000000000000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

export const TEXT_FILE: PhotoFile = {
  name: 'menu.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Soup of the day'),
};

/** One of the demo data's illustrations. */
export async function readSeedPhoto(pictureName: string): Promise<PhotoFile> {
  const buffer = await readFile(`server/dev/seed/pictures/${pictureName}.webp`);
  return { name: `${pictureName}.webp`, mimeType: 'image/webp', buffer };
}

/** Draws a JPEG that fades from `leftColor` to `rightColor`. */
export async function drawPhoto(
  page: Page,
  options: { width: number; height: number; leftColor: string; rightColor: string },
): Promise<PhotoFile> {
  const dataUrl = await page.evaluate(({ width, height, leftColor, rightColor }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    const gradient = context.createLinearGradient(0, 0, width, 0);
    gradient.addColorStop(0, leftColor);
    gradient.addColorStop(1, rightColor);
    context.fillStyle = gradient;
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL('image/jpeg');
  }, options);
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Marks `photo` as a phone does a portrait shot: its left edge becomes the top. */
export function addPortraitExif(photo: PhotoFile): PhotoFile {
  const { buffer } = photo;
  return {
    ...photo,
    buffer: Buffer.concat([buffer.subarray(0, 2), EXIF_SEGMENT, buffer.subarray(2)]),
  };
}

/** Answers the open place form's "Choose from gallery" with `files`. */
export async function addPhotos(page: Page, files: PhotoFile[]) {
  await page.getByRole('button', { name: 'Add photos' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles(files);
}

import { createAccount, createPlace, getApiUrl } from '@test/server/accounts';

import { expect, test } from './support/fixtures';
import { countStoredImages, readStoredValues } from './support/readStoredValues';
import { uploadPhotos } from './support/uploadPhotos';

test('a photo that was seen once shows without the server', async ({ openApp }) => {
  const account = await createAccount('Aino');
  await uploadPhotos(account, await createPlace(account, { name: 'Trattoria Nova' }), ['pasta']);
  const page = await openApp({ account, path: '/places' });
  const cover = page.getByRole('button', { name: /^Trattoria Nova/ }).locator('img');
  const getCoverWidth = () => cover.evaluate((image: HTMLImageElement) => image.naturalWidth);
  await expect.poll(getCoverWidth).toBeGreaterThan(0);
  await expect.poll(() => readStoredValues(page)).toContain('Trattoria Nova');
  await expect.poll(() => countStoredImages(page)).toBe(1);

  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText(/^You’re offline/)).toBeVisible();
  await expect.poll(getCoverWidth).toBeGreaterThan(0);
});

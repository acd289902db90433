import type { Page } from '@playwright/test';

import { createAccount, getApiUrl } from '@test/server/accounts';

import { expect, test } from './support/fixtures';
import { getField } from './support/locators';
import { addPhotos, addPortraitExif, drawPhoto, TEXT_FILE } from './support/photos';
import { fetchPlace, savePlace } from './support/placeForm';

/** Fetches the image at `url`, and reports what a viewer and a metadata reader would find. */
function inspectImage(page: Page, url: string, token?: string) {
  return page.evaluate(
    async ({ url, token }) => {
      const response = await fetch(url, {
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      });
      const blob = await response.blob();
      const bitmap = await createImageBitmap(blob);
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const [red = 0, , blue = 0] = context.getImageData(bitmap.width - 1, 0, 1, 1).data;
      return {
        type: blob.type,
        size: [bitmap.width, bitmap.height],
        topRightColor: red > blue ? 'red' : 'blue',
        hasExif: (await blob.text()).includes('Exif'),
      };
    },
    { url, token },
  );
}

test('a portrait photo with EXIF orientation and GPS ends upright without metadata', async ({
  openApp,
}) => {
  const expected = { type: 'image/jpeg', size: [1200, 1600], topRightColor: 'red', hasExif: false };
  const account = await createAccount('Aino');
  const page = await openApp({ account, path: '/places/new' });
  const colors = { leftColor: 'red', rightColor: 'blue' };
  await getField(page, 'Name').fill('Trattoria Nova');

  await addPhotos(page, [
    addPortraitExif(await drawPhoto(page, { width: 2400, height: 1800, ...colors })),
  ]);

  const preview = page.getByRole('button', { name: 'Photo 1, cover' }).locator('img');
  expect(await inspectImage(page, (await preview.getAttribute('src'))!)).toEqual(expected);
  const placeId = await savePlace(page);
  await expect.poll(() => fetchPlace(account, placeId)).toHaveProperty('photoIds.length', 1);
  const [photoId] = (await fetchPlace(account, placeId))!.photoIds;
  const photoUrl = `${getApiUrl()}/photos/${photoId}?size=full`;
  expect(await inspectImage(page, photoUrl, account.token)).toEqual(expected);
});

const MISNAMED_FILE = { ...TEXT_FILE, name: 'menu.jpg', mimeType: 'image/jpeg' };

for (const { title, file } of [
  { title: 'a text file', file: TEXT_FILE },
  { title: 'a text file named as a JPEG', file: MISNAMED_FILE },
]) {
  test(`${title} is reported as unreadable`, async ({ openApp }) => {
    const page = await openApp({ account: await createAccount('Aino'), path: '/places/new' });

    await addPhotos(page, [file]);

    await expect(page.getByText(/^That file isn’t a photo we can read/)).toBeVisible();
  });
}

test('the place where the user stands is saved in three taps', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const page = await openApp({ account, path: '/places/new' });

  await page.getByRole('button', { name: 'Pick from nearby results' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /, \d+ m/ })
    .first()
    .click();
  const placeId = await savePlace(page);

  await expect
    .poll(() => fetchPlace(account, placeId))
    .toMatchObject({ providerRef: expect.stringMatching(/^osm:/), city: 'Helsinki' });
});

test('a missing pin is scrolled into view', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const page = await openApp({ account, path: '/places/new', position: null });
  await getField(page, 'Name').fill('Trattoria Nova');

  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(page.getByText('Put the pin on the map.')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeInViewport();
});

test('the browser’s Back button asks before discarding input', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/places' });
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page).toHaveURL('/places/new');
  await getField(page, 'Name').pressSequentially('Trattoria Nova');

  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL('/places/new');
  await expect(getField(page, 'Name')).toHaveValue('Trattoria Nova');

  await page.goBack();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/places');
  await expect(page.getByText('No places yet')).toBeVisible();
});

test('typing while the map is still loading loses no character', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/places' });
  const stylesheetUrl = /maplibre-gl\.css/;
  // The handler never answers, so the stylesheet stays pending.
  await page.route(stylesheetUrl, () => {});
  const stylesheetRequest = page.waitForRequest(stylesheetUrl);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await stylesheetRequest;

  await getField(page, 'Name').pressSequentially('Nova');

  await expect(getField(page, 'Name')).toHaveValue('Nova');
});

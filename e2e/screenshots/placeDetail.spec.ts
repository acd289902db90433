import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Place } from '@/api/types';
import { createAccount, createPlace, getApiUrl, recommendPlace } from '@test/server/accounts';

import { captureScreen, captureScreenWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { closeSheet, getButton, scrollBy } from '../support/locators';
import { waitForMapIdle } from '../support/map';
import { addPhotos, readSeedPhoto } from '../support/photos';
import {
  createFriendGroup,
  createLongTextPlace,
  createSharedPlace,
  LONG_NOTE,
  TRATTORIA_FIELDS,
} from '../support/sampleData';
import { uploadPhotos } from '../support/uploadPhotos';

function getPlacePath({ id }: Place) {
  return `/places/${id}`;
}

async function createPrivatePlace() {
  const account = await createAccount('Aino');
  const place = await createPlace(account, { name: 'Harbour Steps', categoryId: 'sight' });
  return { account, place };
}

async function scrollToEnd(page: Page) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await scrollBy(page, 4000);
}

test("A friend's place", async ({ openApp }) => {
  const { aino, trattoria } = await createFriendGroup();
  const page = await openApp({ account: aino, path: getPlacePath(trattoria) });
  await waitForMapIdle(page);
  await captureScreen(page, 'detail-friend');

  await page.getByRole('checkbox', { name: 'Like Trattoria Nova' }).last().click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Ask for the off-menu tiramisu.');
  await captureScreen(page, 'detail-note-sheet');

  await getButton(page, 'Save note').click();
  await getButton(page, /see who$/).click();
  await captureScreen(page, 'detail-liked-by');

  await closeSheet(page);
  await getButton(page, 'Share').click();
  await page.getByRole('checkbox', { name: 'Tom Berg' }).click();
  await captureScreen(page, 'share-copy');
});

test('A recommended venue with photos and several places', async ({ openApp }) => {
  const { aino, marco, leila, trattoria } = await createFriendGroup();
  await uploadPhotos(marco, trattoria, ['pasta', 'wine']);
  const otherPlace = await createSharedPlace(leila, [aino], {
    name: 'Nova Trattoria',
  });
  await uploadPhotos(leila, otherPlace, ['pizza']);
  await createPlace(aino, {
    name: 'Trattoria Nova',
    likeInNote: 'The tiramisu!',
  });
  await recommendPlace(marco, trattoria, aino, 'This is the one for Friday. Shall I book?');
  const page = await openApp({ account: aino, path: getPlacePath(trattoria) });
  await waitForMapIdle(page);
  await captureScreen(page, 'detail-recommended');

  await getButton(page, 'Photo 1 of 3').click();
  await getButton(page, 'Previous photo').click();
  await expect(page.getByRole('img', { name: 'Photo 3 of 3' }).locator('img')).toHaveCount(2);
  await captureScreen(page, 'detail-photo-viewer');

  await closeSheet(page);
  await scrollToEnd(page);
  await captureScreen(page, 'detail-other-places');
});

test('A shared place of the viewer', async ({ openApp }) => {
  const { aino, marco, leila } = await createFriendGroup();
  const place = await createSharedPlace(aino, [marco, leila], {
    ...TRATTORIA_FIELDS,
    name: 'Little Crane',
    categoryId: 'cafe',
    website: 'https://littlecrane.example',
    tags: ['breakfast'],
    likeInNote: 'Cardamom buns come out warm at ten.',
    notes: 'Wi-Fi password is on the back of the receipt.',
  });
  await uploadPhotos(aino, place, ['coffee', 'buns']);
  const page = await openApp({ account: aino, path: getPlacePath(place) });
  await waitForMapIdle(page);
  await captureScreen(page, 'detail-own');

  await getButton(page, 'Share').click();
  await page.getByRole('checkbox', { name: 'Tom Berg' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Breakfast here on Sunday?');
  await captureScreen(page, 'share');

  await getButton(page, 'Send').click();
  await scrollToEnd(page);
  await captureScreen(page, 'detail-own-details');

  await getButton(page, /stop sharing$/).click();
  await captureScreen(page, 'detail-shared-with');
});

test('A private place with only a name, without friends and then offline', async ({ openApp }) => {
  const { account, place } = await createPrivatePlace();
  const page = await openApp({ account, path: getPlacePath(place), position: null });
  await waitForMapIdle(page);
  await getButton(page, 'Share').click();
  await captureScreen(page, 'share-no-friends');

  await closeSheet(page);
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Like Harbour Steps' }).last().click();
  await captureScreen(page, 'detail-offline');
});

test('A queued photo that the server then refuses', async ({ openApp }) => {
  const { account, place } = await createPrivatePlace();
  const page = await openApp({ account, path: getPlacePath(place) });
  const uploadUrl = `${getApiUrl()}/places/${place.id}/photos/*`;
  await page.route(uploadUrl, (route) => route.abort());
  await getButton(page, 'Edit').click();
  await addPhotos(page, [await readSeedPhoto('harbour')]);
  await expect(getButton(page, /^Photo 1/).last()).toBeVisible();
  await getButton(page, 'Save changes').click();
  await captureScreenWithText(page, 'detail-photo-queued', 'Waiting to upload');

  await page.route(uploadUrl, (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'invalid_image', detail: 'file is not an image' },
    }),
  );
  await page.reload();
  await captureScreenWithText(page, 'detail-photo-failed', 'Upload failed');
});

test('Long text', async ({ openApp }) => {
  const { aino, place } = await createLongTextPlace();
  const page = await openApp({ account: aino, path: getPlacePath(place) });
  await waitForMapIdle(page);
  await captureScreen(page, 'detail-long-text');

  await scrollToEnd(page);
  await captureScreen(page, 'detail-long-text-details');

  await getButton(page, 'Share').click();
  await page.getByRole('textbox', { name: 'Message' }).fill(`${LONG_NOTE} ${LONG_NOTE}`);
  await captureScreenWithText(page, 'share-long-text', 'Keep it to 280 characters.');
});

test('A link to a place that is not on the device', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const page = await openApp({ account, path: `/places/${randomUUID()}` });
  await captureScreenWithText(page, 'detail-no-longer-shared', 'No longer shared');

  const versionsUrl = `${getApiUrl()}/places/versions`;
  await page.route(versionsUrl, (route) => route.abort());
  await page.reload();
  await captureScreenWithText(page, 'detail-error', 'This place isn’t on this device yet.');

  await page.route(versionsUrl, () => {});
  await getButton(page, 'Try again').last().click();
  await expect(page.getByRole('progressbar', { name: 'Loading the place' })).toBeVisible();
  await captureScreen(page, 'detail-loading');
});

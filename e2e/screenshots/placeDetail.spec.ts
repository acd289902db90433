import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createAccount,
  createPlace,
  getApiUrl,
  likePlace,
  makeFriends,
  recommendPlace,
  sharePlace,
} from '@test/server/accounts';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { waitForMapIdle } from '../support/map';
import { addPhotos, drawPhoto } from '../support/photos';
import { uploadPhotos } from '../support/uploadPhotos';

const TRATTORIA = {
  name: 'Trattoria Nova',
  address: 'Pohjoisesplanadi 21',
  phone: '+358401234567',
  website: 'https://trattorianova.example/menu',
  tags: ['pasta', 'date night'],
  likeInNote: 'Get the cacio e pepe and sit at the counter.',
};

/** Marco's place, liked by Aino's friends Leila and Tom and by a stranger to her. */
async function createFriendGroup() {
  const [aino, marco, leila, tom, stranger] = await Promise.all(
    ['Aino Virtanen', 'Marco Rossi', 'Leila Haddad', 'Tom Berg', 'Sara Niemi'].map(createAccount),
  );
  await Promise.all([marco, leila, tom].map((friend) => makeFriends(aino, friend)));
  await Promise.all([leila, tom, stranger].map((friend) => makeFriends(marco, friend)));
  const place = await createPlace(marco, TRATTORIA);
  for (const friend of [aino, leila, tom, stranger]) await sharePlace(marco, place, friend);
  await likePlace(leila, place, 'Small room, so book for Fridays. Good for a first date.');
  await Promise.all([likePlace(tom, place), likePlace(stranger, place)]);
  return { aino, marco, leila, tom, place, path: `/places/${place.id}` };
}

async function scrollToEnd(page: Page) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 4000);
}

test("A friend's place", async ({ openApp }) => {
  const { aino, path } = await createFriendGroup();
  const page = await openApp({ account: aino, path });
  await waitForMapIdle(page);
  await captureScreen(page, 'detail-friend');

  await page.getByRole('checkbox', { name: 'Like Trattoria Nova' }).last().click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Ask for the off-menu tiramisu.');
  await captureScreen(page, 'detail-note-sheet');

  await getButton(page, 'Save note').click();
  await getButton(page, /see who$/).click();
  await captureScreen(page, 'detail-liked-by');

  await getButton(page, 'Close').click();
  await getButton(page, 'Share').click();
  await page.getByRole('checkbox', { name: 'Tom Berg' }).click();
  await captureScreen(page, 'share-copy');
});

test('A recommended venue with photos and several saves', async ({ openApp }) => {
  const { aino, marco, leila, place, path } = await createFriendGroup();
  await uploadPhotos(marco, place, ['pasta', 'wine']);
  const otherSave = await createPlace(leila, { name: 'Nova Trattoria' });
  await uploadPhotos(leila, otherSave, ['pizza']);
  await sharePlace(leila, otherSave, aino);
  await createPlace(aino, { name: 'Trattoria Nova', likeInNote: 'The tiramisu!' });
  await recommendPlace(marco, place, aino, 'This is the one for Friday. Shall I book?');
  const page = await openApp({ account: aino, path });
  await waitForMapIdle(page);
  await captureScreen(page, 'detail-recommended');

  await getButton(page, 'Photo 1 of 3').click();
  await getButton(page, 'Previous photo').click();
  await expect(page.getByRole('img', { name: 'Photo 3 of 3' }).locator('img')).toHaveCount(2);
  await captureScreen(page, 'detail-photo-viewer');

  await getButton(page, 'Close').click();
  await scrollToEnd(page);
  await captureScreen(page, 'detail-other-saves');
});

test('An own shared place', async ({ openApp }) => {
  const { aino, marco, leila } = await createFriendGroup();
  const place = await createPlace(aino, {
    ...TRATTORIA,
    name: 'Little Crane',
    categoryId: 'cafe',
    website: 'https://littlecrane.example',
    tags: ['breakfast'],
    likeInNote: 'Cardamom buns come out warm at ten.',
    notes: 'Wi-Fi password is on the back of the receipt.',
  });
  await uploadPhotos(aino, place, ['coffee', 'buns']);
  for (const friend of [marco, leila]) await sharePlace(aino, place, friend);
  const page = await openApp({ account: aino, path: `/places/${place.id}` });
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

test('A bare private place, without friends and then offline', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const place = await createPlace(account, { name: 'Harbour Steps', categoryId: 'sight' });
  const page = await openApp({ account, path: `/places/${place.id}`, position: null });
  await waitForMapIdle(page);
  await getButton(page, 'Share').click();
  await captureScreen(page, 'share-no-friends');

  await getButton(page, 'Close').click();
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Like Harbour Steps' }).last().click();
  await captureScreen(page, 'detail-offline');
});

test('A queued photo that the server then refuses', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const place = await createPlace(account, { name: 'Harbour Steps', categoryId: 'sight' });
  const page = await openApp({ account, path: `/places/${place.id}` });
  const uploadUrl = `${getApiUrl()}/places/${place.id}/photos/*`;
  await page.route(uploadUrl, (route) => route.abort());
  await getButton(page, 'Edit').click();
  await addPhotos(page, [await drawPhoto(page)]);
  await expect(getButton(page, /^Photo 1/).last()).toBeVisible();
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await captureScreen(page, 'detail-photo-queued');

  await page.route(uploadUrl, (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'invalid_image', detail: 'file is not an image' },
    }),
  );
  await page.reload();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await captureScreen(page, 'detail-photo-failed');
});

test('Long text', async ({ openApp }) => {
  const [aino, friend] = await Promise.all(
    ['Aino', 'Maximiliana-Wilhelmina von Hohenzollern'].map(createAccount),
  );
  await makeFriends(aino, friend);
  const place = await createPlace(friend, {
    name: 'The Extraordinarily Long-Named Neighbourhood Bistro, Bakery and Natural Wine Bar',
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    website: `https://example.com/${'seasonal-menu/'.repeat(20)}`,
    tags: ['sourdough and cardamom', 'natural wine by a glass', 'مطعم', '拉麺'],
    likeInNote: 'Go early and ask for the table by the oven. '.repeat(6),
  });
  await sharePlace(friend, place, aino);
  const page = await openApp({ account: aino, path: `/places/${place.id}` });
  await waitForMapIdle(page);
  await captureScreen(page, 'detail-long-text');

  await scrollToEnd(page);
  await captureScreen(page, 'detail-long-text-details');
});

test('A wide window, scrolled over the hero and over the margin', async ({ openApp }) => {
  const { aino, marco, place, path } = await createFriendGroup();
  await uploadPhotos(marco, place, ['pasta', 'wine']);
  const page = await openApp({ account: aino, path });
  await page.setViewportSize({ width: 1280, height: 640 });
  const heading = page.getByRole('heading', { name: 'Trattoria Nova' });
  await getButton(page, 'Next photo').click();

  await page.mouse.wheel(0, 4000);
  await expect(heading).not.toBeInViewport();
  await expect(getButton(page, 'Photo 2 of 2')).toBeInViewport({ ratio: 0.9 });

  await page.mouse.move(20, 400);
  await page.mouse.wheel(0, -4000);
  await expect(heading).toBeInViewport();
});

test('A link to a place that is not on the device', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const page = await openApp({ account, path: `/places/${randomUUID()}` });
  await expect(page.getByRole('heading', { name: 'No longer shared' })).toBeVisible();
  await captureScreen(page, 'detail-no-longer-shared');

  const versionsUrl = `${getApiUrl()}/places/versions`;
  await page.route(versionsUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('This place isn’t on this device yet.')).toBeVisible();
  await captureScreen(page, 'detail-error');

  await page.route(versionsUrl, () => {});
  await getButton(page, 'Try again').last().click();
  await expect(page.getByRole('progressbar', { name: 'Loading the place' })).toBeVisible();
  await captureScreen(page, 'detail-loading');
});

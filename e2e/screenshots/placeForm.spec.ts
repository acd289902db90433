import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { type Account, createPlace, sharePlace } from '@test/server/accounts';

import { captureScreen, captureScreenWithText } from '../support/captureScreen';
import { createAccountWithFriends } from '../support/createAccountWithFriends';
import { expect, test } from '../support/fixtures';
import { closeSheet, getField } from '../support/locators';
import { waitForMapIdle } from '../support/map';
import { addPhotos, readSeedPhoto, TEXT_FILE } from '../support/photos';
import { savePlace } from '../support/placeForm';

const LISBON = { lat: 38.7139, lng: -9.1394 };

let account: Account;
let friend: Account;

test.beforeAll(async () => {
  [account, friend] = await createAccountWithFriends('Marco Rossi', 'Leila Haddad');
  await createPlace(account, { name: 'Little Crane', tags: ['terrace', 'brunch', 'cosy'] });
});

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView({ block: 'start' });
  });
}

test('a new place', async ({ openApp }) => {
  const page = await openApp({ account, path: '/places/new' });
  await expect(getField(page, 'City')).toHaveValue('Helsinki');
  await waitForMapIdle(page);
  await captureScreen(page, 'place-form-empty');
  await scrollToTop(page.getByRole('heading', { name: 'Location' }));
  await captureScreen(page, 'place-form-location');
});

test('a nearby result with photos', async ({ openApp }) => {
  const page = await openApp({ account, path: '/places/new' });
  await pressButton(page, 'Pick from nearby results');
  const firstResult = page
    .getByRole('dialog')
    .getByRole('button', { name: /, \d+ m/ })
    .first();
  await expect(firstResult).toBeVisible();
  await captureScreen(page, 'place-form-nearby');
  await firstResult.click();
  await getField(page, 'What should friends know?').fill('Get the cacio e pepe at the counter.');
  await addPhotos(page, [
    await readSeedPhoto('pasta'),
    await readSeedPhoto('wine'),
    { ...TEXT_FILE, mimeType: 'image/jpeg' },
  ]);
  await captureScreenWithText(page, 'place-form-photos', /isn’t a photo/);
  await pressButton(page, 'Photo 2');
  await captureScreen(page, 'place-form-photo-actions');
});

test('the sheets of the form', async ({ openApp }) => {
  const page = await openApp({ account, path: '/places/new' });
  await pressButton(page, 'Add photos');
  await captureScreen(page, 'place-form-photo-source');
  await closeSheet(page);
  await pressButton(page, /^Who can see it/);
  await page.getByRole('checkbox', { name: 'Marco Rossi' }).click();
  await captureScreen(page, 'place-form-visibility');
  await closeSheet(page);
  await pressButton(page, /^Category/);
  await captureScreen(page, 'place-form-category');
  await pressButton(page, 'New category');
  await getField(page, 'Category name').fill('Sauna');
  await page.getByRole('radio', { name: 'Hot tub' }).click();
  await captureScreen(page, 'place-form-new-category');
});

test('confirmations', async ({ openApp }) => {
  const position = { lat: 60.1685, lng: 24.946 };
  const page = await openApp({ account, path: '/places/new', position });
  await getField(page, 'Name').fill('Little Crane');
  await captureScreenWithText(page, 'place-form-already-saved', /already in your places/);
  await getField(page, 'City').fill('Lisbon');
  await pressButton(page, 'Save place');
  await captureScreen(page, 'place-form-presence');
  await pressButton(page, 'Move the pin');
  await pressButton(page, 'Back');
  await captureScreenWithText(page, 'place-form-discard', 'Keep editing');
});

test('a place outside the imported regions', async ({ openApp }) => {
  const page = await openApp({ account, path: '/places/new', position: LISBON });
  await expect(getField(page, 'City')).toHaveValue('Lisbon');
  await pressButton(page, 'Pick from nearby results');
  await captureScreenWithText(page, 'place-form-nearby-no-data', 'No place data here');
  await closeSheet(page);
  await scrollToTop(page.getByRole('heading', { name: 'Location' }));
  await waitForMapIdle(page);
  await page.getByRole('region', { name: /^Map / }).click({ position: { x: 100, y: 140 } });
  await captureScreenWithText(page, 'place-form-moved-pin', /from you\./);
  await pressButton(page, 'Choose a city');
  await getField(page, 'Search cities').fill('Porto');
  await pressButton(page, /^Porto/);
  await captureScreenWithText(page, 'place-form-city', /put the pin in Porto/);
});

test('nearby results without matches or a connection', async ({ openApp }) => {
  const page = await openApp({ account, path: '/places/new' });
  await waitForMapIdle(page);
  await pressButton(page, 'Pick from nearby results');
  await page.getByRole('searchbox', { name: 'Search around the pin' }).fill('zzzz');
  await captureScreenWithText(page, 'place-form-nearby-no-matches', 'Nothing found');
  await page.context().setOffline(true);
  await page.getByRole('searchbox', { name: 'Search around the pin' }).fill('coffee');
  await expect(page.getByRole('dialog').getByText('Needs a connection')).toBeVisible();
  await captureScreen(page, 'place-form-nearby-offline');
});

test('without location, with errors', async ({ openApp }) => {
  const page = await openApp({ account, path: '/places/new', position: null });
  await pressButton(page, 'Pick from nearby results');
  await captureScreen(page, 'place-form-nearby-no-pin');
  await closeSheet(page);
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Save place');
  await captureScreen(page, 'place-form-errors');
  await scrollToTop(page.getByRole('heading', { name: 'Location' }));
  await waitForMapIdle(page);
  await captureScreen(page, 'place-form-location-off');
  await pressButton(page, 'Find a city');
  await getField(page, 'Search cities').fill('Helsinki');
  await pressButton(page, /^Helsinki/);
  await pressButton(page, 'Pick from nearby results');
  await captureScreenWithText(page, 'place-form-nearby-city', /^Place data ©/);
});

test('an edited place with uploads', async ({ openApp }) => {
  const place = await createPlace(account, {
    name: 'The Old Observation Tower Café and Legendary Doughnut Bakery',
    categoryId: 'cafe',
    lat: 60.166,
    lng: 24.951,
    tags: ['doughnuts', 'view'],
    phone: '+358401234567',
    website: 'example.com/menu',
    notes: 'The lift is behind the shop.',
  });
  await sharePlace(account, place, friend);
  const page = await openApp({ account, path: `/places/${place.id}/edit` });
  let uploadCount = 0;
  // The first upload is refused and the second never ends, which keeps the third queued.
  await page.route('**/places/*/photos/*', async (route) => {
    uploadCount += 1;
    if (uploadCount > 1) return;
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await route.fulfill({ status: 422, headers, json: { code: 'invalid_image', detail: '' } });
  });
  await addPhotos(page, await Promise.all(['harbour', 'buns', 'coffee'].map(readSeedPhoto)));
  await expect(page.getByRole('button', { name: 'Photo 3' })).toBeVisible();
  await savePlace(page);
  await expect.poll(() => uploadCount).toBe(2);
  await page.goto(`/places/${place.id}/edit`);
  await captureScreenWithText(page, 'place-form-uploads', 'A photo didn’t upload');

  await getField(page, 'Phone').fill('040');
  await pressButton(page, 'Save changes');
  await scrollToTop(page.getByRole('heading', { name: 'Details' }));
  await captureScreen(page, 'place-form-details');
  await pressButton(page, 'Delete place');
  await captureScreen(page, 'place-form-delete');
  await pressButton(page, 'Cancel');

  await account.api.DELETE('/places/{place_id}', { params: { path: { place_id: place.id } } });
  await page.getByText('Deleted on another device').scrollIntoViewIfNeeded();
  await captureScreen(page, 'place-form-deleted-elsewhere');
});

test('an edited place during the first load', async ({ openApp }) => {
  const page = await openApp({
    account,
    path: `/places/${randomUUID()}/edit`,
    beforeLoad: (page) => page.route('**/places/versions', () => {}),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading the place' })).toBeVisible();
  await captureScreen(page, 'place-form-loading');
});

test('places that cannot be edited', async ({ openApp }) => {
  const place = await sharePlace(friend, await createPlace(friend, { name: 'Nova' }), account);
  const page = await openApp({ account, path: `/places/${place.id}/edit` });
  await captureScreenWithText(page, 'place-form-not-owner', 'This is a friend’s place');
  await page.goto(`/places/${randomUUID()}/edit`);
  await captureScreenWithText(page, 'place-form-missing', 'No longer shared');
});

import type { Page } from '@playwright/test';

import {
  createAccount,
  createPlace,
  likePlace,
  makeFriends,
  sharePlace,
} from '@test/server/accounts';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getPin, waitForMapIdle } from '../support/map';

/** Opening it does not start the app, so the cache stays empty. */
const STATIC_FILE_PATH = '/maplibre/maplibre-gl.css';
const MARKET_HALL = { lat: 60.1662, lng: 24.9425 };
const LISBON = { lat: 38.7139, lng: -9.1394 };

async function createAccountWithPins() {
  const viewer = await createAccount('Aino Virtanen');
  const marco = await createAccount('Marco Rossi');
  const leila = await createAccount('Leila Haddad');
  await makeFriends(viewer, marco);
  await makeFriends(viewer, leila);
  await makeFriends(marco, leila);

  const ownPlaces = [
    { name: 'Kiasma', categoryId: 'sight', lat: 60.1735, lng: 24.9385 },
    { name: 'Paper Shop', categoryId: 'shop', lat: 60.1675, lng: 24.9385 },
    { name: 'Soup Kitchen', ...MARKET_HALL },
    { name: 'Oyster Counter', ...MARKET_HALL },
    { name: 'The Very Old and Honourable Market Hall Cheese and Wine Cellar', ...MARKET_HALL },
    { name: 'Pastelaria Aurora', categoryId: 'cafe', ...LISBON },
  ];
  for (const fields of ownPlaces) await createPlace(viewer, fields);

  const likeInNote = 'Get the cacio e pepe and sit at the counter.';
  const friendPlaces = [
    { name: 'Trattoria Nova', lat: 60.1718, lng: 24.9455, likeInNote },
    { name: 'Little Crane', categoryId: 'cafe', lat: 60.1688, lng: 24.9505 },
    { name: 'The Lamp Room', categoryId: 'bar', lat: 60.175, lng: 24.9495 },
  ];
  for (const [index, fields] of friendPlaces.entries()) {
    const place = await createPlace(marco, fields);
    for (const [friendIndex, friend] of [leila, viewer].entries()) {
      await sharePlace(marco, place, friend);
      if (index + friendIndex < 2) await likePlace(friend, place);
    }
  }
  return viewer;
}

async function captureMap(page: Page, name: string) {
  await waitForMapIdle(page);
  await captureScreen(page, name);
}

let account: Awaited<ReturnType<typeof createAccountWithPins>>;

test.beforeAll(async () => {
  account = await createAccountWithPins();
});

test('map with pins', async ({ openApp }) => {
  const page = await openApp({ account, path: '/map' });
  await expect(getPin(page, 'Trattoria Nova')).toBeVisible();
  await captureMap(page, 'map-pins');
});

test('map with a preview', async ({ openApp }) => {
  const page = await openApp({ account, path: '/map' });
  await getPin(page, 'Trattoria Nova').click();
  await captureMap(page, 'map-preview');
});

test('map with venues at one position', async ({ openApp }) => {
  const page = await openApp({ account, path: '/map' });
  await page.getByRole('button', { name: 'Group of 3 places' }).click();
  await expect(page.getByText('1 of 3 here')).toBeVisible();
  await captureMap(page, 'map-same-position');
});

test('map outside the imported regions', async ({ openApp }) => {
  const page = await openApp({ account, path: '/map', position: { lat: 38.72, lng: -9.17 } });
  await page.getByRole('button', { name: 'Show nearest places' }).waitFor();
  await captureMap(page, 'map-outside-regions');
});

test('map without matches', async ({ openApp }) => {
  const page = await openApp({ account, path: '/places' });
  await page.getByRole('searchbox').fill('sushi');
  await page.getByRole('tab', { name: 'Map' }).click();
  await captureMap(page, 'map-no-matches');
});

test('map without places or location', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Tom'), path: '/map', position: null });
  await expect(page.getByText('No places yet')).toBeVisible();
  await captureMap(page, 'map-empty');
});

test('map with location refused', async ({ openApp }) => {
  const page = await openApp({ account, path: '/map', position: null });
  await waitForMapIdle(page);
  await page.getByRole('button', { name: 'Locate me' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'map-location-off');
});

test('map offline', async ({ openApp }) => {
  const page = await openApp({ account, path: '/map' });
  await expect(getPin(page, 'Trattoria Nova')).toBeVisible();
  await waitForMapIdle(page);
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await captureScreen(page, 'map-offline');
});

test('map first opened offline', async ({ openApp }) => {
  const page = await openApp({ account, path: '/places' });
  await expect(page.getByText('Trattoria Nova')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('The map appears when you’re back online.')).toBeVisible();
  await captureScreen(page, 'map-not-loaded');
});

test('map during the first load', async ({ openApp }) => {
  const page = await openApp({ account, path: STATIC_FILE_PATH });
  await page.route('**/places/versions', () => {});
  await page.goto('/map');
  await expect(page.getByRole('progressbar', { name: 'Loading your places' })).toBeVisible();
  await captureScreen(page, 'map-loading');
});

test('map after a failed first load', async ({ openApp }) => {
  const page = await openApp({ account, path: STATIC_FILE_PATH });
  await page.route('**/places/versions', (route) => route.fulfill({ status: 500 }));
  await page.goto('/map');
  await expect(page.getByText('Couldn’t load your places')).toBeVisible();
  await captureMap(page, 'map-error');
});

import type { Page } from '@playwright/test';

import { HELSINKI } from '@test/fakes/location';
import {
  type Account,
  createAccount,
  createPlace,
  likePlace,
  makeFriends,
  sharePlace,
} from '@test/server/accounts';

import { captureScreen, captureScreenWithText } from '../support/captureScreen';
import { createAccountWithFriends } from '../support/createAccountWithFriends';
import { expect, test } from '../support/fixtures';
import { getPin, waitForMapIdle } from '../support/map';

const PULL_URL_PATTERN = '**/places/versions';
const MARKET_HALL = { lat: 60.1662, lng: 24.9425 };
const LISBON = { lat: 38.7139, lng: -9.1394 };

async function createAccountWithPins() {
  const [viewer, marco, leila] = await createAccountWithFriends('Marco Rossi', 'Leila Haddad');
  await makeFriends(marco, leila);

  const ownPlaces = [
    { name: 'Kiasma', categoryId: 'sight', lat: 60.1735, lng: 24.9385 },
    { name: 'Paper Shop', categoryId: 'shop', lat: 60.1675, lng: 24.9385 },
    { name: 'Corner Bakery', categoryId: 'cafe', lat: 60.1721, lng: 24.9462 },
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

let account: Account;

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

test('map with a preview that is pending sync', async ({ openApp }) => {
  const page = await openApp({ account, path: '/map' });
  await getPin(page, 'The Lamp Room').click();
  await waitForMapIdle(page);
  await page.context().setOffline(true);
  await page.getByRole('group', { name: 'Preview' }).getByLabel(/^Like/).click();
  await captureScreenWithText(page, 'map-pending-sync', 'Pending sync');
});

test('map with hundreds of places', async ({ openApp }) => {
  const [owner, friend] = await createAccountWithFriends('Marco Rossi');
  for (let index = 0; index < 200; index++) {
    // A spiral with the golden angle spreads the places evenly around the viewer.
    const radius = 0.0005 * Math.sqrt(index);
    const lat = HELSINKI.lat + radius * Math.sin(index * 2.4);
    const lng = HELSINKI.lng + 2 * radius * Math.cos(index * 2.4);
    const place = await createPlace(owner, { name: `Place ${index}`, lat, lng });
    if (index % 15 === 0) await likePlace(friend, await sharePlace(owner, place, friend));
  }
  const page = await openApp({ account: owner, path: '/map' });
  await expect(page.getByRole('button', { name: /more places$/ }).first()).toBeVisible();
  await captureMap(page, 'map-many');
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

test('map without friends’ places, outside the imported regions', async ({ openApp }) => {
  const newAccount = await createAccount('Tom');
  const page = await openApp({ account: newAccount, path: '/map', position: LISBON });
  await page.getByRole('radio', { name: 'Friends’' }).click();
  await captureScreenWithText(page, 'map-no-friend-places', /no street map yet$/);
});

test('map with location refused', async ({ openApp }) => {
  const page = await openApp({ account, path: '/map', position: null });
  await waitForMapIdle(page);
  await page.getByRole('button', { name: 'Locate me' }).click();
  await captureScreenWithText(page, 'map-location-off', 'Location is off');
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
  await captureScreenWithText(page, 'map-not-loaded', 'The map appears when you’re back online.');
});

test('map during the first load', async ({ openApp }) => {
  const page = await openApp({
    account,
    path: '/map',
    beforeLoad: (page) => page.route(PULL_URL_PATTERN, () => {}),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading your places' })).toBeVisible();
  await captureScreen(page, 'map-loading');
});

test('map after a failed first load', async ({ openApp }) => {
  const page = await openApp({
    account,
    path: '/map',
    beforeLoad: (page) => page.route(PULL_URL_PATTERN, (route) => route.fulfill({ status: 500 })),
  });
  await expect(page.getByText('Couldn’t load your places')).toBeVisible();
  await captureMap(page, 'map-error');
});

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Place } from '@/api/types';
import { type Account, createAccount, createPlace } from '@test/server/accounts';

import { captureScreen, captureScreenWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { waitForMapIdle } from '../support/map';

const ROUTE_URL_PATTERN = '**/geo/route?*';

let account: Account;
let nearPlace: Place;
let farPlace: Place;

test.beforeAll(async () => {
  account = await createAccount('Aino Virtanen');
  nearPlace = await createPlace(account, {
    name: 'Trattoria Nova',
    address: 'Unioninkatu 18',
    lat: 60.166,
    lng: 24.951,
  });
  farPlace = await createPlace(account, {
    name: 'The Old Tampere Observation Tower Café and Legendary Doughnut Bakery',
    categoryId: 'cafe',
    lat: 61.4963,
    lng: 23.732,
  });
});

const getDirectionsPath = ({ id }: Pick<Place, 'id'>) => `/places/${id}/directions`;

async function captureDirections(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await waitForMapIdle(page);
  await captureScreen(page, name);
}

async function waitForWalkingRoute(page: Page) {
  await expect(page.getByText(/on foot$/)).toBeVisible();
  await waitForMapIdle(page);
}

const selectDriving = (page: Page) => page.getByRole('radio', { name: 'Drive' }).click();

test('walking route', async ({ openApp }) => {
  const page = await openApp({ account, path: getDirectionsPath(nearPlace) });
  await captureDirections(page, /on foot$/, 'directions-walk');
});

test('driving route', async ({ openApp }) => {
  const page = await openApp({ account, path: getDirectionsPath(nearPlace) });
  await selectDriving(page);
  await captureDirections(page, /by car$/, 'directions-drive');
});

test('route loading', async ({ openApp }) => {
  const page = await openApp({ account, path: getDirectionsPath(nearPlace) });
  await waitForWalkingRoute(page);
  await page.route(ROUTE_URL_PATTERN, () => {});
  await selectDriving(page);
  await expect(page.getByRole('progressbar', { name: 'Finding the route' })).toBeVisible();
  await captureScreen(page, 'directions-loading');
});

for (const { name, status, code, text } of [
  { name: 'no-route', status: 422, code: 'no_route', text: 'No driving route found' },
  { name: 'error', status: 500, code: 'internal_error', text: 'Couldn’t get the route' },
]) {
  test(`route request answered with ${code}`, async ({ openApp }) => {
    const page = await openApp({ account, path: getDirectionsPath(nearPlace) });
    await waitForWalkingRoute(page);
    await page.route(ROUTE_URL_PATTERN, (route) =>
      route.fulfill({ status, json: { code, detail: 'Stubbed failure' } }),
    );
    await selectDriving(page);
    await captureDirections(page, text, `directions-${name}`);
  });
}

test('place outside the imported regions', async ({ openApp }) => {
  const page = await openApp({ account, path: getDirectionsPath(farPlace) });
  await captureDirections(page, 'No routes in this area yet', 'directions-outside-coverage');
});

test('directions offline', async ({ openApp }) => {
  const page = await openApp({ account, path: getDirectionsPath(nearPlace) });
  await waitForWalkingRoute(page);
  await page.context().setOffline(true);
  await selectDriving(page);
  await captureDirections(page, 'Needs a connection', 'directions-offline');
});

test('directions with location refused', async ({ openApp }) => {
  const page = await openApp({ account, path: getDirectionsPath(nearPlace), position: null });
  await captureDirections(page, 'Location is off', 'directions-location-off');
});

test('directions to a place that is no longer shared', async ({ openApp }) => {
  const page = await openApp({ account, path: getDirectionsPath({ id: randomUUID() }) });
  await captureScreenWithText(page, 'directions-no-longer-shared', 'No longer shared');
});

test('directions during the first load', async ({ openApp }) => {
  const page = await openApp({
    account,
    path: getDirectionsPath(nearPlace),
    beforeLoad: (page) => page.route('**/places/versions', () => {}),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading the place' })).toBeVisible();
  await captureScreen(page, 'directions-first-load');
});

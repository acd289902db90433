import {
  createAccount,
  createPlace,
  getApiUrl,
  likePlace,
  recommendPlace,
} from '@test/server/accounts';

import { captureScreen, captureScreenWithText } from '../support/captureScreen';
import { createAccountWithFriends } from '../support/createAccountWithFriends';
import { expect, test } from '../support/fixtures';
import { getButton, scrollBy } from '../support/locators';
import {
  createFriendGroup,
  createLongTextPlace,
  createSharedPlace,
  LONG_NOTE,
} from '../support/sampleData';

const LISBON_PLACE_FIELDS = {
  name: 'Miradouro da Graça',
  categoryId: 'sight',
  lat: 38.7163,
  lng: -9.1315,
  likeInNote: 'Come for the sunset.',
};

/** Returns an account with four picks 500 m to 1 km away, one in Lisbon and a place of its own. */
async function createAccountWithPicks() {
  const { aino, marco, leila, tom, trattoria } = await createFriendGroup({ lat: 60.1645 });
  await likePlace(aino, trattoria);
  const crane = await createSharedPlace(marco, [aino, tom], {
    name: 'Little Crane',
    categoryId: 'cafe',
    lat: 60.1755,
    tags: ['terrace'],
  });
  await likePlace(tom, crane, 'Cardamom buns come out warm at ten.');
  await createSharedPlace(tom, [aino], {
    name: 'Ravintola Pohjoisrannan Vanha Makasiini ja Viinikellari',
    lat: 60.176,
    likeInNote: LONG_NOTE,
  });
  const bar = await createPlace(leila, { name: 'The Lamp Room', categoryId: 'bar', lat: 60.177 });
  await recommendPlace(leila, bar, aino, 'For Friday?');
  await createSharedPlace(leila, [aino], LISBON_PLACE_FIELDS);
  await createPlace(aino, { name: 'Arkadia Books', categoryId: 'shop', lat: 60.1752 });
  return aino;
}

test('Nearby with picks, filters and notes', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithPicks(), path: '/nearby' });
  const searchField = page.getByRole('searchbox', { name: 'Search nearby' });
  await captureScreenWithText(page, 'nearby-picks', 'Trattoria Nova');

  await scrollBy(page, 720);
  await captureScreenWithText(page, 'nearby-sections', 'More nearby');

  await searchField.fill('terrace');
  await captureScreenWithText(page, 'nearby-query', '2 places');
  await searchField.fill('zzzz');
  await captureScreenWithText(page, 'nearby-no-matches', 'Nothing more nearby');
  await getButton(page, 'Clear filters').click();

  await page.getByRole('radio', { name: '500 m' }).click();
  await captureScreenWithText(page, 'nearby-widen', 'No picks within 500 m');
  await getButton(page, 'Widen to 1 km').click();

  await getButton(page, /^Whose taste/).click();
  await page.getByRole('checkbox', { name: /^Tom/ }).click();
  await captureScreenWithText(page, 'nearby-taste', 'Whose taste?');
  await getButton(page, 'All friends').click();

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: /^Like Little Crane/ }).click();
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Ask for the off-menu tiramisu.');
  await captureScreenWithText(page, 'nearby-note', 'What should friends know?');
  await getButton(page, 'Save note').click();
  await captureScreenWithText(page, 'nearby-offline', 'Needs a connection');
});

test('Nearby without location access', async ({ openApp }) => {
  const page = await openApp({
    account: await createAccountWithPicks(),
    path: '/nearby',
    position: null,
  });
  await captureScreenWithText(page, 'nearby-no-location', 'Where friends have picks');

  await getButton(page, /^Change area/).click();
  await captureScreenWithText(page, 'nearby-cities', 'Use your current location');
  const searchField = page.getByRole('searchbox', { name: 'Search cities' });
  await searchField.fill('zzzzzz');
  await captureScreenWithText(page, 'nearby-city-no-matches', 'No city found');
  await searchField.fill('lis');
  await captureScreenWithText(page, 'nearby-city-search', 'United Kingdom');

  await page.getByRole('dialog').getByRole('button', { name: 'Lisbon, 1 pick' }).click();
  await captureScreenWithText(page, 'nearby-other-city', 'No place data here');
});

test('Nearby with long text', async ({ openApp }) => {
  const { aino, friend, place } = await createLongTextPlace();
  await recommendPlace(friend, place, aino);
  const page = await openApp({ account: aino, path: '/nearby' });
  await captureScreenWithText(page, 'nearby-long-text', place.name);
});

test('Nearby with a friend who has no picks in range', async ({ openApp }) => {
  const [aino, leila] = await createAccountWithFriends('Leila Haddad');
  const page = await openApp({ account: aino, path: '/nearby' });
  await captureScreenWithText(page, 'nearby-no-picks', 'No picks yet');

  await createSharedPlace(leila, [aino], LISBON_PLACE_FIELDS);
  await captureScreenWithText(page, 'nearby-picks-elsewhere', 'No picks around here');
});

test('Nearby without friends, and with a failing provider', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/nearby' });
  await expect(getButton(page, /, \d+ m/).first()).toBeVisible();
  await captureScreenWithText(page, 'nearby-no-friends', 'Better with friends');

  await page.route('**/geo/search?*', (route) => route.fulfill({ status: 500 }));
  await page.getByRole('radio', { name: '2 km' }).click();
  await captureScreenWithText(page, 'nearby-error', 'Couldn’t search nearby');

  await page.route('**/geo/search?*', () => {});
  await page.getByRole('radio', { name: '5 km' }).click();
  await expect(page.getByRole('progressbar', { name: 'Searching nearby' })).toBeVisible();
  await captureScreen(page, 'nearby-loading');
});

test('Nearby during and after a failed first load', async ({ openApp }) => {
  const versionsUrl = `${getApiUrl()}/places/versions`;
  const page = await openApp({
    account: await createAccount('Aino'),
    path: '/nearby',
    beforeLoad: (newPage) => newPage.route(versionsUrl, (route) => route.abort()),
  });
  await captureScreenWithText(page, 'nearby-load-error', 'Couldn’t load the picks');

  await page.route(versionsUrl, () => {});
  await getButton(page, 'Try again').last().click();
  await expect(page.getByRole('progressbar', { name: 'Loading friends’ picks' })).toBeVisible();
  await captureScreen(page, 'nearby-first-load');
});

test('Nearby before the position is known', async ({ openApp }) => {
  const page = await openApp({
    account: await createAccount('Aino'),
    path: '/nearby',
    beforeLoad: (newPage) =>
      newPage.addInitScript(() => {
        navigator.geolocation.getCurrentPosition = () => {};
      }),
  });
  await captureScreenWithText(page, 'nearby-locating', 'Finding you…');
});

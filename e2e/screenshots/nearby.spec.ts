import type { Page } from '@playwright/test';

import {
  type Account,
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

const LONG_NOTE =
  'Go on a weekday before six, because the queue is hopeless afterwards. Skip the starters, share ' +
  'two mains and leave room for the baked apple. In summer they open a tiny terrace in the yard ' +
  'that nobody seems to know about, so ask at the counter.';

async function createFriendGroup() {
  const viewer = await createAccount('Aino Virtanen');
  const marco = await createAccount('Marco Rossi');
  const leila = await createAccount('Leila Haddad');
  const sara = await createAccount('Sara Lindqvist');
  for (const friend of [marco, leila, sara]) await makeFriends(viewer, friend);
  for (const friend of [leila, sara]) await makeFriends(marco, friend);

  async function addPick(owner: Account, fields: Parameters<typeof createPlace>[1]) {
    const place = await createPlace(owner, fields);
    await sharePlace(owner, place, viewer);
    return place;
  }

  const nova = await addPick(marco, {
    name: 'Trattoria Nova',
    lat: 60.1645,
    likeInNote: 'Get the cacio e pepe and sit at the counter.',
  });
  const crane = await addPick(marco, {
    name: 'Little Crane',
    categoryId: 'cafe',
    lat: 60.1755,
    tags: ['terrace'],
  });
  for (const place of [nova, crane]) await sharePlace(marco, place, sara);
  await sharePlace(marco, nova, leila);
  for (const account of [leila, sara, viewer]) await likePlace(account, nova);
  await likePlace(sara, crane, 'Cardamom buns come out warm at ten.');
  await addPick(sara, {
    name: 'Ravintola Pohjoisrannan Vanha Makasiini ja Viinikellari',
    lat: 60.176,
    likeInNote: LONG_NOTE,
  });
  const lampRoom = await addPick(leila, { name: 'The Lamp Room', categoryId: 'bar', lat: 60.177 });
  await recommendPlace(leila, lampRoom, viewer, 'For Friday?');
  await addPick(leila, {
    name: 'Miradouro da Graça',
    categoryId: 'sight',
    lat: 38.7163,
    lng: -9.1315,
    likeInNote: 'Come for the sunset.',
  });
  await createPlace(viewer, { name: 'Arkadia Books', categoryId: 'shop', lat: 60.1752 });
  return viewer;
}

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, `nearby-${name}`);
}

test('picks, filters and notes', async ({ openApp }) => {
  const page = await openApp({ account: await createFriendGroup(), path: '/nearby' });
  const searchField = page.getByRole('searchbox', { name: 'Search nearby' });
  await captureWithText(page, 'Trattoria Nova', 'picks');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 720);
  await captureWithText(page, 'More nearby', 'sections');

  await searchField.fill('terrace');
  await captureWithText(page, '2 places', 'query');
  await searchField.fill('zzzz');
  await captureWithText(page, 'Nothing more nearby', 'no-matches');
  await getButton(page, 'Clear filters').click();

  await page.getByRole('radio', { name: '500 m' }).click();
  await captureWithText(page, 'No picks within 500 m', 'widen');
  await getButton(page, 'Widen to 1 km').click();

  await getButton(page, /^Whose taste/).click();
  await page.getByRole('checkbox', { name: /^Sara/ }).click();
  await captureWithText(page, 'Whose taste?', 'taste');
  await getButton(page, 'All friends').click();

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: /^Like Little Crane/ }).click();
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Ask for the off-menu tiramisu.');
  await captureWithText(page, 'What should friends know?', 'note');
  await getButton(page, 'Save note').click();
  await captureWithText(page, 'Needs a connection', 'offline');
});

test('cities', async ({ openApp }) => {
  const page = await openApp({
    account: await createFriendGroup(),
    path: '/nearby',
    position: null,
  });
  await captureWithText(page, 'Where friends have picks', 'no-location');

  await getButton(page, /^Change area/).click();
  await captureWithText(page, 'Use your current location', 'cities');
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('lis');
  await captureWithText(page, 'United Kingdom', 'city-search');

  await page.getByRole('dialog').getByRole('button', { name: 'Lisbon, 1 pick' }).click();
  await captureWithText(page, 'No place data here', 'other-city');
});

test('without friends', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/nearby' });
  await expect(getButton(page, /, \d+ m/).first()).toBeVisible();
  await captureWithText(page, 'Better with friends', 'no-friends');

  await page.route('**/geo/search?*', (route) => route.fulfill({ status: 500 }));
  await page.getByRole('radio', { name: '2 km' }).click();
  await captureWithText(page, 'Couldn’t search nearby', 'error');

  await page.route('**/geo/search?*', () => {});
  await page.getByRole('radio', { name: '5 km' }).click();
  await expect(page.getByRole('progressbar', { name: 'Searching nearby' })).toBeVisible();
  await captureScreen(page, 'nearby-loading');
});

test('during and after a failed first load', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/blank' });
  const versionsUrl = `${getApiUrl()}/places/versions`;
  await page.route(versionsUrl, (route) => route.abort());
  await page.goto('/nearby');
  await captureWithText(page, 'Couldn’t load the picks', 'load-error');

  await page.route(versionsUrl, () => {});
  await getButton(page, 'Try again').last().click();
  await expect(page.getByRole('progressbar', { name: 'Loading friends’ picks' })).toBeVisible();
  await captureScreen(page, 'nearby-first-load');
});

test('before the position is known', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/blank' });
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await page.goto('/nearby');
  await captureWithText(page, 'Finding you…', 'locating');
});

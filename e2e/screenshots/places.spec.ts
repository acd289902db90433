import { createAccount, createPlace, likePlace, sharePlace } from '@test/server/accounts';

import { captureScreen, captureScreenWithText } from '../support/captureScreen';
import { createAccountWithFriends } from '../support/createAccountWithFriends';
import { expect, test } from '../support/fixtures';
import { getButton, scrollBy } from '../support/locators';

const VERSIONS_URL_PATTERN = '**/places/versions';
const LONG_LIST_PLACE_COUNT = 200;

async function createAccountWithPlaces() {
  const [aino, marco, leila] = await createAccountWithFriends('Marco Rossi', 'Leila Haddad');

  const trattoria = await createPlace(marco, {
    name: 'Trattoria Nova',
    tags: ['pasta', 'date night'],
  });
  await sharePlace(marco, trattoria, aino);
  await likePlace(aino, trattoria);
  const bar = await createPlace(leila, {
    name: 'The Lamp Room',
    categoryId: 'bar',
    tags: ['jazz'],
  });
  await sharePlace(leila, bar, aino);

  await createPlace(aino, { name: 'Hotel Spree', categoryId: 'hotel', lat: 52.52, lng: 13.405 });
  await createPlace(aino, { name: 'Harbour Steps', categoryId: 'sight', tags: ['sunset'] });
  const shop = await createPlace(aino, { name: 'Paper & Ink', categoryId: 'shop' });
  await sharePlace(aino, shop, leila);
  await createPlace(aino, { name: 'Little Crane', categoryId: 'cafe', tags: ['breakfast'] });
  return aino;
}

test('Places with content', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithPlaces(), path: '/places' });
  await captureScreenWithText(page, 'places', '6 places');

  await page.getByRole('checkbox', { name: 'Group by City' }).click();
  await captureScreen(page, 'places-by-city');

  await scrollBy(page, 2000);
  await captureScreen(page, 'places-scrolled');

  await page.getByRole('searchbox').fill('sauna');
  await captureScreenWithText(page, 'places-no-matches', 'No matches');
});

test('Places offline', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithPlaces(), path: '/places' });
  const likeInButton = page.getByRole('checkbox', { name: 'Like Little Crane' });
  await expect(likeInButton).toBeVisible();
  await page.context().setOffline(true);
  await likeInButton.click();
  await expect(likeInButton).not.toBeChecked();
  await likeInButton.click();
  await captureScreenWithText(page, 'places-offline', 'Pending sync');
});

test('Places with long text', async ({ openApp }) => {
  const [aino, friend] = await createAccountWithFriends('Maximiliana-Wilhelmina von Hohenzollern');
  await createPlace(aino, { name: 'مطعم الياسمين', tags: ['拉麺'] });
  const place = await createPlace(friend, {
    name: 'The Extraordinarily Long-Named Neighbourhood Bistro, Bakery and Natural Wine Bar',
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    tags: ['sourdough and cardamom', 'natural wine by a glass', 'terrace'],
  });
  await sharePlace(friend, place, aino);

  const page = await openApp({ account: aino, path: '/places' });
  await captureScreenWithText(page, 'places-long-text', '2 places');
});

test('Places with hundreds of rows', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const categoryIds = ['restaurant', 'cafe', 'bar', 'hotel', 'shop', 'sight', 'other'];
  for (let index = 0; index < LONG_LIST_PLACE_COUNT; index += 1) {
    const categoryId = categoryIds[index % categoryIds.length];
    await createPlace(account, { name: `Place ${index + 1}`, categoryId });
  }
  const page = await openApp({ account, path: '/places' });
  await captureScreenWithText(page, 'places-many', `${LONG_LIST_PLACE_COUNT} places`);
});

test('Places when empty', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/places' });
  await captureScreenWithText(page, 'places-empty', 'No places yet');

  await page.getByRole('radio', { name: 'Friends’' }).click();
  await captureScreenWithText(page, 'places-friends-empty', 'Nothing shared yet');
});

test('Places during and after a failed first load', async ({ openApp }) => {
  const page = await openApp({
    account: await createAccount('Aino'),
    path: '/places',
    beforeLoad: (page) => page.route(VERSIONS_URL_PATTERN, (route) => route.abort()),
  });
  await captureScreenWithText(page, 'places-error', 'Try again');

  await page.route(VERSIONS_URL_PATTERN, () => {});
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('progressbar', { name: 'Loading places' })).toBeVisible();
  await captureScreen(page, 'places-loading');
});

test('Recovery after a render error', async ({ openApp }) => {
  const account = await createAccount('Aino');
  await createPlace(account, { name: 'Trattoria Nova' });
  const page = await openApp({
    account,
    // A card throws when it renders a place whose `tags` is null.
    beforeLoad: (page) =>
      page.route('**/places/batch-get', async (route) => {
        const response = await route.fetch();
        const body = (await response.text()).replace('"tags":[]', '"tags":null');
        await route.fulfill({ response, body });
      }),
  });
  await captureScreenWithText(page, 'recovery', 'Your places and unsent changes are safe');
});

import { unwrapResponse } from '@/api/client';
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

async function createFriendGroup() {
  const [aino, marco, leila] = await Promise.all(
    ['Aino Virtanen', 'Marco Rossi', 'Leila Haddad'].map(createAccount),
  );
  await Promise.all([
    makeFriends(aino, marco),
    makeFriends(aino, leila),
    makeFriends(marco, leila),
  ]);

  const trattoria = await createPlace(marco, {
    name: 'Trattoria Nova',
    tags: ['pasta', 'date night'],
  });
  await sharePlace(marco, trattoria, aino);
  await sharePlace(marco, trattoria, leila);
  await likePlace(leila, trattoria);
  await likePlace(aino, trattoria);

  const bar = await createPlace(leila, {
    name: 'The Lamp Room',
    categoryId: 'bar',
    tags: ['jazz'],
  });
  await sharePlace(leila, bar, aino);
  await createPlace(aino, { name: 'Hotel Spree', categoryId: 'hotel', lat: 52.52, lng: 13.405 });
  await createPlace(aino, { name: 'Harbour Steps', categoryId: 'sight', tags: ['sunset'] });
  await sharePlace(
    aino,
    await createPlace(aino, { name: 'Paper & Ink', categoryId: 'shop' }),
    leila,
  );
  await createPlace(aino, { name: 'Little Crane', categoryId: 'cafe', tags: ['breakfast'] });
  return { aino, marco, leila, trattoria, bar };
}

test('Places with content', async ({ openApp }) => {
  const { aino } = await createFriendGroup();
  const page = await openApp({ account: aino, path: '/places' });
  await expect(page.getByText('6 places')).toBeVisible();
  await captureScreen(page, 'places');

  await page.getByRole('checkbox', { name: 'Group by City' }).click();
  await captureScreen(page, 'places-by-city');

  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'places-scrolled');

  await page.getByRole('searchbox').fill('sauna');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'places-no-matches');
});

test('Places offline', async ({ openApp }) => {
  const { aino } = await createFriendGroup();
  const page = await openApp({ account: aino, path: '/places' });
  await expect(page.getByText('6 places')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Like Little Crane' }).click();
  await page.getByRole('checkbox', { name: 'Like Little Crane' }).click();
  await expect(page.getByText('Pending sync')).toBeVisible();
  await captureScreen(page, 'places-offline');
});

test('Places and Inbox with long text', async ({ openApp }) => {
  const [aino, friend] = await Promise.all(
    ['Aino', 'Maximiliana-Wilhelmina von Hohenzollern'].map(createAccount),
  );
  await makeFriends(aino, friend);
  const place = await createPlace(friend, {
    name: 'The Extraordinarily Long-Named Neighbourhood Bistro, Bakery and Natural Wine Bar',
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    tags: ['sourdough and cardamom', 'natural wine by a glass', 'terrace'],
  });
  await recommendPlace(
    friend,
    place,
    aino,
    'Go early and ask for the table by the oven. '.repeat(6),
  );
  await createPlace(aino, { name: 'مطعم الياسمين', tags: ['拉麺'] });

  const page = await openApp({ account: aino, path: '/places' });
  await expect(page.getByText('2 places')).toBeVisible();
  await captureScreen(page, 'places-long-text');
  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await captureScreen(page, 'inbox-long-text');
});

test('Places and Inbox when empty', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/places' });
  await expect(page.getByText('No places yet')).toBeVisible();
  await captureScreen(page, 'places-empty');

  await page.getByRole('radio', { name: 'Friends’' }).click();
  await captureScreen(page, 'places-friends-empty');

  await page.getByRole('button', { name: 'Inbox' }).click();
  await captureScreen(page, 'inbox-empty');
});

test('Places during and after a failed first load', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/blank' });
  const versionsUrl = `${getApiUrl()}/places/versions`;
  await page.route(versionsUrl, (route) => route.abort());
  await page.goto('/places');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'places-error');

  await page.route(versionsUrl, () => {});
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading places' })).toBeVisible();
  await captureScreen(page, 'places-loading');
});

test('Inbox with content', async ({ openApp }) => {
  const { aino, marco, leila, trattoria, bar } = await createFriendGroup();
  const unsharedPlace = await createPlace(leila, { name: 'Pop-up Kitchen' });
  await recommendPlace(leila, unsharedPlace, aino, 'Only open this summer.');
  const params = { path: { place_id: unsharedPlace.id } };
  await unwrapResponse(leila.api.DELETE('/places/{place_id}/shares', { params }));
  await recommendPlace(leila, bar, aino);

  const page = await openApp({ account: aino, path: '/places' });
  await expect(page.getByRole('button', { name: 'Inbox, 2 unread' })).toBeVisible();
  await recommendPlace(marco, trattoria, aino, 'Get the cacio e pepe and sit at the counter.');
  await expect(page.getByText('Marco recommends Trattoria Nova')).toBeVisible();
  await captureScreen(page, 'inbox-toast');

  await page.goto('/inbox');
  await page.getByRole('button', { name: 'Mark as read: No longer shared' }).click();
  await captureScreen(page, 'inbox');
});

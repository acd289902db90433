import type { BrowserContext, Page } from '@playwright/test';

import { unwrapResponse } from '@/api/client';
import type { Place } from '@/api/types';
import {
  type Account,
  createAccount,
  createPlace,
  getApiUrl,
  makeFriends,
  sharePlace,
} from '@test/server/accounts';

import { expect, test } from './support/fixtures';
import { readStoredValues } from './support/readStoredValues';

/** Blocks the API only, so that a page can still load the web client's files. */
async function blockApi(context: BrowserContext) {
  await context.route(`${getApiUrl()}/**`, (route) => route.abort());
}

async function restoreApi(page: Page) {
  await page.context().unrouteAll();
  // A return to the foreground syncs at once, whereas the next poll can take 15 s.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

async function createViewerWithPlaces(names: string[]) {
  const [viewer, friend] = await Promise.all([createAccount('Aino'), createAccount('Mikko')]);
  await makeFriends(viewer, friend);
  const places: Place[] = [];
  for (const name of names) {
    places.push(await sharePlace(friend, await createPlace(friend, { name }), viewer));
  }
  return { viewer, friend, places };
}

async function getLikeInCounts({ api }: Account, places: Place[]) {
  const body = { ids: places.map(({ id }) => id) };
  const fetched = await unwrapResponse(api.POST('/places/batch-get', { body }));
  return fetched.map(({ likeInCount }) => likeInCount);
}

function getLikeInButton(page: Page, placeName: string) {
  return page.getByRole('checkbox', { name: `Like ${placeName}` });
}

test('a cold start without the server shows the cache and sends queued writes later', async ({
  openApp,
}) => {
  const { viewer, places } = await createViewerWithPlaces(['Löyly']);
  const page = await openApp({ account: viewer });
  await expect(getLikeInButton(page, 'Löyly')).toBeVisible();
  await expect.poll(() => readStoredValues(page)).toContain('Löyly');
  await blockApi(page.context());
  await getLikeInButton(page, 'Löyly').click();
  await expect(page.getByText('Pending sync')).toBeVisible();

  await page.reload();

  await expect(getLikeInButton(page, 'Löyly')).toBeChecked();
  await expect(page.getByText('Pending sync')).toBeVisible();
  await restoreApi(page);
  await expect(page.getByText('Pending sync')).toBeHidden();
  expect(await getLikeInCounts(viewer, places)).toEqual([2]);
});

test('two tabs share one outbox, and send each write once', async ({ openApp }) => {
  const { viewer, places } = await createViewerWithPlaces(['Löyly', 'Regatta']);
  const firstTab = await openApp({ account: viewer });
  await expect(getLikeInButton(firstTab, 'Löyly')).toBeVisible();
  const context = firstTab.context();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(getLikeInButton(secondTab, 'Regatta')).toBeVisible();
  const likeInStatuses: number[] = [];
  context.on('response', (response) => {
    if (response.request().method() === 'PUT') likeInStatuses.push(response.status());
  });
  await context.setOffline(true);

  await getLikeInButton(firstTab, 'Löyly').click();
  await getLikeInButton(secondTab, 'Regatta').click();

  for (const tab of [firstTab, secondTab])
    await expect(tab.getByText('Pending sync')).toHaveCount(2);
  await context.setOffline(false);
  for (const tab of [firstTab, secondTab])
    await expect(tab.getByText('Pending sync')).toHaveCount(0);
  await expect.poll(() => likeInStatuses).toEqual([200, 200]);
  expect(await getLikeInCounts(viewer, places)).toEqual([2, 2]);
});

test('a like-in queued on a place that was since unshared removes the place', async ({
  openApp,
}) => {
  const { viewer, friend, places } = await createViewerWithPlaces(['Löyly']);
  const page = await openApp({ account: viewer });
  await expect(getLikeInButton(page, 'Löyly')).toBeVisible();
  await page.context().setOffline(true);
  await getLikeInButton(page, 'Löyly').click();
  await expect(page.getByText('Pending sync')).toBeVisible();
  const params = { path: { place_id: places[0].id } };
  await unwrapResponse(friend.api.DELETE('/places/{place_id}/shares', { params }));

  await page.context().setOffline(false);

  await expect(page.getByText('No longer shared')).toBeVisible();
  await expect(getLikeInButton(page, 'Löyly')).toBeHidden();
});

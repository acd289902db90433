import { unwrapResponse } from '@/api/client';
import { createAccount, createPlace, getApiUrl, recommendPlace } from '@test/server/accounts';

import { captureScreen, captureScreenWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createFriendGroup, createLongTextPlace, LONG_NOTE } from '../support/sampleData';
import { uploadPhotos } from '../support/uploadPhotos';

test('Inbox with content, and offline', async ({ openApp }) => {
  const { aino, marco, leila, trattoria } = await createFriendGroup();
  await uploadPhotos(marco, trattoria, ['pasta']);
  const unsharedPlace = await createPlace(leila, { name: 'Pop-up Kitchen' });
  await recommendPlace(leila, unsharedPlace, aino, 'Only open this summer.');
  const params = { path: { place_id: unsharedPlace.id } };
  await unwrapResponse(leila.api.DELETE('/places/{place_id}/shares', { params }));
  const bar = await createPlace(leila, { name: 'The Lamp Room', categoryId: 'bar' });
  await recommendPlace(leila, bar, aino);

  const page = await openApp({ account: aino, path: '/places' });
  await expect(getButton(page, 'Inbox, 2 unread')).toBeVisible();
  await recommendPlace(marco, trattoria, aino, 'This is the one for Friday. Shall I book?');
  await captureScreenWithText(page, 'inbox-toast', 'Marco recommends Trattoria Nova');

  await page.goto('/inbox');
  await getButton(page, /^Mark as read: The Lamp Room/).click();
  await captureScreenWithText(page, 'inbox', '2 unread');

  await page.context().setOffline(true);
  await getButton(page, 'Mark all as read').click();
  await captureScreenWithText(page, 'inbox-offline', 'All caught up');
});

test('Inbox with long text', async ({ openApp }) => {
  const { aino, friend, place } = await createLongTextPlace();
  await recommendPlace(friend, place, aino, LONG_NOTE);
  const page = await openApp({ account: aino, path: '/inbox' });
  await captureScreenWithText(page, 'inbox-long-text', place.name);
});

test('Inbox when empty', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/inbox' });
  await captureScreenWithText(page, 'inbox-empty', 'No recommendations yet');
});

test('Inbox during and after a failed first load', async ({ openApp }) => {
  const versionsUrl = `${getApiUrl()}/places/versions`;
  const page = await openApp({
    account: await createAccount('Aino'),
    path: '/inbox',
    beforeLoad: (newPage) => newPage.route(versionsUrl, (route) => route.abort()),
  });
  await captureScreenWithText(page, 'inbox-error', 'We couldn’t load your Inbox');

  await page.route(versionsUrl, () => {});
  await getButton(page, 'Try again').last().click();
  await expect(page.getByRole('progressbar', { name: 'Loading Inbox' })).toBeVisible();
  await captureScreen(page, 'inbox-loading');
});

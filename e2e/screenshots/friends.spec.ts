import { unwrapResponse } from '@/api/client';
import {
  createAccount,
  createPlace,
  getApiUrl,
  likePlace,
  makeFriends,
  requestFriendship,
  sharePlace,
} from '@test/server/accounts';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  createInviteCode,
  getFriendCard,
  getUserSearchField,
  redeemInviteCode,
} from '../support/friends';
import { getButton, getField } from '../support/locators';

const LONG_NAME = 'Maximiliane von Hohenberg-Schwarzenstein';
const LISBON = { lat: 38.71, lng: -9.14, city: 'Lisbon', countryCode: 'PT' };

async function createFriendGroup() {
  const [aino, marco, maximiliane, leila, sara] = await Promise.all(
    ['Aino Virtanen', 'Marco Rossi', LONG_NAME, 'Leila Haddad', 'Sara Lind'].map(createAccount),
  );
  await makeFriends(aino, marco);
  await makeFriends(aino, maximiliane);
  await requestFriendship(leila, aino);
  await requestFriendship(aino, sara);
  await unwrapResponse(marco.api.PATCH('/me', { body: { phone: '+358401234567' } }));

  for (const fields of [
    { name: 'Trattoria Nova', likeInNote: 'Get the cacio e pepe and sit at the counter.' },
    { name: 'The Lamp Room', categoryId: 'bar' },
  ]) {
    await sharePlace(marco, await createPlace(marco, fields), aino);
  }
  const cafe = await createPlace(aino, { name: 'Little Crane', categoryId: 'cafe' });
  await sharePlace(aino, cafe, marco);
  await likePlace(marco, cafe, 'Cardamom buns come out warm at ten.');
  await createPlace(aino, { name: 'Harbour Books', categoryId: 'shop' });
  await createPlace(aino, { name: 'Ramen Koto' });
  await createPlace(aino, { name: 'Miradouro da Graça', categoryId: 'sight', ...LISBON });
  return { aino, marco, maximiliane, sara };
}

test('Friends, search and a new invite', async ({ openApp }) => {
  const { aino } = await createFriendGroup();
  const page = await openApp({ account: aino, path: '/friends' });
  await expect(getButton(page, 'Share places with Maximiliane')).toBeVisible();
  await captureScreen(page, 'friends-list');

  await getUserSearchField(page).fill('sara');
  await expect(page.getByText('On Pinfolk')).toBeVisible();
  await captureScreen(page, 'friends-search');

  await getUserSearchField(page).fill('nobody@example.com');
  await expect(page.getByText('No one found')).toBeVisible();
  await captureScreen(page, 'friends-search-empty');

  await getButton(page, 'Invite a friend').click();
  await expect(getButton(page, 'Copy invite')).toBeEnabled();
  await captureScreen(page, 'invite-new');
  await getButton(page, 'Close').click();

  await page.context().setOffline(true);
  await getUserSearchField(page).fill('marc');
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await captureScreen(page, 'friends-search-offline');

  await getButton(page, 'Clear search').click();
  await getButton(page, 'Accept Leila Haddad').click();
  await expect(page.getByText('Couldn’t accept Leila’s request')).toBeVisible();
  await captureScreen(page, 'friends-offline');

  await getButton(page, 'Invite a friend').click();
  await expect(page.getByText('Couldn’t create an invite')).toBeVisible();
  await captureScreen(page, 'invite-new-error');
});

test('Friend profile and Share places', async ({ openApp }) => {
  const { aino, maximiliane, sara } = await createFriendGroup();
  const page = await openApp({ account: aino, path: '/friends' });
  await getFriendCard(page, 'Marco Rossi').click();
  await expect(page.getByText('Also likes')).toBeVisible();
  await captureScreen(page, 'friend-profile');

  await getButton(page, 'Remove friend').click();
  await captureScreen(page, 'friend-remove');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Share places').click();
  await getButton(page, 'Select all in Helsinki').click();
  await captureScreen(page, 'share-places');
  await getButton(page, 'Share 2 places').click();
  await expect(page.getByText('2 places shared with Marco')).toBeVisible();

  await page.goto(`/friends/${maximiliane.user.id}`);
  await expect(page.getByText('Nothing shared yet')).toBeVisible();
  await captureScreen(page, 'friend-profile-empty');

  await page.goto(`/friends/${sara.user.id}`);
  await expect(page.getByText('No longer a friend')).toBeVisible();
  await captureScreen(page, 'friend-removed');
});

test('Received invites', async ({ openApp }) => {
  const [aino, marco, leila] = await Promise.all(
    ['Aino Virtanen', 'Marco Rossi', 'Leila Haddad'].map(createAccount),
  );
  const [usedCode, validCode, ownCode] = await Promise.all(
    [marco, marco, aino].map(createInviteCode),
  );
  await redeemInviteCode(leila, usedCode);
  const page = await openApp({ account: aino, path: '/friends' });
  await expect(page.getByText('No friends yet')).toBeVisible();
  await captureScreen(page, 'friends-empty');

  async function captureCode(code: string, expectedText: string, name: string) {
    await getButton(page, 'Enter a code').click();
    await getField(page, 'Invite code').fill(code);
    await getButton(page, 'Continue').click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
    await getButton(page, 'Close').click();
  }

  // An invite takes 14 days to expire, so this one response is stubbed.
  await page.route(`${getApiUrl()}/invites/EXP23456`, (route) =>
    route.fulfill({ json: { code: 'EXP23456', status: 'expired', inviter: marco.user } }),
  );
  await captureCode('EXP23456', 'This invite has expired', 'invite-expired');
  await captureCode('ZZZZ2222', 'We don’t know this invite code', 'invite-unknown');
  await captureCode(usedCode, 'This invite has already been used', 'invite-used');
  await captureCode(ownCode, 'This is your own invite', 'invite-own');
  await captureCode(validCode, 'Marco invited you', 'invite-valid');
  await redeemInviteCode(aino, validCode);
  await getButton(page, 'Share places').click();
  await expect(page.getByText('Save a place you love')).toBeVisible();
  await captureScreen(page, 'share-places-empty');
  await getButton(page, 'Back').click();
  await captureCode(validCode, 'You and Marco are friends', 'invite-accepted');
});

test('First load and notification settings', async ({ openApp }) => {
  const account = await createAccount('Aino Virtanen');
  const page = await openApp({ account, path: '/profile/notifications' });
  await page.getByRole('switch', { name: 'Like-ins on my places' }).click();
  await captureScreen(page, 'notification-settings');

  const uncachedPage = await openApp({ account, path: '/blank' });
  const friendshipsUrl = `${getApiUrl()}/friendships`;
  await uncachedPage.route(friendshipsUrl, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', detail: 'Stubbed failure' } }),
  );
  await uncachedPage.goto('/friends');
  await expect(uncachedPage.getByText('We couldn’t load your friends')).toBeVisible();
  await captureScreen(uncachedPage, 'friends-error');

  await uncachedPage.route(friendshipsUrl, () => {});
  await getButton(uncachedPage, 'Try again').click();
  await expect(uncachedPage.getByRole('progressbar', { name: 'Loading friends' })).toBeVisible();
  await captureScreen(uncachedPage, 'friends-loading');
});

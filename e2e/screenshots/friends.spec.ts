import { unwrapResponse } from '@/api/client';
import { buildFriend, buildFriendship } from '@test/factories';
import {
  createAccount,
  createEmail,
  createPlace,
  getApiUrl,
  likePlace,
  makeFriends,
  requestFriendship,
  sharePlace,
} from '@test/server/accounts';

import { submitSignUpForm } from '../support/auth';
import { captureScreen, captureScreenWithText } from '../support/captureScreen';
import { createAccountWithFriends } from '../support/createAccountWithFriends';
import { expect, test } from '../support/fixtures';
import {
  createInviteCode,
  getFriendCard,
  getUserSearchField,
  redeemInviteCode,
} from '../support/friends';
import { closeSheet, getButton, getField, scrollBy } from '../support/locators';

const LONG_NAME = 'Maximiliane von Hohenberg-Schwarzenstein';
const LISBON = { lat: 38.71, lng: -9.14, city: 'Lisbon', countryCode: 'PT' };

const FIRST_NAMES =
  'Aada Bruno Chiara Daniel Elif Femi Greta Hugo Inês Jonas Kaito Lena Mikko'.split(' ');
const LAST_NAMES = 'Aalto Berg Costa Dubois Ekholm Fischer Koski Lind Moreau Novak Okafor'.split(
  ' ',
);

function getFriendshipsUrl() {
  return `${getApiUrl()}/friendships`;
}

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
  await captureScreenWithText(page, 'friends-search', 'On Pinfolk');

  await getUserSearchField(page).fill('nobody@example.com');
  await captureScreenWithText(page, 'friends-search-empty', 'No one found');

  await getButton(page, 'Invite a friend').click();
  await expect(getButton(page, 'Copy invite')).toBeEnabled();
  await captureScreen(page, 'invite-new');
  await closeSheet(page);

  await page.context().setOffline(true);
  await getUserSearchField(page).fill('marc');
  await captureScreenWithText(page, 'friends-search-offline', 'Needs a connection');

  await getButton(page, 'Clear search').click();
  await getButton(page, 'Accept Leila Haddad').click();
  await captureScreenWithText(page, 'friends-offline', 'Couldn’t accept Leila’s request');

  await getButton(page, 'Invite a friend').click();
  await captureScreenWithText(page, 'invite-new-error', 'Couldn’t create an invite');
});

test('Friend profile and Share places', async ({ openApp }) => {
  const { aino, maximiliane, sara } = await createFriendGroup();
  const page = await openApp({ account: aino, path: '/friends' });
  await getFriendCard(page, 'Marco Rossi').click();
  await captureScreenWithText(page, 'friend-profile', 'Also likes');

  await getButton(page, 'Remove friend').click();
  await captureScreen(page, 'friend-remove');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Share places').click();
  await getButton(page, 'Select all in Helsinki').click();
  await captureScreen(page, 'share-places');
  await getButton(page, 'Share 2 places').click();
  await expect(page.getByText('2 places shared with Marco')).toBeVisible();

  await page.goto(`/friends/${maximiliane.user.id}`);
  await captureScreenWithText(page, 'friend-profile-empty', 'Nothing shared yet');

  await page.goto(`/friends/${sara.user.id}`);
  await captureScreenWithText(page, 'friend-removed', 'No longer a friend');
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
  await captureScreenWithText(page, 'friends-empty', 'No friends yet');

  async function captureInvite(code: string, expectedText: string, name: string) {
    await getButton(page, 'Enter a code').click();
    await getField(page, 'Invite code').fill(code);
    await getButton(page, 'Continue').click();
    await captureScreenWithText(page, name, expectedText);
    await closeSheet(page);
  }

  // An invite takes 14 days to expire, so this one response is stubbed.
  await page.route(`${getApiUrl()}/invites/EXP23456`, (route) =>
    route.fulfill({ json: { code: 'EXP23456', status: 'expired', inviter: marco.user } }),
  );
  await captureInvite('EXP23456', 'This invite has expired', 'invite-expired');
  await captureInvite('ZZZZ2222', 'We don’t know this invite code', 'invite-unknown');
  await captureInvite(usedCode, 'This invite has already been used', 'invite-used');
  await captureInvite(ownCode, 'This is your own invite', 'invite-own');
  await captureInvite(validCode, 'Marco invited you', 'invite-valid');
  await redeemInviteCode(aino, validCode);
  await getButton(page, 'Share places').click();
  await captureScreenWithText(page, 'share-places-empty', 'Save a place you love');
  await getButton(page, 'Back').click();
  await captureInvite(validCode, 'You and Marco are friends', 'invite-accepted');
});

test('An invited friend who has no name yet', async ({ openApp }) => {
  const [aino] = await createAccountWithFriends('Marco Rossi');
  const page = await openApp({ account: aino, path: '/friends' });
  const inviteePage = await openApp({ path: `/invite/${await createInviteCode(aino)}` });
  await submitSignUpForm(inviteePage, createEmail());
  await captureScreenWithText(page, 'friends-new-friend', 'Just joined');
});

test('Notification settings', async ({ openApp }) => {
  const account = await createAccount('Aino Virtanen');
  const page = await openApp({ account, path: '/profile/notifications' });
  await page.getByRole('switch', { name: 'Like-ins on my places' }).click();
  await captureScreen(page, 'notification-settings');
});

test('First load', async ({ openApp }) => {
  const failure = { status: 500, json: { code: 'internal_error', detail: 'Stubbed failure' } };
  const page = await openApp({
    account: await createAccount('Aino Virtanen'),
    path: '/friends',
    beforeLoad: (newPage) => newPage.route(getFriendshipsUrl(), (route) => route.fulfill(failure)),
  });
  await captureScreenWithText(page, 'friends-error', 'We couldn’t load your friends');

  await page.route(getFriendshipsUrl(), () => {});
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('progressbar', { name: 'Loading friends' })).toBeVisible();
  await captureScreen(page, 'friends-loading');
});

test('Hundreds of friends', async ({ openApp }) => {
  const account = await createAccount('Aino Virtanen');
  // Real accounts would each take a password hash.
  const json = Array.from({ length: 300 }, (_, index) => {
    const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
    const lastName = LAST_NAMES[index % LAST_NAMES.length];
    const username = `${firstName.toLowerCase()}${index}`;
    const user = buildFriend({ displayName: `${firstName} ${lastName}`, username });
    return buildFriendship({ user, addresseeId: account.user.id });
  });
  const page = await openApp({
    account,
    path: '/friends',
    beforeLoad: (newPage) => newPage.route(getFriendshipsUrl(), (route) => route.fulfill({ json })),
  });
  await expect(page.getByText('300 people')).toBeVisible();
  await scrollBy(page, 4000);
  await captureScreen(page, 'friends-many');
});

test('Searching places to share while offline', async ({ openApp }) => {
  const [aino, marco] = await createAccountWithFriends('Marco Rossi');
  await createPlace(aino, { name: 'Ravintola Kolme Kruunua ja Kruununhaan vanha kellaribaari' });
  for (const name of LAST_NAMES)
    await createPlace(aino, { name: `Café ${name}`, categoryId: 'cafe' });
  const page = await openApp({ account: aino, path: `/friends/${marco.user.id}/share` });
  const searchField = page.getByRole('searchbox', { name: 'Search your places' });
  await searchField.fill('sushi');
  await captureScreenWithText(page, 'share-places-no-matches', 'No matches');

  await searchField.fill('ko');
  await page.context().setOffline(true);
  await captureScreenWithText(page, 'share-places-offline', 'You’re offline');
});

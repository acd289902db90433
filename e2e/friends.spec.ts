import { createAccount, createPlace, makeFriends, sharePlace } from '@test/server/accounts';

import { signIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { createInviteCode, getFriendCard, redeemInviteCode } from './support/friends';
import { getButton } from './support/locators';
import { readStoredValues } from './support/readStoredValues';

test('an invite link survives sign-in and a reload, and asks first', async ({ openApp }) => {
  const [aino, marco] = await Promise.all(['Aino', 'Marco'].map(createAccount));
  const code = await createInviteCode(aino);
  const page = await openApp({ path: `/invite/${code}` });
  await expect(page).toHaveURL('/sign-up');
  // A reload aborts an IndexedDB write that has not committed.
  await expect.poll(() => readStoredValues(page)).toContain(code);
  await page.reload();
  await expect(getButton(page, 'Create account')).toBeVisible();
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Sign in to join your friend.')).toBeVisible();
  await signIn(page, marco);

  await getButton(page, 'Accept invite').click();

  await expect(getFriendCard(page, 'Aino')).toBeVisible();
});

test('a used invite leads to a friend request', async ({ openApp }) => {
  const [aino, marco, leila] = await Promise.all(['Aino', 'Marco', 'Leila'].map(createAccount));
  const code = await createInviteCode(aino);
  await redeemInviteCode(leila, code);
  const inviterPage = await openApp({ account: aino, path: '/friends' });
  const page = await openApp({ account: marco, path: `/invite/${code}` });

  await getButton(page, 'Send friend request').click();

  await expect(getButton(page, 'Cancel request to Aino')).toBeEnabled();
  await expect(getButton(inviterPage, 'Accept Marco')).toBeVisible();
});

test('sharing a city reaches the friend live, without the other cities', async ({ openApp }) => {
  const [aino, marco] = await Promise.all(['Aino', 'Marco'].map(createAccount));
  await makeFriends(aino, marco);
  await createPlace(aino, { name: 'Trattoria Nova' });
  await createPlace(aino, { name: 'Tasca do Rio', lat: 38.71, lng: -9.14, city: 'Lisbon' });
  const friendPage = await openApp({ account: marco, path: `/friends/${aino.user.id}` });
  await expect(friendPage.getByText('Nothing shared yet')).toBeVisible();
  const page = await openApp({ account: aino, path: '/friends' });

  await getButton(page, 'Share places with Marco').click();
  await getButton(page, 'Select all in Helsinki').click();
  await getButton(page, 'Share 1 place').click();

  await expect(friendPage.getByRole('button', { name: /^Trattoria Nova, / })).toBeVisible();
  await expect(friendPage.getByText('Tasca do Rio')).toHaveCount(0);
});

test('removing a friend closes their open view of the places', async ({ openApp }) => {
  const [aino, marco] = await Promise.all(['Aino', 'Marco'].map(createAccount));
  await makeFriends(aino, marco);
  await sharePlace(aino, await createPlace(aino, { name: 'Trattoria Nova' }), marco);
  const friendPage = await openApp({ account: marco, path: `/friends/${aino.user.id}` });
  await expect(friendPage.getByRole('button', { name: /^Trattoria Nova, / })).toBeVisible();
  const page = await openApp({ account: aino, path: `/friends/${marco.user.id}` });

  await getButton(page, 'Remove friend').click();
  await getButton(page, 'Remove').click();

  await expect(friendPage.getByText('No longer a friend')).toBeVisible();
  await expect(friendPage.getByText('Trattoria Nova')).toHaveCount(0);
});

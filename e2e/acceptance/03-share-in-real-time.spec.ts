import { createAccount, createPlace, listPushes, makeFriends } from '@test/server/accounts';

import { expect, test } from '../support/fixtures';

const DELIVERY_TIMEOUT_MS = 5000;

test('Acceptance check 3: Share in real time', async ({ openApp }) => {
  const [owner, friend] = await Promise.all([createAccount('Aino'), createAccount('Marco')]);
  await makeFriends(owner, friend);
  const place = await createPlace(owner, { name: 'Trattoria Nova' });
  const listFriendPushes = async () =>
    (await listPushes()).filter(({ userId }) => userId === friend.user.id);
  const earlierPushCount = (await listFriendPushes()).length;
  const friendPage = await openApp({ account: friend, path: '/inbox' });
  await expect(friendPage.getByText('No recommendations yet')).toBeVisible();
  const ownerPage = await openApp({ account: owner, path: `/places/${place.id}` });

  await ownerPage.getByRole('button', { name: 'Share', exact: true }).click();
  const sheet = ownerPage.getByRole('dialog', { name: 'Share with friends' });
  await sheet.getByRole('checkbox', { name: 'Marco' }).click();
  await sheet.getByRole('textbox', { name: 'Message' }).fill('Get the cacio e pepe');
  await sheet.getByRole('button', { name: 'Send' }).click();

  const inboxItem = friendPage.getByRole('button', {
    name: 'Unread, Trattoria Nova, from Aino, Get the cacio e pepe',
  });
  await expect(inboxItem).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
  await expect(ownerPage.getByText('Pending sync')).toHaveCount(0);
  await inboxItem.click();
  await expect(friendPage.getByText('Aino recommended it to you')).toBeVisible();
  await expect
    .poll(async () => (await listFriendPushes()).slice(earlierPushCount))
    .toEqual([expect.objectContaining({ title: expect.stringContaining('Aino') })]);
});

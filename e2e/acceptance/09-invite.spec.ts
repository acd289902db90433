import { createAccount, createEmail } from '@test/server/accounts';

import { completeOnboarding, submitSignUpForm } from '../support/auth';
import { expect, test } from '../support/fixtures';
import { getFriendCard } from '../support/friends';
import { getButton, openTab } from '../support/locators';

test('Acceptance check 9: Invite', async ({ openApp }) => {
  const inviterPage = await openApp({ account: await createAccount('Aino'), path: '/friends' });
  await inviterPage.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await getButton(inviterPage, 'Invite a friend').click();
  await getButton(inviterPage, 'Copy invite').click();
  await expect(inviterPage.getByText('Invite copied')).toBeVisible();
  const message = await inviterPage.evaluate(() => navigator.clipboard.readText());
  const inviteUrl = new URL(/http\S+/.exec(message)![0]);

  const inviteePage = await openApp({ path: inviteUrl.pathname });
  await submitSignUpForm(inviteePage, createEmail());
  await completeOnboarding(inviteePage, 'Marco');

  await expect(
    inviteePage.getByRole('heading', { name: 'You and Aino are friends' }),
  ).toBeVisible();
  await getButton(inviteePage, 'Done').click();
  await openTab(inviteePage, 'Friends');
  await expect(getFriendCard(inviteePage, 'Aino')).toBeVisible();
  await expect(getFriendCard(inviterPage, 'Marco')).toBeVisible();
});

import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createEmail, getApiUrl } from '@test/server/accounts';

import { completeOnboarding, signUp } from './support/auth';
import { expect, test } from './support/fixtures';
import { getFriendCard, getUserSearchField } from './support/friends';
import { getButton, getField, openTab } from './support/locators';
import { savePlace } from './support/placeForm';

async function signUpAndOnboard(page: Page, displayName: string) {
  await signUp(page, createEmail());
  await completeOnboarding(page, displayName);
  await expect(page.getByText('No places yet')).toBeVisible();
}

test('two new users become friends, and one likes the place that the other shares', async ({
  openApp,
}) => {
  const [ownerPage, friendPage] = await Promise.all([openApp(), openApp()]);
  // The username is generated from the name, and the digits keep it unique.
  const usernameSuffix = randomInt(1e9);
  const friendName = `Marco ${usernameSuffix}`;

  await test.step('sign up', () =>
    Promise.all([signUpAndOnboard(ownerPage, 'Aino'), signUpAndOnboard(friendPage, friendName)]));

  await test.step('become friends', async () => {
    await openTab(ownerPage, 'Friends');
    await getUserSearchField(ownerPage).fill(`marco${usernameSuffix}`);
    await getButton(ownerPage, `Add ${friendName}`).click();
    await friendPage.getByRole('tab', { name: 'Friends, 1 waiting' }).click();
    await getButton(friendPage, 'Accept Aino').click();
    await expect(getFriendCard(friendPage, 'Aino')).toBeVisible();
    await expect(getFriendCard(ownerPage, friendName)).toBeVisible();
  });

  await test.step('save a place that the friend cannot open', async () => {
    await openTab(ownerPage, 'Places');
    await getButton(ownerPage, 'Add').click();
    await getField(ownerPage, 'Name').fill('Trattoria Nova');
    await expect(ownerPage.getByText('current position')).toBeVisible();
    // A place that the server does not have yet would also show as no longer shared.
    const [placeId] = await Promise.all([
      savePlace(ownerPage),
      ownerPage.waitForResponse(
        (response) =>
          response.url() === `${getApiUrl()}/places` &&
          response.request().method() === 'POST' &&
          response.ok(),
      ),
    ]);
    await friendPage.goto(`/places/${placeId}`);
    await expect(friendPage.getByText('No longer shared')).toBeVisible();
    await getButton(friendPage, 'Back').click();
    await expect(friendPage.getByText('No places yet')).toBeVisible();
  });

  await test.step('share it', async () => {
    await getButton(ownerPage, 'Share').click();
    await ownerPage.getByRole('checkbox', { name: friendName }).click();
    await getButton(ownerPage, 'Send').click();
    await expect(friendPage.getByRole('button', { name: /^Trattoria Nova, / })).toBeVisible();
  });

  await test.step('like it in', async () => {
    await friendPage.getByRole('checkbox', { name: 'Like Trattoria Nova, 1 like-in' }).click();
    const name = 'Like Trattoria Nova, 2 like-ins';
    await expect(friendPage.getByRole('checkbox', { name })).toBeChecked();
    await expect(ownerPage.getByRole('checkbox', { name })).toBeChecked();
  });
});

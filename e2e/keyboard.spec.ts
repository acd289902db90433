import type { Locator, Page } from '@playwright/test';

import { createAccount, createPlace, sharePlace } from '@test/server/accounts';

import { createAccountWithFriends } from './support/createAccountWithFriends';
import { expect, test } from './support/fixtures';
import { getButton, getField, openTab } from './support/locators';

const MAX_TAB_COUNT = 40;

/** Presses Tab until `target` has the focus. */
async function focusWithTab(target: Locator) {
  await expect(target).toBeVisible();
  // A sheet that is sliding out moves the focus when it unmounts.
  await expect(target.page().locator('[aria-modal]', { hasNot: target })).toHaveCount(0);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not focus ${target}`);
}

async function focusAndPressKey(target: Locator, key: 'Enter' | 'Space') {
  await focusWithTab(target);
  await target.page().keyboard.press(key);
}

async function typeIntoField(page: Page, label: string, text: string) {
  await focusWithTab(getField(page, label));
  await page.keyboard.type(text);
}

test('a place is saved and shared by keyboard alone, without location access', async ({
  openApp,
}) => {
  const [aino] = await createAccountWithFriends('Marco');
  const page = await openApp({ position: null });

  await test.step('sign in', async () => {
    await typeIntoField(page, 'Email', aino.email);
    await typeIntoField(page, 'Password', aino.password);
    await page.keyboard.press('Enter');
  });

  await test.step('save a place', async () => {
    await focusAndPressKey(getButton(page, 'Add'), 'Enter');
    await focusAndPressKey(getButton(page, /^Pick from nearby results/), 'Enter');
    await expect(page.getByText('Where should we look?')).toBeVisible();
    await focusAndPressKey(getButton(page, 'Choose a city').last(), 'Enter');
    await expect(getField(page, 'Search cities')).toBeFocused();
    await typeIntoField(page, 'Search cities', 'Helsinki');
    await focusAndPressKey(getButton(page, /^Helsinki/).first(), 'Enter');
    await typeIntoField(page, 'Search in Helsinki', 'Ateneum');
    await focusAndPressKey(getButton(page, /^Ateneum, /).first(), 'Enter');
    await focusAndPressKey(getButton(page, 'Save place'), 'Enter');
  });

  await test.step('share it', async () => {
    await focusAndPressKey(getButton(page, 'Share'), 'Enter');
    await focusAndPressKey(page.getByRole('checkbox', { name: 'Marco' }), 'Space');
    await focusAndPressKey(getButton(page, 'Send'), 'Enter');
  });

  await expect(page.getByText(/Shared with 1 friend/).first()).toBeVisible();
  await expect(getButton(page, 'Share')).toBeFocused();
});

test("a friend's pick is found, liked and given a note by keyboard alone", async ({ openApp }) => {
  const [aino, marco] = await createAccountWithFriends('Marco');
  await sharePlace(marco, await createPlace(marco, { name: 'Trattoria Nova' }), aino);
  const page = await openApp({ account: aino });

  await focusAndPressKey(page.getByRole('tab', { name: 'Nearby' }), 'Enter');
  await focusAndPressKey(getButton(page, /^Trattoria Nova, number 1/), 'Enter');
  await expect(page.getByRole('heading', { name: 'What friends say' })).toBeVisible();
  await focusAndPressKey(page.getByRole('checkbox', { name: /^Like Trattoria Nova/ }), 'Space');
  await expect(getField(page, 'Your note')).toBeFocused();
  await page.keyboard.type('Ask for the tiramisu');
  await focusAndPressKey(getButton(page, 'Save note'), 'Enter');

  await expect(getButton(page, 'Edit note')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Like Trattoria Nova/ })).toBeFocused();
});

test('the controls of an inactive tab cannot take the focus', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/places' });
  await expect(page.getByText('No places yet')).toBeVisible();
  const placesSearchField = page.getByLabel('Search names and tags');
  await openTab(page, 'Profile');

  await placesSearchField.focus();

  await expect(placesSearchField).not.toBeFocused();
});

test('Back returns the focus to the card that was opened', async ({ openApp }) => {
  const account = await createAccount('Aino');
  await createPlace(account, { name: 'Trattoria Nova' });
  const page = await openApp({ account, path: '/places' });
  const card = getButton(page, /^Trattoria Nova, Restaurant/);

  await focusAndPressKey(card, 'Enter');
  await focusAndPressKey(getButton(page, 'Back'), 'Enter');

  await expect(card).toBeFocused();
});

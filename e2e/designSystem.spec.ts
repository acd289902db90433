import type { Page } from '@playwright/test';

import { createAccount, createPlace } from '@test/server/accounts';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

async function createAccountWithPlace() {
  const account = await createAccount('Aino');
  await createPlace(account, { name: 'Trattoria Nova' });
  return account;
}

async function openNoteSheet(page: Page) {
  const likeInButton = page.getByRole('checkbox', { name: 'Like Trattoria Nova' });
  await likeInButton.click();
  await expect(likeInButton).not.toBeChecked();
  await likeInButton.click();
  await getButton(page, 'Add note').click();
  const sheet = page.getByRole('dialog', { name: 'What should friends know?' });
  await expect(sheet.getByRole('button', { name: 'Save note' })).toBeInViewport({ ratio: 1 });
  return sheet;
}

test('Space selects a segment', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/places' });
  await page.getByRole('radio', { name: 'Mine' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Mine' })).toBeChecked();
});

test('a sheet keeps keyboard focus inside it', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithPlace(), path: '/places' });
  const sheet = await openNoteSheet(page);
  for (let pressCount = 0; pressCount < 8; pressCount += 1) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
});

test('a press on the backdrop closes a sheet', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithPlace(), path: '/places' });
  const sheet = await openNoteSheet(page);
  await page.mouse.click(195, 200);
  await expect(sheet).toBeHidden();
});

test('Escape asks before a sheet discards typed text', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithPlace(), path: '/places' });
  const sheet = await openNoteSheet(page);
  await sheet.getByRole('textbox').fill('Ask for the tiramisu');
  await page.keyboard.press('Escape');
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a dialog focuses its safe action, which returns the focus', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithPlace(), path: '/places' });
  const noteField = (await openNoteSheet(page)).getByRole('textbox');
  await expect(noteField).toBeFocused();
  await page.keyboard.type('Tiramisu');
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Keep editing')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(noteField).toBeFocused();
});

test('a sheet becomes a centred dialog in a wide window', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithPlace(), path: '/places' });
  const sheet = await openNoteSheet(page);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  const getBottomOffset = () =>
    sheet
      .getByRole('button', { name: 'Save note' })
      .evaluate((button) => button.getBoundingClientRect().bottom);
  await expect.poll(getBottomOffset).toBeGreaterThan(DESKTOP_VIEWPORT.height / 2);
  await expect.poll(getBottomOffset).toBeLessThan(DESKTOP_VIEWPORT.height * 0.75);
});

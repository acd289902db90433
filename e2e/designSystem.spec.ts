import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createAccount, createPlace, getApiUrl } from '@test/server/accounts';

import { expect, test } from './support/fixtures';

async function createAccountWithPlace() {
  const account = await createAccount('Aino');
  return { account, place: await createPlace(account, { name: 'Trattoria Nova' }) };
}

async function openNoteSheet(page: Page) {
  const likeInButton = page.getByRole('checkbox', { name: 'Like Trattoria Nova' });
  await likeInButton.click();
  await expect(likeInButton).not.toBeChecked();
  await likeInButton.click();
  await page.getByRole('button', { name: 'Add note' }).click();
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
  const { account } = await createAccountWithPlace();
  const page = await openApp({ account, path: '/places' });
  const sheet = await openNoteSheet(page);
  for (let pressCount = 0; pressCount < 8; pressCount += 1) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
});

test('a press on the backdrop closes a sheet', async ({ openApp }) => {
  const { account } = await createAccountWithPlace();
  const page = await openApp({ account, path: '/places' });
  const sheet = await openNoteSheet(page);
  await page.mouse.click(195, 200);
  await expect(sheet).toBeHidden();
});

test('Escape asks before a sheet discards typed text', async ({ openApp }) => {
  const { account } = await createAccountWithPlace();
  const page = await openApp({ account, path: '/places' });
  const sheet = await openNoteSheet(page);
  await sheet.getByRole('textbox').fill('Ask for the tiramisu');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a photo that was seen once shows without the server', async ({ openApp, request }) => {
  const { account, place } = await createAccountWithPlace();
  const page = await openApp({ account, path: '/places' });
  const buffer = await page.screenshot({ type: 'jpeg' });
  await request.put(`${getApiUrl()}/places/${place.id}/photos/${randomUUID()}`, {
    headers: { Authorization: `Bearer ${account.token}` },
    multipart: { file: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer } },
    failOnStatusCode: true,
  });
  const cover = page.getByRole('button', { name: /^Trattoria Nova/ }).locator('img');
  const getCoverWidth = () => cover.evaluate((image: HTMLImageElement) => image.naturalWidth);
  await expect.poll(getCoverWidth).toBeGreaterThan(0);

  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText(/^You’re offline/)).toBeVisible();
  await expect.poll(getCoverWidth).toBeGreaterThan(0);
});

import { createAccount, createPlace } from '@test/server/accounts';

import { expect, test } from './support/fixtures';
import { getButton, scrollBy } from './support/locators';

const PLACE_COUNT = 40;

async function createAccountWithLongList() {
  const account = await createAccount('Aino');
  for (let index = 0; index < PLACE_COUNT; index += 1) {
    await createPlace(account, { name: `Place ${index}` });
  }
  return account;
}

test('a list that was covered by another screen stays virtualized', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithLongList(), path: '/places' });
  const names = page.getByText(/^Place \d+$/);
  await page.getByText(`Place ${PLACE_COUNT - 1}`).click();
  await getButton(page, 'Back').click();

  await scrollBy(page, 100_000);

  await expect(page.getByText('Place 0')).toBeInViewport();
  expect(await names.count()).toBeLessThan(PLACE_COUNT / 2);
});

test('a list that lost rows while it was covered shows the remaining ones', async ({ openApp }) => {
  const account = await createAccount('Aino');
  await createPlace(account, { name: 'Little Crane' });
  await createPlace(account, { name: 'Trattoria Nova' });
  const page = await openApp({ account, path: '/places' });
  await page.getByText('Trattoria Nova').click();
  await getButton(page, 'Edit').click();

  await getButton(page, 'Delete place').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Little Crane')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Trattoria Nova/ })).toHaveCount(0);
});

test('a scrolled list shows rows after the window widens', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithLongList(), path: '/places' });
  await expect(page.getByText(`${PLACE_COUNT} places`)).toBeVisible();
  await scrollBy(page, 100_000);
  await expect(page.getByText('Place 0')).toBeInViewport();

  await page.setViewportSize({ width: 1280, height: 800 });

  await expect(page.getByText(`Place ${PLACE_COUNT - 1}`)).toBeInViewport();
});

test('Tab visits recycled rows in display order', async ({ openApp }) => {
  const page = await openApp({ account: await createAccountWithLongList(), path: '/places' });
  await expect(page.getByText(`${PLACE_COUNT} places`)).toBeVisible();
  await scrollBy(page, 100_000);
  await expect(page.getByText('Place 0')).toBeInViewport();
  const getCard = (index: number) => getButton(page, new RegExp(`^Place ${index},`));
  await getCard(0).focus();

  for (let index = 1; index <= 12; index += 1) {
    const likeInButton = page.getByRole('checkbox', { name: new RegExp(`^Like Place ${index},`) });
    await expect(likeInButton).toBeVisible();
    await page.keyboard.press('Shift+Tab');
    await expect(likeInButton).toBeFocused();
    await page.keyboard.press('Shift+Tab');
    await expect(getCard(index)).toBeFocused();
  }
});

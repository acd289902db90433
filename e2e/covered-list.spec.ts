import { createAccount, createPlace } from '@test/server/accounts';

import { expect, test } from './support/fixtures';

const PLACE_COUNT = 40;

test('a list that was covered by another screen stays virtualised', async ({ openApp }) => {
  const account = await createAccount('Aino');
  for (let index = 0; index < PLACE_COUNT; index += 1) {
    await createPlace(account, { name: `Place ${index}` });
  }
  const page = await openApp({ account, path: '/places' });
  const names = page.getByText(/^Place \d+$/);
  await page.getByText(`Place ${PLACE_COUNT - 1}`).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 100_000);

  await expect(page.getByText('Place 0')).toBeInViewport();
  expect(await names.count()).toBeLessThan(PLACE_COUNT / 2);
});

import { createAccount } from '@test/server/accounts';

import { expect, test } from '../support/fixtures';

test('Acceptance check 1: Empty start', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/places' });

  await expect(page.getByRole('heading', { name: 'No places yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page).toHaveURL(/\/places\/new$/);
});

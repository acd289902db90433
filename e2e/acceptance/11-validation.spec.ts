import { createAccount } from '@test/server/accounts';

import { expect, test } from '../support/fixtures';
import { getField } from '../support/locators';

test('Acceptance check 11: Validation', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const page = await openApp({ account, path: '/places/new' });

  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(page.getByText('Name required')).toBeInViewport();
  await expect(getField(page, 'Name')).toBeFocused();
  await expect(page).toHaveURL('/places/new');
  expect((await account.api.GET('/places/versions')).data).toEqual([]);
});

import { createAccount, createPlace } from '@test/server/accounts';

import { expect, test } from '../support/fixtures';
import { getPin } from '../support/map';

test('Acceptance check 6: Map', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const place = await createPlace(account, { name: 'Trattoria Nova' });
  await createPlace(account, { name: 'Little Crane', lat: 60.1725, lng: 24.941 });
  const page = await openApp({ account });

  await page.getByRole('tab', { name: 'Map' }).click();
  await getPin(page, 'Trattoria Nova').click();
  const preview = page.getByRole('group', { name: 'Preview' });
  await preview.getByRole('button', { name: /^Trattoria Nova/ }).click();

  await expect(page).toHaveURL(`/places/${place.id}`);
  await expect(page.getByRole('heading', { name: 'Trattoria Nova' })).toBeVisible();
});

import { createAccount, createPlace } from '@test/server/accounts';

import { expect, test } from '../support/fixtures';
import { getField } from '../support/locators';
import { waitForMapIdle } from '../support/map';
import { fetchPlace, savePlace } from '../support/placeForm';

test('Acceptance check 10: Offline edit', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const { id } = await createPlace(account, { name: 'Trattoria Nova', notes: 'Before' });
  const page = await openApp({ account, path: `/places/${id}/edit` });
  const pendingBadge = page.getByText('Pending sync').filter({ visible: true });
  await waitForMapIdle(page);

  await page.context().setOffline(true);
  await getField(page, 'Private notes').fill('Written in airplane mode');
  await savePlace(page);

  await expect(pendingBadge).toBeVisible();
  expect(await fetchPlace(account, id)).toMatchObject({ notes: 'Before' });

  await page.context().setOffline(false);

  await expect(pendingBadge).toHaveCount(0);
  expect(await fetchPlace(account, id)).toMatchObject({ notes: 'Written in airplane mode' });
});

import { createAccount, createPlace } from '@test/server/accounts';

import { expect, test } from '../support/fixtures';

test('Acceptance check 5: Grouping', async ({ openApp }) => {
  const account = await createAccount('Aino');
  await createPlace(account, { name: 'Trattoria Nova', lat: 60.1685, lng: 24.946 });
  await createPlace(account, { name: 'Little Crane', lat: 60.171, lng: 24.941 });
  await createPlace(account, { name: 'Bäckerei Süß', lat: 52.52, lng: 13.405 });
  const page = await openApp({ account, path: '/places' });

  await page.getByRole('checkbox', { name: 'Group by City' }).click();

  const headings = page.getByRole('heading', { level: 2 });
  await expect(headings).toHaveCount(2);
  const getGroupRow = (city: string) => headings.filter({ hasText: city }).locator('..');
  await expect(getGroupRow('Helsinki')).toHaveText('Helsinki2 places');
  await expect(getGroupRow('Berlin')).toHaveText('Berlin1 place');
});

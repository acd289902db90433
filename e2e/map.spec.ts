import { createAccount, createPlace } from '@test/server/accounts';

import { expect, test } from './support/fixtures';
import { getPin, waitForMapIdle } from './support/map';

async function createAccountWithPlaces(...places: { name: string; lat?: number; lng?: number }[]) {
  const account = await createAccount('Aino');
  for (const fields of places) await createPlace(account, fields);
  return account;
}

test('pressing a cluster zooms in to its pins', async ({ openApp }) => {
  const account = await createAccountWithPlaces(
    { name: 'Little Crane', lat: 60.169, lng: 24.945 },
    { name: 'Lamp Room', lat: 60.1693, lng: 24.9455 },
  );
  const page = await openApp({ account, path: '/map' });

  await page.getByRole('button', { name: 'Group of 2 places' }).click();

  await expect(getPin(page, 'Little Crane')).toBeInViewport();
  await expect(getPin(page, 'Lamp Room')).toBeInViewport();
});

test('the keyboard reaches each venue at one position', async ({ openApp }) => {
  const account = await createAccountWithPlaces({ name: 'Soup Stall' }, { name: 'Fish Counter' });
  const page = await openApp({ account, path: '/map' });

  await page.getByRole('button', { name: 'Group of 2 places' }).press('Enter');
  await expect(page.getByText('Fish Counter')).toBeInViewport();
  await expect(page.getByRole('group', { name: 'Preview' })).toBeFocused();
  await page.getByRole('button', { name: 'Next place' }).press('Enter');

  await expect(page.getByText('Soup Stall')).toBeInViewport();
});

test('a map first opened offline loads when the connection returns', async ({ openApp }) => {
  const account = await createAccountWithPlaces({ name: 'Trattoria Nova' });
  const page = await openApp({ account, path: '/places' });
  await expect(page.getByText('Trattoria Nova')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('The map appears when you’re back online.')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getPin(page, 'Trattoria Nova')).toBeVisible();
});

test('tiles that failed offline load when the connection returns', async ({ openApp }) => {
  const account = await createAccountWithPlaces({ name: 'Aurora', lat: 38.7139, lng: -9.1394 });
  const page = await openApp({ account, path: '/map' });
  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport();
  await waitForMapIdle(page);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Show nearest places' }).click();
  await expect(getPin(page, 'Aurora')).toBeInViewport();
  await expect(page.getByText('This area needs a connection')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText(/· no street map yet$/)).toBeVisible();
});

/** Writes the README's pictures. The API must hold the demo data; see `TEST_DEMO_DATA`. */
import type { Page } from '@playwright/test';

import { signIn } from '../support/auth';
import { expect, test } from '../support/fixtures';
import { getButton, openTab } from '../support/locators';
import { getPin, waitForMapIdle } from '../support/map';

const DEMO_ACCOUNT = { email: 'aino@example.com', password: 'pinfolk-demo' };
const ANIMATION_DURATION_MS = 1000;

async function capturePicture(page: Page, name: string) {
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

async function waitForPhotos(page: Page) {
  await expect(page.locator('img[src^="blob:"]').filter({ visible: true }).first()).toBeVisible();
}

test('the demo account', async ({ openApp }) => {
  const page = await openApp({ deviceScaleFactor: 2 });
  await signIn(page, DEMO_ACCOUNT);
  await waitForPhotos(page);
  await capturePicture(page, 'places');

  await openTab(page, 'Map');
  await waitForMapIdle(page);
  await getPin(page, 'Trattoria Nova').click();
  await waitForMapIdle(page);
  await capturePicture(page, 'map');

  await openTab(page, 'Nearby');
  await expect(getButton(page, 'Change area: Around you · Helsinki')).toBeVisible();
  await waitForPhotos(page);
  await capturePicture(page, 'nearby');
  await page.emulateMedia({ colorScheme: 'dark' });
  await capturePicture(page, 'nearby-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  // Last, because it marks a recommendation as read, which changes the bell's count.
  await getButton(page, /^Trattoria Nova, number/).click();
  await expect(page.getByRole('heading', { name: 'What friends say' })).toBeVisible();
  await waitForPhotos(page);
  await capturePicture(page, 'detail');
});

import type { Page } from '@playwright/test';

import { createAccount, createPlace } from '@test/server/accounts';

import { expect, test } from '../support/fixtures';
import { waitForMapIdle } from '../support/map';

const ROUTE_MAP_NAME = 'Map of the route to Trattoria Nova';
/** The light theme's `primary`. */
const ROUTE_COLOR = [0x24, 0x68, 0xc4];

/** Counts the route-coloured pixels of the map's canvas, with its markers hidden. */
async function countRoutePixels(page: Page) {
  const screenshot = await page
    .getByRole('region', { name: ROUTE_MAP_NAME })
    .screenshot({ style: '.maplibregl-marker { display: none }' });
  return page.evaluate(
    async ({ bytes, color }) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      // The header's wave and the panel overlap the top and bottom edges.
      const { data } = context.getImageData(0, 30, image.width, image.height - 60);
      return data.filter(
        (_, index) =>
          index % 4 === 0 && color.every((value, channel) => data[index + channel] === value),
      ).length;
    },
    { bytes: [...screenshot], color: ROUTE_COLOR },
  );
}

test('Acceptance check 7: Directions', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const place = await createPlace(account, { name: 'Trattoria Nova', lat: 60.166, lng: 24.95 });
  const page = await openApp({ account, path: `/places/${place.id}` });

  await page.getByRole('button', { name: 'Directions', exact: true }).click();

  await expect(page.getByText(/^\d+ min$/)).toBeVisible();
  await expect(page.getByText(/^\d+ m on foot$/)).toBeVisible();
  await waitForMapIdle(page, ROUTE_MAP_NAME);
  await expect.poll(() => countRoutePixels(page)).toBeGreaterThan(500);
});

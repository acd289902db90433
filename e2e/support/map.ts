import { expect, type Page } from '@playwright/test';

/** Waits until the map named `mapName` has stopped moving and has drawn its tiles. */
export async function waitForMapIdle(page: Page, mapName: string | RegExp = /^Map /) {
  const canvas = page.getByRole('region', { name: mapName });
  await expect(page.locator('[aria-busy="false"]', { has: canvas })).toBeVisible({
    timeout: 30_000,
  });
}

export function getPin(page: Page, placeName: string) {
  return page.getByRole('button', { name: new RegExp(`^${placeName}, .* pin,`) });
}

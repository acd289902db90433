import { expect, type Page } from '@playwright/test';

import { unwrapResponse } from '@/api/client';
import type { Account } from '@test/server/accounts';

const PLACE_DETAIL_URL = /\/places\/([0-9a-f-]{36})$/;

/** Presses Save, and returns the id of the place whose detail screen opens. */
export async function savePlace(page: Page) {
  await page.getByRole('button', { name: /^Save (place|changes)$/ }).click();
  await expect(page).toHaveURL(PLACE_DETAIL_URL);
  return PLACE_DETAIL_URL.exec(page.url())![1]!;
}

/** Null until the server has the place. */
export function fetchPlace({ api }: Account, placeId: string) {
  const params = { path: { place_id: placeId } };
  return unwrapResponse(api.GET('/places/{place_id}', { params })).catch(() => null);
}

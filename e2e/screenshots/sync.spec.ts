import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Operation, OutboxEntry } from '@/sync/operations';
import { buildPlace } from '@test/factories';
import { createAccount, createPlace } from '@test/server/accounts';

import { captureScreen, captureScreenWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

/** Queues `operations` as an earlier offline session would have, without any form validation. */
async function storeOperations(page: Page, userId: string, operations: Operation[]) {
  const entries = operations.map((operation, index): OutboxEntry => ({
    id: randomUUID(),
    sequence: index + 1,
    operation,
    status: 'pending',
    serverErrorCount: 0,
    errorCode: null,
  }));
  await page.evaluate(
    ([prefix, storedEntries]) =>
      new Promise((resolve) => {
        const request = indexedDB.open('pinfolk-data');
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite');
          for (const entry of storedEntries) {
            transaction.objectStore('values').put(JSON.stringify(entry), prefix + entry.id);
          }
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    [`pinfolk:user:${userId}:outbox.v1:`, entries] as const,
  );
}

test('refused changes', async ({ openApp }) => {
  const account = await createAccount('Aino Virtanen');
  const place = await createPlace(account, { name: 'Trattoria Nova' });
  const page = await openApp({ account });
  await expect(page.getByText('Trattoria Nova')).toBeVisible();
  const updatedAt = new Date().toISOString();
  const categoryId = randomUUID();
  const { name, address, city, countryCode, lat, lng, phone, website, notes, tags, providerRef } =
    buildPlace({ name: 'Löyly', address: 'Hernesaarenranta 4', tags: ['sauna', 'sea view'] });
  const location = { address, city, countryCode, lat, lng };
  await storeOperations(page, account.user.id, [
    {
      type: 'editPlace',
      placeId: place.id,
      fields: { categoryId, notes: 'Ask for the table by the window.' },
      updatedAt,
    },
    {
      type: 'createPlace',
      placeId: randomUUID(),
      fields: { ...location, name, categoryId, phone, website, notes, tags, providerRef },
      likeInNote: 'Go at sunset, and bring a towel.',
      updatedAt,
    },
  ]);

  await page.reload();
  await expect(page.getByText('2 changes couldn’t be saved')).toBeVisible();
  await captureScreenWithText(page, 'sync-refusal', 'Couldn’t update Trattoria Nova');
  await getButton(page, 'Review').click();
  await captureScreen(page, 'sync-drafts');
  await getButton(page, /^Discard: New place/).click();
  await captureScreen(page, 'sync-discard');
});

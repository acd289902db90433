import type { Page } from '@playwright/test';

import type { Credentials } from '@/services/syncServices.types';

/** Writes the record that `src/services/tokenStorage.web.ts` reads at start. */
export async function storeCredentials(page: Page, { token, userId }: Credentials) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate(
    (credentials) =>
      new Promise((resolve) => {
        const request = indexedDB.open('pinfolk-session');
        request.onupgradeneeded = () =>
          request.result.createObjectStore('values').put(credentials, 'credentials.v1');
        request.onsuccess = () => resolve(request.result.close());
      }),
    { token, userId },
  );
}

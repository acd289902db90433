import type { Page } from '@playwright/test';

/** Returns the committed values of `src/services/keyValueStorage.web.ts`, joined by newlines. */
export function readStoredValues(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const request = indexedDB.open('pinfolk-data');
        request.onsuccess = () => {
          const read = request.result.transaction('values').objectStore('values').getAll();
          read.onsuccess = () => resolve(read.result.join('\n'));
          request.result.close();
        };
      }),
  );
}

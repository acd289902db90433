import type { Page } from '@playwright/test';

/** Reads in a transaction of its own, so it returns only committed values. */
function readObjectStore(page: Page, databaseName: string, storeName: string) {
  return page.evaluate(
    (names) =>
      new Promise<string[]>((resolve) => {
        const request = indexedDB.open(names.databaseName);
        request.onsuccess = () => {
          const transaction = request.result.transaction(names.storeName);
          const readRequest = transaction.objectStore(names.storeName).getAll();
          readRequest.onsuccess = () => resolve(readRequest.result.map(String));
          request.result.close();
        };
      }),
    { databaseName, storeName },
  );
}

/** Returns the values of `src/services/keyValueStorage.web.ts`, joined by newlines. */
export async function readStoredValues(page: Page) {
  return (await readObjectStore(page, 'pinfolk-data', 'values')).join('\n');
}

/** Counts the images of `src/services/imageStorage.web.ts`. */
export async function countStoredImages(page: Page) {
  return (await readObjectStore(page, 'pinfolk-images', 'blobs')).length;
}

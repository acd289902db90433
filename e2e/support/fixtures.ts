import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import type { Coordinates } from '@/domain/distance';
import { HELSINKI } from '@test/fakes/location';
import type { Account } from '@test/server/accounts';

import { storeCredentials } from './storeCredentials';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

interface OpenAppOptions {
  account?: Pick<Account, 'token' | 'user'>;
  path?: string;
  /** Null leaves location access refused. */
  position?: Coordinates | null;
  deviceScaleFactor?: number;
  /** Runs before the app first loads, to add routes or init scripts. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

export const test = baseTest.extend<{ openApp: (options?: OpenAppOptions) => Promise<Page> }>({
  /** Opens the web client in a new browser context, which represents one user's device. */
  async openApp({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async (options = {}) => {
      const { account, path = '/', position = HELSINKI, deviceScaleFactor, beforeLoad } = options;
      const context = await browser.newContext({
        baseURL: process.env.TEST_WEB_URL,
        viewport: PHONE_VIEWPORT,
        deviceScaleFactor,
        locale: 'en-FI',
        permissions: position ? ['geolocation'] : [],
        geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      const page = await context.newPage();
      if (account) await storeCredentials(page, { token: account.token, userId: account.user.id });
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

import { expect, type Page } from '@playwright/test';

/** The start of the entry point's `identityProviders` property, after minification. */
const PROPERTY_PREFIX = 'identityProviders:(';

const PROVIDERS_SOURCE = `['apple', 'google'].map((name) => ({
  kind: 'prompt',
  name,
  requestCredential: () => Promise.reject(new Error('This provider has no prompt')),
}))`;

/**
 * Patches the bundle so that the app draws its own Apple and Google buttons. The test export has no
 * client ids, and real ones would load scripts from both companies.
 */
export function injectIdentityProviders(page: Page) {
  return page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    expect(source.includes(PROPERTY_PREFIX), `the bundle holds ${PROPERTY_PREFIX}`).toBe(true);
    const body = source.replace(PROPERTY_PREFIX, `identityProviders:${PROVIDERS_SOURCE}||(`);
    await route.fulfill({ response, body });
  });
}

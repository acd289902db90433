import { createAccount, createPlace } from '@test/server/accounts';

import { expect, test } from '../support/fixtures';

test('Acceptance check 8: Call', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const place = await createPlace(account, { name: 'Trattoria Nova', phone: '+358401234567' });
  const page = await openApp({ account, path: `/places/${place.id}` });
  // A `tel:` URL makes no request and commits no navigation, so only the protocol reports it.
  const requestedUrls: string[] = [];
  const devTools = await page.context().newCDPSession(page);
  devTools.on('Page.frameRequestedNavigation', ({ url }) => requestedUrls.push(url));
  await devTools.send('Page.enable');

  await page.getByRole('button', { name: 'Call', exact: true }).click();

  await expect.poll(() => requestedUrls).toEqual(['tel:+358401234567']);
});

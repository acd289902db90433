import { FakeNetwork } from '@test/fakes/network';
import { buildRefusal } from '@test/requests';
import { advanceTime, installFakeTimers } from '@test/timers';

import { createApiClient, unwrapResponse } from './client';
import { getErrorMessage } from './errorMessages';
import { ApiError } from './errors';

installFakeTimers();

function createClient(options = {}) {
  const network = new FakeNetwork(false, true);
  const api = createApiClient({ baseUrl: 'http://api.invalid', fetch: network.fetch, ...options });
  return { network, getMe: () => unwrapResponse(api.GET('/me')) };
}

test('sends the token as a bearer header', async () => {
  const { network, getMe } = createClient({ token: 'secret' });
  network.stubRoute('GET /me', ({ headers }) => ({ body: headers.authorization }));

  await expect(getMe()).resolves.toBe('Bearer secret');
});

test('rejects with the status, code and Retry-After of a refusal', async () => {
  const { network, getMe } = createClient();
  network.stubRoute('GET /me', () => ({
    ...buildRefusal(429, 'rate_limited'),
    headers: { 'Retry-After': '7' },
  }));

  await expect(getMe()).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 7,
  });
});

test('times out after 10 seconds', async () => {
  const { network, getMe } = createClient();
  network.stubRoute('GET /me', () => new Promise(() => {}));
  const result = getMe().catch((error) => error);

  await advanceTime(10_000);

  expect(await result).toMatchObject({ code: 'timeout', isNetworkError: true });
});

test('times out when reading the body ignores the abort signal', async () => {
  const { getMe } = createClient({ fetch: async () => ({ text: () => new Promise(() => {}) }) });
  const result = getMe().catch((error) => error);

  await advanceTime(10_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test("treats a captive portal's page as a network error", async () => {
  const { getMe } = createClient({ fetch: async () => new Response('<html>Accept terms</html>') });

  await expect(getMe()).rejects.toMatchObject({ code: 'network_error' });
});

test("gives a proxy's error page the code unknown_error", async () => {
  const { getMe } = createClient({ fetch: async () => new Response('<html>', { status: 502 }) });

  await expect(getMe()).rejects.toMatchObject({ status: 502, code: 'unknown_error' });
});

test('never shows the technical detail of an unknown code', () => {
  const error = new ApiError(409, 'added_later', 'constraint ck_places violated');

  expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
});

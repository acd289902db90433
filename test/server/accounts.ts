/** Sets up users and places through the real API, for Jest and Playwright tests. */
import { randomInt, randomUUID } from 'node:crypto';

import { createApiClient, unwrapResponse } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { paths } from '@/api/schema.generated';
import type { Place } from '@/api/types';

export type Account = Awaited<ReturnType<typeof createAccount>>;
type NewPlace = paths['/places']['post']['requestBody']['content']['application/json'];

export const PASSWORD = 'correct horse battery';

export function getApiUrl() {
  const apiUrl = process.env.TEST_API_URL;
  if (!apiUrl) throw new Error('TEST_API_URL is not set: the global setup did not start the API');
  return apiUrl;
}

/** A random address that is short enough for screenshots, such as `aino48213@example.com`. */
export function createEmail(displayName = 'Helmi') {
  const [firstName = 'user'] = /^[a-z]+/.exec(displayName.toLowerCase()) ?? [];
  return `${firstName}${randomInt(10_000, 100_000)}@example.com`;
}

function createClient(token?: string) {
  return createApiClient({ baseUrl: getApiUrl(), fetch, token, timeoutMs: 60_000 });
}

async function signUpWithUnusedEmail(displayName: string) {
  for (;;) {
    const body = { email: createEmail(displayName), password: PASSWORD };
    try {
      return await unwrapResponse(createClient().POST('/auth/accounts', { body }));
    } catch (error) {
      if (!hasErrorCode(error, 'email_in_use')) throw error;
    }
  }
}

/** Signs up a user who has finished onboarding. */
export async function createAccount(displayName: string) {
  const { token } = await signUpWithUnusedEmail(displayName);
  const api = createClient(token);
  const user = await unwrapResponse(api.PATCH('/me', { body: { displayName } }));
  return { email: user.email, password: PASSWORD, token, user, api };
}

export async function requestFriendship(requester: Account, addressee: Account) {
  return unwrapResponse(
    requester.api.POST('/friendships', { body: { addresseeId: addressee.user.id } }),
  );
}

export async function makeFriends(first: Account, second: Account) {
  await requestFriendship(first, second);
  return requestFriendship(second, first);
}

export function createPlace(owner: Account, fields: Partial<NewPlace> & { name: string }) {
  const body = { id: randomUUID(), categoryId: 'restaurant', lat: 60.1685, lng: 24.946, ...fields };
  return unwrapResponse(owner.api.POST('/places', { body }));
}

export function sharePlace(owner: Account, place: Place, friend: Account) {
  const path = { place_id: place.id, friend_id: friend.user.id };
  return unwrapResponse(
    owner.api.PUT('/places/{place_id}/shares/{friend_id}', { params: { path } }),
  );
}

export function likePlace(account: Account, place: Place, note?: string) {
  const params = { path: { place_id: place.id } };
  return unwrapResponse(account.api.PUT('/places/{place_id}/like-in', { params, body: { note } }));
}

export function recommendPlace(owner: Account, place: Place, friend: Account, message?: string) {
  const body = { id: randomUUID(), placeId: place.id, toId: friend.user.id, message };
  return unwrapResponse(owner.api.POST('/recommendations', { body }));
}

/** Returns what the development entry's `PushSender` has recorded. */
export async function listPushes() {
  const response = await fetch(`${getApiUrl()}/dev/pushes`);
  return (await response.json()) as { userId: string; title: string; body: string }[];
}

import type { Page } from '@playwright/test';

import { unwrapResponse } from '@/api/client';
import type { Account } from '@test/server/accounts';

export async function createInviteCode({ api }: Account) {
  return (await unwrapResponse(api.POST('/invites'))).code;
}

export function redeemInviteCode({ api }: Account, code: string) {
  return unwrapResponse(api.POST('/invites/{code}/redemption', { params: { path: { code } } }));
}

export function getFriendCard(page: Page, displayName: string) {
  return page.getByRole('button', { name: new RegExp(`^${displayName}, @`) });
}

export function getUserSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search username or email' });
}

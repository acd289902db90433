import type { PublicUser } from '@/api/types';

import { getFirstName } from './likeInSummary';

const MAX_NAME_COUNT = 2;

/** "Marco", "Marco and Leila", "Marco, Leila and 3 more". */
export function formatFirstNames(users: readonly PublicUser[]): string {
  const names = users.slice(0, MAX_NAME_COUNT).map(getFirstName);
  const remainingCount = users.length - names.length;
  return remainingCount > 0
    ? `${names.join(', ')} and ${remainingCount} more`
    : names.join(' and ');
}

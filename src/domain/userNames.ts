import type { PublicUser } from '@/api/types';

const MAX_NAME_COUNT = 2;
const PROVISIONAL_USERNAME_PATTERN = /^user\d{10}$/;

/** Until onboarding, the server sends a provisional username as `displayName`. */
export function isOnboarding({ displayName, username }: PublicUser): boolean {
  return displayName === username && PROVISIONAL_USERNAME_PATTERN.test(username);
}

export function getFirstName({ displayName }: Pick<PublicUser, 'displayName'>): string {
  return displayName.trim().split(/\s+/)[0] ?? displayName;
}

/** "Marco", "Marco and Leila", "Marco, Leila and 3 more". */
export function formatFirstNames(users: readonly PublicUser[]): string {
  const names = users.slice(0, MAX_NAME_COUNT).map(getFirstName);
  const remainingCount = users.length - names.length;
  return remainingCount > 0
    ? `${names.join(', ')} and ${remainingCount} more`
    : names.join(' and ');
}

import { parseInviteCode } from './typedInput';

const INVITE_PATH_PATTERN = /^[^?#]*\/invite\/([^/?#]{1,32})/i;

/**
 * Returns the code of an invite link with any scheme and host, or null for another `url`. A
 * malformed code is returned as it is, so that the user can see it and correct it.
 */
export function getInviteLinkCode(url: string): string | null {
  const pathSegment = INVITE_PATH_PATTERN.exec(url)?.[1];
  return pathSegment === undefined ? null : (parseInviteCode(url) ?? pathSegment);
}

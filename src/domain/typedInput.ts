import { collapseWhitespace } from './text';

/** The limit of a like-in's note, in code points. */
export const MAX_NOTE_LENGTH = 280;

/** An optional http(s) scheme, a host with a dot, an optional port, and the rest. */
const WEBSITE_PATTERN =
  /^(?:(https?):\/\/)?((?:[^\s/?#@:.\\<>"]+\.)+[^\s/?#@:.\\<>"]+(?::\d{1,5})?)([/?#]\S*)?$/i;

const INVITE_LINK_PATTERN = /invite\/([a-z0-9]{8})(?![a-z0-9])/i;
const INVITE_CODE_PATTERN = /^[A-Z0-9]{8}$/;

/** Returns `input` as an http(s) URL, or null for any other scheme or for text that is no URL. */
export function parseWebsite(input: string): string | null {
  const [, scheme = 'https', host, path = ''] = WEBSITE_PATTERN.exec(input.trim()) ?? [];
  return host ? `${scheme.toLowerCase()}://${host.toLowerCase()}${path}` : null;
}

/** "https://www.example.com/" becomes "example.com". */
export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '').replace(/\/$/, '');
}

/** "Pasta", " pasta " and "#pasta" all become "pasta". The result can be empty. */
export function normalizeTag(input: string): string {
  return collapseWhitespace(input.normalize('NFC').replace(/^[\s#]+/, '')).toLowerCase();
}

/** Splits `input` at commas, line breaks and further "#" marks into distinct normalized tags. */
export function parseTags(input: string): string[] {
  const tags = input.split(/[,\n]|\s#/).map(normalizeTag);
  return Array.from(new Set(tags.filter((tag) => tag !== '')));
}

export function normalizeEmail(input: string): string {
  return input.trim().toLowerCase();
}

/** Reads a code in any case, with spaces or dashes, or from a link or message; otherwise null. */
export function parseInviteCode(input: string): string | null {
  const code = (INVITE_LINK_PATTERN.exec(input)?.[1] ?? input.replace(/[\s-]/g, '')).toUpperCase();
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

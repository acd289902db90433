import { foldText } from './text';

export const VENUE_RADIUS_METERS = 75;

const GENERIC_WORDS = new Set(['the', 'cafe', 'restaurant', 'bar']);
const APOSTROPHES = /['`]/g;
/** Whitespace and ASCII, Latin-1, general, Arabic and CJK punctuation. Emoji count as words. */
const WORD_SEPARATORS = /[\s!-/:-@[-_{-~¡«·»¿\u2010-\u2027،؛؟\u3001\u3002\u3008-\u3011・]+/;

interface NamedPlace {
  name: string;
  categoryId: string;
}

const nameKeysByPlace = new WeakMap<NamedPlace, readonly string[]>();

function buildNameKeys({ name, categoryId }: NamedPlace): readonly string[] {
  const foldedName = foldText(name);
  const words = foldedName.replace(APOSTROPHES, '').split(WORD_SEPARATORS).filter(Boolean);
  if (words.length === 0) return [foldedName];

  // "K-Market" and "KMarket" differ only in punctuation, but not in the same words.
  const keys = words.length > 1 ? [words.join('')] : [];
  keys.push(words.sort().join(' '));
  const distinctiveWords = words.filter((word) => !GENERIC_WORDS.has(word));
  if (distinctiveWords.length > 0) keys.push(`${categoryId}:${distinctiveWords.join(' ')}`);
  return keys;
}

/**
 * Two names match when they have a key in common. The key that omits generic words includes the
 * category, so "Junction Bar" never matches the "Junction Cafe" next door.
 */
export function getNameKeys(place: NamedPlace): readonly string[] {
  let keys = nameKeysByPlace.get(place);
  if (!keys) {
    keys = buildNameKeys(place);
    nameKeysByPlace.set(place, keys);
  }
  return keys;
}

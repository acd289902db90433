const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors. */
const IGNORED_MARKS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0652]|[\ufe00-\ufe0f]/g;

/** Starts with the characters that Unicode does not decompose, and caches every other result. */
const foldedCharacters = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ł: 'l',
    ı: 'i',
    ς: 'σ',
    '‘': "'",
    '’': "'",
    '´': "'",
    '“': '"',
    '”': '"',
  }),
);

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = character.normalize('NFKD').replace(IGNORED_MARKS, '').toLowerCase();
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Removes case and accents, for comparison only: "Bäckerei Süß" becomes "backerei suss". */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_CHARACTER, foldCharacter);
}

/** Counts code points, as the server does. `String.length` counts most emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Compares by code unit, so the order is the same in every locale. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

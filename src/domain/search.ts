import { foldText } from './text';
import type { Venue } from './venues';

/** The folded words of a search query. An empty list matches everything. */
export type QueryTerms = readonly string[];

/** UTF-16 offsets into the original text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Splits `query` into terms. Double quotes and a tag's "#" are dropped; the rest is literal. */
export function parseQuery(query: string): QueryTerms {
  return foldText(query)
    .split(/[\s"]+/)
    .map((term) => term.replace(/^#(?=.)/, ''))
    .filter((term) => term !== '');
}

/** Joins `fields` into one folded string. A term has no whitespace, so it cannot span two fields. */
export function buildSearchText(fields: readonly string[]): string {
  return foldText(fields.join('\n'));
}

/** Whether `searchText`, from `buildSearchText`, contains every term. */
export function matchesQuery(searchText: string, terms: QueryTerms): boolean {
  return terms.every((term) => searchText.includes(term));
}

/** The venues whose names or tags match `query`, in their input order. */
export function searchVenues(venues: readonly Venue[], query: string): readonly Venue[] {
  const terms = parseQuery(query);
  return terms.length === 0
    ? venues
    : venues.filter((venue) => matchesQuery(venue.searchText, terms));
}

/** The ranges of `text` that match any term, sorted and merged. */
export function findHighlightRanges(text: string, terms: QueryTerms): TextRange[] {
  if (terms.length === 0) return [];

  // Folding changes lengths ("ß" becomes "ss"), so record the source of each folded code unit.
  let foldedText = '';
  const sourceOffsets: number[] = [];
  let sourceOffset = 0;
  for (const character of text) {
    foldedText += foldText(character);
    while (sourceOffsets.length < foldedText.length) sourceOffsets.push(sourceOffset);
    sourceOffset += character.length;
  }

  const ranges: TextRange[] = [];
  sourceOffsets.forEach((start, foldedIndex) => {
    for (const term of terms) {
      if (!foldedText.startsWith(term, foldedIndex)) continue;
      const lastOffset = sourceOffsets[foldedIndex + term.length - 1] ?? start;
      const end = sourceOffsets.find((offset) => offset > lastOffset) ?? text.length;
      const previousRange = ranges[ranges.length - 1];
      if (previousRange && start <= previousRange.end) {
        previousRange.end = Math.max(previousRange.end, end);
      } else {
        ranges.push({ start, end });
      }
    }
  });
  return ranges;
}

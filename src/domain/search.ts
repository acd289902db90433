import { collapseWhitespace, foldText } from './text';
import type { Venue } from './venues';

/** The folded words of a search query. An empty list matches everything. */
export type QueryTerms = readonly string[];

/** UTF-16 offsets into the original text; `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

const MAX_SERVER_QUERY_LENGTH = 200;
/** An excerpt keeps about this many code units before its first match. */
const EXCERPT_LEAD_LENGTH = 30;

/** Trims `query` to what the server's search endpoints accept. */
export function truncateQuery(query: string): string {
  return Array.from(collapseWhitespace(query)).slice(0, MAX_SERVER_QUERY_LENGTH).join('');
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

/** The distinct tags of the venue's places that contain any term. */
export function findMatchingTags(venue: Venue, terms: QueryTerms): string[] {
  const tags = new Set(venue.places.flatMap((place) => place.tags));
  return Array.from(tags).filter((tag) => terms.some((term) => foldText(tag).includes(term)));
}

/** Shortens `text` to one paragraph of about `maxLength`, keeping the first match of `terms`. */
export function createExcerpt(text: string, terms: QueryTerms, maxLength: number): string {
  const paragraph = collapseWhitespace(text);
  if (paragraph.length <= maxLength) return paragraph;

  const [match] = findHighlightRanges(paragraph, terms);
  const isMatchNearEnd = match !== undefined && match.end > maxLength - EXCERPT_LEAD_LENGTH;
  const start = isMatchNearEnd ? Math.max(0, match.start - EXCERPT_LEAD_LENGTH) : 0;
  const end = start + maxLength;
  // Each truncation drops the partial word, or half of a surrogate pair in text without spaces.
  let excerpt = paragraph.slice(start, end);
  if (start > 0) excerpt = `…${excerpt.replace(/^\S{0,20} |^[\udc00-\udfff]/, '')}`;
  if (end < paragraph.length) {
    excerpt = `${excerpt.replace(/[,.;:]? \S{0,20}$|[\ud800-\udbff]$/, '')}…`;
  }
  return excerpt;
}

import { buildPlace, VIEWER_ID } from '@test/factories';

import { createExcerpt, findHighlightRanges, parseQuery, searchVenues } from './search';
import { groupPlacesByVenue } from './venues';

const NAMES = ['Bäckerei Süß', '100% Kebab', 'a_b', 'Pub (old)', 'Joe’s', 'Οδός', '寿司大', 'İmam'];
const venues = groupPlacesByVenue(
  [
    ...NAMES.map((name) => buildPlace({ name, tags: [], notes: 'secret' })),
    buildPlace({ name: 'Nova', tags: ['pasta', 'date night'] }),
  ],
  VIEWER_ID,
);

test.each([
  ['backerei', ['Bäckerei Süß']],
  ['suss', ['Bäckerei Süß']],
  ['  SÜSS   bäck ', ['Bäckerei Süß']],
  ['Ba\u0308ckerei', ['Bäckerei Süß']],
  ['100%', ['100% Kebab']],
  ['_', ['a_b']],
  ['(', ['Pub (old)']],
  ["'", ['Joe’s']],
  ['joes', ['Joe’s']],
  ['ΟΔΟΣ', ['Οδός']],
  ['寿司', ['寿司大']],
  ['imam', ['İmam']],
  ['#pasta', ['Nova']],
  ['nova “night”', ['Nova']],
  ['novapasta', []],
  ['.*', []],
])('the query "%s" finds %j', (query, expectedNames) => {
  expect(searchVenues(venues, query).map(({ places }) => places[0].name)).toEqual(expectedNames);
});

test('a blank query keeps every venue', () => {
  expect(searchVenues(venues, '  ')).toBe(venues);
});

test.each([
  ['Sunny terrace, big Terrace', 'terrace', ['terrace', 'Terrace']],
  ['Süß und süffig', 'suss', ['Süß']],
  ['Straße café', 'cafe', ['café']],
  ['🍕 cafe\u0301 au lait', 'café', ['cafe\u0301']],
  ['Best 🍕 here', '🍕', ['🍕']],
  ['cardamom', 'card damom', ['cardamom']],
  ['cardamom', 'ramen', []],
])('in "%s", the query "%s" highlights %j', (text, query, expectedParts) => {
  const ranges = findHighlightRanges(text, parseQuery(query));
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedParts);
});

describe('an excerpt', () => {
  const note = `${'Lovely room. '.repeat(15)}Sit on the terrace. ${'Good wine. '.repeat(12)}`;

  test('of a short note is the note on one line', () => {
    expect(createExcerpt('Buns\n\nat ten', [], 120)).toBe('Buns at ten');
  });

  test('of a long note ends at a word', () => {
    expect(createExcerpt(note, [], 40)).toBe('Lovely room. Lovely room. Lovely room…');
  });

  test('keeps a late match in view', () => {
    expect(createExcerpt(note, ['terrace'], 120)).toMatch(/^….+Sit on the terrace.+…$/);
  });

  test('never splits an emoji', () => {
    expect(createExcerpt('🍕'.repeat(10), [], 5)).toBe('🍕🍕…');
  });
});

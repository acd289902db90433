import { buildPlace, VIEWER_ID } from '@test/factories';

import { findHighlightRanges, parseQuery, searchVenues } from './search';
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

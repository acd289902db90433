import { buildLikeIn, buildPlace, VIEWER_ID } from '@test/factories';

import { selectFeaturedLikeIn } from './featuredLikeIn';
import { createVenue } from './venues';

const likeIns = [
  buildLikeIn({ userId: VIEWER_ID, note: 'Mine', updatedAt: '2026-04-01T00:00:00Z' }),
  buildLikeIn({ userId: 'a', note: 'Newest', updatedAt: '2026-03-01T00:00:00Z' }),
  buildLikeIn({ userId: 'b', note: 'Terrace', updatedAt: '2026-02-01T00:00:00Z' }),
  buildLikeIn({ userId: 'c', note: 'Oldest', updatedAt: '2026-01-01T00:00:00Z' }),
];
const venue = createVenue([buildPlace({ ownerId: 'a', likeIns })], VIEWER_ID);

test.each([
  [[], [], 'Newest'],
  [[], ['c'], 'Oldest'],
  [['terrace'], ['c'], 'Terrace'],
])('for terms %j and friends %j the featured note is "%s"', (terms, friendIds, expected) => {
  expect(selectFeaturedLikeIn(venue, terms, friendIds).note).toBe(expected);
});

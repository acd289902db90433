import { buildLikeIn, buildPlace, VIEWER_ID } from '@test/factories';

import { METERS_PER_LATITUDE_DEGREE } from './distance';
import {
  filterVenuesByScope,
  getCoverPhotoId,
  getDisplayedPlace,
  getPlacesMissingViewerLikeIn,
  groupPlacesByVenue,
  rankVenues,
} from './venues';

function buildPlaceOwnedBy(ownerId, overrides = {}) {
  return buildPlace({
    id: ownerId,
    ownerId,
    name: 'Café Regatta',
    categoryId: 'cafe',
    lat: 60,
    lng: 25,
    providerRef: null,
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: '2026-01-01T00:00:00Z',
    likeInCount: 1,
    likeIns: [buildLikeIn({ userId: ownerId })],
    ...overrides,
  });
}

const groupPlaces = (...places) => groupPlacesByVenue(places, VIEWER_ID);
const getPartition = (...places) =>
  groupPlaces(...places).map((venue) => venue.places.map(({ id }) => id));

describe('venue membership', () => {
  test.each([
    ['Café Regatta', 'CAFE REGATTA'],
    ['Café Regatta', 'Regatta, Café'],
    ['Café Regatta', 'The Regatta'],
    ['Bäckerei Süß', 'Backerei Suss'],
    ['Joe’s Diner', 'Joes diner'],
    ['K-Market', 'KMarket'],
    ['St.Pauli', 'St Pauli'],
    ['寿司大', '寿司大'],
  ])('merges "%s" and "%s"', (first, second) => {
    expect(
      getPartition(
        buildPlaceOwnedBy('a', { name: first }),
        buildPlaceOwnedBy('b', { name: second }),
      ),
    ).toEqual([['a', 'b']]);
  });

  test.each([
    ['The Café', 'The Bar'],
    ['Regatta', 'Regatta Two'],
    ['🍕', '🍣'],
    ['???', '!!!'],
    ['寿司大', '大和寿司'],
  ])('keeps "%s" and "%s" apart', (first, second) => {
    expect(
      groupPlaces(
        buildPlaceOwnedBy('a', { name: first }),
        buildPlaceOwnedBy('b', { name: second }),
      ),
    ).toHaveLength(2);
  });

  test('keeps generic words when the categories differ', () => {
    const bar = buildPlaceOwnedBy('a', { name: 'Junction Bar', categoryId: 'bar' });
    expect(groupPlaces(bar, buildPlaceOwnedBy('b', { name: 'Junction Cafe' }))).toHaveLength(2);
  });

  test('merges equal names across categories', () => {
    expect(
      groupPlaces(buildPlaceOwnedBy('a'), buildPlaceOwnedBy('b', { categoryId: 'other' })),
    ).toHaveLength(1);
  });

  test('measures 75 m from the first place only', () => {
    const near = buildPlaceOwnedBy('b', { lat: 60 + 74 / METERS_PER_LATITUDE_DEGREE });
    const far = buildPlaceOwnedBy('c', { lat: 60 + 76 / METERS_PER_LATITUDE_DEGREE });
    expect(getPartition(buildPlaceOwnedBy('a'), near, far)).toEqual([['a', 'b'], ['c']]);
  });

  test('merges across the antimeridian', () => {
    const places = [
      buildPlaceOwnedBy('a', { lng: 179.9999 }),
      buildPlaceOwnedBy('b', { lng: -179.9999 }),
    ];
    expect(groupPlaces(...places)).toHaveLength(1);
  });

  test('merges by providerRef whatever the name and position', () => {
    const renamed = buildPlaceOwnedBy('b', { providerRef: 'osm:node/1', name: 'Red hut', lat: 61 });
    expect(
      groupPlaces(buildPlaceOwnedBy('a', { providerRef: 'osm:node/1' }), renamed),
    ).toHaveLength(1);
  });

  test('never joins a venue that gained a different providerRef', () => {
    const second = buildPlaceOwnedBy('b', { providerRef: 'osm:node/1' });
    const third = buildPlaceOwnedBy('c', { providerRef: 'osm:node/2' });
    expect(getPartition(buildPlaceOwnedBy('a'), second, third)).toEqual([['a', 'b'], ['c']]);
  });

  test('never merges two places of one owner', () => {
    const providerRef = 'osm:node/1';
    const places = [
      buildPlaceOwnedBy('a', { providerRef }),
      buildPlaceOwnedBy('a', { id: 'a2', providerRef }),
    ];
    expect(groupPlaces(...places)).toHaveLength(2);
  });

  test('joins the oldest of two matching venues', () => {
    const oldest = buildPlaceOwnedBy('a', { name: 'Regatta' });
    const exact = buildPlaceOwnedBy('a', { id: 'a2' });
    expect(getPartition(oldest, exact, buildPlaceOwnedBy('b'))).toEqual([['a', 'b'], ['a2']]);
  });

  test('orders by creation time, not by the timestamp text', () => {
    const later = buildPlaceOwnedBy('a', { createdAt: '2026-01-01T00:00:00.500Z' });
    expect(getPartition(later, buildPlaceOwnedBy('b'))).toEqual([['b', 'a']]);
  });
});

describe('like-ins of a venue', () => {
  test('counts an author of several places once', () => {
    const likeIns = [buildLikeIn({ userId: 'a' }), buildLikeIn({ userId: 'b' })];
    const [venue] = groupPlaces(
      buildPlaceOwnedBy('a'),
      buildPlaceOwnedBy('b', { likeIns, likeInCount: 2 }),
    );
    expect(venue.likeInCount).toBe(2);
  });

  test('takes the highest place count when it exceeds the visible authors', () => {
    const [venue] = groupPlaces(
      buildPlaceOwnedBy('a', { likeInCount: 5 }),
      buildPlaceOwnedBy('b', { likeInCount: 4 }),
    );
    expect(venue.likeInCount).toBe(5);
  });

  test("shows an author's newest note, even behind a newer like-in without one", () => {
    const buildPlaceWithNote = (id, note, updatedAt) =>
      buildPlaceOwnedBy(id, { likeIns: [buildLikeIn({ userId: 'a', note, updatedAt })] });
    const [venue] = groupPlaces(
      buildPlaceWithNote('a', 'Old', '2026-01-01T00:00:00Z'),
      buildPlaceWithNote('b', 'New', '2026-02-01T00:00:00Z'),
      buildPlaceWithNote('c', null, '2026-03-01T00:00:00Z'),
    );
    expect(venue.likeIns.map(({ note }) => note)).toEqual(['New']);
  });

  test("the viewer's like-in on a private place counts for the whole venue", () => {
    const [venue] = groupPlaces(buildPlaceOwnedBy(VIEWER_ID), buildPlaceOwnedBy('a'));
    expect(venue.isLikedByViewer).toBe(true);
  });

  test("a friend's place lacks the viewer's like-in on a private place", () => {
    const [venue] = groupPlaces(buildPlaceOwnedBy(VIEWER_ID), buildPlaceOwnedBy('a'));
    expect(getPlacesMissingViewerLikeIn(venue).map(({ id }) => id)).toEqual(['a']);
  });

  test('no like-in is missing from a venue that the viewer does not like', () => {
    expect(getPlacesMissingViewerLikeIn(groupPlaces(buildPlaceOwnedBy('a'))[0])).toEqual([]);
  });
});

describe('display', () => {
  const [venue] = groupPlaces(
    buildPlaceOwnedBy('a', { photoIds: ['photo'] }),
    buildPlaceOwnedBy('b', { likeInCount: 3 }),
    buildPlaceOwnedBy(VIEWER_ID),
  );

  test.each([
    ['mine', VIEWER_ID],
    ['all', VIEWER_ID],
    ['friends', 'b'],
    ['nearby', 'b'],
  ])('scope %s shows the place of %s', (scope, ownerId) => {
    expect(getDisplayedPlace(venue, scope).ownerId).toBe(ownerId);
  });

  test('a place without photos uses the cover of another save', () => {
    expect(getCoverPhotoId(venue, venue.ownPlace)).toBe('photo');
  });

  test.each([
    ['mine', [VIEWER_ID]],
    ['friends', ['a']],
  ])('scope %s keeps only its venues', (scope, expectedIds) => {
    const venues = groupPlaces(
      buildPlaceOwnedBy('a'),
      buildPlaceOwnedBy(VIEWER_ID, { name: 'Other' }),
    );
    expect(filterVenuesByScope(venues, scope).map(({ id }) => id)).toEqual(expectedIds);
  });
});

test('ranks by count, then updatedAt, then id', () => {
  const venues = groupPlaces(
    buildPlaceOwnedBy('b', { name: 'B' }),
    buildPlaceOwnedBy('a', { name: 'A' }),
    buildPlaceOwnedBy('newer', { name: 'C', updatedAt: '2026-02-01T00:00:00Z' }),
    buildPlaceOwnedBy('popular', { name: 'D', likeInCount: 2 }),
  );
  expect(rankVenues(venues).map(({ id }) => id)).toEqual(['popular', 'newer', 'a', 'b']);
});

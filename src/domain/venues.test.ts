import { buildLikeIn, buildPlace, VIEWER_ID } from '@test/factories';

import {
  filterVenuesByScope,
  getCoverPhotoId,
  getDisplayedPlace,
  getPlacesMissingViewerLikeIn,
  groupPlacesByVenue,
  rankVenues,
} from './venues';

const METER_IN_DEGREES = 1 / 111_195;

function buildSave(ownerId, overrides = {}) {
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
    expect(getPartition(buildSave('a', { name: first }), buildSave('b', { name: second }))).toEqual(
      [['a', 'b']],
    );
  });

  test.each([
    ['The Café', 'The Bar'],
    ['Regatta', 'Regatta Two'],
    ['🍕', '🍣'],
    ['???', '!!!'],
    ['寿司大', '大和寿司'],
  ])('keeps "%s" and "%s" apart', (first, second) => {
    expect(
      groupPlaces(buildSave('a', { name: first }), buildSave('b', { name: second })),
    ).toHaveLength(2);
  });

  test('keeps generic words when the categories differ', () => {
    const bar = buildSave('a', { name: 'Junction Bar', categoryId: 'bar' });
    expect(groupPlaces(bar, buildSave('b', { name: 'Junction Cafe' }))).toHaveLength(2);
  });

  test('merges equal names across categories', () => {
    expect(groupPlaces(buildSave('a'), buildSave('b', { categoryId: 'other' }))).toHaveLength(1);
  });

  test('measures 75 m from the first place only', () => {
    const near = buildSave('b', { lat: 60 + 74 * METER_IN_DEGREES });
    const far = buildSave('c', { lat: 60 + 76 * METER_IN_DEGREES });
    expect(getPartition(buildSave('a'), near, far)).toEqual([['a', 'b'], ['c']]);
  });

  test('merges across the antimeridian', () => {
    const places = [buildSave('a', { lng: 179.9999 }), buildSave('b', { lng: -179.9999 })];
    expect(groupPlaces(...places)).toHaveLength(1);
  });

  test('merges by providerRef whatever the name and position', () => {
    const renamed = buildSave('b', { providerRef: 'osm:node/1', name: 'Red hut', lat: 61 });
    expect(groupPlaces(buildSave('a', { providerRef: 'osm:node/1' }), renamed)).toHaveLength(1);
  });

  test('never joins a venue that gained a different providerRef', () => {
    const second = buildSave('b', { providerRef: 'osm:node/1' });
    const third = buildSave('c', { providerRef: 'osm:node/2' });
    expect(getPartition(buildSave('a'), second, third)).toEqual([['a', 'b'], ['c']]);
  });

  test('never merges two places of one owner', () => {
    const providerRef = 'osm:node/1';
    const places = [buildSave('a', { providerRef }), buildSave('a', { id: 'a2', providerRef })];
    expect(groupPlaces(...places)).toHaveLength(2);
  });

  test('joins the oldest of two matching venues', () => {
    const oldest = buildSave('a', { name: 'Regatta' });
    const exact = buildSave('a', { id: 'a2' });
    expect(getPartition(oldest, exact, buildSave('b'))).toEqual([['a', 'b'], ['a2']]);
  });

  test('orders by creation time, not by the timestamp text', () => {
    const later = buildSave('a', { createdAt: '2026-01-01T00:00:00.500Z' });
    expect(getPartition(later, buildSave('b'))).toEqual([['b', 'a']]);
  });
});

describe('like-ins of a venue', () => {
  test('counts an author of several places once', () => {
    const likeIns = [buildLikeIn({ userId: 'a' }), buildLikeIn({ userId: 'b' })];
    const [venue] = groupPlaces(buildSave('a'), buildSave('b', { likeIns, likeInCount: 2 }));
    expect(venue.likeInCount).toBe(2);
  });

  test('takes the highest place count when it exceeds the visible authors', () => {
    const [venue] = groupPlaces(
      buildSave('a', { likeInCount: 5 }),
      buildSave('b', { likeInCount: 4 }),
    );
    expect(venue.likeInCount).toBe(5);
  });

  test("shows an author's newest note, even behind a newer like-in without one", () => {
    const saveWithNote = (id, note, updatedAt) =>
      buildSave(id, { likeIns: [buildLikeIn({ userId: 'a', note, updatedAt })] });
    const [venue] = groupPlaces(
      saveWithNote('a', 'Old', '2026-01-01T00:00:00Z'),
      saveWithNote('b', 'New', '2026-02-01T00:00:00Z'),
      saveWithNote('c', null, '2026-03-01T00:00:00Z'),
    );
    expect(venue.likeIns.map(({ note }) => note)).toEqual(['New']);
  });

  test("a private save is liked by the viewer, and the friend's place lacks that like-in", () => {
    const [venue] = groupPlaces(buildSave(VIEWER_ID), buildSave('a'));
    expect(venue.isLikedByViewer).toBe(true);
    expect(getPlacesMissingViewerLikeIn(venue).map(({ id }) => id)).toEqual(['a']);
  });

  test('no like-in is missing from a venue that the viewer does not like', () => {
    expect(getPlacesMissingViewerLikeIn(groupPlaces(buildSave('a'))[0])).toEqual([]);
  });
});

describe('display', () => {
  const [venue] = groupPlaces(
    buildSave('a', { photoIds: ['photo'] }),
    buildSave('b', { likeInCount: 3 }),
    buildSave(VIEWER_ID),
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
    const venues = groupPlaces(buildSave('a'), buildSave(VIEWER_ID, { name: 'Other' }));
    expect(filterVenuesByScope(venues, scope).map(({ id }) => id)).toEqual(expectedIds);
  });
});

test('ranks by count, then updatedAt, then id', () => {
  const venues = groupPlaces(
    buildSave('b', { name: 'B' }),
    buildSave('a', { name: 'A' }),
    buildSave('newer', { name: 'C', updatedAt: '2026-02-01T00:00:00Z' }),
    buildSave('popular', { name: 'D', likeInCount: 2 }),
  );
  expect(rankVenues(venues).map(({ id }) => id)).toEqual(['popular', 'newer', 'a', 'b']);
});

import { buildCategory, buildLikeIn, buildPlace, VIEWER_ID } from '@test/factories';

import { listCitiesWithPicks } from './cities';
import { buildNearbySections, locateVenues, selectFeaturedLikeIn } from './nearby';
import { matchProviderResults } from './providerMatches';
import { parseQuery } from './search';
import { buildVenueIndex } from './venueIndex';

const ORIGIN = { lat: 60, lng: 25, city: null, countryCode: null };
const categories = [buildCategory({ id: 'cafe', name: 'Café', ownerId: null })];

function buildSave(name, meters, { ownerId = 'a', note = null, ...overrides } = {}) {
  return buildPlace({
    id: name,
    name,
    ownerId,
    categoryId: 'restaurant',
    tags: [],
    city: 'Helsinki',
    lat: 60 + meters / 111_195,
    lng: 25,
    likeInCount: 1,
    likeIns: [buildLikeIn({ userId: ownerId, note })],
    ...overrides,
  });
}

const buildVenues = (places) => buildVenueIndex(places, VIEWER_ID).venues;

function listSections(places, { query = '', origin = ORIGIN, ...filters } = {}) {
  const { picks, yourPlaces, widerRadius } = buildNearbySections(
    locateVenues(buildVenues(places), origin),
    {
      radiusMeters: 1000,
      order: 'mostLiked',
      terms: parseQuery(query),
      categoryId: null,
      friendIds: [],
      categories,
      ...filters,
    },
  );
  const getNames = (entries) => entries.map(({ place }) => place.name);
  return { picks: getNames(picks), yourPlaces: getNames(yourPlaces), widerRadius };
}

describe('sections', () => {
  test('a venue is a pick exactly when a friend likes it', () => {
    const sections = listSections([
      buildSave('Own, liked', 100, { ownerId: VIEWER_ID, likeIns: [buildLikeIn({ userId: 'a' })] }),
      buildSave('Own', 200, { ownerId: VIEWER_ID }),
      buildSave('Shared, unliked', 300, { likeIns: [], likeInCount: 0 }),
    ]);
    expect(sections).toMatchObject({
      picks: ['Own, liked'],
      yourPlaces: ['Own', 'Shared, unliked'],
    });
  });

  test.each([
    ['mostLiked', ['Far', 'Near']],
    ['closest', ['Near', 'Far']],
  ])('order %s lists %j', (order, expected) => {
    const places = [buildSave('Near', 100), buildSave('Far', 900, { likeInCount: 2 })];
    expect(listSections(places, { order }).picks).toEqual(expected);
  });

  test('a chosen city lists all its picks, whatever the radius', () => {
    const places = [buildSave('Suburb', 15_000), buildSave('Espoo', 9000, { city: 'Espoo' })];
    const origin = { ...ORIGIN, city: 'helsinki' };
    expect(listSections(places, { origin }).picks).toEqual(['Suburb']);
  });

  test('without picks in range, the next radius that has some is counted', () => {
    const places = [buildSave('A', 3000), buildSave('B', 4000), buildSave('C', 6000)];
    expect(listSections(places).widerRadius).toEqual({ radiusMeters: 5000, pickCount: 2 });
  });

  test('the wider radius counts only picks that pass the filters', () => {
    expect(listSections([buildSave('A', 1500)], { categoryId: 'cafe' }).widerRadius).toBeNull();
  });
});

describe('filters', () => {
  const places = [
    buildSave('Crane', 100, { categoryId: 'cafe', note: 'Sunny terrace' }),
    buildSave('Nova', 200, { ownerId: 'b', tags: ['pasta'] }),
  ];

  test.each([
    [{ query: 'nov' }, ['Nova']],
    [{ query: 'pasta' }, ['Nova']],
    [{ query: 'cafe' }, ['Crane']],
    [{ query: 'coffee terrace' }, ['Crane']],
    [{ query: 'pasta terrace' }, []],
    [{ query: 'italian', providerMatchedVenueIds: new Set(['Nova']) }, ['Nova']],
    [{ categoryId: 'cafe' }, ['Crane']],
    [{ friendIds: ['b'] }, ['Nova']],
    [{ friendIds: ['a', 'b'] }, ['Crane', 'Nova']],
  ])('%j keeps %j', (filters, expected) => {
    expect(listSections(places, { ...filters, order: 'closest' }).picks).toEqual(expected);
  });
});

describe('the featured note', () => {
  const likeIns = [
    buildLikeIn({ userId: VIEWER_ID, note: 'Mine', updatedAt: '2026-04-01T00:00:00Z' }),
    buildLikeIn({ userId: 'a', note: 'Newest', updatedAt: '2026-03-01T00:00:00Z' }),
    buildLikeIn({ userId: 'b', note: 'Terrace', updatedAt: '2026-02-01T00:00:00Z' }),
    buildLikeIn({ userId: 'c', note: 'Oldest', updatedAt: '2026-01-01T00:00:00Z' }),
  ];
  const [venue] = buildVenues([buildSave('Nova', 0, { likeIns })]);

  test.each([
    [[], [], 'Newest'],
    [[], ['c'], 'Oldest'],
    [['terrace'], ['c'], 'Terrace'],
  ])('for terms %j and friends %j is "%s"', (terms, friendIds, expected) => {
    expect(selectFeaturedLikeIn(venue, terms, friendIds).note).toBe(expected);
  });
});

describe('provider results', () => {
  const buildResult = (name, providerRef, distanceMeters = 0) => ({
    ...ORIGIN,
    name,
    providerRef,
    categoryId: 'restaurant',
    distanceMeters,
  });

  test('results for known venues are removed, and the rest are ordered by distance', () => {
    const venues = buildVenues([buildSave('A', 0, { providerRef: 'a' }), buildSave('Nova', 20)]);
    const { unsavedResults, matchedVenueIds } = matchProviderResults(venues, [
      buildResult('Far', 'far', 500),
      buildResult('Renamed', 'a'),
      buildResult('Restaurant Nova', 'nova'),
      buildResult('A', 'other-branch', 10),
    ]);
    expect(unsavedResults.map(({ providerRef }) => providerRef)).toEqual(['other-branch', 'far']);
    expect(matchedVenueIds).toEqual(new Set(['A', 'Nova']));
  });
});

test('cities with picks are counted, largest first', () => {
  const cities = listCitiesWithPicks(
    buildVenues([
      buildSave('A', 0, { city: 'Turku' }),
      buildSave('B', 100),
      buildSave('C', 200),
      buildSave('D', 300, { city: null }),
      buildSave('E', 400, { city: 'Oulu', ownerId: VIEWER_ID }),
    ]),
  );
  expect(cities.map(({ name, pickCount }) => [name, pickCount])).toEqual([
    ['Helsinki', 2],
    ['Turku', 1],
  ]);
});

describe('two distant cities with one name', () => {
  const places = [buildSave('Near', 8000), buildSave('Far', 900_000)];

  test('are listed separately', () => {
    const cities = listCitiesWithPicks(buildVenues(places));
    expect(cities.map(({ pickCount }) => pickCount)).toEqual([1, 1]);
  });

  test('do not share their picks', () => {
    const located = locateVenues(buildVenues(places), { ...ORIGIN, city: 'Helsinki' });
    expect(located.map(({ place }) => place.name)).toEqual(['Near']);
  });
});

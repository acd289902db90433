import { buildCategory, buildLikeIn, buildPlace, VIEWER_ID } from '@test/factories';

import { listCitiesWithPicks } from './cities';
import { METERS_PER_LATITUDE_DEGREE } from './distance';
import { buildNearbySections, locateVenues } from './nearby';
import { parseQuery } from './search';
import { buildVenueIndex } from './venueIndex';

const ORIGIN = { lat: 60, lng: 25, city: null, countryCode: null };
const categories = [buildCategory({ id: 'cafe', name: 'Café', ownerId: null })];

function buildPlaceAt(name, distanceMeters, { ownerId = 'a', note = null, ...overrides } = {}) {
  return buildPlace({
    id: name,
    name,
    ownerId,
    categoryId: 'restaurant',
    tags: [],
    city: 'Helsinki',
    lat: 60 + distanceMeters / METERS_PER_LATITUDE_DEGREE,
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
      buildPlaceAt('Own, liked', 100, {
        ownerId: VIEWER_ID,
        likeIns: [buildLikeIn({ userId: 'a' })],
      }),
      buildPlaceAt('Own', 200, { ownerId: VIEWER_ID }),
      buildPlaceAt('Shared, unliked', 300, { likeIns: [], likeInCount: 0 }),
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
    const places = [buildPlaceAt('Near', 100), buildPlaceAt('Far', 900, { likeInCount: 2 })];
    expect(listSections(places, { order }).picks).toEqual(expected);
  });

  test('a chosen city lists all its picks, whatever the radius', () => {
    const places = [buildPlaceAt('Suburb', 15_000), buildPlaceAt('Espoo', 9000, { city: 'Espoo' })];
    const origin = { ...ORIGIN, city: 'helsinki' };
    expect(listSections(places, { origin }).picks).toEqual(['Suburb']);
  });

  test('without picks in range, the next radius that has some is counted', () => {
    const places = [buildPlaceAt('A', 3000), buildPlaceAt('B', 4000), buildPlaceAt('C', 6000)];
    expect(listSections(places).widerRadius).toEqual({ radiusMeters: 5000, pickCount: 2 });
  });

  test('the wider radius counts only picks that pass the filters', () => {
    expect(listSections([buildPlaceAt('A', 1500)], { categoryId: 'cafe' }).widerRadius).toBeNull();
  });
});

describe('filters', () => {
  const places = [
    buildPlaceAt('Crane', 100, { categoryId: 'cafe', note: 'Sunny terrace' }),
    buildPlaceAt('Nova', 200, { ownerId: 'b', tags: ['pasta'] }),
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

test('a query matches the note on any place of a venue', () => {
  const places = [
    buildPlaceAt('Nova', 100, { likeInCount: 2 }),
    buildPlaceAt('nova', 110, { ownerId: 'b', note: 'Window seat' }),
  ];
  expect(listSections(places, { query: 'window' }).picks).toEqual(['Nova']);
});

test('cities with picks are counted, largest first', () => {
  const cities = listCitiesWithPicks(
    buildVenues([
      buildPlaceAt('A', 0, { city: 'Turku' }),
      buildPlaceAt('B', 100),
      buildPlaceAt('C', 200),
      buildPlaceAt('D', 300, { city: null }),
      buildPlaceAt('E', 400, { city: 'Oulu', ownerId: VIEWER_ID }),
    ]),
  );
  expect(cities.map(({ name, pickCount }) => [name, pickCount])).toEqual([
    ['Helsinki', 2],
    ['Turku', 1],
  ]);
});

describe('two distant cities with one name', () => {
  const places = [buildPlaceAt('Near', 8000), buildPlaceAt('Far', 900_000)];

  test('are listed separately', () => {
    const cities = listCitiesWithPicks(buildVenues(places));
    expect(cities.map(({ pickCount }) => pickCount)).toEqual([1, 1]);
  });

  test('do not share their picks', () => {
    const locatedVenues = locateVenues(buildVenues(places), { ...ORIGIN, city: 'Helsinki' });
    expect(locatedVenues.map(({ place }) => place.name)).toEqual(['Near']);
  });
});

import { buildLikeIn, buildPlace, VIEWER_ID } from '@test/factories';
import * as fc from 'fast-check';

import { buildVenueIndex } from './venueIndex';
import { groupPlacesByVenue, rankVenues } from './venues';

const RUN_OPTIONS = { seed: 20260101, numRuns: 300 };
const VISIBLE_USER_IDS = [VIEWER_ID, 'a', 'b', 'c'];
const HIDDEN_USER_IDS = ['x', 'y'];

// Small value sets make collisions and ties frequent.
const timestampArbitrary = fc.constantFrom('2026-01-01T00:00:00Z', '2026-01-02T00:00:00Z');
const placeFieldsArbitrary = fc.record({
  ownerId: fc.constantFrom(...VISIBLE_USER_IDS),
  name: fc.constantFrom('Café Regatta', 'regatta cafe', 'Regatta', 'Regatta Bar', 'Kämp'),
  categoryId: fc.constantFrom('cafe', 'bar'),
  lat: fc.constantFrom(60, 60.0005, 60.001),
  providerRef: fc.constantFrom(null, null, 'osm:node/1', 'osm:node/2'),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
  authorIds: fc.subarray([...VISIBLE_USER_IDS, ...HIDDEN_USER_IDS]),
  note: fc.constantFrom(null, 'Buns', 'Terrace'),
});

function buildPlaceFromFields(fields, index) {
  const { authorIds, note, updatedAt } = fields;
  return buildPlace({
    ...fields,
    id: `place-${index}`,
    likeInCount: authorIds.length,
    likeIns: authorIds
      .filter((userId) => VISIBLE_USER_IDS.includes(userId))
      .map((userId) => buildLikeIn({ userId, note, updatedAt })),
  });
}

const placesArbitrary = fc
  .array(placeFieldsArbitrary, { minLength: 1, maxLength: 12 })
  .map((fieldsList) => fieldsList.map(buildPlaceFromFields));

const buildRankedVenues = (places) => rankVenues(groupPlacesByVenue(places, VIEWER_ID));
const countDistinct = (values) => new Set(values).size;

function assertForEachVenue(assertVenue) {
  fc.assert(
    fc.property(placesArbitrary, (places) => buildRankedVenues(places).forEach(assertVenue)),
    RUN_OPTIONS,
  );
}

test('grouping and ranking do not depend on input order', () => {
  const shuffledPlacesArbitrary = placesArbitrary.chain((places) =>
    fc.tuple(fc.constant(places), fc.shuffledSubarray(places, { minLength: places.length })),
  );
  fc.assert(
    fc.property(shuffledPlacesArbitrary, ([places, shuffledPlaces]) => {
      expect(buildRankedVenues(shuffledPlaces)).toEqual(buildRankedVenues(places));
    }),
    RUN_OPTIONS,
  );
});

test('every place is in exactly one venue', () => {
  fc.assert(
    fc.property(placesArbitrary, (places) => {
      const placeIds = buildRankedVenues(places).flatMap((venue) =>
        venue.places.map(({ id }) => id),
      );
      expect(placeIds.sort()).toEqual(places.map(({ id }) => id).sort());
    }),
    RUN_OPTIONS,
  );
});

test('nobody is counted twice, hidden authors included', () => {
  assertForEachVenue((venue) => {
    const authorCount = countDistinct(venue.places.flatMap(({ authorIds }) => authorIds));
    expect(venue.likeInCount).toBeLessThanOrEqual(authorCount);
  });
});

test('every visible author is listed once', () => {
  assertForEachVenue((venue) => {
    const authorIds = venue.places.flatMap(({ likeIns }) => likeIns.map(({ userId }) => userId));
    expect(venue.likeIns.map(({ userId }) => userId).sort()).toEqual(
      [...new Set(authorIds)].sort(),
    );
  });
});

test('a venue never repeats an owner', () => {
  assertForEachVenue(({ places }) => {
    expect(countDistinct(places.map(({ ownerId }) => ownerId))).toBe(places.length);
  });
});

test('a venue never mixes provider references', () => {
  assertForEachVenue(({ places }) => {
    expect(countDistinct(places.flatMap(({ providerRef }) => providerRef ?? []))).toBeLessThan(2);
  });
});

describe('buildVenueIndex', () => {
  const fieldNamesArbitrary = fc.subarray(
    ['name', 'categoryId', 'lat', 'providerRef', 'updatedAt', 'authorIds', 'note'],
    { maxLength: 2 },
  );

  test('an update equals a full rebuild', () => {
    fc.assert(
      fc.property(
        placesArbitrary,
        placeFieldsArbitrary,
        fieldNamesArbitrary,
        ([first, ...rest], fields, fieldNames) => {
          const previous = buildVenueIndex([first, ...rest], VIEWER_ID);
          const changes = Object.fromEntries(fieldNames.map((name) => [name, fields[name]]));
          const edited = [buildPlaceFromFields({ ...first, ...changes }, 0), ...rest];
          const replaced = [buildPlaceFromFields(fields, 99), ...rest];
          for (const places of [edited, replaced, rest, [first, ...replaced]]) {
            const index = buildVenueIndex(places, VIEWER_ID, previous);
            expect(index).toEqual(buildVenueIndex(places, VIEWER_ID));
          }
        },
      ),
      RUN_OPTIONS,
    );
  });

  test('a removal regroups a long chain of linked venues', () => {
    // The places are 56 m apart, so each can join only the previous one.
    const places = Array.from({ length: 24 }, (_, index) =>
      buildPlace({
        id: `place-${10 + index}`,
        ownerId: index % 2 === 0 ? 'a' : 'b',
        name: 'Regatta',
        lat: 60 + index * 0.0005,
        createdAt: '2026-01-01T00:00:00Z',
      }),
    );
    const index = buildVenueIndex(places.slice(1), VIEWER_ID, buildVenueIndex(places, VIEWER_ID));
    expect(index.venues).toEqual(buildRankedVenues(places.slice(1)));
  });

  test.each([
    ['a like-in', { likeInCount: 9 }],
    ['a rename', { name: 'Renamed' }],
  ])('other venues keep their identity after %s', (_, changes) => {
    const [changed, unchanged] = [buildPlace({ name: 'A' }), buildPlace({ name: 'B' })];
    const previous = buildVenueIndex([changed, unchanged], VIEWER_ID);
    const next = buildVenueIndex([{ ...changed, ...changes }, unchanged], VIEWER_ID, previous);
    expect(next.venuesByPlaceId.get(unchanged.id)).toBe(previous.venuesByPlaceId.get(unchanged.id));
  });

  test("never reuses another viewer's venues", () => {
    const places = [buildPlace({ ownerId: VIEWER_ID })];
    const previous = buildVenueIndex(places, VIEWER_ID);
    expect(buildVenueIndex(places, 'a', previous).venues[0].ownPlace).toBeNull();
  });
});

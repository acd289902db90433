import { buildPlace, VIEWER_ID } from '@test/factories';
import { PROVIDER_PLACE } from '@test/fakes/geo';

import { matchProviderResults } from './providerMatches';
import { createVenue } from './venues';

const { name, categoryId, lat, lng, providerRef } = PROVIDER_PLACE;

function buildVenue(overrides) {
  return createVenue([buildPlace({ name, categoryId, lat, lng, ...overrides })], VIEWER_ID);
}

test.each([
  ['its providerRef under another name', { providerRef, name: 'Renamed' }],
  ['its name and no providerRef', { name: `The ${name}` }],
])('a result matches a venue with %s', (_description, overrides) => {
  const venue = buildVenue(overrides);
  expect(matchProviderResults([venue], [PROVIDER_PLACE])).toEqual({
    matchedVenueIds: new Set([venue.id]),
    unsavedResults: [],
  });
});

test.each([
  ['another providerRef', { providerRef: 'other-branch' }],
  ['a position over 75 m away', { lat: lat + 0.001 }],
])('a result does not match a venue with its name and %s', (_description, overrides) => {
  expect(matchProviderResults([buildVenue(overrides)], [PROVIDER_PLACE])).toEqual({
    matchedVenueIds: new Set(),
    unsavedResults: [PROVIDER_PLACE],
  });
});

test('unsaved results are ordered by distance', () => {
  const far = { ...PROVIDER_PLACE, providerRef: 'far', distanceMeters: 500 };
  const near = { ...PROVIDER_PLACE, providerRef: 'near', distanceMeters: 10 };
  expect(matchProviderResults([], [far, near]).unsavedResults).toEqual([near, far]);
});

import { buildPlace, VIEWER_ID } from '@test/factories';

import { groupVenues } from './venueGroups';
import { groupPlacesByVenue } from './venues';

function summarizeGroups(fieldsList, mode, scope = 'all') {
  const places = fieldsList.map((fields, index) => buildPlace({ name: `P${index}`, ...fields }));
  const groups = groupVenues(groupPlacesByVenue(places, VIEWER_ID), {
    mode,
    scope,
    getCategoryName: (id) => `Category ${id}`,
    getFriendName: (id) => `Friend ${id}`,
  });
  return groups.map(({ title, entries }) => `${title}: ${entries.length}`);
}

test('groups by category, largest first', () => {
  const places = ['bar', 'cafe', 'cafe'].map((categoryId) => ({ categoryId }));
  expect(summarizeGroups(places, 'category')).toEqual(['Category cafe: 2', 'Category bar: 1']);
});

test('spellings of a city share a group, with or without a country', () => {
  const places = [
    { id: '1', city: 'Malmö', countryCode: null },
    { id: '2', city: 'malmo', countryCode: 'SE' },
  ];
  expect(summarizeGroups(places, 'city')).toEqual(['Malmö: 2']);
});

test('cities of the same name in two countries stay apart', () => {
  const places = ['FR', 'US'].map((countryCode) => ({ city: 'Paris', countryCode }));
  expect(summarizeGroups(places, 'city')).toEqual(['Paris, FR: 1', 'Paris, US: 1']);
});

test('places without a city come last', () => {
  const places = [{ city: null, countryCode: 'SE' }, { city: null }, { city: 'Turku' }];
  expect(summarizeGroups(places, 'city')).toEqual(['Turku: 1', 'No city: 2']);
});

test.each([
  ['all', ['Friend a: 1', 'Friend b: 1', 'Saved by you: 1']],
  ['friends', ['Friend a: 1', 'Friend b: 1']],
  ['mine', ['Saved by you: 1']],
])('in scope %s, a venue is listed under each owner', (scope, expected) => {
  const places = [VIEWER_ID, 'a', 'b'].map((ownerId) => ({ ownerId, providerRef: 'osm:node/1' }));
  expect(summarizeGroups(places, 'friend', scope)).toEqual(expected);
});

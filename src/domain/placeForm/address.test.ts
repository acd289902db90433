import { getAnchoredDetails } from './address';

const POSITION = { lat: 60.17, lng: 24.94 };

const DETAILS = { address: 'Kuja 1', city: 'Kallio', countryCode: 'FI', providerRef: 'osm:1' };
const getDetailsNorthOfAnchor = (degrees) =>
  getAnchoredDetails({ ...POSITION, ...DETAILS }, { ...POSITION, lat: POSITION.lat + degrees });

test('all details apply after a move of 50 m', () => {
  expect(getDetailsNorthOfAnchor(0.00045)).toEqual(DETAILS);
});

test('only the city applies after a move of 1 km', () => {
  expect(getDetailsNorthOfAnchor(0.009)).toEqual({ ...DETAILS, address: null, providerRef: null });
});

test('no detail applies after a move of 100 km', () => {
  expect(Object.values(getDetailsNorthOfAnchor(0.9))).toEqual([null, null, null, null]);
});

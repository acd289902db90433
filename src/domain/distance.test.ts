import { getDistanceMeters, wrapLongitude } from './distance';

test('Helsinki to Tallinn is about 82 km', () => {
  const meters = getDistanceMeters({ lat: 60.1699, lng: 24.9384 }, { lat: 59.437, lng: 24.7536 });
  expect(meters / 1000).toBeCloseTo(82.1, 1);
});

test('the distance across the antimeridian is the short one', () => {
  const meters = getDistanceMeters({ lat: -16.8, lng: 179.995 }, { lat: -16.8, lng: -179.995 });
  expect(meters / 1000).toBeCloseTo(1.06, 2);
});

test.each([
  [-182.81, 177.19],
  [384.94, 24.94],
  [-900.5, 179.5],
  [24.94, 24.94],
  [180, 180],
])('longitude %d wraps to %d', (lng, expected) => {
  expect(wrapLongitude(lng)).toBeCloseTo(expected, 9);
});

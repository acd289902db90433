import { buildDeviceMapsUrl } from './deviceMaps';

const DESTINATION = { name: 'Espresso House', lat: 60.1699, lng: 24.9384 };

test('an Apple Maps link carries the coordinates and the travel mode', () => {
  expect(buildDeviceMapsUrl('apple', DESTINATION, 'walk')).toBe(
    'https://maps.apple.com/?daddr=60.169900,24.938400&dirflg=w',
  );
});

test('a Google Maps link carries the coordinates and the travel mode', () => {
  expect(buildDeviceMapsUrl('google', DESTINATION, 'drive')).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=60.169900%2C24.938400&travelmode=driving',
  );
});

test('a longitude near zero is written without an exponent', () => {
  expect(buildDeviceMapsUrl('apple', { lat: 51.4779, lng: 1e-7 }, 'walk')).toContain(
    'daddr=51.477900,0.000000',
  );
});

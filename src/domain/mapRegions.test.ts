import * as fc from 'fast-check';

import { getDistanceMeters } from './distance';
import {
  coarsenRegion,
  getEnclosingRegion,
  getRegionAround,
  isInRegion,
  padRegion,
  scaleRegion,
  WORLD_REGION,
} from './mapRegions';

const FIT_OPTIONS = { scale: 1.5, minSideMeters: 200 };
const HELSINKI = { lat: 60.17, lng: 24.94 };

test('a region around a position is as wide as it is high', () => {
  const { lat, lng, latDelta, lngDelta } = getRegionAround(HELSINKI, 1000);

  expect(getDistanceMeters(HELSINKI, { lat: lat + latDelta, lng })).toBeCloseTo(1000, 0);
  expect(getDistanceMeters(HELSINKI, { lat, lng: lng + lngDelta })).toBeCloseTo(1000, 0);
});

test('the region enclosing one position has the minimum size', () => {
  expect(getEnclosingRegion([HELSINKI], FIT_OPTIONS)).toEqual(getRegionAround(HELSINKI, 200));
});

test('the region enclosing no positions is the world', () => {
  expect(getEnclosingRegion([], FIT_OPTIONS)).toBe(WORLD_REGION);
});

test('an enclosing region crosses the antimeridian when that is shorter', () => {
  const positions = [
    { lat: -16.8, lng: 179.995 },
    { lat: -16.8, lng: -179.995 },
  ];

  expect(getEnclosingRegion(positions, FIT_OPTIONS).lngDelta).toBeCloseTo(0.015);
});

test('an enclosing region holds every position', () => {
  const position = fc.record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lng: fc.double({ min: -80, max: 80, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(position, { minLength: 1 }), (positions) => {
      const region = getEnclosingRegion(positions, FIT_OPTIONS);
      expect(positions.filter((item) => !isInRegion(item, region))).toEqual([]);
    }),
  );
});

test('a scaled region never extends past a pole', () => {
  const region = scaleRegion({ ...HELSINKI, latDelta: 40, lngDelta: 40 }, 10);

  expect(region.lat + region.latDelta / 2).toBeLessThan(90);
});

test('a padded region has the requested fraction of its height above the original', () => {
  const region = { lat: 60, lng: 25, latDelta: 2, lngDelta: 4 };

  const padded = padRegion(region, { top: 0.375, bottom: 0.125, horizontal: 0.25 });

  expect(padded).toEqual({ lat: 60.5, lng: 25, latDelta: 4, lngDelta: 8 });
});

test('neighbouring regions coarsen to the same centre', () => {
  const coarsenAround = (lat, lng) => coarsenRegion(getRegionAround({ lat, lng }, 300));

  expect(coarsenAround(60.1712, 24.9412)).toEqual(coarsenAround(60.1688, 24.9388));
});

import { useLocales } from 'expo-localization';
import { useCallback } from 'react';

import { formatDistance } from '@/domain/formatting';

/** Browsers report no measurement system, so there the region decides. */
const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

/** Formats metres in the device's measurement system. */
export function useDistanceFormatter(): (meters: number) => string {
  const [{ measurementSystem, regionCode }] = useLocales();
  const isImperial = measurementSystem
    ? measurementSystem !== 'metric'
    : IMPERIAL_REGION_CODES.includes(regionCode ?? '');
  return useCallback(
    (meters) => formatDistance(meters, isImperial ? 'imperial' : 'metric'),
    [isImperial],
  );
}

import type { City } from '@/api/types';

import { isSameCity, type CityWithPicks } from './cities';
import type { Coordinates } from './distance';
import { formatCount } from './formatting';
import { buildSearchText, matchesQuery, parseQuery } from './search';

export interface CityOption extends Coordinates {
  key: string;
  name: string;
  countryCode: string | null;
  title: string;
  /** The number of picks, or else the region and country. */
  description: string;
  hasPicks: boolean;
}

export function isSearchResultFor(city: CityWithPicks | CityOption, result: City): boolean {
  return isSameCity({ ...city, city: city.name }, { ...result, city: result.name });
}

/** The cities with picks that `query` or the server found, then the server's other `results`. */
export function listCityOptions(
  query: string,
  citiesWithPicks: readonly CityWithPicks[],
  results: readonly City[],
): CityOption[] {
  const terms = parseQuery(query);
  const matchingCities = citiesWithPicks.filter(
    (city) =>
      matchesQuery(buildSearchText([city.name]), terms) ||
      results.some((result) => isSearchResultFor(city, result)),
  );
  const otherResults = results.filter(
    (result) => !matchingCities.some((city) => isSearchResultFor(city, result)),
  );

  return [
    ...matchingCities.map(({ pickCount, ...city }) => ({
      ...city,
      description: formatCount(pickCount, 'pick'),
      hasPicks: true,
    })),
    ...otherResults.map(({ id, name, adminName, countryName, countryCode, lat, lng }) => ({
      key: String(id),
      name,
      countryCode,
      lat,
      lng,
      title: name,
      description: [adminName !== name && adminName, countryName].filter(Boolean).join(', '),
      hasPicks: false,
    })),
  ];
}

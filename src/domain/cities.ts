import type { Place } from '@/api/types';

import { appendToGroup } from './collections';
import { isWithinDistance, type Coordinates } from './distance';
import { collapseWhitespace, compareStrings, foldText } from './text';
import { getDisplayedPlace, type Venue } from './venues';

type CityFields = Pick<Place, 'city' | 'countryCode'>;

interface CityGroup<Item> {
  key: string;
  /** Null for the items without a city. */
  name: string | null;
  countryCode: string | null;
  /** `name`, followed by the country code when another group has the same name. */
  title: string;
  items: Item[];
}

export interface CityWithPicks extends Coordinates {
  key: string;
  name: string;
  countryCode: string | null;
  title: string;
  pickCount: number;
}

/** Distinguishes cities of the same name within one country. */
const SAME_CITY_RADIUS_METERS = 100_000;

// The cache has thousands of places but few distinct city spellings.
const nameKeysByCity = new Map<string, string>();

function getCityNameKey(city: string | null): string {
  if (city === null) return '';
  let key = nameKeysByCity.get(city);
  if (key === undefined) {
    key = collapseWhitespace(foldText(city));
    nameKeysByCity.set(city, key);
  }
  return key;
}

/** Names compare without case and accents. A missing country matches any country. */
export function isSameCity(
  first: CityFields & Coordinates,
  second: CityFields & Coordinates,
): boolean {
  return (
    first.city !== null &&
    getCityNameKey(first.city) === getCityNameKey(second.city) &&
    (!first.countryCode || !second.countryCode || first.countryCode === second.countryCode) &&
    isWithinDistance(first, second, SAME_CITY_RADIUS_METERS)
  );
}

/** Groups `items` by city, keeping their order. Larger groups come first, and "No city" last. */
export function groupByCity<Item>(
  items: readonly Item[],
  getPlace: (item: Item) => CityFields,
): CityGroup<Item>[] {
  const groupsByNameKey = new Map<string, CityGroup<Item>[]>();
  for (const item of items) {
    const { city, countryCode } = getPlace(item);
    const nameKey = getCityNameKey(city);
    const group = groupsByNameKey
      .get(nameKey)
      ?.find(
        (other) =>
          !nameKey || !countryCode || !other.countryCode || other.countryCode === countryCode,
      );
    if (group) {
      group.items.push(item);
      group.countryCode ??= countryCode;
    } else {
      const name = nameKey ? city : null;
      const title = name ?? 'No city';
      const newGroup = {
        key: `${nameKey}:${countryCode}`,
        name,
        countryCode,
        title,
        items: [item],
      };
      appendToGroup(groupsByNameKey, nameKey, newGroup);
    }
  }

  return Array.from(groupsByNameKey.values())
    .flatMap((groups) =>
      groups.length === 1
        ? groups
        : groups.map((group) => ({ ...group, title: `${group.title}, ${group.countryCode}` })),
    )
    .sort(
      (a, b) =>
        Number(a.name === null) - Number(b.name === null) ||
        b.items.length - a.items.length ||
        compareStrings(a.key, b.key),
    );
}

function getMedian(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

function splitByDistance(places: readonly Place[]): Place[][] {
  const groups: [Place, ...Place[]][] = [];
  for (const place of places) {
    const group = groups.find(([first]) => isWithinDistance(first, place, SAME_CITY_RADIUS_METERS));
    if (group) group.push(place);
    else groups.push([place]);
  }
  return groups;
}

/** The cities where friends like something, most picks first, each centred among its picks. */
export function listCitiesWithPicks(venues: readonly Venue[]): CityWithPicks[] {
  const pickPlaces = venues
    .filter((venue) => venue.friendLikeIns.length > 0)
    .map((venue) => getDisplayedPlace(venue, 'nearby'));

  return groupByCity(pickPlaces, (place) => place)
    .flatMap(({ key, name, items, ...group }) => {
      if (name === null) return [];
      return splitByDistance(items).map((places, index) => ({
        ...group,
        key: `${key}:${index}`,
        name,
        // Unlike a mean, a median is not displaced by an outlier or by the antimeridian.
        lat: getMedian(places.map((place) => place.lat)),
        lng: getMedian(places.map((place) => place.lng)),
        pickCount: places.length,
      }));
    })
    .sort((a, b) => b.pickCount - a.pickCount);
}

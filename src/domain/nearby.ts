import type { Category, Place } from '@/api/types';

import { isSameCity } from './cities';
import { getDistanceMeters, getLatitudeDistanceMeters, type Coordinates } from './distance';
import { formatDistance } from './formatting';
import { applyNoBreakSpaces } from './noBreakSpaces';
import { buildSearchText, type QueryTerms } from './search';
import { getDisplayedPlace, type Venue } from './venues';

export const NEARBY_RADII_METERS = [500, 1000, 2000, 5000] as const;
type NearbyRadius = (typeof NEARBY_RADII_METERS)[number];
export type NearbyOrder = 'mostLiked' | 'closest';

export interface NearbyOrigin extends Coordinates {
  /** The chosen city, or null around the viewer's position. */
  city: string | null;
  countryCode: string | null;
}

export interface NearbyVenue {
  venue: Venue;
  place: Place;
  distanceMeters: number;
  /** Venues of the chosen city are listed whatever the radius. */
  isInChosenCity: boolean;
  /** A pick's position in the default order, from 1. It stays the same under "Closest". */
  rank?: number;
}

export interface NearbyFilters {
  radiusMeters: number;
  order: NearbyOrder;
  terms: QueryTerms;
  categoryId: string | null;
  /** Keeps the picks that any of these friends likes. Empty means all friends. */
  friendIds: readonly string[];
  categories: readonly Category[];
  /** Venues that the provider found for the query, by cuisine or despite a typo. */
  providerMatchedVenueIds?: ReadonlySet<string>;
}

export interface WiderRadius {
  radiusMeters: NearbyRadius;
  pickCount: number;
}

export interface NearbySections {
  picks: NearbyVenue[];
  yourPlaces: NearbyVenue[];
  /** The next radius that has picks, when the current one has none. */
  widerRadius: WiderRadius | null;
}

const MAX_RADIUS_METERS = Math.max(...NEARBY_RADII_METERS);

const CATEGORY_KEYWORDS: Partial<Record<string, string>> = {
  restaurant: 'restaurants food dinner lunch',
  bar: 'bars pubs drinks',
  cafe: 'cafes coffee',
  hotel: 'hotels',
  shop: 'shops shopping stores',
  sight: 'sights sightseeing attractions',
};

/** The radius choices are metric on every device. */
export function formatRadius(radiusMeters: number): string {
  return applyNoBreakSpaces(formatDistance(radiusMeters, 'metric'));
}

/** The `venues` that some radius can list, with their distances, in their input order. */
export function locateVenues(venues: readonly Venue[], origin: NearbyOrigin): NearbyVenue[] {
  const locatedVenues: NearbyVenue[] = [];
  for (const venue of venues) {
    const place = getDisplayedPlace(venue, 'nearby');
    const isInChosenCity = isSameCity(origin, place);
    if (!isInChosenCity && getLatitudeDistanceMeters(origin, place) > MAX_RADIUS_METERS) continue;
    const distanceMeters = getDistanceMeters(origin, place);
    if (isInChosenCity || distanceMeters <= MAX_RADIUS_METERS) {
      locatedVenues.push({ venue, place, distanceMeters, isInChosenCity });
    }
  }
  return locatedVenues;
}

function isInRange(entry: NearbyVenue, radiusMeters: number): boolean {
  return entry.isInChosenCity || entry.distanceMeters <= radiusMeters;
}

/** The number of picks in range that each friend likes, by user id. */
export function countPicksByFriend(
  locatedVenues: readonly NearbyVenue[],
  radiusMeters: number,
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { venue } of locatedVenues.filter((entry) => isInRange(entry, radiusMeters))) {
    for (const { userId } of venue.friendLikeIns) counts.set(userId, (counts.get(userId) ?? 0) + 1);
  }
  return counts;
}

function findCategoryIds(categories: readonly Category[], term: string): Set<string> {
  const matches = categories.filter(({ id, name }) =>
    buildSearchText([name, CATEGORY_KEYWORDS[id] ?? ''])
      .split(/\s/)
      .some((word) => word.startsWith(term)),
  );
  return new Set(matches.map(({ id }) => id));
}

function createVenueFilter(filters: NearbyFilters): (entry: NearbyVenue) => boolean {
  const { categoryId, categories, providerMatchedVenueIds } = filters;
  const friendIds = new Set(filters.friendIds);
  const terms = filters.terms.map((text) => ({
    text,
    categoryIds: findCategoryIds(categories, text),
  }));

  return ({ venue, place }) =>
    (categoryId === null || venue.places.some((other) => other.categoryId === categoryId)) &&
    (friendIds.size === 0 || venue.friendLikeIns.some(({ userId }) => friendIds.has(userId))) &&
    (terms.every(
      ({ text, categoryIds }) =>
        venue.searchText.includes(text) ||
        venue.noteSearchText.includes(text) ||
        categoryIds.has(place.categoryId),
    ) ||
      providerMatchedVenueIds?.has(venue.id) === true);
}

function findWiderRadius(picksOutOfRange: readonly NearbyVenue[]): WiderRadius | null {
  for (const radiusMeters of NEARBY_RADII_METERS) {
    const pickCount = picksOutOfRange.filter((pick) => pick.distanceMeters <= radiusMeters).length;
    if (pickCount > 0) return { radiusMeters, pickCount };
  }
  return null;
}

/** Filters the ranked output of `locateVenues` into the sections that need no network. */
export function buildNearbySections(
  locatedVenues: readonly NearbyVenue[],
  filters: NearbyFilters,
): NearbySections {
  const picks: NearbyVenue[] = [];
  const yourPlaces: NearbyVenue[] = [];
  const picksOutOfRange: NearbyVenue[] = [];

  for (const entry of locatedVenues.filter(createVenueFilter(filters))) {
    const { venue, place, distanceMeters, isInChosenCity } = entry;
    const isPick = venue.friendLikeIns.length > 0;
    if (!isInRange(entry, filters.radiusMeters)) {
      if (isPick) picksOutOfRange.push(entry);
    } else if (isPick) {
      // An interpreter builds this literal several times faster than a spread of `entry`.
      picks.push({ venue, place, distanceMeters, isInChosenCity, rank: picks.length + 1 });
    } else {
      yourPlaces.push(entry);
    }
  }

  if (filters.order === 'closest') {
    for (const section of [picks, yourPlaces]) {
      section.sort((a, b) => a.distanceMeters - b.distanceMeters);
    }
  }
  const widerRadius = picks.length === 0 ? findWiderRadius(picksOutOfRange) : null;
  return { picks, yourPlaces, widerRadius };
}

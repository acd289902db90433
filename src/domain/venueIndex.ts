import type { Place } from '@/api/types';

import { haveSameItems } from './collections';
import { clusterPlaces, createLinkPredicate, hasSameClusterFields } from './placeClusters';
import { createVenue, groupPlacesByVenue, rankVenues, type Venue } from './venues';

/** The viewer's venues, ranked, with a lookup by the id of any of their places. */
export interface VenueIndex {
  viewerId: string;
  venues: readonly Venue[];
  venuesByPlaceId: ReadonlyMap<string, Venue>;
}

/** `before` is absent for an added place, and `after` for a removed one. */
interface PlaceChange {
  before?: Place;
  after?: Place;
}

/** Beyond this many scans for linked venues, regrouping all of them is faster. */
const MAX_SCAN_COUNT = 8;

function findChanges(places: readonly Place[], previous: VenueIndex): PlaceChange[] {
  const changes: PlaceChange[] = [];
  for (const after of places) {
    const venuePlaces = previous.venuesByPlaceId.get(after.id)?.places;
    if (venuePlaces?.includes(after)) continue;
    changes.push({ before: venuePlaces?.find(({ id }) => id === after.id), after });
  }

  const addedCount = changes.filter(({ before }) => !before).length;
  if (places.length - addedCount < previous.venuesByPlaceId.size) {
    const placeIds = new Set(places.map(({ id }) => id));
    for (const venue of previous.venues) {
      for (const before of venue.places) if (!placeIds.has(before.id)) changes.push({ before });
    }
  }
  return changes;
}

/** The `venues` that a chain of links connects to `places`, or a superset of them. */
function findLinkedVenues(venues: readonly Venue[], places: readonly Place[]): Set<Venue> {
  const linkedVenues = new Set<Venue>();
  let newPlaces = places;
  for (let scanCount = 0; newPlaces.length > 0; scanCount += 1) {
    if (scanCount === MAX_SCAN_COUNT) return new Set(venues);
    const isLinked = createLinkPredicate(newPlaces);
    const matches = venues.filter(
      (venue) => venue.places.some(isLinked) && !linkedVenues.has(venue),
    );
    for (const venue of matches) linkedVenues.add(venue);
    newPlaces = matches.flatMap((venue) => venue.places);
  }
  return linkedVenues;
}

/** The venues whose places or partition `changes` can affect. */
function findStaleVenues(changes: readonly PlaceChange[], previous: VenueIndex): Set<Venue> {
  const regroupedPlaces = changes
    .filter(({ before, after }) => !before || !after || !hasSameClusterFields(before, after))
    .flatMap(({ before, after }) => [before ?? [], after ?? []].flat());
  const staleVenues = findLinkedVenues(previous.venues, regroupedPlaces);
  for (const { before } of changes) {
    const venue = before && previous.venuesByPlaceId.get(before.id);
    if (venue) staleVenues.add(venue);
  }
  return staleVenues;
}

function addToLookup(lookup: Map<string, Venue>, venues: readonly Venue[]): Map<string, Venue> {
  for (const venue of venues) {
    for (const place of venue.places) lookup.set(place.id, venue);
  }
  return lookup;
}

function updateVenueIndex(places: readonly Place[], previous: VenueIndex): VenueIndex {
  const { viewerId } = previous;
  const changes = findChanges(places, previous);
  if (changes.length === 0) return previous;

  const staleVenues = findStaleVenues(changes, previous);
  const placesToGroup = new Set([...staleVenues].flatMap((venue) => venue.places));
  const lookup = new Map(previous.venuesByPlaceId);
  for (const { before, after } of changes) {
    if (before) placesToGroup.delete(before);
    if (after) placesToGroup.add(after);
    else if (before) lookup.delete(before.id);
  }

  const regroupedVenues = clusterPlaces([...placesToGroup]).map((cluster) => {
    const venue = previous.venuesByPlaceId.get(cluster[0].id);
    return venue && haveSameItems(venue.places, cluster) ? venue : createVenue(cluster, viewerId);
  });
  const venues = previous.venues.filter((venue) => !staleVenues.has(venue)).concat(regroupedVenues);
  return {
    viewerId,
    venues: rankVenues(venues),
    venuesByPlaceId: addToLookup(lookup, regroupedVenues),
  };
}

/**
 * Equivalent to ranking `groupPlacesByVenue(places, viewerId)`. Given the `previous` index, it
 * regroups only what a change can affect and keeps the identity of every unchanged venue, so
 * memoized rows do not re-render.
 */
export function buildVenueIndex(
  places: readonly Place[],
  viewerId: string,
  previous?: VenueIndex,
): VenueIndex {
  if (previous?.viewerId === viewerId) return updateVenueIndex(places, previous);
  const venues = groupPlacesByVenue(places, viewerId);
  return { viewerId, venues: rankVenues(venues), venuesByPlaceId: addToLookup(new Map(), venues) };
}

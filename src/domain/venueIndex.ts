import type { Place } from '@/api/types';

import { haveSameItems } from './collections';
import { clusterPlaces, hasSameClusterFields, type PlaceCluster } from './placeClusters';
import { createVenue, rankVenues, type Venue } from './venues';

/** The viewer's venues, ranked, with a lookup by the id of any of their places. */
export interface VenueIndex {
  viewerId: string;
  venues: readonly Venue[];
  venuesByPlaceId: ReadonlyMap<string, Venue>;
}

/**
 * Returns the new revisions of each venue's changed places, or null when a place was added,
 * removed, renamed or moved, which can change the partition itself.
 */
function findRevisedPlaces(places: readonly Place[], previous: VenueIndex) {
  if (places.length !== previous.venuesByPlaceId.size) return null;
  const clustersByVenue = new Map<Venue, PlaceCluster>();
  for (const place of places) {
    const venue = previous.venuesByPlaceId.get(place.id);
    if (!venue) return null;
    if (venue.places.includes(place)) continue;

    const cluster: PlaceCluster = clustersByVenue.get(venue) ?? [...venue.places];
    const placeIndex = cluster.findIndex(({ id }) => id === place.id);
    const previousPlace = cluster[placeIndex];
    if (!previousPlace || !hasSameClusterFields(previousPlace, place)) return null;
    cluster[placeIndex] = place;
    clustersByVenue.set(venue, cluster);
  }
  return clustersByVenue;
}

function addToLookup(lookup: Map<string, Venue>, venue: Venue): Venue {
  for (const place of venue.places) lookup.set(place.id, venue);
  return venue;
}

/**
 * Equivalent to ranking `groupPlacesByVenue(places, viewerId)`. Given the `previous` index, it
 * keeps the identity of every unchanged venue, so memoized rows do not re-render.
 */
export function buildVenueIndex(
  places: readonly Place[],
  viewerId: string,
  previous?: VenueIndex,
): VenueIndex {
  const reusable = previous?.viewerId === viewerId ? previous : undefined;
  const revisedClusters = reusable && findRevisedPlaces(places, reusable);

  if (reusable && revisedClusters) {
    if (revisedClusters.size === 0) return reusable;
    const venuesByPlaceId = new Map(reusable.venuesByPlaceId);
    const venues = reusable.venues.map((venue) => {
      const cluster = revisedClusters.get(venue);
      return cluster ? addToLookup(venuesByPlaceId, createVenue(cluster, viewerId)) : venue;
    });
    return { viewerId, venues: rankVenues(venues), venuesByPlaceId };
  }

  const venuesByPlaceId = new Map<string, Venue>();
  const venues = clusterPlaces(places).map((cluster) => {
    const venue = reusable?.venuesByPlaceId.get(cluster[0].id);
    const isUnchanged = venue && haveSameItems(venue.places, cluster);
    return addToLookup(venuesByPlaceId, isUnchanged ? venue : createVenue(cluster, viewerId));
  });
  return { viewerId, venues: rankVenues(venues), venuesByPlaceId };
}

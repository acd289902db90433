import type { Place } from '@/api/types';

import { appendToGroup } from './collections';
import { isWithinDistance, METERS_PER_LATITUDE_DEGREE } from './distance';
import { compareStrings } from './text';
import { getNameKeys, VENUE_RADIUS_METERS } from './venueNames';

/** The places of one venue, oldest first. */
export type PlaceCluster = [Place, ...Place[]];

interface Candidate {
  creationIndex: number;
  providerRef: string | null;
  places: PlaceCluster;
}

function sortByCreation(places: readonly Place[]): Place[] {
  return places
    .map((place) => ({ place, createdAtMs: Date.parse(place.createdAt) }))
    .sort((a, b) => a.createdAtMs - b.createdAtMs || compareStrings(a.place.id, b.place.id))
    .map(({ place }) => place);
}

function canJoin(candidate: Candidate, place: Place): boolean {
  const hasProviderConflict =
    place.providerRef !== null &&
    candidate.providerRef !== null &&
    place.providerRef !== candidate.providerRef;
  return !hasProviderConflict && candidate.places.every(({ ownerId }) => ownerId !== place.ownerId);
}

function findCandidateByName(
  candidatesByNameKey: Map<string, Candidate[]>,
  place: Place,
): Candidate | undefined {
  let oldestMatch: Candidate | undefined;
  for (const key of getNameKeys(place)) {
    const match = candidatesByNameKey
      .get(key)
      ?.find(
        (candidate) =>
          isWithinDistance(candidate.places[0], place, VENUE_RADIUS_METERS) &&
          canJoin(candidate, place),
      );
    if (match && (!oldestMatch || match.creationIndex < oldestMatch.creationIndex)) {
      oldestMatch = match;
    }
  }
  return oldestMatch;
}

/** Partitions `places` by venue; see docs/privacy-and-ranking.md. Input order has no effect. */
export function clusterPlaces(places: readonly Place[]): PlaceCluster[] {
  const clusters: PlaceCluster[] = [];
  const candidatesByProviderRef = new Map<string, Candidate[]>();
  const candidatesByNameKey = new Map<string, Candidate[]>();

  for (const place of sortByCreation(places)) {
    const { providerRef } = place;
    const providerCandidates = providerRef ? candidatesByProviderRef.get(providerRef) : undefined;
    let candidate =
      providerCandidates?.find((other) => canJoin(other, place)) ??
      findCandidateByName(candidatesByNameKey, place);

    if (candidate) {
      candidate.places.push(place);
    } else {
      candidate = { creationIndex: clusters.length, providerRef: null, places: [place] };
      clusters.push(candidate.places);
      for (const key of getNameKeys(place)) appendToGroup(candidatesByNameKey, key, candidate);
    }
    if (providerRef && candidate.providerRef === null) {
      candidate.providerRef = providerRef;
      appendToGroup(candidatesByProviderRef, providerRef, candidate);
    }
  }
  return clusters;
}

/** Whether two revisions of a place are equal in every field that `clusterPlaces` reads. */
export function hasSameClusterFields(first: Place, second: Place): boolean {
  return (
    first.name === second.name &&
    first.categoryId === second.categoryId &&
    first.lat === second.lat &&
    first.lng === second.lng &&
    first.providerRef === second.providerRef &&
    first.ownerId === second.ownerId &&
    first.createdAt === second.createdAt
  );
}

/**
 * Places affect each other's cluster only through a chain of links: a common `providerRef`, or a
 * matching name nearby. The predicate is true for every place linked to one of `places`.
 */
export function createLinkPredicate(places: readonly Place[]): (place: Place) => boolean {
  const providerRefs = new Set(places.map(({ providerRef }) => providerRef));
  const nameKeys = new Set(places.flatMap(getNameKeys));
  const marginDegrees = VENUE_RADIUS_METERS / METERS_PER_LATITUDE_DEGREE;
  const minLat = places.reduce((min, { lat }) => Math.min(min, lat), Infinity) - marginDegrees;
  const maxLat = places.reduce((max, { lat }) => Math.max(max, lat), -Infinity) + marginDegrees;

  return (place) =>
    (place.providerRef !== null && providerRefs.has(place.providerRef)) ||
    (place.lat >= minLat &&
      place.lat <= maxLat &&
      getNameKeys(place).some((key) => nameKeys.has(key)));
}

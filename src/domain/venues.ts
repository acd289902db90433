import type { LikeIn, Place } from '@/api/types';

import { clusterPlaces, type PlaceCluster } from './placeClusters';
import { buildSearchText } from './search';
import { compareStrings, foldText } from './text';

/** One real-world location, as the viewer sees it: every readable place at it, merged. */
export interface Venue {
  /** The id of the oldest place. */
  id: string;
  /** Oldest first, at most one for each owner. */
  places: Readonly<PlaceCluster>;
  ownPlace: Place | null;
  /** The most liked of the places that friends own. */
  friendPlace: Place | null;
  /** The one count that every screen shows. */
  likeInCount: number;
  /** One for each visible author, with that author's newest note. Newest first. */
  likeIns: readonly LikeIn[];
  /** `likeIns` without the viewer's. */
  friendLikeIns: readonly LikeIn[];
  viewerLikeIn: LikeIn | null;
  isLikedByViewer: boolean;
  /** The latest `updatedAt` of `places`. */
  updatedAtMs: number;
  /** Folded names and tags. */
  searchText: string;
  /** Folded notes of `likeIns`. */
  noteSearchText: string;
}

export type PlaceScope = 'mine' | 'friends' | 'all';

/** Each author once. A like-in with a note replaces a newer one without. */
function mergeLikeIns(places: Readonly<PlaceCluster>): LikeIn[] {
  const entriesByAuthor = new Map<string, { likeIn: LikeIn; updatedAtMs: number }>();
  for (const place of places) {
    for (const likeIn of place.likeIns) {
      const updatedAtMs = Date.parse(likeIn.updatedAt);
      const current = entriesByAuthor.get(likeIn.userId);
      const isPreferred =
        !current ||
        (Boolean(likeIn.note) === Boolean(current.likeIn.note)
          ? updatedAtMs > current.updatedAtMs
          : Boolean(likeIn.note));
      if (isPreferred) entriesByAuthor.set(likeIn.userId, { likeIn, updatedAtMs });
    }
  }
  return Array.from(entriesByAuthor.values())
    .sort(
      (a, b) => b.updatedAtMs - a.updatedAtMs || compareStrings(a.likeIn.userId, b.likeIn.userId),
    )
    .map(({ likeIn }) => likeIn);
}

export function createVenue(places: Readonly<PlaceCluster>, viewerId: string): Venue {
  const likeIns = mergeLikeIns(places);
  const viewerLikeIn = likeIns.find(({ userId }) => userId === viewerId) ?? null;
  const searchFields: string[] = [];
  let ownPlace: Place | null = null;
  let friendPlace: Place | null = null;
  let likeInCount = likeIns.length;
  let updatedAtMs = 0;

  for (const place of places) {
    if (place.ownerId === viewerId) ownPlace = place;
    else if (!friendPlace || place.likeInCount > friendPlace.likeInCount) friendPlace = place;
    // Hidden authors may have liked several of the places, so counts are never added together.
    likeInCount = Math.max(likeInCount, place.likeInCount);
    updatedAtMs = Math.max(updatedAtMs, Date.parse(place.updatedAt));
    searchFields.push(place.name, ...place.tags);
    // "joes" finds "Joe's".
    if (/['’]/.test(place.name)) searchFields.push(foldText(place.name).replace(/'/g, ''));
  }

  return {
    id: places[0].id,
    places,
    ownPlace,
    friendPlace,
    likeInCount,
    likeIns,
    friendLikeIns: viewerLikeIn ? likeIns.filter((likeIn) => likeIn !== viewerLikeIn) : likeIns,
    viewerLikeIn,
    isLikedByViewer: viewerLikeIn !== null,
    updatedAtMs,
    searchText: buildSearchText(searchFields),
    noteSearchText: buildSearchText(likeIns.map(({ note }) => note ?? '')),
  };
}

/** Merges the readable `places` into venues, oldest first. */
export function groupPlacesByVenue(places: readonly Place[], viewerId: string): Venue[] {
  return clusterPlaces(places).map((cluster) => createVenue(cluster, viewerId));
}

/** The default order: count descending, then `updatedAt` descending, then id. */
export function rankVenues(venues: readonly Venue[]): Venue[] {
  return [...venues].sort(
    (a, b) =>
      b.likeInCount - a.likeInCount || b.updatedAtMs - a.updatedAtMs || compareStrings(a.id, b.id),
  );
}

export function filterVenuesByScope(venues: readonly Venue[], scope: PlaceScope): readonly Venue[] {
  if (scope === 'all') return venues;
  return venues.filter((venue) => (scope === 'mine' ? venue.ownPlace : venue.friendPlace) !== null);
}

/** The viewer's own place in Mine and All; the most liked friend's place in Friends' and Nearby. */
export function getDisplayedPlace(venue: Venue, scope: PlaceScope | 'nearby'): Place {
  const prefersOwnPlace = scope === 'mine' || scope === 'all';
  const place = prefersOwnPlace
    ? (venue.ownPlace ?? venue.friendPlace)
    : (venue.friendPlace ?? venue.ownPlace);
  return place ?? venue.places[0];
}

/** Friends' places that lack the like-in which the viewer gave to another place of the venue. */
export function getPlacesMissingViewerLikeIn(venue: Venue): Place[] {
  const { viewerLikeIn } = venue;
  if (!viewerLikeIn) return [];
  return venue.places.filter(
    (place) =>
      place !== venue.ownPlace &&
      !place.likeIns.some(({ userId }) => userId === viewerLikeIn.userId),
  );
}

/** The first photo of `place`, or else of another place of its venue. */
export function getCoverPhotoId(venue: Venue, place: Place): string | null {
  return (
    place.photoIds[0] ??
    venue.places.find(({ photoIds }) => photoIds.length > 0)?.photoIds[0] ??
    null
  );
}

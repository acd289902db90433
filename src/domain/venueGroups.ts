import type { Place } from '@/api/types';

import { groupByCity } from './cities';
import { appendToGroup } from './collections';
import { compareStrings } from './text';
import { getDisplayedPlace, type PlaceScope, type Venue } from './venues';

export type GroupingMode = 'category' | 'city' | 'friend';

export interface VenueEntry {
  venue: Venue;
  /** The place that the row shows and opens. */
  place: Place;
}

interface VenueGroup {
  /** The category id, a city key, or the owner's user id. */
  key: string;
  title: string;
  entries: VenueEntry[];
}

interface GroupingOptions {
  mode: GroupingMode;
  scope: PlaceScope;
  getCategoryName: (categoryId: string) => string;
  getFriendName: (userId: string) => string;
}

const OWN_GROUP_TITLE = 'Saved by you';

function createGroups(
  entriesByKey: Map<string, VenueEntry[]>,
  getTitle: (key: string) => string,
): VenueGroup[] {
  return Array.from(entriesByKey, ([key, entries]) => ({
    key,
    title: getTitle(key),
    entries,
  })).sort((a, b) => b.entries.length - a.entries.length || compareStrings(a.title, b.title));
}

function groupByFriend(venues: readonly Venue[], { scope, getFriendName }: GroupingOptions) {
  const ownEntries = new Map<string, VenueEntry[]>();
  const friendEntries = new Map<string, VenueEntry[]>();
  for (const venue of venues) {
    for (const place of venue.places) {
      const isOwnPlace = place === venue.ownPlace;
      if (scope === (isOwnPlace ? 'friends' : 'mine')) continue;
      appendToGroup(isOwnPlace ? ownEntries : friendEntries, place.ownerId, { venue, place });
    }
  }
  return [
    ...createGroups(friendEntries, getFriendName),
    ...createGroups(ownEntries, () => OWN_GROUP_TITLE),
  ];
}

/**
 * Splits `venues` into list sections, largest first, keeping the order inside each. By friend, a
 * venue is listed under each friend who shared it, and the viewer's own places come last.
 */
export function groupVenues(venues: readonly Venue[], options: GroupingOptions): VenueGroup[] {
  if (options.mode === 'friend') return groupByFriend(venues, options);

  const entries = venues.map((venue) => ({
    venue,
    place: getDisplayedPlace(venue, options.scope),
  }));
  if (options.mode === 'city') {
    return groupByCity(entries, ({ place }) => place).map(({ key, title, items }) => ({
      key,
      title,
      entries: items,
    }));
  }

  const entriesByCategoryId = new Map<string, VenueEntry[]>();
  for (const entry of entries) appendToGroup(entriesByCategoryId, entry.place.categoryId, entry);
  return createGroups(entriesByCategoryId, options.getCategoryName);
}

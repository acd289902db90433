import type { Place } from '@/api/types';

export interface SharingCounts {
  ownPlaceCount: number;
  /** By friend id: the friend's places that the viewer can read. */
  receivedCounts: ReadonlyMap<string, number>;
  /** By friend id: the viewer's places that the friend can read. */
  sharedCounts: ReadonlyMap<string, number>;
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

export function countSharedPlaces(places: readonly Place[], viewerId: string): SharingCounts {
  const receivedCounts = new Map<string, number>();
  const sharedCounts = new Map<string, number>();
  let ownPlaceCount = 0;
  for (const { ownerId, sharedWith } of places) {
    if (ownerId === viewerId) ownPlaceCount += 1;
    else incrementCount(receivedCounts, ownerId);
    for (const friendId of sharedWith) incrementCount(sharedCounts, friendId);
  }
  return { ownPlaceCount, receivedCounts, sharedCounts };
}

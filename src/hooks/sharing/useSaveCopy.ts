import { useRef } from 'react';

import type { Place } from '@/api/types';
import { getPlaceCopyFields } from '@/domain/placeCopy';
import type { Venue } from '@/domain/venues';
import { useActions, useCategories } from '@/store';

/**
 * Returns a function that resolves with the id of the viewer's own place in `venue`, after copying
 * `place` if there is none. It resolves with null when the copy could not be stored.
 */
export function useSaveCopy(venue: Venue, place: Place): () => Promise<string | null> {
  const { createPlace } = useActions();
  const categories = useCategories();
  // Shared between overlapping calls, so a double tap creates one copy.
  const pendingCopyRef = useRef<Promise<string | null> | null>(null);

  return async function saveCopy() {
    if (venue.ownPlace) return venue.ownPlace.id;
    pendingCopyRef.current ??= createPlace(getPlaceCopyFields(place, categories), {
      likeInNote: venue.viewerLikeIn?.note,
    });
    const copyId = await pendingCopyRef.current;
    pendingCopyRef.current = null;
    return copyId;
  };
}

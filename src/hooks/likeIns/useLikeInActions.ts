import { useMemo } from 'react';

import { showToast } from '@/components/ui';
import { getPlacesMissingViewerLikeIn, type Venue } from '@/domain/venues';
import { useActions, useViewerId } from '@/store';

/** Each resolves once the change is queued, with false when it could not be stored. */
interface LikeInActions {
  likeVenue: (venue: Venue) => Promise<boolean>;
  /** Offers Undo when a note is lost with the like-in. */
  unlikeVenue: (venue: Venue) => Promise<boolean>;
  /** A blank `note` removes the current one, keeps the like-in and offers Undo. */
  saveNote: (venue: Venue, note: string) => Promise<boolean>;
  /** Copies the viewer's like-in and note to the friends' places that lack it. */
  addMissingLikeIns: (venue: Venue) => Promise<boolean>;
}

function getPlaceIds(places: readonly { id: string }[]): string[] {
  return places.map(({ id }) => id);
}

export function useLikeInActions(): LikeInActions {
  const { likeIn, removeLikeIn } = useActions();
  const viewerId = useViewerId();

  return useMemo(() => {
    function listLikedPlaces(venue: Venue) {
      return venue.places.flatMap(({ id, likeIns }) =>
        likeIns.filter(({ userId }) => userId === viewerId).map(({ note }) => ({ id, note })),
      );
    }

    // Restores each place separately, so a like-in on a private save is never copied to a friend's.
    async function restoreLikeIns(venue: Venue): Promise<void> {
      for (const { id, note } of listLikedPlaces(venue)) await likeIn([id], note);
    }

    function offerUndo(venue: Venue, message: string): void {
      const action = { label: 'Undo', onPress: () => void restoreLikeIns(venue) };
      showToast({ message, icon: 'comment-remove-outline', action });
    }

    async function unlikeVenue(venue: Venue): Promise<boolean> {
      const isSaved = await removeLikeIn(getPlaceIds(venue.places));
      if (isSaved && venue.viewerLikeIn?.note) offerUndo(venue, 'Like-in and note removed');
      return isSaved;
    }

    async function removeNote(venue: Venue): Promise<boolean> {
      if (!venue.viewerLikeIn?.note) return true;
      const isSaved = await likeIn(getPlaceIds(listLikedPlaces(venue)), null);
      if (isSaved) offerUndo(venue, 'Note removed');
      return isSaved;
    }

    return {
      likeVenue: (venue) => likeIn(getPlaceIds(venue.places)),
      unlikeVenue,
      saveNote: (venue, note) =>
        note.trim() === '' ? removeNote(venue) : likeIn(getPlaceIds(venue.places), note.trim()),
      addMissingLikeIns: (venue) =>
        likeIn(getPlaceIds(getPlacesMissingViewerLikeIn(venue)), venue.viewerLikeIn?.note),
    };
  }, [likeIn, removeLikeIn, viewerId]);
}

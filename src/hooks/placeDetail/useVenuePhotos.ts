import type { Place } from '@/api/types';
import { getFirstName } from '@/domain/userNames';
import type { Venue } from '@/domain/venues';
import { useFriendsById, usePhotoUploads } from '@/store';
import type { PhotoUpload } from '@/store/photoHooks';

export interface VenuePhoto {
  id: string;
  /** Whose photo it is, when it belongs to another place of the venue. */
  credit: string | null;
  /** Set until the server has the photo. */
  upload: PhotoUpload | null;
}

/** The photos of `place`, failed uploads included, then those of the venue's other places. */
export function useVenuePhotos(venue: Venue, place: Place): VenuePhoto[] {
  const friendsById = useFriendsById();
  const uploads = usePhotoUploads(venue.ownPlace?.id);
  const failedIds = uploads.flatMap(({ photoId, status }) =>
    status === 'failed' ? [photoId] : [],
  );

  function getCredit(source: Place): string | null {
    if (source.id === place.id) return null;
    if (source === venue.ownPlace) return 'Your photo';
    const owner = friendsById.get(source.ownerId);
    return `${owner ? getFirstName(owner) : 'A friend'}’s photo`;
  }

  const sources = [place, ...venue.places.filter(({ id }) => id !== place.id)];
  return sources.flatMap((source) => {
    const isOwn = source.id === venue.ownPlace?.id;
    return [...source.photoIds, ...(isOwn ? failedIds : [])].map((id) => ({
      id,
      credit: getCredit(source),
      upload: uploads.find(({ photoId }) => photoId === id) ?? null,
    }));
  });
}

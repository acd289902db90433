import { getChangedFields } from '@/domain/placeForm/changes';
import { listFormPhotos, type PhotoEdits } from '@/domain/placeForm/photos';
import { getShareChanges } from '@/domain/placeForm/sharing';
import type { PlaceFormValues } from '@/domain/placeForm/values';
import type { Venue } from '@/domain/venues';
import { useLikeInActions } from '@/hooks/likeIns/useLikeInActions';
import { useActions, useFriendsById } from '@/store';

import type { PlaceFormState } from './usePlaceForm';

interface SavePlace {
  /** Resolves with the id of the new place, or with null when it could not be stored. */
  saveNewPlace: (values: PlaceFormValues) => Promise<string | null>;
  /** Queues only what differs from the initial values. After false, it can be called again. */
  saveChanges: (placeId: string, venue: Venue, values: PlaceFormValues) => Promise<boolean>;
}

/** Turns valid form values into outbox operations. */
export function useSavePlace({ initialValues, getFields }: PlaceFormState): SavePlace {
  const actions = useActions();
  const { saveNote } = useLikeInActions();
  const friendsById = useFriendsById();

  function omitFormerFriends(userIds: readonly string[]): string[] {
    return userIds.filter((userId) => friendsById.has(userId));
  }

  function saveNewPlace(values: PlaceFormValues): Promise<string | null> {
    return actions.createPlace(getFields(values), {
      likeInNote: values.likeInNote.trim() || null,
      friendIds: omitFormerFriends(values.shareSelection?.friendIds ?? []),
      photoUris: listFormPhotos([], values.photoEdits).map(({ key }) => key),
    });
  }

  async function saveLikeInNote(venue: Venue, note: string): Promise<boolean> {
    return note === initialValues.likeInNote || saveNote(venue, note);
  }

  async function removePhotos(placeId: string, edits: PhotoEdits): Promise<boolean> {
    for (const photoId of edits.removedIds) {
      if (!(await actions.removePhoto(placeId, photoId))) return false;
    }
    return true;
  }

  async function addPhotos(placeId: string, edits: PhotoEdits): Promise<boolean> {
    const addedIds = await actions.addPhotos(placeId, edits.addedUris);
    if (!addedIds) return false;
    // A failure here is reported but not returned, since saving again would add the photos twice.
    if (edits.coverKey) {
      const coverId = addedIds[edits.addedUris.indexOf(edits.coverKey)] ?? edits.coverKey;
      await actions.setCoverPhoto(placeId, coverId);
    }
    return true;
  }

  async function saveChanges(
    placeId: string,
    venue: Venue,
    values: PlaceFormValues,
  ): Promise<boolean> {
    const changes = getChangedFields(getFields(initialValues), getFields(values));
    const { shouldMakePrivate, addedIds, removedIds } = getShareChanges(values.shareSelection);
    // Access is revoked before the edits and granted after them, so nobody sees the wrong version.
    return (
      (await (shouldMakePrivate
        ? actions.makePlacePrivate(placeId)
        : actions.unsharePlace(placeId, removedIds))) &&
      (await actions.editPlace(placeId, changes)) &&
      (await saveLikeInNote(venue, values.likeInNote.trim())) &&
      (await removePhotos(placeId, values.photoEdits)) &&
      (await actions.sharePlace(placeId, omitFormerFriends(addedIds))) &&
      addPhotos(placeId, values.photoEdits)
    );
  }

  return { saveNewPlace, saveChanges };
}

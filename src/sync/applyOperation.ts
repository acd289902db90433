import type { LikeIn, Place } from '@/api/types';

import type { Operation, OperationOfType } from './operations';

function buildPlace(operation: OperationOfType<'createPlace'>, viewerId: string): Place {
  const { placeId, fields, likeInNote, updatedAt } = operation;
  return {
    ...fields,
    id: placeId,
    ownerId: viewerId,
    photoIds: [],
    visibility: 'private',
    sharedWith: [],
    likeInCount: 1,
    likeIns: [{ userId: viewerId, note: likeInNote, createdAt: updatedAt, updatedAt }],
    version: '',
    createdAt: updatedAt,
    updatedAt,
  };
}

function setSharedWith(place: Place, sharedWith: string[]): Place {
  return {
    ...place,
    sharedWith,
    visibility: sharedWith.length > 0 ? 'friends_selected' : 'private',
    // A like-in outlives its author's access, but then appears only in the count.
    likeIns: place.likeIns.filter(
      ({ userId }) => userId === place.ownerId || sharedWith.includes(userId),
    ),
  };
}

function addLikeIn(place: Place, operation: OperationOfType<'likeIn'>, viewerId: string): Place {
  const { note, likedAt } = operation;
  const existing = place.likeIns.find(({ userId }) => userId === viewerId);
  if (existing && (note === undefined || note === existing.note)) return place;
  const likeIn: LikeIn = {
    userId: viewerId,
    note: note ?? null,
    createdAt: existing?.createdAt ?? likedAt,
    updatedAt: likedAt,
  };
  return {
    ...place,
    likeInCount: place.likeInCount + (existing ? 0 : 1),
    likeIns: [likeIn, ...place.likeIns.filter((other) => other !== existing)],
  };
}

function removeLikeIn(place: Place, viewerId: string): Place {
  const likeIns = place.likeIns.filter(({ userId }) => userId !== viewerId);
  if (likeIns.length === place.likeIns.length) return place;
  return { ...place, likeIns, likeInCount: place.likeInCount - 1 };
}

/**
 * Predicts the server's result of `operation`; undefined is an absent place. Idempotent,
 * because `place` may already include an operation whose response was lost.
 */
export function applyOperation(
  place: Place | undefined,
  operation: Operation,
  viewerId: string,
): Place | undefined {
  if (!place) return operation.type === 'createPlace' ? buildPlace(operation, viewerId) : undefined;

  switch (operation.type) {
    case 'editPlace':
      return { ...place, ...operation.fields, updatedAt: operation.updatedAt };
    case 'deletePlace':
      return undefined;
    case 'uploadPhoto':
      if (place.photoIds.includes(operation.photoId)) return place;
      return { ...place, photoIds: [...place.photoIds, operation.photoId] };
    case 'deletePhoto':
      return { ...place, photoIds: place.photoIds.filter((id) => id !== operation.photoId) };
    case 'setCoverPhoto':
      if (!place.photoIds.includes(operation.photoId)) return place;
      return { ...place, photoIds: [...new Set([operation.photoId, ...place.photoIds])] };
    case 'sharePlace':
    case 'sharePlaces':
    case 'recommendPlace':
      if (place.sharedWith.includes(operation.friendId)) return place;
      return setSharedWith(place, [...place.sharedWith, operation.friendId]);
    case 'unsharePlace':
      return setSharedWith(
        place,
        place.sharedWith.filter((id) => id !== operation.friendId),
      );
    case 'makePlacePrivate':
      return setSharedWith(place, []);
    case 'likeIn':
      return addLikeIn(place, operation, viewerId);
    case 'removeLikeIn':
      return removeLikeIn(place, viewerId);
    case 'createPlace':
    case 'createCategory':
    case 'markRecommendations':
      return place;
  }
}

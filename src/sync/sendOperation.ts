import type { ApiClient } from '@/api/client';
import { unwrapResponse } from '@/api/client';

import type { Operation } from './operations';

/** Uploads report progress, so they go through `uploadPhoto` instead. */
type JsonOperation = Exclude<Operation, { type: 'uploadPhoto' }>;

/** Makes the request for `operation`. Rejects with an `ApiError`. */
export function sendOperation(
  api: ApiClient,
  operation: JsonOperation,
  headers: Record<string, string>,
): Promise<unknown> {
  if (operation.type === 'createCategory') {
    const body = { id: operation.categoryId, name: operation.name, icon: operation.icon };
    return unwrapResponse(api.POST('/categories', { headers, body }));
  }
  if (operation.type === 'markRecommendations') {
    const body = { ids: operation.recommendationIds, read: operation.read };
    return unwrapResponse(api.PATCH('/recommendations', { headers, body }));
  }
  if (operation.type === 'sharePlaces') {
    const params = { path: { friend_id: operation.friendId } };
    const body = { placeIds: operation.placeIds };
    return unwrapResponse(api.POST('/friends/{friend_id}/shares', { headers, params, body }));
  }

  const { placeId } = operation;
  const options = { headers, params: { path: { place_id: placeId } } };
  switch (operation.type) {
    case 'createPlace': {
      const { fields, likeInNote, updatedAt } = operation;
      const body = { ...fields, id: placeId, likeInNote, updatedAt };
      return unwrapResponse(api.POST('/places', { headers, body }));
    }
    case 'editPlace': {
      const body = { ...operation.fields, updatedAt: operation.updatedAt };
      return unwrapResponse(api.PATCH('/places/{place_id}', { ...options, body }));
    }
    case 'deletePlace':
      return unwrapResponse(api.DELETE('/places/{place_id}', options));
    case 'deletePhoto': {
      const params = { path: { photo_id: operation.photoId } };
      return unwrapResponse(api.DELETE('/photos/{photo_id}', { headers, params }));
    }
    case 'setCoverPhoto': {
      const body = { photoId: operation.photoId };
      return unwrapResponse(api.PUT('/places/{place_id}/cover', { ...options, body }));
    }
    case 'sharePlace': {
      const params = { path: { place_id: placeId, friend_id: operation.friendId } };
      return unwrapResponse(api.PUT('/places/{place_id}/shares/{friend_id}', { headers, params }));
    }
    case 'unsharePlace': {
      const params = { path: { place_id: placeId, friend_id: operation.friendId } };
      return unwrapResponse(
        api.DELETE('/places/{place_id}/shares/{friend_id}', { headers, params }),
      );
    }
    case 'makePlacePrivate':
      return unwrapResponse(api.DELETE('/places/{place_id}/shares', options));
    case 'likeIn': {
      const body = { note: operation.note };
      return unwrapResponse(api.PUT('/places/{place_id}/like-in', { ...options, body }));
    }
    case 'removeLikeIn':
      return unwrapResponse(api.DELETE('/places/{place_id}/like-in', options));
    case 'recommendPlace': {
      const { recommendationId: id, friendId: toId, message } = operation;
      const body = { id, placeId, toId, message };
      return unwrapResponse(api.POST('/recommendations', { headers, body }));
    }
  }
}

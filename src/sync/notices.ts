import type { ApiErrorCode } from '@/api/errors';
import type { Place, Recommendation } from '@/api/types';

import type { Operation } from './operations';
import type { Rejection } from './outcomes';
import type { ServerState } from './ServerCache';

/** Something that happened in the background and that the user needs to be told. */
export type SyncNotice =
  | { type: 'staleEdit'; placeName: string | null }
  | { type: 'noLongerShared'; placeName: string | null }
  | { type: 'placeDeleted'; placeName: string | null }
  | {
      type: 'refusal';
      operationType: Operation['type'];
      errorCode: ApiErrorCode;
      placeName: string | null;
    }
  | { type: 'storageFull' }
  | { type: 'recommendation'; recommendation: Recommendation; placeName: string | null };

/** `place` is the operation's place as last shown. Returns null when there is nothing to tell. */
export function createRejectionNotice(
  operation: Operation,
  rejection: Rejection,
  errorCode: ApiErrorCode,
  place: Place | undefined,
  viewerId: string,
): SyncNotice | null {
  const placeName = place?.name ?? null;
  if (rejection === 'staleEdit') return { type: 'staleEdit', placeName };
  if (rejection === 'refused') {
    return { type: 'refusal', operationType: operation.type, errorCode, placeName };
  }
  // The user deleted the place while its photo was uploading.
  if (!place && operation.type === 'uploadPhoto') return null;
  const isOwnPlace = place ? place.ownerId === viewerId : operation.type === 'editPlace';
  return { type: isOwnPlace ? 'placeDeleted' : 'noLongerShared', placeName };
}

/** Announces the newest unread recommendation of `current` that `previous` lacks. */
export function createRecommendationNotice(
  previous: ServerState,
  current: ServerState,
): SyncNotice | null {
  const knownIds = new Set(previous.recommendations.map(({ id }) => id));
  const recommendation = current.recommendations.find(({ id, read }) => !read && !knownIds.has(id));
  if (!recommendation?.placeId) return null;
  const placeName = current.placesById.get(recommendation.placeId)?.name ?? null;
  return { type: 'recommendation', recommendation, placeName };
}

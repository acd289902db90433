import type { ApiErrorCode } from '@/api/errors';
import type { Place } from '@/api/types';

export type PlaceFields = Pick<
  Place,
  | 'name'
  | 'categoryId'
  | 'address'
  | 'city'
  | 'countryCode'
  | 'lat'
  | 'lng'
  | 'phone'
  | 'website'
  | 'notes'
  | 'tags'
  | 'providerRef'
>;

/** A write to one place. These shapes are persisted: see "Storage" in docs/sync.md. */
export type PlaceOperation = { placeId: string } & (
  | { type: 'createPlace'; fields: PlaceFields; likeInNote: string | null; updatedAt: string }
  | { type: 'editPlace'; fields: Partial<PlaceFields>; updatedAt: string }
  | { type: 'deletePlace' }
  | { type: 'uploadPhoto'; photoId: string }
  | { type: 'deletePhoto'; photoId: string }
  | { type: 'setCoverPhoto'; photoId: string }
  | { type: 'sharePlace'; friendId: string }
  | { type: 'unsharePlace'; friendId: string }
  | { type: 'makePlacePrivate' }
  | { type: 'likeIn'; note?: string | null; likedAt: string }
  | { type: 'removeLikeIn' }
  | { type: 'recommendPlace'; recommendationId: string; friendId: string; message: string | null }
);

export type Operation =
  | PlaceOperation
  | { type: 'sharePlaces'; friendId: string; placeIds: string[] }
  | { type: 'createCategory'; categoryId: string; name: string; icon: string }
  | { type: 'markRecommendations'; recommendationIds: string[]; read: boolean };

export type OperationOfType<Type extends Operation['type']> = Extract<Operation, { type: Type }>;
export type DraftOperation = OperationOfType<'createPlace' | 'editPlace' | 'uploadPhoto'>;

export interface OutboxEntry {
  /** Sent as the `Idempotency-Key`. */
  id: string;
  /** The replay order. A counter, because the device clock can go backwards. */
  sequence: number;
  operation: Operation;
  /**
   * - `pending`: the server has not confirmed it.
   * - `accepted`: confirmed, and still applied on screen until a pull has fetched its result.
   * - `draft`: refused, and kept for the user to resend or discard.
   */
  status: 'pending' | 'accepted' | 'draft';
  serverErrorCount: number;
  /** Why the server refused a draft. */
  errorCode: ApiErrorCode | null;
}

export function getPlaceId(operation: Operation): string | null {
  return 'placeId' in operation ? operation.placeId : null;
}

/** Like `getPlaceId`, but includes the places of a bulk share. */
export function getAffectedPlaceIds(operation: Operation): readonly string[] {
  if (operation.type === 'sharePlaces') return operation.placeIds;
  return 'placeId' in operation ? [operation.placeId] : [];
}

export function isDraftOperation(operation: Operation): operation is DraftOperation {
  return ['createPlace', 'editPlace', 'uploadPhoto'].includes(operation.type);
}

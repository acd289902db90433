import type { ApiError, ApiErrorCode } from '@/api/errors';

import { replaceCategoryWithOther } from './drafts';
import { getPlaceId, isDraftOperation, type Operation, type OutboxEntry } from './operations';

type Entries = readonly OutboxEntry[];

export type Rejection = 'staleEdit' | 'placeLost' | 'refused';
type Outcome = Rejection | 'accepted' | 'retry' | 'serverError' | 'unauthorized';

const MAX_SERVER_ERROR_COUNT = 5;
const RETRYABLE_STATUSES = [0, 408, 429, 502, 503, 504];

/** Refusals which mean that the operation has nothing left to do. */
const NO_OP_ERROR_CODES: Partial<Record<Operation['type'], ApiErrorCode[]>> = {
  deletePlace: ['place_not_found'],
  unsharePlace: ['place_not_found'],
  makePlacePrivate: ['place_not_found'],
  deletePhoto: ['photo_not_found'],
  setCoverPhoto: ['unknown_photo'],
};

export function classifyFailure(entry: OutboxEntry, { status, code }: ApiError): Outcome {
  const { operation, serverErrorCount } = entry;
  if (code === 'already_applied' || NO_OP_ERROR_CODES[operation.type]?.includes(code)) {
    return 'accepted';
  }
  if (RETRYABLE_STATUSES.includes(status)) return 'retry';
  if (status === 401) return 'unauthorized';
  if (status >= 500) {
    return serverErrorCount + 1 < MAX_SERVER_ERROR_COUNT ? 'serverError' : 'refused';
  }
  if (code === 'stale_edit') return 'staleEdit';
  // Any other 403 or 404, as from a proxy, says nothing about the place and must not discard edits.
  const isAccessLost = code === 'place_not_found' || code === 'not_place_owner';
  const isExistingPlace = getPlaceId(operation) !== null && operation.type !== 'createPlace';
  return isAccessLost && isExistingPlace ? 'placeLost' : 'refused';
}

export function countServerError(entries: Entries, entryId: string): Entries {
  return entries.map((entry) =>
    entry.id === entryId ? { ...entry, serverErrorCount: entry.serverErrorCount + 1 } : entry,
  );
}

/** Takes the rejected entry out of the queue. A refused create, edit or upload becomes a draft. */
export function rejectEntry(
  entries: Entries,
  { id, operation }: OutboxEntry,
  rejection: Rejection,
  errorCode: ApiErrorCode,
): Entries {
  if (rejection === 'placeLost') {
    return entries.filter((entry) => getPlaceId(entry.operation) !== getPlaceId(operation));
  }
  if (rejection === 'refused' && isDraftOperation(operation)) {
    return entries.map((entry) =>
      entry.id === id ? { ...entry, status: 'draft', errorCode } : entry,
    );
  }
  const remaining = entries.filter((entry) => entry.id !== id);
  // Places in a refused category are still saved, as Other.
  return operation.type === 'createCategory'
    ? remaining.map((entry) => replaceCategoryWithOther(entry, operation.categoryId))
    : remaining;
}

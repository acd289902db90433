import type { ApiErrorCode } from '@/api/errors';
import type { Place } from '@/api/types';

import { getPlaceId, isDraftOperation, type DraftOperation, type OutboxEntry } from './operations';
import { isHeldBy } from './scheduling';

type Entries = readonly OutboxEntry[];

/** A refused create, edit or upload. */
export interface Draft {
  id: string;
  operation: DraftOperation;
  errorCode: ApiErrorCode;
  placeName: string | null;
  /** The number of later operations that wait for this draft. */
  heldCount: number;
}

export function listDrafts(entries: Entries, placesById: ReadonlyMap<string, Place>): Draft[] {
  return entries.flatMap((entry) => {
    const { id, operation, status, errorCode } = entry;
    if (status !== 'draft' || !isDraftOperation(operation)) return [];
    const placeName =
      operation.type === 'createPlace'
        ? operation.fields.name
        : (placesById.get(operation.placeId)?.name ?? null);
    const heldCount = entries.filter((other) => isHeldBy(other, entry)).length;
    return [{ id, operation, errorCode: errorCode ?? 'unknown_error', placeName, heldCount }];
  });
}

function findDraft(entries: Entries, draftId: string): OutboxEntry | undefined {
  return entries.find(({ id, status }) => id === draftId && status === 'draft');
}

/**
 * Makes a draft pending again, at its original position. A resent edit counts as made at
 * `getEditTime`, and the unsent edits after it follow 1 ms apart so that they do not become stale.
 */
export function resendDraft(
  entries: Entries,
  draftId: string,
  getEditTime: (placeId: string) => number,
): Entries {
  const draft = findDraft(entries, draftId);
  if (!draft) return entries;
  const resent: OutboxEntry = { ...draft, status: 'pending', serverErrorCount: 0, errorCode: null };
  const resentEntries = entries.map((entry) => (entry === draft ? resent : entry));
  if (draft.operation.type !== 'editPlace') return resentEntries;

  const { placeId } = draft.operation;
  let editTime = getEditTime(placeId);
  return resentEntries.map((entry) => {
    const { operation, status, sequence } = entry;
    if (status !== 'pending' || sequence < draft.sequence) return entry;
    if (operation.type !== 'editPlace' || operation.placeId !== placeId) return entry;
    return { ...entry, operation: { ...operation, updatedAt: new Date(editTime++).toISOString() } };
  });
}

/** Discarding a create also discards every operation on the place, which will never exist. */
export function discardDraft(entries: Entries, draftId: string): Entries {
  const draft = findDraft(entries, draftId);
  if (draft?.operation.type !== 'createPlace') return entries.filter((entry) => entry !== draft);
  const { placeId } = draft.operation;
  return entries.filter(({ operation }) => getPlaceId(operation) !== placeId);
}

/** Removes from earlier drafts the fields that the accepted `edit` has since overwritten. */
export function removeOverwrittenFields(entries: Entries, edit: OutboxEntry): Entries {
  if (edit.operation.type !== 'editPlace') return entries;
  const { placeId, fields: acceptedFields } = edit.operation;
  return entries.flatMap((entry) => {
    const { operation, status, sequence } = entry;
    if (status !== 'draft' || sequence > edit.sequence) return [entry];
    if (operation.type !== 'editPlace' || operation.placeId !== placeId) return [entry];
    const remainingFields = Object.entries(operation.fields).filter(
      ([name]) => !(name in acceptedFields),
    );
    if (remainingFields.length === 0) return [];
    return [{ ...entry, operation: { ...operation, fields: Object.fromEntries(remainingFields) } }];
  });
}

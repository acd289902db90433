import type { ApiErrorCode } from '@/api/errors';
import type { Place } from '@/api/types';
import { FALLBACK_CATEGORY_ID } from '@/domain/categories';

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

/** Changes the category of a create or edit to Other, if it is `categoryId`. */
export function replaceCategoryWithOther(entry: OutboxEntry, categoryId: string): OutboxEntry {
  const { operation } = entry;
  if (!('fields' in operation) || operation.fields.categoryId !== categoryId) return entry;
  const fields = { ...operation.fields, categoryId: FALLBACK_CATEGORY_ID };
  return { ...entry, operation: { ...operation, fields } as DraftOperation };
}

/** A draft cannot be edited, so one whose category is unknown to the server is resent as Other. */
function reopenDraft(draft: OutboxEntry): OutboxEntry {
  const { operation, errorCode } = draft;
  const entry: OutboxEntry = { ...draft, status: 'pending', serverErrorCount: 0, errorCode: null };
  const categoryId = 'fields' in operation ? operation.fields.categoryId : undefined;
  return errorCode === 'unknown_category' && categoryId
    ? replaceCategoryWithOther(entry, categoryId)
    : entry;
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
  const resentEntries = entries.map((entry) => (entry === draft ? reopenDraft(draft) : entry));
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

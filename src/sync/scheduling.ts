import { getAffectedPlaceIds, getPlaceId, type Operation, type OutboxEntry } from './operations';

export type QueueName = 'main' | 'photos';
type Entries = readonly OutboxEntry[];
type OperationTypes = readonly Operation['type'][];

const PHOTO_QUEUE_TYPES: OperationTypes = ['uploadPhoto', 'setCoverPhoto'];
const SHARING_TYPES: OperationTypes = ['sharePlace', 'sharePlaces', 'recommendPlace'];
const REVOKING_TYPES: OperationTypes = ['unsharePlace', 'makePlacePrivate', 'deletePlace'];

function getQueueName({ type }: Operation): QueueName {
  return PHOTO_QUEUE_TYPES.includes(type) ? 'photos' : 'main';
}

/** Whether `draft`, a refused create or edit, holds back the later `entry`. */
export function isHeldBy(entry: OutboxEntry, draft: OutboxEntry): boolean {
  const { operation } = entry;
  const placeId = getPlaceId(draft.operation);
  if (draft.status !== 'draft' || entry.status !== 'pending') return false;
  if (entry.sequence <= draft.sequence || REVOKING_TYPES.includes(operation.type)) return false;
  if (placeId === null || !getAffectedPlaceIds(operation).includes(placeId)) return false;
  if (draft.operation.type === 'createPlace') return true;
  return (
    draft.operation.type === 'editPlace' &&
    (getQueueName(operation) === 'photos' || SHARING_TYPES.includes(operation.type))
  );
}

/** Whether `entry` must wait for `earlier`, which may be in the other queue. */
function dependsOn(entry: OutboxEntry, earlier: OutboxEntry): boolean {
  const { operation } = entry;
  if (earlier.status !== 'pending' || earlier.sequence >= entry.sequence) return false;
  if (operation.type === 'deletePhoto') return refersToPhoto(earlier, 'uploadPhoto', operation);
  return (
    getQueueName(operation) === 'photos' && getPlaceId(earlier.operation) === getPlaceId(operation)
  );
}

function refersToPhoto(
  { operation }: OutboxEntry,
  type: 'uploadPhoto' | 'deletePhoto',
  { photoId }: { photoId: string },
): boolean {
  return operation.type === type && operation.photoId === photoId;
}

export function findNextEntry(entries: Entries, queueName: QueueName): OutboxEntry | undefined {
  return entries.find(
    (entry) =>
      entry.status === 'pending' &&
      getQueueName(entry.operation) === queueName &&
      !entries.some((other) => isHeldBy(entry, other) || dependsOn(entry, other)),
  );
}

/** Whether a later operation in `entries` undoes `entry`. */
export function isSuperseded(entry: OutboxEntry, entries: Entries): boolean {
  const { operation } = entry;
  return entries.some((later) => {
    if (later.sequence <= entry.sequence) return false;
    if (getPlaceId(later.operation) !== getPlaceId(operation)) return false;
    if (later.operation.type === 'deletePlace') return true;
    if (operation.type === 'uploadPhoto') return refersToPhoto(later, 'deletePhoto', operation);
    if (operation.type !== 'sharePlace' && operation.type !== 'recommendPlace') return false;
    return (
      later.operation.type === 'makePlacePrivate' ||
      (later.operation.type === 'unsharePlace' && later.operation.friendId === operation.friendId)
    );
  });
}

/** Gives each held place of a bulk share its own entry, so that the other places can be sent. */
function splitBulkShare(entry: OutboxEntry, drafts: Entries, createId: () => string): Entries {
  const { operation } = entry;
  if (operation.type !== 'sharePlaces') return [entry];
  const heldIds = operation.placeIds.filter((placeId) =>
    drafts.some((draft) => getPlaceId(draft.operation) === placeId && isHeldBy(entry, draft)),
  );
  if (heldIds.length === 0) return [entry];

  const heldEntries = heldIds.map((placeId): OutboxEntry => ({
    ...entry,
    id: createId(),
    operation: { type: 'sharePlace', placeId, friendId: operation.friendId },
  }));
  const placeIds = operation.placeIds.filter((placeId) => !heldIds.includes(placeId));
  if (placeIds.length === 0) return heldEntries;
  return [{ ...entry, operation: { ...operation, placeIds } }, ...heldEntries];
}

/**
 * Prepares `entries` for later operations to be sent before the drafts and their held entries. Whatever
 * a later operation undoes is dropped: a held share, once released, must not reverse an unshare.
 */
export function resolveHeldEntries(entries: Entries, createId: () => string): Entries {
  const drafts = entries.filter(({ status }) => status === 'draft');
  if (drafts.length === 0) return entries;
  return entries
    .flatMap((entry) => splitBulkShare(entry, drafts, createId))
    .filter((entry) => {
      const isBlocked = entry.status === 'draft' || drafts.some((draft) => isHeldBy(entry, draft));
      return !(isBlocked && isSuperseded(entry, entries));
    });
}

import { haveSameItems } from '@/domain/collections';
import { parseJson } from '@/domain/json';
import { compareStrings } from '@/domain/text';
import type { SyncServices } from '@/services/syncServices.types';

import { getUserPrefix, NamespacedStorage } from './NamespacedStorage';
import type { Operation, OutboxEntry } from './operations';

type Entries = readonly OutboxEntry[];

/**
 * The persisted queue of writes, one storage key an entry. Storage is the source of truth: each
 * change reads it under a lock first, so tabs never overwrite each other's entries.
 */
export class Outbox {
  /** Ordered by `sequence`. An unchanged entry keeps its object identity. */
  entries: Entries = [];

  private readonly storage: NamespacedStorage;

  constructor(
    private readonly services: SyncServices,
    private readonly userId: string,
    private readonly onChange: () => void,
  ) {
    const prefix = `${getUserPrefix(userId)}outbox.v1:`;
    this.storage = new NamespacedStorage(services.keyValueStorage, prefix);
  }

  /** Picks up the changes of other tabs. */
  reloadEntries(): Promise<void> {
    return this.updateEntries((entries) => entries);
  }

  /** `buildOperations` runs under the lock, when `entries` includes every earlier operation. */
  enqueueOperations(buildOperations: () => Operation[]): Promise<void> {
    return this.updateEntries((entries) => {
      const lastSequence = entries.at(-1)?.sequence ?? 0;
      const addedEntries = buildOperations().map((operation, index): OutboxEntry => ({
        id: this.services.createId(),
        sequence: lastSequence + index + 1,
        operation,
        status: 'pending',
        serverErrorCount: 0,
        errorCode: null,
      }));
      return [...entries, ...addedEntries];
    });
  }

  /** Persists the result of `transform` and then shows it. Rejects with a `StorageError`. */
  updateEntries(transform: (entries: Entries) => Entries): Promise<void> {
    return this.runLocked(async () => {
      this.setEntries(await this.readEntries());
      const previous = this.entries;
      const next = transform(previous);
      if (haveSameItems(previous, next)) return;

      const unchangedEntries = new Set(previous);
      const nextIds = new Set(next.map(({ id }) => id));
      const removedEntries = previous.filter(({ id }) => !nextIds.has(id));
      await this.writeEntries(next.filter((entry) => !unchangedEntries.has(entry)));
      await this.storage.removeValues(removedEntries.map(({ id }) => id));
      this.setEntries(next);
      this.services.tabCoordinator.broadcastMessage({ type: 'outboxChanged' });
      await this.removePhotoFiles(removedEntries);
    });
  }

  /**
   * Takes effect even when storage is full. If the status is then lost in a restart, the entry is
   * sent again and the server answers `already_applied`.
   */
  markAccepted(entryId: string): Promise<void> {
    return this.runLocked(async () => {
      const entry = this.entries.find(({ id }) => id === entryId);
      if (!entry) return;
      const accepted: OutboxEntry = { ...entry, status: 'accepted' };
      await Promise.allSettled([this.writeEntries([accepted])]);
      this.setEntries(this.entries.map((other) => (other === entry ? accepted : other)));
      this.services.tabCoordinator.broadcastMessage({ type: 'outboxChanged' });
    });
  }

  closeStorage(): void {
    this.storage.closeStorage();
  }

  private runLocked(task: () => Promise<void>): Promise<void> {
    return this.services.tabCoordinator.runExclusive(`outbox:${this.userId}`, task);
  }

  private async readEntries(): Promise<Entries> {
    const knownEntries = new Map(this.entries.map((entry) => [entry.id, entry]));
    // Another tab removes an accepted entry after its own pull, which this tab has yet to make.
    const entries = this.entries.filter(({ status }) => status === 'accepted');
    for (const [id, json] of await this.storage.readAllValues()) {
      const known = knownEntries.get(id);
      if (known?.status === 'accepted') continue;
      const entry = JSON.stringify(known) === json ? known : parseJson<OutboxEntry>(json);
      if (entry) entries.push(entry);
    }
    return entries;
  }

  private writeEntries(entries: Entries): Promise<void> {
    return this.storage.writeValues(entries.map((entry) => [entry.id, JSON.stringify(entry)]));
  }

  /** A file that cannot be removed now is removed at sign-out. */
  private async removePhotoFiles(removedEntries: Entries): Promise<void> {
    const photoIds = removedEntries.flatMap(({ operation }) =>
      operation.type === 'uploadPhoto' ? [operation.photoId] : [],
    );
    const { photoStorage } = this.services;
    await Promise.allSettled(
      photoIds.map((photoId) => photoStorage.removePhoto({ userId: this.userId, photoId })),
    );
  }

  private setEntries(entries: Entries): void {
    const sorted = [...entries].sort(
      (left, right) => left.sequence - right.sequence || compareStrings(left.id, right.id),
    );
    if (haveSameItems(sorted, this.entries)) return;
    this.entries = sorted;
    this.onChange();
  }
}

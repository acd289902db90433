import { ApiError } from '@/api/errors';
import type { SyncServices } from '@/services/syncServices.types';

import { getBackoffDelay } from './backoff';
import { removeOverwrittenFields } from './drafts';
import type { OutboxEntry } from './operations';
import type { Outbox } from './Outbox';
import { classifyFailure, countServerError, rejectEntry, type Rejection } from './outcomes';
import { findNextEntry, resolveHeldEntries, type QueueName } from './scheduling';

interface OutboxQueueOptions {
  services: SyncServices;
  userId: string;
  outbox: Outbox;
  /** Rejects with an `ApiError` unless the server accepts the entry. */
  sendEntry(entry: OutboxEntry): Promise<void>;
  /** Called just before the rejected entry leaves the queue. */
  onRejected(entry: OutboxEntry, rejection: Rejection, error: ApiError): void;
  onUnauthorized(): void;
  onBackoffElapsed(): void;
}

/** Replays one of the outbox's two queues in order, with one request in flight across all tabs. */
export class OutboxQueue {
  private failureCount = 0;
  private backoffTimer: ReturnType<typeof setTimeout> | null = null;
  private isStopped = false;

  constructor(
    private readonly name: QueueName,
    private readonly options: OutboxQueueOptions,
  ) {}

  /** Sends entries until none is left or a request fails. Rejects with a `StorageError`. */
  async replayEntries(): Promise<void> {
    const { services, userId, outbox } = this.options;
    if (!outbox.entries.some(({ status }) => status === 'pending') || !this.canSend()) return;

    await services.tabCoordinator.runExclusive(`queue:${this.name}:${userId}`, async () => {
      while (this.canSend()) {
        const entry = await this.selectNextEntry();
        if (!entry) return;
        await this.sendAndSettle(entry);
      }
    });
  }

  cancelBackoff(): void {
    if (this.backoffTimer !== null) clearTimeout(this.backoffTimer);
    this.backoffTimer = null;
  }

  stopReplay(): void {
    this.isStopped = true;
    this.cancelBackoff();
  }

  private canSend(): boolean {
    return !this.isStopped && this.backoffTimer === null;
  }

  private async selectNextEntry(): Promise<OutboxEntry | undefined> {
    const { services, outbox } = this.options;
    let nextEntry: OutboxEntry | undefined;
    await outbox.updateEntries((entries) => {
      const resolvedEntries = resolveHeldEntries(entries, services.createId);
      nextEntry = findNextEntry(resolvedEntries, this.name);
      return resolvedEntries;
    });
    return nextEntry;
  }

  private async sendAndSettle(entry: OutboxEntry): Promise<void> {
    try {
      await this.options.sendEntry(entry);
    } catch (error) {
      if (error instanceof ApiError) return this.settleFailure(entry, error);
      throw error;
    }
    await this.acceptEntry(entry);
  }

  private async acceptEntry(entry: OutboxEntry): Promise<void> {
    const { outbox } = this.options;
    this.failureCount = 0;
    await outbox.markAccepted(entry.id);
    if (outbox.entries.some(({ status }) => status === 'draft')) {
      await outbox.updateEntries((entries) => removeOverwrittenFields(entries, entry));
    }
  }

  private async settleFailure(entry: OutboxEntry, error: ApiError): Promise<void> {
    const { outbox, onRejected, onUnauthorized } = this.options;
    const outcome = classifyFailure(entry, error);
    switch (outcome) {
      case 'accepted':
        return this.acceptEntry(entry);
      case 'retry':
        return this.startBackoff(error.retryAfterSeconds);
      case 'serverError':
        this.startBackoff(null);
        return outbox.updateEntries((entries) => countServerError(entries, entry.id));
      case 'unauthorized':
        this.stopReplay();
        return onUnauthorized();
      default:
        this.failureCount = 0;
        onRejected(entry, outcome, error);
        return outbox.updateEntries((entries) => rejectEntry(entries, entry, outcome, error.code));
    }
  }

  private startBackoff(retryAfterSeconds: number | null): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    const delay = Math.max(getBackoffDelay(this.failureCount), (retryAfterSeconds ?? 0) * 1000);
    this.backoffTimer = setTimeout(() => {
      this.backoffTimer = null;
      this.options.onBackoffElapsed();
    }, delay);
  }
}

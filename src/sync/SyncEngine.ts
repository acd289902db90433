import { createApiClient, type ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Credentials, SyncServices, Unsubscribe } from '@/services/syncServices.types';

import { EntrySender, type UploadProgress } from './EntrySender';
import { EventSocket } from './EventSocket';
import { StorageError } from './NamespacedStorage';
import { createRecommendationNotice, createRejectionNotice, type SyncNotice } from './notices';
import { getPlaceId, type OutboxEntry } from './operations';
import { Outbox } from './Outbox';
import { OutboxQueue } from './OutboxQueue';
import type { Rejection } from './outcomes';
import { createProjector, type Projection } from './projection';
import { Puller } from './Puller';
import { PullScheduler } from './PullScheduler';
import type { QueueName } from './scheduling';
import { createSerialTask } from './serialTask';
import { ServerCache } from './ServerCache';

const REQUEST_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 15_000;
const POLL_INTERVAL_WITH_SOCKET_MS = 60_000;

export interface SyncStatus {
  isOnline: boolean;
  hasPullFailed: boolean;
  uploadProgress: UploadProgress | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isOnline: true,
  hasPullFailed: false,
  uploadProgress: null,
};

interface SyncListener {
  onChange(state: Projection & SyncStatus): void;
  onNotice(notice: SyncNotice): void;
  onUnauthorized(): void;
  /** Runs as part of each full pull. Rejects with an `ApiError`. */
  pullProfile(api: ApiClient): Promise<void>;
}

/** Synchronizes one user's cache and outbox with the server, from `startSync` until `stopSync`. */
export class SyncEngine {
  readonly outbox: Outbox;

  private readonly api: ApiClient;
  private readonly cache: ServerCache;
  private readonly puller: Puller;
  private readonly sender: EntrySender;
  private readonly socket: EventSocket;
  private readonly queues: Record<QueueName, OutboxQueue>;
  private readonly projectState: ReturnType<typeof createProjector>;
  private readonly scheduler = new PullScheduler();
  private readonly requestController = new AbortController();
  private status = INITIAL_SYNC_STATUS;
  private isRunning = false;
  private hasPulledSinceStart = false;
  private isStorageFailing = false;
  private pollTimer?: ReturnType<typeof setTimeout>;
  private subscriptions: Unsubscribe[] = [];

  /** One serial loop, so an older response can never overwrite a newer one in the cache. */
  private readonly runMainLoop = createSerialTask(async () => {
    await this.reportStorageFailure(() => this.queues.main.replayEntries());
    await this.reportStorageFailure(() => this.pullDueWork());
  });

  private readonly runPhotoLoop = createSerialTask(() =>
    this.reportStorageFailure(() => this.queues.photos.replayEntries()),
  );

  constructor(
    private readonly services: SyncServices,
    readonly credentials: Credentials,
    private readonly listener: SyncListener,
  ) {
    const { token, userId } = credentials;
    this.api = createApiClient({
      baseUrl: services.apiUrl,
      fetch: services.fetch,
      token,
      timeoutMs: REQUEST_TIMEOUT_MS,
      signal: this.requestController.signal,
      onUnauthorized: listener.onUnauthorized,
    });
    this.projectState = createProjector(userId);
    this.cache = new ServerCache(services.keyValueStorage, userId, () => this.publishState());
    this.puller = new Puller(this.api, this.cache);
    this.outbox = new Outbox(services, userId, () => {
      this.publishState();
      void this.runLoops();
    });
    this.sender = new EntrySender(services, this.api, credentials, (uploadProgress) =>
      this.updateStatus({ uploadProgress }),
    );
    this.queues = { main: this.createQueue('main'), photos: this.createQueue('photos') };
    this.socket = new EventSocket(services, token, {
      // Events sent while the socket was down are lost, so every connection starts with a pull.
      onReady: () => void this.refreshData(),
      onDisconnect: () => this.schedulePoll(),
      onUnauthorized: listener.onUnauthorized,
      onEvent: (event) => {
        this.scheduler.addEvent(event);
        void this.runLoops();
      },
    });
  }

  getState(): Projection & SyncStatus {
    return { ...this.projectState(this.cache.state, this.outbox.entries), ...this.status };
  }

  /** Unreadable storage leaves the state empty until a pull, and is never overwritten with it. */
  async loadStoredState(): Promise<void> {
    await Promise.allSettled([this.cache.loadState(), this.outbox.reloadEntries()]);
  }

  startSync(): void {
    const { services } = this;
    this.isRunning = true;
    this.subscriptions = [
      services.subscribeToForeground(() => {
        // A suspended app can lose its connection without a close event. The refresh reopens it.
        this.socket.closeConnection();
        void this.refreshData();
      }),
      services.subscribeToConnectivity((isConnected) => {
        if (!isConnected) this.setOnline(false);
        else if (!this.status.isOnline) void this.refreshData();
      }),
      services.tabCoordinator.subscribeToMessages(({ type }) => {
        if (type === 'outboxChanged')
          void this.reportStorageFailure(() => this.outbox.reloadEntries());
      }),
    ];
    void this.refreshData();
  }

  stopSync(): void {
    this.isRunning = false;
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    clearTimeout(this.pollTimer);
    this.socket.closeConnection();
    this.queues.main.stopReplay();
    this.queues.photos.stopReplay();
    this.requestController.abort();
    this.sender.cancelUpload();
    this.outbox.closeStorage();
    this.cache.closeStorage();
  }

  /** Replays the outbox and then pulls, skipping any backoff. Resolves with whether it pulled. */
  async refreshData(): Promise<boolean> {
    if (!this.isRunning) return false;
    this.skipRetryDelays();
    this.scheduler.isFullPullDue = true;
    await this.runLoops();
    return this.isRunning && !this.status.hasPullFailed;
  }

  private createQueue(name: QueueName): OutboxQueue {
    return new OutboxQueue(name, {
      services: this.services,
      userId: this.credentials.userId,
      outbox: this.outbox,
      sendEntry: (entry) =>
        this.sender.sendEntry(entry, this.outbox.entries).finally(() => {
          this.scheduler.isFullPullDue = true;
        }),
      onRejected: (entry, rejection, error) => this.handleRejection(entry, rejection, error),
      onUnauthorized: this.listener.onUnauthorized,
      onBackoffElapsed: () => void this.runLoops(),
    });
  }

  /** Resolves when the main loop has run; uploads continue in the background. */
  private async runLoops(): Promise<void> {
    if (!this.isRunning) return;
    void this.runPhotoLoop();
    await this.runMainLoop();
  }

  private async pullDueWork(): Promise<void> {
    // Whatever was accepted before the pull starts, by any tab, is in the state that it fetches.
    const acceptedEntries = new Set(
      this.outbox.entries.filter(({ status }) => status === 'accepted'),
    );
    if (acceptedEntries.size > 0) this.scheduler.isFullPullDue = true;
    const work = this.scheduler.takeDueWork();
    if (!work || !this.isRunning) return;

    const isSuccess = await this.runPull(() =>
      work === 'fullPull' ? this.pullAll() : this.puller.pullRecords(work),
    );
    if (work === 'fullPull' || !isSuccess) this.schedulePoll();
    try {
      await this.cache.flushChanges();
    } finally {
      if (isSuccess && acceptedEntries.size > 0) {
        await this.outbox.updateEntries((entries) =>
          entries.filter((item) => !acceptedEntries.has(item)),
        );
      }
    }
    this.isStorageFailing = false;
  }

  private async pullAll(): Promise<void> {
    // Both are awaited even when one fails, so no request overlaps the next iteration of the loop.
    const requests = [this.puller.pullAll(), this.listener.pullProfile(this.api)];
    await Promise.allSettled(requests);
    await Promise.all(requests);
  }

  private async runPull(pullWork: () => Promise<void>): Promise<boolean> {
    const previousState = this.cache.state;
    try {
      await pullWork();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      this.updateStatus({ hasPullFailed: true });
      this.setOnline(!error.isNetworkError);
      return false;
    }
    this.updateStatus({ hasPullFailed: false });
    this.setOnline(true);
    // What arrived while the app was closed counts as unread, without a notice.
    if (this.hasPulledSinceStart) {
      this.publishNotice(createRecommendationNotice(previousState, this.cache.state));
    }
    this.hasPulledSinceStart = true;
    return true;
  }

  private schedulePoll(): void {
    clearTimeout(this.pollTimer);
    if (!this.isRunning) return;
    const isLive = this.socket.isReady && !this.status.hasPullFailed;
    this.pollTimer = setTimeout(
      () => {
        this.scheduler.isFullPullDue = true;
        void this.runLoops();
      },
      isLive ? POLL_INTERVAL_WITH_SOCKET_MS : POLL_INTERVAL_MS,
    );
  }

  private setOnline(isOnline: boolean): void {
    if (!this.isRunning || isOnline === this.status.isOnline) return;
    this.updateStatus({ isOnline });
    if (!isOnline) return this.socket.scheduleReconnect();
    this.skipRetryDelays();
    void this.runLoops();
  }

  private skipRetryDelays(): void {
    this.socket.openConnection();
    this.queues.main.cancelBackoff();
    this.queues.photos.cancelBackoff();
  }

  private handleRejection({ operation }: OutboxEntry, rejection: Rejection, error: ApiError): void {
    const placeId = getPlaceId(operation);
    const place = placeId ? this.getState().placesById.get(placeId) : undefined;
    const { userId } = this.credentials;
    this.publishNotice(createRejectionNotice(operation, rejection, error.code, place, userId));
    if (rejection === 'placeLost' && placeId) this.cache.updatePlaces([], [placeId]);
  }

  /** Reports consecutive storage failures once; the next poll tries again. */
  private async reportStorageFailure(task: () => Promise<void>): Promise<void> {
    try {
      await task();
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      if (!this.isStorageFailing) this.publishNotice({ type: 'storageFull' });
      this.isStorageFailing = true;
    }
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...changes };
    this.publishState();
  }

  private publishState(): void {
    if (this.isRunning) this.listener.onChange(this.getState());
  }

  private publishNotice(notice: SyncNotice | null): void {
    if (this.isRunning && notice) this.listener.onNotice(notice);
  }
}

import { createApiClient, unwrapResponse, type ApiClient } from '@/api/client';
import type { AuthSession, Me } from '@/api/types';
import type {
  Credentials,
  SyncServices,
  TabMessage,
  Unsubscribe,
} from '@/services/syncServices.types';
import { SyncEngine } from '@/sync/SyncEngine';

import { addNotice, EMPTY_USER_STATE, type AppStateStore } from './appState';
import { DEFAULT_USER_PREFERENCES, readPreferences } from './preferences';
import { retryRevocations, revokeToken } from './tokenRevocation';
import { deleteUserData, readMe, writeMe } from './userData';

/** Starts and ends sessions. Each session has its own `SyncEngine`, for its own user's keys. */
export class SessionManager {
  engine: SyncEngine | null = null;

  private isRunning = false;
  private subscriptions: Unsubscribe[] = [];
  private readonly expiryDeferrals = new Set<{ onDeferred(): void }>();
  /** The token that the server rejected while `expiryDeferrals` kept its session open. */
  private rejectedToken: string | null = null;

  constructor(
    private readonly services: SyncServices,
    private readonly store: AppStateStore,
  ) {}

  /** Restores the stored session. Resolves when the session status is known. */
  startSync(): Promise<void> {
    const { services } = this;
    this.isRunning = true;
    this.subscriptions = [
      services.tabCoordinator.subscribeToMessages((message) => void this.handleTabMessage(message)),
      services.subscribeToForeground(() => void retryRevocations(services)),
      services.subscribeToConnectivity((isConnected) => {
        if (isConnected) void retryRevocations(services);
      }),
    ];
    void retryRevocations(services);
    return this.runTransition(async () => {
      await this.loadPreferences(null);
      await this.restoreSession();
    });
  }

  stopSync(): void {
    this.isRunning = false;
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.stopEngine();
  }

  startSession({ token, user }: AuthSession): Promise<void> {
    const { keyValueStorage, tokenStorage, tabCoordinator } = this.services;
    return this.runTransition(async () => {
      const previousUser = this.store.getState().me;
      this.stopEngine();
      if (previousUser?.id !== user.id) await Promise.allSettled([this.services.clearImageCache()]);
      const results = await Promise.allSettled([
        writeMe(keyValueStorage, user),
        tokenStorage.writeCredentials({ token, userId: user.id }),
      ]);
      await this.openSession(token, user);
      if (results.some(({ status }) => status === 'rejected')) {
        addNotice(this.store, { type: 'storageFull' });
      }
      tabCoordinator.broadcastMessage({ type: 'sessionChanged' });
    });
  }

  updateMe(me: Me): void {
    const { session } = this.store.getState();
    if (session.status !== 'signedIn' || session.me.id !== me.id) return;
    if (JSON.stringify(session.me) === JSON.stringify(me)) return;
    this.store.setState({ me, session: { ...session, me } });
    writeMe(this.services.keyValueStorage, me).catch(() =>
      addNotice(this.store, { type: 'storageFull' }),
    );
  }

  /** Also deletes the data of a session that has just expired, as after an account deletion. */
  signOut(): Promise<void> {
    const { tokenStorage, tabCoordinator } = this.services;
    return this.runTransition(async () => {
      const { session, me } = this.store.getState();
      if (!me) return;
      this.closeSession({ isExpired: false });
      if (session.status === 'signedIn') await revokeToken(this.services, session.token);
      await Promise.allSettled([tokenStorage.clearCredentials()]);
      await deleteUserData(this.services, me.id);
      tabCoordinator.broadcastMessage({ type: 'signedOut', userId: me.id });
    });
  }

  deferExpiry(onDeferred: () => void): Unsubscribe {
    const deferral = { onDeferred };
    this.expiryDeferrals.add(deferral);
    return () => {
      this.expiryDeferrals.delete(deferral);
      if (this.rejectedToken) void this.expireSession(this.rejectedToken);
    };
  }

  private runTransition(transition: () => Promise<void>): Promise<void> {
    return this.services.tabCoordinator.runExclusive('session', transition);
  }

  /** Unreadable storage counts as signed out, and deletes nothing. */
  private async restoreSession(): Promise<void> {
    const credentials = await this.services.tokenStorage.readCredentials().catch(() => null);
    if (credentials && credentials.token === this.engine?.credentials.token) return;
    const me = credentials && (await this.restoreMe(credentials).catch(() => null));
    if (me) await this.openSession(credentials.token, me);
    else this.closeSession({ isExpired: false });
  }

  /** The iOS keychain survives a reinstall, so a token can exist without its user's data. */
  private async restoreMe({ token, userId }: Credentials): Promise<Me> {
    const { keyValueStorage } = this.services;
    const cachedMe = await readMe(keyValueStorage, userId);
    if (cachedMe) return cachedMe;
    const me = await unwrapResponse(this.createApi(token).GET('/me'));
    await Promise.allSettled([writeMe(keyValueStorage, me)]);
    return me;
  }

  private async loadPreferences(userId: string | null): Promise<void> {
    const stored = await readPreferences(this.services.keyValueStorage, userId).catch(() => ({}));
    this.store.setState(({ preferences }) => ({
      preferences: { ...preferences, ...DEFAULT_USER_PREFERENCES, ...stored },
    }));
  }

  private async openSession(token: string, me: Me): Promise<void> {
    const { services, store } = this;
    const onUnauthorized = (): void => void this.expireSession(token);
    const engine = new SyncEngine(
      services,
      { token, userId: me.id },
      {
        onChange: (state) => store.setState(state),
        onNotice: (notice) => addNotice(store, notice),
        onUnauthorized,
        pullProfile: (api) => this.pullMe(api),
      },
    );
    const { session } = store.getState();
    // Another tab can switch accounts, and the previous user's screens must unmount first.
    if (session.status === 'signedIn' && session.me.id !== me.id) {
      this.closeSession({ isExpired: false });
    }
    this.stopEngine();
    await Promise.all([engine.loadStoredState(), this.loadPreferences(me.id)]);
    if (!this.isRunning) return;

    this.engine = engine;
    store.setState({
      ...engine.getState(),
      session: { status: 'signedIn', me, token },
      me,
      api: this.createApi(token, onUnauthorized),
      notices: [],
    });
    engine.startSync();
  }

  private closeSession({ isExpired }: { isExpired: boolean }): void {
    this.stopEngine();
    this.store.setState(({ preferences }) => ({
      ...EMPTY_USER_STATE,
      session: { status: 'signedOut', isExpired },
      api: this.createApi(),
      preferences: { ...preferences, ...DEFAULT_USER_PREFERENCES },
    }));
  }

  /** Keeps the cache and the outbox, which resume when the same user signs in again. */
  private expireSession(token: string): Promise<void> {
    const { tokenStorage } = this.services;
    return this.runTransition(async () => {
      if (this.engine?.credentials.token !== token) return;
      const [deferral] = this.expiryDeferrals;
      if (deferral) {
        if (this.rejectedToken !== token) deferral.onDeferred();
        this.rejectedToken = token;
      } else {
        this.closeSession({ isExpired: true });
      }
      // Another tab may have stored a newer token.
      const stored = await tokenStorage.readCredentials().catch(() => null);
      if (stored?.token === token) await Promise.allSettled([tokenStorage.clearCredentials()]);
    });
  }

  private async handleTabMessage(message: TabMessage): Promise<void> {
    if (message.type === 'outboxChanged') return;
    await this.runTransition(async () => {
      await this.restoreSession();
      // This tab may have written to the cache after the other tab deleted it.
      if (message.type === 'signedOut' && this.engine?.credentials.userId !== message.userId) {
        await deleteUserData(this.services, message.userId);
      }
    });
  }

  private async pullMe(api: ApiClient): Promise<void> {
    const meBeforeRequest = this.store.getState().me;
    const me = await unwrapResponse(api.GET('/me'));
    // An `updateMe` during the request is newer than this response.
    if (this.store.getState().me === meBeforeRequest) this.updateMe(me);
  }

  private createApi(token?: string, onUnauthorized?: () => void): ApiClient {
    const { apiUrl: baseUrl, fetch } = this.services;
    return createApiClient({ baseUrl, fetch, token, onUnauthorized });
  }

  private stopEngine(): void {
    this.engine?.stopSync();
    this.engine = null;
    this.rejectedToken = null;
  }
}

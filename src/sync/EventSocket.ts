import type { ServerEvent } from '@/api/types';
import { parseJson } from '@/domain/json';
import type { Socket, SyncServices } from '@/services/syncServices.types';

import { getBackoffDelay } from './backoff';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

interface EventSocketListener {
  onReady(): void;
  onDisconnect(): void;
  onEvent(event: ServerEvent): void;
  onUnauthorized(): void;
}

/** Keeps the `/events` socket open, and reconnects with backoff. */
export class EventSocket {
  isReady = false;

  private socket: Socket | null = null;
  private failureCount = 0;
  /** The handshake timeout while connecting, and the reconnect delay while disconnected. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly services: Pick<SyncServices, 'apiUrl' | 'openSocket'>,
    private readonly token: string,
    private readonly listener: EventSocketListener,
  ) {}

  /** Connects at once, unless a socket is already open or opening. */
  openConnection(): void {
    if (this.socket) return;
    clearTimeout(this.timer);
    const url = `${this.services.apiUrl.replace(/^http/, 'ws')}/events`;
    const socket = this.services.openSocket(url);
    this.socket = socket;
    this.timer = setTimeout(() => this.scheduleReconnect(), HANDSHAKE_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token: this.token }));
    socket.onmessage = ({ data }) => this.handleMessage(String(data));
    socket.onclose = ({ code }) => {
      if (code !== UNAUTHORIZED_CLOSE_CODE) return this.scheduleReconnect();
      this.closeConnection();
      this.listener.onUnauthorized();
    };
  }

  /** Also for a connection that was lost without a close event, as when the network changes. */
  scheduleReconnect(): void {
    const wasReady = this.isReady;
    this.closeConnection();
    this.failureCount += 1;
    this.timer = setTimeout(() => this.openConnection(), getBackoffDelay(this.failureCount));
    if (wasReady) this.listener.onDisconnect();
  }

  closeConnection(): void {
    clearTimeout(this.timer);
    this.isReady = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleMessage(json: string): void {
    const message = parseJson<ServerEvent | { type: 'ready' }>(json);
    if (!message) return;
    if (message.type !== 'ready') return this.listener.onEvent(message);
    clearTimeout(this.timer);
    this.isReady = true;
    this.failureCount = 0;
    this.listener.onReady();
  }
}

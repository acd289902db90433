import type { FetchRequest } from '@/api/client';
import type { Socket } from '@/services/syncServices.types';

interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  /** The parsed JSON body; undefined without one. */
  body: ReturnType<typeof JSON.parse>;
}

export interface StubResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A handler that throws simulates a network error. */
type StubHandler = (request: RecordedRequest) => StubResponse | Promise<StubResponse>;

/** Lets a test drop a request, or its response, by throwing before or after `forwardRequest`. */
type Interceptor = (
  request: RecordedRequest,
  forwardRequest: () => Promise<Response>,
) => Promise<Response>;

interface FakeSocket extends Socket {
  isClosed: boolean;
  /** Delivers `message` as if the server had sent it. */
  receiveMessage(message: unknown): void;
  /** Closes the socket as if the server had. */
  closeFromServer(code?: number): void;
}

const UNAVAILABLE: StubResponse = {
  status: 503,
  body: { code: 'service_unavailable', detail: 'The test has no stub for this request' },
};

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const url = new URL(request.url);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(request.headers),
    body: isJson ? await request.clone().json() : undefined,
  };
}

function createResponse({ status = 200, body, headers }: StubResponse) {
  return new Response(body === undefined ? null : JSON.stringify(body), { status, headers });
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_, reject) => {
    const rejectRequest = () => reject(new Error('The request was aborted'));
    if (signal.aborted) rejectRequest();
    signal.addEventListener('abort', rejectRequest);
  });
}

function createFakeSocket(): FakeSocket {
  const callHandler = (handler: unknown, event: object) => {
    if (typeof handler === 'function') handler(event);
  };
  const socket: FakeSocket = {
    isClosed: false,
    onopen: null,
    onmessage: null,
    onclose: null,
    send: () => {},
    close: () => socket.closeFromServer(),
    receiveMessage: (message) => callHandler(socket.onmessage, { data: JSON.stringify(message) }),
    closeFromServer(code = 1006) {
      socket.isClosed = true;
      callHandler(socket.onclose, { code });
    },
  };
  return socket;
}

/** The device's network. A request without a stub goes to the real server, if there is one. */
export class FakeNetwork {
  readonly requests: RecordedRequest[] = [];
  /** The sockets opened while offline or without a real server. */
  readonly sockets: FakeSocket[] = [];
  interceptor: Interceptor = (_request, forwardRequest) => forwardRequest();

  private readonly stubs: { pattern: RegExp; handler: StubHandler }[] = [];
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(
    private readonly hasServer: boolean,
    public isOnline: boolean,
  ) {}

  /** `route` is a method and a path, such as `PATCH /places/{id}`. The latest stub takes precedence. */
  stubRoute(route: string, handler: StubHandler) {
    this.stubs.unshift({ pattern: new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`), handler });
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of [...this.listeners]) listener(isOnline);
  }

  readonly subscribeToConnectivity = (listener: (isConnected: boolean) => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  };

  readonly fetch: FetchRequest = async (request, { signal }) => {
    if (!this.isOnline) throw new TypeError('Network request failed');
    const recorded = await recordRequest(request);
    this.requests.push(recorded);
    const response = this.interceptor(recorded, async () => {
      const route = `${recorded.method} ${recorded.path}`;
      const stub = this.stubs.find(({ pattern }) => pattern.test(route));
      if (stub) return createResponse(await stub.handler(recorded));
      return this.hasServer ? fetch(request, { signal }) : createResponse(UNAVAILABLE);
    });
    return Promise.race([response, rejectOnAbort(signal)]);
  };

  readonly openSocket = (url: string): Socket => {
    if (this.hasServer && this.isOnline) {
      const realSocket = new WebSocket(url);
      // Unlike a browser's socket, the one from `ws` throws an error that has no listener.
      realSocket.onerror = () => {};
      return realSocket;
    }
    const socket = createFakeSocket();
    this.sockets.push(socket);
    return socket;
  };
}

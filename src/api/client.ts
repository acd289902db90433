import createClient, { type Client } from 'openapi-fetch';

import { ApiError, convertToApiError, createResponseError } from './errors';
import type { paths } from './schema.generated';

export type ApiClient = Client<paths>;
export type FetchRequest = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: FetchRequest;
  token?: string;
  timeoutMs?: number;
  /** Aborts the requests in flight, and fails every later one. */
  signal?: AbortSignal;
  /** Called when the server rejects `token`. */
  onUnauthorized?: () => void;
}

const DEFAULT_TIMEOUT_MS = 10_000;

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectRequest = (): void => reject(new Error('The request was aborted'));
    if (signal.aborted) rejectRequest();
    else signal.addEventListener('abort', rejectRequest);
  });
}

/** Reads the whole body as text, so that `timeoutMs` also covers a stalled download. */
async function fetchWithTimeout(
  fetch: FetchRequest,
  request: Request,
  timeoutMs: number,
  signal = request.signal,
): Promise<Response> {
  if (signal.aborted) throw new Error(`${request.method} was not sent: signal is aborted`);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(request, { signal: controller.signal });
    // On Android, `text()` of `expo/fetch` never settles once the download has failed or aborted.
    const body = await Promise.race([response.text(), rejectOnAbort(controller.signal)]);
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (error) {
    if (!controller.signal.aborted || signal.aborted) throw error;
    throw new ApiError(0, 'timeout', `No response within ${timeoutMs} ms`);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}

export function createAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient({
  baseUrl,
  fetch,
  token,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  signal,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: token ? createAuthorizationHeader(token) : undefined,
    async fetch(request) {
      const response = await fetchWithTimeout(fetch, request, timeoutMs, signal);
      if (response.status === 401) onUnauthorized?.();
      return response;
    },
  });
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

function awaitResult<Data>(request: Promise<ApiResult<Data>>): Promise<ApiResult<Data>> {
  return request.catch((cause: unknown) => {
    throw convertToApiError(cause);
  });
}

function getBody<Data>({ data, error, response }: ApiResult<Data>): Data {
  if (!response.ok) {
    throw createResponseError(response.status, error, response.headers.get('Retry-After'));
  }
  return data as Data;
}

/** Resolves with the body of a 2xx response. Rejects with an `ApiError` in every other case. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  return getBody(await awaitResult(request));
}

export interface TaggedBody<Data> {
  body: Data;
  etag: string | null;
}

/** Sends a GET with `etag` as `If-None-Match`. Resolves with null for 304 Not Modified. */
export async function fetchIfModified<Data>(
  etag: string | null,
  sendRequest: (headers: Record<string, string>) => Promise<ApiResult<Data>>,
): Promise<TaggedBody<Data> | null> {
  const result = await awaitResult(sendRequest(etag ? { 'If-None-Match': etag } : {}));
  const { status, headers } = result.response;
  return status === 304 ? null : { body: getBody(result), etag: headers.get('ETag') };
}

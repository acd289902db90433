import type { ErrorCode } from './types';

/**
 * The server's codes and the app's own. `unknown_error` is a response without the API's error body,
 * such as a proxy's error page.
 */
export type ApiErrorCode =
  ErrorCode | 'network_error' | 'timeout' | 'unknown_error' | 'photo_file_missing';

/** A failed request. `status` is 0 when no complete response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiErrorCode,
    detail: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(detail);
    this.name = 'ApiError';
  }

  get isNetworkError(): boolean {
    return this.status === 0;
  }
}

function isErrorBody(body: unknown): body is { code: ErrorCode; detail: string } {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

/** Builds the error for a response with a non-2xx `status` and the parsed `body`. */
export function createResponseError(
  status: number,
  body: unknown,
  retryAfterHeader: string | null = null,
): ApiError {
  const retryAfterSeconds = Number(retryAfterHeader) || null;
  return isErrorBody(body)
    ? new ApiError(status, body.code, body.detail, retryAfterSeconds)
    : new ApiError(status, 'unknown_error', `HTTP status ${status}`, retryAfterSeconds);
}

/** Converts a rejection from the transport, or from parsing a truncated body, to an `ApiError`. */
export function convertToApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError(0, 'network_error', String(error));
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

import {STATUS_BY_ERROR_CODE, type ErrorCode, type ErrorResponse} from '@viewing-notes/domain/api/errors';

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly body: ErrorResponse;
  readonly retryAfterMs: number | null;

  constructor(status: number, body: ErrorResponse, retryAfterMs: number | null) {
    super(`API responded with status ${status} and code ${body.error.code}`);
    this.status = status;
    this.code = body.error.code;
    this.body = body;
    this.retryAfterMs = retryAfterMs;
  }
}

/** No complete response arrived: the connection failed or timed out. The server may have applied the request. */
export class NetworkError extends Error {}

/** True when the same request can succeed later: a connection failure, status 429 or a 5xx status. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return error.status === STATUS_BY_ERROR_CODE.rate_limited || error.status >= STATUS_BY_ERROR_CODE.internal_error;
  }
  return error instanceof NetworkError;
}

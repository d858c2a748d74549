import {errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode} from '@viewing-notes/domain/api/errors';
import {MAX_IMAGE_BYTE_LENGTH} from '@viewing-notes/domain/api/images';
import attempt from 'lodash/attempt.js';
import type * as z from 'zod';
import type {DataServices} from '../data-services.ts';
import type {ImageLocator} from '../../platform/storage-services.ts';
import {ApiError, NetworkError} from './api-errors.ts';
import {runWithTimeout} from './run-with-timeout.ts';

export const REQUEST_TIMEOUT_MS = 20_000;

/** An upload's timeout grows with its size, so that it completes on a 64 kbit/s uplink. */
const MIN_UPLOAD_BYTES_PER_MS = 8;

const NO_CONTENT_STATUS = 204;

/** Keeps the other members of an error response, such as the current note in a 409. */
const looseErrorResponseSchema = errorResponseSchema.loose();

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Null, undefined and empty values are omitted. */
  query?: Record<string, string | number | null | undefined>;
  json?: unknown;
  /** A local image file to send as the body. */
  imageUri?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** A response that the API did not write, such as a captive portal's page, is never a success or a refusal. */
export interface HttpClient {
  requestJson<Result>(request: HttpRequest, responseSchema: z.ZodType<Result>): Promise<Result>;
  requestNoContent(request: HttpRequest): Promise<void>;
  downloadImage(path: string): Promise<Uint8Array<ArrayBuffer>>;
  locateImage(path: string): ImageLocator;
}

interface HttpSession {
  sessionToken: string;
  /** Aborts all current and future requests. */
  signal?: AbortSignal;
  onUnauthenticated?(code: ErrorCode): void;
}

interface EncodedBody {
  body?: string | Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
}

export function createHttpClient(
  {apiBaseUrl, network, files}: Pick<DataServices, 'apiBaseUrl' | 'network' | 'files'>,
  session?: HttpSession,
): HttpClient {
  const sessionHeaders = session && {Authorization: `Bearer ${session.sessionToken}`};

  async function sendRequest<Result>(
    request: HttpRequest,
    readResult: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const {method, path, imageUri, timeoutMs = REQUEST_TIMEOUT_MS} = request;
    const {body, headers} = imageUri ? encodeImage(await files.readFile(imageUri)) : encodeJson(request.json);
    const url = `${apiBaseUrl}${path}${formatQuery(request.query)}`;
    const totalTimeoutMs = timeoutMs + (body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS;
    try {
      return await runWithTimeout(totalTimeoutMs, [session?.signal, request.signal], async (signal) => {
        // The cast reconciles the DOM's AbortSignal type with the one in React Native's RequestInit.
        const options = {method, headers: {...sessionHeaders, ...headers}, body, signal} as RequestInit;
        const response = await network.fetch(url, options);
        if (!response.ok) {
          throw await readApiError(response);
        }
        return readResult(response);
      });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw new NetworkError(`${method} request received no complete API response`, {cause: error});
      }
      if (error.status === STATUS_BY_ERROR_CODE.unauthenticated) {
        session?.onUnauthenticated?.(error.code);
      }
      throw error;
    }
  }

  return {
    requestJson: (request, responseSchema) =>
      sendRequest(request, async (response) => responseSchema.parse(await response.json())),
    requestNoContent: (request) => sendRequest(request, requireNoContent),
    downloadImage: (path) => sendRequest({method: 'GET', path}, readImage),
    locateImage: (path) => ({uri: `${apiBaseUrl}${path}`, headers: sessionHeaders}),
  };
}

function formatQuery(query: HttpRequest['query'] = {}): string {
  const parameters = Object.entries(query)
    .map(([name, value]): [string, string] => [name, String(value ?? '')])
    .filter(([, value]) => value !== '');
  return parameters.length > 0 ? `?${new URLSearchParams(parameters)}` : '';
}

function encodeJson(value: unknown): EncodedBody {
  return value === undefined ? {} : {body: JSON.stringify(value), headers: {'Content-Type': 'application/json'}};
}

function encodeImage(bytes: Uint8Array<ArrayBuffer>): EncodedBody {
  // The server closes the connection on an oversized body, which would look like a failure worth retrying.
  if (bytes.byteLength > MAX_IMAGE_BYTE_LENGTH) {
    throw createApiError('image_too_large', `byteLength ${bytes.byteLength} exceeds ${MAX_IMAGE_BYTE_LENGTH}`, null);
  }
  return {body: bytes, headers: {'Content-Type': 'application/octet-stream'}};
}

async function requireNoContent({status}: Response): Promise<void> {
  if (status !== NO_CONTENT_STATUS) {
    throw new TypeError(`expected status ${NO_CONTENT_STATUS}, received ${status}`);
  }
}

async function readImage(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const contentType = response.headers.get('Content-Type');
  if (!contentType?.startsWith('image/')) {
    throw new TypeError(`expected an image, received Content-Type ${contentType}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

async function readApiError(response: Response): Promise<ApiError> {
  const retryAfterSeconds = Number(response.headers.get('Retry-After'));
  const retryAfterMs = retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null;
  const body = looseErrorResponseSchema.safeParse(attempt(JSON.parse, await response.text()));
  return body.success
    ? new ApiError(response.status, body.data, retryAfterMs)
    : createApiError('service_unavailable', `status ${response.status} has no API error body`, retryAfterMs);
}

function createApiError(code: ErrorCode, message: string, retryAfterMs: number | null): ApiError {
  return new ApiError(STATUS_BY_ERROR_CODE[code], {error: {code, message}}, retryAfterMs);
}

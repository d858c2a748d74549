import {createEmitter} from '../../src/data/create-emitter.ts';
import type {NetworkService} from '../../src/platform/device-services.ts';

export interface LoggedRequest {
  method: string;
  /** Relative to the API's base URL, with the query string. */
  path: string;
  /** The parsed body of a JSON request. */
  json?: Record<string, unknown>;
}

/** Answers a request in the server's place. `forwardRequest` sends it to the server; throwing drops the connection. */
export type RequestInterceptor = (
  request: LoggedRequest,
  forwardRequest: () => Promise<Response>,
) => Response | Promise<Response>;

export interface TestNetwork extends NetworkService {
  /** Every request made while online, in order. */
  requests: LoggedRequest[];
  setOnline(isOnline: boolean): void;
  /** Replaces the current interceptor; null removes it. */
  setInterceptor(interceptor: RequestInterceptor | null): void;
}

export function createTestNetwork(apiBaseUrl: string): TestNetwork {
  const changes = createEmitter();
  const requests: LoggedRequest[] = [];
  let isOnline = true;
  let interceptor: RequestInterceptor | null = null;

  return {
    requests,
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    async fetch(url, options) {
      if (!isOnline) {
        throw new Error('network is offline');
      }
      const json = typeof options.body === 'string' ? JSON.parse(options.body) : undefined;
      const request = {method: options.method ?? 'GET', path: url.slice(apiBaseUrl.length), json};
      requests.push(request);
      // Without the signal, an interceptor can deliver a request after the client has given up on it.
      return interceptor
        ? interceptor(request, () => fetch(url, {...options, signal: undefined}))
        : fetch(url, options);
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      changes.emit();
    },
    setInterceptor(newInterceptor) {
      interceptor = newInterceptor;
    },
  };
}

import {STATUS_BY_ERROR_CODE, type ErrorCode} from '@viewing-notes/domain/api/errors';
import type {LoggedRequest, RequestInterceptor, TestNetwork} from '../../support/test-network.ts';

export const PUT_NOTE = 'PUT /v1/notes/:id';
export const DELETE_NOTE = 'DELETE /v1/notes/:id';
export const PUT_VISIBILITY = 'PUT /v1/notes/:id/visibility';
export const PUT_PHOTO = 'PUT /v1/notes/:id/photos/:id';
export const GET_PHOTO = 'GET /v1/notes/:id/photos/:id';
export const PUT_SAVE = 'PUT /v1/notes/:id/save';
export const DELETE_SAVE = 'DELETE /v1/notes/:id/save';
export const GET_CHANGES = 'GET /v1/me/changes';

export function getRoute({method, path}: LoggedRequest) {
  return `${method} ${path.split('?')[0].replace(/[0-9a-f-]{36}/g, ':id')}`;
}

export function listRoutes(network: TestNetwork) {
  return network.requests.map(getRoute);
}

export function createErrorResponse(code: ErrorCode, headers?: Record<string, string>) {
  return Response.json({error: {code, message: code}}, {status: STATUS_BY_ERROR_CODE[code], headers});
}

export function createHtmlResponse(status: number) {
  return new Response('<html>Sign in to use this Wi-Fi</html>', {status, headers: {'Content-Type': 'text/html'}});
}

/** Intercepts the next request to `route` only, and resolves when it is made. */
export function interceptOnce(network: TestNetwork, route: string, interceptor: RequestInterceptor) {
  return new Promise<void>((resolve) => {
    network.setInterceptor((request, forwardRequest) => {
      if (getRoute(request) !== route) {
        return forwardRequest();
      }
      network.setInterceptor(null);
      resolve();
      return interceptor(request, forwardRequest);
    });
  });
}

/** The server applies the next request to `route`, and the connection drops before its response arrives. */
export function dropResponse(network: TestNetwork, route: string) {
  interceptOnce(network, route, async (_request, forwardRequest) => {
    await forwardRequest();
    throw new Error('connection reset');
  });
}

/** The next request to `route` fails for the client, and reaches the server when the returned function is called. */
export function delayRequest(network: TestNetwork, route: string) {
  let deliverRequest: () => Promise<Response>;
  interceptOnce(network, route, (_request, forwardRequest) => {
    deliverRequest = forwardRequest;
    throw new Error('connection timed out');
  });
  return () => deliverRequest();
}

/** Resolves, once the server has answered the next request to `route`, with a function that delivers the response. */
export function holdResponse(network: TestNetwork, route: string) {
  return new Promise<() => void>((resolveHold) => {
    interceptOnce(network, route, async (_request, forwardRequest) => {
      const response = await forwardRequest();
      return new Promise((resolveResponse) => resolveHold(() => resolveResponse(response)));
    });
  });
}

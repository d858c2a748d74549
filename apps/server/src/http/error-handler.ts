import {InvalidImageError} from '@viewing-notes/ad-reader/image/inspect-image';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isTransientDatabaseError} from '../database/database-errors.ts';
import {type ErrorReporter, InvalidCredentialError, ProviderUnavailableError} from '../providers/provider-types.ts';
import type {App} from './app-type.ts';
import {HttpError} from './http-error.ts';

export function registerErrorHandlers(app: App, errorReporter: ErrorReporter): void {
  app.setNotFoundHandler(() => {
    throw new HttpError('not_found', 'No route matches the method and path');
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const httpError = toHttpError(error);
    if (httpError.statusCode >= 500) {
      request.log.error({err: error}, 'Request failed');
      errorReporter.reportError(error, {
        operation: `${request.method} ${request.routeOptions.url}`,
        userId: request.userId || undefined,
      });
    }
    // Fastify closes the connection after an oversized body, so a client that is still sending would miss the answer.
    reply.removeHeader('connection');
    return reply.code(httpError.statusCode).send(httpError.responseBody);
  });
}

/** Answers a URL that the router cannot parse, which no error handler sees. */
export function sendRouterError(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  const {statusCode, responseBody} = toHttpError(error);
  reply.code(statusCode).send(responseBody);
}

function toHttpError(error: Error & {statusCode?: number}): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof InvalidImageError) {
    return new HttpError(error.code, error.message);
  }
  // Fastify sets statusCode when it cannot parse the URL or the body.
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode === 413 ? 'payload_too_large' : 'invalid_request', error.message);
  }
  if (isTransientDatabaseError(error)) {
    return new HttpError('service_unavailable', 'The database is unavailable');
  }
  if (error instanceof InvalidCredentialError) {
    return new HttpError('unauthenticated', 'The provider refused identityToken or authorizationCode');
  }
  if (error instanceof ProviderUnavailableError) {
    return new HttpError('service_unavailable', 'The identity provider is unavailable');
  }
  return new HttpError('internal_error', 'The server failed to handle the request');
}

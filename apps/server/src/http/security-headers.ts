import helmet from 'helmet';
import type {App} from './app-type.ts';

/** Uses helmet directly, because @fastify/helmet builds the middleware again for every request. */
export function registerSecurityHeaders(app: App): void {
  const setHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}

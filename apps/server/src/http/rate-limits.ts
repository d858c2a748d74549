import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {App} from './app-type.ts';
import {HttpError} from './http-error.ts';

const TRACKED_CALLER_COUNT = 50_000;

/**
 * Requests per user and replica; per IP address without a valid session. A route that names a limit in
 * `config.rateLimit` has its own counter, and all other routes share `default`.
 */
export const RATE_LIMITS = {
  default: {max: 3000, timeWindow: '1 minute'},
  photoDownload: {max: 6000, timeWindow: '1 minute'},
  photoUpload: {max: 1000, timeWindow: '10 minutes'},
  // Mobile carriers put many subscribers behind one address.
  signIn: {max: 300, timeWindow: '1 minute'},
  invalidSession: {max: 300, timeWindow: '1 minute'},
  comment: {max: 60, timeWindow: '1 minute'},
  report: {max: 60, timeWindow: '10 minutes'},
  block: {max: 120, timeWindow: '10 minutes'},
  profileUpdate: {max: 60, timeWindow: '1 minute'},
  import: {max: 120, timeWindow: '10 minutes'},
};

export async function registerRateLimits(app: App): Promise<void> {
  await app.register(rateLimit, {
    ...RATE_LIMITS.default,
    // The session hook has set userId by then.
    hook: 'preParsing',
    cache: TRACKED_CALLER_COUNT,
    keyGenerator: (request) => request.userId || normalizeIP(request.ip),
    errorResponseBuilder: (_request, {max, after}) =>
      new HttpError('rate_limited', `The limit of ${max} requests is exceeded; retry in ${after}`),
  });
  limitInvalidSessions(app);
}

/**
 * The session hook refuses a request before its route's limit runs, so the refusal is counted here. Limiting an address
 * before the token lookup would let one client lock out the signed-in users who share that address.
 */
function limitInvalidSessions(app: App): void {
  const applyLimit = app.rateLimit(RATE_LIMITS.invalidSession).bind(app);
  app.addHook('onRoute', (route) => {
    route.errorHandler = async (error, request, reply) => {
      if (error.statusCode === 401) {
        await applyLimit(request, reply);
      }
      throw error;
    };
  });
}

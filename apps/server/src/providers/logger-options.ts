import type {FastifyRequest, FastifyServerOptions} from 'fastify';
import {redactError} from './redact-error.ts';

export const LOG_LEVELS = ['warn', 'info', 'debug'] as const;

type LoggerOptions = Exclude<FastifyServerOptions['logger'], boolean | undefined>;

/** Logs a request as its route pattern, without URL, headers or client address, and an error in redacted form. */
export function createLoggerOptions(level: (typeof LOG_LEVELS)[number]): LoggerOptions {
  return {
    level,
    serializers: {
      req: (request: FastifyRequest) => ({method: request.method, route: request.routeOptions?.url}),
      err(error: unknown) {
        const {name, message, stack = ''} = redactError(error);
        return {type: name, message, stack};
      },
    },
    hooks: {
      // Fastify passes an error's own message as the log message, and pino falls back to it.
      logMethod(args, writeLog) {
        const [fields, message] = args as [{err?: unknown} | undefined, unknown];
        const error = fields instanceof Error ? fields : fields?.err;
        if (error instanceof Error && (message === undefined || message === error.message)) {
          writeLog.call(this, fields, 'operation failed');
        } else {
          writeLog.apply(this, args);
        }
      },
    },
  };
}

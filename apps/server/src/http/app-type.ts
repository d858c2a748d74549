import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Services} from '../dependencies.ts';

declare module 'fastify' {
  interface FastifyInstance {
    /** For entry points. Modules receive the services as an argument. */
    services: Services;
  }

  interface FastifyRequest {
    /** The caller's user ID. Empty on routes that need no session. */
    userId: string;
  }
}

/** A Fastify instance that infers request and response types from zod route schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

import type {ServerOptions as HttpsServerOptions} from 'node:https';
import type {ImageReader} from '@viewing-notes/ad-reader/image-reader';
import type {RemoteConfig} from '@viewing-notes/domain/api/config';
import type {FastifyBaseLogger, FastifyServerOptions} from 'fastify';
import type pg from 'pg';
import type {Database} from './database/connection.ts';
import type {ImageDecoder} from './images/image-decoder.ts';
import type {JobQueue} from './jobs/job-queue.ts';
import type {
  AppleTokenClient,
  ErrorReporter,
  IdentityVerifier,
  Mailer,
  TokenCipher,
} from './providers/provider-types.ts';
import type {FileStorage} from './storage/file-storage.ts';

/** What an entry point hands to `buildApp`. */
export interface Dependencies {
  databaseConnection: pg.PoolConfig;
  storage: FileStorage;
  identityVerifier: IdentityVerifier;
  appleTokenClient: AppleTokenClient;
  tokenCipher: TokenCipher;
  mailer: Mailer;
  errorReporter: ErrorReporter;
  imageReader: ImageReader;
  config: RemoteConfig;
  /** Who runs the service, as the web pages and mail name them. */
  operator: {name: string; email: string};
  isRateLimitEnabled: boolean;
  serverOptions: FastifyServerOptions & {https?: HttpsServerOptions | null};
}

/** What routes and jobs receive: the dependencies, and the resources that the app opens from them. */
export interface Services extends Dependencies {
  database: Database;
  jobQueue: JobQueue;
  imageDecoder: ImageDecoder;
  logger: FastifyBaseLogger;
}

import cors from '@fastify/cors';
import {DEFAULT_REMOTE_CONFIG} from '@viewing-notes/domain/api/config';
import closeWithGrace from 'close-with-grace';
import pickBy from 'lodash/pickBy.js';
import * as z from 'zod';
import {buildApp} from '../src/app.ts';
import {buildDatabaseConnectionConfig} from '../src/settings/database-connection.ts';
import {DEFAULT_PORT} from '../src/settings/defaults.ts';
import {portSchema} from '../src/settings/setting-schemas.ts';
import {createFileStorage} from '../src/storage/file-storage.ts';
import {createDatabaseIfMissing, getDatabaseUrl, SetupError} from './database-server.ts';
import {createImageReader, IMAGE_READER_NAMES} from './image-readers.ts';
import {createFakeProviders} from './fake-providers.ts';
import {addSampleNotes} from './sample-data/add-sample-notes.ts';

const SHUTDOWN_TIMEOUT_MS = 5000;

// The browser preview runs on another loopback port. The phone app needs no CORS.
const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/,
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['retry-after'],
  maxAge: 3600,
};

const settingsSchema = z.object({
  PORT: portSchema.default(DEFAULT_PORT),
  LISTEN_HOST: z.string().default('127.0.0.1'),
  STORAGE_DIRECTORY: z.string().default('storage'),
  IMAGE_READER: z.enum(IMAGE_READER_NAMES).default('real'),
  DISABLE_RATE_LIMITS: z.stringbool().default(false),
});

type Settings = z.infer<typeof settingsSchema>;

function readSettings(): Settings {
  const result = settingsSchema.safeParse(pickBy(process.env));
  if (!result.success) {
    throw new SetupError(z.prettifyError(result.error));
  }
  return result.data;
}

async function startServer(): Promise<void> {
  const settings = readSettings();
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const app = await buildApp({
    ...createFakeProviders(console.log),
    databaseConnection: buildDatabaseConnectionConfig(databaseUrl),
    storage: createFileStorage(settings.STORAGE_DIRECTORY),
    imageReader: createImageReader(settings.IMAGE_READER),
    config: DEFAULT_REMOTE_CONFIG,
    isRateLimitEnabled: !settings.DISABLE_RATE_LIMITS,
    serverOptions: {logger: {level: 'warn'}},
  });
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({err: error}) => {
    if (error) {
      console.error(error);
    }
    await app.close();
  });
  await app.register(cors, PREVIEW_CORS_OPTIONS);
  await addSampleNotes(app);

  const baseUrl = await app.listen({port: settings.PORT, host: settings.LISTEN_HOST}).catch((cause: Error) => {
    throw new SetupError(`Cannot start the API: ${cause.message}. Check PORT and LISTEN_HOST.`, {cause});
  });
  console.log(`API: ${baseUrl}`);
}

await startServer().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});

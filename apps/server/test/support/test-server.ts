import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {DEFAULT_REMOTE_CONFIG} from '@viewing-notes/domain/api/config';
import type {SessionRequest} from '@viewing-notes/domain/api/users';
import {CompiledQuery} from 'kysely';
import noop from 'lodash/noop.js';
import {createFixedImageReader} from '../../dev/image-readers.ts';
import {createFakeProviders} from '../../dev/fake-providers.ts';
import {buildApp} from '../../src/app.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import type {JobDefinition} from '../../src/jobs/job-queue.ts';
import {buildDatabaseConnectionConfig} from '../../src/settings/database-connection.ts';
import {createFileStorage} from '../../src/storage/file-storage.ts';
import {createRequestSender, signInUser} from './api-client.ts';
import {createTestDatabase} from './test-database.ts';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the app in this process, on a loopback port, with fake providers and its own database and storage. */
export async function startTestServer(overrides: Partial<Dependencies> = {}) {
  await using startupResources = new AsyncDisposableStack();
  const testDatabase = await createTestDatabase();
  startupResources.defer(testDatabase.drop);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'viewing-notes-storage-'));
  startupResources.defer(() => rm(storageDirectory, {recursive: true, force: true}));

  const app = await buildApp({
    ...createFakeProviders(noop),
    // Several test servers share PostgreSQL's default limit of 100 connections.
    databaseConnection: {...buildDatabaseConnectionConfig(testDatabase.databaseUrl), max: 6},
    storage: createFileStorage(storageDirectory),
    imageReader: createFixedImageReader(),
    config: DEFAULT_REMOTE_CONFIG,
    isRateLimitEnabled: false,
    serverOptions: {logger: {level: 'error'}, forceCloseConnections: true},
    ...overrides,
  });
  startupResources.defer(() => app.close());
  const baseUrl = await app.listen({port: 0, host: '127.0.0.1'});
  const {services} = app;
  const resources = startupResources.move();

  return {
    app,
    baseUrl,
    services,
    database: services.database,
    databaseUrl: testDatabase.databaseUrl,
    storageDirectory,
    /** Sends a request without a session. */
    request: createRequestSender(baseUrl),
    /** Signs in as `subject`, which defaults to a new user. */
    signIn: (subject?: string, fields?: Partial<SessionRequest>) => signInUser(baseUrl, subject, fields),

    /** Resolves with the rows, whose column names stay snake_case. */
    async runSql(statement: string, parameters: unknown[] = []) {
      const {rows} = await services.database
        .withoutPlugins()
        .executeQuery<Record<string, unknown>>(CompiledQuery.raw(statement, parameters));
      return rows;
    },

    /** Runs a job's handler now, without the queue. */
    runJob<Data extends object>({name, run}: JobDefinition<Data>, data = {} as Data) {
      const {signal} = new AbortController();
      return run(services, {id: name, name, data, signal, expireInSeconds: 60, heartbeatSeconds: null, retryCount: 0});
    },

    stop: () => resources.disposeAsync(),
  };
}

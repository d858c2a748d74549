import pg from 'pg';
import {buildDatabaseConnectionConfig} from '../src/settings/database-connection.ts';
import {DEFAULT_DATABASE_URL} from '../src/settings/defaults.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** A fault of the developer's environment. Its message says what to set, and needs no stack trace. */
export class SetupError extends Error {
  override name = 'SetupError';
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = parseDatabaseUrl(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runWithClient(databaseUrl, (client) => client.query('SELECT 1'));
  } catch (error) {
    const {cause} = error as Error;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_SQLSTATE)) {
      throw error;
    }
    const databaseName = decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
    await runWithMaintenanceClient(databaseUrl, (client) => createEmptyDatabase(client, databaseName));
  }
}

/** The encoding is explicit, because a cluster that was created without a locale defaults to SQL_ASCII. */
export async function createEmptyDatabase(client: pg.Client, databaseName: string): Promise<void> {
  await client
    .query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`)
    .catch((cause: Error) => {
      throw new SetupError(
        `Cannot create database ${databaseName}: ${cause.message}. Set DATABASE_URL to a role with CREATEDB.`,
        {cause},
      );
    });
}

/** Connects to the server's `postgres` database, from which others can be created and dropped. */
export function runWithMaintenanceClient<Result>(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), runQueries);
}

export async function runWithClient<Result>(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const {host} = parseDatabaseUrl(databaseUrl);
  const client = new pg.Client({
    ...buildDatabaseConnectionConfig(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${host}: ${cause.message || cause.code}. Start PostgreSQL 15 or later, and set ` +
        `DATABASE_URL in the environment or in .env, for example DATABASE_URL=${DEFAULT_DATABASE_URL}`,
      {cause},
    );
  });
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

function parseDatabaseUrl(databaseUrl: string): URL {
  const url = URL.parse(databaseUrl);
  if (!url?.protocol.startsWith('postgres')) {
    throw new SetupError(`DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}`);
  }
  return url;
}

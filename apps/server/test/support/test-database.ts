import {hash, randomBytes} from 'node:crypto';
import {globSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import type pg from 'pg';
import {getConstructionPlans, PgBoss} from 'pg-boss';
import {
  createEmptyDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
  runWithMaintenanceClient,
} from '../../dev/database-server.ts';
import {createDatabase} from '../../src/database/connection.ts';
import {migrateDatabase} from '../../src/database/migrate.ts';
import {buildDatabaseConnectionConfig} from '../../src/settings/database-connection.ts';

const TEMPLATE_PREFIX = 'viewing_notes_template_';
const MIGRATION_DIRECTORY = join(import.meta.dirname, '../../src/database/migrations');

interface TestDatabase {
  databaseUrl: string;
  drop(): Promise<void>;
}

/** Clones a migrated template on the server at DATABASE_URL. The template stays until a migration changes. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = getDatabaseUrl();
  const databaseName = `viewing_notes_test_${randomBytes(8).toString('hex')}`;

  await runWithMaintenanceClient(serverUrl, async (client) => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${await ensureTemplate(client, serverUrl)}`);
  });

  return {
    databaseUrl: replaceDatabaseName(serverUrl, databaseName),
    drop: () => runWithMaintenanceClient(serverUrl, (client) => dropDatabase(client, databaseName)),
  };
}

async function ensureTemplate(client: pg.Client, serverUrl: string): Promise<string> {
  const migrationSources = globSync(`${MIGRATION_DIRECTORY}/*.ts`)
    .sort()
    .map((path) => readFileSync(path, 'utf8'));
  const templateName =
    TEMPLATE_PREFIX + hash('sha256', [client.user, getConstructionPlans(), ...migrationSources].join()).slice(0, 16);

  const {rows: templates} = await client.query(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user',
    [TEMPLATE_PREFIX],
  );
  if (templates.some(({datname}) => datname === templateName)) {
    return templateName;
  }
  for (const {datname} of templates) {
    await dropDatabase(client, datname);
  }

  // The template gets its name last, so that an interrupted run leaves none that is half migrated.
  const partialName = `${templateName}_partial`;
  await createEmptyDatabase(client, partialName);
  await migrateTemplate(replaceDatabaseName(serverUrl, partialName));
  await client.query(`ALTER DATABASE ${partialName} RENAME TO ${templateName}`);
  return templateName;
}

async function migrateTemplate(databaseUrl: string): Promise<void> {
  const connectionConfig = buildDatabaseConnectionConfig(databaseUrl);
  await using database = createDatabase(connectionConfig);
  await migrateDatabase(database);
  const boss = new PgBoss({connectionString: connectionConfig.connectionString, supervise: false, schedule: false});
  await boss.start();
  await boss.stop();
}

/** `WITH (FORCE)` would fail for a role that may not terminate an autovacuum worker. */
async function dropDatabase(client: pg.Client, databaseName: string): Promise<void> {
  await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await client.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
  await client.query(`DROP DATABASE ${databaseName}`);
}

import {CamelCasePlugin, Kysely, PostgresDialect, type Transaction} from 'kysely';
import noop from 'lodash/noop.js';
import pg from 'pg';
import {PreparingClient} from './preparing-client.ts';
import type {Tables} from './tables.ts';

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

/** `bigint` and `numeric` values arrive as numbers, `date` as `YYYY-MM-DD`, and `timestamptz` as Date. */
export function createDatabase(connectionConfig: pg.PoolConfig): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
    ...connectionConfig,
  });
  // Without a listener, a lost connection would end the process. Its queries reject, and the pool replaces it.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

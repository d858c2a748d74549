import attempt from 'lodash/attempt.js';
import type {DatabaseService, SqlConnection, SqlValue} from '../../platform/storage-services.ts';
import {MIGRATIONS} from './migrations.ts';

const CONNECTION_PRAGMAS = [
  'foreign_keys = ON',
  'journal_mode = WAL',
  // With NORMAL, a power loss can roll back a note that the editor reported as saved.
  'synchronous = FULL',
  // On iOS, fsync alone does not order writes, so a power loss during a checkpoint could corrupt the file.
  'checkpoint_fullfsync = ON',
  // 16 MiB, which holds the search text of several thousand notes.
  'cache_size = -16384',
];

export interface Database {
  /** Returns no rows once the database is closed, because screens still read while they unmount. */
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Row[];
  executeStatement(sql: string, parameters?: readonly SqlValue[]): void;
  /** Commits all of `operation` or none of it. Transactions do not nest. */
  runTransaction<Result>(operation: () => Result): Result;
  close(): void;
}

/** Opens and migrates a database. Rejects without changing the file when a later app version wrote it. */
export async function openDatabase(
  databases: DatabaseService,
  fileName: string,
  onCommit: () => void,
): Promise<Database> {
  const database = wrapConnection(await databases.openDatabase(fileName), onCommit);
  try {
    migrateDatabase(database);
  } catch (error) {
    database.close();
    throw error;
  }
  return database;
}

function migrateDatabase(database: Database): void {
  const schemaVersion = database.selectRows<{user_version: number}>('PRAGMA user_version')[0]?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new RangeError(`schema version ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`);
  }
  CONNECTION_PRAGMAS.forEach((pragma) => database.executeStatement(`PRAGMA ${pragma}`));
  if (schemaVersion < MIGRATIONS.length) {
    const statements = [...MIGRATIONS.slice(schemaVersion).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
    database.runTransaction(() => statements.forEach((statement) => database.executeStatement(statement)));
  }
}

function wrapConnection(connection: SqlConnection, onCommit: () => void): Database {
  let isClosed = false;

  function executeStatement(sql: string, parameters?: readonly SqlValue[]): void {
    if (isClosed) {
      throw new Error('cannot write to a closed database');
    }
    connection.execute(sql, parameters);
  }

  function commitOrRollBack<Result>(operation: () => Result): Result {
    executeStatement('BEGIN IMMEDIATE');
    try {
      const result = operation();
      executeStatement('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK then fails.
      attempt(() => executeStatement('ROLLBACK'));
      throw error;
    }
  }

  return {
    selectRows: (sql, parameters) => (isClosed ? [] : connection.execute(sql, parameters)),
    executeStatement,
    runTransaction(operation) {
      const result = commitOrRollBack(operation);
      onCommit();
      return result;
    },
    close() {
      if (!isClosed) {
        isClosed = true;
        connection.close();
      }
    },
  };
}

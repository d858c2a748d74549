import {type Migration, Migrator} from 'kysely/migration';
import type {Database} from './connection.ts';
import * as accounts from './migrations/0001-accounts.ts';
import * as notes from './migrations/0002-notes.ts';
import * as community from './migrations/0003-community.ts';
import * as changeFeed from './migrations/0004-change-feed.ts';
import * as imports from './migrations/0005-imports.ts';
import * as prices from './migrations/0006-prices.ts';

const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-notes': notes,
  '0003-community': community,
  '0004-change-feed': changeFeed,
  '0005-imports': imports,
  '0006-prices': prices,
};

/** Applies the pending migrations in one transaction. A lock serializes replicas that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({db: database.withoutPlugins(), provider: {getMigrations: async () => MIGRATIONS}});
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}

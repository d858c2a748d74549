// Usage: npm run data:import-prices. Loads every archive in OPEN_DATA_DIRECTORY/actual-prices into DATABASE_URL.
import {globSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {
  PRICE_ARCHIVE_DIRECTORY_NAME,
  resolveOpenDataDirectory,
} from '../../../scripts/open-data/open-data-directory.ts';
import {createDatabase, type Database} from './database/connection.ts';
import {migrateDatabase} from './database/migrate.ts';
import {importPriceArchive} from './modules/prices/import-price-archive.ts';
import {InvalidArchiveError} from './modules/prices/read-price-archive.ts';
import {buildDatabaseConnectionConfig} from './settings/database-connection.ts';

async function importPrices(): Promise<void> {
  const archiveDirectory = join(resolveOpenDataDirectory(process.env), PRICE_ARCHIVE_DIRECTORY_NAME);
  const fileNames = globSync('*.{zip,ZIP}', {cwd: archiveDirectory}).sort();
  if (fileNames.length === 0) {
    throw new Error(
      `${archiveDirectory} has no ZIP archive. Run \`npm run data:download\`, or set OPEN_DATA_DIRECTORY.`,
    );
  }
  const database = createDatabase(buildDatabaseConnectionConfig(process.env.DATABASE_URL ?? ''));
  try {
    await migrateDatabase(database).catch((error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`, {cause: error});
    });
    for (const fileName of fileNames) {
      await importAndReport(database, archiveDirectory, fileName);
    }
    await sql`ANALYZE price_transactions`.execute(database);
  } finally {
    await database.destroy();
  }
}

async function importAndReport(database: Database, archiveDirectory: string, fileName: string): Promise<void> {
  try {
    const {insertedCount, skippedCounts} = await importPriceArchive(database, join(archiveDirectory, fileName));
    console.log(`${fileName}: imported ${insertedCount} transactions`);
    for (const [cause, rowCount] of Object.entries(skippedCounts)) {
      console.log(`  skipped ${rowCount}: ${cause}`);
    }
  } catch (error) {
    if (!(error instanceof InvalidArchiveError)) {
      throw error;
    }
    console.error(`${fileName}: refused, nothing imported: ${error.message}`);
    process.exitCode = 1;
  }
}

await importPrices().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

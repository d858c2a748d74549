// The worker thread of src/import-prices.ts.
import {globSync} from 'node:fs';
import {join} from 'node:path';
import {getTaiwanDate} from '@viewing-notes/domain/format/format-date';
import {sql} from 'kysely';
import sortBy from 'lodash/sortBy.js';
import {createDatabase, type Database} from '../../database/connection.ts';
import {migrateDatabase} from '../../database/migrate.ts';
import {buildDatabaseConnectionConfig} from '../../settings/database-connection.ts';
import {DEFAULT_DATABASE_URL} from '../../settings/defaults.ts';
import {PRICE_ARCHIVE_DIRECTORY_NAME, resolveOpenDataDirectory} from '../../settings/open-data-directory.ts';
import {importPriceArchive} from './import-price-archive.ts';
import {InvalidArchiveError, readPublicationTime} from './read-price-archive.ts';
import {updateRoadPriceLevels} from './road-price-levels.ts';

async function importPrices(): Promise<void> {
  const archiveDirectory = join(resolveOpenDataDirectory(process.env), PRICE_ARCHIVE_DIRECTORY_NAME);
  const fileNames = await listArchives(archiveDirectory);
  if (fileNames.length === 0) {
    throw new Error(
      `${archiveDirectory} has no ZIP archive. Run \`npm run data:download\`, or set OPEN_DATA_DIRECTORY.`,
    );
  }
  const database = createDatabase(buildDatabaseConnectionConfig(process.env.DATABASE_URL || DEFAULT_DATABASE_URL));
  try {
    await migrateDatabase(database).catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot open or migrate the database: ${error.message || error.code}. ` +
          'Set DATABASE_URL to an existing database; `npm run dev` creates the default one.',
        {cause: error},
      );
    });
    for (const fileName of fileNames) {
      await importAndReport(database, archiveDirectory, fileName);
    }
    await database.transaction().execute((transaction) => updateRoadPriceLevels(transaction, getTaiwanDate()));
    await sql`ANALYZE price_transactions, road_price_levels`.execute(database);
  } finally {
    await database.destroy();
  }
}

/** Returns the file names in order of publication, so that the latest correction of a transaction is applied last. */
async function listArchives(archiveDirectory: string): Promise<string[]> {
  const archives = [];
  for (const fileName of globSync('*.{zip,ZIP}', {cwd: archiveDirectory})) {
    // importAndReport reports an unreadable archive.
    const publicationTime = await readPublicationTime(join(archiveDirectory, fileName)).catch(() => 0);
    archives.push({fileName, publicationTime});
  }
  return sortBy(archives, 'publicationTime', 'fileName').map(({fileName}) => fileName);
}

async function importAndReport(database: Database, archiveDirectory: string, fileName: string): Promise<void> {
  try {
    const {importedCount, removedCount, skippedCounts} = await importPriceArchive(
      database,
      join(archiveDirectory, fileName),
    );
    console.log(`${fileName}: imported ${importedCount} transactions`);
    if (removedCount > 0) {
      console.log(`  removed ${removedCount} that an earlier archive listed as market deals`);
    }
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

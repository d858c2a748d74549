import {sql} from 'kysely';
import mapKeys from 'lodash/mapKeys.js';
import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';
import type {Database, DatabaseTransaction} from '../../database/connection.ts';
import {parseRegistryRow, type SkipCause} from './parse-registry-row.ts';
import type {PriceTransaction} from './price-transaction.ts';
import {readPriceArchive} from './read-price-archive.ts';

const BATCH_ROW_COUNT = 200;

const toColumnName = memoize(snakeCase);

export interface ImportSummary {
  insertedCount: number;
  skippedCounts: Partial<Record<SkipCause | 'already_imported', number>>;
}

/** Imports one archive in one transaction, so that an InvalidArchiveError leaves the table unchanged. */
export function importPriceArchive(database: Database, archivePath: string): Promise<ImportSummary> {
  return database.transaction().execute(async (transaction) => {
    const skippedCounts: ImportSummary['skippedCounts'] = {};
    const batch: PriceTransaction[] = [];
    let parsedCount = 0;
    let insertedCount = 0;
    for await (const row of readPriceArchive(archivePath)) {
      const result = parseRegistryRow(row);
      if ('skipCause' in result) {
        skippedCounts[result.skipCause] = (skippedCounts[result.skipCause] ?? 0) + 1;
        continue;
      }
      parsedCount++;
      batch.push(result);
      if (batch.length === BATCH_ROW_COUNT) {
        insertedCount += await insertNewRows(transaction, batch.splice(0));
      }
    }
    insertedCount += await insertNewRows(transaction, batch);
    if (insertedCount < parsedCount) {
      skippedCounts.already_imported = parsedCount - insertedCount;
    }
    return {insertedCount, skippedCounts};
  });
}

/** Sends `rows` as one JSON parameter, which is much cheaper to compile than a VALUES list. */
async function insertNewRows(transaction: DatabaseTransaction, rows: PriceTransaction[]): Promise<number> {
  const records = rows.map((row) => mapKeys(row, (_value, key) => toColumnName(key)));
  const {numAffectedRows} = await sql`
    INSERT INTO price_transactions
    SELECT * FROM json_populate_recordset(NULL::price_transactions, ${JSON.stringify(records)})
    ON CONFLICT (id) DO NOTHING
  `.execute(transaction);
  return Number(numAffectedRows);
}

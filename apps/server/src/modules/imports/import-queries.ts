import {IMPORT_TIMEOUT_MS, type ImportJob} from '@viewing-notes/domain/api/imports';
import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../../database/connection.ts';
import {HttpError} from '../../http/http-error.ts';

// Deadlines use PostgreSQL's clock, which all replicas share.
const currentTime = sql<Date>`clock_timestamp()`;
const newDeadline = sql<Date>`${currentTime} + ${IMPORT_TIMEOUT_MS} * interval '1 millisecond'`;
const isImportUnfinished = sql<boolean>`state in ('uploading', 'reading')`;
const isImportOverdue = sql<boolean>`(${isImportUnfinished} and deadline_at <= ${currentTime})`;

export interface ImportKey {
  id: string;
  userId: string;
}

export type ImportResult =
  | {state: 'done'; extracted: NonNullable<ImportJob['extracted']>}
  | {state: 'failed'; error: NonNullable<ImportJob['error']>};

export interface PendingImport extends ImportKey {
  imagePath: string;
  remainingMs: number;
}

export async function insertImport(transaction: DatabaseTransaction, key: ImportKey, imagePath: string): Promise<void> {
  await transaction
    .insertInto('importJobs')
    .values({...key, imagePath, state: 'uploading', deadlineAt: newDeadline})
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Starts the deadline. Resolves with false for a repeated upload and for another user's ID. */
export async function markImportAsReading(transaction: DatabaseTransaction, {id, userId}: ImportKey): Promise<boolean> {
  const {numUpdatedRows} = await transaction
    .updateTable('importJobs')
    .set({state: 'reading', deadlineAt: newDeadline})
    .where('id', '=', id)
    .where('userId', '=', userId)
    .where('state', '=', 'uploading')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function countUnfinishedImports(transaction: DatabaseTransaction, userId: string): Promise<number> {
  const {importCount} = await transaction
    .selectFrom('importJobs')
    .select(({fn}) => fn.countAll<number>().as('importCount'))
    .where('userId', '=', userId)
    .where(isImportUnfinished)
    .where('deadlineAt', '>', currentTime)
    .executeTakeFirstOrThrow();
  return importCount;
}

/** Enforces the deadline on each read, so that it also holds when the worker has crashed. */
export async function getImport(database: Database, {id, userId}: ImportKey): Promise<ImportJob> {
  const {isOverdue, ...job} = await database
    .selectFrom('importJobs')
    .select(['id', 'state', 'extracted', 'error', isImportOverdue.as('isOverdue')])
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new HttpError('not_found', `Import job ${id} does not exist`));
  if (!isOverdue) {
    return job;
  }
  await failOverdueImport(database, id);
  return getImport(database, {id, userId});
}

/** Resolves with undefined when the import has finished, is overdue, or was cancelled or deleted. */
export async function findPendingImport(database: Database, id: string): Promise<PendingImport | undefined> {
  await failOverdueImport(database, id);
  return database
    .selectFrom('importJobs')
    .select(['id', 'userId', 'imagePath'])
    .select(sql<number>`greatest(ceil(1000 * date_part('epoch', deadline_at - ${currentTime})), 0)`.as('remainingMs'))
    .where('id', '=', id)
    .where('state', '=', 'reading')
    .executeTakeFirst();
}

/** The first result is final: a read that ends after a timeout or a cancellation changes nothing. */
export async function saveImportResult(database: Database, id: string, result: ImportResult): Promise<void> {
  await database.updateTable('importJobs').set(result).where('id', '=', id).where(isImportUnfinished).execute();
}

async function failOverdueImport(database: Database, id: string): Promise<void> {
  await database
    .updateTable('importJobs')
    .set({state: 'failed', error: 'timeout'})
    .where('id', '=', id)
    .where(isImportOverdue)
    .execute();
}

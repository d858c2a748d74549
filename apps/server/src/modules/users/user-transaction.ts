import type {Database, DatabaseTransaction} from '../../database/connection.ts';
import {HttpError} from '../../http/http-error.ts';

/** The caller of a write. A suspended caller keeps the private notebook but cannot reach other users. */
export interface Caller {
  id: string;
  isActive: boolean;
}

/**
 * Runs a write while the caller's row is locked, so that it is either complete before the account is deleted or
 * suspended, or sees that state. A write that updates the caller's own row uses `lockCaller` with `exclusive` instead.
 *
 * Every transaction takes its locks in this order, which rules out deadlocks:
 * 1. users, by ID
 * 2. notes, by ID
 * 3. rows that belong to a locked user or note
 * 4. change counters, by user ID, which a trigger locks at commit
 */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  write: (transaction: DatabaseTransaction, caller: Caller) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .execute(async (transaction) => write(transaction, await lockCaller(transaction, userId, 'shared')));
}

export async function lockCaller(
  transaction: DatabaseTransaction,
  userId: string,
  lockMode: 'shared' | 'exclusive',
): Promise<Caller> {
  const query = transaction
    .selectFrom('users')
    .select(['id', 'isActive'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null);
  const caller = await (lockMode === 'shared' ? query.forShare() : query.forNoKeyUpdate()).executeTakeFirst();
  if (!caller) {
    throw createAccountDeletedError();
  }
  return caller;
}

export function requireActiveCaller(caller: Caller): void {
  if (!caller.isActive) {
    throw new HttpError('account_suspended', 'The account is suspended');
  }
}

export function createAccountDeletedError(): HttpError {
  return new HttpError('account_deleted', 'The account is deleted');
}

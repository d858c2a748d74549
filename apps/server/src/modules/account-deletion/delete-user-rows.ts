import type {DatabaseTransaction} from '../../database/connection.ts';

/**
 * Deletes the user's row. Foreign keys cascade to all of the user's other rows, and triggers correct the counters of
 * other users' notes. Resolves with undefined when the row was already deleted.
 */
export async function deleteUserRows(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<{email: string | null} | undefined> {
  // A cascade locks rows in no defined order, so the locks are taken first, in the order of runUserTransaction.
  // FOR UPDATE would deadlock here: a transaction that updates a note twice takes a key-share lock on its owner.
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  await lockAffectedNotes(transaction, userId);
  return transaction.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirst();
}

async function lockAffectedNotes(transaction: DatabaseTransaction, userId: string): Promise<void> {
  const noteIds = transaction
    .selectFrom('notes')
    .select('id as noteId')
    .where('ownerId', '=', userId)
    .union(transaction.selectFrom('likes').select('noteId').where('userId', '=', userId))
    .union(transaction.selectFrom('saves').select('noteId').where('userId', '=', userId))
    .union(transaction.selectFrom('saveMutations').select('noteId').where('userId', '=', userId))
    .union(transaction.selectFrom('comments').select('noteId').where('authorId', '=', userId))
    .union(transaction.selectFrom('reports').select('noteId').where('reporterId', '=', userId));
  await transaction.selectFrom('notes').select('id').where('id', 'in', noteIds).orderBy('id').forUpdate().execute();
}

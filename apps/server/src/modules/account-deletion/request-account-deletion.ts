import {sql} from 'kysely';
import type {Services} from '../../dependencies.ts';
import {lockCaller} from '../users/user-transaction.ts';
import {ERASE_ACCOUNT_JOB, REVOKE_APPLE_TOKEN_JOB} from './account-deletion-jobs.ts';

/**
 * In one transaction, hides the user's content, ends the sessions, detaches the provider identity and queues the
 * jobs. The lock waits for the user's running writes, and later writes fail, so nothing arrives after the erasure.
 */
export async function requestAccountDeletion(
  {database, jobQueue}: Pick<Services, 'database' | 'jobQueue'>,
  userId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockCaller(transaction, userId, 'exclusive');
    // Setting deletedAt fires the trigger that unlists the user's notes and comments.
    await transaction
      .updateTable('users')
      .set({deletedAt: sql`now()`, providerSubject: null})
      .where('id', '=', userId)
      .execute();
    await transaction.updateTable('sessions').set({userId: null}).where('userId', '=', userId).execute();

    const appleTokens = await transaction
      .deleteFrom('appleRefreshTokens')
      .where('userId', '=', userId)
      .returning(['clientId', 'encryptedToken'])
      .execute();
    for (const appleToken of appleTokens) {
      await jobQueue.enqueueJob(transaction, REVOKE_APPLE_TOKEN_JOB, appleToken);
    }
    await jobQueue.enqueueJob(transaction, ERASE_ACCOUNT_JOB, {userId});
  });
}

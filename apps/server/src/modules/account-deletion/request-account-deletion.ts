import {type NotNull, sql} from 'kysely';
import type {Services} from '../../dependencies.ts';
import {lockCaller} from '../users/user-transaction.ts';
import {ERASE_ACCOUNT_JOB, REVOKE_APPLE_TOKEN_JOB} from './account-deletion-jobs.ts';

// A Hide My Email address belongs to the Apple authorization, so the confirmation must arrive before the revocation.
const RELAY_ADDRESS_PATTERN = /@(privaterelay\.appleid|private\.icloud)\.com$/i;
const RELAY_REVOCATION_DELAY_SECONDS = 300;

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
    const {subject, email} = await transaction
      .selectFrom('users')
      .select(['providerSubject as subject', 'email'])
      .where('id', '=', userId)
      .$narrowType<{subject: NotNull}>()
      .executeTakeFirstOrThrow();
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
    const startAfter = RELAY_ADDRESS_PATTERN.test(email ?? '') ? RELAY_REVOCATION_DELAY_SECONDS : 0;
    for (const appleToken of appleTokens) {
      await jobQueue.enqueueJob(transaction, REVOKE_APPLE_TOKEN_JOB, {subject, ...appleToken}, {startAfter});
    }
    await jobQueue.enqueueJob(transaction, ERASE_ACCOUNT_JOB, {userId});
  });
}

import type {QueueOptions} from 'pg-boss';
import type {JobDefinition} from '../../jobs/job-queue.ts';
import {RecipientRejectedError} from '../../providers/provider-types.ts';
import {getUserDirectories} from '../../storage/storage-paths.ts';
import {buildConfirmationMail} from './confirmation-mail.ts';
import {deleteUserRows} from './delete-user-rows.ts';

const SECONDS_PER_DAY = 86_400;
const MAX_RETRY_DELAY_SECONDS = 900;
// The erasure is never abandoned. The mail and the revocation are, so that the address and token do not stay forever.
const ERASURE_RETRY_DAYS = 3650;
const PROVIDER_RETRY_DAYS = 14;

/** Retries with exponential backoff for `dayCount` days. A missed heartbeat requeues a killed worker's job. */
function buildRetryOptions(dayCount: number): QueueOptions {
  return {
    retryLimit: (dayCount * SECONDS_PER_DAY) / MAX_RETRY_DELAY_SECONDS,
    retryDelay: 1,
    retryBackoff: true,
    retryDelayMax: MAX_RETRY_DELAY_SECONDS,
    heartbeatSeconds: 10,
    retentionSeconds: dayCount * SECONDS_PER_DAY,
    deleteAfterSeconds: 1,
  };
}

export const ERASE_ACCOUNT_JOB: JobDefinition<{userId: string}> = {
  name: 'erase-account',
  queueOptions: buildRetryOptions(ERASURE_RETRY_DAYS),
  async run({database, storage, jobQueue}, {data: {userId}}) {
    await Promise.all(getUserDirectories(userId).map((directory) => storage.deletePath(directory)));
    await database.transaction().execute(async (transaction) => {
      const deletedUser = await deleteUserRows(transaction, userId);
      if (deletedUser?.email) {
        await jobQueue.enqueueJob(transaction, SEND_DELETION_MAIL_JOB, {recipient: deletedUser.email});
      }
    });
  },
};

export const SEND_DELETION_MAIL_JOB: JobDefinition<{recipient: string}> = {
  name: 'send-deletion-mail',
  queueOptions: buildRetryOptions(PROVIDER_RETRY_DAYS),
  async run({mailer, operator, logger}, {data: {recipient}}) {
    try {
      await mailer.sendMail(buildConfirmationMail(recipient, operator));
    } catch (error) {
      if (!(error instanceof RecipientRejectedError)) {
        throw error;
      }
      logger.warn({err: error}, 'The deletion confirmation is undeliverable');
    }
  },
};

export const REVOKE_APPLE_TOKEN_JOB: JobDefinition<{subject: string; clientId: string; encryptedToken: string}> = {
  name: 'revoke-apple-token',
  queueOptions: buildRetryOptions(PROVIDER_RETRY_DAYS),
  async run({database, appleTokenClient, tokenCipher}, {data: {subject, clientId, encryptedToken}}) {
    // Apple ends the subject's whole authorization, which a new account shares until its own deletion revokes it.
    const newAccount = await database
      .selectFrom('users')
      .select('id')
      .where('authProvider', '=', 'apple')
      .where('providerSubject', '=', subject)
      .executeTakeFirst();
    if (!newAccount) {
      await appleTokenClient.revokeRefreshToken(await tokenCipher.decryptToken(encryptedToken), clientId);
    }
  },
};

import {hash, randomBytes} from 'node:crypto';
import {type Expression, sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../../database/connection.ts';
import {type BindParameter, createQueryTemplate} from '../../database/query-template.ts';
import {HttpError} from '../../http/http-error.ts';
import type {JobDefinition} from '../../jobs/job-queue.ts';
import {createAccountDeletedError} from '../users/user-transaction.ts';

const TOKEN_BYTE_LENGTH = 32;
const IDLE_LIFETIME_DAYS = 90;
// lastUsedAt is written at most once per interval, so that other requests need no write.
const RENEWAL_INTERVAL_DAYS = 1;
// A device that returns within this period learns that the account is deleted, and erases its local data.
const DELETED_ACCOUNT_LIFETIME_DAYS = 730;

export async function createSession(transaction: DatabaseTransaction, userId: string): Promise<string> {
  const sessionToken = randomBytes(TOKEN_BYTE_LENGTH).toString('base64url');
  await transaction
    .insertInto('sessions')
    .values({tokenHash: hashToken(sessionToken), userId})
    .execute();
  return sessionToken;
}

export async function deleteSession(database: Database, sessionToken: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(sessionToken)).execute();
}

const findSessions = createQueryTemplate((database, bindParameter: BindParameter<Buffer>) => {
  const tokenHash = bindParameter((input) => input);
  return database
    .selectFrom('sessions')
    .select((builder) => [
      'userId',
      builder('lastUsedAt', '<', subtractDaysFromNow(IDLE_LIFETIME_DAYS)).as('isExpired'),
      builder('lastUsedAt', '<', subtractDaysFromNow(RENEWAL_INTERVAL_DAYS)).as('isRenewalDue'),
    ])
    .where('tokenHash', '=', tokenHash);
});

/** Resolves with the user ID of `sessionToken`, and renews the session. */
export async function authenticateSession(database: Database, sessionToken: string): Promise<string> {
  const tokenHash = hashToken(sessionToken);
  const [session] = await findSessions(database, tokenHash);
  if (session?.userId === null) {
    throw createAccountDeletedError();
  }
  if (!session || session.isExpired) {
    throw new HttpError('unauthenticated', 'sessionToken is unknown or expired');
  }
  if (session.isRenewalDue) {
    await database
      .updateTable('sessions')
      .set({lastUsedAt: sql`now()`})
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session.userId;
}

export const DELETE_EXPIRED_SESSIONS_JOB: JobDefinition = {
  name: 'delete-expired-sessions',
  cron: '30 19 * * *',
  async run({database}) {
    await database
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', subtractDaysFromNow(IDLE_LIFETIME_DAYS))
      .where((builder) =>
        builder('userId', 'is not', null).or('lastUsedAt', '<', subtractDaysFromNow(DELETED_ACCOUNT_LIFETIME_DAYS)),
      )
      .execute();
  },
};

function hashToken(sessionToken: string): Buffer {
  return hash('sha256', sessionToken, 'buffer');
}

function subtractDaysFromNow(dayCount: number): Expression<Date> {
  return sql`now() - make_interval(days => ${sql.lit(dayCount)})`;
}

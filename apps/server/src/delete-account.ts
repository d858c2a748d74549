// Usage: npm run account:delete -- USER_ID. Does what DELETE /v1/me does; a running server then erases the data.
import {idSchema} from '@viewing-notes/domain/validation/text-schemas';
import {createDatabase} from './database/connection.ts';
import {HttpError} from './http/http-error.ts';
import {createJobQueue} from './jobs/job-queue.ts';
import {requestAccountDeletion} from './modules/account-deletion/request-account-deletion.ts';
import {buildDatabaseConnectionConfig} from './settings/database-connection.ts';

async function main(args: string[]): Promise<void> {
  const {data: userId} = idSchema.safeParse(args[0]);
  if (userId === undefined || args.length > 1) {
    throw new Error('Usage: npm run account:delete -- USER_ID, where USER_ID is one UUID');
  }

  const connectionConfig = buildDatabaseConnectionConfig(process.env.DATABASE_URL ?? '');
  await using database = createDatabase(connectionConfig);
  const jobQueue = createJobQueue(connectionConfig, console.error);
  try {
    await jobQueue.start();
    await requestAccountDeletion({database, jobQueue}, userId);
  } finally {
    await jobQueue.close();
  }
  console.log(`Deleted account ${userId}; the server now erases its data`);
}

await main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof HttpError ? 'USER_ID names no account, or a deleted one' : error.message || error);
  process.exitCode = 1;
});

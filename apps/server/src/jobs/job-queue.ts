import type pg from 'pg';
import {type DatabaseOptions, fromKysely, type Job, PgBoss, type QueueOptions, type SendOptions} from 'pg-boss';
import type {DatabaseTransaction} from '../database/connection.ts';
import type {Services} from '../dependencies.ts';
import {redactError} from '../providers/redact-error.ts';

// Notifications announce new jobs at once. Polling finds those whose notification was lost.
const POLLING_INTERVAL_SECONDS = 5;
// Supervision returns the jobs of a crashed process to the queue.
const SUPERVISION_INTERVAL_SECONDS = 10;

export interface JobDefinition<Data extends object = object> {
  name: string;
  queueOptions?: QueueOptions;
  /** A cron expression in UTC. One replica runs each occurrence. */
  cron?: string;
  /** Jobs of this kind that one replica runs at a time. Defaults to 1. */
  concurrency?: number;
  /** Must be safe to run twice: a job is retried after a rejection or a crash. */
  run(services: Services, job: Job<Data>): Promise<void>;
}

export interface JobQueue {
  /** Connects, and migrates the queue's own tables. The other methods need it. */
  start(): Promise<void>;
  /** The job exists if and only if `transaction` commits. */
  enqueueJob<Data extends object>(
    transaction: DatabaseTransaction,
    definition: JobDefinition<Data>,
    data: Data,
    options?: Pick<SendOptions, 'id' | 'priority' | 'startAfter'>,
  ): Promise<void>;
  startWorkers(definitions: readonly JobDefinition[], services: Services): Promise<void>;
  /** Waits for the running jobs. */
  close(): Promise<void>;
}

export function createJobQueue(
  connectionConfig: pg.PoolConfig,
  handleError: (error: unknown, operation: string) => void,
): JobQueue {
  const boss = new PgBoss({
    ...(connectionConfig as DatabaseOptions),
    max: 2,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
  });
  boss.on('error', (error) => handleError(error, 'job-queue'));

  async function runJob(definition: JobDefinition, services: Services, job: Job): Promise<void> {
    try {
      await definition.run(services, job);
    } catch (error) {
      handleError(error, definition.name);
      // pg-boss stores the error with the job, and the original can quote a user's data.
      throw redactError(error);
    }
    // Job data can name a user, so a finished job must not stay in the queue's history.
    await boss.deleteJob(definition.name, job.id);
  }

  return {
    async start() {
      await boss.start();
    },

    async enqueueJob(transaction, definition, data, options) {
      await boss.send(definition.name, data, {...definition.queueOptions, ...options, db: fromKysely(transaction)});
    },

    async startWorkers(definitions, services) {
      for (const definition of definitions) {
        const {name, queueOptions, cron, concurrency = 1} = definition;
        await boss.createQueue(name, {...queueOptions, notify: true});
        if (cron) {
          await boss.schedule(name, cron, {}, queueOptions);
        }
        const workOptions = {localConcurrency: concurrency, notifyPollingIntervalSeconds: POLLING_INTERVAL_SECONDS};
        const workerId = await boss.work<object>(name, workOptions, async (jobs) => {
          // Without this, a worker that finds a backlog waits one polling interval between jobs.
          boss.notifyWorker(workerId);
          for (const job of jobs) {
            await runJob(definition, services, job);
          }
        });
      }
    },

    close: () => boss.stop(),
  };
}

import {calculatePopularity} from '@viewing-notes/domain/notes/popularity';
import {type NotNull, sql} from 'kysely';
import {DateTime} from 'luxon';
import type {Database} from '../../database/connection.ts';
import type {JobDefinition} from '../../jobs/job-queue.ts';

const BATCH_SIZE = 500;
const MAX_RELATIVE_DRIFT = 0.01;

/** Counter writes recompute a note's popularity. Without this job, a note that gets none would never decay. */
export const DECAY_POPULARITY_JOB: JobDefinition = {
  name: 'decay-popularity',
  cron: '0 * * * *',
  queueOptions: {expireInSeconds: 1800},
  async run({database}, {signal}) {
    let lastNoteId: string | undefined;
    do {
      lastNoteId = await decayBatch(database, lastNoteId);
    } while (lastNoteId !== undefined && !signal.aborted);
  },
};

/** Resolves with the last ID of the batch, or with undefined when no note follows `previousNoteId`. */
async function decayBatch(database: Database, previousNoteId: string | undefined): Promise<string | undefined> {
  const scoredNotes = database
    .selectFrom('notes')
    .select(['id', 'likeCount', 'commentCount', 'saveCount', 'publishedAt', 'popularity'])
    .where('popularity', '>', 0)
    .$narrowType<{publishedAt: NotNull}>()
    .orderBy('id')
    .limit(BATCH_SIZE);
  const notes = await (previousNoteId ? scoredNotes.where('id', '>', previousNoteId) : scoredNotes).execute();

  const now = DateTime.utc();
  const driftedNoteIds = notes
    .filter((note) => {
      const popularity = calculatePopularity(note, DateTime.fromJSDate(note.publishedAt, {zone: 'utc'}), now);
      return Math.abs(note.popularity - popularity) > MAX_RELATIVE_DRIFT * popularity;
    })
    .map((note) => note.id);
  if (driftedNoteIds.length > 0) {
    await recomputePopularity(database, driftedNoteIds);
  }
  return notes.at(-1)?.id;
}

/** Uses each row's current counters. Locked notes are left to the next run, so that the job never waits for a lock. */
async function recomputePopularity(database: Database, noteIds: string[]): Promise<void> {
  await database
    .updateTable('notes')
    .set({popularity: sql`calculate_popularity(like_count, comment_count, save_count, published_at, now())`})
    .where('id', 'in', ({selectFrom}) =>
      selectFrom('notes')
        .select('id')
        .where('id', '=', sql<string>`any(${noteIds})`)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .execute();
}

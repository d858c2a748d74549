import {calculatePopularity} from '@viewing-notes/domain/notes/popularity';
import * as fc from 'fast-check';
import {DateTime} from 'luxon';
import {beforeEach, expect, test} from 'vitest';
import {DECAY_POPULARITY_JOB} from '../../src/modules/feed/popularity-job.ts';
import {useTestServer} from '../support/use-test-server.ts';

const {server, owner, reader} = useTestServer();
let note;

beforeEach(async () => {
  note = await owner.createPublicNote();
  await server.runSql(`UPDATE notes SET published_at = now() - interval '336 hours'`);
});

async function getPopularity() {
  return (await owner.getNote(note.id)).popularity;
}

test('counts a repeated like once', async () => {
  await reader.likeNote(note.id);

  expect(await reader.likeNote(note.id)).toEqual({isLiked: true, likeCount: 1, saveCount: 0, commentCount: 0});
});

test('never counts below zero after a repeated unlike', async () => {
  await reader.likeNote(note.id);
  await reader.unlikeNote(note.id);

  expect(await reader.unlikeNote(note.id)).toMatchObject({isLiked: false, likeCount: 0});
});

test('recomputes popularity with each like, comment and save', async () => {
  await reader.likeNote(note.id);
  expect(await getPopularity()).toBeCloseTo(0.5);

  await reader.postComment(note.id, '請問');
  expect(await getPopularity()).toBeCloseTo(1.5);

  await reader.saveNote(note.id);
  expect(await getPopularity()).toBeCloseTo(2);
});

test.for([
  {storedPopularity: 0.51, expectedPopularity: 0.5},
  {storedPopularity: 0.504, expectedPopularity: 0.504},
])('the decay job turns $storedPopularity into $expectedPopularity', async ({storedPopularity, expectedPopularity}) => {
  await reader.likeNote(note.id);
  await server.runSql('UPDATE notes SET popularity = $1', [storedPopularity]);

  await server.runJob(DECAY_POPULARITY_JOB);

  expect(await getPopularity()).toBeCloseTo(expectedPopularity, 3);
});

test('schedules the decay job hourly', async () => {
  expect(await server.runSql('SELECT cron FROM pgboss.schedule WHERE name = $1', [DECAY_POPULARITY_JOB.name])).toEqual([
    {cron: '0 * * * *'},
  ]);
});

test("the triggers' formula equals calculatePopularity", async () => {
  const now = DateTime.utc(2027, 1, 1);
  const count = fc.nat(1_000_000);
  const property = fc.property(
    fc.record({likeCount: count, commentCount: count, saveCount: count}),
    fc.integer({min: -3600, max: 300_000_000}),
    async (counts, ageSeconds) => {
      const publishedAt = now.minus({seconds: ageSeconds});
      const parameters = [counts.likeCount, counts.commentCount, counts.saveCount, publishedAt.toISO(), now.toISO()];

      const [{popularity}] = await server.runSql(
        'SELECT calculate_popularity($1, $2, $3, $4, $5) AS popularity',
        parameters,
      );

      expect(popularity).toBeCloseTo(calculatePopularity(counts, publishedAt, now), 6);
    },
  );
  await fc.assert(property, {seed: 1});
});

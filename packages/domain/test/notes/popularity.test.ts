import {DateTime} from 'luxon';
import {expect, test} from 'vitest';
import {calculatePopularity} from '../../src/notes/popularity.ts';

const NOW = DateTime.utc(2027, 1, 1);
const COUNTS = {likeCount: 5, commentCount: 3, saveCount: 1};

test.for([
  [0, 12],
  [7, 8],
  [14, 6],
  [-14, 12],
])('scores a note that was published %i days ago as %i', ([days, expectedPopularity]) => {
  expect(calculatePopularity(COUNTS, NOW.minus({days}), NOW)).toBe(expectedPopularity);
});

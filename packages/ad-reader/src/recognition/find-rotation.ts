import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import type {TextRegion} from '../text-region.ts';
import type {RecognizedCharacter} from './decode-frames.ts';
import type {RecognizeRegion} from './text-recognizer.ts';

const PROBE_COUNT = 4;
const MAX_PROBE_ASPECT_RATIO = 6;
const MIN_CONFIDENT_PROBABILITY = 0.9;

/** Counts Chinese characters only, because many digits and letters are also valid upside down. */
export function countConfidentCharacters(characters: RecognizedCharacter[]): number {
  return characters.filter(
    ({text, probability}) => probability > MIN_CONFIDENT_PROBABILITY && /\p{Script=Han}/u.test(text),
  ).length;
}

/** Returns the same rectangle with the reading direction that `quarterTurnCount` clockwise turns make horizontal. */
function turnRegion(region: TextRegion, quarterTurnCount: number): TextRegion {
  const size = quarterTurnCount % 2 === 1 ? {width: region.height, height: region.width} : {};
  return {...region, ...size, angle: region.angle - (quarterTurnCount * Math.PI) / 2};
}

/** Reads the longest lines in all four directions, and returns the clockwise degrees that make the image upright. */
export async function findRotation(recognizeRegion: RecognizeRegion, regions: TextRegion[]): Promise<number> {
  const results: {degrees: number; score: number}[] = [];
  for (const quarterTurnCount of [0, 1, 2, 3]) {
    const lines = regions
      .map((region) => turnRegion(region, quarterTurnCount))
      .filter(({width, height}) => width > height);
    const readings: RecognizedCharacter[][] = [];
    for (const line of sortBy(lines, 'width').slice(-PROBE_COUNT)) {
      readings.push(
        await recognizeRegion({...line, width: Math.min(line.width, MAX_PROBE_ASPECT_RATIO * line.height)}),
      );
    }
    results.push({degrees: 90 * quarterTurnCount, score: sumBy(readings, countConfidentCharacters)});
  }
  return maxBy(results, 'score')!.degrees;
}

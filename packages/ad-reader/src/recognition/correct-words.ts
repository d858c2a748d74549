import {normalizeRegionName} from '@viewing-notes/domain/geography/districts';
import sortBy from 'lodash/sortBy.js';
import type {Candidate, RecognizedCharacter} from './decode-frames.ts';

/** Of two plausible words, neither is chosen unless it is this many times more probable than the other. */
const MIN_PROBABILITY_RATIO = 3;
const MAX_WORD_LENGTH = 7;

/** Returns every plausible reading of the last characters of `characters` that is in `words`, most probable first. */
function findWordsAtEnd(
  characters: RecognizedCharacter[],
  words: ReadonlySet<string>,
  minProbability: number,
): Candidate[] {
  const matches: Candidate[] = [];
  let readings: Candidate[] = [{text: '', probability: 1}];
  for (const {candidates} of characters.slice(-MAX_WORD_LENGTH).toReversed()) {
    readings = readings
      .flatMap((suffix) =>
        candidates.map(({text, probability}) => ({
          text: text + suffix.text,
          probability: probability * suffix.probability,
        })),
      )
      .filter(({probability}) => probability >= minProbability);
    matches.push(...readings.filter(({text}) => words.has(normalizeRegionName(text))));
  }
  const longestMatches = matches.filter(
    (match) => !matches.some((other) => other !== match && other.text.endsWith(match.text)),
  );
  return sortBy(longestMatches, ({probability}) => -probability);
}

/** Replaces uncertain characters where another reading of at least `minProbability` spells one of `words`. */
export function correctWords(
  line: RecognizedCharacter[],
  words: ReadonlySet<string>,
  minProbability: number,
): RecognizedCharacter[] {
  if (line.every(({probability}) => probability > 1 - minProbability)) {
    return line;
  }
  const correctedLine = [...line];
  for (let endIndex = 1; endIndex <= line.length; endIndex++) {
    const [best, ...others] = findWordsAtEnd(line.slice(0, endIndex), words, minProbability);
    if (!best) {
      continue;
    }
    const runnerUp = others.find(({text}) => normalizeRegionName(text) !== normalizeRegionName(best.text));
    if (best.probability >= MIN_PROBABILITY_RATIO * (runnerUp?.probability ?? 0)) {
      [...best.text].forEach((text, offset) => {
        const index = endIndex - best.text.length + offset;
        correctedLine[index] = {...line[index]!, text, probability: 1};
      });
    }
  }
  return correctedLine;
}

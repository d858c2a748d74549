import {CITIES, normalizeRegionName} from '@viewing-notes/domain/geography/districts';
import type {RoadNames} from '@viewing-notes/domain/listing/extract-listing';
import difference from 'lodash/difference.js';
import sortBy from 'lodash/sortBy.js';
import {findMatches, joinCharacters, type Candidate, type RecognizedCharacter} from '../recognition/decode-frames.ts';

// A name replaces what was read only if the recognizer itself gives it this probability.
const MIN_REGION_PROBABILITY = 0.01;
const MIN_ROAD_PROBABILITY = 0.001;

/** Of two plausible names, neither is chosen unless it is this many times more probable than the other. */
const MIN_PROBABILITY_RATIO = 3;
/** Two-character names, such as 東區, are one misread character away from ordinary words. */
const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 7;
/** A road that no list confirms is kept only if each of its characters is more likely right than wrong. */
const MIN_UNCONFIRMED_PROBABILITY = 0.5;
const ROAD_PATTERN = /(?<=[區鄉鎮市][ -]{0,3})(?:(?![區鄉鎮市])\p{Script=Han}){1,6}?(?:路|街|大道)/gu;

const REGION_NAMES = new Set(
  CITIES.flatMap((city) => [city.name, ...city.districts.flatMap(({name}) => [name, city.name + name])]),
);

/** Returns every plausible reading of the last characters of `characters` that is in `names`, most probable first. */
function findNamesAtEnd(
  characters: RecognizedCharacter[],
  names: ReadonlySet<string>,
  minProbability: number,
): Candidate[] {
  const matches: Candidate[] = [];
  let readings: Candidate[] = [{text: '', probability: 1}];
  for (const {candidates} of characters.slice(-MAX_NAME_LENGTH).toReversed()) {
    readings = readings
      .flatMap((suffix) =>
        candidates.map(({text, probability}) => ({
          text: text + suffix.text,
          probability: probability * suffix.probability,
        })),
      )
      .filter(({probability}) => probability >= minProbability);
    matches.push(
      ...readings.filter(({text}) => text.length >= MIN_NAME_LENGTH && names.has(normalizeRegionName(text))),
    );
  }
  const longestMatches = matches.filter(
    (match) => !matches.some((other) => other !== match && other.text.endsWith(match.text)),
  );
  return sortBy(longestMatches, ({probability}) => -probability);
}

function correctNames(
  line: RecognizedCharacter[],
  names: ReadonlySet<string>,
  minProbability: number,
): RecognizedCharacter[] {
  const correctedLine = [...line];
  for (let endIndex = MIN_NAME_LENGTH; endIndex <= line.length; endIndex++) {
    const [best, ...others] = findNamesAtEnd(line.slice(0, endIndex), names, minProbability);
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

function removeUncertainRoads(line: RecognizedCharacter[]): RecognizedCharacter[] {
  const uncertainRoads = findMatches(line, ROAD_PATTERN).filter((road) =>
    road.some(({probability}) => probability < MIN_UNCONFIRMED_PROBABILITY),
  );
  return difference(line, ...uncertainRoads);
}

/**
 * Replaces uncertain characters where another plausible reading spells a city, a district, or a road of a district
 * that `lines` mention. It never inserts a character or uses one that the recognizer did not propose.
 */
export function correctAddresses(lines: RecognizedCharacter[][], roadNames: RoadNames): RecognizedCharacter[][] {
  const linesWithRegions = lines.map((line) => correctNames(line, REGION_NAMES, MIN_REGION_PROBABILITY));
  const pageText = normalizeRegionName(linesWithRegions.map(joinCharacters).join('\n'));
  const localRoads = new Set(
    CITIES.flatMap((city) =>
      city.districts
        .filter(({name}) => pageText.includes(name))
        .flatMap(({name}) => [...(roadNames.get(city.name + name) ?? [])]),
    ),
  );
  return linesWithRegions.map((line) => removeUncertainRoads(correctNames(line, localRoads, MIN_ROAD_PROBABILITY)));
}

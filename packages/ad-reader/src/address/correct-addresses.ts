import {CITIES, normalizeRegionName} from '@viewing-notes/domain/geography/districts';
import type {RoadNames} from '@viewing-notes/domain/listing/extract-listing';
import difference from 'lodash/difference.js';
import {correctWords} from '../recognition/correct-words.ts';
import {findMatches, joinCharacters, type RecognizedCharacter} from '../recognition/decode-frames.ts';

// A name replaces what was read only if the recognizer itself gives it this probability.
const MIN_REGION_PROBABILITY = 0.01;
const MIN_ROAD_PROBABILITY = 0.001;

/** Two-character names, such as 東區, are one misread character away from ordinary words. */
const MIN_NAME_LENGTH = 3;
/** A road that no list confirms is kept only if each of its characters is more likely right than wrong. */
const MIN_UNCONFIRMED_PROBABILITY = 0.5;
const ROAD_PATTERN = /(?<=[區鄉鎮市][ -]{0,3})(?:(?![區鄉鎮市])\p{Script=Han}){1,6}?(?:路|街|大道)/gu;

const REGION_NAMES = new Set(
  CITIES.flatMap((city) => [city.name, ...city.districts.flatMap(({name}) => [name, city.name + name])]).filter(
    isDistinctiveName,
  ),
);

function isDistinctiveName(name: string): boolean {
  return name.length >= MIN_NAME_LENGTH;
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
  const linesWithRegions = lines.map((line) => correctWords(line, REGION_NAMES, MIN_REGION_PROBABILITY));
  const pageText = normalizeRegionName(linesWithRegions.map(joinCharacters).join('\n'));
  const localRoads = new Set(
    CITIES.flatMap((city) =>
      city.districts
        .filter(({name}) => pageText.includes(name))
        .flatMap(({name}) => [...(roadNames.get(city.name + name) ?? [])]),
    ).filter(isDistinctiveName),
  );
  return linesWithRegions.map((line) => removeUncertainRoads(correctWords(line, localRoads, MIN_ROAD_PROBABILITY)));
}

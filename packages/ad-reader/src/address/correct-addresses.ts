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
/** Ads shorten 民生東路 to 民生路, and the recognizer seldom loses these simple characters. */
const OMITTABLE_CHARACTER_PATTERN = /[東西南北中一二三四五六七八九十]/;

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

function lacksOneCharacter(road: string, listedRoad: string): boolean {
  return (
    listedRoad.length === road.length + 1 &&
    [...listedRoad].some(
      (character) => !OMITTABLE_CHARACTER_PATTERN.test(character) && listedRoad.replace(character, '') === road,
    )
  );
}

/** The recognizer can skip a dense character, which turns 崇實路 into 實路 with no sign of uncertainty. */
function removeIncompleteRoads(
  line: RecognizedCharacter[],
  districtNames: string[],
  localRoads: string[],
): RecognizedCharacter[] {
  const roadPattern = new RegExp(
    `(?<=^|(?:${districtNames.join('|')})[ -]{0,3})\\p{Script=Han}{1,5}?(?:路|街|大道)`,
    'gu',
  );
  const incompleteRoads = findMatches(line, roadPattern).filter((characters) => {
    const road = normalizeRegionName(joinCharacters(characters));
    return (
      !localRoads.some((listedRoad) => listedRoad.startsWith(road)) &&
      localRoads.some((listedRoad) => lacksOneCharacter(road, listedRoad))
    );
  });
  return difference(line, ...incompleteRoads);
}

/**
 * Replaces uncertain characters where another plausible reading spells a city, a district, or a road of a district
 * that `lines` mention. It never inserts a character or uses one that the recognizer did not propose.
 */
export function correctAddresses(lines: RecognizedCharacter[][], roadNames: RoadNames): RecognizedCharacter[][] {
  const linesWithRegions = lines.map((line) => correctWords(line, REGION_NAMES, MIN_REGION_PROBABILITY));
  const pageText = normalizeRegionName(linesWithRegions.map(joinCharacters).join('\n'));
  const districts = CITIES.flatMap((city) =>
    city.districts
      .filter(({name}) => pageText.includes(name))
      .map(({name}) => ({name, roads: [...(roadNames.get(city.name + name) ?? [])]})),
  );
  const districtNames = districts.map(({name}) => name);
  const localRoads = districts.flatMap(({roads}) => roads);
  const distinctiveRoads = new Set(localRoads.filter(isDistinctiveName));
  return linesWithRegions
    .map((line) => removeUncertainRoads(correctWords(line, distinctiveRoads, MIN_ROAD_PROBABILITY)))
    .map((line) => removeIncompleteRoads(line, districtNames, localRoads));
}

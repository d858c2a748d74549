// Ads set the unit of a price at as little as a sixth of the size of its digits. At the digits' scale the recognizer
// drops it or reads a comma, which turns a sale at 3,399萬 into a rent of 3,399.
import dropWhile from 'lodash/dropWhile.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import {joinCharacters, type RecognizedCharacter} from '../recognition/decode-frames.ts';
import type {RecognizedLine, RecognizeRegion} from '../recognition/text-recognizer.ts';
import {containsCenter, moveRegion, type TextRegion} from '../text-region.ts';

/** Where nothing else was read, it is evidence enough that a unit is the most probable of several thousand classes. */
const MIN_ADDED_UNIT_PROBABILITY = 0.05;
const MIN_REPLACING_UNIT_PROBABILITY = 0.7;
const CERTAIN_PROBABILITY = 0.95;

const FINAL_NUMBER_PATTERN = /\d[\d,.]+\d(?=\D*$)/;
/** The end of the last digit can be read as a character before the unit. */
const UNIT_PATTERN = /(?<=^.{0,2})(?:(?:萬元?|[億元坪])(?: ?\/ ?[月坪])?|\/月)/;

/** Where a unit can be, relative to the height of the number's region and measured from its center line. */
const UNIT_BANDS = [
  {offsetY: 0.14, height: 0.62},
  {offsetY: 0.2, height: 0.42},
  {offsetY: 0.18, height: 0.26},
  {offsetY: 0.29, height: 0.26},
];
const UNIT_BAND_ASPECT_RATIO = 3;
/** From the center of the last digit to the start of a band, relative to the height of the number's region. */
const HALF_DIGIT_WIDTH = 0.22;

function listUnitRegions(numberRegion: TextRegion, lastDigit: RecognizedCharacter): TextRegion[] {
  const startX = lastDigit.offsetX + HALF_DIGIT_WIDTH * numberRegion.height;
  return UNIT_BANDS.map((band) => {
    const height = band.height * numberRegion.height;
    const width = UNIT_BAND_ASPECT_RATIO * height;
    return {...moveRegion(numberRegion, startX + width / 2, band.offsetY * numberRegion.height), width, height};
  });
}

function findUnit(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  const match = UNIT_PATTERN.exec(joinCharacters(characters));
  return match ? characters.slice(match.index, match.index + match[0].length) : [];
}

/** Tells whether the text after a number was large enough to be read at the number's own scale. */
function isLegibleSuffix(suffix: RecognizedCharacter[]): boolean {
  // A lone 元 can be the rest of 萬元.
  const startsWithWord = /^ ?(?!元(?! ?\/))[\p{Script=Han}/FK]/u.test(joinCharacters(suffix));
  return startsWithWord && suffix.slice(0, 4).every(({probability}) => probability > CERTAIN_PROBABILITY);
}

function hasUnitInside({region, characters}: RecognizedLine, unitRegion: TextRegion): boolean {
  const [firstCharacter] = findUnit(characters);
  return firstCharacter !== undefined && containsCenter(unitRegion, moveRegion(region, firstCharacter.offsetX, 0));
}

/** Magnifies the area after the last number of `line`, and appends the unit there unless another line holds it. */
export async function readSmallUnit(
  recognizeRegion: RecognizeRegion,
  line: RecognizedLine,
  otherLines: RecognizedLine[],
): Promise<RecognizedLine> {
  const match = FINAL_NUMBER_PATTERN.exec(joinCharacters(line.characters));
  if (!match) {
    return line;
  }
  const characters = line.characters.slice(0, match.index + match[0].length);
  const suffix = line.characters.slice(characters.length);
  if (isLegibleSuffix(suffix)) {
    return line;
  }
  const unitRegions = listUnitRegions(line.region, characters.at(-1)!);
  if (otherLines.some((otherLine) => hasUnitInside(otherLine, unitRegions[0]!))) {
    return {...line, characters};
  }
  const units: RecognizedCharacter[][] = [];
  for (const unitRegion of unitRegions) {
    units.push(findUnit(await recognizeRegion(unitRegion)));
  }
  // The sum prefers 萬元 to a band in which only its 元 was legible.
  const unit = maxBy(units, (candidate) => sumBy(candidate, 'probability'))!;
  const suffixText = joinCharacters(suffix).trim();
  const minProbability = /\p{Script=Han}/u.test(suffixText)
    ? MIN_REPLACING_UNIT_PROBABILITY
    : MIN_ADDED_UNIT_PROBABILITY;
  if ((unit[0]?.probability ?? 0) < minProbability || suffixText.startsWith(joinCharacters(unit))) {
    return line;
  }
  const remark = dropWhile(suffix, ({text}) => text !== '(');
  return {...line, characters: [...characters, ...unit, ...remark]};
}

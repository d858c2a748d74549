import difference from 'lodash/difference.js';
import inRange from 'lodash/inRange.js';
import type {TextRegion} from '../text-region.ts';
import {createSpace, findMatches, type RecognizedCharacter} from './decode-frames.ts';

const FULL_WIDTH_PITCH_RANGE = {min: 0.69, max: 1.15};
/** A letter that resembles a digit, inside a number or before its unit. */
const DIGIT_LOOKALIKE_PATTERN = /(?<![A-Za-z])[IOSZbglosz](?=[\dF樓坪萬房]|[,.]\d)|(?<=\d)B(?=[\dF樓坪萬])/g;
const MIN_DIGIT_PROBABILITY = 0.01;
/** Tiny digits can be read as ², which text normalization turns into 2. */
const NUMBER_PATTERN = /[²,]*\d[\d,.²]*/g;
const MIN_RELIABLE_PROBABILITY = 0.6;

/** Returns the mean distance between the glyphs of `characters`, relative to the height of their region. */
function calculatePitch(characters: RecognizedCharacter[], region: TextRegion): number {
  const glyphs = characters.filter(({text}) => text !== ' ');
  return (glyphs.at(-1)!.offsetX - glyphs[0]!.offsetX) / (glyphs.length - 1) / region.height;
}

/** Full-width digits stand so far apart that the recognizer finds spaces between them. */
function joinFullWidthDigits(characters: RecognizedCharacter[], region: TextRegion): RecognizedCharacter[] {
  const fullWidthCharacters = findMatches(characters, /\d[\d,. ]*\d/g)
    .filter((digits) => inRange(calculatePitch(digits, region), FULL_WIDTH_PITCH_RANGE.min, FULL_WIDTH_PITCH_RANGE.max))
    .flat();
  return characters.filter((character) => character.text !== ' ' || !fullWidthCharacters.includes(character));
}

/** The recognizer misses the space between a name that ends in a digit and a floor, as in A2 12F. */
function separateNameFromFloor(characters: RecognizedCharacter[], region: TextRegion): RecognizedCharacter[] {
  const floorStarts = findMatches(characters, /(?<=[A-Za-z])\d{2,}(?=[F樓])/g).map((digits) =>
    digits
      .slice(1)
      .find((digit, index) => calculatePitch([digits[index]!, digit], region) >= FULL_WIDTH_PITCH_RANGE.min),
  );
  return characters.flatMap((character) =>
    floorStarts.includes(character) ? [createSpace(character.offsetX), character] : [character],
  );
}

function replaceDigitLookalikes(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  const lookalikes = findMatches(characters, DIGIT_LOOKALIKE_PATTERN).flat();
  return characters.map((character) => {
    const digit = character.candidates.find(
      ({text, probability}) => /\d/.test(text) && probability >= MIN_DIGIT_PROBABILITY,
    );
    return digit && lookalikes.includes(character)
      ? {...character, text: digit.text, probability: character.probability + digit.probability}
      : character;
  });
}

export function correctDigits(characters: RecognizedCharacter[], region: TextRegion): RecognizedCharacter[] {
  return separateNameFromFloor(joinFullWidthDigits(replaceDigitLookalikes(characters), region), region);
}

/** Removes each number that has a doubtful digit, because a wrong value is worse than an empty field. */
export function removeUncertainNumbers(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  const uncertainNumbers = findMatches(characters, NUMBER_PATTERN).filter((digits) =>
    digits.some(({text, probability}) => probability < MIN_RELIABLE_PROBABILITY && !',.'.includes(text)),
  );
  return difference(characters, ...uncertainNumbers);
}

// Beside smaller text, the detector can mark only a part of a large number: 388 of 1,388.
import {joinCharacters, type RecognizedCharacter} from '../recognition/decode-frames.ts';
import type {RecognizedLine, RecognizeRegion} from '../recognition/text-recognizer.ts';
import {sliceRegion} from '../text-region.ts';

const WHOLE_NUMBER_PATTERN = /(?<![\d,.])(?:\d{1,3}(?:,\d{3})+|\d{1,6}(?:\.\d{1,3})?)(?!\d)/g;
const MIN_DIGIT_PROBABILITY = 0.9;

// Relative to the height of the line's region.
const SEARCH_DISTANCE = 1.6;
const MAX_DIGIT_PITCH = 0.85;
const END_MARGIN = 0.5;

function isCredibleNumber(characters: RecognizedCharacter[], regionHeight: number): boolean {
  return characters.every(({text, probability, offsetX}, index) => {
    const pitch = offsetX - (characters[index - 1]?.offsetX ?? offsetX);
    return pitch <= MAX_DIGIT_PITCH * regionHeight && (probability >= MIN_DIGIT_PROBABILITY || /\D/.test(text));
  });
}

/** Extends `line` over digits that continue a number at either of its ends. Returns `line` itself if there are none. */
export async function completeNumber(recognizeRegion: RecognizeRegion, line: RecognizedLine): Promise<RecognizedLine> {
  const text = joinCharacters(line.characters);
  const {width, height} = line.region;
  const searchStartX = -width / 2 - (/^.?\d(?!房)/.test(text) ? SEARCH_DISTANCE * height : 0);
  const searchEndX = width / 2 + (/\d[^\p{Script=Han}]?$/u.test(text) ? SEARCH_DISTANCE * height : 0);
  if (searchEndX - searchStartX === width) {
    return line;
  }

  const characters = await recognizeRegion(sliceRegion(line.region, searchStartX, searchEndX));
  const digitOffsets = [...joinCharacters(characters).matchAll(WHOLE_NUMBER_PATTERN)]
    .map((match) => characters.slice(match.index, match.index + match[0].length))
    .filter((digits) => isCredibleNumber(digits, height))
    .map((digits) => digits.map(({offsetX}) => offsetX + (searchStartX + searchEndX) / 2))
    .filter((offsets) => offsets.some((offsetX) => Math.abs(offsetX) < width / 2))
    .flat();
  if (digitOffsets.every((offsetX) => Math.abs(offsetX) < width / 2 - (END_MARGIN * height) / 2)) {
    return line;
  }
  const startX = Math.min(-width / 2, digitOffsets[0]! - END_MARGIN * height);
  const endX = Math.max(width / 2, digitOffsets.at(-1)! + END_MARGIN * height);
  const region = sliceRegion(line.region, startX, endX);
  return {region, characters: await recognizeRegion(region)};
}

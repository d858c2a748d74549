import type {TextRegion} from '../text-region.ts';
import {findMatches, type RecognizedCharacter} from './decode-frames.ts';

/** A part of a line, as offsets from the center of its region. */
export interface Span {
  startX: number;
  endX: number;
}

/** A number that can be a price, area, floor or age: not a room count, a lane, a duration or a part of a link. */
const NUMBER_PATTERN = /(?<![a-z][./]|\d)(?!\d{1,3} ?[房廳衛巷分小人個公])\d[\d,.]*/g;
/** Condensing can erase every digit of a number, and leave only its comma, currency sign or unit. */
const ERASED_NUMBER_PATTERN = /^[,，]|\$(?! ?\d)|(?<![\p{L}\d]|\d )[F坪萬元](?!\p{L})/gu;
const TOPONYM_PATTERN = /.{1,3}[區鄉鎮市路街道段]/g;
const MIN_CERTAIN_PROBABILITY = 0.85;

/** Returns the disjoint spans of a line that hold a number or an uncertain district or road, in reading order. */
export function findFieldSpans(characters: RecognizedCharacter[], {width}: TextRegion): Span[] {
  const uncertainToponyms = findMatches(characters, TOPONYM_PATTERN).filter((toponym) =>
    toponym.some(({probability}) => probability < MIN_CERTAIN_PROBABILITY),
  );
  const numbers = [NUMBER_PATTERN, ERASED_NUMBER_PATTERN].flatMap((pattern) => findMatches(characters, pattern));
  const fieldCharacters = new Set([...numbers, ...uncertainToponyms].flat());
  // Glyph positions are too coarse to cut beside a narrow glyph.
  const allowsCut = (glyph: RecognizedCharacter): boolean => !fieldCharacters.has(glyph) && !/[!-~]/.test(glyph.text);
  const glyphs = characters.filter(({text}) => text !== ' ');
  const spans: Span[] = [];
  let startX = -width / 2;
  let hasField = false;
  for (const [index, glyph] of glyphs.entries()) {
    const next = glyphs[index + 1];
    hasField ||= fieldCharacters.has(glyph);
    if (next && !(allowsCut(glyph) && allowsCut(next))) {
      continue;
    }
    const endX = next ? (glyph.offsetX + next.offsetX) / 2 : width / 2;
    if (hasField) {
      spans.push({startX, endX});
    }
    startX = endX;
    hasField = false;
  }
  return spans;
}

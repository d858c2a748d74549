import type {RecognizedCharacter} from './decode-frames.ts';
import type {Span} from './find-field-spans.ts';

const MIN_CERTAIN_PROBABILITY = 0.9;
const CHINESE_CHARACTER = /\p{Script=Han}/u;
/** Two readings of one glyph are at most this far apart, relative to the line's height. */
const MAX_GLYPH_DISTANCE = 0.35;

/**
 * Replaces the characters of `span` with `spanCharacters`. The first glyph of a span is reread without the start of its
 * word, which turns the 區 of a district into 樞, so a Chinese character that was certain there stays.
 */
export function replaceSpan(
  characters: RecognizedCharacter[],
  span: Span,
  spanCharacters: RecognizedCharacter[],
  lineHeight: number,
): RecognizedCharacter[] {
  const before = characters.filter(({offsetX}) => offsetX <= span.startX);
  const after = characters.filter(({offsetX}) => offsetX >= span.endX);
  const original = characters[before.length];
  const [reread, ...remainder] = spanCharacters;
  const isOriginalKept =
    before.length > 0 &&
    original !== undefined &&
    reread !== undefined &&
    original.probability >= MIN_CERTAIN_PROBABILITY &&
    [original, reread].every(({text}) => CHINESE_CHARACTER.test(text)) &&
    Math.abs(original.offsetX - reread.offsetX) <= MAX_GLYPH_DISTANCE * lineHeight;
  return [...before, ...(isOriginalKept ? [original, ...remainder] : spanCharacters), ...after];
}

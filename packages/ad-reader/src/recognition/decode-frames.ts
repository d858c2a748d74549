import {BLANK_CLASS_INDEX} from './output-layer.ts';

export interface Candidate {
  text: string;
  probability: number;
}

export interface RecognizedCharacter extends Candidate {
  /** The plausible readings, most probable first. */
  candidates: Candidate[];
  /** From the center of the line's region to the center of the glyph, in image pixels. */
  offsetX: number;
}

const MIN_CANDIDATE_PROBABILITY = 0.002;
const MAX_CANDIDATE_COUNT = 8;
const CHINESE_CHARACTER = /\p{Script=Han}/u;

/** Returns the readings of a frame, given that it is not blank. */
function listCandidates(frame: Float32Array, classTexts: string[]): Candidate[] {
  const nonBlankProbability = 1 - frame[BLANK_CLASS_INDEX]!;
  const candidates: Candidate[] = [];
  for (let classIndex = BLANK_CLASS_INDEX + 1; classIndex < frame.length; classIndex++) {
    if (frame[classIndex]! >= MIN_CANDIDATE_PROBABILITY) {
      candidates.push({text: classTexts[classIndex]!, probability: frame[classIndex]! / nonBlankProbability});
    }
  }
  return candidates.sort((left, right) => right.probability - left.probability).slice(0, MAX_CANDIDATE_COUNT);
}

/** A Chinese character is about four frames wide, so adjacent frames never hold two of them. */
function isSameGlyph(left: Candidate, right: Candidate): boolean {
  return left.text === right.text || (CHINESE_CHARACTER.test(left.text) && CHINESE_CHARACTER.test(right.text));
}

/**
 * Greedy CTC decoding of one row of class probabilities for each frame. A frame counts as a character when all
 * characters together outweigh the blank, so that a glyph with several similar readings is not dropped.
 */
export function decodeFrames(
  probabilities: Float32Array,
  classTexts: string[],
  regionWidth: number,
): RecognizedCharacter[] {
  const characters: RecognizedCharacter[] = [];
  const frameCount = probabilities.length / classTexts.length;
  let isAfterBlank = true;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const frame = probabilities.subarray(frameIndex * classTexts.length, (frameIndex + 1) * classTexts.length);
    const candidates = frame[BLANK_CLASS_INDEX]! < 0.5 ? listCandidates(frame, classTexts) : [];
    const [best] = candidates;
    const previous = isAfterBlank ? undefined : characters.at(-1);
    isAfterBlank = !best;
    if (!best) {
      continue;
    }
    const character = {...best, candidates, offsetX: ((frameIndex + 0.5) / frameCount - 0.5) * regionWidth};
    if (!previous || !isSameGlyph(previous, best)) {
      characters.push(character);
    } else if (best.probability > previous.probability) {
      characters[characters.length - 1] = character;
    }
  }
  return characters;
}

export function joinCharacters(characters: Candidate[]): string {
  return characters.map(({text}) => text).join('');
}

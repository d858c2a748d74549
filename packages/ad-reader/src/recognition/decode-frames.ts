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

const MIN_CANDIDATE_PROBABILITY = 0.001;
const MAX_CANDIDATE_COUNT = 8;
const MIN_SPACE_PROBABILITY = 0.5;
const SPACE: Candidate = {text: ' ', probability: 1};
const CHINESE_CHARACTER = /\p{Script=Han}/u;

export function createSpace(offsetX: number): RecognizedCharacter {
  return {...SPACE, candidates: [SPACE], offsetX};
}

/** Returns the readings of a frame, given that it holds a glyph, which has the probability `glyphProbability`. */
function listCandidates(frame: Float32Array, classTexts: string[], glyphProbability: number): Candidate[] {
  const candidates: Candidate[] = [];
  for (let classIndex = 0; classIndex < frame.length; classIndex++) {
    if (frame[classIndex]! >= MIN_CANDIDATE_PROBABILITY && classTexts[classIndex]!.trim() !== '') {
      candidates.push({text: classTexts[classIndex]!, probability: Math.min(1, frame[classIndex]! / glyphProbability)});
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
  const spaceClassIndex = classTexts.indexOf(' ');
  let isAfterGap = true;
  // A space has no center, so its probability is spread over the frames of the gap.
  let spaceProbability = 0;

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const frame = probabilities.subarray(frameIndex * classTexts.length, (frameIndex + 1) * classTexts.length);
    const glyphProbability = 1 - frame[BLANK_CLASS_INDEX]! - frame[spaceClassIndex]!;
    const candidates = glyphProbability > 0.5 ? listCandidates(frame, classTexts, glyphProbability) : [];
    const [best] = candidates;
    const previous = isAfterGap ? undefined : characters.at(-1);
    spaceProbability += frame[spaceClassIndex]!;
    isAfterGap = !best;
    if (!best) {
      continue;
    }
    const offsetX = ((frameIndex + 0.5) / frameCount - 0.5) * regionWidth;
    if (!previous || !isSameGlyph(previous, best)) {
      if (spaceProbability > MIN_SPACE_PROBABILITY && characters.length > 0) {
        characters.push(createSpace((characters.at(-1)!.offsetX + offsetX) / 2));
      }
      characters.push({...best, candidates, offsetX});
    } else if (best.probability > previous.probability) {
      characters[characters.length - 1] = {...best, candidates, offsetX};
    }
    spaceProbability = 0;
  }
  return characters;
}

export function joinCharacters(characters: Candidate[]): string {
  return characters.map(({text}) => text).join('');
}

/** Returns the characters of each match of the global `pattern`. Every class text is one UTF-16 code unit. */
export function findMatches(characters: RecognizedCharacter[], pattern: RegExp): RecognizedCharacter[][] {
  return [...joinCharacters(characters).matchAll(pattern)].map(({index, 0: text}) =>
    characters.slice(index, index + text.length),
  );
}

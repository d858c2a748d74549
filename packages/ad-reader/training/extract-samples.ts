import times from 'lodash/times.js';
import {createSession} from '../src/onnx/create-session.ts';
import {cropLine} from '../src/recognition/crop-line.ts';
import {BLANK_CLASS_INDEX, FEATURE_COUNT} from '../src/recognition/output-layer.ts';
import {buildRecognizerModel} from '../src/recognition/recognizer-model.ts';
import {alignLabels} from './align-labels.ts';
import {ASCII_CHARACTERS, CLASS_TEXTS} from './character-set.ts';
import {renderLine, type RenderedLine} from './render-line.ts';
import {createSeededRandom} from './seeded-random.ts';
import {readStockOutputLayer} from './stock-output-layer.ts';
import {generateAdLine, generateShuffledLines} from './training-text.ts';

/** The frozen recognizer's features for one frame, and the class that the output layer should give them. */
export interface Sample {
  features: Float32Array;
  classIndex: number;
}

/** The stock layer's probability of `classText` at a frame; the blank's text is empty. */
type GetStockProbability = (frameIndex: number, classText: string) => number;

const AD_LINES_PER_SHARD = 450;
/** Most frames are obviously blank, and only this share of those becomes samples. */
const OBVIOUS_BLANK_SHARE = 0.25;
const OBVIOUS_BLANK_PROBABILITY = 0.995;
const PROBABILITY_FLOOR = 1e-3;

/**
 * Returns the class text of each frame. The recognizer signals a character in one or two frames near its center, even
 * when the stock dictionary lacks it, so a label goes to the nearby frame that the stock layer finds least blank.
 */
function labelFrames(
  {labels, region}: RenderedLine,
  frameCount: number,
  getProbability: GetStockProbability,
): string[] | null {
  const scores = labels.map(({text, centerX}) => {
    const expectedIndex = ((centerX - region.centerX) / region.width + 0.5) * frameCount - 0.5;
    const isKnownToStockLayer = text === ' ' || ASCII_CHARACTERS.includes(text);
    return times(frameCount, (frameIndex) => {
      const nonBlankProbability = 1 - getProbability(frameIndex, '');
      const probability = isKnownToStockLayer
        ? getProbability(frameIndex, text) + 0.02 * nonBlankProbability * Number(text !== ' ')
        : nonBlankProbability;
      return Math.log(probability + PROBABILITY_FLOOR) - (frameIndex - expectedIndex) ** 2 / 2;
    });
  });
  const frameIndexes = alignLabels(scores);
  if (!frameIndexes) {
    return null;
  }
  return times(frameCount, (frameIndex) => {
    if (frameIndexes.includes(frameIndex)) {
      return labels[frameIndexes.indexOf(frameIndex)]!.text;
    }
    const adjacentLabels = labels.filter(
      (_label, labelIndex) => Math.abs(frameIndexes[labelIndex]! - frameIndex) === 1,
    );
    const isSecondFrame = adjacentLabels.length === 1 && getProbability(frameIndex, '') < 0.5;
    return isSecondFrame ? adjacentLabels[0]!.text : '';
  });
}

/** Renders every Chinese character and `AD_LINES_PER_SHARD` ad lines. The same seed gives the same samples. */
export async function extractSamples(seed: number): Promise<Sample[]> {
  const random = createSeededRandom(seed);
  const stockLayer = await readStockOutputLayer();
  const stockClassIndexes = new Map(stockLayer.classTexts.map((text, index) => [text, index]));
  const runRecognizer = await createSession(await buildRecognizerModel(stockLayer));
  const samples: Sample[] = [];

  for (const runs of [...times(AD_LINES_PER_SHARD, () => generateAdLine(random)), ...generateShuffledLines(random)]) {
    const line = await renderLine(runs, random);
    const hasNarrowCharacters = line.labels.some(({text}) => ASCII_CHARACTERS.includes(text));
    const widthScale = hasNarrowCharacters ? random.nextFloat(0.75, 1.2) : random.nextFloat(0.6, 1.05);
    const outputs = await runRecognizer({x: cropLine(line.image, line.region, widthScale)});
    const features = outputs.features!.data as Float32Array;
    const probabilities = outputs.probabilities!.data as Float32Array;
    const getProbability: GetStockProbability = (frameIndex, classText) =>
      probabilities[frameIndex * stockLayer.classTexts.length + stockClassIndexes.get(classText)!]!;

    labelFrames(line, features.length / FEATURE_COUNT, getProbability)?.forEach((classText, frameIndex) => {
      const classIndex = CLASS_TEXTS.indexOf(classText);
      const isObviousBlank =
        classIndex === BLANK_CLASS_INDEX && getProbability(frameIndex, '') > OBVIOUS_BLANK_PROBABILITY;
      if (random.nextBoolean(OBVIOUS_BLANK_SHARE) || !isObviousBlank) {
        samples.push({
          features: features.slice(frameIndex * FEATURE_COUNT, (frameIndex + 1) * FEATURE_COUNT),
          classIndex,
        });
      }
    });
  }
  return samples;
}

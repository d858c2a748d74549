// Softmax regression on frozen features. Each feature row ends with a constant 1, so the last parameter row is the bias.
import chunk from 'lodash/chunk.js';
import meanBy from 'lodash/meanBy.js';
import type {FloatTensor} from '../src/onnx/create-session.ts';
import {BLANK_CLASS_INDEX, FEATURE_COUNT, type OutputLayer} from '../src/recognition/output-layer.ts';
import {ASCII_CHARACTERS, CLASS_TEXTS} from './character-set.ts';
import type {Sample} from './extract-samples.ts';
import {createMatrixOperations, type MatrixOperations} from './matrix-operations.ts';
import type {SeededRandom} from './seeded-random.ts';
import {computeWhiteningMatrix} from './whitening.ts';

export interface FitOptions {
  epochCount: number;
  learningRate: number;
  random: SeededRandom;
  onEpochEnd(epochIndex: number, meanLoss: number): void;
}

const ROW_LENGTH = FEATURE_COUNT + 1;
const CLASS_COUNT = CLASS_TEXTS.length;
const PARAMETER_DIMS = [ROW_LENGTH, CLASS_COUNT];
const BATCH_SIZE = 1024;
const WHITENING_SAMPLE_COUNT = 50_000;
const ADAM = {firstMomentDecay: 0.9, secondMomentDecay: 0.999, epsilon: 0.01};

function stackFeatures(rows: Float32Array[]): FloatTensor {
  const data = new Float32Array(rows.length * ROW_LENGTH).fill(1);
  rows.forEach((features, rowIndex) => data.set(features, rowIndex * ROW_LENGTH));
  return {data, dims: [rows.length, ROW_LENGTH]};
}

/**
 * Starts the blank and ASCII classes from their stock parameters, and each other class from the stock class that
 * responds most to its mean features: usually the character itself, its Simplified form or a similar shape.
 */
async function initializeParameters(
  samples: Sample[],
  stockLayer: OutputLayer,
  operations: MatrixOperations,
): Promise<Float32Array> {
  const stockClassCount = stockLayer.classTexts.length;
  const stockParameters = {
    data: Float32Array.from([...stockLayer.weights, ...stockLayer.biases]),
    dims: [ROW_LENGTH, stockClassCount],
  };
  const samplesByClass = Map.groupBy(samples, ({classIndex}) => classIndex);
  const parameters = new Float32Array(ROW_LENGTH * CLASS_COUNT);

  async function findNearestStockClass(classSamples: Sample[]): Promise<number> {
    const meanFeatures = new Float32Array(FEATURE_COUNT).map((_zero, index) =>
      meanBy(classSamples, ({features}) => features[index]),
    );
    const {data: logits} = await operations.multiplyMatrices(stackFeatures([meanFeatures]), stockParameters);
    logits[BLANK_CLASS_INDEX] = -Infinity;
    return logits.indexOf(Math.max(...logits));
  }

  for (const [classIndex, text] of CLASS_TEXTS.entries()) {
    const stockIndex = ['', ' ', ...ASCII_CHARACTERS].includes(text)
      ? stockLayer.classTexts.indexOf(text)
      : await findNearestStockClass(samplesByClass.get(classIndex)!);
    for (let row = 0; row < ROW_LENGTH; row++) {
      parameters[row * CLASS_COUNT + classIndex] = stockParameters.data[row * stockClassCount + stockIndex]!;
    }
  }
  return parameters;
}

/** Returns a function that applies one Adam step to `values` in place. */
function createOptimizer(values: Float32Array): (gradient: Float32Array, learningRate: number) => void {
  const {firstMomentDecay, secondMomentDecay, epsilon} = ADAM;
  const firstMoments = new Float64Array(values.length);
  const secondMoments = new Float64Array(values.length);
  let stepCount = 0;
  return (gradient, learningRate) => {
    stepCount++;
    const secondMomentCorrection = 1 / (1 - secondMomentDecay ** stepCount);
    for (let index = 0; index < values.length; index++) {
      firstMoments[index]! += (1 - firstMomentDecay) * (gradient[index]! - firstMoments[index]!);
      secondMoments[index]! += (1 - secondMomentDecay) * (gradient[index]! ** 2 - secondMoments[index]!);
      const direction = firstMoments[index]! / (Math.sqrt(secondMoments[index]! * secondMomentCorrection) + epsilon);
      values[index]! -= learningRate * direction;
    }
  };
}

/**
 * Returns the weights followed by the biases. The features are strongly correlated, which stalls gradient descent, so
 * the optimized values are offsets in whitened coordinates: parameters = initial + whitening * offsets.
 */
export async function fitOutputLayer(
  samples: Sample[],
  stockLayer: OutputLayer,
  options: FitOptions,
): Promise<Float32Array> {
  const {epochCount, learningRate, random, onEpochEnd} = options;
  const operations = await createMatrixOperations();
  const {multiplyMatrices, multiplyTransposed, computeProbabilities} = operations;
  const initialParameters = await initializeParameters(samples, stockLayer, operations);

  const whiteningSamples = random.shuffleItems(samples).slice(0, WHITENING_SAMPLE_COUNT);
  const whiteningFeatures = stackFeatures(whiteningSamples.map(({features}) => features));
  const {data: productSums} = await multiplyTransposed(whiteningFeatures, whiteningFeatures);
  const secondMoments = productSums.map((sum) => sum / whiteningSamples.length);
  const whitening = {data: computeWhiteningMatrix(secondMoments, ROW_LENGTH), dims: [ROW_LENGTH, ROW_LENGTH]};

  const offsets = new Float32Array(initialParameters.length);
  const applyGradient = createOptimizer(offsets);

  async function computeParameters(): Promise<FloatTensor> {
    const {data} = await multiplyMatrices(whitening, {data: offsets, dims: PARAMETER_DIMS});
    for (let index = 0; index < data.length; index++) {
      data[index]! += initialParameters[index]!;
    }
    return {data, dims: PARAMETER_DIMS};
  }

  for (let epochIndex = 0; epochIndex < epochCount; epochIndex++) {
    const batches = chunk(random.shuffleItems(samples), BATCH_SIZE);
    let lossSum = 0;
    for (const [batchIndex, batch] of batches.entries()) {
      const features = stackFeatures(batch.map((sample) => sample.features));
      // The cross-entropy's gradient with respect to the logits is the probabilities minus the one-hot labels.
      const errors = await computeProbabilities(features, await computeParameters());
      batch.forEach(({classIndex}, rowIndex) => {
        lossSum -= Math.log(errors.data[rowIndex * CLASS_COUNT + classIndex]! + Number.EPSILON);
        errors.data[rowIndex * CLASS_COUNT + classIndex]! -= 1;
      });
      const gradient = await multiplyTransposed(await multiplyMatrices(features, whitening), errors);
      const progress = (epochIndex + batchIndex / batches.length) / epochCount;
      applyGradient(gradient.data, learningRate * (1 - progress));
    }
    onEpochEnd(epochIndex, lossSum / samples.length);
  }
  return (await computeParameters()).data;
}

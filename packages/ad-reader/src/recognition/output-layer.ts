import {readFile} from 'node:fs/promises';

export const FEATURE_COUNT = 120;
export const BLANK_CLASS_INDEX = 0;

/** The text of each class, one a line. */
export const CLASSES_URL = new URL('../../model/classes.txt', import.meta.url);
/** `weights`, then `biases`, as little-endian float32. */
export const PARAMETERS_URL = new URL('../../model/output-layer.bin', import.meta.url);

/** The recognizer's last linear layer, which maps the features of a frame to one logit for each class. */
export interface OutputLayer {
  classTexts: string[];
  /** `FEATURE_COUNT` rows of one value for each class. */
  weights: Float32Array;
  biases: Float32Array;
}

export async function readOutputLayer(): Promise<OutputLayer> {
  const classTexts = (await readFile(CLASSES_URL, 'utf8')).split(/\r?\n/);
  const parameters = new Float32Array(new Uint8Array(await readFile(PARAMETERS_URL)).buffer);
  const weightCount = FEATURE_COUNT * classTexts.length;
  return {classTexts, weights: parameters.subarray(0, weightCount), biases: parameters.subarray(weightCount)};
}

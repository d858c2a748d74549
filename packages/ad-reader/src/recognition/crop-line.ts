import clamp from 'lodash/clamp.js';
import {CHANNEL_COUNT, type RgbImage} from '../image/rgb-image.ts';
import type {FloatTensor} from '../onnx/create-session.ts';
import type {TextRegion} from '../text-region.ts';

const INPUT_HEIGHT = 48;
/** The recognizer emits one frame for this many input columns. */
const FRAME_WIDTH = 8;
const MIN_FRAME_COUNT = 2;
/** Attention costs grow with the square of the frame count. 400 frames hold about 100 Chinese characters. */
const MAX_FRAME_COUNT = 400;
const MAX_SAMPLES_PER_AXIS = 4;

/** Adds the bilinear interpolation of `image` at (x, y) to `colorSum`. Outside the image, edge pixels repeat. */
function addSample({data, width, height}: RgbImage, x: number, y: number, colorSum: Float32Array): void {
  const pixelX = Math.min(Math.max(x - 0.5, 0), width - 1);
  const pixelY = Math.min(Math.max(y - 0.5, 0), height - 1);
  const column = Math.floor(pixelX);
  const row = Math.floor(pixelY);
  const rightWeight = pixelX - column;
  const bottomWeight = pixelY - row;
  const rightOffset = rightWeight > 0 ? CHANNEL_COUNT : 0;
  const bottomOffset = bottomWeight > 0 ? width * CHANNEL_COUNT : 0;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const topIndex = (row * width + column) * CHANNEL_COUNT + channel;
    const bottomIndex = topIndex + bottomOffset;
    const top = data[topIndex]! * (1 - rightWeight) + data[topIndex + rightOffset]! * rightWeight;
    const bottom = data[bottomIndex]! * (1 - rightWeight) + data[bottomIndex + rightOffset]! * rightWeight;
    colorSum[channel]! += top * (1 - bottomWeight) + bottom * bottomWeight;
  }
}

/**
 * Resamples `region` into the recognizer's input: planar blue, green and red from -1 to 1. A `widthScale` below 1
 * condenses the text, which reduces the recognizer's CPU time in proportion.
 */
export function cropLine(image: RgbImage, region: TextRegion, widthScale: number): FloatTensor {
  const scaledWidth = (region.width / region.height) * INPUT_HEIGHT * widthScale;
  const inputWidth = clamp(Math.round(scaledWidth / FRAME_WIDTH), MIN_FRAME_COUNT, MAX_FRAME_COUNT) * FRAME_WIDTH;
  // Averaging several samples for each input pixel keeps the thin strokes of large text.
  const samplesPerAxis = clamp(Math.round(region.width / inputWidth), 1, MAX_SAMPLES_PER_AXIS);
  const sampleCount = samplesPerAxis ** 2;
  const cosine = Math.cos(region.angle);
  const sine = Math.sin(region.angle);
  const planeLength = INPUT_HEIGHT * inputWidth;
  const data = new Float32Array(CHANNEL_COUNT * planeLength);
  const colorSum = new Float32Array(CHANNEL_COUNT);

  for (let pixelIndex = 0; pixelIndex < planeLength; pixelIndex++) {
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
      const column = (pixelIndex % inputWidth) + ((sampleIndex % samplesPerAxis) + 0.5) / samplesPerAxis;
      const row =
        Math.floor(pixelIndex / inputWidth) + (Math.floor(sampleIndex / samplesPerAxis) + 0.5) / samplesPerAxis;
      const offsetX = (column / inputWidth - 0.5) * region.width;
      const offsetY = (row / INPUT_HEIGHT - 0.5) * region.height;
      const x = region.centerX + offsetX * cosine - offsetY * sine;
      const y = region.centerY + offsetX * sine + offsetY * cosine;
      addSample(image, x, y, colorSum);
    }
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      data[(CHANNEL_COUNT - 1 - channel) * planeLength + pixelIndex] = colorSum[channel]! / sampleCount / 127.5 - 1;
      colorSum[channel] = 0;
    }
  }
  return {data, dims: [1, CHANNEL_COUNT, INPUT_HEIGHT, inputWidth]};
}

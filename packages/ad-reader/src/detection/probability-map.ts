import {CHANNEL_COUNT, openRgbImage, renderRgbImage, type RgbImage} from '../image/rgb-image.ts';
import type {FloatTensor, RunModel} from '../onnx/create-session.ts';

/** For each pixel of a resized image, the probability that it lies in the core of a text line. */
export interface ProbabilityMap {
  data: Float32Array;
  width: number;
  height: number;
}

/** The detector halves its input five times, so both edges must be multiples of this. */
const EDGE_MULTIPLE = 32;
/** The detector needs about 200 bytes for each input pixel, so a larger image is processed in horizontal tiles. */
const MAX_TILE_PIXEL_COUNT = 460_000;
/** Context above and below a tile, whose output is discarded. */
const TILE_MARGIN = 32;

function roundEdgeLength(length: number): number {
  return Math.max(1, Math.round(length / EDGE_MULTIPLE)) * EDGE_MULTIPLE;
}

/** Returns the rows from `top` to `bottom`, exclusive, as planar blue, green and red from -1 to 1. */
function createTileInput(image: RgbImage, top: number, bottom: number): FloatTensor {
  const planeLength = (bottom - top) * image.width;
  const pixels = image.data.subarray(top * image.width * CHANNEL_COUNT);
  const data = new Float32Array(CHANNEL_COUNT * planeLength);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const planeOffset = (CHANNEL_COUNT - 1 - channel) * planeLength;
    for (let pixelIndex = 0; pixelIndex < planeLength; pixelIndex++) {
      data[planeOffset + pixelIndex] = pixels[pixelIndex * CHANNEL_COUNT + channel]! / 127.5 - 1;
    }
  }
  return {data, dims: [1, CHANNEL_COUNT, bottom - top, image.width]};
}

export async function computeProbabilityMap(
  runDetector: RunModel,
  image: RgbImage,
  scale: number,
): Promise<ProbabilityMap> {
  const width = roundEdgeLength(image.width * scale);
  const height = roundEdgeLength(image.height * scale);
  const resizedImage = await renderRgbImage(openRgbImage(image).resize(width, height, {fit: 'fill'}));
  const tileHeight =
    width * height <= MAX_TILE_PIXEL_COUNT ? height : roundEdgeLength(MAX_TILE_PIXEL_COUNT / width - 2 * TILE_MARGIN);
  const data = new Float32Array(width * height);

  for (let top = 0; top < height; top += tileHeight) {
    const inputTop = Math.max(0, top - TILE_MARGIN);
    const inputBottom = Math.min(height, top + tileHeight + TILE_MARGIN);
    const [output] = Object.values(await runDetector({x: createTileInput(resizedImage, inputTop, inputBottom)}));
    const startIndex = (top - inputTop) * width;
    data.set((output!.data as Float32Array).subarray(startIndex, startIndex + tileHeight * width), top * width);
  }
  return {data, width, height};
}

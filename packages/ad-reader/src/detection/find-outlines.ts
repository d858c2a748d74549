import type {ProbabilityMap} from './probability-map.ts';

export interface Point {
  x: number;
  y: number;
}

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.45;
const MIN_PIXEL_COUNT = 9;

/** Returns the centers of the boundary pixels of each connected area of text in `map`. */
export function findOutlines({data, width, height}: ProbabilityMap): Point[][] {
  const isVisited = new Uint8Array(data.length);

  function isTextPixel(x: number, y: number): boolean {
    return x >= 0 && x < width && y >= 0 && y < height && data[y * width + x]! > MIN_PIXEL_PROBABILITY;
  }

  function traceComponent(startIndex: number): Point[] | null {
    const pixelIndexes = [startIndex];
    const outline: Point[] = [];
    let probabilitySum = 0;
    isVisited[startIndex] = 1;
    // Breadth-first search: the loop also visits the indexes that it appends.
    for (const pixelIndex of pixelIndexes) {
      const x = pixelIndex % width;
      const y = Math.floor(pixelIndex / width);
      const neighbors = [
        {x: x - 1, y},
        {x: x + 1, y},
        {x, y: y - 1},
        {x, y: y + 1},
      ];
      let isBoundary = false;
      for (const neighbor of neighbors) {
        const neighborIndex = neighbor.y * width + neighbor.x;
        if (!isTextPixel(neighbor.x, neighbor.y)) {
          isBoundary = true;
        } else if (!isVisited[neighborIndex]) {
          isVisited[neighborIndex] = 1;
          pixelIndexes.push(neighborIndex);
        }
      }
      if (isBoundary) {
        outline.push({x: x + 0.5, y: y + 0.5});
      }
      probabilitySum += data[pixelIndex]!;
    }
    const isText =
      pixelIndexes.length >= MIN_PIXEL_COUNT && probabilitySum / pixelIndexes.length >= MIN_MEAN_PROBABILITY;
    return isText ? outline : null;
  }

  const outlines: Point[][] = [];
  for (let pixelIndex = 0; pixelIndex < data.length; pixelIndex++) {
    const outline = data[pixelIndex]! > MIN_PIXEL_PROBABILITY && !isVisited[pixelIndex] && traceComponent(pixelIndex);
    if (outline) {
      outlines.push(outline);
    }
  }
  return outlines;
}

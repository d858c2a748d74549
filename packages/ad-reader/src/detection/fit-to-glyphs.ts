import mean from 'lodash/mean.js';
import type {RgbImage} from '../image/rgb-image.ts';
import type {FloatTensor} from '../onnx/create-session.ts';
import {cropLine} from '../recognition/crop-line.ts';
import {moveRegion, type TextRegion} from '../text-region.ts';

/** The height of the searched band, relative to the detected region. */
const SEARCH_HEIGHT_RATIO = 1.4;
/** The central share of the band's rows that is taken to be text. */
const CORE_ROW_SHARE = 0.25;
/** A row is text if its edge strength is this far from the background's toward the core's. */
const MIN_RELATIVE_STRENGTH = 0.09;
/** The height of a region relative to its glyphs, in the middle of the range that training uses. */
const REGION_TO_GLYPH_RATIO = 1.36;
const SIDE_MARGIN_RATIO = 0.1;

/** Returns the summed horizontal contrast of each row. Underlines and table rules have none. */
function measureEdgeStrengths({data, dims}: FloatTensor): number[] {
  const [, , height, width] = dims as [number, number, number, number];
  const strengths = new Array<number>(height).fill(0);
  for (let rowOffset = 0; rowOffset < data.length; rowOffset += width) {
    let strength = 0;
    for (let index = rowOffset + 1; index < rowOffset + width; index++) {
      strength += Math.abs(data[index]! - data[index - 1]!);
    }
    strengths[(rowOffset / width) % height]! += strength;
  }
  return strengths;
}

/**
 * Centers `region` on its glyphs with a uniform margin. The detector's own regions range from clipping large text to
 * twice the height of small text, and the recognizer misreads both.
 */
export function fitToGlyphs(image: RgbImage, region: TextRegion): TextRegion {
  const bandHeight = SEARCH_HEIGHT_RATIO * region.height;
  const strengths = measureEdgeStrengths(cropLine(image, {...region, height: bandHeight}, 1));
  const coreStart = (strengths.length * (1 - CORE_ROW_SHARE)) / 2;
  const coreEnd = strengths.length - coreStart;
  const backgroundStrength = Math.min(...strengths);
  const coreStrength = mean(strengths.slice(coreStart, coreEnd));
  const threshold = backgroundStrength + MIN_RELATIVE_STRENGTH * (coreStrength - backgroundStrength);
  const lastRowAbove = strengths.findLastIndex((strength, row) => row < coreStart && strength <= threshold);
  const firstRowBelow = strengths.findIndex((strength, row) => row >= coreEnd && strength <= threshold);

  // Over a busy photo the glyphs have no visible end, and the detector's edge stays.
  const rowHeight = bandHeight / strengths.length;
  const top = lastRowAbove === -1 ? -region.height / 2 : (lastRowAbove + 1) * rowHeight - bandHeight / 2;
  const bottom = firstRowBelow === -1 ? region.height / 2 : firstRowBelow * rowHeight - bandHeight / 2;
  const height = REGION_TO_GLYPH_RATIO * (bottom - top);
  return {...moveRegion(region, 0, (top + bottom) / 2), width: region.width + 2 * SIDE_MARGIN_RATIO * height, height};
}

import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import type {TextRegion} from '../text-region.ts';
import type {Point} from './find-outlines.ts';

const DEGREE = Math.PI / 180;
/** Ordered by magnitude, so that a tie goes to the smaller rotation. */
const SEARCH_STEPS = [0, ...range(1, 9).flatMap((step) => [step, -step])];
/** The detector marks a line shrunk by area * ratio / perimeter on each side (DBNet's unclip ratio). */
const UNCLIP_RATIO = 1.6;

/** Returns the smallest rectangle at `angle` that contains `outline`. */
export function fitRegionAtAngle(outline: Point[], angle: number): TextRegion {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const {x, y} of outline) {
    const rotatedX = x * cosine + y * sine;
    const rotatedY = y * cosine - x * sine;
    left = Math.min(left, rotatedX);
    right = Math.max(right, rotatedX);
    top = Math.min(top, rotatedY);
    bottom = Math.max(bottom, rotatedY);
  }
  return {
    centerX: ((left + right) * cosine - (top + bottom) * sine) / 2,
    centerY: ((left + right) * sine + (top + bottom) * cosine) / 2,
    width: right - left,
    height: bottom - top,
    angle,
  };
}

/** Returns the smallest rectangle that contains `outline`, at an angle within 45 degrees of horizontal. */
export function fitRegion(outline: Point[]): TextRegion {
  let region = fitRegionAtAngle(outline, 0);
  for (const stepAngle of [5 * DEGREE, DEGREE / 2, DEGREE / 10]) {
    const candidates = SEARCH_STEPS.map((step) => fitRegionAtAngle(outline, region.angle + step * stepAngle));
    region = minBy(candidates, ({width, height}) => width * height)!;
  }
  return region;
}

/** Grows the core that the detector marks into the whole line with a margin. */
export function expandRegion(core: TextRegion): TextRegion {
  const growth = (core.width * core.height * UNCLIP_RATIO) / (core.width + core.height);
  return {...core, width: core.width + growth, height: core.height + growth};
}

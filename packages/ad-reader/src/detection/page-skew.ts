import type {TextBox} from '@viewing-notes/domain/listing/listing-fields';
import sumBy from 'lodash/sumBy.js';
import {calculateQuantile} from '../quantile.ts';
import type {TextRegion} from '../text-region.ts';

/** The direction of a page's rows. In a photo taken at a slant it changes from the top of the page to the bottom. */
export interface PageSkew {
  centerX: number;
  centerY: number;
  /** In radians, at `centerY`. */
  angle: number;
  anglePerPixel: number;
}

/** Shorter lines do not show their direction reliably. */
const MIN_ASPECT_RATIO = 5;
/** In radians. A line further than this from the median angle is a decoration or a watermark. */
const MAX_ANGLE_DEVIATION = 0.09;
/** In radians. Smaller angles are measurement noise in a screenshot. */
const MAX_STRAIGHT_ANGLE = 0.004;

function getWeight({width}: TextRegion): number {
  return width ** 2;
}

/** Fits a line to the angles of `cores` by weighted least squares. */
export function estimatePageSkew(cores: TextRegion[]): PageSkew {
  const longCores = cores.filter(({width, height}) => width > MIN_ASPECT_RATIO * height);
  const angles = longCores.map(({angle}) => angle);
  if (calculateQuantile(angles.map(Math.abs), 0.5) < MAX_STRAIGHT_ANGLE) {
    return {centerX: 0, centerY: 0, angle: 0, anglePerPixel: 0};
  }
  const medianAngle = calculateQuantile(angles, 0.5);
  const inliers = longCores.filter(({angle}) => Math.abs(angle - medianAngle) < MAX_ANGLE_DEVIATION);
  function calculateMean(getValue: (core: TextRegion) => number): number {
    return sumBy(inliers, (core) => getWeight(core) * getValue(core)) / sumBy(inliers, getWeight);
  }
  const centerY = calculateMean((core) => core.centerY);
  const angle = calculateMean((core) => core.angle);
  const covariance = calculateMean((core) => (core.centerY - centerY) * (core.angle - angle));
  // The second term is a ridge penalty: a few adjacent rows give no evidence of a gradient.
  const variance = calculateMean((core) => (core.centerY - centerY) ** 2 + (8 * core.height) ** 2);
  return {centerX: calculateMean((core) => core.centerX), centerY, angle, anglePerPixel: covariance / variance};
}

export function getRowAngle(skew: PageSkew, y: number): number {
  return skew.angle + skew.anglePerPixel * (y - skew.centerY);
}

/** Returns the box that `region` would have on a straight page, where the cells of a row share their `top`. */
export function deskewRegion({centerX, centerY, width, height}: TextRegion, skew: PageSkew): TextBox {
  const rowAngle = getRowAngle(skew, centerY);
  const offsetX = centerX - skew.centerX;
  const offsetY = centerY - skew.centerY;
  return {
    left: Math.round(skew.centerX + offsetX * Math.cos(skew.angle) + offsetY * Math.sin(skew.angle) - width / 2),
    top: Math.round(skew.centerY + offsetY * Math.cos(rowAngle) - offsetX * Math.sin(rowAngle) - height / 2),
    width: Math.round(width),
    height: Math.round(height),
  };
}

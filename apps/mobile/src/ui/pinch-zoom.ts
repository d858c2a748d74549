import clamp from 'lodash/clamp.js';
import meanBy from 'lodash/meanBy.js';

export const MAX_ZOOM_SCALE = 4;

/** Relative to the center of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The content is scaled about its center, which is then moved to (x, y). */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

/**
 * Returns the zoom that keeps the content under the touches as they move from `previousTouches` to `touches`, without
 * uncovering the viewport. Both lists have the same length.
 */
export function applyTouchMove(
  zoom: Zoom,
  previousTouches: Point[],
  touches: Point[],
  viewport: {width: number; height: number},
): Zoom {
  const scale = clamp((zoom.scale * measureSpan(touches)) / measureSpan(previousTouches), 1, MAX_ZOOM_SCALE);

  function calculateOffset(axis: keyof Point, viewportLength: number): number {
    const contentPosition = (meanBy(previousTouches, axis) - zoom[axis]) / zoom.scale;
    const maxOffset = (viewportLength * (scale - 1)) / 2;
    return clamp(meanBy(touches, axis) - contentPosition * scale, -maxOffset, maxOffset);
  }

  return {scale, x: calculateOffset('x', viewport.width), y: calculateOffset('y', viewport.height)};
}

/** The distance between the first two touches. It is at least 1, so a single touch leaves the scale unchanged. */
function measureSpan([first, second]: Point[]): number {
  return first && second ? Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)) : 1;
}

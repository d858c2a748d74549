/** A rectangle around one line of text, in image pixels. */
export interface TextRegion {
  centerX: number;
  centerY: number;
  /** Along the reading direction. */
  width: number;
  height: number;
  /** The reading direction in radians, clockwise from the x axis. */
  angle: number;
}

/** Moves `region` by `offsetX` along its reading direction and by `offsetY` toward the next line. */
export function moveRegion(region: TextRegion, offsetX: number, offsetY: number): TextRegion {
  const cosine = Math.cos(region.angle);
  const sine = Math.sin(region.angle);
  return {
    ...region,
    centerX: region.centerX + offsetX * cosine - offsetY * sine,
    centerY: region.centerY + offsetX * sine + offsetY * cosine,
  };
}

/** A region over twice as high as it is wide holds sideways or vertical text, not even a single upright digit. */
export function isHorizontal({width, height}: TextRegion): boolean {
  return height <= 2 * width;
}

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

export function containsCenter(outer: TextRegion, inner: TextRegion): boolean {
  const offsetX = inner.centerX - outer.centerX;
  const offsetY = inner.centerY - outer.centerY;
  const cosine = Math.cos(outer.angle);
  const sine = Math.sin(outer.angle);
  return (
    Math.abs(offsetX * cosine + offsetY * sine) <= outer.width / 2 &&
    Math.abs(offsetY * cosine - offsetX * sine) <= outer.height / 2
  );
}

/** Returns the span of `region`'s line from `startX` to `endX`, which are offsets from its center and may exceed it. */
export function sliceRegion(region: TextRegion, startX: number, endX: number): TextRegion {
  return {...moveRegion(region, (startX + endX) / 2, 0), width: endX - startX};
}

/** Returns the length of a horizontal or sideways line in line heights, each of which holds about 1.25 characters. */
export function getLineLength({width, height}: TextRegion): number {
  return Math.max(width / height, height / width);
}

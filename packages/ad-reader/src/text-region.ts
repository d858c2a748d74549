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

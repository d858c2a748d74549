import range from 'lodash/range.js';

export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 800;
const FLOOR_TOP = 560;
export const LINEN = '#FBF8F2';
export const CHARCOAL = '#3B4240';

export type Palette = Record<'wall' | 'floor' | 'wood' | 'fabric' | 'accent' | 'sky', string>;

export function drawWallAndFloor({wall, floor}: Palette): string[] {
  return [
    drawRectangle(0, 0, PICTURE_WIDTH, FLOOR_TOP, wall),
    drawRectangle(0, 0, PICTURE_WIDTH, 56, 'white', 0, 0.5),
    drawRectangle(0, FLOOR_TOP, PICTURE_WIDTH, PICTURE_HEIGHT - FLOOR_TOP, floor),
    ...range(-6, 7).map(
      (index) =>
        `<path d="M${600 + index * 100} ${FLOOR_TOP}L${600 + index * 170} ${PICTURE_HEIGHT}" stroke="black" stroke-width="2" opacity="0.07"/>`,
    ),
    drawRectangle(0, FLOOR_TOP - 18, PICTURE_WIDTH, 18, LINEN),
  ];
}

/** Draws a window with a skyline, curtains, and its patch of sunlight on the floor. */
export function drawWindow(left: number, top: number, width: number, height: number, {sky, wood}: Palette): string[] {
  const right = left + width;
  const skylineHeights = [0.3, 0.5, 0.24, 0.62, 0.38, 0.46, 0.28].map((fraction) => fraction * height);
  const buildingWidth = width / skylineHeights.length;
  return [
    drawRectangle(left - 10, top - 10, width + 20, height + 20, 'white', 6),
    drawRectangle(left, top, width, height, sky),
    drawEllipse(left + width * 0.72, top + 56, 26, 26, '#FFF8E1'),
    ...skylineHeights.map((buildingHeight, index) =>
      drawRectangle(
        left + index * buildingWidth,
        top + height - buildingHeight,
        buildingWidth - 4,
        buildingHeight,
        '#56788C',
        0,
        index % 2 === 0 ? 0.42 : 0.26,
      ),
    ),
    drawRectangle(left + width / 2 - 4, top, 8, height, 'white'),
    ...[left - 50, left - 28, left - 6, right - 18, right + 4, right + 26].map((foldLeft) =>
      drawRectangle(foldLeft, top - 24, 24, height + 70, LINEN, 10, 0.88),
    ),
    drawRectangle(left - 62, top - 30, width + 124, 8, wood, 4),
    drawPolygon(
      `${left},${FLOOR_TOP + 14} ${right},${FLOOR_TOP + 14} ${right + 110},760 ${left + 30},760`,
      '#FFF6DC',
      0.28,
    ),
  ];
}

export function drawFramedPrint(
  left: number,
  top: number,
  width: number,
  height: number,
  {wood, fabric, accent}: Palette,
): string[] {
  const bottom = top + height - 18;
  return [
    drawRectangle(left, top, width, height, wood, 4),
    drawRectangle(left + 6, top + 6, width - 12, height - 12, LINEN),
    drawEllipse(left + width * 0.68, top + height * 0.32, 16, 16, accent),
    drawPolygon(
      `${left + 18},${bottom} ${left + width * 0.4},${top + height * 0.42} ${left + width - 18},${bottom}`,
      fabric,
    ),
  ];
}

export function drawCabinets(
  left: number,
  top: number,
  doorCount: number,
  doorWidth: number,
  height: number,
  color: string,
): string[] {
  return range(doorCount).flatMap((index) => [
    drawRectangle(left + index * doorWidth + 1, top, doorWidth - 3, height, color, 5),
    drawRectangle(left + (index + 0.5) * doorWidth - 16, top + height / 2, 32, 5, CHARCOAL, 2, 0.5),
  ]);
}

export function drawTable(left: number, top: number, width: number, height: number, color: string): string[] {
  return [
    drawShadow(left + width / 2, top + height, width * 0.55),
    ...[left + 14, left + width - 25].map((legLeft) => drawRectangle(legLeft, top, 11, height, color, 4)),
    drawRectangle(left, top, width, 16, color, 8),
  ];
}

export function drawLamp(centerX: number, bottom: number, height: number): string[] {
  const top = bottom - height;
  return [
    drawEllipse(centerX, top + 34, 74, 74, '#FFF3CF', 0.35),
    drawRectangle(centerX - 3, top, 6, height, CHARCOAL),
    drawRectangle(centerX - 26, bottom - 8, 52, 8, CHARCOAL, 4),
    drawPolygon(
      `${centerX - 26},${top} ${centerX + 26},${top} ${centerX + 44},${top + 64} ${centerX - 44},${top + 64}`,
      '#FCE9B8',
    ),
  ];
}

export function drawPlant(centerX: number, bottom: number, scale: number, potColor: string): string[] {
  const leaves = [-48, 48, -26, 26, 0].map(
    (angle, index) =>
      `<path d="M0 -56Q-36 -140 0 -${180 + index * 9}Q36 -140 0 -56" transform="rotate(${angle} 0 -56)" fill="${index < 2 || index === 4 ? '#3F7558' : '#5E9672'}"/>`,
  );
  return [
    `<g transform="translate(${centerX} ${bottom}) scale(${scale})">`,
    drawShadow(0, 0, 48),
    ...leaves,
    drawPolygon('-38,-68 38,-68 28,0 -28,0', potColor),
    '</g>',
  ];
}

export function drawShadow(centerX: number, centerY: number, radiusX: number): string {
  return drawEllipse(centerX, centerY, radiusX, 10, 'black', 0.1);
}

export function drawRectangle(
  left: number,
  top: number,
  width: number,
  height: number,
  color: string,
  radius = 0,
  opacity = 1,
): string {
  return `<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="${radius}" fill="${color}" opacity="${opacity}"/>`;
}

export function drawEllipse(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
  color: string,
  opacity = 1,
): string {
  return `<ellipse cx="${centerX}" cy="${centerY}" rx="${radiusX}" ry="${radiusY}" fill="${color}" opacity="${opacity}"/>`;
}

export function drawPolygon(points: string, color: string, opacity = 1): string {
  return `<polygon points="${points}" fill="${color}" opacity="${opacity}"/>`;
}

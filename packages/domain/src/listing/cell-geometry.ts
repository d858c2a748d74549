import type {TextBox} from './listing-fields.ts';

type Direction = 'left' | 'right' | 'above' | 'below';

// Cells are in reading order, so a fixed window holds a cell's neighbors and keeps the search linear.
const NEIGHBOR_WINDOW_SIZE = 24;
const MIN_ROW_OVERLAP = 0.35;
// A diagonal watermark has a much taller box than the text that it crosses.
const MAX_HEIGHT_RATIO = 4;
const MISALIGNMENT_WEIGHT = 4;

export function isSameRow(first: TextBox, second: TextBox): boolean {
  return -measureVerticalGap(first, second) >= MIN_ROW_OVERLAP * Math.min(first.height, second.height);
}

/** Two boxes are in one column when their left edges, centers or right edges align. */
export function isSameColumn(first: TextBox, second: TextBox): boolean {
  const tolerance = 1.5 * Math.max(first.height, second.height);
  return [0, 0.5, 1].some(
    (fraction) => Math.abs(first.left + fraction * first.width - second.left - fraction * second.width) <= tolerance,
  );
}

/** Returns the empty space between two boxes, in heights of the smaller text. */
export function measureGap(first: TextBox, second: TextBox): number {
  const gap = Math.max(measureHorizontalGap(first, second), measureVerticalGap(first, second));
  return gap / Math.min(first.height, second.height);
}

/** Sorts cells into rows from top to bottom, and each row from left to right. */
export function sortInReadingOrder<Cell extends {box: TextBox}>(cells: readonly Cell[]): Cell[] {
  const rows: {box: TextBox; cells: Cell[]}[] = [];
  for (const cell of [...cells].sort((first, second) => getCenterY(first.box) - getCenterY(second.box))) {
    const row = rows.at(-1);
    if (
      row !== undefined &&
      getCenterY(cell.box) - getCenterY(row.box) < Math.min(row.box.height, cell.box.height) / 2
    ) {
      row.cells.push(cell);
    } else {
      rows.push({box: cell.box, cells: [cell]});
    }
  }
  return rows.flatMap((row) => row.cells.sort((first, second) => first.box.left - second.box.left));
}

/** Lists the cells that are close to `cells[index]` in reading order, including that cell. */
export function listNearbyCells<Cell>(cells: readonly Cell[], index: number): Cell[] {
  return cells.slice(Math.max(0, index - NEIGHBOR_WINDOW_SIZE), index + NEIGHBOR_WINDOW_SIZE);
}

/** Finds the nearest cell with text in one direction from `cells[index]`, at most `maxGap` text heights away. */
export function findNeighbor<Cell extends {text: string; box: TextBox}>(
  cells: readonly Cell[],
  index: number,
  direction: Direction,
  maxGap: number,
): Cell | undefined {
  const origin = cells[index];
  if (origin === undefined) {
    return undefined;
  }
  let nearestCell: Cell | undefined;
  let nearestDistance = Infinity;
  for (const cell of listNearbyCells(cells, index)) {
    if (cell === origin || cell.text === '' || getDirection(origin.box, cell.box) !== direction) {
      continue;
    }
    const gap = measureGap(origin.box, cell.box);
    const misalignment = Math.abs(getCenterY(origin.box) - getCenterY(cell.box)) / origin.box.height;
    const distance = gap + MISALIGNMENT_WEIGHT * misalignment;
    if (gap <= maxGap && distance < nearestDistance) {
      nearestCell = cell;
      nearestDistance = distance;
    }
  }
  return nearestCell;
}

function getDirection(origin: TextBox, target: TextBox): Direction | null {
  if (target.height > MAX_HEIGHT_RATIO * origin.height) {
    return null;
  }
  const horizontalOverlap = -measureHorizontalGap(origin, target);
  if (isSameRow(origin, target) && horizontalOverlap < 0.8 * Math.min(origin.width, target.width)) {
    return target.left > origin.left ? 'right' : 'left';
  }
  if (horizontalOverlap > 0) {
    return getCenterY(target) > getCenterY(origin) ? 'below' : 'above';
  }
  return null;
}

function getCenterY({top, height}: TextBox): number {
  return top + height / 2;
}

function measureHorizontalGap(first: TextBox, second: TextBox): number {
  return Math.max(first.left, second.left) - Math.min(first.left + first.width, second.left + second.width);
}

function measureVerticalGap(first: TextBox, second: TextBox): number {
  return Math.max(first.top, second.top) - Math.min(first.top + first.height, second.top + second.height);
}

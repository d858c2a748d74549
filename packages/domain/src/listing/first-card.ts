import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import type {AdCell} from './ad-cells.ts';
import {isStandalone} from './candidates.ts';
import {isSameColumn, isSameRow, listNearbyCells} from './cell-geometry.ts';
import type {PriceCandidate} from './extract-price.ts';
import type {TextBox} from './listing-fields.ts';
import {AREA_PATTERN, PRICE_PATTERN, STREET_ADDRESS_PATTERN} from './main-listing.ts';
import {isPriceChange} from './price-change.ts';

const FLOOR_PAIR_PATTERN = /\d[f樓]?\/\d{1,2}[f樓]/;
/** Each card of a list repeats at least one of these facts. */
const CARD_FACT_PATTERNS = [AREA_PATTERN, FLOOR_PAIR_PATTERN, STREET_ADDRESS_PATTERN];
const HOME_FACT_PATTERN = new RegExp(
  `${PRICE_PATTERN.source}|${AREA_PATTERN.source}|${STREET_ADDRESS_PATTERN.source}|\\df`,
);
/** The gap between two cards is at least this many times as high as any gap between the rows of a card. */
const MIN_CARD_GAP_RATIO = 1.5;
/** Detected boxes of equal text differ in height by up to this ratio. */
const MAX_PRICE_HEIGHT_RATIO = 1.35;
/** In text heights. A longer title moves the price of a card below that of the card beside it. */
const MAX_PRICE_OFFSET = 2;

/**
 * Keeps the first card of a list or carousel, so that a field that it lacks is not filled from the next card. Each
 * card has a price that is aligned with `bestPrice` and styled like it.
 */
export function keepFirstCard(
  cells: readonly AdCell[],
  bestPrice: PriceCandidate,
  candidates: readonly PriceCandidate[],
): readonly AdCell[] {
  if (CARD_FACT_PATTERNS.every((pattern) => countMatchingCells(cells, pattern) < 2)) {
    return cells;
  }
  const nearbyCells = listNearbyCells(cells, cells.indexOf(bestPrice.amount.mention.cell));
  const priceBoxes = candidates
    .filter((candidate) => candidate === bestPrice || isPriceOfOtherCard(bestPrice, candidate, nearbyCells))
    .map(({amount}) => amount.mention.cell.box);
  const firstCard = findFirstCard(cells, priceBoxes);
  const secondCard = findFirstCard(
    cells.filter(({box}) => box.top > firstCard.bottom),
    priceBoxes.filter(({top}) => top > firstCard.bottom),
  );
  // The screenshot of a scrolled list starts with the last rows of a card.
  const isFirstCardCutOff =
    countMatchingCells(firstCard.cells, AREA_PATTERN) === 0 &&
    countMatchingCells(secondCard.cells, AREA_PATTERN) > 0 &&
    countMatchingCells(firstCard.cells, HOME_FACT_PATTERN) < countMatchingCells(secondCard.cells, HOME_FACT_PATTERN);
  return isFirstCardCutOff ? secondCard.cells : firstCard.cells;
}

function isPriceOfOtherCard(price: PriceCandidate, other: PriceCandidate, nearbyCells: readonly AdCell[]): boolean {
  const [mention, otherMention] = [price.amount.mention, other.amount.mention];
  const [box, otherBox] = [mention.cell.box, otherMention.cell.box];
  const isSameStyle =
    other.dealType === price.dealType &&
    isStandalone(otherMention) === isStandalone(mention) &&
    Math.max(box.height, otherBox.height) <= MAX_PRICE_HEIGHT_RATIO * Math.min(box.height, otherBox.height);
  if (!isSameStyle || other.value === price.value) {
    return false;
  }
  const isAligned = isSameColumn(box, otherBox) || isSameRow(box, otherBox);
  const hasSameRole = other.amount.role === price.amount.role;
  if (hasSameRole && isAligned && !isPriceChange(price, other)) {
    return true;
  }
  // A table's header labels only the first row.
  const isLabelOmitted = [price.amount.role, other.amount.role].includes(undefined);
  return (hasSameRole || isLabelOmitted) && haveOwnFacts(box, otherBox, nearbyCells);
}

/** The prices of a table or carousel can be as close as a price change, but each row or column repeats a fact. */
function haveOwnFacts(first: TextBox, second: TextBox, nearbyCells: readonly AdCell[]): boolean {
  const isStacked = isSameColumn(first, second);
  const isInLine = isStacked ? isSameRow : isSameColumn;
  const firstCells = nearbyCells.filter(({box}) => isInLine(box, first) && !isInLine(box, second));
  const secondCells = nearbyCells.filter(({box}) => isInLine(box, second) && !isInLine(box, first));
  return (
    (isStacked || areSideBySide(first, second)) &&
    CARD_FACT_PATTERNS.some(
      (pattern) => countMatchingCells(firstCells, pattern) > 0 && countMatchingCells(secondCells, pattern) > 0,
    )
  );
}

function areSideBySide(first: TextBox, second: TextBox): boolean {
  return !isSameColumn(first, second) && Math.abs(first.top - second.top) <= MAX_PRICE_OFFSET * first.height;
}

/** `priceBoxes` is in reading order. */
function findFirstCard(cells: readonly AdCell[], priceBoxes: readonly TextBox[]): {cells: AdCell[]; bottom: number} {
  const [topBox] = priceBoxes;
  if (topBox === undefined) {
    return {cells: [], bottom: Infinity};
  }
  const topRow = priceBoxes.filter((box) => box === topBox || areSideBySide(topBox, box));
  const [priceBox = topBox, boxToRight] = sortBy(uniq(topRow), 'left');
  const boxBelow = priceBoxes.find((box) => box.top > priceBox.top && isSameColumn(priceBox, box));
  const bottom = boxBelow
    ? (findGapBetweenCards(cells, priceBox, boxBelow) ?? estimateCardEnd(cells, priceBox, boxBelow, 'top'))
    : Infinity;
  const right = boxToRight ? estimateCardEnd(cells, priceBox, boxToRight, 'left') : Infinity;
  return {cells: cells.filter(({box}) => box.top <= bottom && box.left + box.width / 2 <= right), bottom};
}

/** Returns the top of the highest gap between two prices, if it is clearly higher than the others. */
function findGapBetweenCards(cells: readonly AdCell[], priceBox: TextBox, nextPriceBox: TextBox): number | undefined {
  const boxes = cells.map(({box}) => box).filter(({top}) => top > priceBox.top && top <= nextPriceBox.top);
  const gaps: Pick<TextBox, 'top' | 'height'>[] = [];
  let textBottom = priceBox.top + priceBox.height;
  for (const {top, height} of sortBy(boxes, 'top')) {
    gaps.push({top: textBottom, height: top - textBottom});
    textBottom = Math.max(textBottom, top + height);
  }
  const [highestGap, secondGap] = sortBy(gaps, 'height').reverse();
  const rowGapHeight = Math.max(secondGap?.height ?? 0, priceBox.height / 3);
  return highestGap && highestGap.height > MIN_CARD_GAP_RATIO * rowGapHeight ? highestGap.top : undefined;
}

/** The distance between two prices is the size of a card, and a card starts at its first fact. */
function estimateCardEnd(
  cells: readonly AdCell[],
  priceBox: TextBox,
  nextPriceBox: TextBox,
  edge: 'top' | 'left',
): number {
  const cardSize = nextPriceBox[edge] - priceBox[edge];
  const factEdges = cells
    .filter(({text}) => HOME_FACT_PATTERN.test(text))
    .map(({box}) => box[edge])
    .filter((factEdge) => factEdge > priceBox[edge] - cardSize);
  const nextCardStart = Math.min(priceBox[edge], ...factEdges) + cardSize;
  return Math.max(nextCardStart - priceBox.height / 2, priceBox[edge]);
}

function countMatchingCells(cells: readonly AdCell[], pattern: RegExp): number {
  return cells.filter(({text}) => pattern.test(text)).length;
}

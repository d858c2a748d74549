import type {AdCell} from './ad-cells.ts';
import {PHONE_NUMBER_MARK} from './ad-text.ts';
import {findNeighbor, isSameColumn, isSameRow} from './cell-geometry.ts';
import {isPriceChange, type PriceCandidate} from './extract-price.ts';

const OTHER_HOMES_HEADING_PATTERN =
  /^[^\d]{0,6}(?:為[你您]推薦|推薦(?:物件|房屋|好[屋房]|房源|建案)|(?:熱門|相關|精選|好屋|社區|其他|更多|附近)推薦|[相類]似(?:物件|房|好)|猜[你您]喜歡|可能[也還會]?(?:喜歡|[感有]興趣)|[也還]看[了過]|看了又看|(?:其他|熱門|附近|周邊)(?:物件|房源|好[屋房])|實價登錄|成交(?:行情|紀錄|記錄)|(?:近期|最新)成交|(?:周邊|社區)行情)[^\d]{0,8}$/;
const DETAILS_HEADING_PATTERN = /^.{0,2}(?:(?:基本|房屋|物件|謄本|建物)(?:資[料訊]|介紹|詳情)|坪數說明|屋況)/;
const PRICE_PATTERN = /\d ?[萬億元]|\d,\d{3}|\/月/;
const AREA_PATTERN = /\d ?坪|坪數?:? ?\d/;
const HOME_FACT_PATTERN = /\d ?[萬億元坪]|\d,\d{3}|\df|[區市鎮鄉].{1,6}[路街]/;
const SECTION_LOOKAHEAD_CELL_COUNT = 16;

const AGENCY_PATTERN = /門市|加盟店|直營店|分店|分公司|有限公司|(?:房屋|不動產|地產|房產).{0,8}店(?!面)/;
const AGENCY_ADDRESS_PATTERN = new RegExp(`(?:${AGENCY_PATTERN.source})[ :|(),】-]{0,4}(?:地址[ :]{0,2})?`);
const ADDRESS_PATTERN = /^[\d ]{0,6}[\u3400-\u9FFF]{1,8}[市縣區鄉鎮路街][^ ,|]{0,30}/;
const HOUSE_NUMBER_PATTERN = /[路街道段巷弄] ?[\d之-]{1,7} ?號/;

/** Removes recommended listings and past transactions, which follow the main listing under their own headings. */
export function removeOtherHomeSections(cells: readonly AdCell[]): AdCell[] {
  let hasPrice = false;
  let hasArea = false;
  let heading: AdCell | undefined;
  return cells.filter((cell, index) => {
    const isComplete = hasPrice && (hasArea || !/實價|成交|行情/.test(cell.text));
    if (isComplete && OTHER_HOMES_HEADING_PATTERN.test(cell.text) && !isTabOrLink(cells, index)) {
      heading = cell;
    } else if (DETAILS_HEADING_PATTERN.test(cell.text)) {
      heading = undefined;
    }
    hasPrice ||= PRICE_PATTERN.test(cell.text);
    hasArea ||= AREA_PATTERN.test(cell.text);
    // The heading of a sidebar does not cover the column to its left.
    return heading === undefined || cell.box.left + cell.box.width < heading.box.left - 8 * heading.box.height;
  });
}

/** Removes the addresses of agencies, so that neither their street nor their floor is taken for the home's. */
export function removeAgencyAddresses(cells: readonly AdCell[]): AdCell[] {
  return cells.flatMap((cell, index) => {
    const agencyMatch = AGENCY_ADDRESS_PATTERN.exec(cell.text);
    const agencyLabel = cell.labels.find(({role}) => role === 'agencyAddress');
    const start = agencyLabel?.end ?? (agencyMatch === null ? null : agencyMatch.index + agencyMatch[0].length);
    if (start === null) {
      return isAddressBesideAgency(cell, cells, index) ? [] : [cell];
    }
    // Spaces of the same length keep the indexes of the cell's labels valid.
    const remainder = cell.text.slice(start).replace(ADDRESS_PATTERN, (address) => ' '.repeat(address.length));
    return [{...cell, text: cell.text.slice(0, start) + remainder}];
  });
}

/**
 * Keeps the first card of a list or carousel, so that a field that it lacks is not filled from the next card. The
 * distance between two prices of equal rank is the size of a card.
 */
export function keepFirstCard(
  cells: readonly AdCell[],
  price: PriceCandidate,
  candidates: readonly PriceCandidate[],
): readonly AdCell[] {
  if (cells.filter(({text}) => AREA_PATTERN.test(text)).length < 2) {
    return cells;
  }
  const priceBox = price.amount.mention.cell.box;
  const otherBoxes = candidates
    .filter(({dealType, score}) => dealType === price.dealType && score === price.score)
    .filter((other) => other.value !== price.value && !isPriceChange(price, other))
    .map(({amount}) => amount.mention.cell.box);
  const boxBelow = otherBoxes.find((box) => box.top > priceBox.top && isSameColumn(priceBox, box));
  const boxToRight = otherBoxes.find((box) => box.left > priceBox.left && isSameRow(priceBox, box));
  const factBoxes = cells.filter(({text}) => HOME_FACT_PATTERN.test(text)).map(({box}) => box);

  function calculateCardEnd(edge: 'top' | 'left', nextPriceEdge = Infinity): number {
    const cardSize = nextPriceEdge - priceBox[edge];
    const factEdges = factBoxes.map((box) => box[edge]).filter((factEdge) => factEdge > priceBox[edge] - cardSize);
    return Math.max(Math.min(priceBox[edge], ...factEdges) + cardSize - priceBox.height / 2, priceBox[edge]);
  }
  const bottom = calculateCardEnd('top', boxBelow?.top);
  const right = calculateCardEnd('left', boxToRight?.left);
  return cells.filter(({box}) => box.top <= bottom && box.left <= right);
}

/** A heading starts its row and has prices or areas below it, unlike a tab or a link. */
function isTabOrLink(cells: readonly AdCell[], index: number): boolean {
  const sectionCells = cells.slice(index + 1, index + 1 + SECTION_LOOKAHEAD_CELL_COUNT);
  return (
    findNeighbor(cells, index, 'left', 6) !== undefined ||
    !sectionCells.some(({text}) => PRICE_PATTERN.test(text) || AREA_PATTERN.test(text))
  );
}

/** Ads hide the home's house number more often than not, whereas a branch always prints its own. */
function isAddressBesideAgency(cell: AdCell, cells: readonly AdCell[], index: number): boolean {
  const isHomeLine = cell.labels.some(({role}) => role !== 'address') || AREA_PATTERN.test(cell.text);
  if (isHomeLine || !HOUSE_NUMBER_PATTERN.test(cell.text)) {
    return false;
  }
  const above = findNeighbor(cells, index, 'above', 1.5);
  const isBelowPhoneNumber = above?.text.includes(PHONE_NUMBER_MARK) ?? false;
  const precedingCells = isBelowPhoneNumber ? cells.slice(Math.max(0, index - 3), index) : [above];
  return [findNeighbor(cells, index, 'left', 40), ...precedingCells].some(
    (neighbor) =>
      neighbor !== undefined && AGENCY_PATTERN.test(neighbor.text) && !HOUSE_NUMBER_PATTERN.test(neighbor.text),
  );
}

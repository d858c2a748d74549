import type {AdCell} from './ad-cells.ts';
import {PHONE_NUMBER_MARK} from './ad-text.ts';
import {findNeighbor, isSameRow} from './cell-geometry.ts';
import type {TextBox} from './listing-fields.ts';

const OTHER_HOMES_HEADING_PATTERN =
  /^[^\d]{0,6}(?:為[你您]推薦|推薦(?:物件|房屋|好[屋房]|房源|建案)|(?:熱門|相關|精選|好屋|社區|其他|更多|附近)推薦|[相類]似(?:物件|房|好)|猜[你您]喜歡|可能[也還會]?(?:喜歡|[感有]興趣)|[也還]看[了過]|看了又看|(?:其他|熱門|附近|周邊)(?:物件|房源|好[屋房])|實價登錄|成交(?:行情|紀錄|記錄)|(?:近期|最新)成交|(?:周邊|社區)行情)[^\d]{0,8}$/;
const DETAILS_HEADING_PATTERN = /^.{0,2}(?:(?:基本|房屋|物件|謄本|建物)(?:資[料訊]|介紹|詳情)|坪數說明|屋況)/;
export const PRICE_PATTERN = /\d ?[萬億元]|\d,\d{3}|\/月/;
export const AREA_PATTERN = /\d ?坪|坪數?:? ?\d/;
export const STREET_ADDRESS_PATTERN = /[區市鎮鄉].{1,6}[路街]/;
const SECTION_LOOKAHEAD_CELL_COUNT = 16;
const MIN_SIDEBAR_OFFSET_RATIO = 2 / 3;
/** In text heights. */
const MAX_HEADING_INDENT = 8;

const SEARCH_FIELD_NAMES = ['位置', '區域', '租金', '售金', '售價', '總價', '坪數', '樓層', '屋齡'];
const SEARCH_FILTER_PATTERN = new RegExp(
  `^(?:${SEARCH_FIELD_NAMES.join('|')})?[ :]{0,2}不限 ?[^ ,/|]|^(?:搜尋|篩選|訂閱)條件`,
);

const AGENCY_PATTERN = /門市|加盟店|直營店|分店|分公司|有限公司|(?:房屋|不動產|地產|房產).{0,8}店(?!面)/;
const AGENCY_ADDRESS_PATTERN = new RegExp(`(?:${AGENCY_PATTERN.source})[ :|(),】-]{0,4}(?:地址[ :]{0,2})?`);
const ADDRESS_PATTERN = /^[\d |]{0,6}[\u3400-\u9FFF]{1,8}[市縣區鄉鎮路街][^ ,|]{0,30}/;
const HOUSE_NUMBER_PATTERN = /[路街道段巷弄] ?[\d之-]{1,7} ?號/;

/** Removes the parts of a page that have prices, areas or addresses but do not describe a listed home. */
export function removeUnrelatedCells(cells: readonly AdCell[]): AdCell[] {
  const contentCells = removeReactionCounts(removeSearchFilters(cells));
  return removeAgencyAddresses(removeOtherHomeSections(contentCells));
}

/** Removes the rows of search options above a list, such as 位置 不限 中正區 大同區, in one cell or in several. */
function removeSearchFilters(cells: readonly AdCell[]): AdCell[] {
  let filterBox: TextBox | undefined;
  return cells.filter(({text, box}, index) => {
    if (text === '不限' && SEARCH_FIELD_NAMES.some((name) => cells[index - 1]?.text.startsWith(name))) {
      filterBox = box;
    }
    return !SEARCH_FILTER_PATTERN.test(text) && (filterBox === undefined || !isSameRow(box, filterBox));
  });
}

/** Removes the like count of a post, such as 1.2萬, which shares a row with its comment count. */
function removeReactionCounts(cells: readonly AdCell[]): AdCell[] {
  const countsBox = cells.find(({text}) => /[\d萬] ?(?:則留言|次分享)/.test(text))?.box;
  return cells.filter(({text, box}) => countsBox === undefined || !isSameRow(box, countsBox) || /[元坪區]/.test(text));
}

/** Removes recommended listings and past transactions, which follow the main listing under their own headings. */
function removeOtherHomeSections(cells: readonly AdCell[]): AdCell[] {
  const pageWidth = cells.reduce((width, {box}) => Math.max(width, box.left + box.width), 0);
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
    return heading === undefined || cell.box.left + cell.box.width < getSectionLeft(heading.box, pageWidth);
  });
}

/** A sidebar starts at its heading, whereas another heading can be indented or centered. */
function getSectionLeft({left, height}: TextBox, pageWidth: number): number {
  return left > MIN_SIDEBAR_OFFSET_RATIO * pageWidth ? left : left - MAX_HEADING_INDENT * height;
}

/** Removes the addresses of agencies, so that neither their street nor their floor is taken for the home's. */
function removeAgencyAddresses(cells: readonly AdCell[]): AdCell[] {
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
  const neighborTexts = [findNeighbor(cells, index, 'left', 40), ...precedingCells].map((other) => other?.text ?? '');
  return (
    neighborTexts.some((text) => AGENCY_PATTERN.test(text)) &&
    !neighborTexts.some((text) => HOUSE_NUMBER_PATTERN.test(text))
  );
}

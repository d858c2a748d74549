import {normalizeAdText} from './ad-text.ts';
import {findNeighbor, isSameColumn, measureGap, sortInReadingOrder} from './cell-geometry.ts';
import {COST_ROLES, findLabels, isValueOfRole, type Label, type LabelRole} from './labels.ts';
import type {TextBox, TextLine} from './listing-fields.ts';

/** Characters past this count are ignored. A whole listing page has about 5,000. */
export const MAX_AD_TEXT_LENGTH = 20_000;

/** A piece of an ad whose text includes the label and the unit that stood in cells of their own. */
export interface AdCell {
  text: string;
  box: TextBox;
  /** The text height divided by the ad's median text height. */
  relativeSize: number;
  labels: Label[];
}

type Fragment = Pick<AdCell, 'text' | 'box'>;
type Continuation = readonly [endPattern: RegExp, startPattern: RegExp];

const MIN_CONFIDENCE = 0.5;
const MAX_COST_SIZE_RATIO = 1.6;
const TAG_ROLES: readonly LabelRole[] = ['otherAmount', 'managementFee', 'parking'];

// Gaps are in text heights.
const MAX_UNIT_GAP = 8;
const MAX_ADJACENT_VALUE_GAP = 5;
const MAX_STACKED_VALUE_GAP = 2;
const MAX_ROW_VALUE_GAP = 40;
const GAP_TOLERANCE = 0.3;
const PASTED_ROW_PITCH = 1.5;
/** Blank lines add enough to separate two listings, but too little to separate a label from its value. */
const PARAGRAPH_GAP = 0.4;

/** A cell that matches the first pattern continues in a cell to its right that matches the second. */
const ROW_CONTINUATIONS: readonly Continuation[] = [
  [/\d$/, /^(?:[萬億]元?|[元坪年樓層房廳衛]|個月|平方公尺|m2|f)(?![\u3400-\u9FFFa-z]|\/廳)|^\/|^[,.]\d/],
  [/\d ?[萬元f樓層]$/, /^(?:\/|元(?![\u3400-\u9FFF]))/],
  [/[\df樓層] ?\/$|\$$|\d億$/, /^(?:共 ?)?\d|^[月坪]$/],
  [/\d ?[房廳]$/, /^\d ?(?:[廳衛]|$)/],
  [/^[總售單租坪屋樓格地車權建]$/, /^[價金數齡層別高局址位狀坪](?![\u3400-\u9FFF])/],
];
/** The same for the cell below: a line can wrap inside a price, between two floors and anywhere in an address. */
const LINE_WRAPS: readonly Continuation[] = [
  [/\d$/, /^(?:萬元?|元|坪)(?![\u3400-\u9FFF])/],
  [/\d ?[f樓] ?\/$/, /^\d{1,2} ?[f樓]/],
  [/\d ?[f樓]$/, /^\/ ?\d{1,2} ?[f樓]/],
  [/(?<![\d,])\d{1,3},$/, /^\d{3} ?[元萬]/],
  [/[\u3400-\u9FFF]$/, /^[^東西南北中]區-|^區(?![域段])/],
  [/區$/, /^-[\u3400-\u9FFF]{2,5}[路街道]/],
  [/區-[^\d路街道巷 ,|/]{1,4}$/, /^[\u3400-\u9FFF]{0,3}[路街]/],
  [/[路街道][一二三四五六七八九]?$/, /^[一二三四五六七八九]?段/],
];
// Two labels can share a cell, followed by both values: 建坪/地坪 45.2坪/20.1坪.
const FIRST_OF_TWO_LABELS_PATTERN = /^[\u3400-\u9FFF]{2,4}\/$/;
const PAIRED_VALUES_PATTERN = /\/([\u3400-\u9FFF]{2,4})[ :]{0,3}(\d[\d,.]{0,9} ?[坪萬元年]?) ?\/ ?(?=\d)/g;
// On listing sites these words are links, which can stand above the price.
const LINK_PATTERN = /^(?:實價登錄|.{0,2}行情|估價)[ >]{0,2}$/;

/** Turns recognized or pasted lines into cells in reading order. */
export function buildAdCells(lines: readonly TextLine[]): AdCell[] {
  const fragments = sortInReadingOrder(createFragments(lines));
  const heights = fragments.map(({box}) => box.height).sort((first, second) => first - second);
  const medianHeight = heights[Math.floor((heights.length - 1) / 2)] ?? 1;
  attachRoomHeaders(fragments);
  joinContinuations(fragments);
  attachLabels(fragments);
  return fragments
    .filter(({text}) => text !== '')
    .map(({text, box}) => ({text: separatePairedValues(text), box}))
    .map(({text, box}) => ({text, box, relativeSize: box.height / medianHeight, labels: findLabels(text)}));
}

/** Slashes also separate whole items, as in 32坪/屋齡12年/8F, so the text before the first slash must be a label. */
function separatePairedValues(text: string): string {
  return text.replace(PAIRED_VALUES_PATTERN, (match, secondLabel: string, firstValue: string, offset: number) =>
    findTrailingLabel(text.slice(0, offset)) === undefined ? match : `:${firstValue} ${secondLabel}:`,
  );
}

function createFragments(lines: readonly TextLine[]): Fragment[] {
  const fragments: Fragment[] = [];
  let remainingLength = MAX_AD_TEXT_LENGTH;
  let rowTop = 0;
  let isAfterBlankLine = false;
  for (const {text, box, confidence = 1} of lines) {
    const lineText = text.slice(0, remainingLength);
    remainingLength -= lineText.length;
    if (confidence < MIN_CONFIDENCE || !/[^\s:：|]/.test(lineText)) {
      isAfterBlankLine = true;
      continue;
    }
    rowTop += PASTED_ROW_PITCH + (isAfterBlankLine ? PARAGRAPH_GAP : 0);
    isAfterBlankLine = false;
    const cellTexts = box === undefined ? lineText.split('\t') : [lineText];
    cellTexts.forEach((cellText, columnIndex) => {
      fragments.push({text: normalizeAdText(cellText), box: box ?? createGridBox(rowTop, columnIndex)});
    });
  }
  return fragments.filter(({text}) => text !== '');
}

/** Pasted text is laid out as a table of lines and tab stops, so that the rules for images apply to it too. */
function createGridBox(top: number, columnIndex: number): TextBox {
  return {left: 10 * columnIndex, top, width: 8, height: 1};
}

/** Moves the column headers 房, 廳 and 衛 to the counts below them. After a count, such a cell is that count's unit. */
function attachRoomHeaders(fragments: Fragment[]): void {
  fragments.forEach((fragment, index) => {
    if (
      !/^[房廳衛]$/.test(fragment.text) ||
      /\d$/.test(findNeighbor(fragments, index, 'left', MAX_UNIT_GAP)?.text ?? '')
    ) {
      return;
    }
    const count = findNeighbor(fragments, index, 'below', MAX_STACKED_VALUE_GAP);
    if (count !== undefined && /^\d$/.test(count.text)) {
      count.text += fragment.text;
      fragment.text = '';
    }
  });
}

/** Moves each unit to its number. A fragment whose text was moved is left empty. */
function joinContinuations(fragments: Fragment[]): void {
  // In reverse order, a line already holds its own continuation when it joins the line above.
  for (const [index, fragment] of [...fragments.entries()].reverse()) {
    for (let next = findContinuation(fragments, index); next !== undefined; next = findContinuation(fragments, index)) {
      fragment.text += next.text;
      fragment.box = {
        ...fragment.box,
        width: Math.max(fragment.box.width, next.box.left + next.box.width - fragment.box.left),
      };
      next.text = '';
    }
  }
}

function findContinuation(fragments: Fragment[], index: number): Fragment | undefined {
  const text = fragments[index]?.text ?? '';
  const right = findNeighbor(fragments, index, 'right', MAX_UNIT_GAP);
  if (right !== undefined && isContinuation(text, right.text, ROW_CONTINUATIONS)) {
    return right;
  }
  const below = findNeighbor(fragments, index, 'below', 1);
  return below !== undefined && isContinuation(text, below.text, LINE_WRAPS) ? below : undefined;
}

function isContinuation(text: string, nextText: string, continuations: readonly Continuation[]): boolean {
  return continuations.some(([endPattern, startPattern]) => endPattern.test(text) && startPattern.test(nextText));
}

/** Moves each label to its value. Every label tries the most usual layout before any label tries the next one. */
function attachLabels(fragments: Fragment[]): void {
  const pendingLabels = fragments.map(({text}) => findTrailingLabel(text));
  const layouts: ((index: number, label: Label) => (Fragment | undefined)[])[] = [
    (index) => [findNeighbor(fragments, index, 'right', MAX_ADJACENT_VALUE_GAP)],
    (index, label) => listStackedNeighbors(fragments, index, label),
    (index) => [findNeighbor(fragments, index, 'right', MAX_ROW_VALUE_GAP)],
  ];
  for (const listNeighbors of layouts) {
    fragments.forEach((fragment, index) => {
      const label = pendingLabels[index];
      if (label === undefined) {
        return;
      }
      const value = listNeighbors(index, label).find(
        (neighbor) =>
          neighbor && isUnlabeledValue(neighbor.text, label) && !isHeadlineBesideTag(neighbor, fragment, label),
      );
      if (value !== undefined) {
        value.text = `${label.text}:${value.text}`;
        fragment.text = fragment.text.slice(0, -label.text.length).trim();
        pendingLabels[index] = undefined;
      }
    });
  }
}

/** Finds a label that ends the text and is not merely the last word of a title. */
function findTrailingLabel(text: string): Label | undefined {
  const label = findLabels(text).at(-1);
  if (label === undefined || label.end < text.length || label.isFeature) {
    return undefined;
  }
  const textBefore = text.slice(0, label.start);
  if (FIRST_OF_TWO_LABELS_PATTERN.test(textBefore)) {
    return {...label, text, start: 0};
  }
  return /^\D{0,2}$|[ /]$/.test(textBefore) ? label : undefined;
}

/** Lists the cells below and above a label. The one above comes first only when it is clearly nearer. */
function listStackedNeighbors(fragments: Fragment[], index: number, label: Label): (Fragment | undefined)[] {
  const {box, text = ''} = fragments[index] ?? {};
  // In 35坪 權狀, the label belongs to the value in its own cell.
  if (box === undefined || /\d/.test(text.slice(0, label.start)) || LINK_PATTERN.test(label.text)) {
    return [];
  }
  const [below, above] = (['below', 'above'] as const)
    .map((direction) => findNeighbor(fragments, index, direction, MAX_STACKED_VALUE_GAP))
    .map((neighbor) => (neighbor && isSameColumn(box, neighbor.box) ? neighbor : undefined));
  // The price often stands above the label of a cost whose own value is blank.
  if (above === undefined || COST_ROLES.includes(label.role)) {
    return [below];
  }
  const isBelowFirst = below !== undefined && measureGap(box, below.box) <= measureGap(box, above.box) + GAP_TOLERANCE;
  return isBelowFirst ? [below, above] : [above, below];
}

/** A cost is never in much larger text than its label; that is the price beside a tag such as 車位. */
function isHeadlineBesideTag(value: Fragment, tag: Fragment, {role}: Label): boolean {
  return TAG_ROLES.includes(role) && value.box.height > MAX_COST_SIZE_RATIO * tag.box.height;
}

function isUnlabeledValue(text: string, label: Label): boolean {
  const valueText = text.replace(/^: ?/, '');
  return isValueOfRole(valueText, label.role) && findLabels(valueText.split(/\d/, 1)[0] ?? '').length === 0;
}

import maxBy from 'lodash/maxBy.js';
import round from 'lodash/round.js';
import {NOTE_RANGES} from '../notes/note-limits.ts';
import {correctRoundingError} from '../text/numerals.ts';
import {parseArea} from '../text/parse-number.ts';
import type {AdCell} from './ad-cells.ts';
import {findMentions, getParsedValue, isInRange, isStandalone, type Mention, selectBestValue} from './candidates.ts';
import type {Label, LabelRole} from './labels.ts';
import type {ListingFields} from './listing-fields.ts';
import {STREET_ADDRESS_PATTERN} from './main-listing.ts';

export interface Area {
  mention: Mention;
  /** Ping, not rounded. */
  value: number;
  label: Label | undefined;
}

// 35.2坪, 九坪, 66m2. The groups are the numeral and its optional unit.
const AREA_PATTERN =
  /(?<![\d.li]|\d,)(\d{1,5}(?:[,.]\d{1,4}){0,2}|[一二兩三四五六七八九十][一二三四五六七八九十百]{0,4}(?=坪))( ?(?:坪|m2|平方公尺|平方米|平米|ping))?/g;
// Ranges and lists describe several homes: 22~30坪, 26坪起, 28、35坪, 26/32/38坪.
const RANGE_START_PATTERN = /^ ?[~\-至到、] ?\d[\d.]{0,6} ?坪|^(?:以[上下內]|起)/;
const RANGE_END_PATTERN = /\d ?坪? ?[~\-至到] ?$|(?<![\d,])\d\d坪?、$|(?<![\d,])(?:[2-9]\d ?[/|] ?){2}$/;
// A development lists its floor plans, as in 2房(28坪)、3房(42坪).
const FLOOR_PLANS_PATTERN = /房[ (]{0,2}[\d.~-]{1,9} ?坪[ )、,|/]{1,4}[\d二兩三四]房[ (]{0,2}[\d.~-]{1,9} ?坪/;
// A cell of only these characters lists facts, as in 整層住家|3房2廳|28坪|4f/5f, and is not a title.
const FACT_LIST_PATTERN =
  /^(?:[^\u3400-\u9FFF]|[房廳衛坪樓層年約]|整層住家|獨立套房|分租套房|雅房|電梯大樓|公寓|頂層加蓋){1,60}$/;
const TABLE_VALUE_PATTERN = /^約?\d+[.,]\d+ ?坪$/;
const OTHER_UNIT_PATTERN = /^ ?(?:[%萬元年個房廳衛米f]|樓(?![層別高])|[/~-]\d)/;

/** How strongly each label says that its value is the total. Areas of parts serve only when no total is shown. */
const TOTAL_SCORES: Partial<Record<LabelRole, number | null>> = {
  totalArea: 20,
  area: 16,
  sum: 11,
  usableArea: 9,
  interiorArea: 4,
  mainArea: 0,
  ancillaryArea: null,
  balconyArea: null,
  otherArea: null,
  parking: null,
};
const SCORES = {unlabeled: 10, afterFeature: 7, confirmed: 8, standalone: 2, factList: 2, decimal: 1, partial: -6};
const MAX_USUAL_PARKING_AREA_PING = 25;
const MAX_PARKING_SHARE = 0.6;

export function findAreas(cells: readonly AdCell[]): Area[] {
  const homeCells = cells.filter(({text}) => !FLOOR_PLANS_PATTERN.test(text));
  return findMentions(homeCells, AREA_PATTERN).flatMap((mention) => {
    const [numeral = '', unit] = mention.groups;
    const label = findAreaLabel(mention);
    const isRange = RANGE_START_PATTERN.test(mention.textAfter) || RANGE_END_PATTERN.test(mention.textBefore);
    if (isRange || (unit === undefined && !isAreaWithoutUnit(mention))) {
      return [];
    }
    const labelUnit = /m2|平方/.test(label?.text ?? '') ? 'm2' : '';
    // Homes have fewer than 1,000 ping, so a comma before one or two digits is a misread decimal point.
    const value = getParsedValue(parseArea(numeral.replace(/,(?=\d{1,2}$)/, '.') + (unit ?? labelUnit)));
    return value === null ? [] : [{mention, value, label}];
  });
}

/** `isConfirmed` tells whether the price equals a stated price per ping times the area. */
export function extractAreas(
  cells: readonly AdCell[],
  areas: readonly Area[],
  isConfirmed: (areaPing: number) => boolean,
): Pick<ListingFields, 'areaPing' | 'interiorAreaPing' | 'parkingAreaPing'> {
  const totalCandidates = removeParts(areas, cells).flatMap((area) => {
    const score = scoreTotalArea(area);
    // The price per ping also restores a decimal point that the recognizer missed.
    const divisors = Number.isInteger(area.value) && area.value > 100 ? [1, 10, 100] : [1];
    const confirmedValue = divisors.map((divisor) => area.value / divisor).find(isConfirmed);
    const bonus = confirmedValue === undefined || isInteriorPart(area) ? 0 : SCORES.confirmed;
    return score === null ? [] : [{value: confirmedValue ?? area.value, score: score + bonus}];
  });
  const areaPing = roundArea(selectBestValue(totalCandidates));
  const maxParkingArea = (areaPing ?? Infinity) * MAX_PARKING_SHARE;
  const parkingAreaPing = roundArea(
    findLabeledArea(
      areas.filter(({value}) => value < maxParkingArea),
      'parking',
    ),
  );
  const interiorArea = roundArea(calculateInteriorArea(areas));
  const maxInteriorArea = areaPing === null ? Infinity : round(areaPing - (parkingAreaPing ?? 0), 1);
  const interiorAreaPing = interiorArea !== null && interiorArea <= maxInteriorArea ? interiorArea : null;
  return {areaPing, interiorAreaPing, parkingAreaPing};
}

/** Removes the parts that would be taken for the total when a label or a value of a table is illegible. */
function removeParts(areas: readonly Area[], cells: readonly AdCell[]): Area[] {
  const largestTableValue = maxBy(areas.filter(isUnlabeledTableValue), 'value');
  const isTotalIllegible = cells.some(({text, labels: [label]}) => label?.role === 'totalArea' && label.text === text);
  return areas
    .filter((area) => !isUnlabeledTableValue(area) || area === largestTableValue)
    .filter((area) => !isTotalIllegible || !isInteriorPart(area));
}

function isInteriorPart({label}: Area): boolean {
  return label?.role === 'mainArea' || label?.role === 'interiorArea';
}

function isUnlabeledTableValue({mention}: Area): boolean {
  return TABLE_VALUE_PATTERN.test(mention.cell.text);
}

/** After a space, the name of a part starts the next item, as in 8坪 陽臺. */
function findAreaLabel({label, trailingLabel, textAfter}: Mention): Label | undefined {
  const isNextItem = /^ [^(]/.test(textAfter) && trailingLabel?.role !== 'totalArea';
  return [label, isNextItem ? undefined : trailingLabel].find(
    (candidate) => candidate && candidate.role in TOTAL_SCORES,
  );
}

/** `車位 1` and `陽臺 2` are counts, so the number of a part needs decimals or a label that says 坪 or 面積. */
function isAreaWithoutUnit({label, text, textAfter}: Mention): boolean {
  if (label === undefined || !(label.role in TOTAL_SCORES) || OTHER_UNIT_PATTERN.test(textAfter)) {
    return false;
  }
  return text.includes('.') || /坪|面積|權狀|大小|area|size|ping/.test(label.text);
}

function scoreTotalArea({mention, label, value}: Area): number | null {
  let labelScore = label === undefined ? SCORES.unlabeled : (TOTAL_SCORES[label.role] ?? null);
  const isDoubtfulParking = label?.role === 'parking' && (label.isFeature || value > MAX_USUAL_PARKING_AREA_PING);
  if (isDoubtfulParking || (label?.isFeature && label.text.endsWith(' '))) {
    labelScore = SCORES.afterFeature;
  }
  return labelScore === null ? null : labelScore + scoreContext(mention);
}

function scoreContext(mention: Mention): number {
  const isPartial = /不含[車公][^\d]{0,5}$/.test(mention.textBefore) || /^ ?\(不含[車公]/.test(mention.textAfter);
  const isInFactList = FACT_LIST_PATTERN.test(mention.cell.text) || STREET_ADDRESS_PATTERN.test(mention.textBefore);
  const decimalScore = mention.text.includes('.') ? SCORES.decimal : 0;
  return (
    (isStandalone(mention) ? SCORES.standalone : 0) +
    (isInFactList ? SCORES.factList : decimalScore) +
    (isPartial ? SCORES.partial : 0)
  );
}

/** The interior is the main building plus its ancillary parts, so the main building alone does not give it. */
function calculateInteriorArea(areas: readonly Area[]): number | null {
  const mainArea = findLabeledArea(areas, 'mainArea');
  const ancillaryArea = findLabeledArea(areas, 'ancillaryArea');
  const statedArea = findLabeledArea(areas, 'interiorArea');
  const addedArea = ancillaryArea ?? (statedArea === null ? findLabeledArea(areas, 'balconyArea') : null);
  return mainArea !== null && addedArea !== null ? correctRoundingError(mainArea + addedArea) : statedArea;
}

function findLabeledArea(areas: readonly Area[], role: LabelRole): number | null {
  const labeledAreas = areas.filter(({label}) => label?.role === role);
  return selectBestValue(labeledAreas.map(({value}) => ({value, score: Number.isInteger(value) ? 0 : SCORES.decimal})));
}

function roundArea(value: number | null): number | null {
  return isInRange(value, NOTE_RANGES.areaPing) ? round(value, 1) : null;
}

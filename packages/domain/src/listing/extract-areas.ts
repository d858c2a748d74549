import maxBy from 'lodash/maxBy.js';
import round from 'lodash/round.js';
import {NOTE_RANGES} from '../notes/note-limits.ts';
import {correctRoundingError} from '../text/numerals.ts';
import type {AdCell} from './ad-cells.ts';
import type {Area} from './areas.ts';
import {isInRange, isStandalone, type Mention, selectBestValue} from './candidates.ts';
import type {LabelRole} from './labels.ts';
import type {ListingFields} from './listing-fields.ts';
import {STREET_ADDRESS_PATTERN} from './main-listing.ts';

// A cell of only these characters lists facts, as in 整層住家|3房2廳|28坪|4f/5f, and is not a title.
const FACT_LIST_PATTERN =
  /^(?:[^\u3400-\u9FFF]|[房廳衛坪樓層年約]|整層住家|獨立套房|分租套房|雅房|電梯大樓|公寓|頂層加蓋){1,60}$/;
const TABLE_VALUE_PATTERN = /^約?\d+[.,]\d+ ?坪$/;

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

/** `isConfirmed` tells whether the price equals a stated price per ping times the area. */
export function extractAreas(
  cells: readonly AdCell[],
  areas: readonly Area[],
  isConfirmed: (areaPing: number) => boolean,
): Pick<ListingFields, 'areaPing' | 'interiorAreaPing' | 'parkingAreaPing'> {
  const totalCandidates = removeParts(removeAreaWithoutParking(areas), cells).flatMap((area) => {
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

/** A sheet can state the area both without parking and with it, under labels that do not tell which is which. */
function removeAreaWithoutParking(areas: readonly Area[]): readonly Area[] {
  const parkingArea = findLabeledArea(areas, 'parking');
  const statedValues = new Set(areas.map(({value}) => round(value, 2)));
  return parkingArea ? areas.filter(({value}) => !statedValues.has(round(value + parkingArea, 2))) : areas;
}

function isInteriorPart({label}: Area): boolean {
  return label?.role === 'mainArea' || label?.role === 'interiorArea';
}

function isUnlabeledTableValue({mention}: Area): boolean {
  return TABLE_VALUE_PATTERN.test(mention.cell.text);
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

import get from 'lodash/get.js';
import {formatFloorNumber} from '../format/format-home.ts';
import {formatNumber, MAX_FRACTION_DIGITS} from '../format/format-number.ts';
import {TEN_THOUSAND} from '../text/numerals.ts';
import {
  parseAmount,
  parseArea,
  parseBuildingAge,
  type ParsedNumber,
  parseFloor,
  parsePrice,
  parseQuantity,
} from '../text/parse-number.ts';
import type {DealType} from './note-enums.ts';
import type {NoteFormValues} from './note-form-values.ts';
import {NOTE_RANGES, type NumberRange} from './note-limits.ts';

/** `parseText` is the inverse of `formatValue` for every value in `range`. */
interface NumberField {
  range: NumberRange;
  parseText(text: string, dealType: DealType): ParsedNumber;
  formatValue(value: number, dealType: DealType): string;
}

function formatValue(value: number): string {
  return formatNumber(value, MAX_FRACTION_DIGITS);
}

function formatPriceValue(price: number, dealType: DealType): string {
  return formatValue(dealType === 'buy' ? price / TEN_THOUSAND : price);
}

const PRICE_FIELD: NumberField = {range: NOTE_RANGES.price, parseText: parsePrice, formatValue: formatPriceValue};
const AREA_FIELD: NumberField = {range: NOTE_RANGES.areaPing, parseText: parseArea, formatValue};
const ROOM_COUNT_FIELD: NumberField = {range: NOTE_RANGES.roomCount, parseText: parseQuantity, formatValue};
const MONTHLY_FEE_FIELD: NumberField = {range: NOTE_RANGES.monthlyFee, parseText: parseAmount, formatValue};

/** The numbers of a note that the user types, by path. */
export const NUMBER_FIELDS = {
  price: PRICE_FIELD,
  areaPing: AREA_FIELD,
  floor: {range: NOTE_RANGES.floor, parseText: parseFloor, formatValue: formatFloorNumber},
  totalFloors: {range: NOTE_RANGES.totalFloors, parseText: parseFloor, formatValue},
  buildingAgeYears: {range: NOTE_RANGES.buildingAgeYears, parseText: parseBuildingAge, formatValue},
  bedroomCount: ROOM_COUNT_FIELD,
  livingRoomCount: ROOM_COUNT_FIELD,
  bathroomCount: ROOM_COUNT_FIELD,
  interiorAreaPing: AREA_FIELD,
  parkingPrice: {
    range: NOTE_RANGES.price,
    parseText: (text) => parsePrice(text, 'buy'),
    formatValue: (price) => formatPriceValue(price, 'buy'),
  },
  parkingAreaPing: AREA_FIELD,
  managementFee: MONTHLY_FEE_FIELD,
  otherMonthlyFees: MONTHLY_FEE_FIELD,
  electricityPricePerKwh: {range: NOTE_RANGES.electricityPricePerKwh, parseText: parseQuantity, formatValue},
  depositMonths: {range: NOTE_RANGES.depositMonths, parseText: parseQuantity, formatValue},
  'privateDetails.offerPrice': PRICE_FIELD,
} satisfies Record<string, NumberField>;

export type NumberFieldPath = keyof typeof NUMBER_FIELDS;

export const NUMBER_FIELD_PATHS = Object.keys(NUMBER_FIELDS) as NumberFieldPath[];

export function isNumberFieldPath(path: string): path is NumberFieldPath {
  return path in NUMBER_FIELDS;
}

export function formatNumberField(path: NumberFieldPath, value: number | null, dealType: DealType): string {
  return value === null ? '' : NUMBER_FIELDS[path].formatValue(value, dealType);
}

/** Blank text has the value null. The range is not checked. */
export function parseNumberField(values: NoteFormValues, path: NumberFieldPath): ParsedNumber | {value: null} {
  const text = get(values, path);
  return text.trim() === '' ? {value: null} : NUMBER_FIELDS[path].parseText(text, values.dealType);
}

/** The number in a field that is being typed, or null when its text is blank, malformed or out of range. */
export function readNumberField(values: NoteFormValues, path: NumberFieldPath): number | null {
  const {min, max} = NUMBER_FIELDS[path].range;
  const parsed = parseNumberField(values, path);
  const value = 'value' in parsed ? parsed.value : null;
  return value !== null && value >= min && value <= max ? value : null;
}

export function readNumberFields<Path extends NumberFieldPath>(
  values: NoteFormValues,
  paths: readonly Path[],
): Record<Path, number | null> {
  return Object.fromEntries(paths.map((path) => [path, readNumberField(values, path)])) as Record<Path, number | null>;
}

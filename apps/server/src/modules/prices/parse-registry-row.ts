import {parseAddress} from '@viewing-notes/domain/geography/address';
import {isDistrictOfCity, normalizeRegionName} from '@viewing-notes/domain/geography/districts';
import type {BuildingType, DealType, RentalType} from '@viewing-notes/domain/notes/note-enums';
import {NOTE_RANGES, type NumberRange} from '@viewing-notes/domain/notes/note-limits';
import {parseNumeral} from '@viewing-notes/domain/text/numerals';
import {SQUARE_METERS_PER_PING} from '@viewing-notes/domain/text/parse-number';
import memoize from 'lodash/memoize.js';
import round from 'lodash/round.js';
import {DateTime} from 'luxon';
import {CITIES_WITHOUT_REGISTERED_DISTRICTS, type PriceTransaction} from './price-transaction.ts';
import {type RegistryFields, type RegistryRow, ROC_YEAR_OFFSET} from './registry-row.ts';

export type SkipCause =
  | 'wrong_column_count'
  | 'not_a_home'
  | 'non_market_deal'
  | 'subsidized_rental'
  | 'missing_id'
  | 'unknown_district'
  | 'invalid_date'
  | 'invalid_price'
  | 'invalid_area';

const HOME_SUBJECT_PATTERN = /^(房地|租賃房屋)/;
/** Related parties, forced or government sales, defective or stigmatized homes, bare shells and leaseholds. */
const NON_MARKET_PATTERN =
  /親友|特殊關係|建商與地主間|急買|急賣|債務|法拍|標售|協議價購|政府機關|瑕疵物件|民情風俗|[凶兇]宅|毛胚|地上權|市場攤位/;
const SUBSIDIZED_PATTERN = /社會住宅|包租代管/;

/** Keyed by 建物型態 without its parenthesized definition. */
const BUILDING_TYPE_BY_LABEL = new Map<string, BuildingType>([
  ['公寓', 'walk_up'],
  ['華廈', 'mid_rise'],
  ['住宅大樓', 'high_rise'],
  ['透天厝', 'townhouse'],
]);

const RENTAL_TYPE_BY_LABEL = new Map<string, RentalType>([
  ['整棟(戶)出租', 'whole_home'],
  ['分層出租', 'whole_home'],
  ['獨立套房', 'studio'],
  ['分租套房', 'shared_suite'],
  ['分租雅房', 'room'],
]);

// An archive repeats a few thousand distinct dates and floors.
const parseCachedRocDate = memoize(parseRocDate);
const parseCachedFloor = memoize(parseFloor);

export function parseRegistryRow({dealType, city, fields}: RegistryRow): PriceTransaction | {skipCause: SkipCause} {
  if (fields === null) {
    return {skipCause: 'wrong_column_count'};
  }
  const homeType = parseHomeType(dealType, fields);
  if (homeType === null) {
    return {skipCause: 'not_a_home'};
  }
  if (NON_MARKET_PATTERN.test(fields.remarks)) {
    return {skipCause: 'non_market_deal'};
  }
  if (dealType === 'rent' && SUBSIDIZED_PATTERN.test(`${fields.rentalService} ${fields.remarks}`)) {
    return {skipCause: 'subsidized_rental'};
  }
  if (fields.id === '') {
    return {skipCause: 'missing_id'};
  }
  const districtName = normalizeRegionName(fields.district);
  const district = isDistrictOfCity(districtName, city) ? districtName : null;
  if (district === null && !CITIES_WITHOUT_REGISTERED_DISTRICTS.includes(city)) {
    return {skipCause: 'unknown_district'};
  }
  const transactedOn = parseCachedRocDate(fields.transactedOn);
  if (transactedOn === null) {
    return {skipCause: 'invalid_date'};
  }
  const price = parsePrice(fields.price);
  if (price === null) {
    return {skipCause: 'invalid_price'};
  }
  const areaPing = parseAreaPing(fields.area);
  if (areaPing === null) {
    return {skipCause: 'invalid_area'};
  }

  const address = fields.address.normalize('NFKC').replace(`${city}${city}`, city);
  const {road, section, lane} = parseAddress(address);
  return {
    id: fields.id,
    dealType,
    city,
    district,
    address,
    road,
    section,
    lane,
    transactedOn,
    price,
    areaPing,
    hasParking: fields.subject.includes('車位'),
    parkingPrice: keepBelowTotal(parsePrice(fields.parkingPrice), price),
    parkingAreaPing: keepBelowTotal(parseAreaPing(fields.parkingArea), areaPing),
    floor: parseCachedFloor(fields.floor),
    totalFloors: parseCachedFloor(fields.totalFloors),
    completedOn: parseCachedRocDate(fields.completedOn),
    ...homeType,
  };
}

/** Returns null for land, parking spaces, commercial buildings, and business leases, which have no rental type. */
function parseHomeType(
  dealType: DealType,
  fields: RegistryFields,
): Pick<PriceTransaction, 'buildingType' | 'rentalType'> | null {
  const buildingType = BUILDING_TYPE_BY_LABEL.get(fields.buildingType.replace(/\(.*/, ''));
  const rentalType = dealType === 'rent' ? RENTAL_TYPE_BY_LABEL.get(fields.rentalType ?? '') : null;
  if (!HOME_SUBJECT_PATTERN.test(fields.subject) || buildingType === undefined || rentalType === undefined) {
    return null;
  }
  return {buildingType, rentalType};
}

/** Converts `1141203` to `2025-12-03`. */
function parseRocDate(text: string): string | null {
  const match = /^(\d{2,3})(\d{2})(\d{2})$/.exec(text);
  return match && DateTime.utc(Number(match[1]) + ROC_YEAR_OFFSET, Number(match[2]), Number(match[3])).toISODate();
}

/** Reads `十二層`, `地下一層` or `12`. Of a list such as `一層，騎樓` the first item counts; `全` (all floors) is null. */
function parseFloor(text: string): number | null {
  const numeral = parseNumeral(text.replace(/^地下|層.*/g, ''));
  const level = 'value' in numeral ? keepInRange(Math.trunc(numeral.value), NOTE_RANGES.totalFloors) : null;
  return level !== null && text.startsWith('地下') ? -level : level;
}

/** The registry writes 0 for an unknown price or area, which is out of range and so becomes null. */
function parsePrice(text: string): number | null {
  return keepInRange(Math.round(Number(text)), NOTE_RANGES.price);
}

function parseAreaPing(squareMeters: string): number | null {
  return keepInRange(round(Number(squareMeters) / SQUARE_METERS_PER_PING, 2), NOTE_RANGES.areaPing);
}

function keepInRange(value: number, {min, max}: NumberRange): number | null {
  return value >= min && value <= max ? value : null;
}

function keepBelowTotal(part: number | null, total: number): number | null {
  return part !== null && part < total ? part : null;
}

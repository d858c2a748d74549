import maxBy from 'lodash/maxBy.js';
import {searchDistricts} from '../geography/district-search.ts';
import {findRegionMentions, type RegionMention} from '../geography/region-mentions.ts';
import {formatStreet, parseLeadingStreet, type Street} from '../geography/street.ts';
import type {AdCell} from './ad-cells.ts';
import {getOnlyValue} from './candidates.ts';
import {findNeighbor} from './cell-geometry.ts';
import type {Label} from './labels.ts';
import type {ListingFields} from './listing-fields.ts';

/** Maps a city and district, such as 臺北市大安區, to its roads without sections. 台 is written as 臺. */
export type RoadNames = ReadonlyMap<string, ReadonlySet<string>>;

interface StreetAddress {
  street: Street;
  /** The alley, house number and floor. */
  houseNumber: string;
  /** More words follow, as in a title. */
  isInSentence: boolean;
}

interface AddressCandidate {
  region: Pick<RegionMention, 'cities' | 'district' | 'hasCityName'>;
  streetAddress: StreetAddress | null;
  hasHomeLabel?: boolean;
  score: number;
}

const SCORES = {district: 6, homeLabel: 6, label: 3, street: 5, streetInSentence: 2, city: 1, standalone: 1};
const MAX_STREET_LENGTH = 48;
const HAN_PATTERN = /[\u3400-\u9FFF]/;
// A recognizer can read the hyphen of 永和區-中正路 as 一.
const STREET_SEPARATOR_PATTERN = /^[ \-|/,>:~.]{1,3}|^一(?=[\u3400-\u9FFF]{2,4}[路街])(?![心德])/;
const STREET_ITEM_PATTERN = /(?:[路段號]|[^老]街|大道|\d巷) ?$/;
const HOUSE_NUMBER_PATTERN =
  /^(?: ?\d{1,3} ?弄)?(?: ?\d{1,4}(?:[之-]\d{1,3})? ?號(?:之\d{1,2})?(?: ?\d{1,2} ?樓(?! ?\/)(?:之\d{1,2})?)?)?/;
// 東區 is also a quarter of Taipei, and 新社區 and 大社區 also mean a new and a large housing complex.
const COMMON_WORD_DISTRICT_PATTERN = /^.區$|[社市園]區$/;
const NEARBY_PATTERN = /(?:[近鄰往到距達]|直通|至 ?)$/;

/** The city stays null when several cities have the district and neither the ad nor `roadNames` tells them apart. */
export function extractAddress(
  cells: readonly AdCell[],
  roadNames: RoadNames | undefined,
): Pick<ListingFields, 'address' | 'city' | 'district'> {
  const candidates = removeBusinessAddresses(cells.flatMap((cell, index) => listCandidates(cell, cells, index)));
  const best = maxBy(candidates, 'score');
  if (best === undefined) {
    return {address: formatStreetAddress(findOnlyStreetItem(cells)) || null, city: null, district: null};
  }
  if (isListOfRegions(best, candidates)) {
    return {address: null, city: null, district: null};
  }
  // Forms can state the district and the street in separate fields.
  const region = best.region.cities.length > 0 ? best.region : (candidates.find(hasDistrict)?.region ?? best.region);
  const streetAddress =
    best.streetAddress ??
    candidates.find((other) => other.region.cities.length === 0)?.streetAddress ??
    findOnlyStreetItem(cells);
  const {district} = region;
  const namedCities = candidates.flatMap((other) => (other.region.hasCityName ? other.region.cities : []));
  const road = streetAddress?.street.road ?? '';
  const city =
    getOnlyValue(region.cities) ??
    getOnlyValue(region.cities.filter((name) => namedCities.includes(name))) ??
    getOnlyValue(region.cities.filter((name) => roadNames?.get(`${name}${district}`)?.has(road)));
  const streetText = formatStreetAddress(streetAddress);
  const address = district === null && streetText === '' ? null : `${city ?? ''}${district ?? ''}${streetText}`;
  return {address, city, district};
}

function listCandidates(cell: AdCell, cells: readonly AdCell[], cellIndex: number): AddressCandidate[] {
  const addressLabels = cell.labels.filter(({role}) => role === 'address' || role === 'homeAddress');
  const hasHomeLabel = addressLabels.some(({role}) => role === 'homeAddress');
  const labelScore = hasHomeLabel ? SCORES.homeLabel : SCORES.label;
  const regions = findRegionMentions(cell.text);
  if (regions.length === 0) {
    return addressLabels.slice(0, 1).flatMap((label) => parseAddressWithoutRegion(cell.text, label));
  }
  return regions.flatMap((region) => {
    const textBefore = cell.text.slice(Math.max(0, region.start - 2), region.start);
    const textAfter = cell.text.slice(region.end, region.end + MAX_STREET_LENGTH);
    const isLabeled = addressLabels.length > 0;
    const streetAddress =
      parseStreetAddress(textAfter) ??
      parseContinuedStreet(textAfter, isLabeled || region.hasCityName, cells, cellIndex);
    const isStandalone = !HAN_PATTERN.test(textBefore.slice(-1) + textAfter.charAt(0));
    const isCommonWord =
      COMMON_WORD_DISTRICT_PATTERN.test(region.district ?? '') && !region.hasCityName && !isStandalone;
    if (NEARBY_PATTERN.test(textBefore) || (isCommonWord && (streetAddress === null || streetAddress.isInSentence))) {
      return [];
    }
    const score =
      (isLabeled ? labelScore : 0) +
      (region.district === null ? 0 : SCORES.district) +
      (region.hasCityName ? SCORES.city : 0) +
      (streetAddress === null ? Number(isStandalone) * SCORES.standalone : scoreStreet(streetAddress));
    return [{region, streetAddress, hasHomeLabel, score}];
  });
}

/** Of two addresses on different roads, the one with a house number is a business's, unless its label says otherwise. */
function removeBusinessAddresses(candidates: AddressCandidate[]): AddressCandidate[] {
  const homeRoad = candidates.find(
    ({streetAddress}) => streetAddress?.houseNumber === '' && !streetAddress.isInSentence,
  )?.streetAddress?.street.road;
  return candidates.filter(
    ({streetAddress, hasHomeLabel}) =>
      homeRoad === undefined || hasHomeLabel || !streetAddress?.houseNumber || streetAddress.street.road === homeRoad,
  );
}

/** After a label, a street alone or a district without its suffix (板橋文化路) is an address too. */
function parseAddressWithoutRegion(cellText: string, label: Label): AddressCandidate[] {
  const text = cellText.slice(label.end, label.end + MAX_STREET_LENGTH);
  const stem = text.slice(0, 2);
  const matches = searchDistricts(stem).filter(({district}) => district.slice(0, -1) === stem);
  const streetAfterStem = /^.{2}[^路街]{2}/.test(text) ? parseStreetAddress(text.slice(2)) : null;
  const streetAddress = parseStreetAddress(text);
  const district = matches[0]?.district;
  if (
    district !== undefined &&
    streetAddress === null &&
    (streetAfterStem !== null || !HAN_PATTERN.test(text.charAt(2)))
  ) {
    const cities = matches.filter((match) => match.district === district).map(({city}) => city);
    return [{region: {cities, district, hasCityName: false}, streetAddress: streetAfterStem, score: SCORES.district}];
  }
  const region = {cities: [], district: null, hasCityName: false};
  return streetAddress === null ? [] : [{region, streetAddress, score: SCORES.label}];
}

/** Finds a street that is an item of its own, as in 大安區|整層住家|復興南路二段. Several such streets are a map's. */
function findOnlyStreetItem(cells: readonly AdCell[]): StreetAddress | null {
  const streetAddresses = cells
    .flatMap(({text}) => text.split(/[|,()]/))
    .filter((item) => STREET_ITEM_PATTERN.test(item) && findRegionMentions(item).length === 0)
    .map(parseStreetAddress)
    .filter(isWholeStreet);
  return getOnlyValue(streetAddresses);
}

/** The street can be in the next cell, and a labeled or full address can wrap in the middle of the road's name. */
function parseContinuedStreet(
  textAfter: string,
  canWrap: boolean,
  cells: readonly AdCell[],
  cellIndex: number,
): StreetAddress | null {
  if (!(canWrap ? /^[ \-\u3400-\u9FFF]{0,4}$/ : /^[ \-|/]{0,3}$/).test(textAfter)) {
    return null;
  }
  const neighbors = [findNeighbor(cells, cellIndex, 'right', 6), findNeighbor(cells, cellIndex, 'below', 1)];
  const streetAddresses = neighbors
    .filter((neighbor) => neighbor !== undefined)
    .map(({text}) => parseStreetAddress(textAfter + text.replace(/^地址:/, '')));
  return streetAddresses.find(isWholeStreet) ?? null;
}

function isWholeStreet(streetAddress: StreetAddress | null): boolean {
  return streetAddress !== null && !streetAddress.isInSentence;
}

function parseStreetAddress(text: string): StreetAddress | null {
  const streetText = text.slice(0, MAX_STREET_LENGTH).replace(STREET_SEPARATOR_PATTERN, '');
  const match = parseLeadingStreet(streetText);
  if (match === null) {
    return null;
  }
  const houseNumber = HOUSE_NUMBER_PATTERN.exec(streetText.slice(match.length))?.[0] ?? '';
  const isInSentence = houseNumber === '' && HAN_PATTERN.test(streetText.charAt(match.length));
  return {street: match.street, houseNumber: houseNumber.replaceAll(' ', ''), isInSentence};
}

function formatStreetAddress(streetAddress: StreetAddress | null): string {
  return streetAddress === null ? '' : formatStreet(streetAddress.street) + streetAddress.houseNumber;
}

function scoreStreet({isInSentence}: StreetAddress): number {
  return isInSentence ? SCORES.streetInSentence : SCORES.street;
}

/** Several regions of equal rank without a street are a search filter or an agent's service area. */
function isListOfRegions(best: AddressCandidate, candidates: readonly AddressCandidate[]): boolean {
  const getName = ({region}: AddressCandidate): string | undefined => region.district ?? region.cities[0];
  return (
    best.streetAddress === null &&
    candidates.some((other) => other.score === best.score && getName(other) !== getName(best))
  );
}

function hasDistrict({region}: AddressCandidate): boolean {
  return region.district !== null;
}

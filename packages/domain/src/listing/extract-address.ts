import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import {CITIES} from '../geography/districts.ts';
import {findRegionMentions, type RegionMention} from '../geography/region-mentions.ts';
import type {AdCell} from './ad-cells.ts';
import {getOnlyValue} from './candidates.ts';
import type {Label} from './labels.ts';
import type {ListingFields} from './listing-fields.ts';
import {
  findOnlyStreetItem,
  formatStreetAddress,
  HAN_PATTERN,
  isWholeStreet,
  MAX_STREET_LENGTH,
  parseContinuedStreet,
  parseStreetAddress,
  type StreetAddress,
} from './street-address.ts';

/** Maps a city and district, such as 臺北市大安區, to its roads without sections. 台 is written as 臺. */
export type RoadNames = ReadonlyMap<string, ReadonlySet<string>>;

type Region = Pick<RegionMention, 'cities' | 'district' | 'hasCityName'>;

interface AddressCandidate {
  region: Region;
  streetAddress: StreetAddress | null;
  hasHomeLabel?: boolean;
  score: number;
}

const SCORES = {
  district: 6,
  homeLabel: 6,
  label: 3,
  hyphenatedStreet: 7,
  street: 5,
  streetInSentence: 2,
  city: 1,
  standalone: 1,
};
// 東區 is also a quarter of Taipei, and 新社區 and 大社區 also mean a new and a large housing complex.
const COMMON_WORD_DISTRICT_PATTERN = /^.區$|[社市園]區$/;
const NEARBY_PATTERN = /(?:[近鄰往距達]|直通|[到至] ?)$/;
const DISTRICTS_BY_STEM = groupBy(
  CITIES.flatMap((city) => city.districts.map(({name}) => ({city: city.name, district: name}))),
  ({district}) => district.slice(0, -1),
);

/** The city stays null when several cities have the district and neither the ad nor `roadNames` tells them apart. */
export function extractAddress(
  cells: readonly AdCell[],
  roadNames: RoadNames | undefined,
): Pick<ListingFields, 'address' | 'city' | 'district'> {
  const candidates = removeBusinessAddresses(
    cells.flatMap((cell, index) => listCandidates(cell, cells, index, roadNames)),
  );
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

function listCandidates(
  cell: AdCell,
  cells: readonly AdCell[],
  cellIndex: number,
  roadNames: RoadNames | undefined,
): AddressCandidate[] {
  const addressLabels = cell.labels.filter(({role}) => role === 'address' || role === 'homeAddress');
  const hasHomeLabel = addressLabels.some(({role}) => role === 'homeAddress');
  const labelScore = hasHomeLabel ? SCORES.homeLabel : SCORES.label;
  const regions = findRegionMentions(cell.text);
  if (regions.length === 0) {
    return parseAddressWithoutRegion(cell.text, addressLabels[0], roadNames);
  }
  return regions.flatMap((region) => {
    const textBefore = cell.text.slice(Math.max(0, region.start - 2), region.start);
    const textAfter = cell.text.slice(region.end, region.end + MAX_STREET_LENGTH);
    const isLabeled = addressLabels.length > 0;
    const parsedStreet =
      parseStreetAddress(textAfter) ??
      parseContinuedStreet(textAfter, isLabeled || region.hasCityName, cells, cellIndex);
    // Words of a title can have the form of a road, as in 大安區林蔭大道景觀宅.
    const streetAddress =
      parsedStreet?.isInSentence && isUnlistedRoad(region, parsedStreet, roadNames) ? null : parsedStreet;
    const isStandalone = !HAN_PATTERN.test(textBefore.slice(-1) + textAfter.charAt(0));
    const isCommonWord =
      COMMON_WORD_DISTRICT_PATTERN.test(region.district ?? '') && !region.hasCityName && !isStandalone;
    const isNearby = NEARBY_PATTERN.test(textBefore) && !streetAddress?.isHyphenated;
    if (isNearby || (isCommonWord && !isWholeStreet(streetAddress))) {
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

/** Of two addresses on different roads, the one with a house number is a business's, unless labeled or hyphenated. */
function removeBusinessAddresses(candidates: AddressCandidate[]): AddressCandidate[] {
  const homeRoad = candidates.find(
    ({streetAddress}) => streetAddress?.houseNumber === '' && !streetAddress.isInSentence,
  )?.streetAddress?.street.road;
  return candidates.filter(
    ({streetAddress, hasHomeLabel}) =>
      homeRoad === undefined ||
      hasHomeLabel ||
      !streetAddress?.houseNumber ||
      streetAddress.isHyphenated ||
      streetAddress.street.road === homeRoad,
  );
}

/** A district without its suffix needs a street (板橋文化路) or a label. After a label, a street alone is enough. */
function parseAddressWithoutRegion(
  cellText: string,
  label: Label | undefined,
  roadNames: RoadNames | undefined,
): AddressCandidate[] {
  const text = cellText.slice(label?.end ?? 0);
  const leadingStreet = parseStreetAddress(text);
  if (leadingStreet !== null) {
    const region = {cities: [], district: null, hasCityName: false};
    return label === undefined ? [] : [{region, streetAddress: leadingStreet, score: SCORES.label}];
  }
  const region = findRegionByStem(text.slice(0, 2));
  if (region === null) {
    return [];
  }
  const streetAddress = /^.{2}[^路街]{2}/.test(text) ? parseStreetAddress(text.slice(2)) : null;
  if (label !== undefined) {
    const isDistrictName = streetAddress !== null || !HAN_PATTERN.test(text.charAt(2));
    return isDistrictName ? [{region, streetAddress, score: SCORES.district}] : [];
  }
  const isAddress = streetAddress?.isInSentence === false && !isUnlistedRoad(region, streetAddress, roadNames);
  return isAddress ? [{region, streetAddress, score: SCORES.street}] : [];
}

/** Tells whether `roadNames` has the district but not the road. */
function isUnlistedRoad(
  {cities, district}: Region,
  {street}: StreetAddress,
  roadNames: RoadNames | undefined,
): boolean {
  const roadLists = cities.flatMap((city) => roadNames?.get(`${city}${district}`) ?? []);
  return roadLists.length > 0 && !roadLists.some((roads) => roads.has(street.road));
}

function findRegionByStem(stem: string): Region | null {
  const matches = stem.length > 1 ? (DISTRICTS_BY_STEM[stem] ?? []) : [];
  const district = matches[0]?.district;
  const cities = matches.filter((match) => match.district === district).map(({city}) => city);
  return district === undefined ? null : {cities, district, hasCityName: false};
}

function scoreStreet({isInSentence, isHyphenated}: StreetAddress): number {
  if (isInSentence) {
    return SCORES.streetInSentence;
  }
  return isHyphenated ? SCORES.hyphenatedStreet : SCORES.street;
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

import {searchDistricts} from './district-search.ts';
import {CITIES} from './districts.ts';
import type {RegionMention} from './region-mentions.ts';
import type {Street} from './street.ts';

const ROAD_PATTERN =
  /(?:^|,|\d\s)\s?((?:[a-z']{2,20} ){1,2}(?:(?:[nsew]\.?|north|south|east|west) )?(?:\d{1,2}(?:st|nd|rd|th) )?(?:road|street|boulevard|avenue|rd|st|blvd|ave)\b\.?)/i;
const NUMBER_WORD_PATTERN =
  /\b(?:no|number|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]{3,5}(?:teen|ty)|hundred)\b/i;
const SECTION_PATTERN = /\bsec(?:tion|\.)? ?([1-9])\b/i;
const LANE_PATTERN = /(?:^|,) ?(?:lane|ln\.?) ?(\d{1,4}) ?,/i;
const DISTRICT_PATTERN = /([a-z'’]{2,20}(?: central)?) (?:dist|township)/i;

/** Parses the street of an address such as `No. 12, Ln. 283, Sec. 3, Roosevelt Rd.`. */
export function parseEnglishStreet(text: string): Street | null {
  const road = ROAD_PATTERN.exec(text)?.[1];
  if (road === undefined || NUMBER_WORD_PATTERN.test(road)) {
    return null;
  }
  const section = SECTION_PATTERN.exec(text)?.[1];
  const lane = LANE_PATTERN.exec(text)?.[1];
  return {
    road,
    section: section === undefined ? null : `Sec. ${section}`,
    lane: lane === undefined ? null : `Ln. ${lane}`,
  };
}

/** Parses the city and district of an address such as `Da'an Dist., Taipei City`. */
export function parseEnglishRegion(text: string): Omit<RegionMention, 'start' | 'end'> {
  const parts = text.toLowerCase().split(',');
  const city = CITIES.find(({englishName}) => parts.some((part) => part.trim().startsWith(englishName.toLowerCase())));
  const districtName = DISTRICT_PATTERN.exec(text)?.[1];
  const matches = districtName === undefined ? [] : searchDistricts(`${city?.name ?? ''} ${districtName}`);
  const district = matches[0]?.district;
  const hasCityName = city !== undefined;
  if (district === undefined || matches.some((match) => match.district !== district)) {
    return {cities: hasCityName ? [city.name] : [], district: null, hasCityName};
  }
  return {cities: matches.map((match) => match.city), district, hasCityName};
}

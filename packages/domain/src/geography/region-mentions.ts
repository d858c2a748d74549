import uniq from 'lodash/uniq.js';
import {CITIES, type City} from './districts.ts';

/** A city, a district or both, named in a text between the indexes `start` and `end`. */
export interface RegionMention {
  /** The cities that fit the text; several for a district such as 中山區 whose city is not written. */
  cities: string[];
  district: string | null;
  hasCityName: boolean;
  start: number;
  end: number;
}

const CITY_ALIASES: Record<string, string> = {
  臺北縣: '新北市',
  桃園縣: '桃園市',
  臺中縣: '臺中市',
  臺南縣: '臺南市',
  高雄縣: '高雄市',
  北市: '臺北市',
  中市: '臺中市',
  南市: '臺南市',
  高市: '高雄市',
  竹市: '新竹市',
  竹縣: '新竹縣',
};

const DISTRICT_NAMES = uniq(CITIES.flatMap((city) => city.districts.map((district) => district.name)));
const CITY_NAMES = CITIES.map((city) => city.name);
const REGION_PATTERN = new RegExp(
  [...DISTRICT_NAMES, ...CITY_NAMES, ...Object.keys(CITY_ALIASES), ...CITY_NAMES.map(removeRegionSuffix)].join('|'),
  'g',
);

// Punctuation, a breadcrumb arrow or a postal code can stand between the city and the district.
const SEPARATOR_PATTERN = /^[\s,、\-/>›|·・.]{0,4}(?:\(?\d{3,6}\)?\s?)?/;
const ROAD_ENDING_PATTERN = /^[東西南北中]?[一二三四五六七八九十\d]{0,2}(?:路|街|大道)/;
const MAX_DISTRICT_LOOKAHEAD = 24;

/** Removes the final 市, 縣, 區, 鄉 or 鎮. */
function removeRegionSuffix(name: string): string {
  return name.slice(0, -1);
}

/** Finds the Chinese names of cities and districts in normalized text. */
export function findRegionMentions(text: string): RegionMention[] {
  const mentions: RegionMention[] = [];
  for (const {0: name, index: start} of text.matchAll(REGION_PATTERN)) {
    const previousEnd = mentions.at(-1)?.end ?? 0;
    const mention = start < previousEnd ? null : parseMention(text, name, start);
    if (mention !== null) {
      mentions.push(mention);
    }
  }
  return mentions;
}

function parseMention(text: string, name: string, start: number): RegionMention | null {
  const end = start + name.length;
  if (DISTRICT_NAMES.includes(name)) {
    const cities = CITIES.filter((city) => city.districts.some((district) => district.name === name));
    return {cities: cities.map((city) => city.name), district: name, hasCityName: false, start, end};
  }

  const followingText = text.slice(end, end + MAX_DISTRICT_LOOKAHEAD);
  const districtText = followingText.replace(SEPARATOR_PATTERN, '');
  for (const city of CITIES.filter((candidate) => candidate.name.startsWith(CITY_ALIASES[name] ?? name))) {
    const district = findLeadingDistrict(districtText, city);
    if (district !== null) {
      const districtEnd = end + followingText.length - districtText.length + district.length;
      return {cities: [city.name], district: district.name, hasCityName: true, start, end: districtEnd};
    }
  }
  // A short city name without a district is usually part of another name, as in 基隆路.
  return CITY_NAMES.includes(name) ? {cities: [name], district: null, hasCityName: true, start, end} : null;
}

/** After its city, a district may lack its suffix (板橋) or have the one from before 2010 (板橋市). */
function findLeadingDistrict(text: string, city: City): {name: string; length: number} | null {
  const exactDistrict = city.districts.find(({name}) => text.startsWith(name));
  if (exactDistrict !== undefined) {
    return {name: exactDistrict.name, length: exactDistrict.name.length};
  }
  const district = city.districts.find(({name}) => name.length > 2 && text.startsWith(removeRegionSuffix(name)));
  if (district === undefined) {
    return null;
  }
  const stemLength = district.name.length - 1;
  const remainder = text.slice(stemLength);
  if (ROAD_ENDING_PATTERN.test(remainder)) {
    return null;
  }
  return {name: district.name, length: /^[市鄉鎮]/.test(remainder) ? stemLength + 1 : stemLength};
}

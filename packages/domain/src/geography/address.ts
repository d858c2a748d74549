import {NOTE_MAX_LENGTHS} from '../notes/note-limits.ts';
import {normalizeText} from '../text/normalize-text.ts';
import {isDistrictOfCity, normalizeRegionName} from './districts.ts';
import {parseEnglishRegion, parseEnglishStreet} from './english-address.ts';
import {findRegionMentions, type RegionMention} from './region-mentions.ts';
import {formatStreet, parseLeadingStreet, type Street} from './street.ts';

/** For example 臺北市, 大安區, 羅斯福路, 三段 and 283巷, however their numbers were written. */
export interface ParsedAddress {
  city: string | null;
  district: string | null;
  road: string | null;
  section: string | null;
  lane: string | null;
}

/** The typed address of a note, and the city and district chosen in the picker. */
export interface AddressFields {
  address: string | null;
  city: string | null;
  district: string | null;
}

// A code point takes at most two UTF-16 code units.
const MAX_PARSED_LENGTH = 2 * NOTE_MAX_LENGTHS.address;
const WORD_START_PATTERN = /(?<=^|[^\u3400-\uF8FF?]|[號樓]|地址|位於)(?!地址|位於)[\u3400-\u9FFF]/g;

/** The city is inferred when only one city has the district. */
export function parseAddress(text: string): ParsedAddress {
  const {city, district, street} = splitAddress(text);
  return {city, district, road: null, section: null, lane: null, ...street};
}

/**
 * Builds the address that other users see. It is assembled from recognized parts and never by deleting from the
 * typed text, so that whatever the parser does not understand stays private.
 */
export function buildPublicAddress(fields: AddressFields): string | null {
  const typed = splitAddress(fields.address ?? '');
  const city = fields.city ?? typed.city;
  const isTypedDistrictValid = typed.district !== null && (city === null || isDistrictOfCity(typed.district, city));
  const district = fields.district ?? (isTypedDistrictValid ? typed.district : null);
  return joinAddress(city, district, typed.street === null ? '' : formatStreet(typed.street));
}

/** Builds the address that the owner sees: the typed text, with the city and district that it lacks. */
export function buildFullAddress({address, city, district}: AddressFields): string | null {
  const text = address?.trim() ?? '';
  const typed = splitAddress(text);
  if (typed.district !== null) {
    const isCityMissing = !typed.hasCityName && city !== null && isDistrictOfCity(typed.district, city);
    return joinAddress(isCityMissing ? city : null, null, text);
  }
  if (city !== null && normalizeRegionName(text).startsWith(city)) {
    return joinAddress(city, district, text.slice(city.length).trim());
  }
  return typed.hasCityName ? text : joinAddress(city, district, text);
}

function splitAddress(
  address: string,
): Pick<ParsedAddress, 'city' | 'district'> & {hasCityName: boolean; street: Street | null} {
  const text = normalizeText(address.slice(0, MAX_PARSED_LENGTH)).replace(/\s+/g, ' ').trim();
  const mention = findAddressRegion(text);
  const {cities, district, hasCityName} = mention ?? parseEnglishRegion(text);
  const streetText = mention === undefined ? text : `${text.slice(mention.end)},${text.slice(0, mention.start)}`;
  return {
    city: cities.length === 1 ? (cities[0] ?? null) : null,
    district,
    hasCityName,
    street: findChineseStreet(streetText) ?? parseEnglishStreet(streetText),
  };
}

/** Forms and registers often repeat the region, as in 新竹市新竹市東區; the repetition is the more complete one. */
function findAddressRegion(text: string): RegionMention | undefined {
  const [first, second] = findRegionMentions(text);
  if (first === undefined || second === undefined) {
    return first;
  }
  const cities = first.cities.filter((city) => second.cities.includes(city));
  if (cities.length === 0 || second.start > first.end + 1) {
    return first;
  }
  const hasCityName = first.hasCityName || second.hasCityName;
  return {cities, district: first.district ?? second.district, hasCityName, start: first.start, end: second.end};
}

function findChineseStreet(text: string): Street | null {
  for (const {index} of text.matchAll(WORD_START_PATTERN)) {
    const match = parseLeadingStreet(text.slice(index));
    if (match !== null) {
      return match.street;
    }
  }
  return null;
}

function joinAddress(city: string | null, district: string | null, remainder: string): string | null {
  const separator = /^[a-z\d]/i.test(remainder) ? ' ' : '';
  return `${city ?? ''}${district ?? ''}${separator}${remainder}`.trim() || null;
}

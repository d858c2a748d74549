import compact from 'lodash/compact.js';
import round from 'lodash/round.js';
import {findCity} from '../geography/districts.ts';
import type {Language} from '../language.ts';
import type {HomeDescription} from '../notes/note-content.ts';
import {formatTenths} from './format-number.ts';

type Floors = Pick<HomeDescription, 'floor' | 'totalFloors'>;
type Rooms = Pick<HomeDescription, 'bedroomCount' | 'livingRoomCount' | 'bathroomCount'>;
type Region = Pick<HomeDescription, 'city' | 'district'>;

const ROOM_UNITS = [
  {field: 'bedroomCount', 'zh-TW': '房', en: ' bed'},
  {field: 'livingRoomCount', 'zh-TW': '廳', en: ' living'},
  {field: 'bathroomCount', 'zh-TW': '衛', en: ' bath'},
] as const;

/** Joins the facts of one line and omits the unknown ones. */
export function joinFacts(facts: readonly (string | null | false)[]): string {
  return compact(facts).join(' · ');
}

export function formatArea(areaPing: number, language: Language): string {
  return formatTenths(areaPing) + (language === 'zh-TW' ? '坪' : ' ping');
}

export function formatFloorNumber(floor: number): string {
  return floor < 0 ? `B${-floor}` : String(floor);
}

/** `5/12樓`, `5樓`, `B1` or `共12樓`. */
export function formatFloors({floor, totalFloors}: Floors, language: Language): string | null {
  const unit = language === 'zh-TW' ? '樓' : 'F';
  if (floor !== null && totalFloors !== null) {
    return `${formatFloorNumber(floor)}/${totalFloors}${unit}`;
  }
  if (floor !== null) {
    return formatFloorNumber(floor) + (floor > 0 ? unit : '');
  }
  if (totalFloors !== null) {
    return language === 'zh-TW' ? `共${totalFloors}樓` : `${totalFloors}-story`;
  }
  return null;
}

export function formatYears(yearCount: number, language: Language): string {
  return language === 'zh-TW' ? `${yearCount}年` : `${yearCount} yr`;
}

/** `3房2廳2衛` or `3 bed, 2 living, 2 bath`. */
export function formatRooms(rooms: Rooms, language: Language): string | null {
  const counts = ROOM_UNITS.filter(({field}) => rooms[field] !== null).map(
    (units) => `${rooms[units.field]}${units[language]}`,
  );
  return counts.length > 0 ? counts.join(language === 'zh-TW' ? '' : ', ') : null;
}

export function formatCity(city: string, language: Language): string {
  return language === 'zh-TW' ? city : (findCity(city)?.englishName ?? city);
}

export function formatDistrict(city: string, district: string, language: Language): string {
  if (language === 'zh-TW') {
    return district;
  }
  return findCity(city)?.districts.find(({name}) => name === district)?.englishName ?? district;
}

/** `臺北市大安區` or `Da'an District, Taipei City`. */
export function formatRegion({city, district}: Region, language: Language): string | null {
  if (city === null) {
    return null;
  }
  if (district === null) {
    return formatCity(city, language);
  }
  return language === 'zh-TW'
    ? city + district
    : `${formatDistrict(city, district, language)}, ${formatCity(city, language)}`;
}

/** Rounds to 10 m, since a facility is one point and a phone's position is no more exact. */
export function roundDistance(distanceMeters: number): number {
  return Math.max(10, round(distanceMeters, -1));
}

export function formatDistance(distanceMeters: number, language: Language): string {
  return roundDistance(distanceMeters) + (language === 'zh-TW' ? '公尺' : ' m');
}

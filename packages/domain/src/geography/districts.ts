import districtNames from './district-names.json' with {type: 'json'};

export interface District {
  name: string;
  englishName: string;
}

export interface City {
  name: string;
  englishName: string;
  districts: readonly District[];
}

/** District names repeat across cities, so a district is identified by both names. */
export interface DistrictKey {
  city: string;
  district: string;
}

/** The 22 cities and counties with their 368 districts. Source: scripts/open-data/generate-district-names.ts. */
export const CITIES: readonly City[] = districtNames;

export function normalizeRegionName(name: string): string {
  return name.replaceAll('台', '臺');
}

export function findCity(cityName: string): City | undefined {
  return CITIES.find((city) => city.name === cityName);
}

export function isCityName(name: string): boolean {
  return findCity(name) !== undefined;
}

export function isDistrictOfCity(districtName: string, cityName: string): boolean {
  return findCity(cityName)?.districts.some((district) => district.name === districtName) ?? false;
}

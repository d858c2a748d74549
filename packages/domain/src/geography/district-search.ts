import {normalizeSearchText} from '../text/normalize-text.ts';
import {CITIES, type District, type DistrictKey} from './districts.ts';

interface SearchEntry {
  key: DistrictKey;
  cityTerms: string[];
  districtTerms: string[];
}

const SEARCH_ENTRIES: SearchEntry[] = CITIES.flatMap((city) => {
  const cityTerms = listSearchTerms(city);
  return city.districts.map((district) => ({
    key: {city: city.name, district: district.name},
    cityTerms,
    districtTerms: listSearchTerms(district),
  }));
});

/**
 * Finds the districts that `text` names in Chinese or English: a district, a city (all of its districts), or both in
 * either order. The start of a name matches only when no whole name does. Blank text matches nothing.
 */
export function searchDistricts(text: string): DistrictKey[] {
  const query = toSearchTerm(text);
  if (query === '') {
    return [];
  }
  const exactMatches = filterDistricts(query, (term, part) => term === part);
  return exactMatches.length > 0 ? exactMatches : filterDistricts(query, (term, part) => term.startsWith(part));
}

function filterDistricts(query: string, isMatch: (term: string, queryPart: string) => boolean): DistrictKey[] {
  function matchesInOrder(firstTerms: string[], secondTerms: string[]): boolean {
    return firstTerms.some(
      (firstTerm) =>
        isMatch(firstTerm, query) ||
        (query.startsWith(firstTerm) && secondTerms.some((term) => isMatch(term, query.slice(firstTerm.length)))),
    );
  }
  return SEARCH_ENTRIES.filter(
    ({cityTerms, districtTerms}) =>
      matchesInOrder(cityTerms, districtTerms) || matchesInOrder(districtTerms, cityTerms),
  ).map(({key}) => key);
}

/** Lists both names, with and without their suffixes. 東區 keeps its suffix, because 東 alone names nothing. */
function listSearchTerms({name, englishName}: District): string[] {
  const englishNames = [englishName, englishName.replace(/ District$/, ' Dist'), englishName.replace(/ \w+$/, '')];
  const englishTerms = englishNames.map((term) => removePunctuation(term.toLowerCase()));
  return [name, name.length > 2 ? name.slice(0, -1) : name, ...englishTerms];
}

function toSearchTerm(text: string): string {
  return removePunctuation(normalizeSearchText(text));
}

function removePunctuation(text: string): string {
  return text.replace(/[\s,.、'‘’·/-]/g, '');
}

import {expect, test} from 'vitest';
import {searchDistricts} from '../../src/geography/district-search.ts';
import {CITIES} from '../../src/geography/districts.ts';

const TAIPEI_DAAN = {city: '臺北市', district: '大安區'};

test.each(['大安', '大安區', "Da'an", 'Da’an District', 'daan', 'ＤＡＡＮ'])(
  'finds the district of both cities for %s',
  (text) => {
    expect(searchDistricts(text)).toEqual([TAIPEI_DAAN, {city: '臺中市', district: '大安區'}]);
  },
);

test.each(['台北 大安區', '臺北市大安', '大安 台北', "Da'an Dist., Taipei City", 'taipei 大安'])(
  'narrows %s to one city',
  (text) => {
    expect(searchDistricts(text)).toEqual([TAIPEI_DAAN]);
  },
);

test.each(['台北', '臺北市', 'Taipei'])('finds all 12 districts for the city %s', (text) => {
  expect(searchDistricts(text).map(({city}) => city)).toEqual(Array(12).fill('臺北市'));
});

test.each(['板', 'banq', '新北 板'])('matches the prefix %s', (text) => {
  expect(searchDistricts(text)).toEqual([{city: '新北市', district: '板橋區'}]);
});

test.each(['', '  ', '%', '東京', '台北 板橋'])('finds nothing for "%s"', (text) => {
  expect(searchDistricts(text)).toEqual([]);
});

test('finds each of the 368 districts by its full Chinese and English names', () => {
  for (const city of CITIES) {
    for (const district of city.districts) {
      const key = {city: city.name, district: district.name};
      expect(searchDistricts(city.name + district.name)).toEqual([key]);
      expect(searchDistricts(`${district.englishName}, ${city.englishName}`)).toContainEqual(key);
    }
  }
});

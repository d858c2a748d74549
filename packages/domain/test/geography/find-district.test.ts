import {expect, test} from 'vitest';
import boundaries from '../../src/geography/district-boundaries.json' with {type: 'json'};
import {isDistrictOfCity} from '../../src/geography/districts.ts';
import {findDistrictAt} from '../../src/geography/find-district.ts';

test.each([
  [25.033, 121.5436, '臺北市', '大安區'],
  [25.0339, 121.5645, '臺北市', '信義區'],
  [25.0143, 121.4638, '新北市', '板橋區'],
  [24.8016, 120.9716, '新竹市', '東區'],
  [23.4791, 120.4411, '嘉義市', '西區'],
  [24.1618, 120.6469, '臺中市', '西屯區'],
  [22.7553, 121.1504, '臺東縣', '臺東市'],
  [22.6615, 121.4902, '臺東縣', '綠島鄉'],
  [23.5694, 119.5664, '澎湖縣', '馬公市'],
  [24.4342, 118.3169, '金門縣', '金城鎮'],
  [26.1539, 119.9387, '連江縣', '南竿鄉'],
])('locates %d, %d in %s%s', (latitude, longitude, city, district) => {
  expect(findDistrictAt({latitude, longitude})).toEqual({city, district});
});

test('assigns a point just off the coast to the nearest district', () => {
  expect(findDistrictAt({latitude: 22.64, longitude: 120.253})).toEqual({city: '高雄市', district: '鼓山區'});
});

test.each([
  ['2 km off the coast', 22.64, 120.232],
  ['in the Taiwan Strait', 24.5, 119.8],
  ['in Tokyo', 35.68, 139.77],
])('returns null %s', (_description, latitude, longitude) => {
  expect(findDistrictAt({latitude, longitude})).toBeNull();
});

test('names all 368 districts as the note schema does', () => {
  expect(boundaries.districts.filter(({city, district}) => isDistrictOfCity(district, city))).toHaveLength(368);
});

import {expect, test} from 'vitest';
import {extractListingFromText} from '../../src/listing/extract-listing.ts';

test.each([
  ['18,OOO元/月', {price: 18_000}],
  ['l8,000元/月', {price: 18_000}],
  ['18.000元/月', {price: 18_000}],
  ['18, 000元月', {price: 18_000}],
  ['$18，,000/月', {price: 18_000}],
  ['晴空苑2.9F', {floor: 9}],
  ['水岸PARK9F', {floor: 9}],
  ['水岸PARK19F', {floor: null}],
  ['水岸PARK19F/22F', {floor: null, totalFloors: 22}],
  ['林口區-文化 一路', {address: '新北市林口區文化一路'}],
  ['2房1廳1衛.21.5坪.4F/7F', {areaPing: 21.5, floor: 4, totalFloors: 7}],
  ['士,520萬 1,460萬', {price: 14_600_000}],
  ['2.980萬', {price: 29_800_000}],
  ['总价2980万 权状35,2坪 屋龄5年', {price: 29_800_000, areaPing: 35.2, buildingAgeYears: 5}],
  ['35. 2坪', {areaPing: 35.2}],
  ['2,980萬 84.66萬/坪 352坪', {price: 29_800_000, areaPing: 35.2}],
  ['980萬 84.66萬/坪 35.2坪', {price: null, areaPing: 35.2}],
  ['獨立套房l8坪l2F/4F', {areaPing: 8, floor: 2}],
  ['2房11衛', {livingRoomCount: 1, bathroomCount: 1}],
  ['頂閤加蓋/5F', {floor: null, totalFloors: 5, isRooftopAddition: true}],
  ['棲別 10\n棲高 16', {floor: 10, totalFloors: 16}],
  ['所在樓層\t9.\t樓', {floor: 9}],
  ['1398禺', {price: 13_980_000}],
  ['售價 $68萬', {price: null}],
  ['屋齡: 26坪', {buildingAgeYears: 26, areaPing: null}],
  ['7,4年', {buildingAgeYears: 7}],
  ['1OF/1lF', {floor: 10, totalFloors: 11}],
  ['板桥区一文化路', {address: '新北市板橋區文化路'}],
  ['3房2廳2衛45坪3F/7F電梯大樓', {bathroomCount: 2, areaPing: 45, floor: 3, totalFloors: 7, buildingType: 'high_rise'}],
])('tolerates the recognition errors in %s', (text, expected) => {
  expect(extractListingFromText(text)).toMatchObject(expected);
});

test.each([
  ['1288萬 每坪64萬', {price: 12_880_000}],
  ['1,280萬 每月房貸3.8萬', {price: 12_800_000}],
  ['16000元 一度5元', {price: 16_000}],
  ['租金 15000 坪數 8 樓層 3', {price: 15_000, areaPing: 8, floor: 3}],
  ['捷運美套房 - 15,000 - 中山區', {price: 15_000}],
  ['價格: 16,500 大小: 10', {price: 16_500, areaPing: 10}],
  ['$24,000·16坪', {price: 24_000, areaPing: 16}],
  ['4F/7F，24,000，近捷運', {price: 24_000}],
  ['4F/7F / 24,000 / 近捷運', {price: 24_000}],
  ['套房 12000 含水', {price: 12_000}],
  ['租金補貼 15,000元/月', {price: 15_000}],
  ['降價 1,280萬', {price: 12_800_000}],
  ['房貸試算\n1,280萬', {price: 12_800_000}],
  ['18,000元/月\n押金\n面議', {price: 18_000}],
  ['8坪陽台套房', {areaPing: 8}],
  ['8坪(陽台另計)', {areaPing: 8}],
  ['租金 24,000 - 16坪', {price: 24_000, areaPing: 16}],
  ['樓層21/24 | 35坪', {areaPing: 35}],
  ['8坪 陽台', {areaPing: 8}],
  ['2房1廳1衛1陽台 18坪', {areaPing: 18}],
  ['建坪/地坪 45.2坪/20.1坪', {areaPing: 45.2}],
  ['地坪/建坪\t20.1坪/45.2坪', {areaPing: 45.2}],
  ['租金/押金 15,000元/2個月', {price: 15_000}],
  ['租金18000+管理費1500', {price: 18_000, managementFee: 1500}],
  ['5樓之2/12樓', {floor: 5, totalFloors: 12}],
  ['樓層 -1/7', {floor: -1, totalFloors: 7}],
  ['車位 35坪', {areaPing: 35, parkingAreaPing: null}],
  ['18,000/3樓', {totalFloors: null}],
  ['4樓公寓，位於2樓', {floor: 2}],
  ['捷運5年屋', {buildingAgeYears: 5}],
  ['建坪31.4主+陽28.153房2廳2衛', {areaPing: 31.4, interiorAreaPing: 28.2, bedroomCount: 3}],
  ['中壢區中山路100號\n平鎮區環南路', {address: '桃園市平鎮區環南路'}],
  ['5000-10000元 8坪', {price: null}],
])('separates the adjacent items of %j', (text, expected) => {
  expect(extractListingFromText(text)).toMatchObject(expected);
});

test('reads no rent from a bare number that may be a sale price without its 萬', () => {
  expect(extractListingFromText('3,399\n38.6坪')).toMatchObject({price: null, dealType: null});
});

import {expect, test} from 'vitest';
import {formatDate, formatShortDate, getTaiwanDate} from '../../src/format/format-date.ts';
import {formatDistance, formatFloors, formatRegion, formatRooms} from '../../src/format/format-home.ts';
import {formatSignedPercent} from '../../src/format/format-number.ts';
import {formatPrice, formatPricePerPing} from '../../src/format/format-price.ts';

test.each([
  [29_800_000, 'buy', '2,980萬', 'NT$29.8M'],
  [128_000_000, 'buy', '1億2,800萬', 'NT$128M'],
  [200_000_000, 'buy', '2億', 'NT$200M'],
  [9_285_000, 'buy', '928.5萬', 'NT$9.285M'],
  [2980, 'buy', '2,980元', 'NT$2,980'],
  [18_000, 'rent', '18,000元/月', 'NT$18,000/mo'],
])('formats the price %d to %s', (price, dealType, expectedChinese, expectedEnglish) => {
  expect([formatPrice(price, dealType, 'zh-TW'), formatPrice(price, dealType, 'en')]).toEqual([
    expectedChinese,
    expectedEnglish,
  ]);
});

test.each([
  [2250.4, 'rent', 'zh-TW', '2,250元/坪'],
  [846_591, 'buy', 'en', 'NT$847K/ping'],
])('formats %d a ping to %s in %s', (pricePerPing, dealType, language, expectedText) => {
  expect(formatPricePerPing(pricePerPing, dealType, language)).toBe(expectedText);
});

test.each([
  [5, 12, '5/12樓'],
  [-1, 7, 'B1/7樓'],
  [-1, null, 'B1'],
  [null, 4, '共4樓'],
  [null, null, null],
])('formats floor %s of %s', (floor, totalFloors, expectedText) => {
  expect(formatFloors({floor, totalFloors}, 'zh-TW')).toBe(expectedText);
});

test.each([
  [0.052, '+5.2%'],
  [-0.052, '-5.2%'],
  [0.0004, '0.0%'],
  [-0.0004, '0.0%'],
])('formats the difference %d as %s', (fraction, expectedText) => {
  expect(formatSignedPercent(fraction)).toBe(expectedText);
});

test('omits unknown room counts but not 0', () => {
  expect(formatRooms({bedroomCount: 3, livingRoomCount: 0, bathroomCount: null}, 'zh-TW')).toBe('3房0廳');
});

test('names a district in English', () => {
  expect(formatRegion({city: '臺北市', district: '大安區'}, 'en')).toBe("Da'an District, Taipei City");
});

test('rounds a distance to 10 m', () => {
  expect(formatDistance(127, 'zh-TW')).toBe('130公尺');
});

test('starts the Taiwan date at 16:00 UTC', () => {
  expect(getTaiwanDate(new Date('2027-01-05T16:00:00Z'))).toBe('2027-01-06');
});

test('formats a timestamp as its Taiwan date', () => {
  expect(formatDate('2026-12-31T16:30:00.000Z')).toBe('2027/1/1');
});

test.each([
  ['2026-12-28', '12/28'],
  ['2026-01-06', '2026/1/6'],
])('shortens %s to %s in January 2027', (isoDate, expectedText) => {
  expect(formatShortDate(isoDate, new Date('2027-01-08'))).toBe(expectedText);
});

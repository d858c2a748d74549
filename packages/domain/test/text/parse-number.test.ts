import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  parseAmount,
  parseArea,
  parseBuildingAge,
  parseFloor,
  parsePrice,
  parseQuantity,
} from '../../src/text/parse-number.ts';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 1000};

describe('parsePrice', () => {
  test.each([
    ['21500', 21_500],
    ['２１５００', 21_500],
    ['21,500元/月', 21_500],
    ['NT$21,500', 21_500],
    ['$21,500 / month', 21_500],
    ['21 500', 21_500],
    ['1萬8', 18_000],
    ['1萬8000', 18_000],
    ['1萬800', 10_800],
    ['2.2萬', 22_000],
    ['2萬2千', 22_000],
    ['兩萬二', 22_000],
    ['一萬零五百', 10_500],
    ['兩萬二千五', 22_500],
    ['22K', 22_000],
    ['1.13萬', 11_300],
    ['0', 0],
    ['-5', -5],
  ])('parses the rent %s as %d', (text, value) => {
    expect(parsePrice(text, 'rent')).toEqual({value});
  });

  test.each([
    ['2980', 29_800_000],
    ['２，９８０', 29_800_000],
    ['2,980萬', 29_800_000],
    ['2980 万元', 29_800_000],
    ['2980.5', 29_805_000],
    ['兩千九百八十萬', 29_800_000],
    ['2千5', 25_000_000],
    ['12450萬', 124_500_000],
    ['1億2,450萬', 124_500_000],
    ['1億2450', 124_500_000],
    ['1.245億', 124_500_000],
    ['1億2', 120_000_000],
    ['1億5萬', 100_050_000],
    ['1000000', 10_000_000_000],
    ['29800000', 29_800_000],
    ['980,000元', 980_000],
  ])('parses the sale price %s as %d', (text, value) => {
    expect(parsePrice(text, 'buy')).toEqual({value});
  });

  test.each(['1,5', '18,00', '1 5', '18.000', '1.2.3', '1萬85', '16000~17500'])('reports %s as ambiguous', (text) => {
    expect(parsePrice(text, 'rent')).toEqual({error: 'ambiguous_number'});
  });

  test.each(['', ' ', '面議', '萬', '.', '1e5', '0x10', 'Infinity', '1萬2萬', '1千2千', '9'.repeat(101)])(
    'reports "%s" as not a number',
    (text) => {
      expect(parsePrice(text, 'rent')).toEqual({error: 'not_a_number'});
    },
  );

  test('converts any whole TWD price from 萬 without a rounding error', async () => {
    const property = fc.property(fc.integer({min: 1, max: 10_000_000_000}), (value) => {
      expect(parsePrice((value / 10_000).toFixed(4), 'buy')).toEqual({value});
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseArea', () => {
  test.each([
    [' 35.2坪', 35.2],
    ['３５．２', 35.2],
    ['35。2', 35.2],
    ['約9坪', 9],
    ['九坪', 9],
    ['三十五', 35],
    ['12 ping', 12],
    ['.5', 0.5],
  ])('parses %s as %d ping', (text, value) => {
    expect(parseArea(text)).toEqual({value});
  });

  test.each(['66m²', '66㎡', '66 M2', '66平方公尺'])('converts %s from square meters', (text) => {
    expect(parseArea(text)).toEqual({value: 66 / 3.3058});
  });

  test('does not round an area into the valid range', () => {
    expect(parseArea('0.46')).toEqual({value: 0.46});
  });
});

test.each([
  ['3', 3],
  ['3F', 3],
  ['十二樓', 12],
  ['3rd', 3],
  ['共14層', 14],
  ['B1', -1],
  ['ｂ２Ｆ', -2],
  ['地下一樓', -1],
  ['−1', -1],
])('parses the floor %s as %d', (text, value) => {
  expect(parseFloor(text)).toEqual({value});
});

test('reports a floor typed together with the total as ambiguous', () => {
  expect(parseFloor('6F/14F')).toEqual({error: 'ambiguous_number'});
});

test.each([
  ['30年', 30],
  ['兩個月', 2],
  ['3房', 3],
  ['250度', 250],
  ['2.5％', 2.5],
  ['5.5元/度', 5.5],
  ['2 months', 2],
])('parses the quantity %s as %d', (text, value) => {
  expect(parseQuantity(text)).toEqual({value});
});

test.each([
  ['12', 12],
  ['23.8年', 23],
  ['7個月', 0],
  ['18個月', 1],
  ['5年6個月', 5],
])('parses the age %s as %d years', (text, value) => {
  expect(parseBuildingAge(text)).toEqual({value});
});

test('returns a finite value or an error for any text', async () => {
  const numberLikeText = fc.string({unit: fc.constantFrom(...'0159,. -/萬億千百十兩零點kb$元坪年月'), maxLength: 12});
  const property = fc.property(fc.oneof(numberLikeText, fc.string({unit: 'binary'})), (text) => {
    const parsers = [parseAmount, parseArea, parseFloor, parseQuantity, parseBuildingAge];
    for (const parsed of [parsePrice(text, 'buy'), ...parsers.map((parse) => parse(text))]) {
      expect('error' in parsed || Number.isFinite(parsed.value)).toBe(true);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

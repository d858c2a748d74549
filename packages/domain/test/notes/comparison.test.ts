import {describe, expect, test} from 'vitest';
import {compareHomes} from '../../src/notes/comparison.ts';
import {DEFAULT_COST_SETTINGS} from '../../src/notes/cost-settings.ts';
import {buildHome} from '../support/build-home.ts';

function compareFields(fieldSets) {
  const homes = fieldSets.map((fields) => ({
    stationDistanceMeters: null,
    medianDifference: null,
    ...fields,
    ...buildHome(fields),
  }));
  return compareHomes(homes, DEFAULT_COST_SETTINGS, 'zh-TW');
}

function findRow(rowKey, fieldSets) {
  return compareFields(fieldSets).find(({key}) => key === rowKey);
}

function getHighlights(rowKey, fieldSets) {
  return findRow(rowKey, fieldSets).cells.map(({isBest}) => isBest);
}

test('has only the specified rows when no optional field is filled', () => {
  expect(compareFields([{price: 9000}, {}]).map(({key}) => key)).toEqual([
    'price',
    'areaPing',
    'pricePerPing',
    'floor',
    'buildingAgeYears',
    'scoreLayout',
    'scoreBuild',
    'scoreSurroundings',
    'overallScore',
    'agentRating',
  ]);
});

test.each([
  ['price', [true, false]],
  ['buildingAgeYears', [true, false]],
  ['medianDifference', [true, false]],
  ['areaPing', [false, true]],
  ['scoreLayout', [false, true]],
  ['floor', [false, false]],
])('highlights %s values 2 and 4 as %j', (field, expectedHighlights) => {
  expect(getHighlights(field, [{[field]: 2}, {[field]: 4}])).toEqual(expectedHighlights);
});

test('highlights a building age of 0', () => {
  expect(getHighlights('buildingAgeYears', [{buildingAgeYears: 0}, {buildingAgeYears: 9}, {}])).toEqual([
    true,
    false,
    false,
  ]);
});

test('highlights every value that is displayed as the best one', () => {
  const homes = [
    {dealType: 'buy', price: 29_800_000, areaPing: 35.2},
    {dealType: 'buy', price: 25_420_000, areaPing: 30},
    {dealType: 'buy', price: 25_440_000, areaPing: 30},
  ];

  expect(findRow('pricePerPing', homes).cells).toMatchObject([
    {text: '84.7萬', isBest: true},
    {text: '84.7萬', isBest: true},
    {text: '84.8萬', isBest: false},
  ]);
});

test('highlights nothing in a row with one value', () => {
  expect(getHighlights('price', [{price: 9000}, {}])).toEqual([false, false]);
});

test.each(['price', 'pricePerPing'])('highlights nothing in a %s row that mixes rent and buy', (rowKey) => {
  const homes = [
    {dealType: 'rent', price: 9000, areaPing: 8},
    {dealType: 'buy', price: 9_000_000, areaPing: 20},
  ];

  expect(getHighlights(rowKey, homes)).toEqual([false, false]);
});

describe('monthly cost', () => {
  const rental = {price: 14_000, managementFee: 1200, otherMonthlyFees: 500, electricityPricePerKwh: 6};

  test('highlights the lower cost although its rent is higher', () => {
    expect(getHighlights('monthlyCost', [rental, {price: 15_500, electricityPricePerKwh: 3}])).toEqual([false, true]);
  });

  test('highlights nothing when only the lower cost omits electricity', () => {
    expect(getHighlights('monthlyCost', [rental, {price: 16_000, managementFee: 500}])).toEqual([false, false]);
  });

  test('highlights the lower cost when the higher one omits electricity', () => {
    expect(getHighlights('monthlyCost', [rental, {price: 18_000, managementFee: 500}])).toEqual([true, false]);
  });
});

describe('price per ping without parking', () => {
  const saleWithoutParking = {dealType: 'buy', price: 24_000_000, areaPing: 26.5};
  const saleWithParking = {
    dealType: 'buy',
    price: 29_800_000,
    areaPing: 35.2,
    parkingPrice: 2_500_000,
    parkingAreaPing: 8,
  };

  test('compares a sale without parking to one with parking deducted', () => {
    expect(findRow('pricePerPingWithoutParking', [saleWithParking, saleWithoutParking]).cells).toMatchObject([
      {text: '100.4萬', isBest: false},
      {text: '90.6萬', isBest: true},
    ]);
  });

  test.each([
    ['a sale with a parking space of unknown area', {...saleWithParking, parkingAreaPing: null}],
    ['a rental', {price: 18_000, areaPing: 10}],
  ])('has no value for %s', (_description, home) => {
    expect(findRow('pricePerPingWithoutParking', [saleWithParking, home]).cells[1].text).toBeNull();
  });

  test('is omitted when no sale has parking', () => {
    expect(findRow('pricePerPingWithoutParking', [saleWithoutParking, saleWithoutParking])).toBeUndefined();
  });
});

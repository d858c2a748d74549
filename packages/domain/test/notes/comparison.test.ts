import {expect, test} from 'vitest';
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
  return compareHomes(homes, DEFAULT_COST_SETTINGS);
}

function getHighlights(rowKey, fieldSets) {
  return compareFields(fieldSets)
    .find(({key}) => key === rowKey)
    .cells.map(({isBest}) => isBest);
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

test('highlights every tie, despite floating-point error', () => {
  const homes = [
    {price: 11_000, areaPing: 8.8},
    {price: 12_500, areaPing: 10},
    {price: 20_000, areaPing: 10},
  ];

  expect(getHighlights('pricePerPing', homes)).toEqual([true, true, false]);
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

test('highlights the lower monthly cost although its rent is higher', () => {
  const homes = [
    {price: 14_000, managementFee: 1200, otherMonthlyFees: 500, electricityPricePerKwh: 6},
    {price: 15_500, electricityPricePerKwh: 3},
  ];

  expect(getHighlights('monthlyCost', homes)).toEqual([false, true]);
});

import {expect, test} from 'vitest';
import {calculateComparablePricePerPing} from '../../src/prices/price-basis.ts';
import {buildPriceReferenceQuery} from '../../src/prices/reference-query.ts';
import {buildHome} from '../support/build-home.ts';

function buildSale(overrides) {
  const sale = {dealType: 'buy', price: 29_800_000, areaPing: 35.2, city: '臺北市', district: '大安區'};
  return buildHome({...sale, ...overrides});
}

test('sends the road and lane, but no alley, house number or price', () => {
  const building = {buildingType: 'mid_rise', buildingAgeYears: 12, floor: 5, totalFloors: 7};

  expect(buildPriceReferenceQuery(buildSale({address: '羅斯福路3段283巷21弄6號5樓', ...building}))).toEqual({
    dealType: 'buy',
    city: '臺北市',
    district: '大安區',
    road: '羅斯福路三段',
    lane: '283巷',
    areaPing: 35.2,
    parkingBasis: 'excluded',
    ...building,
  });
});

test('returns null without a district', () => {
  expect(buildPriceReferenceQuery(buildSale({district: null}))).toBeNull();
});

test('takes a missing city and district from the typed address', () => {
  const home = buildSale({city: null, district: null, address: '新北市板橋區文化路一段1號'});

  expect(buildPriceReferenceQuery(home)).toMatchObject({city: '新北市', district: '板橋區'});
});

test('ignores a typed district of another city', () => {
  expect(buildPriceReferenceQuery(buildSale({district: null, address: '新北市板橋區文化路'}))).toBeNull();
});

test.each([
  [{parkingPrice: 2_500_000, parkingAreaPing: 8}, 'excluded', 27.2],
  [{parkingPrice: 2_500_000}, 'included', 35.2],
  [{parkingAreaPing: 8}, 'included', 35.2],
])('with %j, requests the %s parking basis at %d ping', (parking, parkingBasis, areaPing) => {
  expect(buildPriceReferenceQuery(buildSale(parking))).toMatchObject({parkingBasis, areaPing});
});

test.each([
  [{parkingPrice: 2_500_000, parkingAreaPing: 8}, 1_003_676],
  [{parkingPrice: 2_500_000}, 846_591],
  [{}, 846_591],
])('with %j, compares %d TWD per ping', (parking, expectedPricePerPing) => {
  expect(calculateComparablePricePerPing(buildSale(parking))).toBeCloseTo(expectedPricePerPing, 0);
});

test('deducts no parking from a rental', () => {
  const home = buildHome({
    dealType: 'rent',
    rentalType: 'studio',
    city: '臺北市',
    district: '大安區',
    areaPing: 35.2,
    parkingPrice: 3000,
    parkingAreaPing: 8,
  });

  expect(buildPriceReferenceQuery(home)).toMatchObject({rentalType: 'studio', areaPing: 35.2, parkingBasis: undefined});
});

import {randomUUID} from 'node:crypto';
import {priceReferenceSchema} from '@viewing-notes/domain/api/prices';
import times from 'lodash/times.js';
import {DateTime} from 'luxon';
import {afterAll, beforeEach, describe, expect, test} from 'vitest';
import {updateRoadPriceLevels} from '../../src/modules/prices/road-price-levels.ts';
import {startTestServer} from '../support/test-server.ts';

const START_TIME = DateTime.now();
const RENTAL = {dealType: 'rent', rentalType: 'whole_home', price: 30_000};
const PARKING = {hasParking: true, price: 33_000_000, areaPing: 40, parkingPrice: 3_000_000, parkingAreaPing: 10};

const server = await startTestServer();
const user = await server.signIn();

let buildingCount = 0;

beforeEach(async () => {
  buildingCount = 0;
  await server.runSql('TRUNCATE price_transactions, road_price_levels');
});
afterAll(() => server.stop());

function getPastDate(duration) {
  return START_TIME.minus(duration).toISODate();
}

/** By default, each row is a sale at TWD 1,000,000 per ping, in a 20-year-old building with its own completion date. */
async function insertTransactions(rowCount, overrides = {}) {
  const rows = times(rowCount, () => ({
    id: randomUUID(),
    dealType: 'buy',
    city: '臺北市',
    district: '大安區',
    address: '臺北市大安區和平東路二段96巷5號五樓',
    road: '和平東路',
    section: '二段',
    lane: '96巷',
    transactedOn: getPastDate({months: 2}),
    price: 30_000_000,
    areaPing: 30,
    hasParking: false,
    floor: 5,
    totalFloors: 12,
    completedOn: getPastDate({years: 20, months: 6, days: buildingCount++}),
    buildingType: 'high_rise',
    ...overrides,
  }));
  await server.database.insertInto('priceTransactions').values(rows).execute();
  return rows.map(({id}) => id).sort();
}

function requestReference(parameters = {}) {
  const query = new URLSearchParams({dealType: 'buy', city: '臺北市', district: '大安區', ...parameters});
  return user.request('GET', `/v1/prices/reference?${query}`);
}

async function getReference(parameters) {
  return priceReferenceSchema.parse((await requestReference(parameters)).body);
}

async function listComparableIds(parameters) {
  return (await getReference(parameters)).transactions.map(({id}) => id);
}

describe('statistics', () => {
  test('interpolates the median and quartiles of the listed transactions', async () => {
    for (const price of [60, 10, 40, 20, 50, 30]) {
      await insertTransactions(1, {price: price * 1_000_000, areaPing: 50});
    }

    expect(await getReference()).toMatchObject({
      transactionCount: 6,
      lowerQuartilePricePerPing: 400_000,
      medianPricePerPing: 700_000,
      upperQuartilePricePerPing: 1_000_000,
    });
  });

  test('states the period of the listed transactions', async () => {
    await insertTransactions(4);
    await insertTransactions(1, {transactedOn: getPastDate({months: 9})});

    expect(await getReference()).toMatchObject({
      earliestTransactedOn: getPastDate({months: 9}),
      latestTransactedOn: getPastDate({months: 2}),
    });
  });

  test('gives no median for fewer than five transactions', async () => {
    await insertTransactions(4);

    expect(await getReference()).toMatchObject({transactionCount: 4, medianPricePerPing: null});
  });

  test('weights the median towards the more similar transactions', async () => {
    await insertTransactions(3);
    await insertTransactions(6, {road: '信義路', price: 60_000_000});

    expect(await getReference({road: '和平東路二段'})).toMatchObject({
      transactionCount: 9,
      medianPricePerPing: 1_000_000,
    });
  });

  test('keeps the quartiles within the listed prices when one transaction has most of the weight', async () => {
    await insertTransactions(1);
    await insertTransactions(4, {road: '信義路', price: 60_000_000});

    expect(await getReference({road: '和平東路二段'})).toMatchObject({lowerQuartilePricePerPing: 1_000_000});
  });

  test('lists at most 20 transactions', async () => {
    await insertTransactions(21);

    expect(await listComparableIds()).toHaveLength(20);
  });
});

describe('selection', () => {
  test.each([
    ['another district', {district: '信義區'}, {}],
    ['the same district name in another city', {city: '臺中市'}, {}],
    ['a rental', RENTAL, {}],
    ['a sale six years ago', {transactedOn: getPastDate({years: 6})}, {}],
    ['a townhouse for an apartment', {buildingType: 'townhouse'}, {buildingType: 'mid_rise'}],
    ['an apartment for a townhouse', {}, {buildingType: 'townhouse'}],
    ['a walk-up for a home with an elevator', {buildingType: 'walk_up'}, {buildingType: 'high_rise'}],
    ['a much smaller home', {areaPing: 10.8}, {areaPing: 27}],
    ['a much larger home', {areaPing: 50}, {areaPing: 27}],
    ['a home that is much smaller without its parking space', PARKING, {areaPing: 50}],
    ['a much older building', {}, {buildingAgeYears: 5}],
    ['a much newer building', {}, {buildingAgeYears: 40}],
  ])('never lists %s', async (_description, overrides, parameters) => {
    await insertTransactions(1, overrides);

    expect(await listComparableIds(parameters)).toEqual([]);
  });

  test.each([
    [{road: '信義路'}, {road: '信義路'}],
    [{road: '和平東路３段'}, {section: '三段'}],
    [{road: '和平東路二段', lane: '118巷'}, {lane: '118巷'}],
    [{buildingType: 'mid_rise'}, {buildingType: 'mid_rise'}],
    [{buildingAgeYears: 14}, {completedOn: getPastDate({years: 16})}],
    [{areaPing: 22}, {areaPing: 24}],
    [{floor: 1}, {floor: 1}],
    [{totalFloors: 14}, {totalFloors: 14}],
  ])('ranks the closer match to %j first', async (parameters, overrides) => {
    // Ties are ordered by id, so only similarity can rank the second row first.
    await insertTransactions(1, {id: 'a-other'});
    await insertTransactions(1, {id: 'b-closer', ...overrides});

    expect(await listComparableIds(parameters)).toEqual(['b-closer', 'a-other']);
  });

  test('prefers recent transactions', async () => {
    await insertTransactions(5, {transactedOn: getPastDate({years: 4})});
    const recentIds = await insertTransactions(5);

    expect((await listComparableIds()).slice(0, 5)).toEqual(recentIds);
  });

  test("prefers a road whose prices are like those of the home's road", async () => {
    await insertTransactions(1, {id: 'a-expensive-road', road: '仁愛路', price: 60_000_000});
    await insertTransactions(1, {id: 'b-similar-road', road: '信義路', price: 31_000_000});
    await insertTransactions(1, {id: 'c-same-road'});
    await server.database
      .transaction()
      .execute((transaction) => updateRoadPriceLevels(transaction, START_TIME.toISODate()));

    expect(await listComparableIds({road: '和平東路二段'})).toEqual([
      'c-same-road',
      'b-similar-road',
      'a-expensive-road',
    ]);
  });

  test('lists at most three transactions of another building', async () => {
    await insertTransactions(8, {completedOn: '2020-01-01'});

    expect(await listComparableIds({road: '信義路'})).toHaveLength(3);
  });

  test("lists every transaction of the home's own building", async () => {
    await insertTransactions(8, {completedOn: getPastDate({years: 3, months: 2})});

    expect(await listComparableIds({road: '和平東路二段', buildingAgeYears: 3, totalFloors: 12})).toHaveLength(8);
  });

  test('matches 台 in the city name', async () => {
    const ids = await insertTransactions(1);

    expect(await listComparableIds({city: '台北市'})).toEqual(ids);
  });

  test('uses the whole city where the registry records no district', async () => {
    const ids = await insertTransactions(1, {city: '新竹市', district: null});

    expect(await listComparableIds({city: '新竹市', district: '東區'})).toEqual(ids);
  });
});

describe('parking basis', () => {
  test('deducts a parking space whose price and area are registered', async () => {
    await insertTransactions(1, PARKING);

    expect((await getReference()).transactions).toMatchObject([
      {price: 33_000_000, areaPing: 40, pricePerPing: 1_000_000, isParkingDeducted: true, buildingAgeYears: 20},
    ]);
  });

  test('omits a sale whose parking space cannot be deducted', async () => {
    await insertTransactions(1, {...PARKING, parkingPrice: null});

    expect(await listComparableIds()).toEqual([]);
  });

  test('compares a price that includes parking with the total prices of homes with parking', async () => {
    await insertTransactions(1);
    await insertTransactions(1, PARKING);

    expect((await getReference({parkingBasis: 'included'})).transactions).toMatchObject([
      {pricePerPing: 825_000, hasParking: true, isParkingDeducted: false},
    ]);
  });
});

describe('rentals', () => {
  test.each([
    [{rentalType: 'whole_home'}, ['whole_home']],
    [{rentalType: 'room'}, ['room', 'studio']],
    [{areaPing: 9}, ['studio', 'room']],
    [{}, ['whole_home']],
  ])('compares %j with %j only', async (parameters, expectedRentalTypes) => {
    await insertTransactions(1, RENTAL);
    await insertTransactions(1, {...RENTAL, rentalType: 'studio', areaPing: 10});
    await insertTransactions(1, {...RENTAL, rentalType: 'room', areaPing: 6});

    const {transactions} = await getReference({dealType: 'rent', ...parameters});

    expect(transactions.map(({rentalType}) => rentalType)).toEqual(expectedRentalTypes);
  });
});

test.each([{district: ''}, {dealType: 'lease'}, {areaPing: 0}, {floor: 'B1'}, {road: '和平\0路'}])(
  'answers 400 to %j',
  async (parameters) => {
    expect(await requestReference(parameters)).toMatchObject({status: 400, body: {error: {code: 'invalid_request'}}});
  },
);

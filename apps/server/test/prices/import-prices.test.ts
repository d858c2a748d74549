import {join} from 'node:path';
import {sql} from 'kysely';
import omit from 'lodash/omit.js';
import range from 'lodash/range.js';
import {afterAll, beforeEach, describe, expect, test} from 'vitest';
import {createDatabase} from '../../src/database/connection.ts';
import {importPriceArchive} from '../../src/modules/prices/import-price-archive.ts';
import {ROC_YEAR_OFFSET} from '../../src/modules/prices/registry-row.ts';
import {buildDatabaseConnectionConfig} from '../../src/settings/database-connection.ts';
import {buildPriceArchive, createRentalRow, createSaleRow} from '../support/price-archive.ts';
import {runScript} from '../support/run-script.ts';
import {createTemporaryDirectory} from '../support/temporary-directory.ts';
import {createTestDatabase} from '../support/test-database.ts';

const testDatabase = await createTestDatabase();
const database = createDatabase(buildDatabaseConnectionConfig(testDatabase.databaseUrl));

beforeEach(() => sql`TRUNCATE price_transactions, road_price_levels`.execute(database));
afterAll(async () => {
  await database.destroy();
  await testDatabase.drop();
});

function importBytes(bytes) {
  return importPriceArchive(database, join(createTemporaryDirectory({'archive.zip': bytes}), 'archive.zip'));
}

async function importRows(content) {
  return importBytes(await buildPriceArchive(content));
}

function listStoredRows() {
  return database.selectFrom('priceTransactions').selectAll().orderBy('id').execute();
}

function createSaleRows(startIndex, endIndex) {
  return range(startIndex, endIndex).map((index) => createSaleRow({編號: `SALE${index}`}));
}

describe('row conversion', () => {
  test('stores a sale in ping, Gregorian dates and half-width digits', async () => {
    await importRows({
      sales: [
        createSaleRow({交易標的: '房地(土地+建物)+車位', 車位總價元: '2500000', 車位移轉總面積平方公尺: '26.45'}),
      ],
    });

    expect(await listStoredRows()).toEqual([
      {
        id: 'SALE1',
        dealType: 'buy',
        city: '臺北市',
        district: '大安區',
        address: '臺北市大安區和平東路2段96巷5號十二樓',
        road: '和平東路',
        section: '二段',
        lane: '96巷',
        transactedOn: '2025-12-03',
        price: 40_000_000,
        areaPing: 40,
        hasParking: true,
        parkingPrice: 2_500_000,
        parkingAreaPing: 8,
        floor: 12,
        totalFloors: 21,
        completedOn: '2005-07-29',
        buildingType: 'high_rise',
        rentalType: null,
      },
    ]);
  });

  test('stores a rental with its rental type', async () => {
    await importRows({rentals: [createRentalRow({出租型態: '分租雅房'})]});

    expect(await listStoredRows()).toMatchObject([
      {dealType: 'rent', rentalType: 'room', price: 30_000, areaPing: 20, totalFloors: 21},
    ]);
  });

  test.each([
    [{移轉層次: '地下一層'}, {floor: -1}],
    [{移轉層次: '一層，騎樓'}, {floor: 1}],
    [
      {移轉層次: '全', 建物型態: '透天厝'},
      {floor: null, buildingType: 'townhouse'},
    ],
    [{建築完成年月: '07306'}, {completedOn: null}],
    [{車位總價元: '40000000'}, {parkingPrice: null}],
    [{備註: '"含裝潢'}, {id: 'SALE1'}],
    [{土地位置建物門牌: '臺北市大安區\0'}, {address: '臺北市大安區', road: null}],
  ])('stores %j as %j', async (columns, expectedRow) => {
    await importRows({sales: [createSaleRow(columns)]});

    expect(await listStoredRows()).toMatchObject([expectedRow]);
  });

  test('rewrites 台 in a district name', async () => {
    await importRows({city: '臺東縣', sales: [createSaleRow({鄉鎮市區: '台東市'})]});

    expect(await listStoredRows()).toMatchObject([{city: '臺東縣', district: '臺東市'}]);
  });

  test.each(['新竹市', '嘉義市'])('stores %s without a district', async (city) => {
    await importRows({city, sales: [createSaleRow({鄉鎮市區: city, 土地位置建物門牌: `${city}${city}中山路１號`})]});

    expect(await listStoredRows()).toMatchObject([{city, district: null, address: `${city}中山路1號`, road: '中山路'}]);
  });
});

describe('skipped rows', () => {
  test.each([
    [{交易標的: '土地'}, 'not_a_home'],
    [{建物型態: '店面(店鋪)'}, 'not_a_home'],
    [{備註: '親友、員工、共有人或其他特殊關係間之交易；'}, 'non_market_deal'],
    [{備註: '急買急賣；'}, 'non_market_deal'],
    [{備註: 'a,b'}, 'wrong_column_count'],
    [{編號: ''}, 'missing_id'],
    [{鄉鎮市區: '板橋區'}, 'unknown_district'],
    [{交易年月日: '1140230'}, 'invalid_date'],
    [{總價元: '0'}, 'invalid_price'],
    [{建物移轉總面積平方公尺: ''}, 'invalid_area'],
  ])('counts sales with %j as %s', async (columns, cause) => {
    const summary = await importRows({
      sales: [createSaleRow(columns), createSaleRow(columns), createSaleRow({編號: 'SALE2'})],
    });

    expect(summary).toEqual({importedCount: 1, removedCount: 0, skippedCounts: {[cause]: 2}});
  });

  test.each([
    [{租賃住宅服務: '社會住宅代管'}, 'subsidized_rental'],
    [{備註: '市政府包租代管計畫'}, 'subsidized_rental'],
    [{出租型態: ''}, 'not_a_home'],
  ])('counts a rental with %j as %s', async (columns, cause) => {
    expect(await importRows({rentals: [createRentalRow(columns)]})).toEqual({
      importedCount: 0,
      removedCount: 0,
      skippedCounts: {[cause]: 1},
    });
  });

  test('inserts nothing from an archive imported twice', async () => {
    await importRows({sales: createSaleRows(0, 3)});

    expect(await importRows({sales: createSaleRows(0, 3)})).toEqual({
      importedCount: 0,
      removedCount: 0,
      skippedCounts: {already_imported: 3},
    });
  });

  test('stores the transactions of overlapping archives once', async () => {
    await importRows({sales: createSaleRows(0, 450)});
    await importRows({sales: createSaleRows(400, 500)});

    expect(await listStoredRows()).toHaveLength(500);
  });
});

describe('corrections', () => {
  test('replaces a stored transaction with its corrected row', async () => {
    await importRows({sales: [createSaleRow()]});

    await importRows({sales: [createSaleRow({總價元: '38000000'})]});

    expect(await listStoredRows()).toMatchObject([{id: 'SALE1', price: 38_000_000}]);
  });

  test('removes a stored transaction that is corrected to a non-market deal', async () => {
    await importRows({sales: [createSaleRow()]});

    const summary = await importRows({sales: [createSaleRow({備註: '親友間交易'})]});

    expect(summary.removedCount).toBe(1);
    expect(await listStoredRows()).toEqual([]);
  });

  test('keeps a stored transaction when its later row is malformed', async () => {
    await importRows({sales: [createSaleRow()]});

    await importRows({sales: [createSaleRow({總價元: ''})]});

    expect(await listStoredRows()).toMatchObject([{price: 40_000_000}]);
  });

  test('keeps the last of two rows with one id in an archive', async () => {
    await importRows({sales: [createSaleRow(), createSaleRow({總價元: '38000000'})]});

    expect(await listStoredRows()).toMatchObject([{price: 38_000_000}]);
  });
});

describe('invalid archives', () => {
  test('refuses a member with an overlong line', async () => {
    const result = importRows({sales: [createSaleRow({備註: 'x'.repeat(300_000)})]});

    await expect(result).rejects.toThrow('a_lvr_land_a.csv has a line of more than 100000 characters');
  });

  test('rolls back the earlier rows when a later member lacks a column', async () => {
    const result = importRows({sales: createSaleRows(0, 450), rentals: [omit(createRentalRow(), '總額元')]});

    await expect(result).rejects.toThrow('a_lvr_land_c.csv lacks the column 總額元');
    expect(await listStoredRows()).toEqual([]);
  });

  test('refuses a member whose checksum is wrong', async () => {
    const bytes = await buildPriceArchive({sales: createSaleRows(0, 450)});
    bytes.write('9', bytes.indexOf('40000000'));

    await expect(importBytes(bytes)).rejects.toThrow('a_lvr_land_a.csv has CRC-32');
    expect(await listStoredRows()).toEqual([]);
  });

  test('refuses a member whose city is unknown', async () => {
    await expect(importRows({city: '東京都'})).rejects.toThrow('manifest.csv names no city for a_lvr_land_a.csv');
  });
});

describe('the command', () => {
  function runImportCommand(files) {
    const environment = {DATABASE_URL: testDatabase.databaseUrl, OPEN_DATA_DIRECTORY: createTemporaryDirectory(files)};
    return runScript(['apps/server/src/import-prices.ts'], environment);
  }

  test('prints the counts of each archive', async () => {
    const archive = await buildPriceArchive({sales: [...createSaleRows(2, 4), createSaleRow({交易標的: '土地'})]});

    expect(await runImportCommand({'actual-prices/2025-q4.zip': archive})).toMatchObject({
      exitCode: 0,
      stdout: '2025-q4.zip: imported 2 transactions\n  skipped 1: not_a_home\n',
    });
  });

  test('refuses a truncated archive by name and imports the others', async () => {
    const result = await runImportCommand({
      'actual-prices/2025-q3.zip': (await buildPriceArchive({sales: createSaleRows(0, 450)})).subarray(0, -100),
      'actual-prices/2025-q4.zip': await buildPriceArchive({rentals: [createRentalRow()]}),
    });

    expect(result).toMatchObject({exitCode: 1, stderr: expect.stringMatching(/2025-q3\.zip: refused.*truncated/)});
    expect(await listStoredRows()).toMatchObject([{id: 'RENTAL1'}]);
  });

  test('applies the archive that was published last, whatever its file name', async () => {
    await runImportCommand({
      'actual-prices/2026-10-21.zip': await buildPriceArchive({
        sales: [createSaleRow({總價元: '38000000'})],
        publishedAt: new Date('2026-10-21'),
      }),
      'actual-prices/2026-q3.zip': await buildPriceArchive({
        sales: [createSaleRow()],
        publishedAt: new Date('2026-10-01'),
      }),
    });

    expect(await listStoredRows()).toMatchObject([{price: 38_000_000}]);
  });

  test('calculates the price levels of the imported roads', async () => {
    const sale = createSaleRow({交易年月日: `${new Date().getFullYear() - ROC_YEAR_OFFSET}0101`});

    await runImportCommand({'actual-prices/2025-q4.zip': await buildPriceArchive({sales: [sale]})});

    const {rows} = await sql`SELECT road_section FROM road_price_levels`.execute(database);
    expect(rows).toEqual([{roadSection: '和平東路二段'}]);
  });

  test('names the download command when there is no archive', async () => {
    expect(await runImportCommand({})).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('npm run data:download'),
    });
  });

  test('migrates an empty database first', async () => {
    await sql`DROP SCHEMA public CASCADE; CREATE SCHEMA public`.execute(database);

    await runImportCommand({'actual-prices/2025-q4.zip': await buildPriceArchive({sales: [createSaleRow()]})});

    expect(await listStoredRows()).toMatchObject([{id: 'SALE1'}]);
  });
});

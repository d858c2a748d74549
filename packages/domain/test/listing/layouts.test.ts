import {expect, test} from 'vitest';
import {extractListing} from '../../src/listing/extract-listing.ts';
import {createLines} from '../support/create-lines.ts';

test('reads labels above their values', () => {
  const lines = createLines(
    ['室內(主+附)', 0, 0],
    ['權狀(含車位)', 200, 0],
    ['每坪', 400, 0],
    ['18.5坪', 0, 26],
    ['35.2坪', 200, 26],
    ['100.4萬', 400, 26],
  );

  expect(extractListing(lines)).toMatchObject({areaPing: 35.2, interiorAreaPing: 18.5, price: null});
});

test('reads labels below their values', () => {
  const lines = createLines(['18.5坪', 0, 0], ['室內', 0, 24], ['35.2坪', 0, 70], ['權狀坪數', 0, 94]);

  expect(extractListing(lines)).toMatchObject({areaPing: 35.2, interiorAreaPing: 18.5});
});

test('reads values at the far end of their rows', () => {
  const lines = createLines(['樓層', 0, 0], ['6/14', 600, 0], ['管理費', 0, 40], ['2,500元/月', 540, 40]);

  expect(extractListing(lines)).toMatchObject({floor: 6, managementFee: 2500, price: null});
});

test('joins a label, a number and a unit from three cells', () => {
  const lines = createLines(
    ['主建物', 0, 0],
    ['18.5', 120, 0],
    ['坪', 220, 0],
    ['總坪數', 280, 0],
    ['35.2', 400, 0],
    ['坪', 500, 0],
    ['總價', 0, 40],
    ['2980', 120, 40],
    ['萬', 220, 40],
  );

  expect(extractListing(lines)).toMatchObject({areaPing: 35.2, price: 29_800_000});
});

test('does not give the label of a blank cell to the next value', () => {
  const lines = createLines(
    ['車位', 0, 0],
    ['坪', 220, 0],
    ['建坪', 280, 0],
    ['35.2', 400, 0],
    ['屋齡', 0, 40],
    ['年', 220, 40],
    ['樓高', 280, 40],
    ['14', 400, 40],
  );

  expect(extractListing(lines)).toMatchObject({
    areaPing: 35.2,
    parkingAreaPing: null,
    buildingAgeYears: null,
    totalFloors: 14,
  });
});

test('follows the rows of a skewed photograph', () => {
  const lines = createLines(
    ['主建物', 0, 0],
    ['18.5坪', 200, 9],
    ['建坪', 0, 30],
    ['35.2坪', 200, 39],
    ['土地', 0, 60],
    ['6.1坪', 200, 69],
  );

  expect(extractListing(lines).areaPing).toBe(35.2);
});

test('joins a small 萬 to its large digits', () => {
  expect(extractListing(createLines(['980', 0, 0, 60], ['萬', 95, 38])).price).toBe(9_800_000);
});

test('restores a 萬 that was not recognized', () => {
  const lines = createLines(['2,980', 0, 0, 48], ['權狀35.2坪', 0, 80], ['屋齡5年', 0, 110]);

  expect(extractListing(lines)).toMatchObject({price: 29_800_000, dealType: 'buy'});
});

test('prefers the price in the largest text', () => {
  const lines = createLines(['新案 1,288萬', 0, 0], ['景觀三房', 0, 100], ['2,980萬', 0, 200, 40]);

  expect(extractListing(lines).price).toBe(29_800_000);
});

test('ignores the status bar, the logo and the photo counter', () => {
  const lines = createLines(
    ['9:41', 20, 0],
    ['5G', 500, 0],
    ['100', 560, 0],
    ['591', 0, 40, 40],
    ['1/12', 520, 300],
    ['權狀35.2坪', 0, 360],
  );

  expect(extractListing(lines)).toMatchObject({price: null, floor: null, areaPing: 35.2});
});

test('ignores recommended listings below the main one', () => {
  const lines = createLines(
    ['18,000元/月', 0, 0],
    ['8坪', 0, 40],
    ['為您推薦', 0, 200],
    ['永和區-中正路 3F/5F', 0, 240],
    ['租金 17,000元/月', 0, 280, 30],
  );

  expect(extractListing(lines)).toMatchObject({price: 18_000, district: null, floor: null});
});

test('reads a price that ends just left of a sidebar of other homes', () => {
  const lines = createLines(
    ['5000元以下', 0, 0],
    ['精選推薦', 900, 40],
    ['8坪', 0, 80],
    ['18,000元/月', 700, 80],
    ['9,000元/月', 900, 300],
  );

  expect(extractListing(lines).price).toBe(18_000);
});

test('reads past a tab that is named like a section of other homes', () => {
  const lines = createLines(['2,980萬 35.2坪', 0, 0], ['特色', 0, 60], ['實價登錄', 100, 60], ['樓層 6/14', 0, 120]);

  expect(extractListing(lines).floor).toBe(6);
});

test('joins a district and a road from two boxes', () => {
  expect(extractListing(createLines(['永和區-', 0, 0], ['中正路', 90, 0])).address).toBe('新北市永和區中正路');
});

test('joins an address that wraps inside the name of its road', () => {
  const lines = createLines(['地址：台北市大安區羅斯', 0, 0], ['福路三段', 0, 26]);

  expect(extractListing(lines).address).toBe('臺北市大安區羅斯福路三段');
});

test('ignores a line that was recognized with low confidence', () => {
  expect(extractListing([{text: '88坪', confidence: 0.3}]).areaPing).toBeNull();
});

test('does not take a tag for the label of the large price in its row', () => {
  expect(extractListing(createLines(['車位', 0, 10], ['398萬', 400, 0, 40])).price).toBe(3_980_000);
});

test('reads room counts from separate columns', () => {
  const lines = createLines(['房', 0, 0], ['廳', 60, 0], ['衛', 120, 0], ['3', 0, 30], ['2', 60, 30], ['1', 120, 30]);

  expect(extractListing(lines)).toMatchObject({bedroomCount: 3, livingRoomCount: 2, bathroomCount: 1});
});

test('does not take the label 房/廳/衛 for the unit of the floors before it', () => {
  const lines = createLines(['樓別/樓高', 0, 0], ['6 /15', 120, 0], ['房/廳/衛', 240, 0]);

  expect(extractListing(lines)).toMatchObject({floor: 6, totalFloors: 15});
});

test('restores a 萬 that was lost from 萬元', () => {
  const lines = createLines(['2,380 元', 0, 0, 48], ['權狀35.2坪', 0, 80], ['屋齡5年', 0, 110]);

  expect(extractListing(lines).price).toBe(23_800_000);
});

test('does not take the amount beside 實價登錄 for a reduced price', () => {
  const lines = createLines(['開價', 0, 0], ['1,420萬', 160, 0], ['實價登錄', 0, 30], ['1,250萬', 160, 30]);

  expect(extractListing(lines).price).toBe(14_200_000);
});

test('reads the price below the link 實價登錄', () => {
  expect(extractListing(createLines(['實價登錄', 0, 0], ['1,420萬', 0, 30])).price).toBe(14_200_000);
});

test('ignores a tiny struck-through price that was misread as the lower one', () => {
  const lines = createLines(['1108萬', 0, 20, 16], ['1,150萬', 56, 0, 40]);

  expect(extractListing(lines).price).toBe(11_500_000);
});

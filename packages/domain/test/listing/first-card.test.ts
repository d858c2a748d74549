import {expect, test} from 'vitest';
import {extractListing, extractListingFromText} from '../../src/listing/extract-listing.ts';
import {createLines} from '../support/create-lines.ts';

/** Stacks the rows of each card, with a higher gap between cards. */
function createList(...cards) {
  const rows = cards.flatMap((card) => [...card, '']);
  return createLines(...rows.map((text, rowIndex) => [text, 0, 30 * rowIndex]));
}

test.each([
  ['list', 0, 200],
  ['carousel', 400, 0],
])('takes every field from the first card of a %s', (_layout, left, top) => {
  const lines = createLines(
    ['8坪', 0, 0],
    ['永和區', 0, 30],
    ['18,000元/月', 0, 60],
    ['12.5坪 3F/5F', left, top],
    ['板橋區-文化路', left, top + 30],
    ['17,000元/月', left, top + 60],
  );

  expect(extractListing(lines)).toMatchObject({price: 18_000, areaPing: 8, district: '永和區', floor: null});
});

test('keeps the first card when only the second has a price per ping that confirms its price', () => {
  const lines = createLines(
    ['35.2坪', 0, 0],
    ['2,980萬', 300, 0],
    ['100.4萬/坪', 300, 30],
    ['20坪', 0, 200],
    ['1,000萬', 300, 200],
    ['50萬/坪', 300, 230],
  );

  expect(extractListing(lines)).toMatchObject({price: 29_800_000, areaPing: 35.2});
});

test('skips a card of which only the last rows are visible', () => {
  const lines = createList(
    ['泰山區-明志路', '7,500元/月'],
    ['19坪 7F/15F', '新莊區-中港路', '21,000元/月'],
    ['30坪 4F/5F 屋齡9年', '板橋區-文化路', '25,000元/月'],
  );

  expect(extractListing(lines)).toMatchObject({
    price: 21_000,
    areaPing: 19,
    district: '新莊區',
    buildingAgeYears: null,
  });
});

test('keeps the first card when the unit of its price is misread', () => {
  const lines = createList(['8坪', '永和區-中正路', '18,000元'], ['12坪', '板橋區-文化路', '17,000元/月']);

  expect(extractListing(lines)).toMatchObject({price: 18_000, areaPing: 8});
});

test.each(['18,000元/月降1000元', '18,000元/月 元/月'])('keeps the first card when its price is %s', (priceText) => {
  const lines = createList(['8坪', '永和區-中正路', priceText], ['12坪', '板橋區-文化路', '27,000元/月']);

  expect(extractListing(lines)).toMatchObject({price: 18_000, areaPing: 8});
});

test('does not take the second row of a table for a reduced price', () => {
  expect(extractListingFromText('租金\t樓層\n18000\t2F/5F\n17000\t6F/7F').price).toBe(18_000);
});

test.each([
  ['close beside it', 60],
  ['higher', 35],
])('keeps the left card of a carousel whose next price is %s', (_position, top) => {
  const lines = createLines(['18,000元/月', 0, 60], ['8坪', 0, 90], ['17,000元/月', 200, top], ['12坪', 200, top + 30]);

  expect(extractListing(lines)).toMatchObject({price: 18_000, areaPing: 8});
});

test('takes no floor from the next card when an icon indents its price', () => {
  const lines = createLines(['18,000元/月', 0, 0], ['8坪', 0, 30], ['27,000元/月', 330, 0], ['12坪 3F/5F', 300, 30]);

  expect(extractListing(lines).floor).toBeNull();
});

test('ignores the statistics above a list', () => {
  const lines = createLines(
    ['總物件', 0, 0],
    ['5,120', 0, 24, 40],
    ['平均租金', 300, 0],
    ['$21,400', 300, 24, 40],
    ['$18,000', 0, 200],
  );

  expect(extractListing(lines).price).toBe(18_000);
});

test('ignores a search filter whose options are separate cells', () => {
  expect(extractListingFromText('位置\t不限\t中正區\n18,000元/月').district).toBeNull();
});

test('separates cards that have no area', () => {
  const lines = createList(['永和區-中正路', '18,000元/月'], ['採光三房 5樓', '板橋區-文化路', '23,000元/月']);

  expect(extractListing(lines)).toMatchObject({price: 18_000, floor: null});
});

test('ignores the search filters above a list', () => {
  const lines = createList(['位置 不限 中正區', '樓層 不限 1樓'], ['8坪', '18,000元/月']);

  expect(extractListing(lines)).toMatchObject({price: 18_000, district: null, floor: null});
});

test('ends the first pasted listing at the blank line before the next title', () => {
  const text = '近捷運兩房\n三重區重新路四段\n18,000元/月\n\n採光三房 5樓\n三重區三和路二段\n23,000元/月';

  expect(extractListingFromText(text)).toMatchObject({price: 18_000, floor: null});
});

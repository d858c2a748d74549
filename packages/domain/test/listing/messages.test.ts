// The wording of bot messages, house-hunting notes and social posts.
import {expect, test} from 'vitest';
import {extractListingFromText} from '../../src/listing/extract-listing.ts';
import {isListingFound} from '../../src/listing/listing-fields.ts';

test.each([
  '租金｜23000\n坪數｜18\n樓層｜5/12',
  '租金／23000\n坪數／18\n樓層／5/12',
  '《租金》23000\n《坪數》18\n《樓層》5/12',
  '樓層:5/12 坪數:18 租金:23000',
  'Rent: 23000\nSize: 18\nFloor: 5/12',
  '"price": "23,000",\n"area": "18",\n"floor": "5/12"',
  '18坪 | 5/12 | 公寓\n23,000元/\n月',
  '[23000] 套房 18坪 5F/12F',
  '23,000\n元/月，18\n坪，5F/\n12F',
  '18坪 5F\n/12F 23,\n000元/月',
])('reads the rent, area and floors of %j', (text) => {
  expect(extractListingFromText(text)).toMatchObject({price: 23_000, areaPing: 18, floor: 5, totalFloors: 12});
});

test.each(['↓120萬', '128.5萬', '車位｜150萬', '預測價格：1,350萬'])('prefers the sale price to %s', (text) => {
  expect(extractListingFromText(`${text}\n1,460萬`).price).toBe(14_600_000);
});

test.each(['平均租金 21,000元/月', '最低租金：10000', '總費用 19,000元/月', '1.8萬'])(
  'prefers the rent to %s',
  (text) => {
    expect(extractListingFromText(`${text}\n套房\n近捷運\n$17,500`).price).toBe(17_500);
  },
);

test.each([
  '採光兩房 $19000→$17500',
  '租金 19,000 -> 17,500',
  '原價19000現在只要17500',
  '原價19000 降到17500',
  '原租19000優惠價17500',
  '原價19000，只要17500',
  '原本19000現在17500',
  '租金19000改17500',
])('reads the reduced rent of %s', (text) => {
  expect(extractListingFromText(text).price).toBe(17_500);
});

test.each(['租金 2 萬 8', '月租 2 萬 8 千，可短租', '租金 2 萬 8,000 元', '租金一個月28000'])(
  'reads the rent of %s',
  (text) => {
    expect(extractListingFromText(text).price).toBe(28_000);
  },
);

test.each(['租金 2 萬 3 房', '租金 2 萬 8 坪', '租金 2 萬 5/12F', '租金2萬2個月押金', '租金2萬1廳'])(
  'keeps the next item of %s out of the rent',
  (text) => {
    expect(extractListingFromText(text).price).toBe(20_000);
  },
);

test.each(['【大安】30坪 三房', '建物面積 19.5坪(不含公設)', '面積(不含車位) 22坪'])(
  'prefers the listed area to %s',
  (text) => {
    expect(extractListingFromText(`${text}\n整層住家 | 3房2廳 | 28坪`).areaPing).toBe(28);
  },
);

test.each(['26坪起', '28、35、42坪', '26/32/38坪', '38｜45｜52坪', '2房(28坪)、3房(42坪)', '2房 28坪\n大3房 42坪'])(
  'reads no area from the floor plans %j',
  (text) => {
    expect(extractListingFromText(text).areaPing).toBeNull();
  },
);

test('does not take the like count of a post for a rent', () => {
  expect(extractListingFromText('即將公開\n1.2萬\t356則留言').price).toBeNull();
});

test('takes the first of two listed areas even if only the second has decimals', () => {
  expect(extractListingFromText('北區育德路 / 8坪\n北區錦新街 / 10.5坪').areaPing).toBe(8);
});

test('does not take 公設建坪 for the total area', () => {
  expect(extractListingFromText('公設建坪 11.23坪\n登記坪數 44.98坪').areaPing).toBe(45);
});

test.each([
  ['所在樓層：第3層', 3, null],
  ['樓層：8F（15F）', 8, 15],
  ['樓層：全/4', null, 4],
  ['樓層：--/12F', null, 12],
  ['高樓層/15F', null, 15],
  ['五樓公寓的三樓', 3, 5],
  ['地下層數：2層 地上層數：13層', null, 13],
  ['建物樓層：4層 出租樓層：2樓', 2, 4],
])('reads %s as floor %s of %s', (text, floor, totalFloors) => {
  expect(extractListingFromText(text)).toMatchObject({floor, totalFloors});
});

test.each([
  '板橋區 | 整層住家 | 文化路一段',
  '文化路一段, 板橋區, 新北市',
  '新北市板橋區(文化路一段)',
  '7坪 | 板橋\n區-文化路一段 | 屋主',
  '7坪 板橋\n區文化路一段',
  '7坪 | 板橋區-文\n化路一段 | 屋主',
  '7坪 | 板橋區-文化路\n一段 | 屋主',
  '板橋區 幸福花園 文化路一段',
  '板橋區套房出租，位於文化路一段，近捷運',
  '行政區：板橋區\n街道：文化路一段',
  '#板橋區\n一房一廳\n文化路一段 | 14坪',
  '位在新北市板橋區文\n化路一段，近捷運',
  '區域\t地址\n板橋區\t文化路一段\n永和區\t中正路',
])('joins the district and the street of %j', (text) => {
  expect(extractListingFromText(text).address).toBe('新北市板橋區文化路一段');
});

test.each([
  ['the labels of a map', '文化路一段\n民生路三段'],
  ['a commute destination', '通勤至 台北市信義區松仁路'],
])('takes no street from %s', (_source, text) => {
  expect(extractListingFromText(`板橋區\n14坪\n${text}`).address).toBe('新北市板橋區');
});

test.each([
  '台北租屋、出租平台\n【求租】大安區套房\n租金：15000',
  '我想在新莊區找兩房，20坪左右',
  '誠徵 新莊區兩房\n租金：20000左右',
  '新莊區\n預算：12000~18000',
  '新北租屋 出租 求租\n求租｜新莊區套房\n租金：12000',
  '想找中山區2房\n租金：30000左右\n歡迎房東私訊',
])('finds no listing in the request %j', (text) => {
  expect(isListingFound(extractListingFromText(text))).toBe(false);
});

test.each(['首頁 中古屋 租屋 店面 求租', '台北租屋 求租 找室友', '台北好屋 房東自租 求租', '搜尋房屋', '誠徵租客'])(
  'reads an offer below %s',
  (heading) => {
    expect(extractListingFromText(`${heading}\n大安區套房\n租金：15000`).price).toBe(15_000);
  },
);

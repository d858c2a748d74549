import {expect, test} from 'vitest';
import {extractListingFromText} from '../../src/listing/extract-listing.ts';

test('takes the total price rather than the price without parking', () => {
  const text = '銷售總價\t2,188萬\n房屋價格\t2,008萬\t車位價格\t180萬';

  expect(extractListingFromText(text)).toMatchObject({price: 21_880_000, parkingPrice: 1_800_000});
});

test.each(['建坪 28.4坪\n車位 9坪\n總坪數 37.4坪', '房屋 28.4坪 + 車位 9坪 = 37.4坪'])(
  'takes the area with parking from %j',
  (text) => {
    expect(extractListingFromText(text).areaPing).toBe(37.4);
  },
);

test('does not take the assessed value for a reduced price', () => {
  expect(extractListingFromText('總價 1,360萬\n公告現值 1,020萬').price).toBe(13_600_000);
});

test("reads the home's address below the branch's address and phone number", () => {
  const text = '幸福加盟店\n台北市大安區復興南路一段12號\n02-2700-1200\n新北市永和區中正路34號';

  expect(extractListingFromText(text).address).toBe('新北市永和區中正路34號');
});

test('does not take a mortgage for the price', () => {
  expect(extractListingFromText('原貸 320萬\n權狀 36.7坪').price).toBeNull();
});

test('reads the sum of the parts as the total area', () => {
  expect(extractListingFromText('主建物\t附屬\t公設\t合計\n20.1\t2.3\t8.2\t30.6').areaPing).toBe(30.6);
});

test('prefers a labeled area to a subtotal', () => {
  expect(extractListingFromText('主建物 20.1坪 附屬 2.3坪 合計 22.4坪\n建物面積 30.6坪').areaPing).toBe(30.6);
});

test('takes the largest of the areas whose labels are illegible', () => {
  expect(extractListingFromText('4.12坪\t33.86坪\n售價\t868萬').areaPing).toBe(33.9);
});

test('leaves the area empty when the value of the total is illegible', () => {
  expect(extractListingFromText('建物登記坪數\n主建物\t約27.1坪').areaPing).toBeNull();
});

test('does not take the interior for the total because a price per interior ping confirms it', () => {
  expect(extractListingFromText('1,200萬\n31.5坪\n室內 20.0坪\n每室內坪 60萬').areaPing).toBe(31.5);
});

test.each([
  ['地上樓層：12樓\n地下樓層：2樓\n銷售樓層：7樓', 7, 12],
  ['地下樓層\t2\t地上樓層\t13\n物件樓層\t9', 9, 13],
  ['地上/地下\t21/4\t樓別\t8F', 8, 21],
  ['樓層 地下2層/地上14層\n所在樓層 6樓', 6, 14],
  ['地上8層\n本戶位於第6層', 6, 8],
  ['共7層 第2層', 2, 7],
  ['樓層\t9樓(12樓)', 9, 12],
  ['建物樓層\t3樓\t總樓層\t5樓', null, 5],
  ['6樓（總高12樓）', 6, 12],
  ['13 樓之 5 / 共 16 樓', 13, 16],
  ['2樓、3樓/共5樓', 2, 5],
  ['樓層：12F / 地上24F\n近期成交：10F/24F 1,190萬', 12, 24],
  ['B棟12F\n同社區 9F 成交 1,850萬', 12, null],
  ['B棟12F\n同棟 9F 已售出', 12, null],
])('reads the floors of %j', (text, floor, totalFloors) => {
  expect(extractListingFromText(text)).toMatchObject({floor, totalFloors});
});

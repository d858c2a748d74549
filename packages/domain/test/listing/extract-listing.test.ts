import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {extractListing, extractListingFromText, MAX_AD_TEXT_LENGTH} from '../../src/listing/extract-listing.ts';
import {isListingFound} from '../../src/listing/listing-fields.ts';
import {suggestTitle} from '../../src/listing/suggest-title.ts';
import {noteContentSchema} from '../../src/notes/note-content.ts';

test('extracts every field of a pasted sale page', () => {
  const text = `首頁 中古屋 台北市 大安區 住宅 3000萬以下
    降價！森林公園景觀三房車位
    有效期：2026-10-25 瀏覽人數：1,528
    2,980
    萬元
    84.66萬/坪
    3房2廳2衛
    格局
    12年
    屋齡
    35.2坪(含車位)
    權狀坪數
    樓層
    6F/14F
    地址
    ：
    台北市大安區和平東路二段
    型態：電梯大樓\t管理費：3,200元/月
    車位：8坪，平面式\t車位價格：250萬
    主建物：16.2坪\t附屬建物：2.3坪\t土地坪數：4.1坪
    熱門社區推薦
    信義區松仁路 總價 2,888萬 權狀40.5坪`;

  expect(extractListingFromText(text)).toEqual({
    dealType: 'buy',
    price: 29_800_000,
    areaPing: 35.2,
    address: '臺北市大安區和平東路二段',
    city: '臺北市',
    district: '大安區',
    floor: 6,
    totalFloors: 14,
    buildingAgeYears: 12,
    bedroomCount: 3,
    livingRoomCount: 2,
    bathroomCount: 2,
    buildingType: 'high_rise',
    rentalType: null,
    isRooftopAddition: null,
    managementFee: 3200,
    interiorAreaPing: 18.5,
    parkingPrice: 2_500_000,
    parkingAreaPing: 8,
  });
});

test('extracts a rental post in a group whose name mentions 求租', () => {
  const text = `雙北租屋 出租 求租
    🏠 獨立套房，1樓有超商
    📍地點：新北市永和區中正路100巷
    💰租金：1萬8（可租補，租補後13,000）
    押金：2個月｜管理費 800｜電費 5元/度
    坪數：約9坪，位於3樓，非頂加
    最短租期1年，10/15可入住 0912-345-678`;

  expect(extractListingFromText(text)).toMatchObject({
    dealType: 'rent',
    price: 18_000,
    areaPing: 9,
    address: '新北市永和區中正路100巷',
    floor: 3,
    totalFloors: null,
    buildingAgeYears: null,
    rentalType: 'studio',
    isRooftopAddition: false,
    managementFee: 800,
  });
});

test('reads a pasted table whose first row holds the labels', () => {
  expect(extractListingFromText('總價\t屋齡\t建坪\n2980\t\t35.2')).toMatchObject({
    price: 29_800_000,
    buildingAgeYears: null,
    areaPing: 35.2,
  });
});

test.each(['#求租 永和區 獨立套房 8坪\n租金：15000', '找永和區套房\n預算：15,000元'])(
  'extracts nothing from the request %j',
  (text) => {
    expect(new Set(Object.values(extractListingFromText(text)))).toEqual(new Set([null]));
  },
);

test('finds no listing in a presale ad', () => {
  const text = '板橋新地標 千坪中庭\n22-38坪 2~3房\n自備88萬起\n接待中心：新北市板橋區文化路一段12號';

  expect(isListingFound(extractListingFromText(text))).toBe(false);
});

test('keeps the other fields when one is out of range', () => {
  expect(extractListingFromText('2,980萬 權狀3520坪 屋齡12年')).toMatchObject({
    price: 29_800_000,
    areaPing: null,
    buildingAgeYears: 12,
  });
});

test('ignores text past the length limit', () => {
  const text = `${'2,980萬'.padEnd(MAX_AD_TEXT_LENGTH, '\n')}35.2坪`;

  expect(extractListingFromText(text)).toMatchObject({price: 29_800_000, areaPing: null});
});

test('returns valid note content for any lines', async () => {
  const words =
    '總價 租金 管理費 車位 權狀 室內 主建物 陽台 樓層 樓高 屋齡 未滿 萬 億 元/月 坪 m² 年 F 樓 B 房 廳 衛 / ~ . , : ( ) 台北市 永和區 東區 中正路 號 十 兩';
  const token = fc.oneof(fc.constantFrom(' ', ...words.split(' ')), fc.nat(30).map(String), fc.nat(30_000).map(String));
  const text = fc.oneof({arbitrary: fc.string({unit: token}), weight: 9}, fc.string({unit: 'binary'}));
  const box = fc.record({left: fc.nat(300), top: fc.nat(300), width: fc.nat(200), height: fc.nat(50)});
  const property = fc.property(fc.array(fc.record({text, box}, {requiredKeys: ['text']})), (lines) => {
    const fields = extractListing(lines);
    const content = {
      ...fields,
      title: suggestTitle(fields, 'en'),
      dealType: fields.dealType ?? 'rent',
      district: fields.city === null ? null : fields.district,
    };

    expect(noteContentSchema.parse({...content, scoreLayout: 3, scoreBuild: 3, scoreSurroundings: 3})).toMatchObject(
      content,
    );
  });
  await fc.assert(property, {seed: 1, numRuns: 2000});
});

// A pattern with exponential or cubic backtracking would not finish within the test timeout.
test.each(['1', '1,', '一', ' ', '(', '1\n', '車位', '總價:', '\t', '1/', 'O', '租屋', '區-\n', 'A1.'])(
  'finds no listing in %j repeated up to the length limit',
  (unit) => {
    expect(isListingFound(extractListingFromText(unit.repeat(MAX_AD_TEXT_LENGTH)))).toBe(false);
  },
);

test.each([
  [
    '台北市大安區羅斯福路三段283巷12號 3房2廳 35.2坪',
    '大安區羅斯福路三段 3房',
    "3-bedroom home on 羅斯福路三段, Da'an District",
  ],
  ['永和區 9坪', '永和區 9坪', '9-ping home in Yonghe District'],
  ['2,980萬', '待售物件', 'Home for sale'],
  ['1,288萬 1房1廳', '待售物件 1房', '1-bedroom home for sale'],
])('suggests titles without a house number for %s', (text, chineseTitle, englishTitle) => {
  const fields = extractListingFromText(text);

  expect([suggestTitle(fields, 'zh-TW'), suggestTitle(fields, 'en')]).toEqual([chineseTitle, englishTitle]);
});

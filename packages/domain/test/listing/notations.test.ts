import {describe, expect, test} from 'vitest';
import {extractListing, extractListingFromText} from '../../src/listing/extract-listing.ts';

describe('price', () => {
  test.each([
    '21,500元/月',
    '租金：21500',
    '【租金】21500元',
    '$21,500/月',
    'NT$21,500',
    '２１５００',
    '21,500',
    '租　金：21500',
    '租金含管理費21500',
    '出租價：21500',
    '租金；21500',
    '租金...21500',
    '租金：一人21500',
    '21500/m',
  ])('reads %s as a rent of 21,500', (text) => {
    expect(extractListingFromText(text)).toMatchObject({price: 21_500, dealType: 'rent'});
  });

  test.each(['2.2萬/月', '2萬2', '兩萬二', '2萬2千', '22K'])('reads %s as a rent of 22,000', (text) => {
    expect(extractListingFromText(text)).toMatchObject({price: 22_000, dealType: 'rent'});
  });

  test.each([
    '1,460萬',
    '售1460萬',
    '1,460萬元(含車位)',
    '總價(萬)：1460',
    '總價 14,600,000元',
    '三房平面車位 1460萬',
    '1460萬3房2廳',
  ])('reads %s as a sale for 14,600,000', (text) => {
    expect(extractListingFromText(text)).toMatchObject({price: 14_600_000, dealType: 'buy', parkingPrice: null});
  });

  test.each([
    ['12450萬', 124_500_000],
    ['1億2,450萬', 124_500_000],
    ['1億零800萬', 108_000_000],
    ['1億2千5百萬', 125_000_000],
    ['1億2', 120_000_000],
    ['1億4房', 100_000_000],
    ['一億二千萬', 120_000_000],
    ['3千800萬', 38_000_000],
    ['九百八十萬', 9_800_000],
    ['1.245億', 124_500_000],
    ['$12,000起', 12_000],
    ['16,000~17,500', 17_500],
    ['16,000~17,500元/月', 17_500],
    ['1.13萬', 11_300],
    ['租金7千5', 7500],
    ['簽一年租金16000', 16_000],
    ['868萬入主', 8_680_000],
    ['月租8888起\n套房\n11800元/月', 11_800],
    ['租金1萬3千5', 13_500],
    ['租金1萬6,800元', 16_800],
    ['租金1w7', 17_000],
    ['售價1千4百萬', 14_000_000],
  ])('reads %s as %d', (text, price) => {
    expect(extractListingFromText(text).price).toBe(price);
  });

  test.each([
    '1,580萬 1,460萬',
    '1,460萬 1,580萬',
    '1,580萬1,460萬',
    '1,520萬 ↓60萬1,460萬',
    '1,580萬\n1,460萬',
    '原價1580萬 降120萬 售價1460萬',
    '開價1580萬，降價至1460萬',
    '1,580萬\n7.59%\n1,460萬',
  ])('takes the lower of the earlier and current prices in %j', (text) => {
    expect(extractListingFromText(text).price).toBe(14_600_000);
  });

  test.each([
    '單價 120萬',
    '120.5萬/坪',
    '每坪120萬',
    '管理費 2,500元/月',
    '額外費用 1,800元/月',
    '押金 43,000元',
    '押金：兩個月43,000元',
    '電費5.5元/度',
    '車位 180萬',
    '車位租金3,000元/月',
    '自備款 292萬',
    '首付292萬',
    '月付 38,000元',
    '租補後 16,500元/月',
    '近期成交 1,320萬',
    '預算 20,000元',
    '物件編號 19031657',
    '瀏覽 12,345',
    '3,200人瀏覽',
    '0912-345-678',
    '(02)2700-1200',
    '距捷運 1,500公尺',
    '4K電視',
    '108萬華區',
    '200萬大路',
    '200萬裝潢',
    '1,200~1,800萬',
    '750萬以下',
    '總價≤2,000萬',
    '年租金 72000元',
    '半年租金48000',
    '季租金 30000元',
    '雅房 學期租 35000',
    '一學期 26,000元',
    '128萬入主',
    '屋主花120萬整理',
    '591',
    '2016',
  ])('does not read %s as the price', (text) => {
    expect(extractListingFromText(text).price).toBeNull();
  });

  test.each(['管理費2,500元/月', '收租25,000元/月', '目前租金25,000元/月'])('keeps a sale with %s a sale', (text) => {
    expect(extractListingFromText(`${text}\n1,460萬`)).toMatchObject({price: 14_600_000, dealType: 'buy'});
  });

  test('prefers the price that equals the unit price times the area', () => {
    expect(extractListingFromText('同棟 4,500萬\n景觀宅\n2,980萬\n84.66萬/坪\n35.2坪').price).toBe(29_800_000);
  });
});

describe('area', () => {
  test.each(['9坪', '約9坪', '九坪', '2房/9坪', '和平東路二段9坪', '室內9坪', '有陽台 9坪', '2F/4F9坪'])(
    'reads %s as 9 ping',
    (text) => {
      expect(extractListingFromText(text).areaPing).toBe(9);
    },
  );

  test.each([
    '權狀31.4坪',
    '建坪 31.4坪',
    '總建坪：31.4坪',
    '建物登記 31.4坪',
    '建 31.4坪',
    '31.4坪(權狀)',
    '31.4建坪',
    '31.4坪 建',
    '權狀 31.4',
    '權狀含車位31.4坪',
  ])('prefers the total in %s', (text) => {
    expect(extractListingFromText(`方正 20坪 美宅\n${text}`).areaPing).toBe(31.4);
  });

  test.each([
    ['18.95坪', 19],
    ['27.348坪', 27.3],
    ['66m²', 20],
    ['66㎡', 20],
    ['66平方公尺', 20],
    ['22~30坪', null],
    ['22坪-30坪', null],
    ['千坪中庭', null],
    ['12坪大露台', null],
    ['900坪森林院落', null],
    ['42坪公園景觀宅', 42],
    ['11坪陽台獨洗', 11],
    ['二十五坪', 25],
    ['七八坪', null],
    ['二十五點五坪', null],
    ['一百零八坪', null],
    ['建坪≥40坪', null],
    ['坪數 10 以上', null],
  ])('reads %s as %s', (text, areaPing) => {
    expect(extractListingFromText(text).areaPing).toBe(areaPing);
  });

  test.each(['主建物', '主+陽', '主附', '室內', '附屬建物', '公設', '車位', '地坪', '土地', '車坪', '實際坪數'])(
    'ranks %s below the total',
    (label) => {
      expect(extractListingFromText(`${label} 12.5坪\n31坪`).areaPing).toBe(31);
    },
  );
});

describe('floor', () => {
  test.each([
    ['6F/14F', 6, 14],
    ['6 / 14樓', 6, 14],
    ['6樓／共14樓', 6, 14],
    ['樓層：6/14', 6, 14],
    ['樓別：6\n樓高：14', 6, 14],
    ['樓別/樓高 6 /14', 6, 14],
    ['六樓(共十四層)', 6, 14],
    ['6~6/14樓', 6, 14],
    ['B1/7F', -1, 7],
    ['地下室/7樓', -1, 7],
    ['3F~4F/4F', 3, 4],
    ['整棟/4F', null, 4],
    ['頂層加蓋/4F', null, 4],
    ['電梯3樓', 3, null],
    ['樓層：B1', -1, null],
    ['16F/14F', null, 14],
    ['地上14層 地下3層', null, 14],
    ['6F(電梯)/14F', 6, 14],
    ['6F of 14F', 6, 14],
    ['14層大樓 位於6樓', 6, 14],
    ['樓層規劃 14F/B3', null, 14],
    ['A2-6F', 6, null],
    ['3樓/24小時管理', 3, null],
    ['3樓/8月可入住', 3, null],
    ['少見1樓/2樓雙層宅\n1F~2F/9F', 1, 9],
  ])('reads %j as floor %s of %s', (text, floor, totalFloors) => {
    expect(extractListingFromText(text)).toMatchObject({floor, totalFloors});
  });

  test.each([
    '1/8',
    '2026/10/3',
    '10/15可入住',
    '評分 4/5',
    '車位 B2-135',
    '車位：B2/35',
    '樓高3.6米',
    '一層兩戶',
    '1樓有超商',
    '4樓透天',
    '7-11樓上',
  ])('finds no floor in %s', (text) => {
    expect(extractListingFromText(text)).toMatchObject({floor: null, totalFloors: null});
  });

  test.each([
    ['頂層加蓋/4F', true],
    ['頂樓加蓋', true],
    ['頂加', true],
    ['非頂加', false],
    ['5樓含頂加', null],
    ['頂樓', null],
  ])('reads the rooftop addition of %s as %s', (text, expected) => {
    expect(extractListingFromText(text).isRooftopAddition).toBe(expected);
  });
});

test.each([
  ['屋齡23.8年', 23],
  ['23.8年', 23],
  ['屋齡：23', 23],
  ['權狀32.1坪/屋齡12.5年/8F/15F', 12],
  ['7個月', 0],
  ['屋齡 未滿一年', 0],
  ['屋齡1年內', 0],
  ['屋齡：半年', 0],
  ['屋齡6y', 6],
  ['屋齡≤20年', null],
  ['3年新屋\n華廈｜4年', 4],
  ['屋主持有 9 年｜32坪', null],
  ['刊登 2 個月｜32坪', null],
  ['屋齡：79年完工', null],
  ['屋齡：79年(約36年)', 36],
  ['屋齡 79年\n電梯大樓', null],
  ['屋齡 79年\n6F/12F', null],
  ['屋齡 79年\n透天 整棟/2F', 79],
  ['屋齡5年內', null],
  ['屋齡 8年5月', 8],
  ['民國86年 (29年)', 29],
  ['591房屋交易 18年 專業服務', null],
  ['新青安 40年', null],
  ['31.4坪23年6F/14F', 23],
  ['預售', null],
  ['民國107年', null],
  ['6年前', null],
  ['2016年', null],
  ['押金2個月', null],
  ['最短租期 1年', null],
  ['貸款30年', null],
])('reads the age in %s as %s', (text, expected) => {
  expect(extractListingFromText(text).buildingAgeYears).toBe(expected);
});

test.each([
  ['3房2廳2衛', 2],
  ['3 房 2 廳 2.0 衛', 2],
  ['格局 3/2/2', 2],
  ['3房(室)2廳2衛', 2],
  ['溫馨兩房\n3房2廳2衛', 2],
  ['三房兩廳', null],
])('reads the rooms in %j', (text, bathroomCount) => {
  expect(extractListingFromText(text)).toMatchObject({bedroomCount: 3, livingRoomCount: 2, bathroomCount});
});

test.each([
  ['型態：電梯大樓', {buildingType: 'high_rise'}],
  ['華廈', {buildingType: 'mid_rise'}],
  ['公寓 近科技大樓站', {buildingType: 'walk_up'}],
  ['透天厝', {buildingType: 'townhouse'}],
  ['公寓 電梯大樓 透天厝', {buildingType: null}],
  ['整層住家', {rentalType: 'whole_home'}],
  ['[獨立套房]', {rentalType: 'studio'}],
  ['分租套房', {rentalType: 'shared_suite'}],
  ['雅房出租', {rentalType: 'room'}],
  ['管理費：1,200元/月', {managementFee: 1200}],
  ['管理費：全天候/每月約1200元', {managementFee: 1200}],
  ['管理費：無', {managementFee: 0}],
  ['管理費 100元/坪', {managementFee: null}],
  ['管理費 6000元/季', {managementFee: null}],
  ['管理費兩個月3000', {managementFee: null}],
  ['12房12衛', {bedroomCount: 12, livingRoomCount: null, bathroomCount: 12}],
  ['18,000元/月(含管理費1,200元)', {price: 18_000, managementFee: null}],
  ['主+陽 18.5坪', {interiorAreaPing: 18.5}],
  ['建 30坪 主 16.2坪 附屬建物2.3坪', {interiorAreaPing: 18.5}],
  ['主建物16.2坪', {interiorAreaPing: null}],
  ['權狀20坪 室內25坪', {areaPing: 20, interiorAreaPing: null}],
  ['35.2坪(含車位8坪)', {areaPing: 35.2, parkingAreaPing: 8}],
  ['車位：坡道平面 8.25坪', {areaPing: null, parkingAreaPing: 8.3}],
  ['2,980萬(含車位價250萬)', {price: 29_800_000, parkingPrice: 2_500_000}],
  ['2,980萬 車位另售250萬', {price: 29_800_000, parkingPrice: null}],
])('reads %s as %o', (text, expected) => {
  expect(extractListingFromText(text)).toMatchObject(expected);
});

describe('address', () => {
  test.each([
    ['永和區-中正路', '新北市永和區中正路'],
    ['台北市大安區羅斯福路3段', '臺北市大安區羅斯福路三段'],
    ['臺北市大安區羅斯福路３段１２號', '臺北市大安區羅斯福路三段12號'],
    ['幸福花園永和區-中正路', '新北市永和區中正路'],
    ['永和區', '新北市永和區'],
    ['樂華街美寓\n永和區-中正路', '新北市永和區中正路'],
    ['永和區樂華街美寓\n永和區-中正路', '新北市永和區中正路'],
    ['永和區\n樂華街美寓', '新北市永和區'],
    ['永和區樂華街/近捷運\n永和區-中正路', '新北市永和區中正路'],
    ['永和區樂華街 套房\n永和區-中正路12號', '新北市永和區中正路12號'],
    ['地點好 永和區樂華街 套房\n永和區-中正路', '新北市永和區中正路'],
    ['幸福芳鄰永和區-中正路', '新北市永和區中正路'],
    ['永和區精華路段套房', '新北市永和區'],
    ['板橋文化路一段 套房', '新北市板橋區文化路一段'],
    ['地點：板橋文化路一段', '新北市板橋區文化路一段'],
    ['區域：板橋區\n租金面議\n地址：文化路一段', '新北市板橋區文化路一段'],
    ['[無/台北/大安] 套房', '臺北市大安區'],
    ['全新社區', null],
    ['台北東區', null],
    ['大安區 信義區 松山區', null],
  ])('reads %j as %s', (text, address) => {
    expect(extractListingFromText(text).address).toBe(address);
  });

  test.each([
    ['中山區市民大道二段', null, '中山區'],
    ['新竹市東區', '新竹市', '東區'],
    ['台北市\n出租\n中山區', '臺北市', '中山區'],
  ])('reads the region of %j as %s %s', (text, city, district) => {
    expect(extractListingFromText(text)).toMatchObject({city, district});
  });

  test.each([
    ['市民大道二段', '臺北市'],
    ['中山路', null],
    ['幸福路', null],
  ])('resolves the city of 中山區%s to %s with road names', (road, city) => {
    const roadNames = new Map([
      ['臺北市中山區', new Set(['市民大道', '中山路'])],
      ['基隆市中山區', new Set(['中山路'])],
    ]);

    expect(extractListing([{text: `中山區${road}`}], {roadNames}).city).toBe(city);
  });

  test.each([
    ['永和區中正路景觀宅', '新北市永和區中正路'],
    ['永和區水岸大道景觀宅', '新北市永和區'],
    ['永和豆漿一條街', null],
  ])('reads the title %s as %s with road names', (text, address) => {
    const roadNames = new Map([['新北市永和區', new Set(['中正路'])]]);

    expect(extractListing([{text}], {roadNames}).address).toBe(address);
  });

  test.each(['門市：', '接待會館｜', '幸福加盟店 ', '公司地址：', '幸福加盟店\n地址：'])(
    'ignores the address after %j',
    (prefix) => {
      const fields = extractListingFromText(`${prefix}台北市大安區復興南路一段12號2樓\n永和區-中正路`);

      expect(fields).toMatchObject({address: '新北市永和區中正路', floor: null});
    },
  );
});

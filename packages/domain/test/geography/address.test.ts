import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildFullAddress, buildPublicAddress, parseAddress} from '../../src/geography/address.ts';
import {CITIES} from '../../src/geography/districts.ts';
import {formatChineseNumeral} from '../../src/text/numerals.ts';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 5000};
const PICKED_REGION = {city: '臺北市', district: '大安區'};

describe('parseAddress', () => {
  test.each([
    '台北市大安區羅斯福路三段283巷5弄12號4樓',
    '106 臺北市 大安區 羅斯福路 3 段 283 巷 12 號',
    '臺北市106大安區大學里5鄰羅斯福路３段２８３巷１２號',
    '北市大安區羅斯福路三段二八三巷十二號',
    '幸福大廈 台北大安羅斯福路3段283巷',
  ])('parses %s', (text) => {
    expect(parseAddress(text)).toEqual({...PICKED_REGION, road: '羅斯福路', section: '三段', lane: '283巷'});
  });

  test.each([
    ['永和區-中正路', {city: '新北市', district: '永和區', road: '中正路'}],
    ['中山區市民大道二段', {city: null, district: '中山區', road: '市民大道'}],
    ['新竹市東區', {city: '新竹市', district: '東區', road: null}],
    ['新竹縣竹北市縣政九路', {city: '新竹縣', district: '竹北市', road: '縣政九路'}],
    ['台北縣板橋市文化路', {city: '新北市', district: '板橋區', road: '文化路'}],
    ['台北市中山北路二段', {city: '臺北市', district: null, road: '中山北路'}],
    ['基隆路一段', {city: null, district: null, road: '基隆路'}],
    ['林口區文化3路', {road: '文化三路'}],
    ['吉安鄉仁里七街', {road: '仁里七街'}],
    ['內湖區大湖山莊街', {road: '大湖山莊街'}],
    ['南投市同源路三街', {road: '同源路三街'}],
    ['三重區車路頭街', {road: '車路頭街'}],
    ['新竹市新竹市鐵道路二段', {city: '新竹市', road: '鐵道路'}],
    ['中正區凱達格蘭大道', {road: '凱達格蘭大道'}],
    ['新店區十四張路', {road: '十四張路'}],
    ['安南區九份子大道', {road: '九份子大道'}],
    ['鼓山區馬卡道路', {road: '馬卡道路'}],
    ['竹北市光明六路東2段', {road: '光明六路', section: '東二段'}],
    ['大安區 近和平東路', {road: null}],
    ['大安區 含網路', {road: null}],
  ])('parses %s as %o', (text, expected) => {
    expect(parseAddress(text)).toMatchObject(expected);
  });

  test('recognizes each of the 368 districts', () => {
    for (const {name: city, districts} of CITIES) {
      for (const {name: district} of districts) {
        expect(parseAddress(`${city}${district}中正路1號`)).toMatchObject({city, district, road: '中正路'});
      }
    }
  });
});

describe('buildPublicAddress', () => {
  test.each([
    ['和平東路2段96巷3弄5號4樓之1', '臺北市大安區和平東路二段96巷'],
    ['和平東路57', '臺北市大安區和平東路'],
    ['57號 和平東路', '臺北市大安區和平東路'],
    ['王小明 0912345678 和平東路57號', '臺北市大安區和平東路'],
    ['王小明和平東路57號', '臺北市大安區'],
    ['和平東路57巷子裡', '臺北市大安區和平東路'],
    ['大坑村3鄰大坑57號', '臺北市大安區'],
    ['五水社村3鄰大坑路邊', '臺北市大安區'],
    ["4F, No. 57, Aly. 3, Ln. 96, Sec. 2, Heping E. Rd., Da'an Dist.", '臺北市大安區 Ln. 96, Sec. 2, Heping E. Rd.'],
    ['Sample district, Sample Rd 12', '臺北市大安區 Sample Rd'],
    [null, '臺北市大安區'],
  ])('reduces %s to %s', (address, expected) => {
    expect(buildPublicAddress({address, ...PICKED_REGION})).toBe(expected);
  });

  test.each([
    ['板橋區文化路一段57號', '新北市板橋區文化路一段'],
    ["57 Yongkang St., Da'an Dist., Taipei City 106", '臺北市大安區 Yongkang St.'],
    ['57號4樓', null],
  ])('takes the region from %s when none is picked', (address, expected) => {
    expect(buildPublicAddress({address, city: null, district: null})).toBe(expected);
  });

  test('gives the same result for any two house numbers', async () => {
    const toFullWidth = (value) => String(value).replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
    const addressParts = fc.record({
      prefix: fc.constantFrom('', '106', '王小明 ', '0912-345-678 ', '地址：'),
      region: fc.constantFrom('', '台北市大安區', '大安區', '南投縣魚池鄉', "Da'an Dist., "),
      street: fc.constantFrom(
        '',
        '中山路',
        '和平東路二段',
        '文化3路',
        '永康街31巷',
        '市民大道3段8巷2弄',
        '松羅南巷',
        '大坑村',
        '東光里5鄰',
        '水社村3鄰大坑',
        'Heping E. Rd.',
        'Lane 31, Yongkang Street',
        'Rose Lane',
      ),
      separator: fc.constantFrom('', ' ', ', ', '，'),
      formatNumber: fc.constantFrom(String, toFullWidth, formatChineseNumeral),
      template: fc.constantFrom(
        '@',
        '@號',
        '@号',
        '@之1號',
        '@-1號',
        '@號之2',
        '@之3',
        '@號4樓',
        '臨@號',
        'No. @',
        '#@',
      ),
      suffix: fc.constantFrom('', ' 4F', '巷口', '巷子裡', '路口', '路邊', '街角', '(紅色大門)', ', Taipei City'),
      isNumberFirst: fc.boolean(),
    });
    const houseNumber = fc.integer({min: 1, max: 99});
    const property = fc.property(addressParts, houseNumber, houseNumber, (parts, ...houseNumbers) => {
      const [first, second] = houseNumbers.map((value) => {
        const number = parts.template.replace('@', parts.formatNumber(value));
        const words = parts.isNumberFirst ? [number, parts.street] : [parts.street, number];
        const address = parts.prefix + parts.region + words.join(parts.separator) + parts.suffix;
        return buildPublicAddress({address, city: null, district: null});
      });
      expect(first).toBe(second);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('keeps digits only in a lane, for any text', async () => {
    const addressLikeText = fc.string({
      unit: fc.constantFrom(...'中山大安區路街段巷弄號樓之村里鄰五十57５ -,'),
      maxLength: 30,
      size: 'max',
    });
    const property = fc.property(fc.oneof(addressLikeText, fc.string({unit: 'binary'})), (address) => {
      expect(buildPublicAddress({address, ...PICKED_REGION}).replace(/\d+巷$/, '')).not.toMatch(/[\d號弄樓之]/);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('buildFullAddress', () => {
  test.each([
    ['和平東路57號', '臺北市大安區和平東路57號'],
    ['大安區和平東路57號', '臺北市大安區和平東路57號'],
    ['台北市和平東路57號', '臺北市大安區和平東路57號'],
    ['台北市大安區和平東路57號', '台北市大安區和平東路57號'],
    ['新北市板橋區文化路57號', '新北市板橋區文化路57號'],
    [null, '臺北市大安區'],
  ])('completes %s to %s', (address, expected) => {
    expect(buildFullAddress({address, ...PICKED_REGION})).toBe(expected);
  });

  test('returns null when no part is set', () => {
    expect(buildFullAddress({address: null, city: null, district: null})).toBeNull();
  });
});

test.each(['官路缺街', '民權路橫街', '南溝路中街'])('keeps the whole name of %s', (road) => {
  expect(parseAddress(`${road}12號`).road).toBe(road);
});

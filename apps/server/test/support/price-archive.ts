import {buffer} from 'node:stream/consumers';
import {ZipFile} from 'yazl';

const SHARED_COLUMNS = {
  鄉鎮市區: '大安區',
  土地位置建物門牌: '臺北市大安區和平東路２段９６巷５號十二樓',
  建物型態: '住宅大樓(11層含以上有電梯)',
  建築完成年月: '0940729',
  備註: '',
};

/** A market sale of 40 ping for TWD 40,000,000. */
export function createSaleRow(overrides = {}) {
  return {
    ...SHARED_COLUMNS,
    交易標的: '房地(土地+建物)',
    交易年月日: '1141203',
    移轉層次: '十二層',
    總樓層數: '二十一層',
    建物移轉總面積平方公尺: '132.23',
    總價元: '40000000',
    車位移轉總面積平方公尺: '0.0',
    車位總價元: '0',
    編號: 'SALE1',
    ...overrides,
  };
}

/** A market rental of a whole home of 20 ping for TWD 30,000 a month. */
export function createRentalRow(overrides = {}) {
  return {
    ...SHARED_COLUMNS,
    交易標的: '租賃房屋',
    租賃年月日: '1141101',
    租賃層次: '十二層',
    總樓層數: '21',
    建物總面積平方公尺: '66.12',
    總額元: '30000',
    車位面積平方公尺: '0.0',
    車位總額元: '0',
    編號: 'RENTAL1',
    出租型態: '整棟(戶)出租',
    租賃住宅服務: '',
    ...overrides,
  };
}

/** Formats rows as the registry does: a BOM, CRLF, no quoting, and an English header on the second line. */
function formatMember(rows, columnNames) {
  const englishHeader = columnNames.map((name) => (name === '編號' ? 'serial number' : 'english name'));
  const lines = [columnNames, englishHeader, ...rows.map((row) => columnNames.map((name) => row[name]))];
  return `\uFEFF${lines.map((values) => `${values.join(',')}\r\n`).join('')}`;
}

/** Returns the bytes of an archive for one city. Members are not compressed, so a test can corrupt their text. */
export function buildPriceArchive({city = '臺北市', sales = [], rentals = [], publishedAt = new Date()}) {
  const members = {
    'a_lvr_land_a.csv': formatMember(sales, Object.keys(sales[0] ?? createSaleRow())),
    'a_lvr_land_a_park.csv': '編號,車位類別\r\n',
    'a_lvr_land_c.csv': formatMember(rentals, Object.keys(rentals[0] ?? createRentalRow())),
    'manifest.csv': [
      '\uFEFFname,schema,description',
      `a_lvr_land_a.csv,schema-main.csv,${city}不動產買賣`,
      `a_lvr_land_c.csv,schema-main-rent.csv,${city}不動產租賃`,
    ].join('\r\n'),
  };
  const zipFile = new ZipFile();
  for (const [fileName, text] of Object.entries(members)) {
    zipFile.addBuffer(Buffer.from(text), fileName, {compress: false, mtime: publishedAt});
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

import {isListingFound} from '@viewing-notes/domain/listing/listing-fields';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {loadListingReader} from '../src/listing-reader.ts';
import {renderAdImage, SALE_AD_FIELDS, SALE_AD_LINES} from './support/render-ad-image.ts';

const readListing = await loadListingReader({openDataDirectory: 'nonexistent-directory'});
const saleAd = await renderAdImage();

async function readRenderedAd(lines, options?) {
  return readListing(await renderAdImage(lines, options));
}

test('reads 2,980萬, 35.2坪 and the address', async () => {
  expect(await readListing(saleAd)).toMatchObject({
    price: 29_800_000,
    areaPing: 35.2,
    address: expect.stringContaining('大安區和平東路二段'),
  });
});

describe('image kinds', () => {
  test('reads HEIC', async () => {
    const bytes = await readFile(new URL('fixtures/sale-ad.heic', import.meta.url));

    expect(await readListing(bytes)).toMatchObject(SALE_AD_FIELDS);
  });

  test.for([
    ['a CMYK JPEG', sharp(saleAd).toColorspace('cmyk').jpeg()],
    ['a grayscale JPEG', sharp(saleAd).toColorspace('b-w').jpeg()],
    ['a grayscale PNG with alpha', sharp(saleAd).toColorspace('b-w').png()],
    ['a 16-bit PNG', sharp(saleAd).toColorspace('rgb16').png()],
    ['a palette PNG', sharp(saleAd).png({palette: true})],
    ['a JPEG that is 270 pixels wide', sharp(saleAd).resize(270).jpeg()],
    ['a blurred JPEG of low quality', sharp(saleAd).blur(1.5).jpeg({quality: 25})],
  ])('reads %s', async ([, image]) => {
    expect(await readListing(await image.toBuffer())).toMatchObject(SALE_AD_FIELDS);
  });

  test.for([90, 180, 270, -12, 7, 97])('reads an image rotated by %i degrees without EXIF', async (degrees) => {
    const bytes = await sharp(saleAd).rotate(degrees, {background: '#543'}).jpeg().toBuffer();

    expect(await readListing(bytes)).toMatchObject(SALE_AD_FIELDS);
  });

  test.for([
    ['dark mode', {color: '#eee', background: '#181818'}],
    ['black text on transparency', {color: '#000', background: 'none'}],
    ['white text on transparency', {color: '#fff', background: 'none'}],
    ['the end of a 1170 x 12000 screenshot', {width: 1170, height: 12_000, top: 11_500}],
    ['14-pixel text in a desktop screenshot', {width: 1920, height: 1080, fontSize: 14}],
  ])('reads %s', async ([, options]) => {
    expect(await readRenderedAd(SALE_AD_LINES, options)).toMatchObject(SALE_AD_FIELDS);
  });

  test('reads black text on transparency beside a light picture', async () => {
    const text = await renderAdImage(SALE_AD_LINES, {height: 900, color: '#000', background: 'none'});
    const picture = {create: {width: 750, height: 500, channels: 3, background: '#eee'}};
    const bytes = await sharp(text)
      .composite([{input: picture, gravity: 'south'}])
      .toBuffer();

    expect(await readListing(bytes)).toMatchObject(SALE_AD_FIELDS);
  });

  test('reads a caption over a textured background', async () => {
    const texture = `<svg width="750" height="500">
      <filter id="noise"><feTurbulence baseFrequency="0.02" numOctaves="4"/></filter>
      <rect width="750" height="500" fill="#432"/><rect width="750" height="500" filter="url(#noise)"/>
    </svg>`;
    const caption = await renderAdImage(SALE_AD_LINES, {color: '#fff', background: 'none'});
    const bytes = await sharp(Buffer.from(texture))
      .composite([{input: caption}])
      .jpeg()
      .toBuffer();

    expect(await readListing(bytes)).toMatchObject(SALE_AD_FIELDS);
  });

  test('pairs the labels and values of a skewed table', async () => {
    const rows = Object.entries({主建物: '21.4坪', 權狀: '35.2坪', 車位價格: '180萬', 總價: '2,980萬', 屋齡: '12年'});
    const lines = [
      '台北市大安區和平東路二段',
      ...rows.map(([label, value]) => `${label}<tspan x="560">${value}</tspan>`),
    ];
    const sheet = await renderAdImage(lines, {fontSize: 28});

    const fields = await readListing(await sharp(sheet).rotate(6, {background: '#543'}).toBuffer());

    expect(fields).toMatchObject({...SALE_AD_FIELDS, buildingAgeYears: 12, parkingPrice: 1_800_000});
  });

  test.for([
    [1, 1],
    [750, 500],
    [3, 9000],
    [9000, 3],
  ])('finds no listing in a blank %i x %i image', async ([width, height]) => {
    expect(isListingFound(await readRenderedAd([], {width, height}))).toBe(false);
  });

  test('finds no listing in unrelated text', async () => {
    expect(isListingFound(await readRenderedAd(['今天天氣很好', '我們晚上7點見']))).toBe(false);
  });
});

describe('text', () => {
  test.for([
    ['桃園市', '中壢區', '環中東路'],
    ['桃園市', '龜山區', '萬壽路一段'],
    ['新北市', '鶯歌區', '鳳鳴路'],
    ['新北市', '萬里區', '獅頭路'],
    ['臺北市', '中正區', '廈門街'],
    ['高雄市', '鹽埕區', '瀨南街'],
  ])('reads the Traditional characters of %s%s%s', async ([city, district, road]) => {
    expect(await readRenderedAd([city + district + road])).toMatchObject({
      city,
      district,
      address: city + district + road,
    });
  });

  test.for([22, 32, 60])('reads a %i-pixel 萬 beside 120-pixel digits', async (unitSize) => {
    const price = `<tspan font-size="120" font-weight="bold">3,399</tspan><tspan font-size="${unitSize}">萬</tspan>`;

    expect(await readRenderedAd(['', price, '35.2坪 3房2廳'])).toMatchObject({dealType: 'buy', price: 33_990_000});
  });

  test('reads a small 萬元 with a remark after it', async () => {
    const price = '<tspan font-size="60" font-weight="bold">2,380</tspan><tspan font-size="16">萬元(含車位價)</tspan>';

    expect(await readRenderedAd(['', price, '35.2坪'], {fontSize: 24})).toMatchObject({price: 23_800_000});
  });

  test('prefers the current price to a struck-through one', async () => {
    const prices = '<tspan text-decoration="line-through" font-size="28" fill="#888">3,180萬</tspan> 2,980萬';

    expect(await readRenderedAd([prices, '35.2坪'])).toMatchObject({price: 29_800_000});
  });

  test.for([
    ['租金11000元', 11_000],
    ['租金２１５００元', 21_500],
    ['NT$11,100/月', 11_100],
  ])('reads every digit of %s', async ([text, price]) => {
    expect(await readRenderedAd([text])).toMatchObject({price});
  });

  test('keeps the space between two numbers', async () => {
    expect(await readRenderedAd(['租金18000 12坪 3F/5F'])).toMatchObject({price: 18_000, areaPing: 12});
  });
});

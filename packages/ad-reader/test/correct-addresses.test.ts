import {dirname} from 'node:path';
import {expect, test} from 'vitest';
import {correctAddresses} from '../src/address/correct-addresses.ts';
import {readRoadNames} from '../src/address/road-names.ts';
import {joinCharacters} from '../src/recognition/decode-frames.ts';
import {createCharacters} from './support/create-characters.ts';
import {writeTemporaryFile} from './support/temporary-files.ts';

const roadNames = new Map([['臺北市大安區', new Set(['羅斯福路', '溫州街', '潮州街', '和平東路'])]]);

function correctLine(...parts) {
  return joinCharacters(correctAddresses([createCharacters(...parts)], roadNames)[0]);
}

test('prefers a plausible reading that spells a district', () => {
  expect(correctLine('中', {瀝: 0.7, 壢: 0.2}, '區')).toBe('中壢區');
});

test('prefers the district that belongs to the city before it', () => {
  expect(correctLine('台中市', {大: 0.6, 太: 0.4}, '平區')).toBe('台中市太平區');
});

test('prefers a plausible reading that spells a road of the district', () => {
  expect(correctLine('大安區羅', {期: 0.8, 斯: 0.1}, '福路三段')).toBe('大安區羅斯福路三段');
});

test('invents no district from an implausible reading', () => {
  expect(correctLine('中', {心: 0.997, 山: 0.003}, '區')).toBe('中心區');
});

test('uses no road of another district', () => {
  expect(correctLine('板橋區', {湖: 0.8, 潮: 0.2}, '州街')).toBe('板橋區湖州街');
});

test('chooses neither of two equally plausible roads', () => {
  expect(correctLine('大安區', {湖: 0.5, 潮: 0.25, 溫: 0.2}, '州街')).toBe('大安區湖州街');
});

test('reads road names with a BOM, padded district names and 台', async () => {
  const csvPath = writeTemporaryFile(
    'road-names.csv',
    '\ufeffcity,site_id,road\r\n臺中市,臺中市西\u3000區,台灣大道\r\n',
  );

  expect(await readRoadNames(dirname(csvPath))).toEqual(new Map([['臺中市西區', new Set(['臺灣大道'])]]));
});

test('reads a padded road name with a compatibility ideograph', async () => {
  const csvPath = writeTemporaryFile('road-names.csv', 'city,site_id,road\n臺中市,臺中市西區,\u3000\u2f24同街\n');

  expect(await readRoadNames(dirname(csvPath))).toEqual(new Map([['臺中市西區', new Set(['大同街'])]]));
});

test('keeps a confidently read road that the list lacks', () => {
  expect(correctLine('大安區', {湖: 0.9995, 潮: 0.0005}, '州街')).toBe('大安區湖州街');
});

test('removes an uncertain road that the list does not confirm', () => {
  expect(correctLine('新北市板橋區', {糧: 0.4, 羅: 0.3}, '福路 9坪')).toBe('新北市板橋區 9坪');
});

test.for(['斯福路', '羅福路'])('removes %s, which is a listed road without one character', (road) => {
  expect(correctLine(`大安區-${road} 9坪`)).toBe('大安區- 9坪');
});

test('keeps a listed road that the ad writes without its direction', () => {
  expect(correctLine('大安區和平路')).toBe('大安區和平路');
});

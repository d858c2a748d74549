import {expect, test} from 'vitest';
import {formatFacilitiesCsv, parseFacilitiesCsv} from './facilities-csv.ts';

const HEADER = 'name,type,latitude,longitude';
const ROW = '範例站,transit_station,25.033,121.543';
const RECORD = {name: '範例站', type: 'transit_station', latitude: 25.033, longitude: 121.543};

function parseText(text) {
  return parseFacilitiesCsv(Buffer.from(text));
}

test.each([
  ['a BOM and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['CR line endings', `${HEADER}\r${ROW}`],
  ['a title row', `Facilities,,,\n\n${HEADER}\n${ROW}`],
  ['empty rows', `${HEADER}\n,,,\n\n${ROW}\n,,,\n`],
  ['semicolons and decimal commas', 'sep=;\nname;type;latitude;longitude\n範例站;transit_station;25,033;121,543'],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['quoted cells', '"name","type","latitude","longitude"\n"範例站","transit_station","25.033","121.543"'],
  ['reordered and extra columns', 'longitude,latitude,memo,type,name,\n121.543,25.033,x,transit_station,範例站,'],
  ['capitals and padding', 'Name, TYPE ,Latitude,Longitude\n 範例站 ,Transit Station, 25.033 ,121.543'],
  ['full-width digits and exponents', `${HEADER}\n範例站,transit_station,２５．０３３,1.21543E+02`],
])('reads a file with %s', (_description, text) => {
  expect(parseText(text)).toEqual([RECORD]);
});

test.each([
  [`${HEADER}\n${ROW}\n\n範例,hospital,25,121`, 'line 4: type "hospital" is not one of'],
  [`Title\n${HEADER}\n範例,park,#REF!,121`, 'line 3: latitude "#REF!" is not a number'],
  [`${HEADER}\n範例,park,121.543,25.033`, 'line 2: latitude "121.543" is not a number from -90 to 90'],
  [`${HEADER}\n範例,park,25.033`, 'line 2: longitude "" is not a number'],
  [`${HEADER}\n範例,park,25,033,121,543`, 'got 6 on line 2'],
  [`${HEADER}\n,park,25,121`, 'line 2: name is empty'],
  ['name,type,latitude\n範例,park,25', 'no header row has all of the columns'],
  [HEADER, 'no rows below the header'],
])('rejects %j with its cause', (text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

test('rejects Big5 and names the encoding to choose', () => {
  const bytes = Buffer.concat([Buffer.from(`${HEADER}\n`), Buffer.from([0xa4, 0x6a]), Buffer.from(',park,25,121')]);

  expect(() => parseFacilitiesCsv(bytes)).toThrow('save the file as "CSV UTF-8"');
});

test('escapes a name that a spreadsheet would evaluate as a formula', () => {
  expect(formatFacilitiesCsv([{...RECORD, name: '=1+1'}])).toContain(`\n"'=1+1",`);
});

test.each(['=1+1', '＋超市', '7-11'])('reads the escaped name %s back unchanged', (name) => {
  const records = [{...RECORD, name}];

  expect(parseText(formatFacilitiesCsv(records))).toEqual(records);
});

import {parse} from 'csv-parse/sync';
import {expect, test} from 'vitest';
import {formatSpreadsheetCsv} from '../../src/export/spreadsheet-csv.ts';

function roundTripCell(cell) {
  return parse(formatSpreadsheetCsv([[cell, 'end']]), {bom: true})[0][0];
}

test('starts with a byte order mark and separates rows with CRLF', () => {
  expect(
    formatSpreadsheetCsv([
      ['標題', '坪數'],
      ['兩房', null],
    ]),
  ).toBe('\uFEFF標題,坪數\r\n兩房,');
});

test.each([
  '=1+1',
  '+886912345678',
  '-採光好',
  '@SUM(A1)',
  ' =1+1',
  '＝1+1',
  '=1+1\nsecond line',
  '0912345678',
  '5/12',
])('keeps %j as text', (text) => {
  expect(roundTripCell(text)).toBe(`'${text}`);
});

test.each([-1, 35.2, '2027-01-06', '3房2廳', 'a "quoted", two-line\ntext'])('leaves %j unchanged', (cell) => {
  expect(roundTripCell(cell)).toBe(String(cell));
});

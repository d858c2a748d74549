import {isUtf8} from 'node:buffer';
import {formatSpreadsheetCsv} from '@viewing-notes/domain/export/spreadsheet-csv';
import {FACILITY_TYPES, type FacilityRecord} from '@viewing-notes/domain/facilities/facility';
import {parse, type Info} from 'csv-parse/sync';
import snakeCase from 'lodash/snakeCase.js';

const COLUMN_NAMES = ['name', 'type', 'latitude', 'longitude'];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_DEGREES = {latitude: 90, longitude: 180};

interface Header {
  lineIndex: number;
  delimiter: string;
  columnNames: string[];
}

export function formatFacilitiesCsv(records: FacilityRecord[]): string {
  const rows = records.map(({name, type, latitude, longitude}) => [name, type, latitude, longitude]);
  return formatSpreadsheetCsv([COLUMN_NAMES, ...rows]);
}

/** Reads facilities.csv as `formatFacilitiesCsv` or a spreadsheet wrote it. Throws on the first invalid row. */
export function parseFacilitiesCsv(bytes: Uint8Array): FacilityRecord[] {
  if (!isUtf8(bytes)) {
    throw new Error('the encoding is not UTF-8; save the file as "CSV UTF-8"');
  }
  const lines = new TextDecoder().decode(bytes).split(/\r\n|\r|\n/);
  const {lineIndex, delimiter, columnNames} = findHeader(lines);
  const rows = parse<{record: Record<string, string>; info: Info}>(lines.join('\n'), {
    from_line: lineIndex + 1,
    delimiter,
    columns: () => columnNames,
    info: true,
    trim: true,
    relax_quotes: true,
    relax_column_count_less: true,
    skip_records_with_empty_values: true,
  });
  if (rows.length === 0) {
    throw new Error('there are no rows below the header');
  }
  return rows.map(({record, info}) => parseRecord(record, info.lines));
}

/** Spreadsheets may write title rows above the header, and choose the delimiter by locale. */
function findHeader(lines: string[]): Header {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columnNames = line.split(delimiter).map(normalizeIdentifier);
      if (COLUMN_NAMES.every((name) => columnNames.includes(name))) {
        return {lineIndex, delimiter, columnNames};
      }
    }
  }
  throw new Error(`no header row has all of the columns ${COLUMN_NAMES.join(', ')}`);
}

function normalizeIdentifier(text: string): string {
  return snakeCase(text.normalize('NFKC').toLowerCase());
}

function parseRecord(row: Record<string, string>, lineNumber: number): FacilityRecord {
  const type = FACILITY_TYPES.find((candidate) => candidate === normalizeIdentifier(row.type ?? ''));
  if (type === undefined) {
    throw new Error(`line ${lineNumber}: type "${row.type ?? ''}" is not one of ${FACILITY_TYPES.join(', ')}`);
  }
  // A leading apostrophe is the spreadsheet escape for text that would otherwise be a formula, number or date.
  const name = row.name?.trim().replace(/^'(?=[=+\-@＝＋－＠\d])/, '');
  if (!name) {
    throw new Error(`line ${lineNumber}: name is empty`);
  }
  return {
    name,
    type,
    latitude: parseDegrees(row, 'latitude', lineNumber),
    longitude: parseDegrees(row, 'longitude', lineNumber),
  };
}

function parseDegrees(row: Record<string, string>, columnName: keyof typeof MAX_DEGREES, lineNumber: number): number {
  const text = row[columnName]?.trim() ?? '';
  // Degrees are below 1,000, so a comma can only be the decimal separator.
  const degrees = Number(text.normalize('NFKC').replace(',', '.'));
  const maxDegrees = MAX_DEGREES[columnName];
  if (text === '' || Number.isNaN(degrees) || Math.abs(degrees) > maxDegrees) {
    throw new Error(`line ${lineNumber}: ${columnName} "${text}" is not a number from -${maxDegrees} to ${maxDegrees}`);
  }
  return degrees;
}

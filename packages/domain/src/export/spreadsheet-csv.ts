import Papa from 'papaparse';

export type CsvCell = string | number | null;

// Excel evaluates a cell that starts like a formula. It also converts text that resembles a number or a date,
// which drops a phone number's leading 0 and turns 5/12 into May 12. ISO dates are meant to be converted.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const NUMERIC_TEXT_PATTERN = /^(?!\d{4}-\d\d-\d\d$)\d[\d.,:/%eE-]*$/;
const ESCAPED_TEXT_PATTERN = new RegExp(`${FORMULA_PATTERN.source}|${NUMERIC_TEXT_PATTERN.source}`);

/** Writes CSV for Excel: a byte order mark selects UTF-8, and an apostrophe precedes text that Excel would interpret. */
export function formatSpreadsheetCsv(rows: CsvCell[][]): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, {escapeFormulae: ESCAPED_TEXT_PATTERN});
}

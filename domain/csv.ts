// Tables for a spreadsheet, in which Arabic opens intact and text stays text.
import { unparse } from 'papaparse';
import { baghdadDateAndTime } from './time';

/** Give amounts as numbers and times as dates, since a string of digits stays text. */
export type CsvCell = string | number | Date | null;

// Without it Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
// Any figure that a spreadsheet would rewrite, except a time as it is written here.
const FIGURE = /^(?!\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$)\s*\d[\d\s.,:/%eE+-]*$/;
const NEEDS_APOSTROPHE = new RegExp(`${FORMULA.source}|${FIGURE.source}`);

function written(cell: CsvCell): CsvCell {
  return cell instanceof Date ? baghdadDateAndTime(cell.getTime()) : cell;
}

export function toCsv(rows: CsvCell[][]): string {
  const cells = rows.map((row) => row.map(written));
  return `${BYTE_ORDER_MARK}${unparse(cells, { escapeFormulae: NEEDS_APOSTROPHE })}\r\n`;
}

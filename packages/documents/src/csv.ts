import { BYTE_ORDER_MARK } from './file';

// Spreadsheets in East Asian locales also run the full-width signs.
const FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
// Some locales split cells at semicolons or tabs.
const SEPARATOR = /[",;\t\r\n]/;

/** A cell that opens as text, whatever it holds. Numbers and dates need no such care. */
export function textCell(text: string): string {
  const inert = FORMULA.test(text) ? `'${text}` : text;
  return SEPARATOR.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
}

export function toCsv<Column extends string>(
  columns: readonly Column[],
  rows: readonly Partial<Record<Column, string>>[],
): string {
  const lines = rows.map(row => columns.map(column => row[column] ?? '').join(','));
  return `${BYTE_ORDER_MARK}${[columns.join(','), ...lines].join('\r\n')}\r\n`;
}

import { sumBy } from '@wagelight/core/collections';
import { DETAIL_SEPARATOR, type Paper, type PaperTable, type Row } from './paper';

/** Hex digits without the `#`, as Word takes them. Nothing depends on a printed background. */
export const COLORS = { ink: '1A2226', quiet: '525E64', accent: '0B5F5A', rule: 'C5CDD0' };

const POINTS_PER_CHARACTER = 5.6;
const COLUMN_GAP = 10;
const NARROWEST_COLUMN = 48;
const CHARACTERS_PER_LINE = 100;
const DOUBLE_WIDTH = /[\u0900-\uffff]/g;
const MOST_UNBROKEN_LINES = 24;

/** A table's column widths in points. A heading has one width throughout, to fit its longest cell. */
export function columnWidths({ tables }: Paper): (table: PaperTable) => number[] {
  const longest = new Map<string, number>();
  for (const { headings, rows } of tables) {
    headings.forEach((heading, column) => {
      let length = longest.get(heading) ?? heading.length;
      for (const { cells } of rows) length = Math.max(length, cells[column]?.length ?? 0);
      longest.set(heading, length);
    });
  }
  const widthOf = (heading: string): number =>
    Math.ceil((longest.get(heading) ?? 0) * POINTS_PER_CHARACTER) + COLUMN_GAP;
  return ({ headings }) => headings.map(heading => Math.max(NARROWEST_COLUMN, widthOf(heading)));
}

/** Roughly how many lines a row's label takes across the page. */
export function printedLines({ label }: Row): number {
  const lines = label.replace(DOUBLE_WIDTH, '  ').replace(/\t/g, ' '.repeat(8)).split('\n');
  return sumBy(lines, line => Math.ceil(line.length / CHARACTERS_PER_LINE) || 1);
}

/** A note can be taller than a page, and Word would clip one that it was told to keep whole. */
export function mayContinue(row: Row): boolean {
  return printedLines(row) > MOST_UNBROKEN_LINES;
}

/** Whether a page must not end between these rows. */
export function staysWithNext(row: Row, next: Row | undefined): boolean {
  // Signatures never stand on a page without the total that they vouch for.
  if (!next) return row.kind === 'total';
  if (next.kind === 'subtotal' || next.kind === 'total') return true;
  return row.kind === 'group' || (row.kind === 'item' && next.kind === 'note');
}

/** The details that follow a label, with their separators. A line may end only between two. */
export function besideLabel({ kind, details }: Row): string[] {
  if (kind === 'group') return details.map(detail => DETAIL_SEPARATOR.trimStart() + detail);
  return details.map((detail, index) =>
    index < details.length - 1 ? detail + DETAIL_SEPARATOR.trimEnd() : detail,
  );
}

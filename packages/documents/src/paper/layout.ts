import type { Paper, PaperTable, Row } from './paper';

/** Hex digits without the `#`, as Word takes them. Nothing depends on a printed background. */
export const COLORS = { ink: '1A2226', quiet: '525E64', accent: '0B5F5A', rule: 'C5CDD0' };

const POINTS_PER_CHARACTER = 5.6;
const COLUMN_GAP = 10;
const NARROWEST_COLUMN = 48;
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

/** A note of very many lines can be taller than a page, so it may continue between two lines. */
export function mayContinue({ label }: Row): boolean {
  return label.split('\n').length > MOST_UNBROKEN_LINES;
}

/** Whether a page must not end between these rows. */
export function staysWithNext(row: Row, next: Row | undefined): boolean {
  if (!next) return false;
  if (next.kind === 'subtotal' || next.kind === 'total') return true;
  return row.kind === 'group' || (row.kind === 'item' && next.kind === 'note');
}

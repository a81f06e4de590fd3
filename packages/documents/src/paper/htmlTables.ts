import { sumBy } from '@wagelight/core/collections';
import { besideLabel, mayContinue, printedLines, staysWithNext } from './layout';
import { markup, type Markup } from './markup';
import { DETAIL_SEPARATOR, type PaperTable, type Row } from './paper';

const SHORT_TABLE_LINES = 14;
/** A month of days, with room for the caption above and the signature below. */
const MOST_LINES_SIDE_BY_SIDE = 35;
const WIDTH_FOR_SIDES = 486;
const NARROWEST_LABEL = 60;
const NARROWING = 0.86;

type Widths = (table: PaperTable) => number[];

function figureCells(cells: readonly string[], widths: readonly number[]): Markup[] {
  return cells.map(
    (cell, column) =>
      markup` <div class="cell" style="width:${widths[column] ?? 0}pt">${cell}</div>`,
  );
}

/** One piece, or one for each line if the note may continue on the next page. */
function notePieces(note: Row): Markup[] {
  const times =
    note.details.length > 0
      ? markup`<p class="details">${note.details.join(DETAIL_SEPARATOR)}</p>\n`
      : '';
  const lines = note.label.split('\n').map(line => markup`<p dir="auto">${line}</p>\n`);
  return (mayContinue(note) ? lines : [lines]).map((piece, index, { length }) => {
    const kind = index === length - 1 ? 'note last' : 'note';
    return markup`<div class="${kind}"><div>${index === 0 ? times : ''}${piece}</div></div>`;
  });
}

function rowPieces(row: Row, widths: readonly number[]): Markup[] {
  if (row.kind === 'note') return notePieces(row);
  const details = besideLabel(row).map(detail => markup`<span>${detail}</span> `);
  const label = markup`<bdi>${row.label}</bdi> <span class="details">${details}</span>`;
  const cells = figureCells(row.cells, widths);
  return [markup`<div class="row ${row.kind}"><div class="label">${label}</div>${cells}</div>\n`];
}

/** Headings do not repeat, so a short table moves to the next page rather than leave them behind. */
function isShort({ rows }: PaperTable): boolean {
  return sumBy(rows, printedLines) <= SHORT_TABLE_LINES;
}

/**
 * The phone's WebKit slices table rows and cannot keep a heading with what follows it. So a table
 * is a run of blocks, each holding whatever has to share a page. `opening` joins the first block,
 * and `ending` the last.
 */
function tableSection(
  table: PaperTable,
  widths: readonly number[],
  opening: Markup[],
  ending: Markup[],
): Markup {
  const { title, headings, rows } = table;
  const cells = figureCells(headings, widths);
  const blocks = [
    [...opening, markup`<div class="row heading"><h2 class="label">${title}</h2>${cells}</div>\n`],
  ];
  rows.forEach((row, index) => {
    const previous = rows[index - 1];
    rowPieces(row, widths).forEach((piece, part) => {
      if (part === 0 && (!previous || staysWithNext(previous, row))) blocks.at(-1)?.push(piece);
      else blocks.push([piece]);
    });
  });
  blocks.at(-1)?.push(...ending);
  const content = blocks.map(whole);
  return markup`<section>${isShort(table) ? whole(content) : content}</section>\n`;
}

/** Details take a line of their own in half the width, and a heading takes two. */
function narrowLines(tables: readonly PaperTable[]): number {
  return sumBy(tables, ({ rows }) => 2 + sumBy(rows, row => 1 + row.details.length));
}

/** Null if they would not fit on one page, which cannot end inside them. */
function sideBySide(sides: PaperTable[][], widthsOf: Widths): Markup | null {
  const narrowed: Widths = table => widthsOf(table).map(width => Math.ceil(width * NARROWING));
  const widthOf = (tables: PaperTable[]): number =>
    NARROWEST_LABEL + Math.max(...tables.map(table => sumBy(narrowed(table), width => width)));
  if (sumBy(sides, widthOf) > WIDTH_FOR_SIDES) return null;
  if (sides.some(tables => narrowLines(tables) > MOST_LINES_SIDE_BY_SIDE)) return null;

  return markup`<div class="sides">${sides.map(
    tables =>
      markup`<div style="min-width:${widthOf(tables)}pt">${tables.map(table => tableSection(table, narrowed(table), [], []))}</div>`,
  )}</div>`;
}

export function groupSection(
  tables: [PaperTable, ...PaperTable[]],
  widthsOf: Widths,
  ending: Markup[],
): Markup {
  const [first, ...rest] = tables;
  const caption =
    first.caption === undefined ? [] : [markup`<h2 class="caption">${first.caption}</h2>\n`];
  const sides = rest.length > 0 && sideBySide([[first], rest], widthsOf);
  if (sides) return whole([...caption, sides, ...ending]);
  return markup`${tables.map((table, index) =>
    tableSection(
      table,
      widthsOf(table),
      index === 0 ? caption : [],
      index === rest.length ? ending : [],
    ),
  )}`;
}

export function whole(content: Markup[]): Markup {
  return markup`<div class="whole">${content}</div>\n`;
}

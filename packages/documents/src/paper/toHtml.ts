import { sumBy } from '@wagelight/core/collections';
import { htmlPage } from './htmlPage';
import { besideLabel, columnWidths, mayContinue, printedLines, staysWithNext } from './layout';
import { markup, type Markup } from './markup';
import {
  DETAIL_SEPARATOR,
  fullTitle,
  type Fact,
  type Paper,
  type PaperTable,
  type Row,
} from './paper';

const SHORT_TABLE_LINES = 14;

function factList(kind: 'facts' | 'totals', facts: readonly Fact[]): Markup {
  return markup`<dl class="${kind}">${facts.map(
    ({ label, value }) => markup`<div><dt>${label}</dt> <dd><bdi>${value}</bdi></dd></div>\n`,
  )}</dl>`;
}

function figureCells(cells: readonly string[], widths: readonly number[]): Markup[] {
  return cells.map(
    (cell, column) =>
      markup` <div class="cell" style="width:${widths[column] ?? 0}pt">${cell}</div>`,
  );
}

/** One piece, or one for each line if the note may continue on the next page. */
function notePieces(note: Row): Markup[] {
  const times = markup`<p class="details">${note.details.join(DETAIL_SEPARATOR)}</p>\n`;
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
 * is a run of blocks, each holding whatever has to share a page. `ending` joins the last block.
 */
function tableSection(table: PaperTable, widths: readonly number[], ending: Markup[]): Markup {
  const { title, headings, rows } = table;
  const cells = figureCells(headings, widths);
  const blocks = [
    [markup`<div class="row heading"><h2 class="label">${title}</h2>${cells}</div>\n`],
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

function whole(content: Markup[]): Markup {
  return markup`<div class="whole">${content}</div>\n`;
}

function closing({ remarks, signatures, footer }: Paper): Markup[] {
  return [
    markup`<p class="remarks">${remarks.join(' ')}</p>\n`,
    ...signatures.map(
      ([signer, date]) => markup`<div class="signature"><p>${signer}</p> <p>${date}</p></div>\n`,
    ),
    markup`<footer>${footer ?? ''}</footer>`,
  ];
}

export function toHtml(paper: Paper): string {
  const widthsOf = columnWidths(paper);
  const sections = paper.tables.map(table =>
    tableSection(table, widthsOf(table), table === paper.tables.at(-1) ? closing(paper) : []),
  );
  return htmlPage(
    fullTitle(paper),
    markup`<header class="whole">
<div class="masthead"><h1>${paper.title}</h1> <p>${paper.period}</p></div>
${factList('facts', paper.facts)}
${factList('totals', paper.totals)}
${paper.notices.map(notice => markup`<p class="notice">${notice}</p>`)}
</header>
${sections.length > 0 ? sections : whole(closing(paper))}`,
  );
}

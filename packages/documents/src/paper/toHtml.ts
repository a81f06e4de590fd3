import { htmlPage } from './htmlPage';
import { columnWidths, mayContinue, staysWithNext } from './layout';
import { markup, type Markup } from './markup';
import {
  DETAIL_SEPARATOR,
  fullTitle,
  type Fact,
  type Paper,
  type PaperTable,
  type Row,
} from './paper';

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
  const details = (row.kind === 'group' ? ['', ...row.details] : row.details).join(
    DETAIL_SEPARATOR,
  );
  const label = markup`<bdi>${row.label}</bdi> <span class="details">${details}</span>`;
  const cells = figureCells(row.cells, widths);
  return [markup`<div class="row ${row.kind}"><div class="label">${label}</div>${cells}</div>\n`];
}

/**
 * The phone's WebKit slices table rows and cannot keep a heading with what follows it. So a table
 * is a run of blocks, each holding whatever has to share a page.
 */
function tableSection({ title, headings, rows }: PaperTable, widths: readonly number[]): Markup {
  const cells = figureCells(headings, widths);
  const blocks: Markup[] = [];
  let held = [markup`<div class="row heading"><h2 class="label">${title}</h2>${cells}</div>\n`];
  rows.forEach((row, index) => {
    const pieces = rowPieces(row, widths);
    for (const piece of pieces) {
      held.push(piece);
      if (piece === pieces.at(-1) && staysWithNext(row, rows[index + 1])) continue;
      blocks.push(markup`<div class="whole">${held}</div>\n`);
      held = [];
    }
  });
  return markup`<section>${blocks}</section>\n`;
}

export function toHtml(paper: Paper): string {
  const widthsOf = columnWidths(paper);
  const signatures = paper.signatures.map(
    ([signer, date]) => markup`<div class="signature"><p>${signer}</p> <p>${date}</p></div>\n`,
  );
  return htmlPage(
    fullTitle(paper),
    markup`<header class="whole">
<div class="masthead"><h1>${paper.title}</h1> <p>${paper.period}</p></div>
${factList('facts', paper.facts)}
${factList('totals', paper.totals)}
${paper.notices.map(notice => markup`<p class="notice">${notice}</p>`)}
</header>
${paper.tables.map(table => tableSection(table, widthsOf(table)))}
<div class="whole">
<p class="remarks">${paper.remarks.join(' ')}</p>
${signatures}
${paper.footer === null ? '' : markup`<footer>${paper.footer}</footer>`}
</div>`,
  );
}

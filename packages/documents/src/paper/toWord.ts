import {
  Document,
  Footer,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  TableRow,
  TextRun,
  type Table,
} from 'docx';
import { columnWidths } from './layout';
import { fullTitle, type Fact, type Paper } from './paper';
import { RULES, STYLES, twips, type StyleName } from './wordStyles';
import { cell, figureTable, grid, PAGE, TEXT_WIDTH } from './wordTables';
import { paragraph } from './wordText';

const DATE_LINE_WIDTH = 140;

/** Cells for up to six facts divide it evenly. */
const MASTHEAD_COLUMNS = 60;

function factRow(style: StyleName, facts: readonly Fact[]): TableRow {
  const share = Math.floor(MASTHEAD_COLUMNS / Math.max(3, facts.length));
  const children = facts.map(({ label, value }, index) => {
    const columnSpan = index === facts.length - 1 ? MASTHEAD_COLUMNS - index * share : share;
    return cell(
      { columnSpan, borders: RULES.facts, margins: { right: twips(10) } },
      paragraph('Label', label),
      paragraph(style, value),
    );
  });
  return new TableRow({ children });
}

function masthead({ title, period, facts, totals }: Paper): [Paragraph, Table] {
  const widths = Array<number>(MASTHEAD_COLUMNS - 1).fill(TEXT_WIDTH / MASTHEAD_COLUMNS);
  return [
    endToEnd('Title', title, new TextRun({ style: 'Period', text: period })),
    grid(widths, [factRow('Fact', facts), factRow('KeyFigure', totals)]),
  ];
}

function endToEnd(style: StyleName, left: string, right: TextRun): Paragraph {
  return new Paragraph({
    style,
    tabStops: [{ type: 'right', position: twips(TEXT_WIDTH) }],
    children: [new TextRun({ children: [left, new Tab()] }), right],
  });
}

function signatureLines({ signatures }: Paper): Table[] {
  const rows = signatures.map(
    ([signer, date]) =>
      new TableRow({
        cantSplit: true,
        children: [
          cell({ margins: { right: twips(24) } }, paragraph('SignatureLine', signer)),
          cell({}, paragraph('SignatureLine', date)),
        ],
      }),
  );
  return rows.length > 0 ? [grid([DATE_LINE_WIDTH], rows)] : [];
}

function pageFooter(paper: Paper): Footer {
  const page = new TextRun({
    children: ['Page ', PageNumber.CURRENT, ' of ', PageNumber.TOTAL_PAGES],
  });
  return new Footer({ children: [endToEnd('PageFooter', paper.footer ?? fullTitle(paper), page)] });
}

/** The .docx file in base64, the one form that docx can pack on Hermes. */
export function toWord(paper: Paper, author: string): Promise<string> {
  const widthsOf = columnWidths(paper);
  const margin = twips(PAGE.margin);
  const gap = (): Paragraph => paragraph('Gap', '');
  const page = {
    size: { width: twips(PAGE.width), height: twips(PAGE.height) },
    margin: { top: margin, right: margin, bottom: margin, left: margin, footer: margin / 2 },
  };
  const children = [
    ...masthead(paper),
    ...paper.notices.map(notice => paragraph('Notice', notice)),
    ...paper.tables.flatMap(table => [gap(), figureTable(table, widthsOf(table))]),
    paragraph('Remarks', paper.remarks.join(' ')),
    ...signatureLines(paper),
    gap(),
  ];
  return Packer.toBase64String(
    new Document({
      title: fullTitle(paper),
      creator: author,
      lastModifiedBy: author,
      styles: STYLES,
      sections: [{ properties: { page }, footers: { default: pageFooter(paper) }, children }],
    }),
  );
}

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

/** One table, since Word joins tables that touch. */
function masthead({ title, period, facts, totals }: Paper): Table {
  const columns = Math.max(3, facts.length, totals.length);
  const factRow = (style: StyleName, shown: readonly Fact[]): TableRow =>
    new TableRow({
      children: shown.map(({ label, value }, index) =>
        cell(
          {
            borders: RULES.facts,
            margins: { right: twips(10) },
            columnSpan: index === shown.length - 1 ? columns - index : 1,
          },
          paragraph('Label', label),
          paragraph(style, value),
        ),
      ),
    });
  return grid(Array<number>(columns - 1).fill(TEXT_WIDTH / columns), [
    new TableRow({
      children: [
        cell(
          { borders: RULES.masthead, columnSpan: columns },
          endToEnd('Title', title, new TextRun({ style: 'Period', text: period })),
        ),
      ],
    }),
    factRow('Fact', facts),
    factRow('KeyFigure', totals),
  ]);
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
    masthead(paper),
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

import { sumBy } from '@wagelight/core/collections';
import {
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableRow,
  TextRun,
  type ITableCellOptions,
} from 'docx';
import { besideLabel, mayContinue, staysWithNext } from './layout';
import { DETAIL_SEPARATOR, type PaperTable, type Row } from './paper';
import { RULES, twips } from './wordStyles';
import { paragraph, runs } from './wordText';

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 54 };
export const TEXT_WIDTH = PAGE.width - 2 * PAGE.margin;

type CellLook = Omit<ITableCellOptions, 'children'>;

/** A table across the page. Its first column takes what the `widths` of the others leave. */
export function grid(widths: readonly number[], rows: TableRow[]): Table {
  return new Table({
    layout: 'fixed',
    width: { type: 'dxa', size: twips(TEXT_WIDTH) },
    columnWidths: [TEXT_WIDTH - sumBy(widths, width => width), ...widths].map(twips),
    borders: TableBorders.NONE,
    margins: { left: 0, right: 0 },
    rows,
  });
}

export function cell(look: CellLook, ...children: Paragraph[]): TableCell {
  return new TableCell({ ...look, children });
}

function detailsRun(row: Row): TextRun {
  // The left-to-right mark keeps the times from being drawn into a right-to-left name.
  const gap = row.kind === 'group' ? ' ' : '\u200e   ';
  const unbreakable = besideLabel(row).map(detail => detail.replace(/ /g, '\u00a0'));
  return new TextRun({ style: 'Details', text: gap + unbreakable.join(' ') });
}

function labelCell(row: Row, columnSpan: number | undefined, keepNext?: true): TableCell {
  const { kind, label } = row;
  switch (kind) {
    case 'group': {
      const children = [new TextRun({ text: label, bold: true }), detailsRun(row)];
      return cell({ columnSpan }, new Paragraph({ style: 'Group', keepNext, children }));
    }
    case 'item': {
      const children = [...runs(label), detailsRun(row)];
      return cell(
        { columnSpan, margins: { left: twips(12) } },
        new Paragraph({ style: 'Item', keepNext, children }),
      );
    }
    case 'note':
      return cell(
        { columnSpan, margins: { left: twips(24), top: twips(1), bottom: twips(4) } },
        paragraph('NoteTimes', row.details.join(DETAIL_SEPARATOR), keepNext),
        ...label.split('\n').map(line => paragraph('NoteText', line, keepNext)),
      );
    case 'subtotal':
    case 'total':
      return cell({ columnSpan, borders: RULES[kind] }, paragraph('Total', label, keepNext));
  }
}

function bodyRow(row: Row, next: Row | undefined, figureColumns: number): TableRow {
  const isWhole = !mayContinue(row);
  const keepNext = (isWhole && staysWithNext(row, next)) || undefined;
  const borders = row.kind === 'subtotal' || row.kind === 'total' ? RULES[row.kind] : undefined;
  return new TableRow({
    cantSplit: isWhole,
    children: [
      labelCell(row, row.cells.length === 0 ? figureColumns + 1 : undefined, keepNext),
      ...row.cells.map(text =>
        cell({ borders }, paragraph(borders ? 'TotalFigure' : 'Figure', text, keepNext)),
      ),
    ],
  });
}

/** Word repeats the title and headings on each page that the table runs on to. */
export function figureTable(
  { title, headings, rows }: PaperTable,
  widths: readonly number[],
): Table {
  const head = [
    paragraph('Heading1', title),
    ...headings.map(heading => paragraph('ColumnHeading', heading)),
  ].map(text => cell({ borders: RULES.heading }, text));
  return grid(widths, [
    new TableRow({ tableHeader: true, cantSplit: true, children: head }),
    ...rows.map((row, index) => bodyRow(row, rows[index + 1], headings.length)),
  ]);
}

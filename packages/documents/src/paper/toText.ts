import { BYTE_ORDER_MARK } from '../file';
import { DETAIL_SEPARATOR, type Fact, type Paper, type PaperTable, type Row } from './paper';

const factLine = ({ label, value }: Fact): string => `${label}: ${value}`;

function indented(depth: number, ...lines: string[]): string[] {
  return lines.filter(Boolean).map(line => '  '.repeat(depth) + line);
}

function rowLines({ kind, label, details, cells }: Row, headings: readonly string[]): string[] {
  const detail = details.join(DETAIL_SEPARATOR);
  const figures = cells
    .map((cell, column) => cell && `${headings[column] ?? ''} ${cell}`)
    .filter(Boolean)
    .join(DETAIL_SEPARATOR);
  switch (kind) {
    case 'group':
      return [[label, ...details].join(DETAIL_SEPARATOR)];
    case 'item':
      return [...indented(1, label), ...indented(2, detail, figures)];
    case 'note':
      return indented(2, detail, ...label.split('\n').map(line => `| ${line}`.trimEnd()));
    case 'subtotal':
    case 'total':
      return [`${label}: ${figures}`];
  }
}

function tableLines({ title, headings, rows }: PaperTable): string[] {
  return [title, '-'.repeat(title.length), ...rows.flatMap(row => rowLines(row, headings))];
}

/**
 * An outline without columns, so that it reads in any font, and aloud. What the user typed ends
 * its line, so a right-to-left name cannot reorder the figures.
 */
export function toText(paper: Paper): string {
  const paragraphs = [
    [paper.title.toUpperCase(), paper.period],
    paper.facts.map(factLine),
    paper.totals.map(factLine),
    paper.notices,
    ...paper.tables.map(tableLines),
    paper.remarks,
    [paper.footer ?? ''],
  ].map(lines => lines.join('\n'));
  return `${BYTE_ORDER_MARK}${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

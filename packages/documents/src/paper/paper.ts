import { groupBy } from '@wagelight/core/collections';

/** A document's whole wording and order. Text, HTML and Word only set it in type. */
export interface Paper {
  title: string;
  period: string;
  /** Who and when, under the title. */
  facts: Fact[];
  /** The figures that a reader wants first. */
  totals: Fact[];
  /** Said before the tables, such as that there are none. */
  notices: string[];
  tables: PaperTable[];
  /** Small print on how to read the figures. */
  remarks: string[];
  /** Rows of blank lines to fill in by hand, each with its caption. */
  signatures: [signer: string, date: string][];
  footer: string | null;
}

export interface Fact {
  label: string;
  value: string;
}

export interface PaperTable {
  /** In HTML, tables with one caption stand under it, the first beside the rest. */
  caption?: string;
  title: string;
  /** Of the figure columns, which stand to the right of each row's label. */
  headings: string[];
  rows: Row[];
}

export interface Row {
  /** A group heads the items after it, and a note belongs to the item before it. */
  kind: 'group' | 'item' | 'note' | 'subtotal' | 'total';
  /** For a note, its text, which may have many lines. */
  label: string;
  details: string[];
  /** One for each heading. A row with none takes the whole width. */
  cells: string[];
}

export const DETAIL_SEPARATOR = ' · ';

export function fullTitle({ title, period }: Paper): string {
  return `${title}, ${period}`;
}

/** The tables in order, with those that share a caption together. */
export function tableGroups({ tables }: Paper): [PaperTable, ...PaperTable[]][] {
  return [...groupBy(tables, table => table.caption ?? table).values()];
}

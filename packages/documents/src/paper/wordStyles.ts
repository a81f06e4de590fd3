import type { IBorderOptions, IParagraphStyleOptions, IStylesOptions } from 'docx';
import { COLORS } from './layout';

const { ink, quiet, accent, rule } = COLORS;

/** Word measures lengths in twentieths of a point, type in halves and lines in eighths. */
export const twips = (points: number): number => Math.round(points * 20);
const type = (points: number): number => points * 2;

function line(points: number, color: string, space = 0): IBorderOptions {
  return { style: 'single', size: points * 8, color, space };
}

function around(before: number, after: number): { spacing: { before: number; after: number } } {
  return { spacing: { before: twips(before), after: twips(after) } };
}

// None is named for East Asian text, which Arial lacks.
const FONT = { ascii: 'Arial', hAnsi: 'Arial', cs: 'Arial' };

const noteRule = { border: { left: line(1.5, rule, 7) }, indent: { left: twips(9) } };
const small = { size: type(8), color: quiet };
const details = { size: type(8.5), color: quiet };

const PARAGRAPHS = {
  Label: { run: small, paragraph: around(9, 1) },
  Fact: { run: { size: type(10.5) }, paragraph: around(0, 9) },
  KeyFigure: { run: { size: type(13), bold: true }, paragraph: around(0, 9) },
  Notice: { paragraph: around(12, 0) },
  Gap: { run: { size: type(9) } },
  ColumnHeading: { run: small, paragraph: { alignment: 'right', keepNext: true, ...around(4, 3) } },
  Group: { run: { size: type(9) }, paragraph: around(5, 2) },
  Item: { paragraph: around(2.5, 2.5) },
  Figure: { paragraph: { alignment: 'right', ...around(2.5, 2.5) } },
  Total: { run: { bold: true }, paragraph: around(4, 3) },
  TotalFigure: { run: { bold: true }, paragraph: { alignment: 'right', ...around(4, 3) } },
  NoteTimes: { run: details, paragraph: noteRule },
  NoteText: { run: { size: type(9) }, paragraph: { ...noteRule, spacing: { line: 264 } } },
  Remarks: { run: small, paragraph: { keepNext: true, keepLines: true, ...around(10, 0) } },
  SignatureLine: {
    run: small,
    paragraph: { border: { top: line(0.5, ink, 2) }, keepNext: true, ...around(32, 0) },
  },
  PageFooter: { run: small },
} satisfies Record<string, Pick<IParagraphStyleOptions, 'run' | 'paragraph'>>;

export type StyleName = keyof typeof PARAGRAPHS | 'Title' | 'Heading1';

export const RULES = {
  facts: { bottom: line(0.5, rule) },
  heading: { bottom: line(0.75, ink) },
  subtotal: { top: line(0.5, rule) },
  total: { top: line(0.5, ink), bottom: { ...line(0.5, ink), style: 'double' } },
} as const;

export const STYLES: IStylesOptions = {
  default: {
    document: { run: { font: FONT, size: type(9.5), color: ink, language: { value: 'en-US' } } },
    title: {
      run: { font: 'Georgia', size: type(24) },
      paragraph: { border: { bottom: line(1.5, accent, 7) } },
    },
    heading1: {
      run: { size: type(10.5), bold: true, color: accent },
      paragraph: { keepNext: true, outlineLevel: 0, ...around(2, 3) },
    },
  },
  paragraphStyles: Object.entries(PARAGRAPHS).map(([id, style]) => ({ id, name: id, ...style })),
  characterStyles: [
    { id: 'Details', name: 'Details', run: details },
    { id: 'Period', name: 'Period', run: { font: FONT, size: type(12) } },
  ],
};

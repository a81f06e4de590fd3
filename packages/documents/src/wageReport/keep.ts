import { newId } from '@wagelight/core/id';
import { asReported, type KeptReport } from '@wagelight/core/paychecks/reported';
import { buildWageReport, type WageSource } from '@wagelight/core/paychecks/wageReport';
import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import { z } from 'zod';
import type { Paper } from '../paper/paper';
import { wageReportPaper } from './paper';

const texts = z.array(z.string());
const facts = z.array(z.object({ label: z.string(), value: z.string() }));
const row = z.object({
  kind: z.enum(['group', 'item', 'note', 'subtotal', 'total']),
  label: z.string(),
  details: texts,
  cells: texts,
});
const table = z
  .object({
    caption: z.string().optional(),
    title: z.string(),
    headings: texts,
    rows: z.array(row),
  })
  .refine(({ headings, rows }) =>
    rows.every(({ cells }) => [0, headings.length].includes(cells.length)),
  );

/** A stored format. When `Paper` changes, convert from this one; never edit it. */
const firstFormat = z.object({
  format: z.literal(1),
  paper: z.object({
    title: z.string(),
    period: z.string(),
    facts,
    totals: facts,
    notices: texts,
    tables: z.array(table),
    remarks: texts,
    signatures: z.array(z.tuple([z.string(), z.string()])),
    footer: z.string().nullable(),
  }),
});

/**
 * Freezes a report as its finished words and figures. No later calculation or wording can reach
 * them, and since they are plain text and not HTML, nothing stored can become markup.
 */
export function keepReport(source: WageSource, at: Occasion): KeptReport {
  const report = buildWageReport(source, at.now);
  return {
    id: newId(),
    ...report.scope,
    clientName: report.clientName,
    copy: JSON.stringify({ format: 1, paper: wageReportPaper(report, at) }),
    months: report.months.map(asReported),
  };
}

export function keptPaper(copy: string): Paper {
  try {
    return firstFormat.parse(JSON.parse(copy)).paper;
  } catch {
    throw new Refusal(
      'The saved copy of this report is damaged, so it cannot be shown or shared. An earlier iCloud copy may still have it.',
    );
  }
}

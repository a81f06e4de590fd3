import type { MonthSpan } from '@wagelight/core/paychecks/scope';
import type { DocumentFile } from '../file';
import { fileName } from '../fileName';
import { toHtml } from '../paper/toHtml';
import { keptPaper } from './keep';

/** Every wage report is printed from its kept form, so a logged copy is exactly what was sent. */
export function exportWageReport({
  firstMonth,
  lastMonth,
  clientName,
  copy,
}: MonthSpan & { clientName: string | null; copy: string }): DocumentFile {
  const period = firstMonth === lastMonth ? firstMonth : `${firstMonth}_to_${lastMonth}`;
  return {
    name: fileName({ kind: 'Wage-report', about: clientName ?? '', period, extension: 'pdf' }),
    mimeType: 'application/pdf',
    encoding: 'html',
    content: toHtml(keptPaper(copy)),
  };
}

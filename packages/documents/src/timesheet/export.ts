import { lastDayOf } from '@wagelight/core/time/calendar';
import type { Occasion } from '@wagelight/core/time/entered';
import type { Timesheet } from '@wagelight/core/work/timesheet';
import type { DocumentFile } from '../file';
import { fileName } from '../fileName';
import { toHtml } from '../paper/toHtml';
import { toText } from '../paper/toText';
import { timesheetCsv } from './csv';
import { timesheetPaper } from './paper';

export const TIMESHEET_FORMATS = ['pdf', 'docx', 'txt', 'csv'] as const;
export type TimesheetFormat = (typeof TIMESHEET_FORMATS)[number];

const FILE_TYPES: Record<TimesheetFormat, Pick<DocumentFile, 'mimeType' | 'encoding'>> = {
  pdf: { mimeType: 'application/pdf', encoding: 'html' },
  docx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    encoding: 'base64',
  },
  txt: { mimeType: 'text/plain', encoding: 'utf8' },
  csv: { mimeType: 'text/csv', encoding: 'utf8' },
};

async function contentOf(sheet: Timesheet, format: TimesheetFormat, at: Occasion): Promise<string> {
  if (format === 'csv') return timesheetCsv(sheet, at.hourStyle);
  const paper = timesheetPaper(sheet, at);
  if (format === 'txt') return toText(paper);
  if (format === 'pdf') return toHtml(paper);
  // docx is over a megabyte of code, which the app should not run at launch.
  const { toWord } = await import('../paper/toWord');
  return toWord(paper, sheet.workerName || 'Wagelight');
}

export async function exportTimesheet(
  sheet: Timesheet,
  format: TimesheetFormat,
  at: Occasion,
): Promise<DocumentFile> {
  const first = sheet.range.from;
  const last = lastDayOf(sheet.range);
  const period = first === last ? first : `${first}_to_${last}`;
  return {
    name: fileName({ kind: 'Timesheet', about: sheet.clientName, period, extension: format }),
    ...FILE_TYPES[format],
    content: await contentOf(sheet, format, at),
  };
}

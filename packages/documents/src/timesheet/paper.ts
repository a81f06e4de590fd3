import { ESTIMATE_FOOTER, formatCents } from '@wagelight/core/money/format';
import type { Occasion } from '@wagelight/core/time/entered';
import { formatRange } from '@wagelight/core/time/format';
import type { Timesheet } from '@wagelight/core/work/timesheet';
import type { Fact, Paper } from '../paper/paper';
import {
  EXACT_TIMES_REMARK,
  formatHours,
  INCREMENT_REMARK,
  ROUNDING_REMARK,
  whoAndWhen,
} from '../paper/wording';
import { timesheetTables } from './tables';
import { hoursColumns } from './wording';

function totals(sheet: Timesheet): Fact[] {
  const { figures } = sheet;
  const hours = hoursColumns(sheet).map(({ label, figure }) => ({
    label,
    value: formatHours(figures[figure]),
  }));
  if (figures.cents === null) return hours;
  return [...hours, { label: 'Total amount', value: formatCents(figures.cents) }];
}

function notices({ days }: Timesheet): string[] {
  if (days.length === 0) return ['No time was recorded in this period.'];
  return days.some(day => day.sittings.some(sitting => sitting.isRunning))
    ? ['The clock was still running. Time is counted up to when this timesheet was prepared.']
    : [];
}

function remarks({ days, withRates, hasIncrement }: Timesheet): string[] {
  if (days.length === 0) return [];
  const hasNotes = days.some(({ sittings }) =>
    sittings.some(({ tasks }) => tasks.some(({ notes }) => notes.length > 0)),
  );
  return [
    ROUNDING_REMARK,
    hasIncrement && INCREMENT_REMARK,
    withRates && EXACT_TIMES_REMARK,
    hasNotes && 'The hours of a note are not added to any total.',
  ].filter(remark => remark !== false);
}

/** What the text, PDF and Word timesheets say. */
export function timesheetPaper(sheet: Timesheet, at: Occasion): Paper {
  return {
    title: 'Timesheet',
    period: formatRange(sheet.range),
    facts: whoAndWhen(sheet.workerName, sheet.clientName, at),
    totals: totals(sheet),
    notices: notices(sheet),
    tables: timesheetTables(sheet, at),
    remarks: remarks(sheet),
    signatures: [
      ['Worker’s signature', 'Date'],
      ['Approved by', 'Date'],
    ],
    footer: sheet.withRates ? ESTIMATE_FOOTER : null,
  };
}

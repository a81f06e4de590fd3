import { formatPlainAmount, formatPlainCents } from '@wagelight/core/money/format';
import type { Day } from '@wagelight/core/time/calendar';
import { formatHundredths, formatTime, type HourStyle } from '@wagelight/core/time/format';
import type { Instant } from '@wagelight/core/time/instant';
import { dayOf } from '@wagelight/core/time/zone';
import type {
  Timesheet,
  TimesheetNote,
  TimesheetSitting,
  TimesheetTask,
} from '@wagelight/core/work/timesheet';
import { textCell, toCsv } from '../csv';
import { OPEN, sittingRemarks, spanLabel } from './wording';

const COLUMNS = [
  'Date',
  'Client',
  'Sitting',
  'Task',
  'Start',
  'Stop',
  'Hours',
  'Regular hours',
  'Overtime hours',
  'Billed hours',
  'Rate',
  'Overtime rate',
  'Amount',
  'Note',
  'Note hours',
  'Times worked',
  'Time zone',
  'Remarks',
] as const;

type Column = (typeof COLUMNS)[number];
type Cells = Partial<Record<Column, string>>;

function columnsOf({ withRates, hasOvertime, hasIncrement }: Timesheet): Column[] {
  const isShown: Partial<Record<Column, boolean>> = {
    'Regular hours': hasOvertime,
    'Overtime hours': hasOvertime,
    'Billed hours': hasIncrement,
    Rate: withRates,
    'Overtime rate': withRates && hasOvertime,
    Amount: withRates,
  };
  return COLUMNS.filter(column => isShown[column] ?? true);
}

function sittingRows(
  client: string,
  day: Day,
  sitting: TimesheetSitting,
  style: HourStyle,
): Cells[] {
  const { zone } = sitting;
  const time = (instant: Instant | null = null): string =>
    instant === null ? '' : formatTime(instant, zone, style);

  const taskCells = ({ spans, figures, rate, overtimeRate }: TimesheetTask): Cells => ({
    Start: time(spans[0]?.start),
    Stop: time(spans.at(-1)?.end),
    Hours: formatHundredths(figures.worked.hundredths),
    'Regular hours': formatHundredths(figures.regular.hundredths),
    'Overtime hours': formatHundredths(figures.overtime.hundredths),
    'Billed hours': formatHundredths(figures.billed.hundredths),
    Rate: rate === null ? '' : formatPlainAmount(rate),
    'Overtime rate': overtimeRate === null ? '' : formatPlainAmount(overtimeRate),
    Amount: figures.cents === null ? '' : formatPlainCents(figures.cents),
    'Times worked': textCell(spans.map(span => spanLabel(span, zone, style)).join('; ')),
  });

  const noteCells = ({ start, end, text, hours }: TimesheetNote): Cells => {
    const lastDay = dayOf(end ?? start, zone);
    return {
      Start: time(start),
      Stop: lastDay === day ? time(end) : `${lastDay} ${time(end)}`,
      Note: textCell(text),
      'Note hours': hours ? formatHundredths(hours.hundredths) : OPEN,
    };
  };

  const shared: Cells = {
    Date: day,
    Client: textCell(client),
    Sitting: spanLabel(sitting, zone, style),
    'Time zone': textCell(zone),
    Remarks: textCell(sittingRemarks(sitting).join('; ')),
  };
  return sitting.tasks.flatMap(task => {
    const rows = task.notes.map(noteCells);
    if (task.spans.length > 0) rows.unshift(taskCells(task));
    return rows.map(cells => Object.assign(cells, shared, { Task: textCell(task.name) }));
  });
}

/** A row for each task in a sitting's day and for each note. No totals, so columns can be summed. */
export function timesheetCsv(sheet: Timesheet, style: HourStyle): string {
  return toCsv(
    columnsOf(sheet),
    sheet.days.flatMap(({ day, sittings }) =>
      sittings.flatMap(sitting => sittingRows(sheet.clientName, day, sitting, style)),
    ),
  );
}

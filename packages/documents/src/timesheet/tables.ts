import { groupBy } from '@wagelight/core/collections';
import { formatAmount, formatCents } from '@wagelight/core/money/format';
import { yearOf } from '@wagelight/core/time/calendar';
import type { Occasion } from '@wagelight/core/time/entered';
import { formatWeekdayAndDay } from '@wagelight/core/time/format';
import type { Zone } from '@wagelight/core/time/instant';
import { zoneName } from '@wagelight/core/time/relative';
import { sumFigures, type Figures, type Hours } from '@wagelight/core/work/figures';
import type {
  Timesheet,
  TimesheetDay,
  TimesheetNote,
  TimesheetSitting,
  TimesheetTask,
} from '@wagelight/core/work/timesheet';
import type { PaperTable, Row } from '../paper/paper';
import { formatHours } from '../paper/wording';
import { hoursColumns, needsZones, noteTimes, sittingRemarks, spanLabel } from './wording';

const inHours = (hours: Hours): string => `${formatHours(hours)} hours`;

function sharedRate([{ rate }, ...others]: [TimesheetTask, ...TimesheetTask[]]): string {
  if (others.some(other => other.rate !== rate)) return 'varies';
  return rate === null ? '' : formatAmount(rate);
}

/** Without this, hours times the rate would not explain the amount. */
function overtimeRates(tasks: readonly TimesheetTask[]): string[] {
  const rates = [...new Set(tasks.flatMap(task => task.overtimeRate ?? []))];
  return rates.length === 0 ? [] : [`overtime at ${rates.map(formatAmount).join(', ')}`];
}

/** A table for each day, then the same rows summed by task. None for an empty sheet. */
export function timesheetTables(sheet: Timesheet, at: Occasion): PaperTable[] {
  if (sheet.days.length === 0) return [];
  const withZones = needsZones(sheet, at.zone);
  const columns = hoursColumns(sheet);
  const headings = columns.map(column => column.heading);
  if (sheet.withRates) headings.push('Rate', 'Amount');

  const figureRow = (kind: Row['kind'], label: string, figures: Figures, rate = ''): Row => {
    const cells = columns.map(({ figure }) => formatHours(figures[figure]));
    if (figures.cents !== null) cells.push(rate, formatCents(figures.cents));
    return { kind, label, details: [], cells };
  };

  const noteRow = (note: TimesheetNote, zone: Zone): Row => {
    const details = ['Note', noteTimes(note, zone, at.hourStyle)];
    if (note.hours) details.push(inHours(note.hours));
    return { kind: 'note', label: note.text, details, cells: [] };
  };

  const taskRows = (task: TimesheetTask, zone: Zone): Row[] => {
    const row = figureRow('item', task.name, task.figures, sharedRate([task]));
    row.details = [
      ...task.spans.map(span => spanLabel(span, zone, at.hourStyle)),
      ...overtimeRates([task]),
    ];
    return [row, ...task.notes.map(note => noteRow(note, zone))];
  };

  const sittingRows = (sitting: TimesheetSitting): Row[] => {
    const { zone, figures, tasks } = sitting;
    const details = [inHours(figures.worked), ...sittingRemarks(sitting)];
    if (withZones) details.unshift(zoneName(zone));
    return [
      { kind: 'group', label: spanLabel(sitting, zone, at.hourStyle), details, cells: [] },
      ...tasks.flatMap(task => taskRows(task, zone)),
    ];
  };

  const dayTable = ({ day, sittings, figures }: TimesheetDay): PaperTable => ({
    title: `${formatWeekdayAndDay(day)}, ${yearOf(day)}`,
    headings,
    rows: [...sittings.flatMap(sittingRows), figureRow('subtotal', 'Day total', figures)],
  });

  const worked = sheet.days
    .flatMap(day => day.sittings)
    .flatMap(sitting => sitting.tasks)
    .filter(task => task.spans.length > 0);
  const byTask = Array.from(groupBy(worked, task => task.id).values(), tasks => ({
    ...figureRow('item', tasks[0].name, sumFigures(tasks, sheet.withRates), sharedRate(tasks)),
    details: overtimeRates(tasks),
  }));
  const total = figureRow('total', 'Total', sheet.figures);
  return [
    ...sheet.days.map(dayTable),
    { title: 'Summary by task', headings, rows: [...byTask, total] },
  ];
}

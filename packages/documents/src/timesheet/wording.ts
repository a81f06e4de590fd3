import { formatDuration, formatTime, type HourStyle } from '@wagelight/core/time/format';
import type { Instant, Zone } from '@wagelight/core/time/instant';
import { formatTimeFrom } from '@wagelight/core/time/relative';
import { dayOf, offsetMinutes } from '@wagelight/core/time/zone';
import type { Timesheet, TimesheetNote, TimesheetSitting } from '@wagelight/core/work/timesheet';

export const OPEN = 'open';

interface HoursColumn {
  figure: 'regular' | 'overtime' | 'worked' | 'billed';
  /** Over a column. */
  heading: string;
  /** Beside a figure that stands alone. */
  label: string;
}

/** The kinds of hours that a sheet shows, in order. */
export function hoursColumns({ hasOvertime, hasIncrement }: Timesheet): HoursColumn[] {
  const split: HoursColumn[] = [
    { figure: 'regular', heading: 'Regular', label: 'Regular hours' },
    { figure: 'overtime', heading: 'Overtime', label: 'Overtime hours' },
  ];
  const whole: HoursColumn[] = hasIncrement
    ? [
        { figure: 'worked', heading: 'Worked', label: 'Worked hours' },
        { figure: 'billed', heading: 'Billed', label: 'Billed hours' },
      ]
    : [{ figure: 'worked', heading: 'Hours', label: 'Total hours' }];
  return hasOvertime ? [...split, ...whole] : whole;
}

/** "9:00 AM – 10:30 AM" */
export function spanLabel(
  { start, end }: { start: Instant; end: Instant },
  zone: Zone,
  style: HourStyle,
): string {
  const from = formatTime(start, zone, style);
  return start === end ? from : `${from} – ${formatTime(end, zone, style)}`;
}

/** A note is not cut at midnight, so its stop may need a date. */
export function noteTimes({ start, end }: TimesheetNote, zone: Zone, style: HourStyle): string {
  const from = formatTime(start, zone, style);
  if (end === null) return `${from} – ${OPEN}`;
  return `${from} – ${formatTimeFrom(dayOf(start, zone), end, zone, style)}`;
}

/** Whether some of the sheet's clock times are not the phone's, so that all need their zone. */
export function needsZones({ days }: Timesheet, zone: Zone): boolean {
  return days.some(day => day.sittings.some(sitting => sitting.zone !== zone));
}

/** Why a sitting's hours may differ from what its start and stop suggest. */
export function sittingRemarks(sitting: TimesheetSitting): string[] {
  const { start, end, zone, breakSeconds, isRunning } = sitting;
  const shift = offsetMinutes(end, zone) - offsetMinutes(start, zone);
  const remarks = [];
  if (breakSeconds > 0)
    remarks.push(`${breakSeconds < 60 ? `${breakSeconds}s` : formatDuration(breakSeconds)} break`);
  if (shift !== 0)
    remarks.push(
      `clocks went ${shift < 0 ? 'back' : 'forward'} ${formatDuration(Math.abs(shift) * 60)}`,
    );
  if (isRunning) remarks.push('running');
  return remarks;
}

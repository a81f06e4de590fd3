import { z } from 'zod';
import type { Id } from '../id';
import { addMonths, monthField, monthOf, yearOf, type Day, type Month } from '../time/calendar';
import { formatMonth, monthName } from '../time/format';

export interface MonthSpan {
  firstMonth: Month;
  lastMonth: Month;
}

/** What a wage report covers. */
export interface ReportScope extends MonthSpan {
  /** Null for all clients. */
  clientId: Id | null;
}

const MOST_MONTHS = 120;

export const scopeSchema = z
  .object({ firstMonth: monthField, lastMonth: monthField, clientId: z.string().nullable() })
  .refine(
    ({ firstMonth, lastMonth }) =>
      lastMonth >= firstMonth && lastMonth < addMonths(firstMonth, MOST_MONTHS),
    {
      when: ({ issues }) => issues.length === 0,
      error: `A report covers from 1 to ${MOST_MONTHS} months.`,
    },
  );

export function oneMonth(month: Month): ReportScope {
  return { firstMonth: month, lastMonth: month, clientId: null };
}

/** Wages are reported once a month is over: the one on view if it is, or else the last. */
export function monthToReport(onView: Month, today: Day): Month {
  return onView < monthOf(today) ? onView : addMonths(monthOf(today), -1);
}

function within(month: Month, earliest: Month, latest: Month): Month {
  return month < earliest ? earliest : month > latest ? latest : month;
}

/** Moving one end takes the other along as far as it must go, so the span is always allowed. */
export function withFirstMonth(scope: ReportScope, firstMonth: Month): ReportScope {
  const lastMonth = within(scope.lastMonth, firstMonth, addMonths(firstMonth, MOST_MONTHS - 1));
  return { ...scope, firstMonth, lastMonth };
}

export function withLastMonth(scope: ReportScope, lastMonth: Month): ReportScope {
  const firstMonth = within(scope.firstMonth, addMonths(lastMonth, 1 - MOST_MONTHS), lastMonth);
  return { ...scope, firstMonth, lastMonth };
}

/** "January 2027" or "January – March 2027", with both years when it spans two. */
export function formatMonths({ firstMonth, lastMonth }: MonthSpan): string {
  if (firstMonth === lastMonth) return formatMonth(firstMonth);
  const formatFirst = yearOf(firstMonth) === yearOf(lastMonth) ? monthName : formatMonth;
  return `${formatFirst(firstMonth)} – ${formatMonth(lastMonth)}`;
}

import { z } from 'zod';
import type { Id } from '../id';
import { Exact, type Cents } from '../money/money';
import { amountField } from '../money/typed';
import { dayField, dayRange, daysBetween, type Day, type DayRange } from '../time/calendar';

/** As a pay stub gives it: the last day is part of the period. */
export interface PayPeriod {
  periodStart: Day;
  periodEnd: Day;
}

export interface PayDates extends PayPeriod {
  payDate: Day;
}

export interface Paycheck extends PayDates {
  id: Id;
  clientId: Id;
  gross: Cents;
  net: Cents;
}

/** Enough for a yearly bonus. */
export const LONGEST_PERIOD_DAYS = 366;

export function periodOf({ periodStart, periodEnd }: PayPeriod): DayRange {
  return dayRange(periodStart, periodEnd);
}

export function periodDays({ periodStart, periodEnd }: PayPeriod): number {
  return daysBetween(periodStart, periodEnd) + 1;
}

export const payPeriodSchema = z
  .object({ periodStart: dayField, periodEnd: dayField })
  .refine(period => period.periodEnd >= period.periodStart, {
    path: ['periodEnd'],
    error: 'The period ends before it starts. Check both dates.',
  })
  .refine(period => !(periodDays(period) > LONGEST_PERIOD_DAYS), {
    path: ['periodEnd'],
    error: 'A pay period can be at most a year long. Check both dates.',
  });

export const paycheckSchema = payPeriodSchema
  .safeExtend({
    clientId: z.string().min(1, 'Choose who paid you.'),
    payDate: dayField,
    gross: amountField,
    net: amountField,
  })
  .refine(({ gross, net }) => new Exact(net).lte(gross), {
    path: ['net'],
    error: 'Net pay cannot be more than gross pay. Gross is the amount before deductions.',
  });

export type PaycheckEntry = z.input<typeof paycheckSchema>;

import { z } from 'zod';
import type { Id } from '../id';
import type { DecimalText } from '../money/money';
import { rateField } from '../money/typed';
import { nameField } from '../text';
import { inForce, type Day, type Weekday } from '../time/calendar';

/** An employer, or a customer of someone who works for themselves. */
export type ClientKind = 'employee' | 'self-employed';

export interface Rate {
  from: Day;
  hourly: DecimalText;
}

export interface Overtime {
  weeklySeconds: number;
  dailySeconds: number | null;
  multiplier: DecimalText;
}

/** Dated like rates, so that a new arrangement need not rewrite past months. */
export interface PayRule {
  from: Day;
  overtime: Overtime | null;
  incrementMinutes: number | null;
}

export interface Client {
  id: Id;
  name: string;
  archived: boolean;
  /** Null until the user says. */
  kind: ClientKind | null;
  weekStartsOn: Weekday;
  /** Earliest first. */
  rates: Rate[];
  /** Earliest first. None applies before the first. */
  payRules: PayRule[];
}

export interface Task {
  id: Id;
  clientId: Id;
  name: string;
  archived: boolean;
}

/** The task that a client's first sitting gets, so that starting needs no second form. */
export const FIRST_TASK_NAME = 'General';

export const clientNameField = nameField('Enter the client’s name.');
export const taskNameField = nameField('Enter a name for the task.');
export const clientSchema = z.object({ name: clientNameField, hourly: rateField });

/** The earliest rate covers anything before it. */
export function rateOn(client: Client, day: Day): DecimalText {
  const rate = inForce(client.rates, day) ?? client.rates[0];
  if (!rate) throw new Error(`Client ${client.id} has no rate`);
  return rate.hourly;
}

/** A dated history with `entry` in its place, replacing one of the same date. */
export function withEntry<Entry extends { from: string }>(
  history: readonly Entry[],
  entry: Entry,
): Entry[] {
  return [
    ...history.filter(({ from }) => from < entry.from),
    entry,
    ...history.filter(({ from }) => from > entry.from),
  ];
}

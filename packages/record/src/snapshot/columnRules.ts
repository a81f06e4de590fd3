import { ALL_TIME } from '@wagelight/core/time/calendar';
import { sql, type RawBuilder } from 'kysely';

/** Every year that a date picker can give: one slip must not make all later copies useless. */
export const EARLIEST = Date.parse('0000-01-01T00:00:00Z');
export const LATEST = Date.parse('9999-12-31T23:59:59Z');

type Value = RawBuilder<unknown>;

const isDay = (value: Value): Value =>
  sql`${value} IS date(${value}) AND ${value} BETWEEN ${ALL_TIME.from} AND ${ALL_TIME.until}`;

export const VALUE_RULES = {
  decimal: {
    problem: 'an amount is not a number',
    holds: (value: Value): Value => sql`
      ${value} GLOB '[0-9]*' AND ${value} GLOB '*[0-9]' AND ${value} NOT GLOB '*[^0-9.]*'
      AND ${value} NOT GLOB '*.*.*' AND length(${value}) <= 20 AND CAST(${value} AS REAL) < 1e9`,
  },
  instant: {
    problem: 'a time is out of range',
    holds: (value: Value): Value => sql`${value} BETWEEN ${EARLIEST} AND ${LATEST}`,
  },
  day: { problem: 'a date is not a real one', holds: isDay },
  month: {
    problem: 'a month is not a real one',
    holds: (value: Value): Value => isDay(sql`(${value} || '-01')`),
  },
};

type Kind = keyof typeof VALUE_RULES | 'other';

/** Every column but the ids, as `column` or `table.column`. A test fails while one is missing. */
const COLUMNS: Record<Kind, string> = {
  decimal: 'amount byPeriod gross hourly multiplier net ownRate paid percent worked',
  instant: 'at createdAt end start',
  day: 'countsFrom day payDate periodEnd periodStart reportedOn payRules.from rates.from',
  month: 'firstMonth lastMonth month deductions.from monthlyCosts.from thresholds.from',
  other: `alertAt80 alertAtGoal archived byHand clientName copy counts dailySeconds dayOfMonth
    goalHours hour how incrementMinutes isOn isPrivate isSetAside keyword kind knownSentence
    label lines meaning method minute monthAndDay mood name note notes.day offsetMinutes preset
    receipt recipient repeat text verdict weekStartsOn weekday weeklySeconds words
    workerName year zone`,
};

const KINDS = new Map(
  Object.entries(COLUMNS).flatMap(([kind, names]) =>
    names.split(/\s+/).map(name => [name, kind as Kind]),
  ),
);

export function isIdColumn(column: string): boolean {
  return column === 'id' || column.endsWith('Id');
}

export function kindOf(table: string, column: string): Kind | undefined {
  return isIdColumn(column) ? 'other' : (KINDS.get(`${table}.${column}`) ?? KINDS.get(column));
}

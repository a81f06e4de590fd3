import {
  addMonths,
  ALL_TIME,
  monthOf,
  type DayRange,
  type Month,
} from '@wagelight/core/time/calendar';
import { dayOf } from '@wagelight/core/time/zone';
import { hasNineBefore, type LedgerSource } from '@wagelight/core/trial/ledger';
import { trialMonths, type TrialMonth, type TrialSource } from '@wagelight/core/trial/month';
import type { Ruling } from '@wagelight/core/trial/ruling';
import { readPresetFigures } from '../month/readThreshold';
import { readPaychecksCounted } from '../paychecks/readPaychecks';
import type { Db } from '../sql/database';
import { prepared } from '../sql/prepared';
import { readRunningSitting } from '../work/readSitting';
import { readWorkTotals } from '../work/readWork';

/** Settled months hold no running time, so any instant prices them alike. */
const ANY_TIME = 0;

const selectTrial = prepared(db => db.selectFrom('trial').select('firstMonth'));
const selectRulings = prepared(db => db.selectFrom('trialRulings').selectAll().orderBy('month'));

const earlier = (a: string, b: string): string => (a < b ? a : b);

export async function readRulings(db: Db): Promise<Ruling[]> {
  return (await selectRulings(db, {})).map(row => ({ ...row, counts: row.counts === 1 }));
}

export async function readTrialSource(db: Db, range: DayRange): Promise<TrialSource> {
  return {
    work: await readWorkTotals(db, range),
    paychecks: await readPaychecksCounted(db, range),
    figures: await readPresetFigures(db),
  };
}

/** Reads a year at a time, and no further than the ninth month. Null until a first month is set. */
export async function readLedger(db: Db, thisMonth: Month): Promise<LedgerSource | null> {
  const [trial] = await selectTrial(db, {});
  if (!trial) return null;
  const rulings = await readRulings(db);
  const running = await readRunningSitting(db);
  const firstOpen = running
    ? earlier(thisMonth, monthOf(dayOf(running.start, running.zone)))
    : thisMonth;

  const settled: TrialMonth[] = [];
  const known = { ...trial, thisMonth, rulings, settled };
  for (let month = trial.firstMonth; !hasNineBefore(month, settled, rulings);) {
    const from = `${month}-01`;
    if (month >= firstOpen)
      return { ...known, open: await readTrialSource(db, { from, until: ALL_TIME.until }) };
    month = earlier(addMonths(month, 12), firstOpen);
    const source = await readTrialSource(db, { from, until: `${month}-01` });
    settled.push(...trialMonths(source, ANY_TIME));
  }
  return { ...known, open: null };
}

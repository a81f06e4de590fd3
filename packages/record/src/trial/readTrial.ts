import type { ThresholdHistory } from '@wagelight/core/month/threshold';
import { monthOf, monthRange, type Month } from '@wagelight/core/time/calendar';
import type { LedgerSource } from '@wagelight/core/trial/ledger';
import type { TrialSource } from '@wagelight/core/trial/month';
import type { Ruling } from '@wagelight/core/trial/ruling';
import type { Client } from '@wagelight/core/work/client';
import { readThresholdSetup } from '../month/readThresholdSetup';
import type { Db } from '../sql/database';
import { prepared } from '../sql/prepared';
import { readClients } from '../work/readClients';
import { readLedger, readRulings, readTrialSource } from './readLedger';

export interface Trial {
  history: ThresholdHistory;
  /** Null until the user gives a first month. */
  ledger: LedgerSource | null;
  clients: Client[];
  /** The first month with any work or pay, or else this one. */
  firstRecorded: Month;
}

export interface MonthToRule {
  month: Month;
  source: TrialSource;
  ruling: Ruling | null;
}

const selectFirstPeriod = prepared(db =>
  db.selectFrom('paychecks').select('periodStart').orderBy('periodEnd').limit(1),
);

export async function readTrial(db: Db, thisMonth: Month): Promise<Trial> {
  const { history, firstMonthWorked } = await readThresholdSetup(db);
  const [paycheck] = await selectFirstPeriod(db, {});
  const firstWorked = firstMonthWorked ?? thisMonth;
  const firstPaid = paycheck ? monthOf(paycheck.periodStart) : thisMonth;
  return {
    history,
    ledger: await readLedger(db, thisMonth),
    clients: await readClients(db),
    firstRecorded: firstPaid < firstWorked ? firstPaid : firstWorked,
  };
}

export async function readMonthToRule(db: Db, month: Month): Promise<MonthToRule> {
  return {
    month,
    source: await readTrialSource(db, monthRange(month)),
    ruling: (await readRulings(db)).find(ruling => ruling.month === month) ?? null,
  };
}

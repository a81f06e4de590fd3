import type { Occasion } from '@wagelight/core/time/entered';
import type { Kysely, Transaction } from 'kysely';
import type { FastingTables } from '../fasting/tables';
import type { MeasuresTables } from '../measures/tables';
import type { MonthTables } from '../month/tables';
import type { PaychecksTables } from '../paychecks/tables';
import type { TrialTables } from '../trial/tables';
import type { WorkTables } from '../work/tables';

export type Tables = WorkTables &
  MonthTables &
  PaychecksTables &
  MeasuresTables &
  FastingTables &
  TrialTables;

export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

/** One action of the user's. It throws a `Refusal` for input that the rules do not allow. */
export type Command<Input, Output> = (tx: Tx, input: Input, at: Occasion) => Promise<Output>;

export type Query<Args extends unknown[], Result> = (db: Db, ...args: Args) => Promise<Result>;

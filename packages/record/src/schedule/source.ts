import type { PlannedNotification } from '@wagelight/core/notifications/planned';
import type { Occasion } from '@wagelight/core/time/entered';
import type { Db } from '../sql/database';

export interface AlertContext extends Occasion {
  /** Whether an alert may name clients, amounts and programs on the Lock Screen. */
  withDetails: boolean;
}

/** One feature's share of the schedule, worked out from the record alone. */
export type AlertSource = (db: Db, at: AlertContext) => Promise<PlannedNotification[]>;

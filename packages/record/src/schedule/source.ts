import type { PlannedNotification } from '@wagelight/core/notifications/planned';
import type { Occasion } from '@wagelight/core/time/entered';
import type { Db } from '../sql/database';

export interface AlertContext extends Occasion {
  /** Whether an alert may name clients, amounts and programs on the Lock Screen. */
  withDetails: boolean;
  /** The ids of the `mustFire` notifications that this phone has shown. */
  fired: readonly string[];
}

/** One feature's share of the schedule, worked out from the record alone. */
export type AlertSource = (db: Db, at: AlertContext) => Promise<PlannedNotification[]>;

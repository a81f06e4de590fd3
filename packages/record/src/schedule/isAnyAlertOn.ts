import type { Month } from '@wagelight/core/time/calendar';
import { isGoalAlertOn } from '../fasting/readFasts';
import { readMeasures } from '../measures/readMeasures';
import { readThreshold } from '../month/readThreshold';
import type { Db } from '../sql/database';

/** Whether the user has asked for any notification, perhaps on another phone. */
export async function isAnyAlertOn(db: Db, month: Month): Promise<boolean> {
  return (
    (await readThreshold(db, month))?.alertAt80 === true ||
    (await isGoalAlertOn(db)) ||
    (await readMeasures(db)).some(({ onSince }) => onSince !== null)
  );
}

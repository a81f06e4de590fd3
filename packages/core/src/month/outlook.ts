import type { DecimalText } from '../money/money';
import { HOUR, SECOND, type Instant, type Moment } from '../time/instant';
import { todayAt } from '../time/zone';
import { rateOn, type Client } from '../work/client';
import { breakStart } from '../work/sitting';
import { sittingRate } from '../work/sittingRate';
import type { Watch } from './figures';
import { centsOf } from './threshold';
import { workingOn } from './workingOn';

/** When unbroken work for one client would meet the amount and pass it. Null is not this month. */
export interface Outlook {
  hourly: DecimalText;
  isWorking: boolean;
  start: Instant;
  reachesAt: Instant | null;
  overAt: Instant | null;
  /** A minute, or before a sitting begins, the client's billing increment. */
  stepSeconds: number;
}

export interface TimeLeft {
  hourly: DecimalText;
  /** What can be worked without going over, rounded down. Null outlasts the month. */
  seconds: number | null;
  /** Given while the clock runs and fewer than 12 hours are left. It may have come already. */
  reachesAt: Instant | null;
  /** A stop now would go over, once a billing increment is added. */
  isOverIfStopped: boolean;
}

const SOON = 12 * HOUR;

/** It searches, so keep the result: it holds for as long as the client's clock runs. */
export function outlookFor({ work, threshold }: Watch, client: Client, at: Moment): Outlook {
  const amount = centsOf(threshold);
  const sitting = work.running?.clientId === client.id ? work.running : null;
  const isWorking = sitting !== null && breakStart(sitting) === null;
  const course = workingOn(work, client, at);
  return {
    hourly: sitting ? sittingRate(client, sitting) : rateOn(client, todayAt(at)),
    isWorking,
    start: course.start,
    reachesAt: isWorking ? course.firstMeeting(amount) : null,
    overAt: course.firstMeeting(amount + 1),
    stepSeconds: 60 * (sitting ? 1 : (course.incrementMinutes ?? 1)),
  };
}

export function timeLeft(outlook: Outlook, now: Instant): TimeLeft {
  const { hourly, isWorking, start, reachesAt, overAt, stepSeconds } = outlook;
  const from = isWorking ? Math.max(now, start) : start;
  const lastSafeSecond = overAt === null ? null : Math.max(0, (overAt - from) / SECOND - 1);
  return {
    hourly,
    seconds: lastSafeSecond === null ? null : lastSafeSecond - (lastSafeSecond % stepSeconds),
    reachesAt: reachesAt !== null && reachesAt - from < SOON ? reachesAt : null,
    isOverIfStopped: overAt !== null && overAt <= from,
  };
}

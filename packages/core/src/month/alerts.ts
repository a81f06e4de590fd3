import { formatShortAmount } from '../money/format';
import { linkTo } from '../notifications/links';
import type { PlannedNotification } from '../notifications/planned';
import { countMonthAt } from '../paychecks/earnings';
import { payAboveClock } from '../paychecks/warning';
import { count } from '../text';
import { monthOf } from '../time/calendar';
import { MINUTE, SECOND, type Instant, type Moment } from '../time/instant';
import { breakStart, type Sitting } from '../work/sitting';
import type { Watch } from './figures';
import { centsOf, NEAR_PERCENT, nearMark } from './threshold';
import { workingOn } from './workingOn';

const WARNING = 15 * MINUTE;
/** An alert that is due as work begins waits this long, or it would be past before it is set. */
const HEAD_START = 5 * SECOND;

/** The start of the sitting, or the end of its last break. */
function unbrokenSince({ start, segments }: Sitting): Instant {
  const afterGaps = segments.filter((segment, index) => segments[index - 1]?.end !== segment.start);
  return afterGaps.at(-1)?.start ?? start;
}

function warningWords(left: number, name: string): { title: string; body: string } {
  if (left < MINUTE)
    return { title: 'No time left this month', body: `This sitting takes you to ${name} or over.` };
  const minutes = count(Math.floor(left / MINUTE), 'minute');
  return { title: `${minutes} left`, body: `Working on reaches ${name} in about ${minutes}.` };
}

/** A month's two alerts, if the clock runs on. One that is overdue and has not fired comes at once. */
export function thresholdAlerts(
  watch: Watch,
  at: Moment & { withDetails: boolean; fired: readonly string[] },
): PlannedNotification[] {
  const { work, threshold } = watch;
  const { running } = work;
  const client = work.clients.find(({ id }) => id === running?.clientId);
  if (!threshold.alertAt80 || !running || !client || breakStart(running) !== null) return [];

  const course = workingOn(work, client, at);
  const amount = centsOf(threshold);
  if (course.grossAtStart > amount) return [];
  const month = monthOf(work.range.from);
  const link = linkTo({ tab: 'Timer' });
  const name = at.withDetails
    ? `${formatShortAmount(threshold.amount)} (${threshold.label})`
    : 'your monthly amount';
  // With an increment, a switch of task adds money at once, so it is a new start.
  const earliest = (course.incrementMinutes ? course.start : unbrokenSince(running)) + HEAD_START;
  const timed = (kind: string, due: Instant): Omit<PlannedNotification, 'title' | 'body'> => {
    const id = `threshold-${kind}-${month}`;
    const isOwed = due <= at.now && !at.fired.includes(id);
    return { id, at: isOwed ? at.now + HEAD_START : due, link, mustFire: true };
  };
  const alerts: PlannedNotification[] = [];

  // Paychecks above the clock's figure leave less to earn, so they bring the warning forward.
  const lowered = amount - payAboveClock(watch, countMonthAt(watch, course.start));
  const limit = course.grossAtStart <= lowered ? lowered : amount;
  const reachesAt = course.firstMeeting(limit);

  const nearAt = course.firstMeeting(nearMark(amount));
  // Once the warning is due, news of having passed 80% would only muddle it.
  const isWarningDue = reachesAt !== null && reachesAt - WARNING <= at.now;
  const isPast = nearAt !== null && nearAt <= Math.max(at.now, course.start);
  if (nearAt !== null && !(isPast && isWarningDue)) {
    const wasNear = nearAt === course.start;
    alerts.push({
      ...timed('80', wasNear ? Math.min(nearAt, at.now) : Math.max(nearAt, earliest)),
      title: `You are ${isPast ? 'past' : 'at'} ${NEAR_PERCENT}%`,
      body: `This month’s estimate has ${isPast ? 'passed' : 'come to'} ${NEAR_PERCENT}% of ${name}.`,
    });
  }

  if (reachesAt !== null) {
    const warning = timed('warning', Math.max(reachesAt - WARNING, earliest));
    const { title, body } = warningWords(reachesAt - warning.at, name);
    alerts.push({
      ...warning,
      title,
      body: limit === amount ? body : `${body} That counts your paychecks.`,
    });
  }
  return alerts;
}

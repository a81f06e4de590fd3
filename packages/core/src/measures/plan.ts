import { linkTo } from '../notifications/links';
import type { PlannedNotification } from '../notifications/planned';
import { PENDING_LIMIT } from '../notifications/schedule';
import type { Moment } from '../time/instant';
import type { Upcoming } from '../today/sentence';
import { comingTurns, nextTurn, reminderWording, type Measure } from './measure';
import { actionOf } from './rule';

/** It names no rule, so that a reminder faded to a keyword shows only that. */
const REMINDER_TITLE = 'Reminder';

/** The rest are left to threshold, clock and fasting alerts, which would push out the furthest. */
const PLACES = PENDING_LIMIT - 8;

/** Each reminder gets this many places before any gets more: a year of a quarterly one. */
const ASSURED_TURNS = 4;

/** The reminders to send if nothing more is done. */
export function planReminders(measures: readonly Measure[], moment: Moment): PlannedNotification[] {
  const queues = measures.flatMap(measure => {
    const body = reminderWording(measure);
    if (body === null) return [];
    const turns = comingTurns(measure, moment);
    const { done, value: next } = turns.next();
    return done ? [] : [{ ruleId: measure.rule.id, body, turns, next, taken: 0 }];
  });

  const planned: PlannedNotification[] = [];
  while (planned.length < PLACES) {
    const [queue] = queues.sort((a, b) => a.taken - b.taken || a.next.at - b.next.at);
    if (!queue) break;
    const { ruleId, body, turns, next } = queue;
    planned.push({
      id: `reminder-${ruleId}-${next.day}`,
      at: next.at,
      title: REMINDER_TITLE,
      body,
      link: linkTo({ ruleId }),
    });
    queue.taken = Math.min(queue.taken + 1, ASSURED_TURNS);
    const following = turns.next();
    if (following.done) queues.shift();
    else queue.next = following.value;
  }
  return planned;
}

/** The soonest action whose reminder is on, whether or not it has faded away. */
export function nextAction(measures: readonly Measure[], moment: Moment): Upcoming | null {
  const upcoming = measures.flatMap(measure => {
    const next = nextTurn(measure, moment);
    return next ? [{ phrase: actionOf(measure.rule).phrase, at: next.at }] : [];
  });
  return upcoming.sort((a, b) => a.at - b.at)[0] ?? null;
}

import type { Cents } from '../money/money';
import { inForce, weekOf } from '../time/calendar';
import { SECOND, toInstant, type Instant, type Moment } from '../time/instant';
import { dayOf, startOfDay } from '../time/zone';
import type { Client } from '../work/client';
import { beginSitting, workOn } from '../work/clock';
import { grossOf, priceWork, type Work } from '../work/pricing';
import { lastSegment, type Sitting } from '../work/sitting';
import type { Stint } from '../work/slices';

/** How a month would go if work for one client went on without a break. */
export interface Course {
  /** When the task under way began, or would begin. */
  start: Instant;
  /** What a stop at `start` would leave. */
  grossAtStart: Cents;
  incrementMinutes: number | null;
  /** The first instant from `start` on at which a stop leaves this much, if any in the month. */
  firstMeeting(gross: Cents): Instant | null;
}

const AS_IF_STOPPED = { asIfStopped: true };

/** The client's running sitting, resumed if it is on a break, or else a new one. */
function sittingUnderWay({ running }: Work<Stint>, client: Client, at: Moment): Sitting {
  if (running?.clientId !== client.id) return beginSitting(client.id, '', at);
  const { taskId, end } = lastSegment(running);
  return workOn(running, taskId, Math.max(at.now, end ?? at.now));
}

export function workingOn(work: Work<Stint>, client: Client, at: Moment): Course {
  const running = sittingUnderWay(work, client, at);
  const { start } = lastSegment(running);
  const day = dayOf(start, running.zone);
  const monthEnd = Math.max(start, startOfDay(work.range.until, running.zone));

  // Only this client's week bears on the price of more work, so the rest is priced just once.
  const weekStart = weekOf(day, client.weekStartsOn).from;
  const pieces = work.pieces.filter(each => each.clientId === client.id && each.day >= weekStart);
  const week = { range: work.range, clients: [client], pieces, running };
  const rest = grossOf(priceWork(work, start, AS_IF_STOPPED)).minus(
    grossOf(priceWork(week, start, AS_IF_STOPPED)),
  );
  const grossAt = (stop: Instant): Cents =>
    rest.plus(grossOf(priceWork(week, stop, AS_IF_STOPPED))).cents();
  const grossAtStart = grossAt(start);

  return {
    start,
    grossAtStart,
    incrementMinutes: inForce(client.payRules, day)?.incrementMinutes ?? null,
    firstMeeting(gross) {
      if (grossAtStart >= gross) return start;
      if (grossAt(monthEnd) < gross) return null;
      let [short, enough] = [start, monthEnd];
      while (enough - short > SECOND) {
        const middle = toInstant((short + enough) / 2);
        if (grossAt(middle) >= gross) enough = middle;
        else short = middle;
      }
      return enough;
    },
  };
}

import {
  addMonths,
  daysOf,
  monthOf,
  toDayNumber,
  weekdayOf,
  addDays,
  type Day,
} from '@wagelight/core/time/calendar';
import { MINUTE, SECOND, type Instant, type Zone } from '@wagelight/core/time/instant';
import { instantAt } from '@wagelight/core/time/zone';
import type { ScenarioClient } from '../scenario/parts/clients';
import type { ScenarioSitting } from '../scenario/parts/sittings';
import { seededDice, type Dice } from './dice';

export interface LongRecord {
  zone: Zone;
  now: string;
  clients: ScenarioClient[];
  sittings: ScenarioSitting[];
}

interface Job {
  terms: Omit<ScenarioClient, 'rates'>;
  latestRateCents: number;
  tasks: [string, ...string[]];
  notes: [string, ...string[]];
}

const ZONE = 'America/New_York';
const YEARLY_RAISE_CENTS = 10;

const LEGAL: Job = {
  terms: { name: 'Harbor Legal', kind: 'self-employed', incrementMinutes: 6 },
  latestRateCents: 3200,
  tasks: ['Drafting', 'Research', 'Calls', 'Filing', 'Proofreading'],
  notes: [
    'Second draft of the lease amendment',
    'Checked the citations in the reply brief, and flagged two for the attorney',
    'Indexed exhibits A to M',
    'Called the clerk about the hearing date',
  ],
};
const CARE: Job = {
  terms: {
    name: 'Elm Care',
    kind: 'employee',
    weekStartsOn: 'sunday',
    overtime: { weeklyHours: 40, dailyHours: 8, multiplier: '1.5' },
  },
  latestRateCents: 2150,
  tasks: ['Front desk', 'Scheduling', 'Records'],
  notes: ['Confirmed next week’s visits', 'Scanned the intake forms', 'Handover to the next shift'],
};
const LIBRARY: Job = {
  terms: { name: 'Northside Library' },
  latestRateCents: 1875,
  tasks: ['Cataloging', 'Shelving', 'Newsletter'],
  notes: ['Labeled the large-print donations', 'Laid out the events page'],
};

const iso = (instant: Instant): string => new Date(instant).toISOString();

function toClient({ terms, latestRateCents }: Job, years: number, today: Day): ScenarioClient {
  const rates = Array.from({ length: Math.ceil(years) + 1 }, (_, back) => ({
    from: `${addMonths(monthOf(today), -12 * back - 4)}-01`,
    hourly: ((latestRateCents - back * YEARLY_RAISE_CENTS) / 100).toFixed(2),
  }));
  return { ...terms, rates };
}

/** No segment, with the break after it, lasts more than 90 minutes. */
function sitting(job: Job, day: Day, hour: number, length: number, dice: Dice): ScenarioSitting {
  const segments: ScenarioSitting['segments'] = [];
  const notes: ScenarioSitting['notes'] = [];
  const firstTask = dice.between(0, job.tasks.length - 1);
  let start = instantAt({ day, hour, minute: dice.between(0, 29) }, ZONE);
  for (let index = 0; index < length; index++) {
    const end = start + dice.between(30 * 60, 75 * 60) * SECOND;
    const task = job.tasks[(firstTask + index) % job.tasks.length] ?? job.tasks[0];
    segments.push({ task, start: iso(start), end: iso(end) });
    if (dice.oneIn(4)) {
      notes.push({
        text: dice.pick(job.notes),
        start: iso(start + 5 * MINUTE),
        end: iso(start + dice.between(7, 30) * MINUTE),
        private: dice.oneIn(10),
      });
    }
    start = end + (dice.oneIn(5) ? dice.between(5, 15) * MINUTE : 0);
  }
  return { client: job.terms.name, segments, notes };
}

function sittingsOn(day: Day, dice: Dice): ScenarioSitting[] {
  const weekday = weekdayOf(day);
  if (weekday === 7) return [];
  if (weekday === 6) return dice.oneIn(5) ? [sitting(CARE, day, 21, 8, dice)] : [];
  if (dice.oneIn(14)) return [];
  if (weekday === 3) return [sitting(CARE, day, 7, 10, dice)];
  return [
    sitting(LEGAL, day, 7, dice.between(4, 5), dice),
    sitting(dice.pick([LEGAL, CARE, LIBRARY]), day, 15, dice.between(3, 4), dice),
  ];
}

/**
 * A scenario of full-time work, about 2,100 segments a year, up to the day before `today`. Each
 * day depends on its date and the seed alone, so records of any length share their recent weeks.
 */
export function longRecord(
  years: number,
  { seed = 1, today = '2027-01-19' }: { seed?: number; today?: Day } = {},
): LongRecord {
  const days = daysOf({ from: addDays(today, -Math.round(years * 365.25)), until: today });
  return {
    zone: ZONE,
    now: iso(instantAt({ day: today, hour: 13, minute: 0 }, ZONE)),
    clients: [LEGAL, CARE, LIBRARY].map(job => toClient(job, years, today)),
    sittings: days.flatMap(day => sittingsOn(day, seededDice(seed * 100_000 + toDayNumber(day)))),
  };
}

import { wholeMinute } from '@wagelight/core/editing/stamps';
import { clipped } from '@wagelight/core/editing/times';
import type { Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import { formatDayAndTime } from '@wagelight/core/time/format';
import type { Instant } from '@wagelight/core/time/instant';
import { formatTimeFrom } from '@wagelight/core/time/relative';
import { dayOf, usableZone } from '@wagelight/core/time/zone';
import { withSegments, type Sitting } from '@wagelight/core/work/sitting';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';

// Sittings never overlap, so only the last one to start before an instant can reach past it.
const selectLastBefore = prepared((db, slot: Slots<{ id: Id; before: Instant }>) =>
  db
    .selectFrom('sittings')
    .innerJoin('clients', 'clients.id', 'sittings.clientId')
    .select(['name', 'start', 'end', 'zone', 'offsetMinutes'])
    .where('start', '<', slot.before)
    .where('sittings.id', '!=', slot.id)
    .whereRef('end', 'is not', 'start')
    .orderBy('start', 'desc')
    .limit(1),
);

type Clash = Awaited<ReturnType<typeof selectLastBefore>>[number];

async function readClash(db: Db, { id, start, end }: Sitting): Promise<Clash | null> {
  const [other] = await selectLastBefore(db, { id, before: end ?? Number.MAX_SAFE_INTEGER });
  return other && (other.end ?? Infinity) > start ? other : null;
}

/** Names the sitting that this one overlaps, if there is one. */
export async function describeClash(
  db: Db,
  sitting: Sitting,
  { hourStyle }: Occasion,
): Promise<string | null> {
  const other = await readClash(db, sitting);
  if (!other) return null;
  const zone = usableZone(other.zone, other.offsetMinutes);
  const from = formatDayAndTime(other.start, zone, hourStyle);
  if (other.end === null) return `the sitting for ${other.name}, running since ${from}`;
  const until = formatTimeFrom(dayOf(other.start, zone), other.end, zone, hourStyle);
  return `the sitting for ${other.name} on ${from} – ${until}`;
}

export async function refuseClash(db: Db, sitting: Sitting, at: Occasion): Promise<void> {
  const clash = await describeClash(db, sitting, at);
  if (clash !== null) throw new Refusal(`That overlaps ${clash}.`);
}

/** Screens show minutes, so starting at 11:00 after a sitting that ended at 11:00:40 means then. */
export async function clearOfSeconds(db: Db, sitting: Sitting): Promise<Sitting> {
  const start = (await readClash(db, sitting))?.end ?? null;
  if (start === null || wholeMinute(start) !== wholeMinute(sitting.start)) return sitting;
  const segments = clipped(sitting.segments, { start, end: null });
  return segments.length > 0 ? withSegments(sitting, segments) : sitting;
}

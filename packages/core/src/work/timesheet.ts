import { groupBy } from '../collections';
import type { Id } from '../id';
import type { DecimalText } from '../money/money';
import { inForce, type Day, type DayRange } from '../time/calendar';
import { spanSeconds, type Instant, type Span, type Zone } from '../time/instant';
import type { Client } from './client';
import { rowFigures, sumFigures, toHours, type Figures, type Hours } from './figures';
import { priceWork, type Priced, type Work } from './pricing';
import type { Sitting } from './sitting';

export interface TimesheetNote extends Span {
  id: Id;
  text: string;
  /** Null while the note is open. Never part of a total. */
  hours: Hours | null;
}

/** All the time on one task in one sitting on one day. */
export interface TimesheetTask {
  id: Id;
  name: string;
  /** Each stretch on the task. Empty if the row is here only to hold a note. */
  spans: { start: Instant; end: Instant }[];
  /** Null when rates are off, or the row has no time. */
  rate: DecimalText | null;
  /** Null when rates are off, or the row has no overtime. */
  overtimeRate: DecimalText | null;
  figures: Figures;
  notes: TimesheetNote[];
}

/** The part of a sitting that falls on one day. */
export interface TimesheetSitting {
  id: Id;
  zone: Zone;
  start: Instant;
  /** For a running sitting, the moment it was counted up to. */
  end: Instant;
  isRunning: boolean;
  byHand: boolean;
  breakSeconds: number;
  figures: Figures;
  tasks: TimesheetTask[];
}

export interface TimesheetDay {
  day: Day;
  figures: Figures;
  sittings: TimesheetSitting[];
}

/** The one tree behind the preview and all four formats. */
export interface Timesheet {
  /** Empty if not set. */
  workerName: string;
  clientName: string;
  range: DayRange;
  withRates: boolean;
  /** Whether to show regular and overtime hours. */
  hasOvertime: boolean;
  /** Whether to show billed hours beside worked ones. */
  hasIncrement: boolean;
  figures: Figures;
  days: TimesheetDay[];
}

interface SourceNote extends Span {
  id: Id;
  sittingId: Id;
  taskId: Id;
  day: Day;
  text: string;
}

type SittingHead = Pick<Sitting, 'id' | 'zone' | 'byHand'>;

/** What the record holds for one client and range. Private notes are not part of it. */
export interface TimesheetSource {
  workerName: string;
  client: Client;
  work: Work;
  notes: SourceNote[];
  sittings: SittingHead[];
  tasks: { id: Id; name: string }[];
}

/** Work and notes share a place in the tree: a note may fall on a day that has no work. */
interface Line {
  place: Pick<SourceNote, 'day' | 'sittingId' | 'taskId' | 'start'>;
  priced?: Priced;
  note?: SourceNote;
}

function workIn(lines: readonly Line[]): Priced[] {
  return lines.map(line => line.priced).filter(priced => priced !== undefined);
}

function notesIn(lines: readonly Line[]): TimesheetNote[] {
  return lines
    .map(line => line.note)
    .filter(note => note !== undefined)
    .map(({ id, text, start, end }) => ({
      id,
      text,
      start,
      end,
      hours: end === null ? null : toHours(spanSeconds({ start, end }, end)),
    }));
}

/** The end of a sitting's latest work. Only the day that holds it is shown as running. */
function workedUntil(sitting: Sitting, now: Instant): Instant {
  const latest = sitting.segments.filter(segment => spanSeconds(segment, now) > 0).at(-1);
  return latest ? (latest.end ?? now) : sitting.start;
}

function lookUp<Item extends { id: Id }>(items: readonly Item[]): (id: Id) => Item {
  const byId = new Map(items.map(item => [item.id, item]));
  return id => {
    const item = byId.get(id);
    if (!item) throw new Error(`The timesheet's source lacks ${id}`);
    return item;
  };
}

/** Day › sitting › task › note, counted up to `now`. With rates off, the tree holds no money. */
export function buildTimesheet(
  source: TimesheetSource,
  now: Instant,
  { withRates }: { withRates: boolean },
): Timesheet {
  const { client, work } = source;
  const sittingOf = lookUp(source.sittings);
  const taskOf = lookUp(source.tasks);
  const nextFigures = rowFigures(withRates);

  const toTask = ([id, lines]: [Id, Line[]]): TimesheetTask => {
    const priced = workIn(lines);
    const shownRates = withRates ? priced : [];
    return {
      id,
      name: taskOf(id).name,
      spans: priced.map(({ piece }) => ({ start: piece.start, end: piece.end })),
      rate: shownRates[0]?.rate ?? null,
      overtimeRate: shownRates.find(entry => entry.overtimeSeconds > 0)?.overtimeRate ?? null,
      figures: nextFigures(priced),
      notes: notesIn(lines),
    };
  };

  const toSitting = ([id, lines]: [Id, [Line, ...Line[]]]): TimesheetSitting => {
    const { zone, byHand } = sittingOf(id);
    const { place } = lines[0];
    const priced = workIn(lines);
    const start = priced[0]?.piece.start ?? place.start;
    const end = priced.at(-1)?.piece.end ?? start;
    const tasks = Array.from(
      groupBy(lines, line => line.place.taskId),
      toTask,
    );
    const figures = sumFigures(tasks, withRates);
    return {
      id,
      zone,
      start,
      end,
      isRunning: id === work.running?.id && end >= workedUntil(work.running, now),
      byHand,
      breakSeconds: spanSeconds({ start, end }, now) - figures.worked.seconds,
      figures,
      tasks,
    };
  };

  const toDay = ([day, lines]: [Day, Line[]]): TimesheetDay => {
    const sittings = Array.from(
      groupBy(lines, line => line.place.sittingId),
      toSitting,
    );
    return { day, figures: sumFigures(sittings, withRates), sittings };
  };

  const lines: Line[] = [
    ...priceWork(work, now).map(priced => ({ place: priced.piece, priced })),
    ...source.notes.map(note => ({ place: note, note })),
  ].sort(({ place: a }, { place: b }) =>
    a.day === b.day ? a.start - b.start : a.day < b.day ? -1 : 1,
  );
  const days = Array.from(
    groupBy(lines, line => line.place.day),
    toDay,
  );
  const rules = days.map(({ day }) => inForce(client.payRules, day));

  return {
    workerName: source.workerName,
    clientName: client.name,
    range: work.range,
    withRates,
    hasOvertime: rules.some(rule => rule?.overtime),
    hasIncrement: rules.some(rule => rule?.incrementMinutes),
    figures: sumFigures(days, withRates),
    days,
  };
}

// A second account of the clock and its corrections that shares no code with the first. Time is
// counted in ticks, and a sitting is a row of cells, each naming the task worked in that tick.
// A running clock fills its cells to the end of the row.

export const TICKS = 400;

const first = ({ cells }) => cells.findIndex(Boolean);
const last = ({ cells }) => cells.findLastIndex(Boolean);
const endOf = sitting => (sitting.running ? TICKS : last(sitting) + 1);

const painted = (sitting, from, until, task) => ({
  ...sitting,
  cells: sitting.cells.map((cell, tick) => (tick >= from && tick < until ? task : cell)),
});
const fresh = (client, running, from, until, task) =>
  painted({ client, running, notes: [], cells: Array(TICKS).fill(null) }, from, until, task);
const stopped = (sitting, at) => ({ ...painted(sitting, at, TICKS, null), running: false });

function withTimes(sitting, from, until) {
  const by = from >= endOf(sitting) || until <= first(sitting) ? from - first(sitting) : 0;
  const taskAt = tick =>
    sitting.cells[Math.min(Math.max(tick - by, first(sitting)), endOf(sitting) - 1)];
  const cells = sitting.cells.map((_, tick) =>
    tick >= from && tick < until ? taskAt(tick) : null,
  );
  return { ...sitting, cells };
}

/** Each gives the sittings that take the target's place, or false if it must be refused. */
const MOVES = {
  start: (_, { client, task, now }) => [fresh(client, true, now, TICKS, task)],
  switch: (sitting, { task, now }) => [painted(sitting, now, TICKS, task)],
  pause: (sitting, { now }) => [painted(sitting, now, TICKS, null)],
  stop: (sitting, { now }) => [stopped(sitting, now)],
  stopAt: (sitting, { until, now }) => until <= now && [stopped(sitting, until)],
  stopAndStart: (sitting, move) => [stopped(sitting, move.now), ...MOVES.start(null, move)],
  add: (_, { client, task, from, until, now }) =>
    until <= now && [fresh(client, false, from, until, task)],
  times: (sitting, { from, until, now }) =>
    (sitting.running ? from : until) <= now && [
      withTimes(sitting, from, sitting.running ? TICKS : until),
    ],
  addBreak: (sitting, { from, until, now }) =>
    first(sitting) < from &&
    from < until &&
    until < Math.min(endOf(sitting), now + 1) && [painted(sitting, from, until, null)],
  split: (sitting, { part, from, task, now }) =>
    part.from < from &&
    from < Math.min(part.until, now + 1) && [painted(sitting, from, part.until, task)],
  removeTask: (sitting, { part }) => [painted(sitting, part.from, part.until, null)],
  removeBreak: (sitting, { part }) => [
    painted(sitting, part.from, part.until, sitting.cells[part.from - 1]),
  ],
  part(sitting, { part, from, task, now, ...move }) {
    const isOpen = part.until === TICKS;
    const until = isOpen ? TICKS : move.until;
    if (from >= until || (isOpen ? from : until) > now) return false;
    if (from < part.earliest || until > part.latest) return false;
    const { cells } = sitting;
    const head = painted(sitting, part.from, from, cells[part.from - 1] ?? null);
    const tail = painted(head, until, part.until, cells[part.until] ?? null);
    const isFirst = part.from === first(sitting);
    const isLast = part.until === endOf(sitting);
    const both = painted(
      painted(tail, 0, isFirst ? from : 0, null),
      isLast ? until : TICKS,
      TICKS,
      null,
    );
    return [painted(both, from, until, cells[part.from] && task)];
  },
  client: (sitting, { client }) => [{ ...sitting, client }],
  rate: sitting => [sitting],
  note: (sitting, { text }) => [{ ...sitting, notes: [...sitting.notes, text].sort() }],
  removeNote: (sitting, { text }) => [
    { ...sitting, notes: sitting.notes.filter(note => note !== text) },
  ],
  delete: () => [],
};

/** The sittings after a move on the one at `index`, in order of time. Null if it is refused. */
export function play(sittings, index, move) {
  const replacements = MOVES[move.kind](sittings[index], move);
  if (!replacements || replacements.some(sitting => first(sitting) < 0)) return null;
  const next = [...sittings.filter((_, each) => each !== index), ...replacements].sort(
    (a, b) => first(a) - first(b),
  );
  return next.some((each, at) => at > 0 && first(each) < endOf(next[at - 1])) ? null : next;
}

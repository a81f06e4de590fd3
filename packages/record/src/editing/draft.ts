import { applyEdit, withClient, type Edit } from '@wagelight/core/editing/edit';
import { sittingByHand } from '@wagelight/core/editing/times';
import type { Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import type { Instant } from '@wagelight/core/time/instant';
import type { Task } from '@wagelight/core/work/client';
import type { ChosenTimes } from '@wagelight/core/work/clock';
import type { Sitting } from '@wagelight/core/work/sitting';
import type { Db } from '../sql/database';
import { readAsStopped } from '../work/clock';
import { requireSitting } from '../work/readSitting';
import { readTasks } from '../work/tasks';

/** A correction whose result is one sitting, which can be shown before it is saved. */
export type Proposal =
  | (Edit & { sittingId: Id })
  | { kind: 'stop'; chosen: ChosenTimes | null }
  | { kind: 'client'; sittingId: Id; clientId: Id }
  | { kind: 'add'; clientId: Id; taskName: string; start: Instant; end: Instant };

type TaskFinder = (task: Pick<Task, 'clientId' | 'name'>) => Promise<Id>;

async function carriedOver(
  db: Db,
  sitting: Sitting,
  clientId: Id,
  findTask: TaskFinder,
): Promise<Sitting> {
  if (clientId === sitting.clientId) return sitting;
  const counterparts = new Map<Id, Id>();
  for (const { id, name } of await readTasks(db, sitting.clientId)) {
    if (sitting.segments.some(segment => segment.taskId === id))
      counterparts.set(id, await findTask({ clientId, name }));
  }
  return withClient(sitting, clientId, counterparts);
}

/** The sitting as the proposal would leave it. */
export async function draftOf(
  db: Db,
  proposal: Proposal,
  findTask: TaskFinder,
  at: Occasion,
): Promise<Sitting> {
  if (proposal.kind === 'add') {
    const { clientId, taskName: name } = proposal;
    return sittingByHand(clientId, await findTask({ clientId, name }), proposal, at);
  }
  if (proposal.kind === 'stop') {
    const stopped = await readAsStopped(db, proposal.chosen, at);
    if (!stopped) throw new Refusal('The clock is not running.');
    return stopped;
  }

  const sitting = await requireSitting(db, proposal.sittingId);
  if (proposal.kind === 'client') return carriedOver(db, sitting, proposal.clientId, findTask);
  const name = 'taskName' in proposal ? proposal.taskName : undefined;
  const taskId = name === undefined ? null : await findTask({ clientId: sitting.clientId, name });
  return applyEdit(sitting, proposal, taskId, at);
}

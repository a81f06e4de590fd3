import { daysOfSitting, sittingTotals, type SittingTotals } from '@wagelight/core/editing/totals';
import { Refusal } from '@wagelight/core/refusal';
import { cleanName, isSameName } from '@wagelight/core/text';
import type { Occasion } from '@wagelight/core/time/entered';
import type { Sitting } from '@wagelight/core/work/sitting';
import type { Db } from '../sql/database';
import { clearOfSeconds, refuseClash } from '../work/clash';
import { requireClient } from '../work/readClients';
import { readWorkTotals } from '../work/readWork';
import { readTasks } from '../work/tasks';
import { draftOf, type Proposal } from './draft';

export type Outcome = { sitting: Sitting; totals: SittingTotals } | { problem: string };

/** What saving a proposal would give, or why it would be refused. Nothing is written. */
export async function readOutcome(db: Db, proposal: Proposal, at: Occasion): Promise<Outcome> {
  try {
    const draft = await draftOf(
      db,
      proposal,
      // A task that does not exist yet is told from the others by its name.
      async ({ clientId, name }) =>
        (await readTasks(db, clientId)).find(task => isSameName(task.name, cleanName(name)))?.id ??
        name,
      at,
    );
    const sitting = await clearOfSeconds(db, draft);
    await refuseClash(db, sitting, at);
    const client = await requireClient(db, sitting.clientId);
    const work = await readWorkTotals(db, daysOfSitting(sitting), client);
    return { sitting, totals: sittingTotals(work, sitting, at.now) };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.message };
    throw error;
  }
}

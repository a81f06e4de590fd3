import { scopeSchema, type ReportScope } from '@wagelight/core/paychecks/scope';
import type { WageSource } from '@wagelight/core/paychecks/wageReport';
import { checked } from '@wagelight/core/text';
import { monthRange } from '@wagelight/core/time/calendar';
import type { Db } from '../sql/database';
import { readWorkerName } from '../work/profile';
import { requireClient } from '../work/readClients';
import { readWorkTotals } from '../work/readWork';
import { readPaychecksCounted } from './readPaychecks';

export async function readWageSource(db: Db, wanted: ReportScope): Promise<WageSource> {
  const scope = checked(scopeSchema, wanted);
  const range = monthRange(scope.firstMonth, scope.lastMonth);
  const only = scope.clientId === null ? undefined : await requireClient(db, scope.clientId);
  const paychecks = await readPaychecksCounted(db, range);
  return {
    scope,
    workerName: await readWorkerName(db),
    work: await readWorkTotals(db, range, only),
    paychecks: only ? paychecks.filter(({ clientId }) => clientId === only.id) : paychecks,
  };
}

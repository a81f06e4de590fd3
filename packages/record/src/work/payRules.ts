import type { Client } from '@wagelight/core/work/client';
import type { Tx } from '../sql/database';
import { insertRows } from '../sql/insertRows';

type PayTerms = Pick<Client, 'id' | 'kind' | 'weekStartsOn' | 'payRules'>;

/** Replaces the client's kind, first day of the week and whole history of pay rules. */
export async function setPayTerms(
  tx: Tx,
  { id, kind, weekStartsOn, payRules }: PayTerms,
): Promise<void> {
  await tx.updateTable('clients').set({ kind, weekStartsOn }).where('id', '=', id).execute();
  await tx.deleteFrom('payRules').where('clientId', '=', id).execute();
  await insertRows(
    tx,
    'payRules',
    payRules.map(({ from, overtime, incrementMinutes }) => ({
      clientId: id,
      from,
      incrementMinutes,
      ...overtime,
    })),
  );
}

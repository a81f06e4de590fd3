import { newId, type Id } from '@wagelight/core/id';
import { formatAmount, formatPlainCents } from '@wagelight/core/money/format';
import { nextPayDates } from '@wagelight/core/paychecks/nextPaycheck';
import {
  paycheckSchema,
  type Paycheck,
  type PaycheckEntry,
} from '@wagelight/core/paychecks/paycheck';
import type { Day } from '@wagelight/core/time/calendar';
import { formatDate } from '@wagelight/core/time/format';
import { hasTwinPaycheck, savePaycheck } from '@wagelight/record/paychecks/paychecks';
import type { Payer } from '@wagelight/record/paychecks/readPayers';
import { useEffect, useState } from 'react';
import { useRecord } from '../../data/recordContext';
import { useRun } from '../../data/useRun';
import { useToday } from '../../store/liveClock';
import { confirm } from '../../store/questions';
import { showToast } from '../../store/toasts';
import { useSaveForm, type SaveForm } from '../../ui/form/useSaveForm';

function asEntry({ id, gross, net, ...rest }: Paycheck): PaycheckEntry {
  return { ...rest, gross: formatPlainCents(gross), net: formatPlainCents(net) };
}

/** With several clients none is chosen, so that pay is never filed under the wrong one unasked. */
function blankEntry(payers: readonly Payer[], today: Day): PaycheckEntry {
  const active = payers.filter(payer => !payer.archived);
  const only = active.length === 1 ? active[0] : undefined;
  return {
    clientId: only?.id ?? '',
    gross: '',
    net: '',
    ...(only?.next ?? nextPayDates([], today)),
  };
}

export function usePaycheckForm(
  paycheck: Paycheck | undefined,
  payers: readonly Payer[],
): { id: Id; form: SaveForm<PaycheckEntry, PaycheckEntry> } {
  const record = useRecord();
  const run = useRun();
  const today = useToday();
  const [id] = useState(() => paycheck?.id ?? newId());

  const isMeant = async (entry: PaycheckEntry): Promise<boolean> =>
    !(await record.read(hasTwinPaycheck, { id, ...entry })) ||
    confirm({
      title: 'Count this pay twice?',
      message: `You already logged ${formatAmount(entry.gross)} from this client on ${formatDate(entry.payDate)}.`,
      label: 'Keep both',
    });

  const form = useSaveForm({
    schema: paycheckSchema,
    initial: paycheck ? asEntry(paycheck) : blankEntry(payers, today),
    async save(entry) {
      if (!(await isMeant(entry))) return false;
      await run(savePaycheck, { id, ...entry });
      showToast({ tone: 'success', message: 'Paycheck saved.' });
      return true;
    },
  });

  // These two errors can also be put right in the field beside them.
  const { getFieldState, trigger } = form;
  const [gross, periodStart] = form.watch(['gross', 'periodStart']);
  useEffect(() => {
    for (const name of ['net', 'periodEnd'] as const)
      if (getFieldState(name).invalid) void trigger(name);
  }, [gross, periodStart, getFieldState, trigger]);

  return { id, form };
}

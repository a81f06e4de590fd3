import { PRESETS } from '@wagelight/content/amounts/presets';
import { thresholdIn, type PresetId } from '@wagelight/core/month/threshold';
import { Refusal } from '@wagelight/core/refusal';
import { checked } from '@wagelight/core/text';
import { monthOf, type Month } from '@wagelight/core/time/calendar';
import type { Moment } from '@wagelight/core/time/instant';
import { todayAt } from '@wagelight/core/time/zone';
import { firstMonthSchema, rulingSchema, type Ruling } from '@wagelight/core/trial/ruling';
import { readThreshold, readThresholdHistory } from '../month/readThreshold';
import { setThreshold } from '../month/writeThreshold';
import { toBit } from '../sql/bit';
import type { Tx } from '../sql/database';
import { readRulings } from './readLedger';

export async function setFirstMonth(tx: Tx, input: { firstMonth: Month }): Promise<void> {
  await tx
    .replaceInto('trial')
    .values({ id: 1, ...checked(firstMonthSchema, input) })
    .execute();
}

/** The user's rulings stay, in case the count is taken up again. */
export async function stopCounting(tx: Tx): Promise<void> {
  await tx.deleteFrom('trial').execute();
}

export async function setRuling(tx: Tx, input: Ruling, at: Moment): Promise<void> {
  const { month, counts, note } = checked(rulingSchema, input);
  if (month > monthOf(todayAt(at)))
    throw new Refusal('That month has not begun. Choose this month or an earlier one.', 'month');
  await tx
    .replaceInto('trialRulings')
    .values({ month, counts: toBit(counts), note })
    .execute();
}

/** Never replaces an earlier answer and its note. */
export async function addRuling(tx: Tx, input: Ruling, at: Moment): Promise<void> {
  if ((await readRulings(tx)).some(({ month }) => month === input.month))
    throw new Refusal(
      'You have already answered for that month. Open it in the list to change it.',
      'month',
    );
  await setRuling(tx, input, at);
}

export async function removeRuling(tx: Tx, month: Month): Promise<void> {
  await tx.deleteFrom('trialRulings').where('month', '=', month).execute();
}

/** Watches `preset` from a month on. An amount of the user's own from later keeps its past months. */
export async function leaveTrialAmount(
  tx: Tx,
  { from, preset }: { from: Month; preset: PresetId },
  at: Moment,
): Promise<void> {
  const history = await readThresholdHistory(tx);
  const { label, meaning } = PRESETS[preset];
  const setFrom = (month: Month): Promise<void> => {
    const alertAt80 = thresholdIn(history, month)?.alertAt80 ?? false;
    return setThreshold(tx, { from: month, preset, amount: '', label, meaning, alertAt80 });
  };

  await setFrom(from);
  for (const change of history.changes)
    if (change.from > from && change.setting?.preset === 'trial-work') await setFrom(change.from);
  const thisMonth = monthOf(todayAt(at));
  if (thisMonth > from && (await readThreshold(tx, thisMonth))?.preset !== preset)
    await setFrom(thisMonth);
}

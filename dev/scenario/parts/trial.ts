import { monthField } from '@wagelight/core/time/calendar';
import { setFirstMonth, setRuling } from '@wagelight/record/trial/writeTrial';
import { z } from 'zod';
import { definePart, enterEach } from '../part';

const ruling = z.strictObject({
  month: monthField,
  counts: z.boolean(),
  note: z.string().default(''),
});

const trialField = z.strictObject({ firstMonth: monthField, rulings: z.array(ruling).default([]) });

export const trialPart = definePart({ trial: trialField.nullish() }, async (tx, { trial }, at) => {
  if (!trial) return;
  await setFirstMonth(tx, trial);
  await enterEach('trial.rulings', trial.rulings, each => setRuling(tx, each, at));
});

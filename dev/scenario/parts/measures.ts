import { scheduleSchema } from '@wagelight/core/measures/schedule';
import { markDone } from '@wagelight/record/measures/completions';
import { setSchedule, switchReminder } from '@wagelight/record/measures/reminders';
import { chooseKeyword, writeOwnWords } from '@wagelight/record/measures/rules';
import { z } from 'zod';
import { instantField } from '../fields';
import { definePart, enterEach } from '../part';

const ruleSchema = z.strictObject({
  id: z.string(),
  words: z.string().default(''),
  keyword: z.string().optional(),
  schedule: scheduleSchema.optional(),
  /** When the reminder was switched on. Left out, it is off. */
  remindSince: instantField.optional(),
  /** Each tap on "I did this". */
  done: z.array(instantField).default([]),
});

export const measuresPart = definePart(
  { rules: z.array(ruleSchema).default([]) },
  (tx, { rules }, at) =>
    enterEach(
      'rules',
      rules,
      async ({ id: ruleId, words, keyword, schedule, remindSince, done }) => {
        const start = { ...at, now: remindSince ?? at.now };
        await writeOwnWords(tx, { ruleId, words });
        if (keyword !== undefined) await chooseKeyword(tx, { ruleId, keyword });
        if (schedule) await setSchedule(tx, { ruleId, schedule }, start);
        await switchReminder(tx, { ruleId, isOn: remindSince !== undefined }, start);
        for (const now of done) await markDone(tx, ruleId, { ...at, now });
      },
    ),
);

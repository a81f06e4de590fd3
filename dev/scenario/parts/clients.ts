import { numberField, rateField } from '@wagelight/core/money/typed';
import { ALL_TIME, dayField, type Weekday } from '@wagelight/core/time/calendar';
import { clientNameField, type Overtime } from '@wagelight/core/work/client';
import { addClient, archiveClient } from '@wagelight/record/work/clients';
import { setPayTerms } from '@wagelight/record/work/payRules';
import { setRate } from '@wagelight/record/work/rates';
import { z } from 'zod';
import { numberOrText } from '../fields';
import { definePart, enterEach } from '../part';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

const weekday = z
  .string()
  .toLowerCase()
  .pipe(z.enum(WEEKDAYS))
  .transform(name => (WEEKDAYS.indexOf(name) + 1) as Weekday);

const multiplier = numberField({
  dressing: /[x×]$/,
  example: 'a multiplier, such as 1.5',
  decimals: 4,
  most: 10,
  tooLarge: 'Enter at most 10.',
}).refine(value => Number(value) >= 1, 'Enter at least 1.');

const plainNumber = numberOrText(z.string().transform(Number));
const date = z.iso.date('Write a date like 2026-11-02.').pipe(dayField);
const toSeconds = (hours: number): number => Math.round(hours * 3600);

const overtime = z
  .strictObject({
    weeklyHours: plainNumber.pipe(z.number().min(0.01).max(168)).default(40),
    dailyHours: plainNumber.pipe(z.number().min(0.01).max(24)).nullable().default(null),
    multiplier: numberOrText(multiplier).default('1.5'),
  })
  .transform((terms): Overtime => ({
    weeklySeconds: toSeconds(terms.weeklyHours),
    dailySeconds: terms.dailyHours === null ? null : toSeconds(terms.dailyHours),
    multiplier: terms.multiplier,
  }));

const rates = z
  .array(z.strictObject({ from: date, hourly: numberOrText(rateField) }))
  .min(1, 'Give at least one rate.')
  .refine(
    list => new Set(list.map(rate => rate.from)).size === list.length,
    'Two rates begin on the same date.',
  );

const client = z
  .strictObject({
    name: clientNameField,
    rates,
    kind: z.enum(['employee', 'self-employed']).nullable().default(null),
    weekStartsOn: weekday.prefault('monday'),
    overtime: overtime.nullable().default(null),
    incrementMinutes: plainNumber
      .pipe(z.literal([6, 10, 15, 30]))
      .nullable()
      .default(null),
    archived: z.boolean().default(false),
  })
  .refine(
    terms => terms.overtime === null || terms.incrementMinutes === null,
    'A client has overtime or a billing increment, not both.',
  );

export type ScenarioClient = z.input<typeof client>;

export const clientsPart = definePart({ clients: z.array(client) }, (tx, { clients }, at) =>
  enterEach('clients', clients, async ({ name, rates, kind, weekStartsOn, archived, ...rule }) => {
    const first = rates.reduce((a, b) => (a.from < b.from ? a : b));
    const id = await addClient(tx, { name, hourly: first.hourly }, at);
    for (const rate of rates) if (rate !== first) await setRate(tx, { clientId: id, ...rate });

    const hasRule = rule.overtime !== null || rule.incrementMinutes !== null;
    const payRules = hasRule ? [{ from: ALL_TIME.from, ...rule }] : [];
    await setPayTerms(tx, { id, kind, weekStartsOn, payRules });
    if (archived) await archiveClient(tx, { id, archived });
  }),
);

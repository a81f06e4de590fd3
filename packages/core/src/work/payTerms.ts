import { z } from 'zod';
import { groupBy } from '../collections';
import { Exact } from '../money/money';
import { numberField } from '../money/typed';
import { ALL_TIME, dayField, weekOf, type Day, type Weekday } from '../time/calendar';
import type { Instant } from '../time/instant';
import type { Client, Overtime, PayRule } from './client';
import { priceWork, secondsOf, type Work } from './pricing';
import type { Stint } from './slices';

export const INCREMENTS = [6, 10, 15, 30] as const;

const SECONDS_PER_HOUR = 3600;
const USUAL_OVERTIME: Overtime = {
  weeklySeconds: 40 * SECONDS_PER_HOUR,
  dailySeconds: null,
  multiplier: '1.5',
};

function secondsField(example: number, most: number): z.ZodType<number, string> {
  return numberField({
    dressing: / ?(?:h|hrs?|hours?)$/g,
    example: `a number of hours, such as ${example}`,
    decimals: 2,
    most,
    tooLarge: `Enter at most ${most} hours.`,
  })
    .transform(hours => new Exact(hours).times(SECONDS_PER_HOUR).toNumber())
    .refine(seconds => seconds > 0, 'Enter more than 0 hours.');
}

const overtimeSchema = z
  .object({
    weeklyHours: secondsField(40, 168),
    dailyHours: z
      .string()
      .transform(typed => typed.trim() || null)
      .pipe(secondsField(8, 24).nullable()),
    multiplier: numberField({
      dressing: /^[x×] ?| ?(?:x|×|times)$/g,
      example: 'a number, such as 1.5',
      decimals: 3,
      most: 10,
      tooLarge: 'Enter at most 10, such as 1.5 for time and a half.',
    }).refine(
      multiplier => Number(multiplier) >= 1,
      'Enter 1 or more, such as 1.5 for time and a half.',
    ),
  })
  .transform(({ weeklyHours, dailyHours, multiplier }): Overtime => ({
    weeklySeconds: weeklyHours,
    dailySeconds: dailyHours,
    multiplier,
  }));

const appliesField = z.enum(['always', 'from-date']);

const typedTermsSchema = z.object({
  kind: z.enum(['employee', 'self-employed']).nullable(),
  weekStartsOn: z.custom<Weekday>(),
  hasOvertime: z.boolean(),
  weeklyHours: z.string(),
  dailyHours: z.string(),
  multiplier: z.string(),
  incrementMinutes: z.number().nullable(),
  /** When changed terms begin. */
  applies: appliesField,
  from: dayField,
  /** When the present terms began, which can be corrected while they are unchanged. */
  presentApplies: appliesField,
  presentFrom: dayField,
});

export type TypedTerms = z.input<typeof typedTermsSchema>;

type Terms = Omit<PayRule, 'from'>;

export function latestTerms(client: Client): Terms {
  const { overtime = null, incrementMinutes = null } = client.payRules.at(-1) ?? {};
  return { overtime, incrementMinutes };
}

/** The first day of the latest terms. */
export function termsBegan(client: Client): Day {
  return client.payRules.at(-1)?.from ?? ALL_TIME.from;
}

export function isSameTerms(a: Terms, b: Terms): boolean {
  return (
    a.incrementMinutes === b.incrementMinutes &&
    (['weeklySeconds', 'dailySeconds', 'multiplier'] as const).every(
      key => a.overtime?.[key] === b.overtime?.[key],
    )
  );
}

/** The form's first values. A first rule says how things have been; a later one is a change. */
export function typedTerms(client: Client, today: Day): TypedTerms {
  const { overtime, incrementMinutes } = latestTerms(client);
  const { weeklySeconds, dailySeconds, multiplier } = overtime ?? USUAL_OVERTIME;
  const began = termsBegan(client);
  const thisWeek = weekOf(today, client.weekStartsOn).from;
  return {
    kind: client.kind,
    weekStartsOn: client.weekStartsOn,
    hasOvertime: overtime !== null,
    weeklyHours: String(weeklySeconds / SECONDS_PER_HOUR),
    dailyHours: dailySeconds === null ? '' : String(dailySeconds / SECONDS_PER_HOUR),
    multiplier,
    incrementMinutes,
    applies: client.payRules.length === 0 ? 'always' : 'from-date',
    from: thisWeek,
    presentApplies: began === ALL_TIME.from ? 'always' : 'from-date',
    presentFrom: began === ALL_TIME.from ? thisWeek : began,
  };
}

/** Reads the form into the client as it would be. Its `payRules` stay the same array if unchanged. */
export function payTermsSchema(client: Client): z.ZodType<Client, TypedTerms> {
  return typedTermsSchema.transform((typed, context) => {
    const { kind, weekStartsOn } = typed;
    const overtime =
      kind === 'employee' && typed.hasOvertime ? overtimeSchema.safeParse(typed) : null;
    for (const { message, path } of overtime?.error?.issues ?? [])
      context.addIssue({ code: 'custom', message, path });

    const terms = {
      overtime: overtime?.data ?? null,
      incrementMinutes: kind === 'self-employed' ? typed.incrementMinutes : null,
    };
    const isChanged = !isSameTerms(terms, latestTerms(client));
    const [applies, day] = isChanged
      ? [typed.applies, typed.from]
      : [typed.presentApplies, typed.presentFrom];
    const from = applies === 'always' ? ALL_TIME.from : day;
    if (!isChanged && from === termsBegan(client)) return { ...client, kind, weekStartsOn };

    const earlier = isChanged ? client.payRules : client.payRules.slice(0, -1);
    const payRules = [...earlier.filter(rule => rule.from < from), { from, ...terms }];
    return { ...client, kind, weekStartsOn, payRules };
  });
}

/** A client that may owe overtime, has none set, and has a week of over 40 hours in this work. */
export function isOvertimeLikely(client: Client, work: Work<Stint>, now: Instant): boolean {
  if (client.kind === 'self-employed' || client.payRules.length > 0) return false;
  const priced = priceWork(work, now).filter(({ piece }) => piece.clientId === client.id);
  const weeks = groupBy(priced, ({ piece }) => weekOf(piece.day, client.weekStartsOn).from);
  return [...weeks.values()].some(week => secondsOf(week) > USUAL_OVERTIME.weeklySeconds);
}

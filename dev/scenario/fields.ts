import { toInstant } from '@wagelight/core/time/instant';
import { isKnownZone } from '@wagelight/core/time/zone';
import { z } from 'zod';

export const instantField = z
  .string()
  // As databases and `date` write a time: a space for the T, and no colon in the offset.
  .transform(text => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'Write a time with its offset, such as 2026-11-02T15:00:00Z.',
    }),
  )
  .transform(text => toInstant(Date.parse(text)));

export const zoneField = z.string().refine(isKnownZone, 'Name a zone, such as America/New_York.');

/** Lets a form's number field take `26` as well as `"26"`. */
export function numberOrText<Output>(field: z.ZodType<Output, string>): z.ZodType<Output> {
  return z
    .union([z.string(), z.number()], 'Write a number, such as "26".')
    .transform(String)
    .pipe(field);
}

import { z } from 'zod';
import { optionalNameField } from '../text';
import { monthField } from '../time/calendar';

export const firstMonthSchema = z.object({ firstMonth: monthField });

export const rulingSchema = z.object({
  month: monthField,
  counts: z.boolean(),
  note: optionalNameField(120),
});

/** The user's own word on a month, which outranks the estimate. */
export type Ruling = z.output<typeof rulingSchema>;

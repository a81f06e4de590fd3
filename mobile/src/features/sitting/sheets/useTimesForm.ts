import {
  pickedInstant,
  type Edge,
  type PickedTime,
  type PickedTimes,
  type TimesPlan,
} from '@wagelight/core/editing/picked';
import { Refusal } from '@wagelight/core/refusal';
import type { Instant, Moment } from '@wagelight/core/time/instant';
import { wallTimeOf } from '@wagelight/core/time/zone';
import type { Proposal } from '@wagelight/record/editing/draft';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useLiveClock } from '../../../store/liveClock';
import { useHourStyle } from '../../../store/preferences';
import { useSaveForm, type SaveForm } from '../../../ui/form/useSaveForm';
import { useCorrect } from '../useCorrect';

interface Entry extends PickedTimes {
  /** A task's name or a note's text, if the form has one. */
  text: string;
  /** For a note. */
  isPrivate: boolean;
}

interface TimesFormOptions {
  /** Called once, as the form opens. */
  plan: (at: Moment) => TimesPlan;
  text?: { initial: string; field: z.ZodType<string, string> };
  isPrivate?: boolean;
  propose: (times: Record<Edge, Instant>, text: string, isPrivate: boolean) => Proposal;
}

export interface TimesForm {
  form: SaveForm<Entry, Entry>;
  plan: TimesPlan;
  times: PickedTimes;
  /** What saving would do, or why the times cannot be read. */
  proposal: Proposal | Refusal;
}

/** A form with a start and an end, saved as one correction. */
export function useTimesForm(options: TimesFormOptions): TimesForm {
  const correct = useCorrect();
  const hourStyle = useHourStyle();
  const [plan] = useState(() => options.plan(useLiveClock.getState()));
  const { initial, field } = options.text ?? { initial: '', field: z.string() };

  const propose = (entry: Entry): Proposal =>
    options.propose(
      {
        start: pickedInstant(entry, 'start', plan, hourStyle),
        end: pickedInstant(entry, 'end', plan, hourStyle),
      },
      entry.text,
      entry.isPrivate,
    );

  const form = useSaveForm<Entry, Entry>({
    schema: z.object({
      start: z.custom<PickedTime>(),
      end: z.custom<PickedTime>(),
      text: field,
      isPrivate: z.boolean(),
    }),
    initial: {
      start: wallTimeOf(plan.shown.start, plan.zone),
      end: wallTimeOf(plan.shown.end, plan.zone),
      text: initial,
      isPrivate: options.isPrivate ?? false,
    },
    save: entry => correct(propose(entry)),
  });

  const [start, end, text, isPrivate] = useWatch({
    control: form.control,
    name: ['start', 'end', 'text', 'isPrivate'],
  });
  const times = { start, end };
  try {
    return { form, plan, times, proposal: propose({ ...times, text, isPrivate }) };
  } catch (error) {
    if (error instanceof Refusal) return { form, plan, times, proposal: error };
    throw error;
  }
}

import type { Id } from '@wagelight/core/id';
import type { Completion, Verdict } from '@wagelight/core/measures/completions';
import type { Schedule } from '@wagelight/core/measures/schedule';
import type { Day, Weekday } from '@wagelight/core/time/calendar';
import type { Span } from '@wagelight/core/time/instant';
import type { TimeOfDay } from '@wagelight/core/time/zone';
import type { Bit } from '../sql/bit';

/** A reminder's settings for a stretch of time. Only a turn inside one that is on comes due. */
export interface ReminderRow extends Span, TimeOfDay {
  id: Id;
  ruleId: string;
  isOn: Bit;
  repeat: Schedule['repeat'];
  weekday: Weekday | null;
  dayOfMonth: number | null;
}

export interface MeasuresTables {
  rules: {
    id: string;
    /** The bundled sentence as the user last knew it. */
    knownSentence: string;
    words: string;
    keyword: string | null;
    /** The day that the reminder was last switched on or started over. */
    countsFrom: Day | null;
  };
  reminders: ReminderRow;
  reminderDates: { reminderId: Id; monthAndDay: string };
  completions: Completion & {
    id: Id;
    ruleId: string;
    offsetMinutes: number;
    /** Derived, and worked out again whenever an earlier completion comes or goes. */
    verdict: Verdict;
    /** From before a fresh start, so it adds nothing to the level. */
    isSetAside: Bit;
  };
}

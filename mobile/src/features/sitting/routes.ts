import type { Part } from '@wagelight/core/editing/parts';
import type { Id } from '@wagelight/core/id';
import type { DecimalText } from '@wagelight/core/money/money';
import type { Day } from '@wagelight/core/time/calendar';
import type { Sitting } from '@wagelight/core/work/sitting';

export type SittingRoutes = {
  Sitting: { sittingId: Id };
  AddTime: { clientId: Id; day: Day };
  SittingTimes: { sitting: Sitting };
  SittingTask: { sitting: Sitting; part: Part; taskName: string };
  SplitTask: { sitting: Sitting; part: Part; taskName: string };
  /** Without a part, it adds a break. */
  SittingBreak: { sitting: Sitting; part?: Part };
  /** An id that the sitting lacks adds a note. */
  SittingNote: { sitting: Sitting; noteId: Id };
  SittingClient: { sitting: Sitting };
  SittingRate: { sitting: Sitting; usualRate: DecimalText };
};

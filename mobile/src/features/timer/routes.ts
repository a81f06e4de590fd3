import type { Id } from '@wagelight/core/id';
import type { Zone } from '@wagelight/core/time/instant';
import type { Sitting } from '@wagelight/core/work/sitting';
import type { NoteInput } from '@wagelight/record/work/notes';

export type TimerRoutes = {
  TimerClient: { chosenId: Id };
  Note: { note: NoteInput; zone: Zone };
  StopAt: { sitting: Sitting };
};

import type { Id } from '@wagelight/core/id';
import type { Day } from '@wagelight/core/time/calendar';

export type SittingRoutes = {
  Sitting: { sittingId: Id };
  AddTime: { clientId: Id; day: Day };
};

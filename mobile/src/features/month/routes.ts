import type { Outgoing, OutgoingKind } from '@wagelight/core/month/outgoings';
import type { PresetId } from '@wagelight/core/month/threshold';
import type { Month } from '@wagelight/core/time/calendar';

export type MonthRoutes = {
  Threshold: { month: Month };
  PresetAmount: { preset: PresetId; year: number };
  Outgoings: { kind: OutgoingKind; month: Month };
  /** Without `outgoing`, it adds one. */
  EditOutgoing: { kind: OutgoingKind; month: Month; outgoing?: Outgoing };
};

import type { Id } from '@wagelight/core/id';
import type { DecimalText } from '@wagelight/core/money/money';
import type { Day, Weekday } from '@wagelight/core/time/calendar';
import type { Instant, Span, Zone } from '@wagelight/core/time/instant';
import type { ClientKind } from '@wagelight/core/work/client';
import type { Stint } from '@wagelight/core/work/slices';
import type { Bit } from '../sql/bit';

interface Zoned {
  zone: Zone;
  /** Stands in for the zone on a phone that does not know it. */
  offsetMinutes: number;
}

export interface WorkTables {
  profile: { id: 1; workerName: string };
  clients: {
    id: Id;
    name: string;
    archived: Bit;
    kind: ClientKind | null;
    weekStartsOn: Weekday;
    createdAt: Instant;
  };
  rates: { clientId: Id; from: Day; hourly: DecimalText };
  payRules: {
    clientId: Id;
    from: Day;
    weeklySeconds: number | null;
    dailySeconds: number | null;
    multiplier: DecimalText | null;
    incrementMinutes: number | null;
  };
  tasks: { id: Id; clientId: Id; name: string; archived: Bit };
  sittings: Span & Zoned & { id: Id; clientId: Id; ownRate: DecimalText | null; byHand: Bit };
  segments: Span & { id: Id; sittingId: Id; taskId: Id };
  notes: Span & { id: Id; sittingId: Id; segmentId: Id; day: Day; text: string; isPrivate: Bit };
  slices: Stint & Zoned;
}

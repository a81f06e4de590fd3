import type { Id } from '@wagelight/core/id';
import type { Client, Rate } from '@wagelight/core/work/client';

export type PayRulesRoutes = {
  /** `withOvertime` opens the form with overtime switched on, ready to save. */
  PayRules: { client: Client; withOvertime?: boolean };
  RateHistory: { clientId: Id };
  /** A null rate adds one. */
  Rate: { client: Client; rate: Rate | null };
};

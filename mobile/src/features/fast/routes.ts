import type { Fast } from '@wagelight/core/fasting/fast';
import type { JournalEntry } from '@wagelight/core/fasting/journal';
import type { CoachProvider } from '@wagelight/core/fasting/provider';

export type FastRoutes = {
  FastGoal: { goalHours: number };
  EditFast: { fast: Fast; isLatest: boolean };
  PastFasts: undefined;
  FastCaution: undefined;
  Journal: undefined;
  NewEntry: undefined;
  EditEntry: { entry: JournalEntry };
  Coach: undefined;
  CoachSharing: undefined;
  CoachKey: { provider: CoachProvider | null };
  CoachModel: { provider: CoachProvider; model: string };
};

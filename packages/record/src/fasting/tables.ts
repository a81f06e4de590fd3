import type { Fast } from '@wagelight/core/fasting/fast';
import type { JournalEntry, Writing } from '@wagelight/core/fasting/journal';
import type { Id } from '@wagelight/core/id';
import type { CoachTables } from '../coach/tables';
import type { Bit } from '../sql/bit';

export interface FastingTables extends CoachTables {
  fasts: Fast & { offsetMinutes: number };
  fastSettings: { id: 1; alertAtGoal: Bit };
  journalEntries: Omit<JournalEntry, 'fastStart'> & { fastId: Id | null; offsetMinutes: number };
  journalDraft: Writing & { id: 1 };
}

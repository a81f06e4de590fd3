export type TrialTables = Record<never, never>;

export type FastingTables = Record<never, never>;

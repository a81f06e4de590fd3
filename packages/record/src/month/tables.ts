export type MonthTables = Record<never, never>;

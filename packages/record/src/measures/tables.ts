export type MeasuresTables = Record<never, never>;

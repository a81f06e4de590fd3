export type PaychecksTables = Record<never, never>;

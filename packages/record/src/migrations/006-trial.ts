import { isMonth } from './checks';

const isKnownMonth = (column: string): string =>
  `${isMonth(column)} AND ${column} BETWEEN '1970-01' AND '2099-12'`;

export const trialMigration: readonly string[] = [
  `CREATE TABLE trial (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    firstMonth TEXT NOT NULL CHECK (${isKnownMonth('firstMonth')})
  ) STRICT`,

  `CREATE TABLE trialRulings (
    month TEXT PRIMARY KEY CHECK (${isKnownMonth('month')}),
    counts INTEGER NOT NULL CHECK (counts IN (0, 1)),
    note TEXT NOT NULL CHECK (length(note) <= 120)
  ) STRICT, WITHOUT ROWID`,
];

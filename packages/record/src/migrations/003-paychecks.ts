/** Dollars with at most two decimals. */
const amount = (column: string): string =>
  `${column} TEXT NOT NULL CHECK (${column} GLOB '[0-9]*' AND ${column} NOT GLOB '*[^0-9.]*'
    AND ${column} NOT GLOB '*.*.*' AND ${column} NOT GLOB '*.???*' AND length(${column}) <= 14)`;

export const paychecksMigration: readonly string[] = [
  `CREATE TABLE paychecks (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    payDate TEXT NOT NULL CHECK (payDate IS date(payDate)),
    ${amount('gross')},
    ${amount('net')},
    periodStart TEXT NOT NULL CHECK (periodStart IS date(periodStart)),
    periodEnd TEXT NOT NULL CHECK (periodEnd IS date(periodEnd)),
    CHECK (CAST(net AS REAL) <= CAST(gross AS REAL)),
    CHECK (julianday(periodEnd) - julianday(periodStart) BETWEEN 0 AND 365)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX paychecksByPayDate ON paychecks (payDate)`,
  `CREATE INDEX paychecksByPeriod ON paychecks (periodEnd, periodStart)`,
  `CREATE INDEX paychecksByClient ON paychecks (clientId, payDate)`,
];

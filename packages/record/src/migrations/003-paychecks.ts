import { isDollars, isMonth } from './checks';

const amount = (column: string): string =>
  `${column} TEXT NOT NULL CHECK (${isDollars(column)} AND length(${column}) <= 14)`;

const month = (column: string): string => `${column} TEXT NOT NULL CHECK (${isMonth(column)})`;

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

  // `clientId` has no foreign key: proof of a report outlives its client.
  `CREATE TABLE reports (
    id TEXT NOT NULL PRIMARY KEY,
    ${month('firstMonth')},
    ${month('lastMonth')},
    clientId TEXT,
    clientName TEXT CHECK (length(clientName) BETWEEN 1 AND 60),
    reportedOn TEXT NOT NULL CHECK (reportedOn IS date(reportedOn)),
    method TEXT NOT NULL
      CHECK (method IN ('online', 'app', 'phone', 'mail', 'fax', 'email', 'in-person')),
    recipient TEXT NOT NULL CHECK (length(recipient) BETWEEN 1 AND 120),
    receipt TEXT NOT NULL CHECK (length(receipt) <= 60),
    copy TEXT NOT NULL,
    CHECK (firstMonth <= lastMonth),
    CHECK ((clientId IS NULL) = (clientName IS NULL))
  ) STRICT`,
  `CREATE INDEX reportsByDate ON reports (reportedOn, id)`,

  `CREATE TABLE reportedMonths (
    reportId TEXT NOT NULL REFERENCES reports ON DELETE CASCADE,
    ${month('month')},
    ${amount('worked')},
    ${amount('paid')},
    ${amount('byPeriod')},
    lines TEXT NOT NULL,
    PRIMARY KEY (reportId, month)
  ) STRICT`,
  `CREATE INDEX reportedMonthsByMonth ON reportedMonths (month)`,
];

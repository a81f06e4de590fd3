import { isDecimal, isDollars, isMonth } from './checks';

const FROM_MONTH = `"from" TEXT NOT NULL CHECK (${isMonth('"from"')})`;
const IS_PRESET = `preset IN ('trial-work', 'sga', 'sga-blind')`;
const IS_AMOUNT = `${isDollars('amount')} AND CAST(amount AS REAL) <= 10000000`;
const IS_POSITIVE_AMOUNT = `${IS_AMOUNT} AND CAST(amount AS REAL) > 0`;

// A dated row holds from its month until the next one. A row with no figure ends the one before.
export const monthMigration: readonly string[] = [
  `CREATE TABLE thresholds (
    ${FROM_MONTH} PRIMARY KEY,
    label TEXT NOT NULL CHECK (length(label) <= 60),
    preset TEXT CHECK (${IS_PRESET}),
    amount TEXT CHECK (${IS_POSITIVE_AMOUNT}),
    meaning TEXT NOT NULL CHECK (length(meaning) <= 300),
    alertAt80 INTEGER NOT NULL CHECK (alertAt80 IN (0, 1)),
    CHECK (preset IS NULL OR amount IS NULL),
    CHECK ((label = '') = (preset IS NULL AND amount IS NULL))
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE presetAmounts (
    preset TEXT NOT NULL CHECK (${IS_PRESET}),
    year INTEGER NOT NULL CHECK (year BETWEEN 1970 AND 2099),
    amount TEXT NOT NULL CHECK (${IS_POSITIVE_AMOUNT}),
    PRIMARY KEY (preset, year)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE deductions (
    id TEXT NOT NULL,
    ${FROM_MONTH},
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
    percent TEXT CHECK (${isDecimal('percent')} AND CAST(percent AS REAL) <= 100),
    PRIMARY KEY (id, "from")
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE monthlyCosts (
    id TEXT NOT NULL,
    ${FROM_MONTH},
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
    amount TEXT CHECK (${IS_AMOUNT}),
    PRIMARY KEY (id, "from")
  ) STRICT, WITHOUT ROWID`,
];

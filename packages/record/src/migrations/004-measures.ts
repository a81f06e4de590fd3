export const measuresMigration: readonly string[] = [
  // The rules themselves are bundled. A row appears when the user first does something with one.
  `CREATE TABLE rules (
    id TEXT PRIMARY KEY CHECK (length(id) BETWEEN 1 AND 60),
    knownSentence TEXT NOT NULL,
    words TEXT NOT NULL CHECK (length(words) <= 1000),
    keyword TEXT CHECK (length(keyword) BETWEEN 1 AND 1000),
    countsFrom TEXT CHECK (countsFrom IS date(countsFrom))
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    ruleId TEXT NOT NULL REFERENCES rules ON DELETE CASCADE,
    start INTEGER NOT NULL CHECK (start % 1000 = 0),
    "end" INTEGER CHECK ("end" % 1000 = 0 AND "end" >= start),
    isOn INTEGER NOT NULL CHECK (isOn IN (0, 1)),
    repeat TEXT NOT NULL CHECK (repeat IN ('daily', 'weekly', 'monthly', 'dates')),
    weekday INTEGER CHECK (weekday BETWEEN 1 AND 7),
    dayOfMonth INTEGER CHECK (dayOfMonth BETWEEN 1 AND 31),
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    minute INTEGER NOT NULL CHECK (minute BETWEEN 0 AND 59),
    CHECK ((repeat = 'weekly') = (weekday IS NOT NULL)),
    CHECK ((repeat = 'monthly') = (dayOfMonth IS NOT NULL))
  ) STRICT, WITHOUT ROWID`,
  `CREATE UNIQUE INDEX onePresentReminder ON reminders (ruleId) WHERE "end" IS NULL`,
  `CREATE INDEX remindersByRule ON reminders (ruleId, "end")`,

  `CREATE TABLE reminderDates (
    reminderId TEXT NOT NULL REFERENCES reminders ON DELETE CASCADE,
    monthAndDay TEXT NOT NULL CHECK ('2000-' || monthAndDay IS date('2000-' || monthAndDay)),
    PRIMARY KEY (reminderId, monthAndDay)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE completions (
    id TEXT PRIMARY KEY,
    ruleId TEXT NOT NULL REFERENCES rules ON DELETE CASCADE,
    how TEXT NOT NULL CHECK (how IN ('tapped', 'seen')),
    day TEXT NOT NULL CHECK (day IS date(day)),
    at INTEGER NOT NULL CHECK (at % 1000 = 0),
    zone TEXT NOT NULL,
    offsetMinutes INTEGER NOT NULL CHECK (abs(offsetMinutes) <= 960),
    verdict TEXT NOT NULL CHECK (verdict IN ('unprompted', 'prompted', 'duplicate')),
    isSetAside INTEGER NOT NULL CHECK (isSetAside IN (0, 1))
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX completionsByDay ON completions (ruleId, day, at)`,
  `CREATE INDEX completionsByVerdict ON completions (ruleId, isSetAside, verdict)`,
  `CREATE UNIQUE INDEX oneSightingADay ON completions (ruleId, day) WHERE how = 'seen'`,
];

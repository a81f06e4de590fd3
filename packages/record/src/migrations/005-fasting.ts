export const fastingMigration: readonly string[] = [
  `CREATE TABLE fasts (
    id TEXT PRIMARY KEY,
    goalHours INTEGER NOT NULL CHECK (goalHours BETWEEN 1 AND 168),
    zone TEXT NOT NULL,
    offsetMinutes INTEGER NOT NULL CHECK (abs(offsetMinutes) <= 960),
    start INTEGER NOT NULL CHECK (start % 1000 = 0),
    "end" INTEGER CHECK ("end" % 1000 = 0 AND "end" >= start)
  ) STRICT, WITHOUT ROWID`,
  `CREATE UNIQUE INDEX oneOpenFast ON fasts ("end" IS NULL) WHERE "end" IS NULL`,
  `CREATE UNIQUE INDEX fastsByStart ON fasts (start)`,

  `CREATE TABLE fastSettings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    alertAtGoal INTEGER NOT NULL CHECK (alertAtGoal IN (0, 1))
  ) STRICT`,

  `CREATE TABLE journalEntries (
    id TEXT NOT NULL PRIMARY KEY,
    fastId TEXT REFERENCES fasts ON DELETE SET NULL,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 10000),
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    createdAt INTEGER NOT NULL CHECK (createdAt % 1000 = 0),
    zone TEXT NOT NULL,
    offsetMinutes INTEGER NOT NULL CHECK (abs(offsetMinutes) <= 960)
  ) STRICT`,
  `CREATE INDEX journalByTime ON journalEntries (createdAt, id)`,
  `CREATE INDEX journalByFast ON journalEntries (fastId)`,

  `CREATE TABLE journalDraft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    text TEXT NOT NULL CHECK (length(text) <= 10000),
    mood INTEGER CHECK (mood BETWEEN 1 AND 5)
  ) STRICT`,

  // Tables whose names begin with "coach" stay on this phone: a snapshot leaves them out.
  `CREATE TABLE coachSettings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    provider TEXT NOT NULL CHECK (provider IN ('anthropic', 'openai')),
    model TEXT CHECK (length(model) BETWEEN 1 AND 200),
    consentGivenAt INTEGER,
    includeJournal INTEGER NOT NULL CHECK (includeJournal IN (0, 1)),
    includeChat INTEGER NOT NULL CHECK (includeChat IN (0, 1)),
    chatId TEXT NOT NULL,
    CHECK (consentGivenAt IS NOT NULL OR includeJournal + includeChat = 0)
  ) STRICT`,

  `CREATE TABLE coachMessages (
    place INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    chatId TEXT NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL,
    cutShort INTEGER NOT NULL CHECK (cutShort IN (0, 1)),
    createdAt INTEGER NOT NULL,
    CHECK ((role = 'user') = (place % 2 = 0))
  ) STRICT`,
  `CREATE INDEX coachMessagesByChat ON coachMessages (chatId)`,

  `CREATE TABLE coachUnanswered (
    questionId TEXT PRIMARY KEY REFERENCES coachMessages (id) ON DELETE CASCADE,
    isQueued INTEGER NOT NULL CHECK (isQueued IN (0, 1)),
    attemptId TEXT UNIQUE,
    failure TEXT,
    retryAfterSeconds REAL,
    suggestedModel TEXT
  ) STRICT, WITHOUT ROWID`,
];

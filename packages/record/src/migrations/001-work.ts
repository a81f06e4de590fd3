export const workMigration: readonly string[] = [
  `CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    workerName TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE clients (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    kind TEXT CHECK (kind IN ('employee', 'self-employed')),
    weekStartsOn INTEGER NOT NULL CHECK (weekStartsOn BETWEEN 1 AND 7),
    createdAt INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE rates (
    clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    "from" TEXT NOT NULL CHECK ("from" IS date("from")),
    hourly TEXT NOT NULL,
    PRIMARY KEY (clientId, "from")
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE payRules (
    clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    "from" TEXT NOT NULL CHECK ("from" IS date("from")),
    weeklySeconds INTEGER CHECK (weeklySeconds > 0),
    dailySeconds INTEGER CHECK (dailySeconds > 0),
    multiplier TEXT,
    incrementMinutes INTEGER CHECK (incrementMinutes > 0),
    PRIMARY KEY (clientId, "from"),
    CHECK ((weeklySeconds IS NULL) = (multiplier IS NULL)),
    CHECK (weeklySeconds IS NOT NULL OR dailySeconds IS NULL),
    CHECK (weeklySeconds IS NULL OR incrementMinutes IS NULL)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE tasks (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1))
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX tasksByClient ON tasks (clientId)`,

  `CREATE TABLE sittings (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    zone TEXT NOT NULL,
    offsetMinutes INTEGER NOT NULL CHECK (abs(offsetMinutes) <= 960),
    start INTEGER NOT NULL CHECK (start % 1000 = 0),
    "end" INTEGER CHECK ("end" % 1000 = 0 AND "end" >= start),
    ownRate TEXT,
    byHand INTEGER NOT NULL CHECK (byHand IN (0, 1))
  ) STRICT, WITHOUT ROWID`,
  `CREATE UNIQUE INDEX oneRunningSitting ON sittings ("end" IS NULL) WHERE "end" IS NULL`,
  `CREATE INDEX sittingsByStart ON sittings (start)`,
  `CREATE INDEX sittingsByClient ON sittings (clientId, start)`,

  `CREATE TABLE segments (
    id TEXT PRIMARY KEY,
    sittingId TEXT NOT NULL REFERENCES sittings ON DELETE CASCADE,
    taskId TEXT NOT NULL REFERENCES tasks,
    start INTEGER NOT NULL CHECK (start % 1000 = 0),
    "end" INTEGER CHECK ("end" % 1000 = 0 AND "end" >= start),
    UNIQUE (sittingId, id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE UNIQUE INDEX oneOpenSegment ON segments ("end" IS NULL) WHERE "end" IS NULL`,
  `CREATE INDEX segmentsByTask ON segments (taskId)`,
  `CREATE TRIGGER segmentsKeepToTheirClient BEFORE INSERT ON segments
    WHEN (SELECT clientId FROM tasks WHERE id = new.taskId)
      <> (SELECT clientId FROM sittings WHERE id = new.sittingId)
    BEGIN SELECT raise(ABORT, 'The task belongs to another client'); END`,

  `CREATE TABLE notes (
    id TEXT NOT NULL PRIMARY KEY,
    sittingId TEXT NOT NULL,
    segmentId TEXT NOT NULL,
    day TEXT NOT NULL CHECK (day IS date(day)),
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 2000),
    start INTEGER NOT NULL CHECK (start % 1000 = 0),
    "end" INTEGER CHECK ("end" % 1000 = 0 AND "end" >= start),
    isPrivate INTEGER NOT NULL CHECK (isPrivate IN (0, 1)),
    FOREIGN KEY (sittingId, segmentId) REFERENCES segments (sittingId, id) ON DELETE CASCADE
  ) STRICT`,
  `CREATE INDEX notesBySegment ON notes (sittingId, segmentId)`,
  `CREATE INDEX notesByDay ON notes (day)`,

  // Derived from the three tables above, so that a range of days is one scan with no join.
  `CREATE TABLE slices (
    day TEXT NOT NULL,
    start INTEGER NOT NULL,
    seconds INTEGER NOT NULL CHECK (seconds > 0),
    sittingId TEXT NOT NULL REFERENCES sittings ON DELETE CASCADE,
    clientId TEXT NOT NULL,
    taskId TEXT NOT NULL,
    beganOn TEXT NOT NULL,
    ownRate TEXT,
    zone TEXT NOT NULL,
    offsetMinutes INTEGER NOT NULL,
    PRIMARY KEY (day, sittingId, start)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX slicesBySitting ON slices (sittingId)`,
];

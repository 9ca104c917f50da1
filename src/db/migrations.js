/*
 * Migration N is at index N - 1, and PRAGMA user_version holds the last one applied.
 * A released migration never changes: append a new one.
 *
 * Synced tables have no foreign keys, because a pull can deliver a child before its parent, and
 * their content columns are nullable, because a tombstone has no content.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE weeks (
    id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL, deletedAt INTEGER, purgedAt INTEGER,
    isDirty INTEGER NOT NULL, syncedCopy TEXT, syncError TEXT,
    sequenceNumber INTEGER, startDate TEXT, endDate TEXT, nextStartDate TEXT, closedAt INTEGER,
    snapshot TEXT
  );
  CREATE INDEX weeksBySequence ON weeks (sequenceNumber, startDate);
  CREATE INDEX dirtyWeeks ON weeks (syncError) WHERE isDirty;

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL, deletedAt INTEGER, purgedAt INTEGER,
    isDirty INTEGER NOT NULL, syncedCopy TEXT, syncError TEXT,
    title TEXT, zone INTEGER, isDone INTEGER, doneAt INTEGER, isWin INTEGER, deadline TEXT,
    note TEXT, delegatedTo TEXT, unsorted INTEGER, deferredUntil TEXT, recurrenceRule TEXT,
    sourceCaptureId TEXT, sourceFingerprint TEXT, sourceIsUrgent INTEGER, sourceDeadlineText TEXT,
    createdAt INTEGER,
    searchText TEXT, archivedWeekId TEXT, rolloverCount INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX tasksByArchivedWeek ON tasks (archivedWeekId) WHERE purgedAt IS NULL;
  CREATE INDEX deletedTasks ON tasks (deletedAt) WHERE deletedAt IS NOT NULL AND purgedAt IS NULL;
  CREATE INDEX dirtyTasks ON tasks (syncError) WHERE isDirty;

  CREATE TABLE steps (
    id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL, deletedAt INTEGER, purgedAt INTEGER,
    isDirty INTEGER NOT NULL, syncedCopy TEXT, syncError TEXT,
    taskId TEXT, "order" INTEGER, text TEXT, minutes INTEGER, isDone INTEGER, origin TEXT,
    searchText TEXT
  );
  CREATE INDEX stepsByTask ON steps (taskId);
  CREATE INDEX deletedSteps ON steps (deletedAt) WHERE deletedAt IS NOT NULL AND purgedAt IS NULL;
  CREATE INDEX dirtySteps ON steps (syncError) WHERE isDirty;

  CREATE TABLE tags (
    id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL, deletedAt INTEGER, purgedAt INTEGER,
    isDirty INTEGER NOT NULL, syncedCopy TEXT, syncError TEXT,
    name TEXT, color TEXT, kind TEXT, aliases TEXT, retiredAt INTEGER
  );

  CREATE TABLE taskTags (
    id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL, deletedAt INTEGER, purgedAt INTEGER,
    isDirty INTEGER NOT NULL, syncedCopy TEXT, syncError TEXT,
    taskId TEXT, tagId TEXT
  );
  CREATE INDEX taskTagsByTask ON taskTags (taskId);
  CREATE INDEX taskTagsByTag ON taskTags (tagId);
  CREATE INDEX dirtyTaskTags ON taskTags (syncError) WHERE isDirty;

  CREATE TABLE usages (
    id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL, deletedAt INTEGER, purgedAt INTEGER,
    isDirty INTEGER NOT NULL, syncedCopy TEXT, syncError TEXT,
    feature TEXT, usedAt INTEGER
  );
  CREATE INDEX usagesByTime ON usages (usedAt);
  CREATE INDEX dirtyUsages ON usages (syncError) WHERE isDirty;

  CREATE TABLE weekEntries (
    taskId TEXT NOT NULL, weekId TEXT NOT NULL, sequenceNumber INTEGER NOT NULL,
    isDone INTEGER NOT NULL,
    PRIMARY KEY (taskId, weekId)
  ) WITHOUT ROWID;

  CREATE TABLE weekSummaries (
    sequenceNumber INTEGER NOT NULL, startDate TEXT NOT NULL, endDate TEXT NOT NULL,
    nextStartDate TEXT NOT NULL, closedAt INTEGER NOT NULL, weekId TEXT NOT NULL,
    doneCount INTEGER NOT NULL, statistics TEXT NOT NULL,
    PRIMARY KEY (sequenceNumber, startDate)
  );
  CREATE INDEX weekSummariesByDate ON weekSummaries (startDate, sequenceNumber, doneCount);
  CREATE INDEX weekSummariesByClosedAt ON weekSummaries (closedAt, nextStartDate);

  CREATE TABLE captures (
    id TEXT PRIMARY KEY, kind TEXT NOT NULL, rawText TEXT NOT NULL, photoIds TEXT NOT NULL,
    status TEXT NOT NULL, error TEXT, review TEXT, createdAt INTEGER NOT NULL
  );

  CREATE TABLE keyValues (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
  `
  CREATE TABLE textDrafts (
    taskId TEXT NOT NULL, field TEXT NOT NULL, text TEXT NOT NULL,
    PRIMARY KEY (taskId, field)
  );
  `,
];

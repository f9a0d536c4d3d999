const RANDOM_UUID = `lower(printf('%s-%s-%s-%s-%s',
  hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))`;

// `owner_id` is a user id, or "guest". `data` is JSON; in the queue, NULL is a removal.
export const CREATE_RECORDS = `
  CREATE TABLE records (
    owner_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL,
    started_at TEXT AS (data ->> 'startedAt') STORED,
    duration_sec INTEGER AS (data ->> 'durationSec') STORED,
    score_id TEXT AS (data ->> 'scoreId') STORED,
    PRIMARY KEY (owner_id, type, id)
  );
  CREATE INDEX sessions_by_time ON records (owner_id, started_at, duration_sec)
    WHERE type = 'practiceSession';
  CREATE INDEX sessions_by_score ON records (owner_id, score_id, started_at, duration_sec)
    WHERE type = 'practiceSession';
  CREATE INDEX sessions_by_id ON records (id) WHERE type = 'practiceSession';

  CREATE TABLE sync_queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    write_id TEXT NOT NULL DEFAULT (${RANDOM_UUID}),
    owner_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT,
    rejection TEXT
  );
  CREATE INDEX sync_queue_by_record ON sync_queue (owner_id, type, id);

  -- One row for each user who has signed in here, with the last revision pulled.
  CREATE TABLE accounts (owner_id TEXT PRIMARY KEY, revision INTEGER NOT NULL DEFAULT 0);

  -- Presets attached at sign-in that have yet to be compared with the account's own.
  CREATE TABLE attached_presets (owner_id TEXT NOT NULL, id TEXT NOT NULL)`;

-- Up Migration
-- Writers lock this row, so a user's revisions commit in ascending order.
CREATE TABLE sync_revisions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  revision integer NOT NULL DEFAULT 0
);

CREATE TABLE sync_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  id text NOT NULL,
  -- NULL is a tombstone. Not jsonb, which rejects some strings that JSON allows.
  data json,
  revision integer NOT NULL,
  PRIMARY KEY (user_id, type, id)
);
CREATE INDEX ON sync_records (user_id, revision);

-- A replayed write is recognised here, so it cannot overwrite a later one.
CREATE TABLE sync_applied_writes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  write_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, write_id)
);
CREATE INDEX ON sync_applied_writes (expires_at);

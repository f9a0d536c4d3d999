-- Up Migration
-- Unlogged: an increment waits for no disk write, and a database crash only resets the counters.
CREATE UNLOGGED TABLE rate_limit_counters (
  key_hash bytea PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

export const CREATE_SCORES = `
  CREATE TABLE score_summaries (
    score_id TEXT PRIMARY KEY,
    summary TEXT NOT NULL
  );
  CREATE TABLE cached_scores (
    score_id TEXT PRIMARY KEY,
    detail TEXT NOT NULL,
    local_paths TEXT NOT NULL,
    cover_path TEXT NOT NULL,
    byte_size INTEGER NOT NULL,
    score_updated_at TEXT NOT NULL,
    downloaded_at TEXT NOT NULL
  )`;

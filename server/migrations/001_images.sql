-- Up Migration
CREATE TABLE images (
  file_name text PRIMARY KEY,
  data bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Images are compressed already.
ALTER TABLE images ALTER COLUMN data SET STORAGE EXTERNAL;

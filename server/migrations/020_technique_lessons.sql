-- Up Migration
CREATE TABLE technique_lessons (
  id text COLLATE "C" PRIMARY KEY,
  teaching_order integer NOT NULL,
  -- The lesson as the API serves it, apart from the columns of this table.
  content json NOT NULL,
  input_hash text NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);

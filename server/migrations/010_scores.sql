-- Up Migration
-- One lexeme per value that a search can filter by, named after the query parameter.
CREATE FUNCTION get_filter_tags(
  id text, difficulty integer, era text, key text, kind text, technique_ids text[]
) RETURNS tsvector
LANGUAGE sql IMMUTABLE AS $$
  SELECT array_to_tsvector(
    ARRAY['id=' || id, 'difficulty=' || difficulty::text, 'era=' || era, 'key=' || key, 'kind=' || kind]
    || ARRAY(SELECT 'techniqueId=' || unnest(technique_ids)))
$$;

CREATE TABLE scores (
  id text COLLATE "C" PRIMARY KEY,
  rank integer NOT NULL,
  title text NOT NULL,
  title_chinese text,
  title_pinyin text,
  composer text NOT NULL,
  composer_chinese text,
  title_search_text text COLLATE "C" NOT NULL,
  composer_search_text text COLLATE "C" NOT NULL,
  era text NOT NULL CHECK (era IN ('classic', 'modern')),
  difficulty integer NOT NULL CHECK (difficulty BETWEEN 1 AND 5),
  key text NOT NULL CHECK (key IN ('D', 'C', 'G', 'F', 'A')),
  kind text NOT NULL CHECK (kind IN ('piece', 'arrangement', 'study')),
  tempo_bpm integer NOT NULL CHECK (tempo_bpm BETWEEN 30 AND 240),
  duration_sec integer,
  technique_ids text[] NOT NULL,
  filter_tags tsvector NOT NULL
    GENERATED ALWAYS AS (get_filter_tags(id, difficulty, era, key, kind, technique_ids)) STORED,
  cover_image_url text NOT NULL,
  page_image_urls text[] NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  withdrawn_at timestamptz
);

-- The columns that a list does not read, so that the rows which a search scans stay narrow.
CREATE TABLE score_details (
  score_id text COLLATE "C" PRIMARY KEY REFERENCES scores (id) ON DELETE CASCADE,
  description text NOT NULL,
  source text NOT NULL,
  licence text NOT NULL,
  pages json NOT NULL,
  playback json,
  file_path text NOT NULL,
  input_hash text NOT NULL,
  content_hash text NOT NULL
);

CREATE INDEX score_details_input_hash_index ON score_details (input_hash);

-- Up Migration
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
  file_name text NOT NULL,
  input_hash text NOT NULL,
  content_hash text NOT NULL
);

CREATE INDEX score_details_input_hash_index ON score_details (input_hash);

-- Every substring of one or two characters. Trigrams would miss short and Chinese queries.
CREATE FUNCTION get_ngrams(search_text text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 10000
RETURN string_to_array(search_text, NULL) || ARRAY(
  SELECT substr(search_text, generate_series(1, length(search_text) - 1), 2)
);

CREATE INDEX scores_order_index ON scores (rank, id) WHERE withdrawn_at IS NULL;

CREATE INDEX scores_ngrams_index ON scores
USING gin (get_ngrams(title_search_text), get_ngrams(composer_search_text))
WITH (fastupdate = off) WHERE withdrawn_at IS NULL;

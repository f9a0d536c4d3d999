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
  file_path text NOT NULL,
  input_hash text NOT NULL,
  content_hash text NOT NULL
);

CREATE INDEX score_details_input_hash_index ON score_details (input_hash);

-- Every substring of one to three characters within a word, after `prefix`. pg_trgm would miss
-- queries of one or two characters, which most Chinese ones are. As a set-returning SQL query, this
-- function would be JIT-compiled on every call.
CREATE FUNCTION get_ngrams(prefix text, search_text text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  ngrams text[] := '{}';
  word text;
BEGIN
  FOREACH word IN ARRAY string_to_array(search_text, ' ') LOOP
    FOR start_index IN 1..length(word) LOOP
      ngrams := ngrams || ARRAY[
        prefix || substr(word, start_index, 1),
        prefix || substr(word, start_index, 2),
        prefix || substr(word, start_index, 3)
      ];
    END LOOP;
  END LOOP;
  RETURN array_to_tsvector(ngrams);
END $$;

CREATE INDEX scores_ngrams_index ON scores
USING gin ((get_ngrams('t', title_search_text) || get_ngrams('c', composer_search_text)))
WITH (fastupdate = off);

-- Includes every column that a search tests, so that a scan in library order reads no table row.
CREATE INDEX scores_order_index ON scores (rank, id)
INCLUDE (title_search_text, composer_search_text, difficulty, era, key, kind, technique_ids)
WHERE withdrawn_at IS NULL;

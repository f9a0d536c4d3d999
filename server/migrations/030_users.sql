-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  email text UNIQUE,
  username text UNIQUE,
  parent_email text,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
  birth_year integer NOT NULL,
  role text NOT NULL DEFAULT 'learner' CHECK (role IN ('learner', 'teacher')),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  auth_subject uuid NOT NULL REFERENCES users (auth_subject) ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

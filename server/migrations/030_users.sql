-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  email text UNIQUE,
  username text UNIQUE,
  parent_email text,
  -- Argon2id. An account without a hash cannot sign in.
  password_hash text,
  is_awaiting_parent boolean NOT NULL DEFAULT false,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
  birth_year integer NOT NULL,
  role text NOT NULL DEFAULT 'learner' CHECK (role IN ('learner', 'teacher')),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON users (parent_email) WHERE parent_email IS NOT NULL;
CREATE INDEX ON users (created_at) WHERE is_awaiting_parent;

CREATE TABLE authorization_codes (
  code_hash bytea PRIMARY KEY,
  auth_subject uuid NOT NULL REFERENCES users (auth_subject) ON DELETE CASCADE,
  redirect_uri text NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON authorization_codes (auth_subject);

-- One row per sign-in. Deleting it revokes every token that descends from that sign-in.
CREATE TABLE grants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject uuid NOT NULL REFERENCES users (auth_subject) ON DELETE CASCADE,
  last_used_token_hash bytea,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON grants (auth_subject);

CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  grant_id uuid NOT NULL REFERENCES grants ON DELETE CASCADE,
  parent_token_hash bytea,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (grant_id);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  grant_id uuid NOT NULL REFERENCES grants ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (grant_id);

-- Single-use links sent by e-mail.
CREATE TABLE email_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('password_reset', 'parental_consent', 'birth_year')),
  birth_year integer CHECK ((birth_year IS NOT NULL) = (purpose = 'birth_year')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_tokens (user_id);

-- Lets a device that holds an account's records learn that the account was deleted.
CREATE TABLE deletion_notices (
  user_id_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

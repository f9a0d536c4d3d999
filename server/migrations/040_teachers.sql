-- Up Migration
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE teachers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  list_order integer NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
  user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'suspended', 'closed')),
  school text NOT NULL DEFAULT '',
  bio text NOT NULL DEFAULT '',
  specialities text[] NOT NULL DEFAULT '{}',
  price_minor integer CHECK (price_minor > 0),
  currency text NOT NULL DEFAULT 'USD',
  photo_url text,
  time_zone text NOT NULL DEFAULT 'UTC',
  CONSTRAINT teachers_approved_with_price CHECK (status <> 'approved' OR price_minor IS NOT NULL)
);

-- A slot has no state column: open, held and booked follow from its bookings.
CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  teacher_id uuid NOT NULL REFERENCES teachers,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at > start_at),
  is_withdrawn boolean NOT NULL DEFAULT false,
  CONSTRAINT slots_no_overlap
    EXCLUDE USING gist (teacher_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (NOT is_withdrawn)
);

CREATE INDEX slots_calendar ON slots (teacher_id, start_at) WHERE NOT is_withdrawn;

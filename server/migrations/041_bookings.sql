-- Up Migration
CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  slot_id uuid NOT NULL REFERENCES slots,
  teacher_id uuid NOT NULL REFERENCES teachers,
  learner_id uuid REFERENCES users ON DELETE SET NULL,
  learner_time_zone text NOT NULL DEFAULT 'UTC',
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 300),
  price_minor integer NOT NULL CHECK (price_minor > 0),
  currency text NOT NULL,
  state text NOT NULL DEFAULT 'pending_payment' CHECK (state IN (
    'pending_payment', 'confirmed', 'cancelled_by_learner', 'cancelled_by_teacher',
    'completed', 'payment_failed'
  )),
  failure_reason text,
  cancellation_reason text,
  hold_expires_at timestamptz NOT NULL,
  room_token uuid NOT NULL DEFAULT gen_random_uuid(),
  teacher_confirmed_at timestamptz,
  stars smallint CHECK (stars BETWEEN 1 AND 5),
  created_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX bookings_one_active_per_slot ON bookings (slot_id)
  WHERE state IN ('pending_payment', 'confirmed', 'completed');
CREATE INDEX bookings_by_learner ON bookings (learner_id, start_at, id);
CREATE INDEX bookings_by_teacher ON bookings (teacher_id, start_at, id);
CREATE INDEX bookings_ratings ON bookings (teacher_id) INCLUDE (stars) WHERE stars IS NOT NULL;

-- One checkout per booking. The payment_ref and paid_ columns record the processor's charge.
CREATE TABLE payments (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  checkout_id text NOT NULL UNIQUE,
  checkout_url text NOT NULL,
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'processing', 'paid', 'failed', 'expired')),
  payment_ref text UNIQUE,
  paid_minor integer,
  paid_currency text,
  refund_status text CHECK (refund_status IN ('due', 'pending', 'succeeded', 'failed')),
  refund_error text,
  CONSTRAINT payments_paid_with_ref CHECK ((status = 'paid') = (payment_ref IS NOT NULL)),
  CONSTRAINT payments_refund_needs_charge CHECK (refund_status IS NULL OR status = 'paid')
);

CREATE INDEX payments_failed_refunds ON payments (booking_id) WHERE refund_status = 'failed';

CREATE TABLE problem_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX problem_reports_by_booking ON problem_reports (booking_id);
CREATE INDEX problem_reports_by_reporter ON problem_reports (reporter_id);

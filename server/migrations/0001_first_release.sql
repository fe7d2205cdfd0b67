-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text UNIQUE,
  created_at timestamptz NOT NULL,
  trial_ends_at timestamptz NOT NULL,
  subscribed_until timestamptz,
  units text NOT NULL CHECK (units IN ('us', 'metric')),
  time_zone text NOT NULL,
  coach_month_key text NOT NULL,
  coach_used integer NOT NULL CHECK (coach_used >= 0),
  -- Raised under this row's lock for each record saved, so revisions commit in order and a pull skips none.
  revision bigint NOT NULL
) WITH (fillfactor = 80);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE email_challenges (
  token_hash text PRIMARY KEY,
  email text NOT NULL,
  code_hash text NOT NULL,
  code_tries integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_challenges (email);

-- Records. Phones choose the ids, so every key starts with the user.
-- An index's `WHERE column IS NOT NULL` keeps it to the queries that name that column. Without it, a lookup by id
-- that was planned while the table was small may take that index, and then read the whole account each time.

CREATE TABLE pools (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('pool', 'hottub')),
  volume_l double precision NOT NULL CHECK (volume_l > 0),
  sanitizer text NOT NULL CHECK (sanitizer IN ('liquid', 'tablet', 'salt', 'bromine')),
  surface text NOT NULL CHECK (surface IN ('plaster', 'vinyl', 'fiberglass', 'other')),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lon double precision CHECK (lon BETWEEN -180 AND 180),
  postcode text,
  country text,
  archived boolean NOT NULL,
  created_at timestamptz,
  equipment jsonb,
  targets jsonb,
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ON pools (user_id, revision) WHERE revision IS NOT NULL;

CREATE TABLE products (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  pool_id uuid NOT NULL,
  type text NOT NULL,
  strength_pct double precision NOT NULL CHECK (strength_pct BETWEEN 0 AND 100),
  container_size double precision NOT NULL CHECK (container_size > 0),
  container_unit text NOT NULL CHECK (container_unit IN ('gal', 'L', 'lb', 'kg')),
  label text NOT NULL,
  tablet_grams double precision,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, pool_id) REFERENCES pools ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON products (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON products (user_id, pool_id) WHERE pool_id IS NOT NULL;

CREATE TABLE tests (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  pool_id uuid NOT NULL,
  taken_at timestamptz NOT NULL,
  fc double precision,
  cc double precision,
  br double precision,
  ph double precision,
  ta double precision,
  ch double precision,
  cya double precision,
  salt double precision,
  borate double precision,
  temp_c double precision,
  source text NOT NULL CHECK (source IN ('manual', 'photo')),
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, pool_id) REFERENCES pools ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON tests (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON tests (user_id, pool_id, taken_at, id) WHERE pool_id IS NOT NULL;

CREATE TABLE photo_checks (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  pool_id uuid NOT NULL,
  image_path text NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'analyzing', 'done', 'failed')),
  appearance text CHECK (appearance IN ('clear', 'cloudy', 'green', 'dark_green')),
  confidence double precision CHECK (confidence BETWEEN 0 AND 1),
  taken_at timestamptz,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, pool_id) REFERENCES pools ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON photo_checks (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON photo_checks (user_id, pool_id) WHERE pool_id IS NOT NULL;

CREATE TABLE plans (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  pool_id uuid NOT NULL,
  test_id uuid,
  kind text NOT NULL CHECK (kind IN ('routine', 'algae')),
  status text NOT NULL CHECK (status IN ('active', 'done', 'superseded')),
  created_at timestamptz NOT NULL,
  summary jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, pool_id) REFERENCES pools ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON plans (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON plans (user_id, pool_id) WHERE pool_id IS NOT NULL;

CREATE TABLE plan_steps (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  plan_id uuid NOT NULL,
  "order" integer NOT NULL,
  action text NOT NULL,
  product_id uuid,
  amount double precision CHECK (amount >= 0),
  amount_text text NOT NULL,
  wait_min integer NOT NULL CHECK (wait_min >= 0),
  why_text text NOT NULL,
  done_at timestamptz,
  skipped boolean NOT NULL,
  detail jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, plan_id) REFERENCES plans ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON plan_steps (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON plan_steps (user_id, plan_id) WHERE plan_id IS NOT NULL;

CREATE TABLE log_entries (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  pool_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('chemical', 'chore', 'note')),
  at timestamptz NOT NULL,
  text text NOT NULL,
  product_id uuid,
  amount double precision CHECK (amount >= 0),
  product_type text,
  strength_pct double precision,
  drain_share double precision CHECK (drain_share BETWEEN 0 AND 1),
  photo_id uuid,
  step_id uuid,
  rescue_event text,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, pool_id) REFERENCES pools ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON log_entries (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON log_entries (user_id, pool_id, kind, at) WHERE pool_id IS NOT NULL;
CREATE INDEX ON log_entries (user_id, pool_id, at, id) WHERE drain_share IS NOT NULL;
CREATE INDEX ON log_entries (user_id, pool_id, at, id) WHERE rescue_event IS NOT NULL;
CREATE INDEX ON log_entries (user_id, photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE reminders (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  pool_id uuid NOT NULL,
  due_at timestamptz NOT NULL,
  kind text NOT NULL CHECK (kind IN ('retest', 'chore', 'warning', 'wait')),
  sent boolean NOT NULL,
  text text NOT NULL,
  repeat_days integer CHECK (repeat_days > 0),
  done_at timestamptz,
  plan_id uuid,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, pool_id) REFERENCES pools ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON reminders (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON reminders (user_id, pool_id) WHERE pool_id IS NOT NULL;

CREATE TABLE coach_messages (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  pool_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('user', 'coach')),
  text text NOT NULL,
  at timestamptz NOT NULL,
  reply jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, pool_id) REFERENCES pools ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON coach_messages (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON coach_messages (user_id, pool_id, revision) WHERE pool_id IS NOT NULL;

CREATE TABLE warnings (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  pool_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('rain', 'heat', 'fc_drop')),
  for_at timestamptz NOT NULL,
  message text NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, pool_id) REFERENCES pools ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON warnings (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON warnings (user_id, pool_id, deleted) WHERE pool_id IS NOT NULL;

CREATE TABLE photos (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  bytes bytea NOT NULL,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- Edits that came dated in the future, kept so that one sent twice counts once.
CREATE TABLE claims (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  digest text NOT NULL,
  PRIMARY KEY (user_id, id, digest)
);

-- Nothing is lost when a crash empties these two, so they skip the write-ahead log.

CREATE UNLOGGED TABLE cache (
  key text PRIMARY KEY,
  value jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE UNLOGGED TABLE counters (
  key text PRIMARY KEY,
  hits integer NOT NULL,
  expires_at timestamptz NOT NULL
) WITH (fillfactor = 50);

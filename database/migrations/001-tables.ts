const SYNCED =
  "id TEXT PRIMARY KEY NOT NULL, updated_at TEXT NOT NULL, deleted INTEGER NOT NULL, dirty INTEGER NOT NULL";

// There are no foreign keys, because a pull can bring a child a page before its parent.
export const tables = `
CREATE TABLE pools (
  ${SYNCED},
  name TEXT NOT NULL, kind TEXT NOT NULL, volume_l REAL NOT NULL, sanitizer TEXT NOT NULL, surface TEXT NOT NULL,
  lat REAL, lon REAL, postcode TEXT, country TEXT,
  archived INTEGER NOT NULL, created_at TEXT, equipment TEXT, targets TEXT
);
CREATE INDEX pools_dirty ON pools (id) WHERE dirty = 1;

CREATE TABLE products (
  ${SYNCED}, pool_id TEXT NOT NULL,
  type TEXT NOT NULL, strength_pct REAL NOT NULL, container_size REAL NOT NULL, container_unit TEXT NOT NULL,
  label TEXT NOT NULL, tablet_grams REAL
);
CREATE INDEX products_dirty ON products (id) WHERE dirty = 1;
CREATE INDEX products_by_pool ON products (pool_id) WHERE deleted = 0;

CREATE TABLE tests (
  ${SYNCED}, pool_id TEXT NOT NULL, taken_at TEXT NOT NULL,
  fc REAL, cc REAL, br REAL, ph REAL, ta REAL, ch REAL, cya REAL, salt REAL, borate REAL, temp_c REAL,
  source TEXT NOT NULL
);
CREATE INDEX tests_dirty ON tests (id) WHERE dirty = 1;
CREATE INDEX tests_by_time ON tests (pool_id, taken_at, id) WHERE deleted = 0;
-- Each of these finds a reading's last value however old it is, and holds the whole of its chart.
CREATE INDEX tests_with_fc ON tests (pool_id, taken_at, fc) WHERE deleted = 0 AND fc IS NOT NULL;
CREATE INDEX tests_with_cc ON tests (pool_id, taken_at, cc) WHERE deleted = 0 AND cc IS NOT NULL;
CREATE INDEX tests_with_br ON tests (pool_id, taken_at, br) WHERE deleted = 0 AND br IS NOT NULL;
CREATE INDEX tests_with_ph ON tests (pool_id, taken_at, ph) WHERE deleted = 0 AND ph IS NOT NULL;
CREATE INDEX tests_with_ta ON tests (pool_id, taken_at, ta) WHERE deleted = 0 AND ta IS NOT NULL;
CREATE INDEX tests_with_ch ON tests (pool_id, taken_at, ch) WHERE deleted = 0 AND ch IS NOT NULL;
CREATE INDEX tests_with_cya ON tests (pool_id, taken_at, cya) WHERE deleted = 0 AND cya IS NOT NULL;
CREATE INDEX tests_with_salt ON tests (pool_id, taken_at, salt) WHERE deleted = 0 AND salt IS NOT NULL;
CREATE INDEX tests_with_borate ON tests (pool_id, taken_at, borate) WHERE deleted = 0 AND borate IS NOT NULL;
CREATE INDEX tests_with_temp_c ON tests (pool_id, taken_at, temp_c) WHERE deleted = 0 AND temp_c IS NOT NULL;

CREATE TABLE photo_checks (
  ${SYNCED}, pool_id TEXT NOT NULL,
  image_path TEXT NOT NULL, status TEXT NOT NULL, appearance TEXT, confidence REAL, taken_at TEXT
);
CREATE INDEX photo_checks_dirty ON photo_checks (id) WHERE dirty = 1;
CREATE INDEX photo_checks_by_time ON photo_checks (pool_id, taken_at, id) WHERE deleted = 0;
CREATE INDEX photo_checks_by_status ON photo_checks (status, taken_at) WHERE deleted = 0;

CREATE TABLE plans (
  ${SYNCED}, pool_id TEXT NOT NULL,
  test_id TEXT, kind TEXT NOT NULL, status TEXT NOT NULL, created_at TEXT NOT NULL, summary TEXT
);
CREATE INDEX plans_dirty ON plans (id) WHERE dirty = 1;
CREATE INDEX plans_by_time ON plans (pool_id, created_at, id) WHERE deleted = 0;
CREATE INDEX plans_by_status ON plans (pool_id, status, created_at, id) WHERE deleted = 0;
CREATE INDEX plans_by_test ON plans (test_id) WHERE deleted = 0;

CREATE TABLE plan_steps (
  ${SYNCED}, plan_id TEXT NOT NULL,
  "order" INTEGER NOT NULL, action TEXT NOT NULL, product_id TEXT, amount REAL, amount_text TEXT NOT NULL,
  wait_min INTEGER NOT NULL, why_text TEXT NOT NULL, done_at TEXT, skipped INTEGER NOT NULL, detail TEXT
);
CREATE INDEX plan_steps_dirty ON plan_steps (id) WHERE dirty = 1;
CREATE INDEX plan_steps_by_plan ON plan_steps (plan_id, "order") WHERE deleted = 0;

CREATE TABLE log_entries (
  ${SYNCED}, pool_id TEXT NOT NULL, kind TEXT NOT NULL, at TEXT NOT NULL, text TEXT NOT NULL,
  product_id TEXT, amount REAL, product_type TEXT, strength_pct REAL,
  drain_share REAL, photo_id TEXT, step_id TEXT, rescue_event TEXT
);
CREATE INDEX log_entries_dirty ON log_entries (id) WHERE dirty = 1;
CREATE INDEX log_entries_by_time ON log_entries (pool_id, at, id) WHERE deleted = 0;
CREATE INDEX log_entries_by_kind ON log_entries (pool_id, kind, at, id) WHERE deleted = 0;
CREATE INDEX log_entries_by_product ON log_entries (pool_id, kind, product_type, at) WHERE deleted = 0;
CREATE INDEX log_entries_by_step ON log_entries (step_id) WHERE deleted = 0 AND step_id IS NOT NULL;
CREATE INDEX log_entries_by_photo ON log_entries (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX log_entries_drains ON log_entries (pool_id, at, id) WHERE deleted = 0 AND drain_share IS NOT NULL;
CREATE INDEX log_entries_rescue ON log_entries (pool_id, at, id) WHERE deleted = 0 AND rescue_event IS NOT NULL;

CREATE TABLE reminders (
  ${SYNCED}, pool_id TEXT NOT NULL,
  due_at TEXT NOT NULL, kind TEXT NOT NULL, sent INTEGER NOT NULL, text TEXT NOT NULL,
  repeat_days INTEGER, done_at TEXT, plan_id TEXT
);
CREATE INDEX reminders_dirty ON reminders (id) WHERE dirty = 1;
CREATE INDEX reminders_open ON reminders (pool_id, due_at) WHERE deleted = 0 AND done_at IS NULL;
CREATE INDEX reminders_by_plan ON reminders (plan_id) WHERE deleted = 0 AND plan_id IS NOT NULL;

CREATE TABLE coach_messages (
  ${SYNCED}, pool_id TEXT NOT NULL, role TEXT NOT NULL, text TEXT NOT NULL, at TEXT NOT NULL, reply TEXT
);
CREATE INDEX coach_messages_by_time ON coach_messages (pool_id, at, id) WHERE deleted = 0;

CREATE TABLE warnings (
  ${SYNCED}, pool_id TEXT NOT NULL, kind TEXT NOT NULL, for_at TEXT NOT NULL, message TEXT NOT NULL
);
CREATE INDEX warnings_by_time ON warnings (pool_id, for_at) WHERE deleted = 0;

CREATE TABLE local_values (key TEXT PRIMARY KEY NOT NULL, value TEXT);
`;

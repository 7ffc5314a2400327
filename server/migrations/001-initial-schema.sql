-- Free-tier usage. An install has a row once it has used a free scan or pick.
CREATE TABLE usage (
  install_id TEXT PRIMARY KEY,
  scan_date TEXT, -- YYYY-MM-DD in the device's time zone
  scan_count INTEGER NOT NULL, -- scans on scan_date
  pick_count INTEGER NOT NULL,
  last_pick_at TEXT, -- ISO 8601
  revision INTEGER NOT NULL DEFAULT 1 -- incremented by each write, for compare-and-swap
) WITHOUT ROWID;

-- Subscriptions as their store last reported them. Times are milliseconds since the epoch.
CREATE TABLE purchases (
  store_name TEXT NOT NULL,
  purchase_id TEXT NOT NULL,
  purchase_token TEXT NOT NULL,
  expires_at INTEGER, -- NULL when the store grants no access, such as after a refund
  verified_at INTEGER NOT NULL,
  refresh_at INTEGER NOT NULL,
  PRIMARY KEY (store_name, purchase_id)
);

-- The installs that each purchase serves. A higher id is a more recent activation.
CREATE TABLE activations (
  id INTEGER PRIMARY KEY,
  install_id TEXT NOT NULL UNIQUE,
  store_name TEXT NOT NULL,
  purchase_id TEXT NOT NULL,
  FOREIGN KEY (store_name, purchase_id) REFERENCES purchases
);
CREATE INDEX activations_by_purchase ON activations (store_name, purchase_id);

-- Analytics as daily counters. Individual events are not stored.
CREATE TABLE event_counts (
  day TEXT NOT NULL, -- YYYY-MM-DD in UTC
  name TEXT NOT NULL,
  platform TEXT NOT NULL,
  app_version TEXT NOT NULL,
  properties TEXT NOT NULL, -- JSON
  count INTEGER NOT NULL,
  PRIMARY KEY (day, name, platform, app_version, properties)
) WITHOUT ROWID;

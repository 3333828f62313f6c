export const EXPORTS = `
CREATE TABLE export_logs (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  role TEXT NOT NULL,
  format TEXT NOT NULL,
  scope TEXT NOT NULL,
  from_date TEXT,
  to_date TEXT,
  block_key TEXT,
  file_name TEXT NOT NULL,
  household_count INTEGER NOT NULL,
  child_count INTEGER NOT NULL,
  finalised INTEGER NOT NULL,
  created_at TEXT NOT NULL
);

CREATE TABLE export_households (
  export_seq INTEGER NOT NULL REFERENCES export_logs (seq),
  household_id TEXT NOT NULL,
  PRIMARY KEY (export_seq, household_id)
) WITHOUT ROWID`;

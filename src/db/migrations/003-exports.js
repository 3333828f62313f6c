export const EXPORTS = `
CREATE TABLE export_logs (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  format TEXT NOT NULL,
  scope TEXT NOT NULL,
  from_date TEXT,
  to_date TEXT,
  file_name TEXT NOT NULL,
  household_count INTEGER NOT NULL,
  child_count INTEGER NOT NULL,
  finalised INTEGER NOT NULL,
  created_at TEXT NOT NULL
)`;

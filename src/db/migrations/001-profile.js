export const PROFILE = `
CREATE TABLE profile (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  designation TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('surveyor', 'officer')),
  device_tag TEXT NOT NULL,
  active_district_code TEXT,
  active_district_name TEXT,
  active_block_code TEXT,
  active_block_name TEXT,
  recovery_key TEXT,
  last_backup_at TEXT
)`;

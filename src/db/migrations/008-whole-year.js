export const WHOLE_YEAR = `
-- A plan is replaced whole, and holds for every survey. A surveyor's has that surveyor's share.
CREATE TABLE plans (role TEXT PRIMARY KEY, share TEXT, plan TEXT NOT NULL);

ALTER TABLE profile ADD COLUMN name_in_plan TEXT NOT NULL DEFAULT '';

-- counted_id is child_id, or the record that counts in its place if that was dropped as a duplicate.
CREATE TABLE follow_ups (
  seq INTEGER PRIMARY KEY,
  survey INTEGER NOT NULL,
  role TEXT NOT NULL,
  id TEXT NOT NULL,
  child_id TEXT NOT NULL,
  counted_id TEXT NOT NULL,
  date TEXT NOT NULL,
  outcome TEXT NOT NULL,
  school TEXT NOT NULL,
  class TEXT NOT NULL,
  note TEXT NOT NULL,
  recorded_by TEXT NOT NULL,
  recorded_at TEXT NOT NULL,
  is_taken_back INTEGER NOT NULL DEFAULT 0,
  is_own INTEGER NOT NULL DEFAULT 0,
  is_taken_back_here INTEGER NOT NULL DEFAULT 0,
  is_unsent INTEGER NOT NULL DEFAULT 0,
  UNIQUE (id, survey, role)
);
CREATE INDEX follow_ups_by_child ON follow_ups (counted_id, survey, role);
CREATE INDEX follow_ups_moved ON follow_ups (survey) WHERE counted_id <> child_id;
CREATE INDEX follow_ups_unsent ON follow_ups (survey) WHERE is_unsent;

-- record is the household as the survey before had it, with its children, as JSON.
CREATE TABLE to_confirm (
  survey INTEGER NOT NULL,
  id TEXT NOT NULL,
  district_code TEXT NOT NULL,
  block_code TEXT NOT NULL,
  village_key TEXT NOT NULL,
  door_key TEXT NOT NULL,
  number_key TEXT NOT NULL,
  head_key TEXT NOT NULL,
  has_moved_away INTEGER NOT NULL DEFAULT 0,
  record TEXT NOT NULL,
  UNIQUE (id, survey)
);
CREATE INDEX to_confirm_by_door ON to_confirm (survey, village_key, door_key, id, has_moved_away);
CREATE INDEX to_confirm_by_number ON to_confirm (number_key, survey)`;

// A household keeps its own copy of the area's names, the surveyor's name and the device tag, so
// that another area list or a restore on another phone changes no record.
export const SURVEY = `
CREATE TABLE households (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  district_code TEXT NOT NULL,
  district_name TEXT NOT NULL,
  block_code TEXT NOT NULL,
  block_name TEXT NOT NULL,
  village TEXT NOT NULL DEFAULT '',
  habitation TEXT NOT NULL DEFAULT '',
  household_no TEXT NOT NULL DEFAULT '',
  head_name TEXT NOT NULL DEFAULT '',
  religion TEXT,
  religion_other TEXT NOT NULL DEFAULT '',
  community TEXT,
  community_other TEXT NOT NULL DEFAULT '',
  mother_tongue TEXT,
  mother_tongue_other TEXT NOT NULL DEFAULT '',
  member_count INTEGER,
  visit_outcome TEXT,
  visit_note TEXT NOT NULL DEFAULT '',
  state TEXT NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'completed', 'exported')),
  exported_since_completion INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  completed_at TEXT,
  surveyor_id TEXT NOT NULL,
  surveyor_name TEXT NOT NULL,
  device_tag TEXT NOT NULL,
  CHECK ((state = 'draft') = (completed_at IS NULL))
);

CREATE TABLE children (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  household_id TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  gender TEXT NOT NULL,
  dob TEXT NOT NULL,
  age_years INTEGER NOT NULL,
  mother_name TEXT,
  father_name TEXT,
  education_status TEXT NOT NULL,
  school_name TEXT,
  school_type TEXT,
  current_class INTEGER,
  last_class INTEGER,
  left_year INTEGER,
  reason TEXT,
  is_cwsn INTEGER NOT NULL,
  disability_type TEXT,
  has_certificate INTEGER,
  receiving_support INTEGER,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);
CREATE INDEX children_by_household ON children (household_id)`;

import { tallySql } from "./tally.js";

const HOUSEHOLD = `seq, id, district_code, district_name, block_code, block_name, village, habitation,
  household_no, head_name, religion, religion_other, community, community_other, mother_tongue,
  mother_tongue_other, member_count, visit_outcome, visit_note, state, exported_since_completion,
  created_at, updated_at, completed_at, save_order, surveyor_id, device_tag`;

const CHILD = `seq, id, household_id, name, gender, dob, age_years, mother_name, father_name,
  education_status, school_name, school_type, current_class, last_class, left_year, reason, is_cwsn,
  disability_type, has_certificate, receiving_support, created_at, updated_at`;

const ITS_HOUSEHOLD =
  "FOREIGN KEY (household_id, survey) REFERENCES households (id, survey) ON DELETE CASCADE";

const refuseSql = (table, event, condition) => `
CREATE TRIGGER ${table}_locked_${event.split(" ")[0]} BEFORE ${event} ON ${table} WHEN ${condition}
BEGIN SELECT RAISE(ABORT, 'An exported household is read-only'); END`;

const isExported = (row, id = "household_id") =>
  `EXISTS (SELECT 1 FROM households WHERE id = ${row}.${id} AND survey = ${row}.survey AND state = 'exported')`;

// A household keeps its ID from one survey to the next, and SQLite cannot loosen a UNIQUE in place.
// Columns that end in _key or _order are worked out by the app, which fills them after migrating.
export const SURVEYS = `
CREATE TABLE surveys (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  name TEXT,
  started_at TEXT,
  is_open INTEGER NOT NULL
);
INSERT INTO surveys (id, is_open) VALUES ('s-' || lower(hex(randomblob(16))), 1);

ALTER TABLE profile ADD COLUMN earlier_tags TEXT NOT NULL DEFAULT '';
ALTER TABLE profile ADD COLUMN pin_copy TEXT;
ALTER TABLE profile ADD COLUMN last_backup_way TEXT;
ALTER TABLE profile ADD COLUMN typed_areas TEXT NOT NULL DEFAULT '[]';

CREATE TABLE old_households AS SELECT * FROM households;
CREATE TABLE old_children AS SELECT * FROM children;
CREATE TABLE old_unfinished AS SELECT * FROM unfinished_children;
DROP TABLE unfinished_children;
DROP TABLE children;
DROP TABLE households;
DROP TABLE household_tallies;
DROP TABLE village_tallies;
DROP TABLE child_tallies;

CREATE TABLE households (
  seq INTEGER PRIMARY KEY,
  survey INTEGER NOT NULL,
  id TEXT NOT NULL,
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
  member_count, -- no type, so that a draft keeps what was typed
  visit_outcome TEXT,
  visit_note TEXT NOT NULL DEFAULT '',
  state TEXT NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'completed', 'exported')),
  exported_since_completion INTEGER NOT NULL DEFAULT 0,
  unsent_since TEXT, -- its first completion since it was last exported
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  completed_at TEXT,
  save_order INTEGER NOT NULL,
  numbered_in_save INTEGER NOT NULL, -- the save_order at which it took its number
  surveyor_id TEXT NOT NULL,
  device_tag TEXT NOT NULL,
  village_key TEXT NOT NULL DEFAULT '',
  head_key TEXT NOT NULL DEFAULT '',
  number_key TEXT NOT NULL DEFAULT '',
  number_order TEXT NOT NULL DEFAULT '',
  door_key TEXT NOT NULL DEFAULT '',
  UNIQUE (id, survey),
  CHECK ((state = 'draft') = (completed_at IS NULL))
);

CREATE TABLE children (
  seq INTEGER PRIMARY KEY,
  survey INTEGER NOT NULL,
  id TEXT NOT NULL,
  household_id TEXT NOT NULL,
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
  updated_at TEXT NOT NULL,
  name_key TEXT NOT NULL DEFAULT '',
  school_key TEXT NOT NULL DEFAULT '',
  UNIQUE (id, survey),
  ${ITS_HOUSEHOLD}
);

CREATE TABLE unfinished_children (
  seq INTEGER PRIMARY KEY,
  survey INTEGER NOT NULL,
  id TEXT NOT NULL,
  household_id TEXT NOT NULL,
  typed TEXT NOT NULL,
  UNIQUE (id, survey),
  ${ITS_HOUSEHOLD}
);

CREATE INDEX households_by_save
  ON households (survey, save_order, seq, state, visit_outcome, village_key, number_key, head_key);
CREATE INDEX households_by_number ON households (survey, number_order);
CREATE INDEX drafts_by_save ON households (survey, save_order, seq, visit_outcome) WHERE state = 'draft';
CREATE INDEX drafts_by_number ON households (survey, number_order) WHERE state = 'draft';
CREATE INDEX village_by_save ON households (village_key, survey, save_order);
CREATE INDEX village_by_number ON households (village_key, survey, number_order);
CREATE INDEX households_in_block ON households (number_key, survey, district_code, block_code);
CREATE INDEX households_by_completion ON households (survey, completed_at);
CREATE INDEX households_unsent ON households (survey, unsent_since) WHERE state = 'completed';
CREATE INDEX children_in_survey ON children (survey);
CREATE INDEX children_by_household ON children (household_id, survey, education_status, is_cwsn);
CREATE INDEX unfinished_by_household ON unfinished_children (household_id, survey);

${tallySql("household_tallies", "households", ["survey", "state", "visit_outcome", "exported_since_completion"])};
${tallySql("village_tallies", "households", ["survey", "village_key", "village"])};
${tallySql("child_tallies", "children", ["survey", "education_status", "is_cwsn", "age_years", "reason"])};

INSERT INTO households (survey, ${HOUSEHOLD}, numbered_in_save, unsent_since)
SELECT 1, ${HOUSEHOLD}, iif(state = 'draft', seq - (SELECT max(seq) FROM old_households), -1e9),
  iif(state = 'completed' AND NOT exported_since_completion, completed_at, NULL)
FROM old_households;
INSERT INTO children (survey, ${CHILD}) SELECT 1, ${CHILD} FROM old_children;
INSERT INTO unfinished_children SELECT seq, 1, id, household_id, typed FROM old_unfinished;
DROP TABLE old_households;
DROP TABLE old_children;
DROP TABLE old_unfinished;

${refuseSql("households", "insert", isExported("NEW", "id"))};
${refuseSql("households", `update OF survey, ${HOUSEHOLD}`, "OLD.state = 'exported'")};
${refuseSql("households", "delete", "OLD.state = 'exported'")};
${refuseSql("children", "insert", isExported("NEW"))};
${refuseSql("children", `update OF survey, ${CHILD}`, `${isExported("OLD")} OR ${isExported("NEW")}`)};
${refuseSql("children", "delete", isExported("OLD"))};
${refuseSql("unfinished_children", "insert", isExported("NEW"))}`;

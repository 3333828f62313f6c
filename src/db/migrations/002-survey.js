import { tallySql } from "./tally.js";

const AFTER_LETTERS = "ltrim(lower(household_no), 'abcdefghijklmnopqrstuvwxyz')";

/** Puts 2 before 10 and H2 before H10. A query uses the index only if it repeats this exactly. */
export const NUMBER_ORDER = `
  substr(lower(household_no), 1, length(household_no) - length(${AFTER_LETTERS})),
  CAST(${AFTER_LETTERS} AS INTEGER), lower(household_no)`;

const FOLDED_VILLAGE = "replace(lower(village), ' ', '')";

const REFUSE = "BEGIN SELECT RAISE(ABORT, 'An exported household is read-only'); END";

const refuseSql = (table, event, condition) => `
CREATE TRIGGER ${table}_locked_${event} BEFORE ${event} ON ${table} WHEN ${condition} ${REFUSE}`;

const guardSql = (table, event, ids) =>
  refuseSql(
    table,
    event,
    `EXISTS (SELECT 1 FROM households WHERE id IN (${ids}) AND state = 'exported')`,
  );

// A household keeps its own copy of the area's names and the device tag, so that another area list
// or a restore on another phone changes no record.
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
  member_count, -- no type, so that a draft keeps what was typed
  visit_outcome TEXT,
  visit_note TEXT NOT NULL DEFAULT '',
  state TEXT NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'completed', 'exported')),
  exported_since_completion INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  completed_at TEXT,
  save_order INTEGER NOT NULL,
  surveyor_id TEXT NOT NULL,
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

CREATE TABLE unfinished_children (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  household_id TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
  typed TEXT NOT NULL
);

CREATE INDEX households_by_save
  ON households (save_order, seq, state, visit_outcome, village, household_no, head_name);
CREATE INDEX households_by_number ON households (${NUMBER_ORDER});
CREATE INDEX drafts_by_save ON households (save_order, seq, visit_outcome) WHERE state = 'draft';
CREATE INDEX drafts_by_number ON households (${NUMBER_ORDER}) WHERE state = 'draft';
CREATE INDEX village_by_save ON households (${FOLDED_VILLAGE}, save_order);
CREATE INDEX village_by_number ON households (${FOLDED_VILLAGE}, ${NUMBER_ORDER});
CREATE INDEX households_in_block
  ON households (district_code, block_code, household_no COLLATE NOCASE);
CREATE INDEX households_by_completion ON households (completed_at);
CREATE INDEX children_by_household ON children (household_id, education_status, is_cwsn);
CREATE INDEX unfinished_by_household ON unfinished_children (household_id);

${tallySql("household_tallies", "households", ["state", "visit_outcome", "exported_since_completion"])};
${tallySql("village_tallies", "households", ["village"])};
${tallySql("child_tallies", "children", ["education_status", "is_cwsn", "age_years", "reason"])};

${guardSql("households", "insert", "NEW.id")};
${refuseSql("households", "update", "OLD.state = 'exported'")};
${refuseSql("households", "delete", "OLD.state = 'exported'")};
${guardSql("children", "insert", "NEW.household_id")};
${guardSql("children", "update", "OLD.household_id, NEW.household_id")};
${guardSql("children", "delete", "OLD.household_id")};
${guardSql("unfinished_children", "insert", "NEW.household_id")}`;

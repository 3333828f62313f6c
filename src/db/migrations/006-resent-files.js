import { tallySql } from "./tally.js";

const CELLS = `household_id child_id district block village habitation household_no head_name
  religion community mother_tongue child_name gender dob age status school class
  last_class left_year reason cwsn disability_type certificate support surveyed_at
  surveyor_name device_tag`.split(/\s+/);

// docs/compile.md explains these tables.
const TABLES = `
ALTER TABLE imports ADD COLUMN survey INTEGER NOT NULL DEFAULT 1;
ALTER TABLE imports ADD COLUMN pick INTEGER NOT NULL DEFAULT 0;
ALTER TABLE imports ADD COLUMN accepted INTEGER NOT NULL DEFAULT 0;
ALTER TABLE imports ADD COLUMN about TEXT;
ALTER TABLE imports ADD COLUMN row_facts TEXT;
ALTER TABLE imports DROP COLUMN senders;

CREATE TABLE places (
  seq INTEGER PRIMARY KEY,
  survey INTEGER NOT NULL,
  district TEXT NOT NULL,
  block TEXT NOT NULL,
  village TEXT NOT NULL,
  block_key TEXT,
  village_key TEXT,
  shown_district TEXT,
  shown_block TEXT,
  shown_village TEXT,
  UNIQUE (survey, district, block, village)
);

-- The defaults are right for a child who has come once.
CREATE TABLE versions (
  seq INTEGER PRIMARY KEY,
  survey INTEGER NOT NULL,
  state TEXT DEFAULT 'counted',
  is_counted INTEGER NOT NULL DEFAULT 1,
  has_history INTEGER NOT NULL DEFAULT 0,
  place INTEGER,
  name_key TEXT,
  ${CELLS.map((cell) => `${cell} TEXT NOT NULL`).join(", ")},
  door_key TEXT,
  school_key TEXT,
  surveyor_key TEXT
);

CREATE TABLE copies (
  import_seq INTEGER NOT NULL,
  version_seq INTEGER NOT NULL,
  line INTEGER NOT NULL,
  PRIMARY KEY (import_seq, version_seq)
) WITHOUT ROWID;
CREATE INDEX copies_by_version ON copies (version_seq);

CREATE TABLE extras (
  seq INTEGER PRIMARY KEY,
  survey INTEGER NOT NULL,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  cells TEXT NOT NULL,
  is_outdated INTEGER NOT NULL
);
CREATE INDEX extras_by_id ON extras (kind, id, survey);
CREATE INDEX extras_outdated ON extras (survey) WHERE is_outdated;

CREATE TABLE extra_copies (
  import_seq INTEGER NOT NULL,
  kind TEXT NOT NULL,
  extra_seq INTEGER NOT NULL,
  PRIMARY KEY (import_seq, kind, extra_seq)
) WITHOUT ROWID;
CREATE INDEX copies_by_extra ON extra_copies (extra_seq);

CREATE TABLE overlaps (
  later INTEGER NOT NULL REFERENCES imports (seq) ON DELETE CASCADE,
  earlier INTEGER NOT NULL REFERENCES imports (seq) ON DELETE CASCADE,
  share_household INTEGER NOT NULL,
  PRIMARY KEY (later, earlier)
) WITHOUT ROWID;

CREATE TABLE decisions (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  survey INTEGER NOT NULL,
  kind TEXT NOT NULL,
  subject TEXT NOT NULL,
  other TEXT,
  version_seq INTEGER,
  import_seq INTEGER,
  after_import INTEGER NOT NULL DEFAULT 0,
  batch INTEGER,
  decided_at TEXT
);
CREATE INDEX decisions_by_subject ON decisions (subject, survey, kind);
CREATE INDEX decisions_by_kind ON decisions (kind);
CREATE INDEX decisions_by_batch ON decisions (batch) WHERE batch IS NOT NULL;

CREATE TABLE questions (
  child_id TEXT NOT NULL,
  survey INTEGER NOT NULL,
  kind TEXT NOT NULL,
  import_seq INTEGER NOT NULL,
  version_seq INTEGER NOT NULL,
  doubt TEXT,
  PRIMARY KEY (child_id, survey, kind)
) WITHOUT ROWID;

CREATE TABLE withdrawals (
  child_id TEXT NOT NULL,
  survey INTEGER NOT NULL,
  import_seq INTEGER NOT NULL,
  PRIMARY KEY (child_id, survey, import_seq)
) WITHOUT ROWID;

CREATE TABLE dropped_duplicates (
  child_id TEXT NOT NULL,
  survey INTEGER NOT NULL,
  kept_id TEXT NOT NULL,
  PRIMARY KEY (child_id, survey)
) WITHOUT ROWID;

CREATE TABLE to_recount (child_id TEXT NOT NULL UNIQUE);

CREATE TABLE possible_duplicates (child_a TEXT, child_b TEXT, PRIMARY KEY (child_a, child_b)) WITHOUT ROWID;
CREATE TABLE duplicate_search (survey INTEGER NOT NULL);

${tallySql("version_tallies", "versions", ["survey", "is_counted", "district", "block", "status", "cwsn", "age", "reason", "gender", "community"])};
${tallySql("place_tallies", "versions", ["place"])}`;

// An old row's key was its import and its line.
const ROWS = `
INSERT INTO versions (seq, survey, state, is_counted, ${CELLS})
SELECT seq, 1, iif(is_held, 'counted', NULL), is_counted, ${CELLS} FROM imported_rows;
CREATE INDEX versions_by_child ON versions (child_id, survey);
CREATE INDEX versions_by_household ON versions (household_id, survey);
-- A search or a table reads only this, a third of the rows' size. In order of seq, it grows at its end.
  CREATE INDEX versions_counted ON versions (is_counted, survey, seq, name_key, place, status, age, reason, gender,
    community, religion, mother_tongue, cwsn, disability_type, certificate, support, class, last_class);

INSERT OR IGNORE INTO copies
SELECT seq >> 32, seq, seq & 0xffffffff FROM imported_rows
UNION ALL SELECT seq >> 32, row_seq, seq & 0xffffffff FROM repeated_rows;

UPDATE imports SET pick = seq, accepted = (
  SELECT count(*) FROM imported_rows
  WHERE seq >= imports.seq << 32 AND seq < (imports.seq + 1) << 32 AND arrival = 'new')`;

const DECISIONS = `
INSERT INTO decisions (survey, kind, subject, other)
SELECT 1, 'merge',
  (SELECT json_object('district', district, 'block', block) FROM block_spellings WHERE own_key = from_key),
  (SELECT json_object('district', district, 'block', block) FROM block_spellings WHERE own_key = to_key
    ORDER BY block = shown_block DESC)
FROM block_merges;

INSERT INTO decisions (survey, kind, subject, version_seq)
SELECT 1, iif(verdict IS 'keep' AND NOT is_held, 'keep_old', 'accept_change') AS kind, child_id, seq
FROM imported_rows WHERE verdict IN ('keep', 'replace')
ORDER BY kind, is_held, verdict_order;

INSERT INTO decisions (survey, kind, subject, after_import)
SELECT 1,
  CASE kind WHEN 'gone' THEN 'accept_removal' WHEN 'gone_kept' THEN 'keep_removed' ELSE 'leave_out_' || kind END,
  id, (SELECT max(seq) FROM imports)
FROM old_decisions
WHERE kind <> 'gone' OR EXISTS (SELECT 1 FROM imported_rows WHERE child_id = id AND is_gone);

-- A dropped record counted while the kept one was left out. It becomes the kept one, so the total stays.
INSERT INTO decisions (survey, kind, subject, other)
SELECT 1, iif(dropped_child IS NULL, 'different_children', 'same_child'),
  iif(drops_a, child_a, child_b), iif(drops_a, child_b, child_a)
FROM (
  SELECT *, (dropped_child IS NOT child_b)
    <> EXISTS (SELECT 1 FROM imported_rows WHERE child_id = dropped_child AND is_counted) AS drops_a
  FROM pair_verdicts ORDER BY rowid);

-- A record dropped for two others would now make those two one child. That is asked afresh.
DELETE FROM decisions WHERE kind = 'same_child'
  AND seq NOT IN (SELECT min(seq) FROM decisions WHERE kind = 'same_child' GROUP BY subject)`;

const REPLACED = `imported_rows repeated_rows latest_visits unsettled_households unsettled_rows
  old_decisions block_merges block_spellings likely_pairs pair_search pair_verdicts row_tallies`;

export const RESENT_FILES = `
ALTER TABLE decisions RENAME TO old_decisions;
${TABLES};
${ROWS};
${DECISIONS};
${REPLACED.split(/\s+/)
  .map((table) => `DROP TABLE ${table}`)
  .join("; ")}`;

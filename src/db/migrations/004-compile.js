import { tallySql } from "./tally.js";

// Written out, since a migration must stay the same when the table of columns grows.
const CELLS = `household_id child_id district block village habitation household_no head_name
  religion community mother_tongue child_name gender dob age status school class
  last_class left_year reason cwsn disability_type certificate support surveyed_at
  surveyor_name device_tag`.split(/\s+/);

/** A UUID as 16 bytes, which lets a district's indexes fit in the page cache. */
export const packedId = (id) => `ifnull(unhex(${id}, '-'), ${id})`;

export const COMPILE = `
CREATE TABLE imports (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  file_name TEXT NOT NULL,
  imported_at TEXT NOT NULL,
  senders TEXT NOT NULL DEFAULT '',
  row_count INTEGER NOT NULL DEFAULT 0,
  rejected INTEGER NOT NULL DEFAULT 0,
  cut_short INTEGER NOT NULL DEFAULT 0,
  refusal TEXT
);

-- Each holds n rejections of one reason, as JSON: [[line, child, detail], ...].
CREATE TABLE import_rejections (
  import_seq INTEGER NOT NULL REFERENCES imports (seq) ON DELETE CASCADE,
  reason TEXT NOT NULL,
  n INTEGER NOT NULL,
  entries TEXT NOT NULL
);
CREATE INDEX rejections_by_import ON import_rejections (import_seq, reason);

-- The versions of each child. seq is the import and line that brought one first (see places.js).
-- The defaults are right for a child seen once; src/db/compile/settle.js works out the rest.
CREATE TABLE imported_rows (
  seq INTEGER PRIMARY KEY,
  arrival TEXT NOT NULL DEFAULT 'new',
  question TEXT,
  verdict TEXT,
  verdict_order INTEGER,
  is_held INTEGER NOT NULL DEFAULT 1,
  is_gone INTEGER NOT NULL DEFAULT 0,
  is_counted INTEGER NOT NULL DEFAULT 1,
  ${CELLS.map((cell) => `${cell} TEXT NOT NULL`).join(", ")}
);
CREATE INDEX rows_by_child ON imported_rows (child_id);
CREATE INDEX rows_by_household ON imported_rows (${packedId("household_id")});
CREATE INDEX later_versions ON imported_rows (seq, arrival) WHERE arrival <> 'new';
CREATE INDEX rows_in_question ON imported_rows (question) WHERE question IS NOT NULL;
CREATE INDEX rows_decided ON imported_rows (verdict_order) WHERE verdict_order IS NOT NULL;
CREATE INDEX rows_gone ON imported_rows (seq) WHERE is_gone;

-- A row that came again, cell for cell. Undo hands the stored version on to it.
CREATE TABLE repeated_rows (seq INTEGER PRIMARY KEY, row_seq INTEGER NOT NULL);
CREATE INDEX repeats_by_row ON repeated_rows (row_seq);

-- A household's last survey and the imports that held it. One that has a single survey time and
-- was never left out needs no row here.
CREATE TABLE latest_visits (
  id TEXT PRIMARY KEY,
  visited_at TEXT NOT NULL,
  imports TEXT NOT NULL
) WITHOUT ROWID;

-- Both are empty between transactions.
CREATE TABLE unsettled_households (id TEXT NOT NULL UNIQUE);
CREATE TABLE unsettled_rows (seq INTEGER PRIMARY KEY);

-- kind is child or household (left out), or gone or gone_kept (a child missing from a later file).
CREATE TABLE decisions (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  after_import INTEGER,
  UNIQUE (kind, id)
);

CREATE TABLE block_merges (from_key TEXT PRIMARY KEY, to_key TEXT NOT NULL) WITHOUT ROWID;

-- Each spelling of a block in the rows, and the block that it counts as.
CREATE TABLE block_spellings (
  district TEXT NOT NULL,
  block TEXT NOT NULL,
  own_key TEXT NOT NULL,
  block_key TEXT NOT NULL,
  shown_district TEXT NOT NULL,
  shown_block TEXT NOT NULL,
  PRIMARY KEY (district, block)
) WITHOUT ROWID;

-- The last search for children recorded twice. pair_search has a row for as long as that holds.
CREATE TABLE likely_pairs (child_a TEXT, child_b TEXT, PRIMARY KEY (child_a, child_b)) WITHOUT ROWID;
CREATE TABLE pair_search (is_current INTEGER NOT NULL);

-- dropped_child is the one of the two that is not counted, or NULL for different children.
CREATE TABLE pair_verdicts (
  child_a TEXT NOT NULL,
  child_b TEXT NOT NULL,
  dropped_child TEXT,
  UNIQUE (child_a, child_b)
);
CREATE INDEX verdicts_by_dropped ON pair_verdicts (dropped_child);

${tallySql("row_tallies", "imported_rows", ["is_counted", "district", "block", "status", "cwsn", "age", "reason"])}`;

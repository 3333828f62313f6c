import { YES_NO } from "../../config/answers.js";
import { OUTCOMES } from "../../config/followUps.js";
import { IN_OPEN_SURVEY, insertInSurvey, OPEN_SURVEY } from "../core/openSurvey.js";
import { fieldsSql, firstValue, labelSql, literal, updateRecord } from "../core/sql.js";
import { selectedSql } from "../output/selection.js";

const FIELDS = fieldsSql([
  "id",
  "childId",
  "date",
  "outcome",
  "school",
  "class",
  "note",
  "recordedBy",
  "recordedAt",
  "isTakenBack",
]);

export const ofRole = (role) => `${IN_OPEN_SURVEY} AND role = ${literal(role)}`;

/** The ID breaks a tie in the same way on every phone. */
export const LATEST_ENTRY_FIRST = "date DESC, unixepoch(recorded_at) DESC, id";

export const listEntries = (sql, role, childId) =>
  sql.all(
    `SELECT ${FIELDS} FROM follow_ups WHERE counted_id = ? AND ${ofRole(role)} ORDER BY ${LATEST_ENTRY_FIRST}`,
    [childId],
  );

export const insertEntry = (sql, role, entry) =>
  insertInSurvey(sql, "follow_ups", {
    ...entry,
    role,
    countedId: entry.childId,
    isOwn: true,
    isUnsent: true,
  });

export const takeEntryBack = (sql, role, id) =>
  updateRecord(
    sql,
    "follow_ups",
    id,
    { isTakenBack: true, isTakenBackHere: true, isUnsent: true },
    `${ofRole(role)} AND NOT is_taken_back`,
  );

// A deleted child's entries go into no file.
const hasItsChild = (role) =>
  role === "surveyor"
    ? `EXISTS (SELECT 1 FROM children WHERE id = child_id AND ${IN_OPEN_SURVEY})`
    : "1";

export const countUnsentEntries = (sql, role) =>
  firstValue(
    sql,
    `SELECT count(*) FROM follow_ups WHERE is_unsent AND ${ofRole(role)} AND ${hasItsChild(role)}`,
  );

export const hasFollowUps = async (sql, role) =>
  Boolean(await firstValue(sql, `SELECT 1 FROM follow_ups WHERE ${ofRole(role)} LIMIT 1`));

/** The query and parameters for the Follow-up sheet: every entry, or those of a `selection`'s children. */
export const followUpSheetRows = (role, selection) => [
  `SELECT id, counted_id AS child_id, date, ${labelSql("outcome", OUTCOMES)} AS outcome, school, class, note,
    recorded_by, recorded_at, ${labelSql("is_taken_back", YES_NO)} AS taken_back
  FROM follow_ups WHERE ${ofRole(role)} AND ${hasItsChild(role)}
    ${selection ? `AND counted_id IN (SELECT child_id FROM ${selectedSql(selection)})` : ""} ORDER BY seq`,
  selection ? selection.params : [],
];

const OUTCOME_CODE = `CASE cells ->> 3 ${OUTCOMES.options.map(({ code, label }) => `WHEN ${literal(label)} THEN ${literal(code)}`).join(" ")} END`;

/** `select` gives rows of the Follow-up sheet as `cells`, with `is_taken_back`. */
export const mergeEntries = (sql, role, select, params) =>
  sql.run(
    `INSERT INTO follow_ups (survey, role, id, child_id, counted_id, date, outcome, school, class, note, recorded_by, recorded_at, is_taken_back)
    SELECT ${OPEN_SURVEY}, ${literal(role)}, cells ->> 0, cells ->> 1, cells ->> 1, cells ->> 2, ${OUTCOME_CODE},
      cells ->> 4, cells ->> 5, cells ->> 6, cells ->> 7, cells ->> 8, is_taken_back
    FROM (${select}) WHERE true
    ON CONFLICT DO UPDATE SET child_id = excluded.child_id, counted_id = excluded.child_id,
      is_taken_back = excluded.is_taken_back OR is_taken_back_here`,
    params,
  );

export const SAYS_TAKEN_BACK = `cells ->> 9 = ${literal(YES_NO.labelOf(true))}`;

export const loadEntries = (sql, rows) =>
  mergeEntries(
    sql,
    "surveyor",
    `SELECT cells, ${SAYS_TAKEN_BACK} AS is_taken_back FROM (SELECT value AS cells FROM json_each(?))`,
    [JSON.stringify(rows)],
  );

import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { listed } from "../core/sql.js";

// Which children the next recount must judge. Marking too many costs only time.

export const markForRecount = (sql, select, params) =>
  sql.run(`INSERT OR IGNORE INTO to_recount ${select}`, params);

export const markChildren = (sql, ids) =>
  markForRecount(sql, "SELECT value FROM json_each(?)", [JSON.stringify(ids)]);

export const markAllForRecount = (sql) =>
  markForRecount(sql, `SELECT child_id FROM versions WHERE ${IN_OPEN_SURVEY}`);

/** `select` gives, as `id`, IDs that may each be a child's or a household's. */
export async function markNamed(sql, select, params) {
  for (const column of ["child_id", "household_id"]) {
    await markForRecount(
      sql,
      `SELECT child_id FROM (${select}) CROSS JOIN versions ON ${column} = id AND ${IN_OPEN_SURVEY}`,
      params,
    );
  }
}

/** The versions that the file `importSeq` holds. */
export const versionsIn = (importSeq) =>
  `(SELECT versions.* FROM copies CROSS JOIN versions ON seq = version_seq WHERE import_seq = ${importSeq})`;

const ITS_HOUSEHOLDS = `(SELECT DISTINCT household_id, survey FROM ${versionsIn("$import")})`;
const IS_IN_IT = "EXISTS (SELECT 1 FROM copies WHERE version_seq = seq AND import_seq = $import)";
export const IS_IN_ANOTHER =
  "EXISTS (SELECT 1 FROM copies WHERE version_seq = seq AND import_seq <> $import)";

// Those in which the file lacks a row that others have, or adds one to theirs.
const UNEVEN_HOUSEHOLDS = `
  SELECT child_id FROM (
    SELECT * FROM ${ITS_HOUSEHOLDS} own WHERE (
      SELECT NOT min(${IS_IN_IT}) OR sum(${IS_IN_ANOTHER}) NOT IN (0, count(*))
      FROM versions WHERE household_id = own.household_id AND survey = own.survey))
  CROSS JOIN versions USING (household_id, survey)`;

const LACKED_FROM_OTHERS = `
  SELECT child_id FROM versions WHERE seq IN (
    SELECT version_seq FROM copies WHERE import_seq IN ${listed("$others")}
    EXCEPT SELECT version_seq FROM copies WHERE import_seq = $import)`;

const ITS_REMOVED = `
  SELECT id FROM extra_copies CROSS JOIN extras ON seq = extra_seq
  WHERE import_seq = $import AND extra_copies.kind = 'removed'`;

const seqsOf = (files) => JSON.stringify(files.map(({ seq }) => seq));

const markAllIn = (sql, files) =>
  markForRecount(
    sql,
    `SELECT child_id FROM versions WHERE seq IN (SELECT version_seq FROM copies WHERE import_seq IN ${listed("?")})`,
    [seqsOf(files)],
  );

/** Those whom a new file speaks of by lacking them. Storing its rows has marked the rest. */
export async function markAfterImport(sql, file, { filesBySeq, filesBySender }) {
  if (filesBySeq.size === 1) return;
  const params = { $import: file.seq };
  const own = filesBySender.get(file.sender);
  await markForRecount(sql, UNEVEN_HOUSEHOLDS, params);
  if (file.about) await markNamed(sql, ITS_REMOVED, params);
  if (own.length === 1) return;
  // A late file, or one that joins two tags, changes what the sender's other files mean.
  if (own.at(-1) !== file || file.about?.earlierTags.length > 0)
    return void (await markAllIn(sql, own));
  if (file.about)
    await markForRecount(sql, `${LACKED_FROM_OTHERS} AND has_history`, {
      ...params,
      $others: seqsOf(own),
    });
  else
    await markForRecount(sql, LACKED_FROM_OTHERS, {
      ...params,
      $others: JSON.stringify(file.repeats),
    });
}

/** All whom a file speaks of, and who will still be there without it. */
export async function markBeforeUndo(sql, file, { filesBySeq, filesBySender }) {
  if (filesBySeq.size === 1) return;
  const params = { $import: file.seq };
  for (const column of ["child_id", "household_id"]) {
    await markForRecount(
      sql,
      `SELECT versions.child_id FROM (SELECT DISTINCT ${column}, survey FROM ${versionsIn("$import")})
      CROSS JOIN versions USING (${column}, survey) WHERE ${IS_IN_ANOTHER}`,
      params,
    );
  }
  await markNamed(sql, ITS_REMOVED, params);
  await markAllIn(
    sql,
    filesBySender.get(file.sender).filter((other) => other !== file),
  );
}

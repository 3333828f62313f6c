import { ANSWERS } from "../../config/decisions.js";
import { IN_OPEN_SURVEY, insertInSurvey } from "../core/openSurvey.js";
import { ROW_FIELDS } from "../core/rowFields.js";
import { firstColumn, firstValue, pageSql } from "../core/sql.js";
import { markForRecount, markNamed } from "./marks.js";
import { questionsLike } from "./questions.js";

export async function insertDecision(sql, decision) {
  await insertInSurvey(sql, "decisions", decision);
  await markNamed(sql, "SELECT ? AS id", [decision.subject]);
}

const exists = (column) =>
  `EXISTS (SELECT 1 FROM versions WHERE ${column} = $id AND ${IN_OPEN_SURVEY})`;

export const isReceived = (sql, $id) =>
  firstValue(sql, `SELECT ${exists("child_id")} OR ${exists("household_id")}`, { $id });

export const deleteDecisionsOn = (sql, kind, subject) =>
  sql.run(`DELETE FROM decisions WHERE subject = ? AND ${IN_OPEN_SURVEY} AND kind = ?`, [
    subject,
    kind,
  ]);

export const deletePairDecisions = (sql, [$a, $b]) =>
  sql.run(
    `DELETE FROM decisions WHERE subject IN ($a, $b) AND other IN ($a, $b) AND ${IN_OPEN_SURVEY}`,
    { $a, $b },
  );

/** Gives `answer`, "accept" or "decline", to the open questions like `which`, and gives their number. */
export async function answerQuestions(sql, which, answer, decidedAt) {
  const { where, params } = questionsLike(which);
  const kinds = Object.entries(ANSWERS).map(
    ([kind, answers]) => `WHEN '${kind}' THEN '${answers[answer]}'`,
  );
  await markForRecount(
    sql,
    `SELECT child_id FROM questions WHERE ${where} ORDER BY version_seq`,
    params,
  );
  const $batch = await firstValue(sql, "SELECT ifnull(max(seq), 0) + 1 FROM decisions");
  // An answer goes with what it was given to: a change's version, or else the file that raised it.
  const { changes } = await sql.run(
    `INSERT INTO decisions (survey, kind, subject, version_seq, import_seq, after_import, batch, decided_at)
    SELECT survey, CASE kind ${kinds.join(" ")} END, child_id, iif(kind = 'changed', version_seq, NULL),
      import_seq, (SELECT max(seq) FROM imports), $batch, $now
     FROM questions WHERE ${where} ORDER BY version_seq`,
    { ...params, $batch, $now: decidedAt },
  );
  return changes;
}

/** One decision by its `seq`, or all that were made in one tap by their `batch`. Gives their kinds. */
export async function deleteDecisions(sql, { seq, batch }) {
  const chosen = `decisions WHERE ${seq ? "seq" : "batch"} = ? AND ${IN_OPEN_SURVEY}`;
  await markNamed(sql, `SELECT subject AS id FROM ${chosen}`, [seq ?? batch]);
  const kinds = await firstColumn(sql, `SELECT DISTINCT kind FROM ${chosen}`, [seq ?? batch]);
  await sql.run(`DELETE FROM ${chosen}`, [seq ?? batch]);
  return kinds;
}

const anyVersion = (column) =>
  `(SELECT seq FROM versions WHERE ${column} = subject AND ${IN_OPEN_SURVEY} ORDER BY state IS NULL)`;

/** The latest first. A merge has `from` and `into`, and any other decision the `row` that it is about. */
export async function listDecisions(sql, page) {
  const decisions = await sql.all(`
    WITH page AS (SELECT * FROM decisions WHERE ${IN_OPEN_SURVEY} ORDER BY seq DESC ${pageSql(page)})
    SELECT page.seq, kind, subject, other, batch, batchSize, decided_at AS decidedAt, ${ROW_FIELDS}
    FROM page
    LEFT JOIN (SELECT batch, count(*) AS batchSize FROM decisions WHERE batch IN (SELECT batch FROM page) GROUP BY batch) USING (batch)
    LEFT JOIN versions ON versions.seq = coalesce(version_seq, ${anyVersion("child_id")}, ${anyVersion("household_id")})
    ORDER BY page.seq DESC`);
  return decisions.map(({ seq, kind, subject, other, batch, batchSize, decidedAt, ...row }) => ({
    seq,
    kind,
    batch,
    batchSize,
    decidedAt,
    ...(kind === "merge" ? { from: JSON.parse(subject), into: JSON.parse(other) } : { row }),
  }));
}

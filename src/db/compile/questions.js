import { firstRow, firstValue, pageSql } from "../core/sql.js";
import { ROW_FIELDS } from "../output/rowSource.js";
import { hasDecision } from "./counted.js";
import { importOf } from "./places.js";
import { unsettleRows } from "./settle.js";

const VERDICTS_AT_A_TIME = 10_000;

const CHANGED = "question = 'asked'";
const GONE = `is_gone AND is_counted AND NOT ${hasDecision("gone_kept", "child_id")}`;

/** The version that stands for each of these children, by ChildID. */
export async function findHeld(sql, childIds) {
  const rows = await sql.all(
    `SELECT ${ROW_FIELDS} FROM imported_rows WHERE child_id IN (SELECT value FROM json_each(?)) AND is_held`,
    [JSON.stringify(childIds)],
  );
  return new Map(rows.map((row) => [row.ChildID, row]));
}

export const countQuestions = (sql) =>
  firstRow(
    sql,
    `SELECT (SELECT count(*) FROM imported_rows WHERE ${CHANGED}) AS changed,
      (SELECT count(*) FROM imported_rows WHERE ${GONE}) AS gone`,
  );

export async function listChanges(sql, page) {
  const offers = await sql.all(
    `SELECT seq, (SELECT file_name FROM imports WHERE seq = ${importOf("offer.seq")}) AS fileName, ${ROW_FIELDS}
    FROM imported_rows offer WHERE ${CHANGED} ORDER BY seq ${pageSql(page)}`,
  );
  const held = await findHeld(
    sql,
    offers.map(({ ChildID }) => ChildID),
  );
  return offers.map(({ seq, fileName, ...offered }) => ({
    seq,
    fileName,
    offered,
    held: held.get(offered.ChildID),
  }));
}

export const listGone = (sql, page) =>
  sql.all(
    `SELECT seq, ${ROW_FIELDS}, (SELECT visited_at FROM latest_visits WHERE id = household_id) AS revisitedAt
    FROM imported_rows WHERE ${GONE} ORDER BY seq ${pageSql(page)}`,
  );

/**
 * `verdict` is "keep" or "replace", for the change `seq`. For a null `seq` it is for every change,
 * and the versions waiting behind one that replaces are passed over.
 */
export async function decideChanges(sql, verdict, seq) {
  const [condition, params] =
    seq === null
      ? ["question IS NOT NULL", {}]
      : [
          `child_id = (SELECT child_id FROM imported_rows WHERE seq = $seq AND ${CHANGED}) AND question <> 'waiting'`,
          { $seq: seq },
        ];
  await unsettleRows(sql, condition, params);
  const $order = await firstValue(
    sql,
    "SELECT ifnull(max(verdict_order), 0) + 1 FROM imported_rows WHERE verdict_order IS NOT NULL",
  );
  // In pages, since SQLite keeps in memory a copy of all that one statement changes.
  for (let $after = 0; $after !== null;) {
    const page = `SELECT seq FROM unsettled_rows WHERE seq > $after ORDER BY seq LIMIT ${VERDICTS_AT_A_TIME}`;
    await sql.run(
      `UPDATE imported_rows SET verdict_order = $order,
        verdict = iif(question = 'waiting' AND $verdict = 'replace', 'passed_over', $verdict)
      WHERE seq IN (${page})`,
      { $after, $order, $verdict: verdict },
    );
    $after = await firstValue(sql, `SELECT max(seq) FROM (${page})`, { $after });
  }
}

/** For the child `seq`, or for all who have gone if that is null. */
export async function decideGone(sql, isKept, seq) {
  const condition = `${GONE} AND ifnull($seq, seq) = seq`;
  await unsettleRows(sql, condition, { $seq: seq });
  await sql.run(
    `INSERT INTO decisions SELECT $kind, child_id, (SELECT max(seq) FROM imports) FROM imported_rows WHERE ${condition}`,
    { $seq: seq, $kind: isKept ? "gone_kept" : "gone" },
  );
}

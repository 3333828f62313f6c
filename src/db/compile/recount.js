import { judgeChild } from "../../domain/compile/judgeChild.js";
import { droppedDuplicates } from "../../domain/compile/sameChild.js";
import { IN_OPEN_SURVEY, OPEN_SURVEY } from "../core/openSurvey.js";
import { firstColumn, firstValue, jsonRows, updateRecords } from "../core/sql.js";
import { refreshExtras } from "./extras.js";
import { addRepeats, loadReceived } from "./files.js";
import { loadHistories } from "./histories.js";
import { markAfterImport } from "./marks.js";
import { refreshPlaces } from "./places.js";
import {
  addReceivedEntries,
  moveEntriesToKept,
  rebuildReceivedEntries,
} from "./receivedFollowUps.js";

const CHILDREN_AT_A_TIME = 500;

const NEXT = `SELECT child_id FROM to_recount ORDER BY rowid LIMIT ${CHILDREN_AT_A_TIME}`;

/** The versions whose stored state differs from the judgement. */
function changedVersions({ versions, decisions, current, state, questions, withdrawnIn }) {
  const hasHistory = Number(
    versions.length + decisions.length + questions.length + withdrawnIn.length > 1,
  );
  return versions.flatMap((version) => {
    const own = version === current ? state : null;
    if (version.state === own && version.hasHistory === hasHistory) return [];
    return [{ seq: version.seq, state: own, isCounted: own === "counted", hasHistory }];
  });
}

async function replaceRows(sql, table, columns, rows) {
  await sql.exec(`DELETE FROM ${table} WHERE child_id IN (${NEXT}) AND ${IN_OPEN_SURVEY}`);
  if (rows.length === 0) return;
  await sql.run(
    `INSERT INTO ${table} (survey, ${columns}) SELECT ${OPEN_SURVEY}, * FROM (${jsonRows("?", columns)})`,
    [JSON.stringify(rows)],
  );
}

async function judgeNextChildren(sql, received) {
  const histories = await loadHistories(sql, await firstColumn(sql, NEXT), received.filesBySeq);
  const children = histories.map((child) => Object.assign(child, judgeChild(child, received)));
  await updateRecords(sql, "versions", children.flatMap(changedVersions));
  await replaceRows(
    sql,
    "questions",
    ["child_id", "kind", "import_seq", "version_seq", "doubt"],
    children.flatMap(({ id, current, questions }) =>
      questions.map(({ kind, file, version = current, doubt }) => [
        id,
        kind,
        file.seq,
        version.seq,
        doubt,
      ]),
    ),
  );
  await replaceRows(
    sql,
    "withdrawals",
    ["child_id", "import_seq"],
    children.flatMap(({ id, withdrawnIn }) => withdrawnIn.map(({ seq }) => [id, seq])),
  );
  await sql.exec(`DELETE FROM to_recount WHERE child_id IN (${NEXT})`);
}

const stateOf = (id) =>
  `(SELECT state FROM versions WHERE child_id = ${id} AND ${IN_OPEN_SURVEY} AND state IS NOT NULL)`;
const DROPPED = `child_id IN (SELECT child_id FROM dropped_duplicates WHERE ${IN_OPEN_SURVEY}) AND ${IN_OPEN_SURVEY}`;

async function dropDuplicates(sql) {
  const pairs = await sql.all(`
    SELECT subject AS dropped, other AS kept, ${stateOf("subject")} AS droppedState, ${stateOf("other")} AS keptState
    FROM decisions WHERE kind = 'same_child' AND ${IN_OPEN_SURVEY} ORDER BY seq`);
  const states = new Map(
    pairs.flatMap((pair) => [
      [pair.dropped, pair.droppedState],
      [pair.kept, pair.keptState],
    ]),
  );
  await sql.exec(`
    UPDATE versions SET is_counted = 1 WHERE ${DROPPED} AND state = 'counted';
    DELETE FROM dropped_duplicates WHERE ${IN_OPEN_SURVEY}`);
  await sql.run(
    `INSERT INTO dropped_duplicates SELECT id, ${OPEN_SURVEY}, kept FROM (${jsonRows("?", ["id", "kept"])})`,
    [JSON.stringify(droppedDuplicates(pairs, (id) => states.get(id)))],
  );
  await sql.exec(`UPDATE versions SET is_counted = 0 WHERE ${DROPPED}`);
}

/**
 * The one step after any change to files or decisions: it works out again which versions count,
 * where they count, and what the officer is asked. `newFiles` are those just stored.
 */
export async function recount(sql, { newFiles = [], isAfterUndo, checkpoint } = {}) {
  const received = await loadReceived(sql);
  await addRepeats(sql, received);
  for (const seq of newFiles) await markAfterImport(sql, received.filesBySeq.get(seq), received);

  const marked = await firstValue(sql, "SELECT count(*) FROM to_recount");
  for (let done = 0; done < marked; done += CHILDREN_AT_A_TIME) {
    await checkpoint?.(done, marked);
    await judgeNextChildren(sql, received);
  }
  await dropDuplicates(sql);
  await refreshPlaces(sql);
  await refreshExtras(sql, received.filesBySeq);
  await (isAfterUndo ? rebuildReceivedEntries(sql) : addReceivedEntries(sql, newFiles));
  await moveEntriesToKept(sql);
}

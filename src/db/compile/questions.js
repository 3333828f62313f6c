import { ANSWERS } from "../../config/decisions.js";
import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { ROW_FIELDS } from "../core/rowFields.js";
import { allOf, firstRow, listed, pageSql } from "../core/sql.js";
import { CURRENT_ROWS, findCurrent } from "./compiledRows.js";

const OPEN = `questions WHERE ${IN_OPEN_SURVEY}`;

const COUNTS = [
  ...Object.keys(ANSWERS).map((kind) => `count(*) FILTER (WHERE kind = '${kind}') AS ${kind}`),
  "count(*) FILTER (WHERE doubt IS NULL) AS acceptable",
].join(", ");

/** `which` narrows the questions by any of `kind`, `childId`, `files` and `isBeyondDoubt`. */
export const questionsLike = ({ kind, childId, files, isBeyondDoubt }) =>
  allOf([
    [IN_OPEN_SURVEY],
    kind && ["kind = $kind", { $kind: kind }],
    childId && ["child_id = $child", { $child: childId }],
    files && [`import_seq IN ${listed("$files")}`, { $files: JSON.stringify(files) }],
    isBeyondDoubt && ["doubt IS NULL"],
  ]);

/** The children waiting as `changed`, `removed` and `missing`, and those `acceptable` all at once. */
export const countQuestions = (sql) => firstRow(sql, `SELECT ${COUNTS} FROM ${OPEN}`);

export const countQuestionsByFile = (sql) =>
  sql.all(`SELECT import_seq AS seq, ${COUNTS} FROM ${OPEN} GROUP BY import_seq`);

/** Each has the `row` asked about, the `current` one, and any that it was dropped for, `keptInstead`. */
export async function listQuestions(sql, page, which) {
  const { where, params } = questionsLike(which);
  const questions = await sql.all(
    `SELECT doubt, (SELECT file_name FROM imports WHERE seq = import_seq) AS fileName, kept_id AS keptId, ${ROW_FIELDS}
    FROM (SELECT doubt, import_seq, version_seq FROM questions WHERE ${where} ORDER BY version_seq ${pageSql(page)})
    CROSS JOIN versions ON seq = version_seq LEFT JOIN dropped_duplicates USING (child_id, survey) ORDER BY seq`,
    params,
  );
  const current = await findCurrent(
    sql,
    questions.flatMap(({ ChildID, keptId }) => [ChildID, keptId]),
  );
  return questions.map(({ doubt, fileName, keptId, ...row }) => ({
    doubt,
    fileName,
    row,
    current: current.get(row.ChildID),
    keptInstead: current.get(keptId) ?? null,
  }));
}

/** The records that were dropped as duplicates of this child, and whether a change waits on each. */
export const listDroppedFor = (sql, childId) =>
  sql.all(
    `SELECT ${ROW_FIELDS}, EXISTS (SELECT 1 FROM ${OPEN} AND child_id = own.child_id AND kind = 'changed') AS hasChange
    FROM dropped_duplicates own CROSS JOIN (${CURRENT_ROWS}) USING (child_id, survey) WHERE kept_id = ?`,
    [childId],
  );

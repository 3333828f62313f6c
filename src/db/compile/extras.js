import { compareBy, lastBy } from "../../utils/compare.js";
import { groupBy } from "../../utils/groupBy.js";
import { IN_OPEN_SURVEY, OPEN_SURVEY } from "../core/openSurvey.js";
import { updateRecords } from "../core/sql.js";

// What a file says besides its children's rows. An extra is a list of cells that starts with an ID.

// The OFFSET has SQLite take each ID out only once.
const GIVEN =
  "(SELECT value ->> 0 AS given_id, value AS given_cells FROM json_each($rows) LIMIT -1 OFFSET 0)";
const SAME_ID = `kind = $kind AND id = given_id AND ${IN_OPEN_SURVEY}`;

/** Like a version, an extra is stored once however many files hold it. */
export async function storeExtras(sql, importSeq, kind, rows) {
  const lastOfEachId = [...new Map(rows.map((cells) => [cells[0], cells])).values()];
  const params = { $kind: kind, $rows: JSON.stringify(lastOfEachId) };
  await sql.run(
    `INSERT OR FAIL INTO extras (survey, kind, id, cells, is_outdated)
    SELECT ${OPEN_SURVEY}, $kind, given_id, given_cells, EXISTS (SELECT 1 FROM extras WHERE ${SAME_ID})
    FROM ${GIVEN} WHERE NOT EXISTS (SELECT 1 FROM extras WHERE ${SAME_ID} AND cells = given_cells)`,
    params,
  );
  await sql.run(
    `INSERT OR IGNORE INTO extra_copies SELECT $import, $kind, seq
    FROM ${GIVEN} CROSS JOIN extras ON ${SAME_ID} AND cells = given_cells`,
    { ...params, $import: importSeq },
  );
}

const RIVALS = `
  SELECT DISTINCT rival.seq, rival.kind, rival.id
  FROM extras outdated CROSS JOIN extras rival USING (kind, id, survey)
  WHERE outdated.is_outdated AND outdated.${IN_OPEN_SURVEY}`;

/** Of the extras with one ID, the latest file's stands. `filesBySeq` gives each file's rank. */
export async function refreshExtras(sql, filesBySeq) {
  const rivals = await sql.all(`
    SELECT *, (SELECT json_group_array(import_seq) FROM extra_copies WHERE extra_seq = seq) AS files
    FROM (${RIVALS})`);
  const byFile = compareBy(({ files }) =>
    Math.max(...JSON.parse(files).map((seq) => filesBySeq.get(seq).rank)),
  );
  const groups = [...groupBy(rivals, ({ kind, id }) => kind + id).values()];
  await updateRecords(
    sql,
    "extras",
    groups.flatMap((group) => {
      const latest = lastBy(group, byFile);
      return group.map(({ seq }) => ({ seq, isOutdated: seq !== latest.seq }));
    }),
  );
}

export async function removeExtras(sql, $import) {
  await sql.run(
    `DELETE FROM extras WHERE seq IN (SELECT extra_seq FROM extra_copies WHERE import_seq = $import)
      AND NOT EXISTS (SELECT 1 FROM extra_copies WHERE extra_seq = seq AND import_seq <> $import)`,
    { $import },
  );
  await sql.run("DELETE FROM extra_copies WHERE import_seq = $import", { $import });
}

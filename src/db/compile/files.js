import { rankFiles } from "../../domain/compile/files.js";
import { createRowFacts } from "../../domain/compile/rowFacts.js";
import { groupBy } from "../../utils/groupBy.js";
import { IN_OPEN_SURVEY, insertInSurvey } from "../core/openSurvey.js";
import { fieldsSql, firstColumn, firstValue, jsonRows, updateRecords } from "../core/sql.js";
import { versionsIn } from "./marks.js";
import { forEachStoredPage } from "./versions.js";

const NO_ROWS = createRowFacts().result();

const FIELDS = fieldsSql([
  "seq",
  "pick",
  "fileName",
  "importedAt",
  "rowCount",
  "accepted",
  "rejected",
  "cutShort",
  "refusal",
  "about",
  "rowFacts",
]);

/** Every file of the survey, refused ones too, in order of arrival. */
export async function listFiles(sql) {
  const files = await sql.all(`SELECT ${FIELDS} FROM imports WHERE ${IN_OPEN_SURVEY} ORDER BY seq`);
  return files.map(({ about, rowFacts, ...file }) => ({
    ...file,
    ...(JSON.parse(rowFacts) ?? NO_ROWS),
    about: JSON.parse(about),
  }));
}

/** The files that went in, as `rankFiles` gives them. */
export async function loadReceived(sql) {
  const files = rankFiles((await listFiles(sql)).filter(({ refusal }) => !refusal));
  return {
    files,
    filesBySeq: new Map(files.map((file) => [file.seq, file])),
    filesBySender: groupBy(files, ({ sender }) => sender),
  };
}

/** Gives each file `repeats`: its sender's earlier files with which it shares a household. */
export async function addRepeats(sql, { files, filesBySender }) {
  const pairs = files
    .filter(({ about }) => !about)
    .flatMap(({ seq, sender, rank }) =>
      filesBySender
        .get(sender)
        .filter((other) => other.rank < rank)
        .map((earlier) => [seq, earlier.seq]),
    );
  await sql.run(
    `INSERT INTO overlaps SELECT later, earlier, EXISTS (
      SELECT 1 FROM ${versionsIn("pair.later")} CROSS JOIN versions other USING (household_id, survey)
      CROSS JOIN copies ON version_seq = other.seq AND import_seq = pair.earlier)
    FROM (${jsonRows("?", ["later", "earlier"])} EXCEPT SELECT later, earlier FROM overlaps) pair`,
    [JSON.stringify(pairs)],
  );
  const shared = groupBy(
    await sql.all("SELECT later, earlier FROM overlaps WHERE share_household"),
    ({ later }) => later,
  );
  for (const file of files)
    file.repeats = (shared.get(file.seq) ?? []).map(({ earlier }) => earlier);
}

export const nextPick = (sql) => firstValue(sql, "SELECT ifnull(max(pick), 0) + 1 FROM imports");

export const insertImport = async (sql, file) =>
  (await insertInSurvey(sql, "imports", file)).lastInsertRowId;

export const finishImport = (sql, seq, { about, rowFacts, ...counts }) =>
  updateRecords(sql, "imports", [
    { seq, ...counts, about: about && JSON.stringify(about), rowFacts: JSON.stringify(rowFacts) },
  ]);

/** For the files that schema 4 stored without them. */
export async function addMissingRowFacts(sql) {
  const lacking = `SELECT seq FROM imports WHERE ${IN_OPEN_SURVEY} AND row_facts IS NULL`;
  for (const seq of await firstColumn(sql, lacking)) {
    const facts = createRowFacts();
    await forEachStoredPage(sql, versionsIn(seq), (rows) => rows.forEach(facts.add));
    await updateRecords(sql, "imports", [{ seq, rowFacts: JSON.stringify(facts.result()) }]);
  }
}

export const countFiles = (sql) =>
  firstValue(sql, `SELECT count(*) FROM imports WHERE ${IN_OPEN_SURVEY}`);

/** Each survey, with the `middle` time of its files and the `{ tag, surveyId }` of its `workbooks`. */
export async function listSurveysReceived(sql) {
  const surveys = await sql.all(`
    SELECT seq, name, started_at AS startedAt, is_open AS isOpen,
      (SELECT json_group_array(time ORDER BY time) ->> (count(*) / 2) FROM (
        SELECT (row_facts ->> 'firstSurveyed' + row_facts ->> 'lastSurveyed') / 2 AS time
        FROM imports WHERE survey = surveys.seq AND time IS NOT NULL)) AS middle,
      (SELECT json_group_array(json_object('tag', about ->> 'tag', 'surveyId', about ->> 'surveyId'))
        FROM imports WHERE survey = surveys.seq AND about IS NOT NULL) AS workbooks
    FROM surveys ORDER BY seq`);
  return surveys.map((survey) => ({
    ...survey,
    workbooks: JSON.parse(survey.workbooks),
  }));
}

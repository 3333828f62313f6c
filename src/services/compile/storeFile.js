import { storeExtras } from "../../db/compile/extras.js";
import { finishImport, insertImport, listSurveysReceived } from "../../db/compile/files.js";
import { insertRejections } from "../../db/compile/rejections.js";
import { storeRows } from "../../db/compile/versions.js";
import { AT } from "../../domain/columns.js";
import { createRowFacts } from "../../domain/compile/rowFacts.js";
import { createMiddleDay, surveyForFile } from "../../domain/surveys/surveyForFile.js";
import { localTime, timestampOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";

/** Gives the function that throws `other_survey`, with the `route`, for a file that belongs elsewhere or must be asked about. */
export async function createSurveyCheck(sql) {
  const surveys = await listSurveysReceived(sql);
  const open = surveys.find(({ isOpen }) => isOpen);
  return (file, { about, middleDay }) => {
    const route = !file.survey && surveyForFile({ about, middleDay }, surveys);
    if (route && (route.doubt || route.survey !== open)) {
      throw Object.assign(new AppError("other_survey", "This file is of another survey."), {
        route: { ...route, surveys, middleDay },
      });
    }
    open.middle ??= middleDay && Date.parse(middleDay);
    if (about) open.workbooks.push(about);
  };
}

/** Stores one file in the open survey, and gives its `seq`. */
export async function storeFile(sql, file, { clock, report, checkSurvey }) {
  const seq = await insertImport(sql, {
    fileName: file.name,
    pick: file.pick,
    importedAt: timestampOf(clock),
    refusal: file.refusal ?? null,
  });
  if (file.refusal) return seq;

  const { openSurveyFile } = await import("../../formats/import/openSurveyFile.js");
  const { about, read } = await openSurveyFile(file, {
    ...localTime(clock),
    pause: () => report(0),
  });
  const counts = { rowCount: 0, accepted: 0, rejected: 0 };
  const [middle, facts] = [createMiddleDay(), createRowFacts()];
  const onExtras = (kind, rows) => storeExtras(sql, seq, kind, rows);

  async function onPiece({ rows, rejected, bytesRead }) {
    if (rows.length > 0) counts.accepted += await storeRows(sql, seq, rows);
    if (rejected.length > 0) {
      await insertRejections(sql, seq, rejected);
      await onExtras(
        "rejected",
        rejected.flatMap(({ ids }) => ids.map((id) => [id])),
      );
    }
    rows.forEach((row) => middle.add(row[AT.SurveyedAt]));
    rows.forEach(facts.add);
    counts.rowCount += rows.length;
    counts.rejected += rejected.length;
    await report(bytesRead);
  }
  // A row of Details with nothing in it came up from a CSV, and must erase nothing.
  const saysSomething = (kind, cells) => kind !== "details" || cells.slice(1).some(Boolean);
  const { cutShort } = await read({
    onPiece,
    onExtras: (kind, rows) =>
      onExtras(
        kind,
        rows.filter((cells) => saysSomething(kind, cells)),
      ),
  });

  checkSurvey(file, { about, middleDay: middle.result() });
  await finishImport(sql, seq, { ...counts, cutShort, about, rowFacts: facts.result() });
  return seq;
}

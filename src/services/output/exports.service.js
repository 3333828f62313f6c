import { findProfile } from "../../db/account/profile.js";
import { listRows } from "../../db/output/childRows.js";
import {
  exportSelection,
  findExport,
  insertExport,
  listExports,
  markExported,
} from "../../db/output/exportLogs.js";
import { exportWarningAggregates, listExportWarnings } from "../../db/output/exportWarnings.js";
import { scanSelection, selectionOfKeys } from "../../db/output/selection.js";
import { countHouseholds } from "../../db/survey/householdList.js";
import { COLUMNS } from "../../domain/columns.js";
import { worksheetProblem } from "../../formats/export/worksheetLimit.js";
import { timestampOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";

const FIRST_ROWS = { offset: 0, limit: 3 };
const FIRST_WARNINGS = { offset: 0, limit: 20 };

async function countDraftsToSurvey(sql) {
  const { draft, noChildren } = await countHouseholds(sql);
  return draft - noChildren;
}

/** A screen keeps every choice that was made, so this drops those that the role and scope lack. */
async function planOf(
  sql,
  { format, scope = "all", fromDate, toDate, blockKey = null, finalise = false },
) {
  const { role } = await findProfile(sql);
  if (role === "officer") return { role, format, scope: "all", blockKey, finalised: false };
  return {
    role,
    format,
    scope,
    ...(scope === "range" && { fromDate, toDate }),
    finalised: finalise,
  };
}

async function preview(sql, plan) {
  const selection = exportSelection(plan);
  const { keys, flagged, ...counts } = await scanSelection(
    sql,
    selection,
    exportWarningAggregates(plan.role),
  );
  const first = selectionOfKeys(selection.source, keys.slice(0, FIRST_ROWS.limit));
  return {
    ...counts,
    draftsLeftOut: plan.scope === "all" ? 0 : await countDraftsToSurvey(sql),
    worksheetProblem: worksheetProblem(counts.childCount),
    firstRows: await listRows(sql, FIRST_ROWS, first),
    warnings: await listExportWarnings(sql, FIRST_WARNINGS, selection.source, flagged),
  };
}

/**
 * Survey files, for both roles. A request is `{ format, scope, finalise }`, with `fromDate` and
 * `toDate` for a range, or `blockKey` for one of an officer's blocks.
 */
export function createExportService({ device: { clock, crypto }, db, rowFiles }) {
  /** In one transaction with the file, so that nothing is logged or locked without it. */
  async function write(sql, { repeatOf, ...plan }, progress) {
    const selection = exportSelection({ ...plan, repeatOf });
    const request = { kind: "survey", format: plan.format, selection, columns: COLUMNS };
    const { uri, ...written } = await rowFiles.write(sql, request, progress);
    const log = { ...plan, ...written, id: crypto.uuid(), createdAt: timestampOf(clock) };
    const seq = await insertExport(sql, log);
    if (plan.role === "surveyor") await markExported(sql, seq, selection, plan.finalised);
    return { uri, ...written };
  }

  return {
    create: (request, progress) =>
      db.write(async (sql) => write(sql, await planOf(sql, request), progress)),

    /** A new file of a past export's households, as they now stand. It locks nothing. */
    again: (id, format, progress) =>
      db.write(async (sql) => {
        const log = await findExport(sql, id);
        if (!log) throw new AppError("not_found", "This export is no longer on this phone.");
        const { seq, ...past } = log;
        return write(sql, { ...past, format, finalised: false, repeatOf: seq }, progress);
      }),

    preview: (request) => db.read(async (sql) => preview(sql, await planOf(sql, request))),

    history: (page) =>
      db.read(async (sql) => listExports(sql, page, (await findProfile(sql)).role)),
  };
}

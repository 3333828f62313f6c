import { listRows } from "../db/childRows.js";
import {
  countFromDrafts,
  exportSelection,
  findExport,
  insertExport,
  listExports,
  markExported,
} from "../db/exportLogs.js";
import { countHouseholds } from "../db/householdList.js";
import { findProfile } from "../db/profile.js";
import { listSecondLooks } from "../db/secondLooks.js";
import { countSelection, FILE_ORDER } from "../db/selection.js";
import { COLUMNS } from "../formats/columns.js";
import { timestampOf } from "../utils/dates.js";
import { worksheetProblem } from "./rowFiles.service.js";

const FIRST_ROWS = { offset: 0, limit: 3 };
const FIRST_DOUBTS = { offset: 0, limit: 20 };

async function scopeOf(sql, request) {
  const { role } = await findProfile(sql);
  return { role, selection: exportSelection(role, request) };
}

/**
 * Survey files, for both roles. A request is `{ format, scope, finalise }`, with `fromDate` and
 * `toDate` for a range, or `blockKey` for one of an officer's blocks.
 */
export function createExportService({ device: { clock, crypto }, db, rowFiles }) {
  /** In one transaction with the file, so that nothing is logged or locked without it. */
  async function write(sql, request, progress) {
    const {
      format,
      scope = "all",
      fromDate = null,
      toDate = null,
      blockKey = null,
      finalise = false,
    } = request;
    const { role, selection } = await scopeOf(sql, request);
    const file = await rowFiles.write(
      sql,
      { kind: "survey", format, selection, columns: COLUMNS },
      progress,
    );
    const counts = await countSelection(sql, selection);
    const seq = await insertExport(sql, {
      id: crypto.uuid(),
      role,
      format,
      scope,
      ...(scope === "range" && { fromDate, toDate }),
      blockKey,
      fileName: file.fileName,
      ...counts,
      finalised: finalise,
      createdAt: timestampOf(clock),
    });
    if (role === "surveyor") await markExported(sql, seq, selection, finalise);
    return { ...file, ...counts };
  }

  return {
    create: (request, progress) => db.write((sql) => write(sql, request, progress)),

    /** A new file of a past export's households, as they now stand. */
    again: (id, format, progress) =>
      db.write(async (sql) => {
        const past = await findExport(sql, id);
        return write(sql, { ...past, format, repeatOf: past.seq }, progress);
      }),

    preview: (request) =>
      db.read(async (sql) => {
        const { role, selection } = await scopeOf(sql, request);
        const counts = await countSelection(sql, selection);
        const leavesDraftsOut = role === "surveyor" && request.scope !== "all";
        return {
          ...counts,
          fromDrafts: await countFromDrafts(sql, selection),
          draftsLeftOut: leavesDraftsOut ? (await countHouseholds(sql)).toFinish : 0,
          worksheetProblem: worksheetProblem(counts.childCount),
          firstRows: await listRows(sql, FIRST_ROWS, { ...selection, order: FILE_ORDER }),
          secondLooks: await listSecondLooks(sql, FIRST_DOUBTS, selection, role),
        };
      }),

    history: (page) =>
      db.read(async (sql) => listExports(sql, page, (await findProfile(sql)).role)),
  };
}

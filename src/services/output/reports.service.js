import { CHANGES_SINCE } from "../../config/childLists.js";
import { findProfile } from "../../db/account/profile.js";
import { hasFollowUps } from "../../db/followUps/entries.js";
import { filterSelection, withRowsFound } from "../../db/output/childFilter.js";
import { countRows } from "../../db/output/childRows.js";
import { countGroups, countHouseholdsByDay, totalsOf } from "../../db/output/groupCounts.js";
import { findSurveyBefore } from "../../db/surveys/surveys.js";
import { areaOf } from "../../domain/areas.js";
import {
  dimensionsOf,
  filterOfTable,
  tablesFor,
  tableWithCode,
} from "../../domain/tables/definitions.js";
import { fillTable } from "../../domain/tables/fillTable.js";
import { scopeTitle } from "../../domain/tables/headings.js";
import { tableSheet } from "../../formats/export/tableSheet.js";
import { fileNameOf } from "../../formats/fileNames.js";
import { formatDate, timestampOf } from "../../utils/dates.js";
import { createCheckpoint } from "../../utils/progress.js";
import { dotted } from "../../utils/text.js";
import { appendWorkbook } from "./appendWorkbook.js";
import { nothingToExport } from "./refusals.js";

export async function readTable(sql, code, scope) {
  const table = tableWithCode(code);
  const filter = filterOfTable(table, scope);
  return fillTable(table, filter, await countGroups(sql, filter, dimensionsOf(table)));
}

export async function readAllTables(sql, chosen, checkpoint) {
  const scope = await withRowsFound(sql, chosen);
  const { role } = await findProfile(sql);
  if ((await totalsOf(sql, { ...scope, period: null })).children === 0) throw nothingToExport();
  const wanted = tablesFor(role, await hasFollowUps(sql, role));
  const tables = [];
  for (const { code, title } of wanted) {
    await checkpoint(tables.length, wanted.length + 1, title);
    tables.push(await readTable(sql, code, scope));
  }
  return tables;
}

async function compareSurveys(sql, scope) {
  const before = await findSurveyBefore(sql);
  if (!before) return null;
  const groups = await countGroups(sql, scope, ["since"]);
  const counts = Object.fromEntries(groups.map(({ since, count }) => [since, count]));
  counts.not_found = await countRows(
    sql,
    await filterSelection(sql, { ...scope, since: "not_found" }),
  );
  return {
    name: before.name,
    counts: Object.fromEntries(CHANGES_SINCE.codes.map((code) => [code, counts[code] ?? 0])),
  };
}

/** The report's figures for a `scope`: a filter by block, village or surveyor, with a `period` for follow-up. */
export function createReportService({ device: { clock }, db, outbox }) {
  return {
    totals: (scope = {}) => db.read((sql) => totalsOf(sql, scope)),
    table: (code, scope = {}) => db.read((sql) => readTable(sql, code, scope)),
    householdsByDay: (scope = {}) => db.read((sql) => countHouseholdsByDay(sql, scope)),

    /** Null where there is no survey before the open one. */
    comparison: (scope = {}) => db.read((sql) => compareSurveys(sql, scope)),

    writeWorkbook: (scope, progress) =>
      db.read(async (sql) => {
        const [profile, now] = [await findProfile(sql), timestampOf(clock)];
        const tables = await readAllTables(sql, scope, createCheckpoint(clock, progress));
        const sheets = tables.map((table) =>
          tableSheet(table, dotted(scopeTitle(table.filter, areaOf(profile)), formatDate(now))),
        );
        return outbox.write(fileNameOf("tables", profile, now, "xlsx"), (append) =>
          appendWorkbook(sheets, append),
        );
      }),
  };
}

import { hasFollowUps } from "../../db/followUps/entries.js";
import { listRows } from "../../db/output/childRows.js";
import { countSentBefore, exportSelection } from "../../db/output/exportLogs.js";
import { exportWarningAggregates, listExportWarnings } from "../../db/output/exportWarnings.js";
import { scanSelection, selectionOfKeys } from "../../db/output/selection.js";
import { hasRemoved } from "../../db/output/sent.js";
import { countHouseholds } from "../../db/survey/householdList.js";
import { worksheetProblem } from "../../formats/export/worksheetLimit.js";

const FIRST_ROWS = { offset: 0, limit: 3 };
const FIRST_WARNINGS = { offset: 0, limit: 20 };

export async function previewExport(sql, plan, today) {
  const selection = exportSelection(plan);
  const { keys, flagged, ...counts } = await scanSelection(
    sql,
    selection,
    exportWarningAggregates(plan.role, today),
  );
  const first = selectionOfKeys(selection.source, keys.slice(0, FIRST_ROWS.limit));
  return {
    ...counts,
    sentBefore: plan.role === "surveyor" ? await countSentBefore(sql, selection) : 0,
    draftsLeftOut: plan.scope === "all" ? 0 : (await countHouseholds(sql)).draft,
    hasRemoved: await hasRemoved(sql, plan.role),
    hasFollowUps: await hasFollowUps(sql, plan.role),
    worksheetProblem: worksheetProblem(counts.childCount),
    firstRows: await listRows(sql, FIRST_ROWS, first),
    warnings: await listExportWarnings(sql, FIRST_WARNINGS, selection.source, flagged),
  };
}

import { findProfile } from "../../db/account/profile.js";
import {
  exportSelection,
  findExport,
  insertExport,
  listBlocksOfExport,
  listExports,
  lockUnchanged,
  markExported,
  nextExportNumber,
  updateExport,
} from "../../db/output/exportLogs.js";
import { closeExtraSheets, prepareExtraSheets } from "../../db/output/extraSheets.js";
import { scanSelection } from "../../db/output/selection.js";
import { countSentChildren, markSent } from "../../db/output/sent.js";
import { findOpenSurvey } from "../../db/surveys/surveys.js";
import { areaOf } from "../../domain/areas.js";
import { COLUMNS } from "../../domain/columns.js";
import { placeOfExport, scopeOfExport } from "../../domain/exports.js";
import { foldName } from "../../domain/names.js";
import { SHEETS } from "../../domain/sheets.js";
import { aboutSheet } from "../../formats/about.js";
import { fileNameOf } from "../../formats/fileNames.js";
import { timestampOf, todayOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { createCheckpoint } from "../../utils/progress.js";
import { previewExport } from "./exportPreview.js";

/** A screen keeps every choice that was made, so this drops those that the role and scope lack. */
async function planOf(
  sql,
  {
    format,
    scope = "all",
    fromDate,
    toDate,
    blockKey = null,
    village = null,
    surveyor = null,
    finalise = false,
  },
) {
  const { role } = await findProfile(sql);
  if (role === "officer")
    return { role, format, scope: "all", blockKey, village, surveyor, finalised: false };
  return {
    role,
    format,
    scope,
    ...(scope === "range" && { fromDate, toDate }),
    finalised: finalise,
  };
}

/** The sheets of the survey workbook that follow the spec's two. */
async function prepareFurtherSheets(sql, log, selection) {
  const profile = await findProfile(sql);
  const survey = await findOpenSurvey(sql);
  const extras = await prepareExtraSheets(sql, log, selection);
  // A surveyor's file may hold only what is new. An officer's is always whole.
  if (log.role === "surveyor")
    await markSent(sql, log.role, (await scanSelection(sql, selection)).keys);
  const sent = log.role === "surveyor" && (await countSentChildren(sql));
  return (childCount) => [
    { ...SHEETS.details, rows: selection.source.rows },
    ...extras,
    aboutSheet({
      name: profile.name,
      role: log.role,
      district: profile.activeDistrictName,
      block: profile.activeBlockName,
      tag: profile.deviceTag,
      earlierTags: profile.earlierTags.split(" "),
      nameInPlan: profile.nameInPlan,
      number: log.seq,
      madeAt: log.createdAt,
      scope: scopeOfExport(log),
      place: placeOfExport(log),
      surveyId: survey.id,
      surveyName: survey.name,
      childCount,
      sentCount: sent ? sent.count : childCount,
      sentCheck: sent ? sent.check : 0,
    }),
  ];
}

/**
 * Survey files, for both roles. A request is `{ format, scope, finalise }`, with `fromDate` and
 * `toDate` for a range. An officer's may name a `blockKey` and a `village` in it, or a `surveyor`.
 */
export function createExportService({ device: { clock, crypto }, db, areas, rowFiles }) {
  /** Null where the file takes the code of the active area. */
  async function codeOf(only, plan, profile) {
    if (!only) return null;
    if (plan.role === "surveyor") return only.blockKey.split("/").at(-1);
    return plan.blockKey || profile.activeBlockCode
      ? (await areas.named(only, areaOf(profile))).blockCode
      : null;
  }

  /** In one transaction with the file, so that nothing is logged or locked without it. */
  async function write(sql, plan, progress) {
    const { role, format } = plan;
    const profile = await findProfile(sql);
    const selection = exportSelection(plan);
    const blocks = await listBlocksOfExport(sql, selection);
    const only = blocks.length === 1 ? blocks[0] : null;
    const log = {
      ...plan,
      seq: await nextExportNumber(sql),
      id: crypto.uuid(),
      createdAt: timestampOf(clock),
      blockName: only?.block ?? null,
    };
    const fileName = fileNameOf(
      "survey",
      profile,
      log.createdAt,
      format,
      await codeOf(only, plan, profile),
    );

    // The slow part of the log comes before the file, so that Cancel leaves no file behind.
    await insertExport(sql, { ...log, fileName, householdCount: 0, childCount: 0 });
    if (role === "surveyor")
      await markExported(sql, log.seq, selection, createCheckpoint(clock, progress));
    const furtherSheets = format === "xlsx" && (await prepareFurtherSheets(sql, log, selection));
    const { uri, keys, ...written } = await rowFiles.write(
      sql,
      { fileName, format, selection, columns: COLUMNS, furtherSheets },
      progress,
    );
    if (furtherSheets) await closeExtraSheets(sql, role);
    await markSent(sql, role, keys);
    await updateExport(sql, log.id, written);
    if (plan.finalised)
      await updateExport(sql, log.id, {
        lockedCount: await lockUnchanged(sql, plan.repeatOf ?? log.seq),
      });
    return { uri, id: log.id, ...written };
  }

  return {
    create: (request, progress) =>
      db.write(async (sql) => write(sql, await planOf(sql, request), progress)),

    /** A new file of a past export's households, as they now stand. `finalise` locks those that have not changed. */
    again: (id, { format, finalise }, progress) =>
      db.write(async (sql) => {
        const past = await findExport(sql, id);
        if (!past) throw new AppError("not_found", "This export is no longer on this phone.");
        // An earlier release folded a block's name less.
        const blockKey = past.blockKey && JSON.stringify(JSON.parse(past.blockKey).map(foldName));
        return write(
          sql,
          { ...(await planOf(sql, { ...past, blockKey, format, finalise })), repeatOf: past.seq },
          progress,
        );
      }),

    /** `way` is "shared" or "saved". */
    noteHandedOver: (id, way) => db.write((sql) => updateExport(sql, id, { handedOver: way })),

    preview: (request) =>
      db.read(async (sql) => previewExport(sql, await planOf(sql, request), todayOf(clock))),

    history: (page) =>
      db.read(async (sql) => listExports(sql, page, (await findProfile(sql)).role)),
  };
}

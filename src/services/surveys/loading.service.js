import { MAX_LOADED_CHILDREN } from "../../config/limits.js";
import { findProfile, setActiveArea } from "../../db/account/profile.js";
import { loadEntries } from "../../db/followUps/entries.js";
import { hasAnyChild, insertChild } from "../../db/survey/children.js";
import { findHousehold, findNumberOwner, insertHousehold } from "../../db/survey/households.js";
import { listSurveys } from "../../db/surveys/surveys.js";
import { findToConfirm, insertToConfirm } from "../../db/surveys/toConfirm.js";
import { areaOf } from "../../domain/areas.js";
import { AT } from "../../domain/columns.js";
import { numberKeyOf } from "../../domain/householdNumbers.js";
import { carriedRecord } from "../../domain/surveys/carryForward.js";
import {
  entriesFromRows,
  householdsFromRows,
  isWholeRecord,
} from "../../domain/surveys/recordsFromRows.js";
import { createMiddleDay, isLongAgo } from "../../domain/surveys/surveyForFile.js";
import { countOfChildren } from "../../domain/wording.js";
import { CUT_SHORT } from "../../formats/importReport.js";
import { localTime, timestampOf, todayOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { groupBy } from "../../utils/groupBy.js";
import { memoize } from "../../utils/memoize.js";
import { createCheckpoint } from "../../utils/progress.js";
import { sumBy } from "../../utils/sum.js";
import { requireRunningSurvey } from "../survey/householdChecks.js";

const refusal = (message) => new AppError("file_refused", message);

/** What each household would come in as: "known", "completed", "draft" or "toConfirm", and whether its number clashes. */
async function sortOut(sql, households, isEarlier) {
  const numbers = new Set();
  const sorted = [];
  for (const { household, children } of households) {
    const isKnown =
      (await findHousehold(sql, household.id)) ||
      (await hasAnyChild(
        sql,
        children.map(({ id }) => id),
      )) ||
      (isEarlier && (await findToConfirm(sql, household.id)));
    const number = `${household.districtCode} ${household.blockCode} ${numberKeyOf(household.householdNo)}`;
    const hasClash =
      !isKnown &&
      household.householdNo !== "" &&
      (numbers.has(number) ||
        (await findNumberOwner(sql, household, household.householdNo)) !== null);
    numbers.add(number);
    const asRunning = !hasClash && isWholeRecord(household, children) ? "completed" : "draft";
    sorted.push({
      household,
      children,
      hasClash,
      comesAs: (isKnown && "known") || (isEarlier ? "toConfirm" : asRunning),
    });
  }
  return sorted;
}

/** Loads a surveyor's households from a survey workbook, on a new phone or on taking over a village. */
export function createLoadingService({ device: { clock }, db, areas, inbox }) {
  async function readSheets(file, checkpoint) {
    const { openSurveyFile } = await import("../../formats/import/openSurveyFile.js");
    const { about, read } = await openSurveyFile(file, localTime(clock));
    const found = { about, rows: [], details: [], followUps: [] };
    const { cutShort } = await read({
      onExtras: (kind, rows) => rows.forEach((row) => found[kind]?.push(row)),
      onPiece({ rows, rejected, bytesRead }) {
        if (rejected.length > 0)
          throw refusal(
            `Row ${rejected[0].line} cannot be read. ${rejected[0].reason} Nothing was loaded.`,
          );
        rows.forEach((row) => found.rows.push(row));
        if (found.rows.length > MAX_LOADED_CHILDREN)
          throw refusal(
            `This file has over ${countOfChildren(MAX_LOADED_CHILDREN)}. Ask your officer for a workbook of one village or one surveyor.`,
          );
        return checkpoint(bytesRead, file.size);
      },
    });
    if (cutShort) throw refusal(CUT_SHORT);
    return found;
  }

  async function isOfEarlierSurvey({ about, rows }) {
    const own = (await db.read(listSurveys)).find(({ id }) => id === about?.surveyId);
    const middle = createMiddleDay();
    rows.forEach((row) => middle.add(row[AT.SurveyedAt]));
    return own
      ? !own.isOpen
      : middle.result() !== null && isLongAgo(middle.result(), todayOf(clock));
  }

  async function store(sql, { household, children, comesAs }, entries) {
    const { id: surveyorId, deviceTag } = await findProfile(sql);
    const now = timestampOf(clock);
    const times = { createdAt: now, updatedAt: now };
    if (comesAs === "toConfirm") {
      const followed = children.map((child) => ({
        ...child,
        entries: entriesFromRows(entries.get(child.id)),
      }));
      return insertToConfirm(sql, carriedRecord({ ...household, ...times }, followed));
    }
    // The officer has these already, so they raise no reminder.
    const state =
      comesAs === "completed"
        ? { state: comesAs, exportedSinceCompletion: true }
        : { completedAt: null };
    await insertHousehold(sql, { ...household, ...times, ...state, surveyorId, deviceTag });
    for (const child of children) await insertChild(sql, { ...child, ...times });
    return loadEntries(
      sql,
      children.flatMap(({ id }) => entries.get(id) ?? []),
    );
  }

  return {
    /** The contents of a picked file, for `preview` and `load`. `isEarlier` is a guess that the user may change. */
    async read(picked, progress) {
      const found = await inbox
        .withCopy(picked, {}, (file) => readSheets(file, createCheckpoint(clock, progress)))
        .finally(() => inbox.release([picked]));
      const active = areaOf(await db.read(findProfile));
      const areaOfPlace = memoize((place) => areas.named(JSON.parse(place), active));
      const households = [];
      for (const { place, household, children } of householdsFromRows(
        found.rows,
        new Map(found.details.map((row) => [row[0], row])),
      ))
        households.push({
          household: { ...household, ...(await areaOfPlace(JSON.stringify(place))) },
          children,
        });
      return { households, followUps: found.followUps, isEarlier: await isOfEarlierSurvey(found) };
    },

    async preview({ households, isEarlier }) {
      const sorted = await db.read((sql) => sortOut(sql, households, isEarlier));
      const count = (wanted) => sorted.filter(({ comesAs }) => comesAs === wanted).length;
      return {
        completed: count("completed"),
        draft: count("draft"),
        toConfirm: count("toConfirm"),
        known: count("known"),
        childCount: sumBy(sorted, ({ comesAs, children }) =>
          comesAs === "known" ? 0 : children.length,
        ),
        clashes: sorted.filter(({ hasClash }) => hasClash).map(({ household }) => household),
      };
    },

    /** Whole or not at all. Gives the number of households that came in. */
    load: ({ households, followUps, isEarlier }, progress) =>
      db.write(async (sql) => {
        await requireRunningSurvey(sql);
        const checkpoint = createCheckpoint(clock, progress);
        const entries = groupBy(followUps, ([, childId]) => childId);
        const coming = (await sortOut(sql, households, isEarlier)).filter(
          ({ comesAs }) => comesAs !== "known",
        );
        for (const [done, one] of coming.entries()) {
          if (done % 20 === 0) await checkpoint(done, coming.length);
          await store(sql, one, entries);
        }
        if (coming.length > 0 && !(await findProfile(sql)).activeBlockCode)
          await setActiveArea(sql, coming[0].household);
        return coming.length;
      }),
  };
}

import { listEntries } from "../../db/followUps/entries.js";
import { listChildren } from "../../db/survey/children.js";
import { countHouseholds } from "../../db/survey/householdList.js";
import { findLastSaved, forEachHouseholdPage } from "../../db/survey/households.js";
import {
  deleteSurvey,
  findOpenSurvey,
  firstYearOfSurvey,
  insertSurvey,
  isSurveyUnused,
  listSurveys,
  openSurvey,
  renameSurvey,
  withinSurvey,
} from "../../db/surveys/surveys.js";
import { insertToConfirm } from "../../db/surveys/toConfirm.js";
import { foldName } from "../../domain/names.js";
import { isDateUnset, requireDateSet } from "../../domain/phoneDate.js";
import { accessSchema } from "../../domain/schemas/access.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { carriedRecord } from "../../domain/surveys/carryForward.js";
import { isLongAgo } from "../../domain/surveys/surveyForFile.js";
import { timestampOf, todayOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { createCheckpoint } from "../../utils/progress.js";

/** The surveys on this phone, one of which is open. */
export function createSurveyService({ device: { clock, crypto }, db, access, autosave }) {
  /** The first survey needs a name only once there is a second. */
  async function nameFirst(sql, survey, takenName) {
    const year = await firstYearOfSurvey(sql);
    await renameSurvey(sql, survey.id, year && year !== takenName ? year : `Before ${takenName}`);
  }

  async function bringForward(sql, into, checkpoint) {
    const { all } = await countHouseholds(sql);
    let done = 0;
    await forEachHouseholdPage(sql, async (page) => {
      const records = [];
      for (const household of page.filter(
        ({ householdNo, headName }) => householdNo + headName !== "",
      )) {
        const children = await listChildren(sql, household.id);
        for (const child of children) child.entries = await listEntries(sql, "surveyor", child.id);
        records.push(carriedRecord(household, children));
        if (++done % 25 === 0) await checkpoint(done, all);
      }
      await withinSurvey(sql, into, async () => {
        for (const record of records) await insertToConfirm(sql, record);
      });
    });
  }

  return {
    /** Oldest first. Only the latest of several can be taken back, and only while it is unused. */
    list: () =>
      db.read(async (sql) => {
        const surveys = await listSurveys(sql);
        const latest = surveys.at(-1);
        const isUnused = surveys.length > 1 && (await isSurveyUnused(sql, latest.seq));
        return surveys.map((survey) => ({
          ...survey,
          isLatest: survey === latest,
          canTakeBack: survey === latest && isUnused,
        }));
      }),

    async open(seq) {
      await autosave.flush();
      await db.write(async (sql) => {
        if (!(await listSurveys(sql)).some((survey) => survey.seq === seq))
          throw new AppError("not_found", "This survey is no longer on this phone.");
        await openSurvey(sql, seq);
      });
    },

    async start(answers, progress) {
      const { surveyName: name, currentPin } = parseOrRefuse(
        accessSchema("surveyName", "currentPin"),
        answers,
      );
      requireDateSet(todayOf(clock));
      await access.checkPin(currentPin);
      await autosave.flush();
      await db.write(async (sql) => {
        const surveys = await listSurveys(sql);
        if (surveys.some((survey) => foldName(survey.name ?? "") === foldName(name)))
          throw new AppError("invalid", `There is already a survey named ${name}.`);
        const last = surveys.at(-1);
        await openSurvey(sql, last.seq);
        if (!last.name) await nameFirst(sql, last, name);
        await insertSurvey(sql, { id: crypto.uuid(), name, startedAt: timestampOf(clock) });
        const { seq } = await findOpenSurvey(sql);
        await withinSurvey(sql, last.seq, () =>
          bringForward(sql, seq, createCheckpoint(clock, progress)),
        );
      });
    },

    async takeBack(seq) {
      await autosave.flush();
      await db.write(async (sql) => {
        const surveys = await listSurveys(sql);
        if (surveys.length < 2 || surveys.at(-1).seq !== seq || !(await isSurveyUnused(sql, seq)))
          throw new AppError(
            "invalid",
            "Work has been done in this survey, so it cannot be taken back.",
          );
        await deleteSurvey(sql, seq);
      });
    },

    /** The day of the last household, if that was over six months ago. */
    async pausedSince() {
      const last = await db.read(findLastSaved);
      return last && !isDateUnset(last.updatedAt) && isLongAgo(last.updatedAt, todayOf(clock))
        ? last.updatedAt
        : null;
    },
  };
}

import { findProfile } from "../../db/account/profile.js";
import {
  countUnsentEntries,
  hasFollowUps,
  insertEntry,
  listEntries,
  takeEntryBack,
} from "../../db/followUps/entries.js";
import { filterSelection } from "../../db/output/childFilter.js";
import { countRows, findRow } from "../../db/output/childRows.js";
import { sourceOf } from "../../db/output/rowSource.js";
import { grandTotals } from "../../db/output/selection.js";
import { findPlan, findShare } from "../../db/plan/plans.js";
import { childSuggestions } from "../../db/survey/suggestions.js";
import { followUpSchema, outcomesFor, storedFollowUp } from "../../domain/followUps.js";
import { withPlannedSchools } from "../../domain/plan/share.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { timestampOf, todayOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";

async function findTimeline(sql, childId) {
  const source = await sourceOf(sql);
  const row = await findRow(sql, source, childId);
  if (!row) throw new AppError("not_found", "This child is no longer counted.");
  const entries = await listEntries(sql, source.role, childId);
  return { row, entries, outcomes: outcomesFor(row, entries) };
}

async function listSchools(sql, { Village }) {
  const { role } = await findProfile(sql);
  const planned = role === "officer" ? await findPlan(sql, role) : await findShare(sql);
  return withPlannedSchools(await childSuggestions(sql), planned, Village).schools;
}

/** Dated notes about a child. They change no survey answer and no survey count. */
export function createFollowUpService({ device: { clock }, db, autosave }) {
  /** An entry is saved as typing is, so it outlasts a full disk and the lock. */
  async function saveOrRetry(id, work) {
    autosave.schedule({ id }, () => db.write(async (sql) => work(sql, await findProfile(sql))));
    await autosave.flush();
  }

  const { unsavedForms: unsaved } = autosave;

  return {
    timeline: (childId) => db.read((sql) => findTimeline(sql, childId)),

    open: (childId) =>
      db.read(async (sql) => {
        const timeline = await findTimeline(sql, childId);
        return {
          ...timeline,
          typed: unsaved.get(childId),
          schools: await listSchools(sql, timeline.row),
        };
      }),

    keepTyped: (childId, typed) =>
      void (typed ? unsaved.set(childId, typed) : unsaved.delete(childId)),

    /** A form makes up the `id`, so a second try cannot make a second entry. */
    async add({ id, childId }, typed) {
      const { row, entries, outcomes } = await db.read((sql) => findTimeline(sql, childId));
      const values = parseOrRefuse(followUpSchema(todayOf(clock), row.SurveyedAt), typed);
      if (!outcomes.some(({ code }) => code === values.outcome))
        throw new AppError("invalid", "This outcome does not fit the child.");
      // Times go to the second, and of two entries on one day the later must stay the later.
      const instant = Math.max(
        clock.now(),
        ...entries
          .filter(({ date }) => date === values.date)
          .map(({ recordedAt }) => Date.parse(recordedAt) + 1000 || 0),
      );
      unsaved.delete(childId);
      await saveOrRetry(id, async (sql, { role, name }) => {
        if ((await listEntries(sql, role, childId)).some((entry) => entry.id === id)) return;
        await insertEntry(sql, role, {
          ...storedFollowUp(values),
          id,
          childId,
          recordedBy: name,
          recordedAt: timestampOf(clock, instant),
        });
      });
    },

    takeBack: (id) =>
      saveOrRetry(`${id} taken back`, (sql, { role }) => takeEntryBack(sql, role, id)),

    /** How many children are `due`, and how many entries are `unsent`. */
    summary: () =>
      db.read(async (sql) => {
        const selection = await filterSelection(sql, { list: "due", today: todayOf(clock) });
        const { role } = selection.source;
        // Until the first entry, every child who is out of school is due, and the tallies know how many.
        const hasStarted = await hasFollowUps(sql, role);
        return {
          hasStarted,
          due: hasStarted
            ? await countRows(sql, selection)
            : (await grandTotals(sql, selection.source)).outOfSchool,
          unsent: await countUnsentEntries(sql, role),
          unfinishedFor: [...unsaved.keys()].at(-1) ?? null,
        };
      }),
  };
}

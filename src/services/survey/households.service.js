import { findProfile } from "../../db/account/profile.js";
import { hasBeenSent } from "../../db/output/sent.js";
import { findShare } from "../../db/plan/plans.js";
import { deleteChildren, listChildren } from "../../db/survey/children.js";
import {
  deleteHousehold,
  findHousehold,
  findLastSaved,
  firstFreeNumber,
  insertHousehold,
  lastNumberIn,
} from "../../db/survey/households.js";
import { householdSuggestions } from "../../db/survey/suggestions.js";
import { deleteAllUnfinished } from "../../db/survey/unfinishedChildren.js";
import { isLatestSurveyOpen } from "../../db/surveys/surveys.js";
import { areaOf, inSameBlock } from "../../domain/areas.js";
import { numbersAfter } from "../../domain/householdNumbers.js";
import { addressAfter, withPlannedPlaces } from "../../domain/plan/share.js";
import {
  BLANK_HOUSEHOLD,
  NO_VISIT_OUTCOME,
  storedHousehold,
  typedHousehold,
  visitSchema,
} from "../../domain/schemas/household.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { timestampOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import {
  findEditable,
  findNumberClash,
  findWithChildren,
  requireNoneUnfinished,
  requireRunningSurvey,
} from "./householdChecks.js";

const holds = (household, values) =>
  Object.entries(values).every(([field, value]) => household[field] === value);

/** What a new household takes from the profile. */
async function newHousehold(sql, id) {
  await requireRunningSurvey(sql);
  const profile = await findProfile(sql);
  if (!profile.activeBlockCode)
    throw new AppError("no_area", "Choose your district and block first.");
  return {
    id,
    ...areaOf(profile),
    surveyorId: profile.id,
    deviceTag: profile.deviceTag,
  };
}

/** A new household's address: that of the one before it, or else where the plan has the surveyor. */
async function startingAddress(sql, { after, village: chosen }, area) {
  const share = await findShare(sql);
  const last = after ? await findHousehold(sql, after) : share && (await findLastSaved(sql));
  const planned = share && inSameBlock(share.area, area) ? share : null;
  const { village, habitation } = addressAfter(
    last && inSameBlock(last, area) ? last : null,
    planned,
    chosen,
  );
  if (village === undefined) return {};
  const number =
    (after && last?.householdNo) || (await lastNumberIn(sql, village)) || (planned?.prefix ?? "");
  return {
    village,
    habitation,
    householdNo: (await firstFreeNumber(sql, area, numbersAfter(number))) ?? "",
  };
}

async function requireNoChildren(sql, id) {
  if ((await listChildren(sql, id)).length > 0) {
    throw new AppError("invalid", "This household has children recorded. Delete them first.");
  }
  await requireNoneUnfinished(sql, id);
}

/** One household. A form makes up the id before there is a record, so a double tap cannot make two. */
export function createHouseholdService({ device: { clock }, db, autosave, householdStates }) {
  // These look untouched, but a reset household stays as a draft.
  const resetIds = new Set();

  /** What is still waiting to be saved is saved before `work` runs. */
  const onceSaved =
    (work) =>
    async (...args) => {
      await autosave.flush();
      return work(...args);
    };

  async function storeDraft(sql, id, typed) {
    const values = storedHousehold(typed);
    if (await findHousehold(sql, id)) return editIfChanged(sql, id, values);
    const now = timestampOf(clock);
    await insertHousehold(sql, {
      ...(await newHousehold(sql, id)),
      ...values,
      createdAt: now,
      updatedAt: now,
    });
  }

  async function editIfChanged(sql, id, values) {
    if (!holds(await findEditable(sql, id), values))
      await householdStates.applyEdit(sql, id, values);
  }

  const saveDraft = (id, typed) => db.write((sql) => storeDraft(sql, id, typed));

  return {
    saveDraft,
    saveSoon: (id, typed) => autosave.schedule({ id }, () => saveDraft(id, typed)),
    get: (id) => db.read((sql) => findWithChildren(sql, id)),

    /** What a form starts with. A new one may `start` `{ after }` a household, or in a `{ village }`. */
    open: onceSaved((id, start) =>
      db.read(async (sql) => {
        const household = await findWithChildren(sql, id);
        const area = household ?? (await newHousehold(sql, id));
        return {
          household,
          blockName: area.blockName,
          typed: household
            ? typedHousehold(household)
            : { ...BLANK_HOUSEHOLD, ...(await startingAddress(sql, start ?? {}, area)) },
          isReadOnly: household?.state === "exported" || !(await isLatestSurveyOpen(sql)),
          suggestions: withPlannedPlaces(await householdSuggestions(sql), await findShare(sql)),
        };
      }),
    ),

    /** Whether an export has held this household, or this child. */
    hasBeenSent: (id) => db.read((sql) => hasBeenSent(sql, id)),

    numberClash: (id, householdNo, village) =>
      db.read(async (sql) => {
        const household = (await findHousehold(sql, id)) ?? (await newHousehold(sql, id));
        return findNumberClash(
          sql,
          { ...household, village: village ?? household.village },
          storedHousehold({ householdNo }).householdNo,
        );
      }),

    complete: onceSaved((id) => db.write((sql) => householdStates.complete(sql, id))),

    /**
     * Notes why a draft could not be filled in, or with null takes that back. It is saved as typing
     * is, so a failure is shown and tried again.
     */
    async markVisit(id, answers) {
      const visit = answers ? parseOrRefuse(visitSchema, answers) : NO_VISIT_OUTCOME;
      await db.read(async (sql) => {
        if (!autosave.isWaiting(id)) await findEditable(sql, id);
        if (visit.visitOutcome === "no_children") await requireNoChildren(sql, id);
      });
      autosave.schedule({ id: `${id} visit`, householdId: id }, () =>
        db.write((sql) => editIfChanged(sql, id, visit)),
      );
      await autosave.flush();
    },

    reset(id) {
      const wasTypedIn = autosave.isWaiting(id);
      return autosave.dropAndClear(id, () =>
        db.write(async (sql) => {
          if (!wasTypedIn && !(await findHousehold(sql, id))) return;
          await storeDraft(sql, id, BLANK_HOUSEHOLD);
          await deleteChildren(sql, id);
          await deleteAllUnfinished(sql, id);
          await householdStates.applyEdit(sql, id, NO_VISIT_OUTCOME);
          resetIds.add(id);
        }),
      );
    },

    async remove(id) {
      await autosave.dropAndClear(id, () =>
        db.write(async (sql) => {
          if (!(await findHousehold(sql, id))) return;
          await findEditable(sql, id);
          await deleteHousehold(sql, id);
        }),
      );
      autosave.retire(id);
    },

    /** Leaves no record of a new household that still holds only what its form started with. */
    dropIfUntouched: onceSaved((id, startedWith) =>
      db.write(async (sql) => {
        const household = !resetIds.has(id) && (await findWithChildren(sql, id));
        if (!household || household.children.length + household.unfinished.length > 0) return;
        if (holds(household, { ...storedHousehold(startedWith), ...NO_VISIT_OUTCOME }))
          await deleteHousehold(sql, id);
      }),
    ),
  };
}

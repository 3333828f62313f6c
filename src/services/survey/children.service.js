import { findShare } from "../../db/plan/plans.js";
import { deleteChild, insertChild, listChildren, updateChild } from "../../db/survey/children.js";
import { childSuggestions } from "../../db/survey/suggestions.js";
import {
  deleteUnfinished,
  listUnfinished,
  putUnfinished,
} from "../../db/survey/unfinishedChildren.js";
import { recordedAge } from "../../domain/age.js";
import { requireDateSet } from "../../domain/phoneDate.js";
import { withPlannedSchools } from "../../domain/plan/share.js";
import {
  BLANK_CHILD,
  childSchema,
  differ,
  storedChild,
  typedChild,
} from "../../domain/schemas/child.js";
import { NO_VISIT_OUTCOME, noRoomForChild } from "../../domain/schemas/household.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { timestampOf, todayOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { findEditable } from "./householdChecks.js";

/** `untouched` is the form before any typing: the saved child, or a new one with a sibling's parents. */
async function findInFamily(sql, { householdId, id }) {
  const household = await findEditable(sql, householdId);
  const children = await listChildren(sql, householdId);
  const saved = children.find((child) => child.id === id);
  const sibling = children.at(-1);
  const untouched = saved
    ? typedChild(saved)
    : {
        ...BLANK_CHILD,
        motherName: sibling?.motherName ?? "",
        fatherName: sibling?.fatherName ?? "",
      };
  return { household, children, saved, untouched };
}

function requireRoom({ household, children }) {
  const message = noRoomForChild(household.memberCount, children.length);
  if (message) throw new AppError("no_room", message);
}

/** One child, named by `{ householdId, id }`. */
export function createChildService({ device: { clock, crypto }, db, autosave, householdStates }) {
  const keepUnfinished = (child, typed) =>
    db.write(async (sql) => {
      const { untouched } = await findInFamily(sql, child);
      if (!differ(typed, untouched)) return deleteUnfinished(sql, child.id);
      await putUnfinished(sql, child.householdId, child.id, typed);
      // Or an export could lock the household with this child left out for good.
      return householdStates.applyEdit(sql, child.householdId, NO_VISIT_OUTCOME);
    });

  return {
    keepUnfinished,
    keepSoon: (child, typed) => autosave.schedule(child, () => keepUnfinished(child, typed)),

    /** The id for one more child, if the household has room. */
    async reserve(householdId) {
      await autosave.flush();
      requireRoom(await db.read((sql) => findInFamily(sql, { householdId })));
      return crypto.uuid();
    },

    async open(child) {
      await autosave.flush();
      return db.read(async (sql) => {
        const { household, saved, untouched } = await findInFamily(sql, child);
        const unfinished = (await listUnfinished(sql, household.id)).find(
          ({ id }) => id === child.id,
        );
        return {
          headName: household.headName,
          isSaved: Boolean(saved),
          savedDob: saved?.dob,
          suggestions: withPlannedSchools(
            await childSuggestions(sql),
            await findShare(sql),
            household.village,
          ),
          untouched,
          typed: unfinished ? { ...BLANK_CHILD, ...unfinished.typed } : untouched,
        };
      });
    },

    async save(child, typed) {
      const today = todayOf(clock);
      requireDateSet(today);
      await autosave.flush();
      await db.write(async (sql) => {
        const family = await findInFamily(sql, child);
        const answers = storedChild(parseOrRefuse(childSchema(today, family.saved?.dob), typed));
        const ageYears = recordedAge(answers.dob, today);
        await deleteUnfinished(sql, child.id);
        // A completed household's ages go with its survey date, which a mere look does not move.
        const hasAged = family.household.state === "draft" && ageYears !== family.saved?.ageYears;
        if (!hasAged && !differ(typedChild(answers), family.untouched)) return;
        const now = timestampOf(clock);
        const values = { ...answers, ageYears, updatedAt: now };
        if (family.saved) {
          await updateChild(sql, child.id, values);
        } else {
          requireRoom(family);
          await insertChild(sql, {
            id: child.id,
            householdId: child.householdId,
            ...values,
            createdAt: now,
          });
        }
        await householdStates.applyEdit(sql, child.householdId, NO_VISIT_OUTCOME);
      });
    },

    /** Throws away what is half typed. A saved child stays as it was saved. */
    discard: ({ id }) =>
      autosave.dropAndClear(id, () => db.write((sql) => deleteUnfinished(sql, id))),

    async remove(child) {
      await autosave.dropAndClear(child.id, () =>
        db.write(async (sql) => {
          await findEditable(sql, child.householdId);
          await deleteUnfinished(sql, child.id);
          const { changes } = await deleteChild(sql, child.id);
          if (changes > 0) await householdStates.applyEdit(sql, child.householdId);
        }),
      );
      autosave.retire(child.id);
    },
  };
}

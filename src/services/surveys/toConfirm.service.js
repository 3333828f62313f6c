import { findProfile } from "../../db/account/profile.js";
import { deleteHousehold, findHousehold, insertHousehold } from "../../db/survey/households.js";
import { putUnfinished } from "../../db/survey/unfinishedChildren.js";
import {
  countToConfirm,
  findToConfirm,
  listToConfirm,
  nextToConfirm,
  setMovedAway,
} from "../../db/surveys/toConfirm.js";
import { ageOn } from "../../domain/age.js";
import { requireDateSet } from "../../domain/phoneDate.js";
import { validBirthDate } from "../../domain/schemas/birthDate.js";
import { childSchema, typedChild } from "../../domain/schemas/child.js";
import { storedHousehold } from "../../domain/schemas/household.js";
import { childrenToAsk } from "../../domain/surveys/carryForward.js";
import { compareBy } from "../../utils/compare.js";
import { timestampOf, todayOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { findEditable, findWithChildren, requireRunningSurvey } from "../survey/householdChecks.js";

async function findAwaited(sql, id) {
  const record = await findToConfirm(sql, id);
  if (!record) throw new AppError("not_found", "This household is not on the list to confirm.");
  return record;
}

/**
 * Last survey's households at their doors. The first answer makes one a draft whose children are
 * all unfinished, so none counts, and it cannot be completed, until each has been seen.
 */
export function createToConfirmService({ device: { clock }, db, autosave, children }) {
  const begin = (id) =>
    db.write(async (sql) => {
      if (await findHousehold(sql, id)) return;
      await requireRunningSurvey(sql);
      requireDateSet(todayOf(clock));
      const record = await findAwaited(sql, id);
      const { districtCode, districtName, blockCode, blockName } = record;
      const { id: surveyorId, deviceTag } = await findProfile(sql);
      const now = timestampOf(clock);
      await insertHousehold(sql, {
        id,
        districtCode,
        districtName,
        blockCode,
        blockName,
        ...storedHousehold(record),
        surveyorId,
        deviceTag,
        createdAt: now,
        updatedAt: now,
      });
      for (const child of childrenToAsk(record, todayOf(clock)))
        await putUnfinished(sql, id, child.id, child.typed);
      await setMovedAway(sql, id, false);
    });

  async function findDoor(sql, id) {
    const today = todayOf(clock);
    const record = await findAwaited(sql, id);
    const household = await findWithChildren(sql, id);
    const expected = childrenToAsk(record, today);
    const toAsk = household?.unfinished ?? expected;
    const confirmed = (household?.children ?? []).filter(
      (child) => !toAsk.some((each) => each.id === child.id),
    );
    const shown =
      (state) =>
      ({ id: childId, typed }) => {
        const dob = validBirthDate(typed.dob, today);
        return {
          id: childId,
          typed,
          age: dob && ageOn(dob, today),
          followUp: expected.find((child) => child.id === childId)?.followUp ?? null,
          state: state ?? (childSchema(today).safeParse(typed).success ? "likely" : "toAnswer"),
        };
      };
    const hasLeft = (child) => ![...toAsk, ...confirmed].some((each) => each.id === child.id);
    const placeOf = (child) => expected.findIndex((each) => each.id === child.id) + 1 || Infinity;
    return {
      household: household ?? record,
      children: [
        ...confirmed.map((child) => shown("confirmed")({ id: child.id, typed: typedChild(child) })),
        ...toAsk.map(shown()),
        ...expected.filter(hasLeft).map(shown("left")),
      ].sort(compareBy(placeOf)),
      nextId: await nextToConfirm(sql, id),
    };
  }

  async function door(id) {
    await autosave.flush();
    return db.read((sql) => findDoor(sql, id));
  }

  const typedOf = async ({ householdId, id }) =>
    (await door(householdId)).children.find((child) => child.id === id).typed;

  return {
    begin,
    door,
    counts: () => db.read(countToConfirm),
    list: (page, filter) => db.read((sql) => listToConfirm(sql, page, filter ?? {})),

    async confirmChild(child) {
      await begin(child.householdId);
      await children.save(child, await typedOf(child));
    },

    async markLeft(child) {
      await begin(child.householdId);
      await children.discard(child);
    },

    askAgain: async (child) => children.keepUnfinished(child, await typedOf(child)),

    /** A whole family has moved away, or with false has not after all. A visit that was begun is dropped. */
    markMovedAway: (id, hasMovedAway = true) =>
      autosave.dropAndClear(id, () =>
        db.write(async (sql) => {
          await requireRunningSurvey(sql);
          if (hasMovedAway && (await findHousehold(sql, id)))
            await deleteHousehold(sql, (await findEditable(sql, id)).id);
          await setMovedAway(sql, id, hasMovedAway);
        }),
      ),
  };
}

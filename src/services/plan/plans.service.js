import { findProfile, setActiveArea, updateProfile } from "../../db/account/profile.js";
import { listMerges } from "../../db/compile/places.js";
import { countGroups } from "../../db/output/groupCounts.js";
import { deletePlan, findPlan, findShare, putPlan } from "../../db/plan/plans.js";
import { areaOf } from "../../domain/areas.js";
import { foldName } from "../../domain/names.js";
import { placeMerger } from "../../domain/places.js";
import {
  doubtsAbout,
  emptyPlan,
  planPlaceSchema,
  planSchoolSchema,
  storedPlanPlace,
  withReported,
} from "../../domain/plan/plan.js";
import { withPrefixes } from "../../domain/plan/prefixes.js";
import { shareOf } from "../../domain/plan/share.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { fileNameOf } from "../../formats/fileNames.js";
import { planSheets } from "../../formats/plan/planSheets.js";
import { timestampOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { appendWorkbook } from "../output/appendWorkbook.js";

async function findOwnPlan(sql) {
  const { role, activeDistrictName } = await findProfile(sql);
  return (await findPlan(sql, role)) ?? emptyPlan(activeDistrictName);
}

/** The officer's planned places, as they count after merging. */
export async function listPlannedPlaces(sql) {
  const { district, places } = (await findPlan(sql, "officer")) ?? emptyPlan("");
  const merged = placeMerger(await listMerges(sql));
  return places.map((place) => ({ ...place, ...merged({ ...place, district }) }));
}

/** `at` is a place in the list, or null to add. A null `item` deletes. */
const withItem = (items, at, item) =>
  (at === null ? [...items, item] : items.map((old, place) => (place === at ? item : old))).filter(
    Boolean,
  );

/** The plan that an officer makes, and that a surveyor takes a share of. */
export function createPlanService({ device: { clock }, db, areas, inbox, outbox, reporters }) {
  const change = (edit) =>
    db.write(async (sql) => {
      const before = await findOwnPlan(sql);
      await putPlan(sql, "officer", withPrefixes(await edit(before, sql), before));
    });

  return {
    get: () => db.read(findOwnPlan),
    share: () => db.read(findShare),
    replace: (plan) => change(() => plan),

    setPlace: (at, typed) =>
      change((plan) => ({
        ...plan,
        places: withItem(
          plan.places,
          at,
          typed && storedPlanPlace(parseOrRefuse(planPlaceSchema, typed)),
        ),
      })),

    setSchool: (at, typed) =>
      change((plan) => ({
        ...plan,
        schools: withItem(plan.schools, at, typed && parseOrRefuse(planSchoolSchema, typed)),
      })),

    addFromFiles: () =>
      change(async (plan, sql) => {
        const known = new Set(plan.schools.map(({ name }) => foldName(name)));
        const schools = (await countGroups(sql, { status: "enrolled" }, ["school"]))
          .filter(({ school }) => school !== "" && !known.has(school))
          .map(({ schoolName }) => ({ name: schoolName, type: null, village: "" }));
        return {
          ...withReported(plan, await reporters.listAllReported(sql)),
          schools: [...plan.schools, ...schools],
        };
      }),

    /** A picked sheet's `plan`, its `problems` and what is doubtful in it. Nothing is stored. */
    async read(picked) {
      const { readPlanFile } = await import("../../formats/plan/readPlanFile.js");
      const area = areaOf(await db.read(findProfile));
      const { plan, problems } = await inbox
        .withCopy(picked, {}, (file) => readPlanFile(file, area))
        .finally(() => inbox.release([picked]));
      if (plan.district === "")
        throw new AppError(
          "file_refused",
          "This plan names no district. Choose your area first, then open it in Settings.",
        );
      return { plan, problems, ...doubtsAbout(plan) };
    },

    writeWorkbook: () =>
      db.read(async (sql) => {
        const sheets = planSheets(await findOwnPlan(sql));
        return outbox.write(
          fileNameOf("plan", await findProfile(sql), timestampOf(clock), "xlsx"),
          (append) => appendWorkbook(sheets, append),
        );
      }),

    /** Gives a surveyor the places of one `block` that have their `surveyor` name, or are in their `villages`. */
    async takeShare(given, { block, surveyor = "", villages = [] }) {
      const plan = withPrefixes(given);
      const isOwn = (place) =>
        surveyor
          ? foldName(place.surveyor) === foldName(surveyor)
          : villages.map(foldName).includes(foldName(place.village));
      const places = plan.places.filter(
        (place) => foldName(place.block) === foldName(block) && isOwn(place),
      );
      const area = await areas.named(
        { district: plan.district, block },
        areaOf(await db.read(findProfile)),
      );
      await db.write(async (sql) => {
        await putPlan(sql, "surveyor", plan, { ...shareOf(plan, places), area });
        await setActiveArea(sql, area);
        await updateProfile(sql, { nameInPlan: surveyor });
      });
    },

    remove: () =>
      db.write(async (sql) => {
        await deletePlan(sql, (await findProfile(sql)).role);
        await updateProfile(sql, { nameInPlan: "" });
      }),
  };
}

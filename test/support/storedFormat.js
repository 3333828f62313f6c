import { EVERY_ROW } from "../../src/config/limits.js";
import { compareBy } from "../../src/utils/compare.js";

export const FORMATS_FOLDER = "test/fixtures/formats";

const inIdOrder = (rows) => rows.toSorted(compareBy(({ ChildID }) => ChildID));

/** All that a user can see of a phone that has been used in both roles. It leaves the phone an officer's. */
export async function contentsOf(services, currentPin) {
  const { profile, householdList, households, exports, receivedFiles, decisions, compile, lists } =
    services;
  const { name, designation, activeBlockName } = await profile.get();
  const become = (role) => profile.edit({ name, designation, role, currentPin });
  const each = async (listed, get) => Promise.all((await listed).map(get));

  const sharedParts = async () => ({
    plan: await services.plans.get(),
    surveys: await services.surveys.list(),
    backInSchool: await lists.page(EVERY_ROW, { list: "back_in_school" }),
  });

  await become("surveyor");
  const surveyor = {
    households: await each(householdList.list(EVERY_ROW), ({ id }) => households.get(id)),
    counts: await householdList.counts(),
    exports: await exports.history(EVERY_ROW),
    ...(await sharedParts()),
  };
  await become("officer");
  const officer = {
    files: await each(receivedFiles.list(), ({ seq }) => receivedFiles.get(seq)),
    children: inIdOrder(await lists.page(EVERY_ROW, {})),
    overview: await compile.overview(),
    changes: await decisions.questions(EVERY_ROW, { kind: "changed" }),
    decisions: await decisions.list(EVERY_ROW),
    ...(await sharedParts()),
  };
  return { name, designation, activeBlockName, surveyor, officer };
}

/** The contents that schema 4 noted, in the shape that `contentsOf` now gives. */
export function fromSchema4({ officer: { merges, leftOut, decidedPairs, ...officer }, ...rest }) {
  const { gone: removed, leftOut: _count, cutShort: _nowByFile, ...overview } = officer.overview;
  const openIn = ({ fileName }) =>
    officer.changes.filter((change) => change.fileName === fileName).length;
  // Of a household that came again, the time now moves on with no question.
  const movedOn = (row) =>
    leftOut.some(({ HouseholdID }) => HouseholdID === row.HouseholdID)
      ? { ...row, SurveyedAt: "2027-01-04T11:20:05+05:30" }
      : row;
  return {
    ...rest,
    officer: {
      ...officer,
      children: inIdOrder(officer.children.map(movedOn)),
      overview: { ...overview, removed },
      files: officer.files.map((file) => ({ ...file, changed: openIn(file) })),
      changes: officer.changes.map(({ fileName, offered, held }) => ({
        fileName,
        row: offered,
        current: held,
      })),
      decisions: [
        ...decidedPairs.map(({ droppedId }) => ({
          kind: "same_child",
          row: { ChildID: droppedId },
        })),
        ...leftOut.map(({ id }) => ({ kind: "accept_removal", row: { ChildID: id } })),
        { kind: "accept_change" },
        ...merges.map(({ block, countsAs }) => ({
          kind: "merge",
          from: { block },
          into: { block: countsAs },
        })),
      ],
    },
  };
}

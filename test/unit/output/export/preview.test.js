import { AT, HEADER } from "../../../../src/domain/columns.js";
import { phoneOf } from "../../../support/phone.js";
import { exportOf, phoneWithSample, receive, record, textOf } from "./exporting.js";

const dropout = (name, lastClass, leftYear) => ({
  name,
  educationStatus: "dropout",
  lastClass,
  leftYear,
  reason: "migration",
});

async function doubtsOf({ services }, scope = "all") {
  const { warnings } = await services.exports.preview({ scope });
  return warnings.map(({ ChildName, warning }) => `${ChildName}: ${warning}`).sort();
}

test.each(["surveyor", "officer"])(
  "the %s's preview has the file's counts and first rows",
  async (role) => {
    const { services, rows } = await phoneWithSample(role, 60);

    const preview = await services.exports.preview({ scope: "all" });

    expect(preview).toMatchObject({
      childCount: 60,
      householdCount: new Set(rows.map((row) => row[AT.HouseholdID])).size,
      fromDrafts: rows.filter((row) => row[AT.SurveyedAt] === "").length,
      draftsLeftOut: 0,
    });
    expect(preview.firstRows.map((row) => HEADER.map((name) => row[name]))).toEqual(
      rows.slice(0, 3),
    );
  },
);

test("it says how many drafts a scope leaves out", async () => {
  const phone = await phoneOf("surveyor");
  await record(phone, { isDraft: true });

  expect(await phone.services.exports.preview({ scope: "new" })).toEqual({
    childCount: 0,
    householdCount: 0,
    fromDrafts: 0,
    draftsLeftOut: 1,
    sentBefore: 0,
    canBeLocked: 0,
    hasRemoved: false,
    hasFollowUps: false,
    worksheetProblem: false,
    firstRows: [],
    warnings: [],
  });
});

test("both roles are shown an unlikely class or leaving year, and neither blocks the file", async () => {
  const [surveyor, officer] = [await phoneOf("surveyor"), await phoneOf("officer")];
  // All were born in March 2015, and are 11.
  const children = [
    dropout("Class fits", 7, 2026),
    dropout("Class high", 8, 2027),
    dropout("Year fits", 5, 2024),
    dropout("Year early", 5, 2023),
  ];
  await record(surveyor, { children });
  await receive(officer, textOf(await exportOf(surveyor)));

  for (const phone of [surveyor, officer])
    expect(await doubtsOf(phone)).toEqual(["Class high: classTooHigh", "Year early: yearTooEarly"]);
});

describe("the same child in two households", () => {
  test("is found despite case and spacing, and twins and namesakes are not", async () => {
    const phone = await phoneOf("surveyor");
    await record(phone, { children: [{ name: "Kiran Das" }, { name: "Mala Das" }] });
    await record(phone, { children: [{ name: "KIRAN  das" }] });
    await record(phone, {
      children: [
        { name: "Kiran Das", gender: "male" },
        { name: "Kiran Das", dob: "05/03/2015" },
      ],
    });

    expect(await doubtsOf(phone)).toEqual([
      "KIRAN  das: twoHouseholds",
      "Kiran Das: twoHouseholds",
    ]);
  });

  test("is found when the other household went in an earlier file", async () => {
    const phone = await phoneOf("surveyor");
    await record(phone);
    await exportOf(phone, { finalise: true });
    const HouseholdID = await record(phone);

    const { warnings } = await phone.services.exports.preview({ scope: "new" });

    expect(warnings).toMatchObject([{ HouseholdID, warning: "twoHouseholds", total: 1 }]);
  });
});

test("a long list of warnings is cut at 20 and gives its total", async () => {
  const phone = await phoneOf("surveyor");
  const children = Array.from({ length: 23 }, (_, index) => dropout(`Child ${index}`, 12, 2026));
  await record(phone, { memberCount: "30", children });

  const { warnings } = await phone.services.exports.preview({ scope: "new" });

  expect(warnings.map(({ total }) => total)).toEqual(Array(20).fill(23));
});

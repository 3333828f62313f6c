import fs from "node:fs";
import fc from "fast-check";
import Papa from "papaparse";
import * as XLSX from "xlsx";
import { setUpLogin, TEST_LOGINS, TEST_PIN } from "../../../../dev/logins.js";
import { EVERY_ROW } from "../../../../src/config/limits.js";
import { tablesFor } from "../../../../src/domain/tables/definitions.js";
import { cellText, filterOfCell } from "../../../../src/domain/tables/fillTable.js";
import { sumBy } from "../../../../src/utils/sum.js";
import { formatCount, formatRate } from "../../../../src/utils/text.js";
import {
  ageBandOf,
  folded,
  hasSpecialNeeds,
  idsOf,
  isAged,
  isOutOfSchool,
  totalsOf,
} from "./counting.js";
import { phoneWith, ROLES, survey } from "./seeded.js";

const yesOrNo = (holds) => (row) => (holds(row) ? "yes" : "no");
const withoutOtherText = (column) => (row) => row[column].split(":")[0];
const hasCertificate = yesOrNo((row) => row.Certificate === "Yes");
const hasSupport = yesOrNo((row) => row.Support === "Yes");

/** What each filter asks of a row of the exported file. */
const IN_THE_FILE = {
  status: (row) => row.Status,
  gender: (row) => row.Gender,
  age: (row) => row.Age,
  ageBand: ageBandOf,
  blockName: (row) => row.Block,
  village: (row) => row.Village,
  surveyor: (row) => row.SurveyorName,
  school: (row) => row.School,
  class: (row) => row.Class,
  lastClass: (row) => row.LastClass,
  reason: (row) => row.Reason,
  disability: (row) => row.DisabilityType,
  community: withoutOtherText("Community"),
  religion: withoutOtherText("Religion"),
  motherTongue: withoutOtherText("MotherTongue"),
  outOfSchool: yesOrNo(isOutOfSchool),
  ofSchoolAge: yesOrNo((row) => isAged(row, 6, 18)),
  specialNeeds: yesOrNo(hasSpecialNeeds),
  certificate: hasCertificate,
  assessed: hasCertificate,
  certified: hasCertificate,
  support: hasSupport,
  supported: hasSupport,
  stage: () => "pending",
};
const plain = (value) => folded(value).replaceAll("_", "");
const rowsPassing = (rows, { block: _key, ...filter }) =>
  rows.filter((row) =>
    Object.entries(filter).every(([name, value]) => plain(IN_THE_FILE[name](row)) === plain(value)),
  );

async function exportedRows({ exports }) {
  const { uri } = await exports.create({ format: "csv" });
  return Papa.parse(fs.readFileSync(uri, "utf8"), { header: true, skipEmptyLines: true }).data;
}

async function expectEveryFigure(app, allRows, { scope = {}, withLists } = {}) {
  const rows = rowsPassing(allRows, scope);
  expect(await app.reports.totals(scope)).toEqual(totalsOf(rows));
  for (const { code } of tablesFor((await app.profile.get()).role, true)) {
    const table = await app.reports.table(code, scope);
    for (const [at, column] of table.columns.entries()) {
      if (column.rate) continue;
      const counts = table.rows.map(({ values }) => values[at]);
      const filters = table.rows.map((row) => filterOfCell(table, row, column));
      const expected = filters.map((filter) => idsOf(rowsPassing(rows, filter)));
      expect([code, column.label, counts]).toEqual([
        code,
        column.label,
        expected.map(({ length }) => length),
      ]);
      expect(sumBy(counts.slice(0, -1), Number)).toBe(counts.at(-1));
      if (withLists)
        expect(
          await Promise.all(
            filters.map(async (filter) => idsOf(await app.lists.page(EVERY_ROW, filter))),
          ),
        ).toEqual(expected);
    }
  }
}

describe.each(ROLES)("a %s's report", (role) => {
  test("has, in any scope, cells that equal their lists and a plain count of the exported file", () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fc.constantFrom("block", "village", null), async (seed, by) => {
        const app = await phoneWith(role, survey(25, seed));
        const scope = by ? (await app.lists.names(by, {}))[0].filter : {};
        await expectEveryFigure(app, await exportedRows(app), { scope, withLists: true });
      }),
      {
        seed: 15,
        numRuns: 4,
        examples: [
          [1, null],
          [2, "block"],
          [3, "village"],
        ],
        endOnFailure: true,
      },
    ));

  test("has the figures of a plain count among 1,200 children", async () => {
    const app = await phoneWith(role, survey());
    await expectEveryFigure(app, app.rows);
  });

  test("is empty with no children", async () => {
    await expectEveryFigure(await phoneWith(role, []), []);
  });

  test("answers how many ST girls aged 11–14 are out of school in one block, on screen and in the workbook", async () => {
    const app = await phoneWith(role, survey());
    const scope = { block: await app.keyOf("Hura"), blockName: "Hura" };
    const { length } = app.rows.filter(
      (row) =>
        row.Block === "Hura" &&
        row.Community === "ST" &&
        row.Gender === "Female" &&
        isAged(row, 11, 14) &&
        isOutOfSchool(row),
    );
    const { rows, columns } = await app.reports.table("community_out_of_school", scope);
    const row = rows.find(({ labels }) => labels.join() === "Age 11–14,Female");
    expect(row.values[columns.findIndex(({ label }) => label === "ST")]).toBe(length);

    const { Sheets, SheetNames } = XLSX.read(
      fs.readFileSync((await app.reports.writeWorkbook(scope)).uri),
    );
    expect(SheetNames).toHaveLength(tablesFor(role, false).length);
    expect(XLSX.utils.sheet_to_json(Sheets["Out of school"], { range: 3 })).toContainEqual(
      expect.objectContaining({ Age: "Age 11–14", Gender: "Female", ST: length }),
    );
  });

  test("ranks villages by rate, with those of few children last and given as counts", async () => {
    const { reports } = await phoneWith(role, survey());
    const rates = (await reports.table("villages")).rows
      .slice(0, -1)
      .map(({ values }) => values[2]);
    const ranks = rates.map(({ part, whole }) => (whole < 20 ? 1 : -part / whole));
    expect(ranks).toEqual([...ranks].sort((a, b) => a - b));
    expect([cellText(rates[0]), cellText(rates.at(-1))]).toEqual([
      expect.stringMatching(/%$/),
      expect.stringMatching(/^\d+ of \d+$/),
    ]);
  });

  test.each([
    [5, "never_enrolled", "financial", 0],
    [6, "never_enrolled", "financial", 1],
    [6, "never_enrolled", "preschool", 1],
    [18, "dropout", "marriage", 1],
    [18, "dropout", "completed_12", 0],
    [16, "dropout", "other_course", 0],
    [16, "never_enrolled", "other_course", 0],
    [10, "enrolled", null, 0],
  ])(
    "counts a child recorded as %i, %s, %s as %i out of school, years later too",
    async (ageYears, educationStatus, reason, outOfSchool) => {
      const [household] = survey(1);
      const children = [
        {
          ...household.children[0],
          dob: `${2026 - ageYears}-03-04`,
          ageYears,
          educationStatus,
          reason,
        },
      ];
      const { reports } = await phoneWith(role, [{ ...household, children }], {
        now: "2045-01-01T10:00:00+05:30",
      });
      expect(await reports.totals()).toMatchObject({ children: 1, outOfSchool });
    },
  );
});

test("a surveyor's figures follow a deletion", async () => {
  const app = await phoneWith("surveyor", survey(30));
  const { HouseholdID } = app.rows.find(isOutOfSchool);
  await app.households.remove(HouseholdID);
  await expectEveryFigure(
    app,
    app.rows.filter((row) => row.HouseholdID !== HouseholdID),
  );
});

test("no figure outlives a wipe", async () => {
  const app = await phoneWith("surveyor", survey(5));
  await expectEveryFigure(app, app.rows);
  await app.session.wipe({ currentPin: TEST_PIN, word: "DELETE" });
  await setUpLogin(app, TEST_LOGINS.surveyor);
  await expectEveryFigure(app, []);
});

test("an officer's figures follow a child left out and blocks merged", async () => {
  const app = await phoneWith("officer", survey(30));
  const leftOut = app.rows.find(isOutOfSchool);
  await app.decisions.leaveOut({ kind: "child", id: leftOut.ChildID });
  await app.places.merge(
    { district: "Purulia", block: "Para" },
    { district: "Purulia", block: "Hura" },
  );
  const rest = app.rows.filter((row) => row !== leftOut);
  await expectEveryFigure(
    app,
    rest.map((row) => ({ ...row, Block: row.Block.replace("Para", "Hura") })),
  );
});

test("an imported age over 18 has a line of its own, which opens its list", async () => {
  const households = survey(5);
  Object.assign(households[0].children[0], { ageYears: 19, dob: "2007-03-04" });
  const app = await phoneWith("officer", households);
  await expectEveryFigure(app, app.rows);
  expect(await app.lists.count({ ageBand: "19+" })).toBe(1);
});

test("figures are written as India writes them", () => {
  expect([0, 999, 1000, 300000, 12345678].map(formatCount).join(" ")).toBe(
    "0 999 1,000 3,00,000 1,23,45,678",
  );
  expect([formatRate(1, 8), formatRate(2, 3), formatRate(0, 5), formatRate(0, 0)]).toEqual([
    "12.5%",
    "66.7%",
    "0.0%",
    "–",
  ]);
});

test("an officer's tables for one surveyor are those of that surveyor's children alone", async () => {
  const households = survey(40).map((household, at) => ({
    ...household,
    village: ["Dubra", "Anara", "Rakhera"][at % 3],
    surveyorName: ["Anima Roy", "Tapan Das"][at % 2],
  }));
  async function sheetsOf(held, scope) {
    const { uri } = await (await phoneWith("officer", held)).reports.writeWorkbook(scope);
    return Object.values(XLSX.read(fs.readFileSync(uri)).Sheets).map((sheet) =>
      XLSX.utils.sheet_to_json(sheet, { range: 3 }),
    );
  }
  const own = households.filter(({ surveyorName }) => surveyorName === "Tapan Das");
  expect(await sheetsOf(households, { surveyor: "Tapan Das" })).toEqual(await sheetsOf(own, {}));
});

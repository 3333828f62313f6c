import { setUpLogin, TEST_LOGINS, TEST_PIN } from "../../../../dev/logins.js";
import { formatCount, formatRate } from "../../../../src/utils/text.js";
import { ageBandOf, folded, hasSpecialNeeds, isOutOfSchool, totalsOf } from "./counting.js";
import { phoneWith, ROLES, survey } from "./seeded.js";

// `lineOf` says where a child belongs, and `keyOf` says the same of a line of the app's table.
const TABLES = {
  ageAndGender: {
    lineOf: (row) => ageBandOf(row) + row.Gender,
    keyOf: ({ name, within }) => name + within,
  },
  community: { lineOf: (row) => row.Community.split(":")[0] },
  reason: { lineOf: (row) => row.Reason, only: isOutOfSchool },
  lastClass: {
    lineOf: (row) => row.LastClass,
    only: (row) => isOutOfSchool(row) && row.Status === "Dropout",
  },
  disability: { lineOf: (row) => row.DisabilityType, only: hasSpecialNeeds },
  village: {
    lineOf: (row) => folded(row.Village) + row.Block,
    keyOf: ({ name, block }) => folded(name) + block,
  },
  block: {
    lineOf: (row) => row.Block + row.District,
    keyOf: ({ name, district }) => name + district,
  },
};

async function expectEveryFigure({ reports }, rows) {
  expect(await reports.totals()).toEqual(totalsOf(rows));
  for (const [grouping, table] of Object.entries(TABLES)) {
    const { lineOf, keyOf = ({ name }) => name, only = () => true } = table;
    const [lines, counted] = [await reports.by(grouping), rows.filter(only)];
    expect(lines.map(keyOf).sort()).toEqual([...new Set(counted.map(lineOf))].sort());
    for (const line of lines) {
      expect(line).toMatchObject(totalsOf(counted.filter((row) => lineOf(row) === keyOf(line))));
    }
    expect(lines.reduce((sum, { children }) => sum + children, 0)).toBe(counted.length);
  }
}

describe.each(ROLES)("a %s's report", (role) => {
  test("has the figures of an independent count, and each table adds up", async () => {
    const app = await phoneWith(role, survey());
    await expectEveryFigure(app, app.rows);
  });

  test("is empty with no children", async () => {
    await expectEveryFigure(await phoneWith(role, []), []);
  });

  test("ranks places by rate and reasons by count, and keeps ages and classes in order", async () => {
    const { reports } = await phoneWith(role, survey());
    const byRate = (line) => -line.outOfSchool / line.ofSchoolAge;
    const byName = (line) => parseInt(line.name, 10);
    const ranks = {
      village: byRate,
      block: byRate,
      reason: (line) => -line.children,
      lastClass: byName,
      ageAndGender: byName,
    };
    for (const [grouping, rankOf] of Object.entries(ranks)) {
      const order = (await reports.by(grouping)).map(rankOf);
      expect(order).toEqual([...order].sort((a, b) => a - b));
    }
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
      const children = [{ ...household.children[0], ageYears, educationStatus, reason }];
      const { reports } = await phoneWith(role, [{ ...household, children }], {
        now: "2045-01-01T10:00:00+05:30",
      });
      expect(await reports.totals()).toMatchObject({ children: 1, outOfSchool });
    },
  );
});

test("a surveyor's figures follow a deletion", async () => {
  const app = await phoneWith("surveyor", survey(30));
  await expectEveryFigure(app, app.rows);
  const { HouseholdID } = app.rows.find(isOutOfSchool);
  const [, askedAtOnce] = await Promise.all([
    app.households.remove(HouseholdID),
    app.reports.by("reason"),
  ]);
  expect(askedAtOnce).toEqual(await app.reports.by("reason"));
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
  await expectEveryFigure(app, app.rows);
  const leftOut = app.rows.find(isOutOfSchool);
  await app.decisions.leaveOut({ kind: "child", id: leftOut.ChildID });
  await app.compile.mergeBlock(await app.keyOf("Para"), await app.keyOf("Hura"));
  const rest = app.rows.filter((row) => row !== leftOut);
  await expectEveryFigure(
    app,
    rest.map((row) => ({ ...row, Block: row.Block.replace("Para", "Hura") })),
  );
});

test("an imported age over 18 has a line of its own, which opens its list", async () => {
  const households = survey(5);
  households[0].children[0].ageYears = 19;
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

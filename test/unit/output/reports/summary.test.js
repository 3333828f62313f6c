import { ageBandOf, folded, isOutOfSchool, totalsOf } from "./counting.js";
import { AUTHORS, expectSheets, LONG_NAMES, print, tab } from "./printing.js";
import { inBlock, phoneWith, survey } from "./seeded.js";

test.each([1, 2, 16, 26, 55])(
  "the summary of %i blocks is one page that adds up",
  async (count) => {
    const households = survey().map((household, at) => ({
      ...household,
      ...inBlock(`${at % count} ${LONG_NAMES[(at % count) % 4]}`),
    }));
    Object.assign(households[0].children[0], { ageYears: 20, dob: "2006-03-04" });
    const app = await phoneWith("officer", households);
    const page = await print(app, { kind: "summary" });
    expect(page.pages).toBe(1);
    expectSheets(page, "District: Purulia", AUTHORS.officer, "Signature");

    const totals = totalsOf(app.rows);
    const figuresOf = (rows, names) =>
      names.map((name) => totalsOf(rows)[name].toLocaleString("en-IN"));
    const rate = (totals.outOfSchool / totals.ofSchoolAge).toLocaleString("en", {
      style: "percent",
      minimumFractionDigits: 1,
    });
    const STATUSES = [
      "children",
      "enrolled",
      "dropout",
      "neverEnrolled",
      "underSchoolAge",
      "specialNeeds",
    ];
    expect(await tab.locator(".tiles b").allInnerTexts()).toEqual([
      ...figuresOf(app.rows, [...STATUSES, "outOfSchool"]),
      rate,
    ]);

    const FEW = ["outOfSchool", "ofSchoolAge", "children"];
    const ALL = ["outOfSchool", "ofSchoolAge", ...STATUSES];
    const bandOf = (row) => `Age ${ageBandOf(row).replace("-", "–")}`.replace("Age 19+", "Over 18");
    const expected = [
      [app.rows, (row) => row.Block, ALL],
      [app.rows, (row) => (count > 1 ? `${row.Block}, ` : "") + row.Village, ALL],
      [app.rows, bandOf, FEW],
      [app.rows, (row) => row.Gender, FEW],
      [app.rows, (row) => row.Community.split(":")[0], FEW],
      [app.rows.filter(isOutOfSchool), (row) => row.Reason, ["outOfSchool"]],
    ].slice(count > 1 ? 0 : 1);
    expect(page.tables).toHaveLength(expected.length);
    for (const [at, [rows, lineOf, names]] of expected.entries()) {
      const lines = page.tables[at].map((cells) => cells.toSpliced(3, 1));
      let rest = rows;
      for (const [name, ...figures] of lines.slice(0, -1)) {
        const isIn = (row) => folded(lineOf(row)) === folded(name) || /^\d+ more /.test(name);
        expect([name, ...figures]).toEqual([name, ...figuresOf(rest.filter(isIn), names)]);
        rest = rest.filter((row) => !isIn(row));
      }
      expect(rest).toEqual([]);
      expect(lines.at(-1)).toEqual(["Total", ...figuresOf(rows, names)]);
    }
  },
);

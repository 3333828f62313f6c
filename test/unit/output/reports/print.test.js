import { tablesFor } from "../../../../src/domain/tables/definitions.js";
import { folded, isOutOfSchool } from "./counting.js";
import { AUTHORS, expectSheets, LONG_NAMES, print, tab } from "./printing.js";
import { inBlock, phoneWith, ROLES, survey } from "./seeded.js";

const firstLine = (cell) => cell.split("\n")[0];

describe.each(ROLES)("a %s's", (role) => {
  let app;
  beforeAll(async () => {
    const households = survey(200);
    households.slice(0, 100).forEach((household, at) => {
      household.headName = LONG_NAMES[at % 4];
      household.children[0].name = LONG_NAMES[(at + 1) % 4];
    });
    app = await phoneWith(role, households);
  });

  test("follow-up list has each child once, room for notes, and no religion or community", async () => {
    const expected = app.rows.filter(isOutOfSchool);
    const page = await print(app, {
      kind: "list",
      filter: { list: "out_of_school" },
    });
    const lines = page.tables.flat();

    expect(page.pages).toBeGreaterThan(2);
    expectSheets(
      page,
      "Out of school",
      "District: Purulia",
      AUTHORS[role],
      "Follow-up, and notes",
      `${expected.length} children`,
    );
    expect(lines.map(([, child]) => child).sort()).toEqual(
      expected.map((row) => `${row.ChildName}\n${row.Gender}, age ${row.Age}`).sort(),
    );
    expect(
      lines
        .map((cells) => cells.at(-1))
        .join("")
        .trim(),
    ).toBe("");
    expect(await tab.content()).not.toMatch(/Religion|Community|Hindu|Muslim|Sarna|OBC/);
  });

  test("register has every household and child of one block's village", async () => {
    const expected = app.rows.filter(
      (row) => folded(row.Village) === "dubra" && row.Block === "Para",
    );
    const houses = [...new Set(expected.map((row) => row.HouseholdNo))];
    const { name, within } = (await app.print.villages()).find(
      (village) => folded(village.name) === "dubra" && village.block === "Para",
    );
    const page = await print(app, { kind: "register", village: name, block: within });
    const lines = page.tables.flat();

    expectSheets(
      page,
      "Block: Para",
      AUTHORS[role],
      "Head of household",
      `${houses.length} households, ${expected.length} children`,
    );
    expect(
      lines
        .filter((cells) => cells.length > 4)
        .map(([house]) => firstLine(house))
        .sort(),
    ).toEqual(houses.sort());
    expect(lines.map((cells) => firstLine(cells.at(-4))).sort()).toEqual(
      expected.map((row) => row.ChildName).sort(),
    );
  });

  test("list can start a page for each village, and one narrowed by community is only a selection", async () => {
    const page = await print(app, {
      kind: "list",
      filter: { community: "st", list: "out_of_school" },
      pageEach: "village",
    });
    const expected = app.rows.filter((row) => isOutOfSchool(row) && row.Community === "ST");
    expectSheets(page, "A selection of children");
    expect(page.pages).toBe(new Set(expected.map((row) => row.Block + folded(row.Village))).size);
    expect(page.sheets.join()).not.toMatch(/\bST\b/);
  });

  test("tables fit their pages, and end in a line to sign", async () => {
    const page = await print(app, { kind: "tables" });
    expectSheets(page, "Child education survey: tables");
    for (const { title } of tablesFor(role, false)) expect(page.sheets.join()).toContain(title);
    expect(page.sheets.at(-1)).toContain("Signature");
  });

  test("entered text stays text on every page", async () => {
    const text = `</title></td><i x="'">&amp;`;
    const [household] = survey(1);
    const fill = (fields) => Object.fromEntries(fields.split(" ").map((field) => [field, text]));
    const child = { ...household.children[0], ...fill("name motherName fatherName schoolName") };
    const typed = fill(
      "districtName blockName village habitation householdNo headName religionOther surveyorName memberCount",
    );
    const marked = await phoneWith(
      role,
      [{ ...household, ...typed, religion: "other", children: [child] }],
      { profile: fill("name designation") },
    );

    for (const request of [
      { kind: "list", filter: {} },
      { kind: "register", village: text },
      { kind: "summary" },
      { kind: "tables" },
    ]) {
      expectSheets(await print(marked, request), text);
      expect(await tab.locator("i, script, [src], [href]").count()).toBe(0);
    }
  });
});

describe("a surveyor's register", () => {
  const inDubra = (...changes) =>
    survey(changes.length).map((household, at) => ({
      ...household,
      ...inBlock("Hura"),
      village: "Dubra",
      habitation: "",
      ...changes[at],
    }));
  const CHILDLESS = { children: [], state: "draft", completedAt: null };

  async function registerOf(households) {
    const app = await phoneWith("surveyor", households);
    const [{ name, within }] = await app.print.villages();
    return print(app, { kind: "register", village: name, block: within });
  }

  test("has what the file leaves out, and childless houses in their place", async () => {
    const households = inDubra(
      { householdNo: "10" },
      { householdNo: "2", memberCount: 9 },
      { householdNo: "3", ...CHILDLESS, visitOutcome: "refused", visitNote: "Ask again" },
    );
    Object.assign(households[1].children[0], {
      motherName: "Nasrin",
      fatherName: "Anwar",
      schoolName: "St Xavier",
      schoolType: "aided",
    });
    const page = await registerOf(households);
    expectSheets(
      page,
      "3 households",
      "Members: 9",
      "Mother: Nasrin",
      "Father: Anwar",
      "St Xavier (Aided)",
      "Refused: Ask again",
    );
    expect(page.tables[0].filter((cells) => cells.length > 4).map(([house]) => house)).toEqual([
      "2",
      "3",
      "10",
    ]);
  });

  test("is printed for a village with no child at all", async () => {
    expectSheets(
      await registerOf(inDubra(CHILDLESS)),
      "Dubra",
      "1 household, 0 children",
      "No child recorded",
    );
  });

  test("names a household again on each page that its children fill", async () => {
    const [household] = inDubra({ headName: "Hostel Warden" });
    const children = Array.from({ length: 30 }, (_, at) => ({
      ...household.children[0],
      id: `${at}`,
    }));
    const page = await registerOf([{ ...household, children }]);
    expect([page.pages > 1, page.tables.flat().length]).toEqual([true, 30]);
    expectSheets(page, "Hostel Warden");
  });
});

test("a list too long to print asks for a narrower one, and an empty page is refused", async () => {
  const app = await phoneWith("officer", survey(900));
  await expect(app.printed({ kind: "list", filter: {} })).rejects.toThrow(
    /too many to print. Narrow/,
  );
  await expect(app.printed({ kind: "list", filter: { search: "nobody" } })).rejects.toThrow(
    "Nothing to export.",
  );
  await expect(app.printed({ kind: "register", village: "Nowhere" })).rejects.toThrow(
    "Nothing to export.",
  );
});

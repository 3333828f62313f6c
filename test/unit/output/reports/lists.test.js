import fs from "node:fs";
import Papa from "papaparse";
import * as XLSX from "xlsx";
import { EVERY_ROW } from "../../../../src/config/limits.js";
import { folded, hasSpecialNeeds, idsOf, isAged, isOutOfSchool } from "./counting.js";
import { phoneWith, ROLES, survey } from "./seeded.js";

const FILTERS = [
  [{}, () => true],
  [{ search: "", specialNeeds: false, status: null }, () => true],
  [{ list: "out_of_school" }, isOutOfSchool],
  [{ list: "out_6_14" }, (row) => isOutOfSchool(row) && isAged(row, 6, 14)],
  [{ list: "out_15_18" }, (row) => isOutOfSchool(row) && isAged(row, 15, 18)],
  [{ list: "no_certificate" }, (row) => hasSpecialNeeds(row) && row.Certificate !== "Yes"],
  [{ list: "no_support" }, (row) => hasSpecialNeeds(row) && row.Support !== "Yes"],
  [{ list: "due_to_start" }, (row) => row.Age === "5" && row.Status !== "Enrolled"],
  [{ list: "from_drafts" }, (row) => row.SurveyedAt === ""],
  [{ status: "enrolled" }, (row) => row.Status === "Enrolled"],
  [
    { status: "dropout", ageBand: "11-14" },
    (row) => row.Status === "Dropout" && isAged(row, 11, 14),
  ],
  [{ status: "never_enrolled" }, (row) => row.Status === "Never enrolled"],
  [{ specialNeeds: true }, hasSpecialNeeds],
  [{ ageBand: "0-5", gender: "male" }, (row) => isAged(row, 0, 5) && row.Gender === "Male"],
  [{ reason: "working" }, (row) => row.Reason.startsWith("Works for pay")],
  [{ village: "dubra" }, (row) => folded(row.Village) === "dubra"],
  [{ search: " MAHATO" }, (row) => row.ChildName.includes("Mahato")],
  [
    { search: "यादव", list: "out_of_school" },
    (row) => row.ChildName.includes("यादव") && isOutOfSchool(row),
  ],
];

const READERS = {
  csv: (uri) =>
    Papa.parse(fs.readFileSync(uri, "utf8"), { header: true, skipEmptyLines: true }).data,
  xlsx: (uri) =>
    XLSX.utils.sheet_to_json(Object.values(XLSX.read(fs.readFileSync(uri)).Sheets)[0], {
      defval: "",
    }),
};

describe.each(ROLES)("a %s's list", (role) => {
  let app;
  beforeAll(async () => {
    app = await phoneWith(role, survey());
  });

  test.each(FILTERS)("with %j holds and counts the right children", async (filter, isIn) => {
    const expected = idsOf(app.rows.filter(isIn));
    expect(expected).not.toEqual([]);
    expect(idsOf(await app.lists.page(EVERY_ROW, filter))).toEqual(expected);
    expect(await app.lists.count(filter)).toBe(expected.length);
  });

  test("misses and repeats nobody from page to page", async () => {
    const seen = [];
    for (let offset = 0; offset < app.rows.length; offset += 300) {
      seen.push(...(await app.lists.page({ offset, limit: 300 }, {})));
    }
    expect(idsOf(seen)).toEqual(idsOf(app.rows));
  });

  test.each(["%", "_", "!", "' OR 1 --", "$search"])("takes %j as plain text", async (text) => {
    for (const field of ["search", "village", ...(role === "officer" ? ["surveyor"] : [])]) {
      expect(await app.lists.count({ [field]: text })).toBe(0);
    }
  });

  test("offers each village once, and opens a record", async () => {
    const villages = new Set(app.rows.map((row) => folded(row.Village)));
    const offered = await app.lists.names("village", { block: await app.keyOf("Hura") });
    expect(offered.map(({ labels }) => folded(labels[0]))).toEqual([...villages].sort());
    expect((await app.lists.child(app.rows[7].ChildID)).row).toMatchObject({
      ...app.rows[7],
      Village: expect.any(String),
    });
    expect(await app.lists.child("nobody")).toEqual({ row: null, earlier: null });
  });

  test.each(["csv", "xlsx"])("is shared as %s without religion and community", async (format) => {
    const rows = READERS[format](
      (await app.lists.writeFile({ list: "out_of_school" }, format)).uri,
    );
    expect(idsOf(rows)).toEqual(idsOf(app.rows.filter(isOutOfSchool)));
    expect(Object.keys(app.rows[0]).filter((column) => !(column in rows[0]))).toEqual([
      "Religion",
      "Community",
    ]);
  });

  test("locks nothing and logs nothing when it is shared", async () => {
    const changes = () => app.db.read((sql) => sql.all("SELECT total_changes()"));
    const before = await changes();
    await app.lists.writeFile({}, "csv");
    await app.print.writePdf({ kind: "list", filter: { specialNeeds: true } });
    expect(await changes()).toEqual(before);
  });

  test("with nobody in it is not shared", async () => {
    await expect(app.lists.writeFile({ search: "nobody" }, "csv")).rejects.toThrow(
      "Nothing to export.",
    );
  });
});

test("an officer narrows a list by block and by surveyor", async () => {
  const households = survey(40).map((household, at) => ({
    ...household,
    surveyorName: ["Anima Roy", "Tapan Das", "tapan das"][at % 3],
  }));
  const { lists, rows, keyOf } = await phoneWith("officer", households);
  expect((await lists.names("surveyor", {})).flatMap(({ labels }) => labels)).toEqual([
    "Anima Roy",
    "Tapan Das",
  ]);
  const found = await lists.page(EVERY_ROW, { block: await keyOf("Para"), surveyor: "Tapan Das" });
  expect(found).not.toEqual([]);
  expect(idsOf(found)).toEqual(
    idsOf(rows.filter((row) => row.Block === "Para" && row.SurveyorName !== "Anima Roy")),
  );
});

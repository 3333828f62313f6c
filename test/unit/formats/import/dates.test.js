import { csvOf } from "../../../../dev/sample/rows.js";
import { AT } from "../../../../src/domain/columns.js";
import { read, readColumn, rejectedFor, rowWith, sampleRows, wholly } from "./reading.js";

const UNSETTLED = rejectedFor(/whether the day or the month comes first/);
const CONFLICT = rejectedFor(/conflict/);
const INVALID = rejectedFor(/not a valid date/);

describe("a date of birth", () => {
  const spellings = (text) => text.split(/\s*\|\s*/);

  test.each(
    spellings(`2015/3/14 | 2015.03.14 | 20150314 | 2015-Mar-14 | '2015-03-14 | 2015–03–14 |
      14/03/2015 | 14-3-15 | 14.03.2015 | 14. 3. 2015. | 3/14/2015 | 03/14/15 | १४/०३/२०१५ |
      14-Mar-15 | 14 MARCH 2015 | 14th March, 2015 | Mar. 14, 2015 | 14Mar2015 |
      Saturday, March 14, 2015 | Sat 14/03/2015 | 42077 | 42077.00 | 42,077 |
      2015-03-14 00:00:00 | 3/14/2015 12:00:00 AM | 2015-03-14T00:00:00.000Z`),
  )("is read from %s", async (cell) => {
    expect(await readColumn("DOB", [cell])).toEqual(["2015-03-14"]);
  });

  test.each(
    spellings(` | 2015-02-29 | 2015-04-31 | 2015-13-01 | 2015-00-10 | 2015-14-03 | 31/04/2015 |
      13/13/2015 | 14/03/201 | 14/03/5 | 14/03/20155 | 014/03/2015 | 2015-03-014 | 14/03 | Mar-15 |
      14 Marsh 2015 | Mar Apr 2015 | 2015 | 11 | 99999 | 140315 | ######## | 00-01-1900 |
      1899-12-30 | 2015-03-14 or so | 2015-03-13T18:30:00Z`),
  )("is rejected as %j", async (cell) => {
    expect(await readColumn("DOB", [cell])).toEqual([INVALID]);
  });

  test("may be any day of the calendar", async () => {
    const days = Array.from({ length: 731 }, (_, day) =>
      new Date(Date.UTC(2015, 0, day + 1)).toISOString().slice(0, 10),
    );
    expect(await readColumn("DOB", days)).toEqual(days);
    expect(
      await readColumn(
        "DOB",
        days.map((_, day) => String(42005 + day)),
      ),
    ).toEqual(days);
  });

  test("is in the future only by the clocks of both phones", async () => {
    expect(await readColumn("DOB", ["2027-01-05", "2027-01-06"])).toEqual([
      "2027-01-05",
      rejectedFor(/future/),
    ]);
    expect(await readColumn("DOB", ["2026-06-01"], { today: "2020-01-01" })).toEqual([
      "2026-06-01",
    ]);
  });
});

describe("the time of a survey", () => {
  test.each([
    ["", ""],
    [" ", ""],
    ["2026-12-31T23:59:59-03:30", "2026-12-31T23:59:59-03:30"],
    ["2026-12-31T01:00:00+00:00", "2026-12-31T01:00:00+00:00"],
    ["2026-12-16 12:46:07.250 +0530", "2026-12-16T12:46:07+05:30"],
    ["2026-12-16t12:46", "2026-12-16T12:46:00+05:30"],
    ["2026-12-16T20:00:00Z", "2026-12-17T01:30:00+05:30"],
    ["16-12-2026 9.05.30", "2026-12-16T09:05:30+05:30"],
    ["12/16/26 12:05 AM", "2026-12-16T00:05:00+05:30"],
    ["12/16/26 12:05 PM", "2026-12-16T12:05:00+05:30"],
    ["Dec 16, 2026, 1:05\u202Fp.m.", "2026-12-16T13:05:00+05:30"],
    ["16 Sept 2026 at 13:05 GMT+5:30", "2026-09-16T13:05:00+05:30"],
    ["16/12/2026", "2026-12-16T00:00:00+05:30"],
    ["46372.5319444444", "2026-12-16T12:46:00+05:30"],
    ["46372,5319444444", "2026-12-16T12:46:00+05:30"],
    ["46372.9999999", "2026-12-17T00:00:00+05:30"],
    ["1 Jan 28", "2028-01-01T00:00:00+05:30"],
    ["1 Jan 29", "1929-01-01T00:00:00+05:30"],
    ["2026-02-30T10:00:00+05:30", INVALID],
    ["2026-12-16T24:00:00+05:30", INVALID],
    ["2026-12-16T10:60:00+05:30", INVALID],
    ["2026-12-16T10:00:00+25:00", INVALID],
    ["2026-12-16 13:00 PM", INVALID],
    ["46:00.0", INVALID],
    ["N/A", INVALID],
  ])("%j gives %j", async (cell, outcome) => {
    expect(await readColumn("SurveyedAt", [cell])).toEqual([outcome]);
  });

  test("takes the officer's zone only when it names none", async () => {
    const cells = ["2026-12-16 12:46", "2026-12-16 12:46 IST"];
    expect(await readColumn("SurveyedAt", cells, { utcOffsetMinutes: -300 })).toEqual([
      "2026-12-16T12:46:00-05:00",
      "2026-12-16T12:46:00+05:30",
    ]);
  });
});

describe("the order of day and month", () => {
  test.each([
    [["14/03/2015"], "2015-04-03"],
    [["03/14/2015"], "2015-03-04"],
    [["14.03.15"], "2015-04-03"],
    [["12/11/2015", "2015-03-14", "14 Mar 2015", "42077"], UNSETTLED],
    [["31/02/2015"], UNSETTLED],
    [["14/03/2015", "03/14/2015"], CONFLICT],
  ])("beside %j, 03/04/2015 gives %j wherever it stands", async (others, outcome) => {
    for (let at = 0; at <= others.length; at++) {
      const cells = others.toSpliced(at, 0, "03/04/2015");
      expect((await readColumn("DOB", cells, { pieceBytes: 64 }))[at]).toEqual(outcome);
    }
  });

  test("in conflict rejects only the rows that depend on it", async () => {
    const cells = ["14/03/2015", "03/14/2015", "05/05/2015", "05/06/2015"];
    expect(await readColumn("DOB", cells)).toEqual([
      "2015-03-14",
      "2015-03-14",
      "2015-05-05",
      CONFLICT,
    ]);
  });

  test("is shared by both columns of dates", async () => {
    const late = { others: { SurveyedAt: "12/16/2026 10:00" } };
    expect(await readColumn("DOB", ["03/04/2015"], late)).toEqual(["2015-03-04"]);
    const born = { others: { DOB: "14/03/2015" } };
    expect(await readColumn("SurveyedAt", ["01/12/2026"], born)).toEqual([
      "2026-12-01T00:00:00+05:30",
    ]);
    expect(await readColumn("SurveyedAt", ["01/12/2026"])).toEqual([UNSETTLED]);
  });

  test("is not taken from text that looks like a date", async () => {
    const options = { others: { School: "14/03/2015" } };
    expect(await readColumn("DOB", ["03/04/2015"], options)).toEqual([UNSETTLED]);
  });

  test("is settled even by a row that is rejected for something else", async () => {
    const { rows } = await read(
      csvOf([
        rowWith({ DOB: "03/04/2015", Age: "11" }),
        rowWith({ DOB: "14/03/2015", ChildID: "" }),
      ]),
    );
    expect(rows.map((row) => row[AT.DOB])).toEqual(["2015-04-03"]);
  });
});

describe("two-digit years", () => {
  const ROWS = sampleRows(40);
  const respelt = (pattern) =>
    csvOf(ROWS.map((row) => row.with(AT.DOB, row[AT.DOB].replace(/20(..)-(..)-(..)/, pattern))));

  test.each(["2027-01-05", "2032-01-05"])("are read at the end of a date on %s", async (today) => {
    expect(await read(respelt("$3/$2/$1"), { today })).toEqual(wholly(ROWS));
    expect(await read(respelt("$2/$3/$1"), { today })).toEqual(wholly(ROWS));
  });

  test("are not taken for days at the start of a date", async () => {
    const { rows, rejected } = await read(respelt("$1/$2/$3"));
    expect(rows).toEqual([]);
    expect(rejected).toMatchObject(ROWS.map(() => rejectedFor(/could start with its year/)));
  });
});

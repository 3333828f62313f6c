import areas from "../../../../assets/areas.json";
import { csvOf } from "../../../../dev/sample/rows.js";
import { COLUMNS } from "../../../../src/domain/columns.js";
import { read, readColumn, rejectedFor, rowWith } from "./reading.js";

const ID = "63ca828d-d5f4-43b2-a4b0-6ce60741c7a8";

test.each([
  ["ChildID", ID, [ID.toUpperCase(), ` ${ID}\u200B`]],
  ["Block", "Hura", ["\u200EHura\u00A0", "Ｈｕｒａ"]],
  ["District", "Purulia", ["Purulia\u200B", "Ｐｕｒｕｌｉａ"]],
  ["DeviceTag", "CWVGNM", ["cwvgnm "]],
  [
    "Status",
    "Never enrolled",
    ["never_enrolled", "NEVER  ENROLLED", "Never\u00A0enrolled", "Never-enrolled."],
  ],
  ["Status", "Dropout", ["Drop out", "\u200Bdropout", "Ｄｒｏｐｏｕｔ"]],
  ["CWSN", "Yes", ["yes", "TRUE", "1"]],
  ["Certificate", "No", ["NO", "False", "0"]],
  ["Religion", "Other: Sarna", ["OTHER:Sarna", "other :  Sarna "]],
  ["Religion", "Other", ["Other", "other", "Other:", "Other: "]],
  ["LeftYear", "2026", ["2,026", "2.026", "2 026", "2\u202F026", "2,026.00", "2.026,00", "2026.0"]],
  ["Class", "", ["", " ", "-", "N/A", "#N/A", "NULL"]],
  ["HouseholdNo", "1204", ["1204.0", "1,204", "1,204.00", "1204,0", "१२०४"]],
  ["ChildName", "Ren\u00E9e", [" Rene\u0301e "]],
  ["School", "=1+1", ["'=1+1", " '=1+1", "=1+1"]],
  ["School", "'@home", ["''@home"]],
  ["School", "\tA", ["'\tA"]],
])("%s is read as %j from its other spellings", async (name, ours, spellings) => {
  expect(await readColumn(name, spellings)).toEqual(spellings.map(() => ours));
});

test.each([
  ["HouseholdNo", ["007", "12A", "12e3", "12/4", "12.5"]],
  ["School", ["'Tis a school", "'", "a'=b", "NA", "12.0", "TRUE", "???"]],
  ["ChildName", ["Who??", "അവന്\u200D"]],
  ["Religion", ["", "Sarna", "Other: Other: x", "Other: =1", "Other: hindu", "Other: -"]],
  ["Reason", ["Went to the city", "Other: bored"]],
  ["Class", ["V", "5.5"]],
  ["Support", ["Sometimes"]],
  ["District", [""]],
])("%s keeps %j as written", async (name, cells) => {
  expect(await readColumn(name, cells)).toEqual(cells);
});

describe("the Age of a child of 11", () => {
  const read = (cells, others) =>
    readColumn("Age", cells, { others: { DOB: "2015-03-04", ...others } });

  test("may be out by one, in any spelling", async () => {
    const twelves = [
      "12.0",
      "12,00",
      "12.000",
      "012",
      "+12",
      "'12",
      "1.20E+01",
      "१२",
      "১২",
      "௧௨",
      "１２",
    ];
    expect(await read(twelves)).toEqual(twelves.map(() => "12"));
  });

  test.each([{}, { SurveyedAt: "" }])(
    "is worked out where it cannot be read, with %j",
    async (others) => {
      const cells = ["", "ten", "12.5", "-1", "0x10", "1²", "Infinity", "null"];
      expect(await read(cells, others)).toEqual(cells.map(() => "11"));
    },
  );
});

test("a draft keeps a household number that is not valid", async () => {
  const typed = ["12.0", "1,204", "१२", ""];
  expect(await readColumn("HouseholdNo", typed, { others: { SurveyedAt: "" } })).toEqual(typed);
});

test.each([
  ["HouseholdID", ["", " "], /no HouseholdID/],
  ["ChildID", ["", "\u200B", "-", "#REF!", "n/a"], /no ChildID/],
  ["Block", ["", "#N/A"], /no block/],
  ["HeadName", ["??? Das"], /head of household's name has \?\?\?/],
  ["ChildName", ["Rupa ??????"], /child's name has \?\?\?/],
  ["Gender", ["", "X", "1"], /gender/],
  ["Age", ["2", "6", "100", "1,000"], /age is more than a year/],
  ["ChildName", ["", " "], /no child's name/],
  ["Status", ["", "Left", "Not enrolled", "constructor"], /status/],
  ["CWSN", ["", "Maybe", "2", "-1", "0.1", ".1"], /CWSN/],
])("%s rejects %j", async (name, cells, reason) => {
  expect(await readColumn(name, cells)).toEqual(cells.map(() => rejectedFor(reason)));
});

test("rejections of one kind share their sentence and keep the value apart", async () => {
  const statuses = [" Left ", " Left ", "Gone", "Enrolled"];
  const rows = statuses.map((Status) => rowWith({ ChildName: "'=Rupa ", Status }));
  const { rejected, lines } = await read(csvOf(rows));
  const reason = "The status is not Enrolled, Dropout or Never enrolled.";
  expect(rejected).toMatchObject(
    ["Left", "Left", "Gone"].map((detail, at) => ({
      line: at + 2,
      child: "=Rupa",
      reason,
      detail,
    })),
  );
  expect(lines).toEqual([5]);
});

test.each(COLUMNS.filter(({ list }) => list))(
  "$name knows every label and code",
  async ({ name, list }) => {
    const labels = list.options.map(({ label }) => label);
    expect(
      await readColumn(
        name,
        labels.map((label) => label.toUpperCase()),
      ),
    ).toEqual(labels);
    expect(await readColumn(name, list.codes.map(String))).toEqual(labels);
  },
);

test.each([
  ["District", areas.districts],
  ["Block", areas.blocks],
])("every bundled %s keeps its name", async (column, places) => {
  const names = places.map(({ name }) => name);
  expect(await readColumn(column, names)).toEqual(names);
});

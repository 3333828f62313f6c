import {
  BLANK_HOUSEHOLD,
  householdSchema,
  storedHousehold,
} from "../../../src/domain/schemas/household.js";
import { HOUSEHOLD, messagesOf, problemsOf } from "../survey/answers.js";

const problems = (answers, childCount = 0) =>
  problemsOf(householdSchema(childCount), { ...HOUSEHOLD, ...answers });

test("a blank form lacks every required answer, and has none that is invalid", () => {
  const required = "village householdNo headName memberCount religion community motherTongue";
  expect(problems(BLANK_HOUSEHOLD)).toEqual(
    Object.fromEntries(required.split(" ").map((field) => [field, "missing"])),
  );
});

const CASES = {
  headName: {
    valid: [
      "Om",
      "a".repeat(80),
      ` ${"a".repeat(80)} `,
      "सुनीता देवी",
      "முருகன்",
      "শ্যামল",
      "محمد رحیم",
      "ᱥᱚᱨᱮᱱ",
      "രാജന്\u200D",
      "क्\u200Cष",
      "\u{11103}".repeat(80),
    ],
    missing: ["", "  ", "\u200B"],
    partial: ["A"],
    invalid: ["a".repeat(81), "Md. Rahim", "D'Souza", "Ram 2", "राम २", "Ram🙂", "Ram\nDas", "ाम"],
  },
  householdNo: {
    valid: ["1", "007", "12A", "१२", "১২ক", "9".repeat(20)],
    missing: [" "],
    invalid: ["9".repeat(21), "12/A", "12 A", "12-A", "=1", "1.5"],
  },
  memberCount: {
    valid: ["1", "30", "06", "३०", "১২"],
    missing: [""],
    partial: ["0"],
    invalid: ["31", "३१", "00", "-1", "2.5", "1e1", "six"],
  },
  village: {
    valid: ["Ward 12/B", "a".repeat(120)],
    missing: ["\u200E "],
    invalid: ["a".repeat(121)],
  },
  habitation: { valid: ["", "a".repeat(120)], invalid: ["a".repeat(121)] },
};

describe.each(Object.entries(CASES))("%s", (field, kinds) => {
  const cases = Object.entries(kinds).flatMap(([kind, values]) =>
    values.map((value) => [value, kind]),
  );
  test.each(cases)("%j is %s", (value, kind) => {
    expect(problems({ [field]: value })).toEqual(kind === "valid" ? {} : { [field]: kind });
  });
});

test("an error says how to put it right", () => {
  expect(
    messagesOf(householdSchema(0), { ...HOUSEHOLD, householdNo: "1/2", headName: "M. R" }),
  ).toEqual(["Letters and digits only, such as 12A", "Letters and spaces only, such as Md Rahim"]);
});

test.each([
  ["5", 5, undefined],
  ["4", 5, "invalid"],
  ["3", 5, "partial"],
  ["10", 11, "invalid"],
])("%s members with %i children: %s", (memberCount, children, kind) => {
  expect(problems({ memberCount }, children)).toEqual({ memberCount: kind });
});

test.each(["religion", "community", "motherTongue"])("%s has its own text for other", (field) => {
  const text = `${field}Other`;
  expect(problems({ [field]: "other" })).toEqual({ [text]: "missing" });
  expect(problems({ [field]: "other", [text]: "a".repeat(120) })).toEqual({});
  expect(problems({ [field]: "other", [text]: "a".repeat(121) })).toEqual({ [text]: "invalid" });

  const hidden = { ...HOUSEHOLD, [text]: "a".repeat(121) };
  expect(problems(hidden)).toEqual({});
  expect(storedHousehold(hidden)[text]).toBe("");
});

test("text is stored trimmed and composed, and keeps a joiner at its end", () => {
  expect(
    storedHousehold({
      village: "\u200F Jose\u0301\0 \u200B",
      headName: "ന്\u200D ",
      householdNo: "007",
    }),
  ).toMatchObject({
    village: "Jos\u00E9",
    headName: "ന്\u200D",
    householdNo: "007",
  });
});

test.each("deva beng guru gujr orya tamldec telu knda mlym arab arabext olck mtei".split(" "))(
  "%s digits are read as 0 to 9",
  (numberingSystem) => {
    const householdNo = (1234567890).toLocaleString("en", { numberingSystem, useGrouping: false });
    expect(householdNo).not.toMatch(/\d/);
    expect(storedHousehold({ householdNo }).householdNo).toBe("1234567890");
  },
);

import {
  BLANK_CHILD,
  childSchema,
  earliestLeavingYear,
  highestClassAt,
} from "../../../src/domain/schemas/child.js";
import {
  CHILD,
  DROPOUT,
  NEVER_ENROLLED,
  problemsOf,
  SPECIAL_NEEDS,
  TODAY,
} from "../survey/answers.js";

const problems = (answers) => problemsOf(childSchema(TODAY), { ...CHILD, ...answers });

test("a blank form lacks name, date of birth, gender and status", () => {
  expect(problems(BLANK_CHILD)).toEqual({
    name: "missing",
    dob: "missing",
    gender: "missing",
    educationStatus: "missing",
  });
});

const GROUPS = [
  [
    "any child",
    {},
    [
      ["name", "A", "partial"],
      ["name", "Om"],
      ["name", "Baby no. 2"],
      ["name", "அ".repeat(80)],
      ["name", "அ".repeat(81), "invalid"],
      ["name", "???", "invalid"],
      ["motherName", "a".repeat(120)],
      ["motherName", "a".repeat(121), "invalid"],
      ["fatherName", "a".repeat(120)],
      ["fatherName", "a".repeat(121), "invalid"],
    ],
  ],
  [
    "enrolled at 11",
    {},
    [
      ["schoolName", " ", "missing"],
      ["schoolName", "a".repeat(120)],
      ["schoolName", "a".repeat(121), "invalid"],
      ["schoolType", null],
      ["currentClass", null, "missing"],
      ["currentClass", 0, "invalid"],
      ["currentClass", 1],
      ["currentClass", 7],
      ["currentClass", 8, "invalid"],
    ],
  ],
  [
    "enrolled at 18",
    { dob: "06/01/2008" },
    [
      ["currentClass", 12],
      ["currentClass", 13, "invalid"],
    ],
  ],
  [
    "enrolled on a fifth birthday",
    { dob: "05/01/2022" },
    [
      ["currentClass", 1],
      ["currentClass", 2, "invalid"],
    ],
  ],
  [
    "enrolled the day before it",
    { dob: "06/01/2022" },
    [
      ["currentClass", 1, "invalid"],
      ["currentClass", null, "invalid"],
    ],
  ],
  [
    "a dropout born in 2015",
    DROPOUT,
    [
      ["lastClass", null, "missing"],
      ["lastClass", 0, "invalid"],
      ["lastClass", 1],
      ["lastClass", 12],
      ["lastClass", 13, "invalid"],
      ["leftYear", null, "missing"],
      ["leftYear", 2019, "invalid"],
      ["leftYear", 2020],
      ["leftYear", 2027],
      ["leftYear", 2028, "invalid"],
      ["reason", null, "missing"],
      ["reason", "completed_12"],
      ["reason", "preschool", "invalid"],
      ["currentClass", 99],
    ],
  ],
  ["a dropout born in 2023", { ...DROPOUT, dob: "01/01/2023" }, [["leftYear", 2027, "invalid"]]],
  [
    "never enrolled on a sixth birthday",
    { ...NEVER_ENROLLED, dob: "05/01/2021" },
    [
      ["reason", null, "missing"],
      ["reason", "too_young", "invalid"],
      ["reason", "completed_12", "invalid"],
      ["schoolName", ""],
    ],
  ],
  [
    "never enrolled the day before it",
    { ...NEVER_ENROLLED, dob: "06/01/2021" },
    [["reason", "too_young"]],
  ],
  [
    "with special needs",
    SPECIAL_NEEDS,
    [
      ["disabilityType", null, "missing"],
      ["hasCertificate", null],
      ["receivingSupport", null],
    ],
  ],
];

describe.each(GROUPS)("%s", (_, answers, cases) => {
  test.each(cases.map(([field, value, kind = "valid"]) => [field, value, kind]))(
    "%s %j is %s",
    (field, value, kind) => {
      expect(problems({ ...answers, [field]: value })).toEqual(
        kind === "valid" ? {} : { [field]: kind },
      );
    },
  );
});

test("a rule across two fields shows while other fields are still empty", () => {
  expect(problems({ name: "", gender: null, currentClass: 9 }).currentClass).toBe("invalid");
});

test("a class is not judged by a date that is still being typed", () => {
  expect(problems({ dob: "04/03/20", currentClass: 12 })).toEqual({ dob: "partial" });
});

test("the chips offer what the age allows", () => {
  expect([4, 5, 11, 16, 18, null].map(highestClassAt)).toEqual([0, 1, 7, 12, 12, 12]);
  expect(earliestLeavingYear("2015-12-31")).toBe(2020);
});

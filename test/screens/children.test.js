import { tapAll } from "../support/flows.js";
import { openApp } from "../support/screenUser.js";
import {
  DROPOUT,
  LOW_VISION,
  NEVER_ENROLLED,
  storedHouseholds,
  surveyorWith,
} from "../support/seeded.js";

const FIVE_YEAR_OLD = { ...NEVER_ENROLLED, dob: "2021-03-04", ageYears: 5, reason: "preschool" };
const VILLAGES = [
  { children: [LOW_VISION, DROPOUT, FIVE_YEAR_OLD] },
  { village: "Rakhera", children: [{ ...NEVER_ENROLLED, gender: "male" }, {}] },
];

const listed = (user) =>
  user
    .labelsLike(/^Child \d/)
    .map((label) => label.slice(6, 8))
    .sort();

test("every count on Home opens the children behind it", async () => {
  const user = await openApp(await surveyorWith(VILLAGES));
  const behind = {
    "Enrolled: 2": ["1a", "2b"],
    "Dropout: 1": ["1b"],
    "Never enrolled: 2": ["1c", "2a"],
    "Special needs: 1": ["1a"],
    "Out of school: 2": ["1b", "2a"],
  };
  for (const [count, children] of Object.entries(behind)) {
    await user.tap(count);
    expect(listed(user)).toEqual(children);
    await user.tap("Back");
  }
});

test("ready lists, filters and search narrow the children, and a row opens the record", async () => {
  const user = await openApp(await surveyorWith(VILLAGES));
  for (const name of ["Children", "Five-year-olds due to start school"]) await user.tap(name);
  expect(listed(user)).toEqual(["1c"]);
  for (const name of ["Out of school, 6–14", "Filters", "Village", "Rakhera"]) await user.tap(name);
  expect(listed(user)).toEqual(["2a"]);
  for (const name of [
    "Remove filter: Rakhera",
    "Out of school, 6–14",
    "Filters",
    "Gender",
    "Female",
  ])
    await user.tap(name);
  await user.type("Search by child's name", "B");
  expect(listed(user)).toEqual(["1b", "2b"]);

  await user.tap(/^Child 1b, Female · 10 years, Dubra.*Family cannot afford it/);
  await user.seeDetails({ "Last class attended": 3, "Date of birth": "4 Mar 2016" });
  await user.tap("Open household");
  await user.see("Children (3)");
  await user.tap("Back");
  await user.see("Child's record");
});

test("a list is shared as CSV, xlsx or PDF, and that locks nothing", async () => {
  const phone = await surveyorWith(VILLAGES);
  const before = await storedHouseholds(phone);
  const user = await openApp(phone);
  await user.tap("Dropout: 1");
  const names = [];
  for (const format of ["Share as CSV", "Share as Excel (xlsx)", "Share as PDF"]) {
    await user.tap("Share this list");
    names.push((await user.receive(() => user.tap(format))).name);
  }

  expect(names.map((name) => name.split(".")[1])).toEqual(["csv", "xlsx", "pdf"]);
  expect(await storedHouseholds(phone)).toEqual(before);
});

test("a cell of the report opens its children, in any scope, and a village's register is printed", async () => {
  const phone = await surveyorWith(VILLAGES);
  const user = await openApp(phone);
  await tapAll(user, "Report", "Age 6–10, Male, Total: 1");
  expect(listed(user)).toEqual(["2a"]);
  await tapAll(user, "Back", "Dubra, Rate: 1 of 2");
  expect(listed(user)).toEqual(["1b"]);
  await tapAll(
    user,
    "Back",
    /^Scope/,
    "One village",
    "Dubra",
    "Disabilities",
    "Low vision, With support: 1",
  );
  expect(listed(user)).toEqual(["1a"]);

  for (const name of ["Back", "Back", "Share or print", "Village register", /^Rakhera/, "Print"])
    await user.tap(name);
  expect(phone.device.printer.printed[0].match(/Child \d\w/g).sort()).toEqual([
    "Child 2a",
    "Child 2b",
  ]);
});

import { screen } from "expo-router/testing-library";
import { Modal } from "react-native";
import { fill } from "../support/flows.js";
import { openApp } from "../support/screenUser.js";
import {
  DROPOUT,
  LOW_VISION,
  NEVER_ENROLLED,
  storedHouseholds,
  surveyorWith,
} from "../support/seeded.js";

const savedOn = (day) => ({ updatedAt: `2027-01-0${day}T09:00:00+05:30` });
const STREET = [
  { headName: "Asha", householdNo: "10", ...savedOn(1), state: "exported", children: [DROPOUT] },
  { headName: "Bimal", householdNo: "2", ...savedOn(2), children: [NEVER_ENROLLED] },
  {
    headName: "Chhaya",
    householdNo: "31",
    ...savedOn(3),
    state: "draft",
    village: "Rakhera",
    children: [LOW_VISION],
  },
];

const headsListed = (user) => user.labelsLike(/, Saved /).map((label) => label.split(",")[0]);

test("the list searches, filters and sorts", async () => {
  const user = await openApp(await surveyorWith(STREET));
  const after = async (...taps) => {
    for (const name of taps) await user.tap(name);
    return headsListed(user).sort();
  };

  expect(await after("Households")).toEqual(["Asha", "Bimal", "Chhaya"]);
  expect(headsListed(user)).toEqual(["Chhaya", "Bimal", "Asha"]);
  expect(await after("Draft 1")).toEqual(["Chhaya"]);
  expect(await after("All 3", "Has dropout")).toEqual(["Asha"]);
  expect(await after("Has dropout", "Has never enrolled")).toEqual(["Bimal"]);
  expect(await after("Has never enrolled", "Has special needs")).toEqual(["Chhaya"]);
  expect(await after("Has special needs", "Village: All", "Dubra")).toEqual(["Asha", "Bimal"]);
  for (const [search, found] of [
    ["bim", ["Bimal"]],
    ["10", ["Asha"]],
    ["%", []],
  ]) {
    await user.type("Search by head or number", search);
    expect(headsListed(user)).toEqual(found);
  }
  await user.see("No household matches");
});

test("a screen reader can delete a draft or a completed household, and not an exported one", async () => {
  const user = await openApp(await surveyorWith(STREET));
  await user.tap("Households");
  await user.fire(user.control(/^Bimal/), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await user.tap("Delete");

  expect(headsListed(user)).toEqual(["Chhaya", "Asha"]);
  expect((await user.control(/^Asha/)).props.accessibilityActions).toBeUndefined();
});

test("Android's back button closes a sheet before the screen under it", async () => {
  const user = await openApp(await surveyorWith(STREET));
  await user.tap("Households");
  await user.tap("Village: All");
  await user.fire(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(user.labelsLike("Close")).toEqual([]);
  await user.see("Last saved first");
});

test("a house with nobody home is listed to revisit, and one with no children is not unfinished", async () => {
  const user = await openApp(await surveyorWith([]));
  await user.tap("New household");
  await fill(user, {
    "Household number": "1",
    "Nobody home, refused, no children?": true,
    "What happened": "Nobody home",
    Note: "After 5",
    "Mark this house": true,
    "Next household": true,
  });
  await fill(user, {
    "Nobody home, refused, no children?": true,
    "What happened": "No children here",
    "Mark this house": true,
    Done: true,
  });

  await user.seeControl("Draft: 2");
  await user.seeNo("Continue");
  await user.tap("1 house to visit again.");
  expect(user.labelsLike(/, Saved /)).toEqual([
    expect.stringMatching(/No\. 1 .*After 5.*Draft, Nobody home$/),
  ]);
  await user.seeControl("To finish 0");
});

test("Home counts today's work, and reminds of what has not been exported for 3 days", async () => {
  const user = await openApp(
    await surveyorWith([
      { completedAt: "2027-01-02T10:32:00+05:30" },
      { completedAt: "2027-01-05T00:30:00+05:30" },
    ]),
  );
  await user.see("1 completed today");
  await user.tap(/^1 completed household not exported for 3 days/);
  await user.receive(() => user.tap("Export and share"));
  await user.tap("Back");
  await user.seeNo(/not exported/);
});

test("changing the area warns of drafts and moves nothing; Move to another block does", async () => {
  const phone = await surveyorWith(STREET);
  const blocks = async () =>
    (await storedHouseholds(phone))
      .map(({ headName, blockName, state }) => `${headName} ${blockName} ${state}`)
      .sort();
  const user = await openApp(phone);
  for (const name of [/Change area$/, /^Block: /, "Not listed? Type it"]) await user.tap(name);
  await fill(user, { "Block name": "Para", "Use this name": true, "Save area": true });
  await user.see(/1 draft household\. Drafts keep their original area/);
  await user.tap("Change area");
  await user.see("Para block");
  expect(await blocks()).toEqual([
    "Asha Hura exported",
    "Bimal Hura completed",
    "Chhaya Hura draft",
  ]);

  for (const name of ["Move households", "Choose all 2", "Move 2 households", "Complete again"])
    await user.tap(name);
  expect(await blocks()).toEqual([
    "Asha Hura exported",
    "Bimal Para completed",
    "Chhaya Para draft",
  ]);
});

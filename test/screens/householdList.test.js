import { screen } from "expo-router/testing-library";
import { Modal } from "react-native";
import { TEST_PIN } from "../../dev/logins.js";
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
  const having = (kind) => ["Filters", "Kind of child", kind];
  expect(await after("All 3", ...having("Has dropout"))).toEqual(["Asha"]);
  expect(await after(/^Remove filter/, ...having("Has never enrolled"))).toEqual(["Bimal"]);
  expect(await after(/^Remove filter/, ...having("Has special needs"))).toEqual(["Chhaya"]);
  expect(await after(/^Remove filter/, "Filters", "Village", "Dubra")).toEqual(["Asha", "Bimal"]);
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
  await user.tap("Filters");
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

  await user.seeControl("Draft: 1");
  await user.seeNo("Continue");
  await user.tap("1 house to visit again");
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
  await user.see(/^Para block/);
  expect(await blocks()).toEqual([
    "Asha Hura exported",
    "Bimal Hura completed",
    "Chhaya Hura draft",
  ]);

  for (const name of ["Settings", "Move households", "Choose all 2", "Move 2 households", "Move"])
    await user.tap(name);
  expect(await blocks()).toEqual([
    "Asha Hura exported",
    "Bimal Para completed",
    "Chhaya Para draft",
  ]);
});

test("an Urdu village keeps its place on a card", async () => {
  const user = await openApp(await surveyorWith([{ village: "رام پور", householdNo: "47" }]));
  await user.tap("Households");
  await user.seeControl(/No\. 47 · \u2068رام پور\u2069 · 1 child/);
});

test("a household started after six months' pause brings the question of a new survey", async () => {
  const phone = await surveyorWith(STREET);
  phone.device.clock.set("2027-12-01T10:00:00+05:30");
  const user = await openApp(phone);
  await fill(user, {
    "New household": true,
    "Start a new survey": true,
    "Survey name": "2028",
    PIN: TEST_PIN,
    "Start the survey": true,
  });
  await user.seeControl("3 households to confirm");
  await user.seeControl("All children: 0");
});

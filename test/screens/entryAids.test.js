import { AccessibilityInfo } from "react-native";
import { aChild, fill, startHousehold } from "../support/flows.js";
import { openApp } from "../support/screenUser.js";
import { DROPOUT, storedHouseholds, surveyorWith } from "../support/seeded.js";

const FAMILY = {
  state: "draft",
  headName: "Tapan Das",
  householdNo: "007",
  habitation: "Hat Tala",
  motherTongue: "santali",
  children: [{ motherName: "Rekha Das", fatherName: null, schoolType: "aided" }],
};

async function atNewSibling(family = FAMILY) {
  const phone = await surveyorWith([family]);
  const user = await openApp(phone);
  await user.tap(/^Continue/);
  await user.tap("Add child");
  return { phone, user };
}

test("Next household carries the address and the next number, and no answer about the family", async () => {
  const user = await openApp(await surveyorWith([FAMILY, { householdNo: "008" }]));
  for (const name of [/^Continue/, "Mark complete", "Next household"]) await user.tap(name);

  expect(await user.valueOf("Household number")).toBe("009");
  expect(await user.valueOf("Village or ward")).toBe("Dubra");
  expect(await user.valueOf("Habitation")).toBe("Hat Tala");
  await user.tap("Mark complete");
  for (const question of ["religion", "community", "mother tongue"])
    await user.see(`Choose the ${question}`);
  await user.tap("Santali");
  await user.seeControl("Mother tongue: Santali");
});

test("a sibling's names and school are a tap each, and a school brings its type", async () => {
  const { phone, user } = await atNewSibling();
  await fill(user, {
    "Child's name": "Rupa",
    "Date of birth": "04032017",
    Gender: "Female",
    "Education status": "Enrolled",
    Class: "4",
  });
  for (const name of [
    "Child's name ends in Das",
    "Father's name is Tapan Das",
    "Dubra Primary School",
    "Save and add another child",
  ])
    await user.tap(name);

  expect(await user.valueOf("Child's name")).toBe("");
  expect(await user.valueOf("Father's name")).toBe("Tapan Das");
  expect(await user.control("Female")).not.toBeChecked();
  expect(await user.control("Enrolled")).not.toBeChecked();
  expect((await storedHouseholds(phone))[0].children[1]).toMatchObject({
    name: "Rupa Das",
    dob: "2017-03-04",
    motherName: "Rekha Das",
    schoolType: "aided",
  });
});

test("Save and add another child saves the last one that fits, and says why there is no next", async () => {
  const { user } = await atNewSibling({ ...FAMILY, memberCount: 2 });
  await fill(user, aChild("Rupa"));
  await user.tap("Save and add another child");

  await user.see("Rupa is saved");
  await user.see(/cannot exceed the member count/);
  await user.see("Children (2)");
});

test("the date can be typed, picked or worked out from an age, and sets what the chips offer", async () => {
  const { phone, user } = await atNewSibling();
  await fill(user, { "Date of birth": "०४०३२०१९", "Education status": "Enrolled" });
  expect(await user.valueOf("Date of birth")).toBe("04/03/2019");
  await user.see("Age: 7 years");
  expect(user.optionsOf("Class")).toEqual(["1", "2", "3"]);

  await user.choose("Class", "3");
  phone.device.datePicker.willPick("2020-03-04");
  await user.tap("Pick from a calendar");
  await user.see("A child of 6 can be in class 2 at most");

  await fill(user, {
    "Date not known": true,
    "Age in years": "8",
    "Use this age": true,
    "Education status": "Dropout",
  });
  expect(await user.valueOf("Date of birth")).toBe("01/01/2019");
  expect(user.optionsOf("Year of leaving")).toEqual(["2024", "2025", "2026", "2027"]);
  expect(user.optionsOf("Last class attended")).toHaveLength(4);
  await user.tap("A higher class");
  expect(user.optionsOf("Last class attended")).toHaveLength(12);
});

test("an unfinished value is called wrong only on moving on, and the error is announced", async () => {
  const { user } = await atNewSibling();
  const advice = "Day, month and year, such as 04/03/2015";
  await user.type("Date of birth", "0403");
  await user.seeNo(advice);
  await user.wait(5000);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(advice);

  await user.fire(user.input("Date of birth"), "blur");
  await user.see(advice);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(advice);
});

test("a key draws no other field again", async () => {
  const { user } = await atNewSibling();
  const othersProps = () =>
    Promise.all(
      [
        user.input("Child's name"),
        user.input("Date of birth"),
        user.control("Male"),
        user.control("Save"),
      ].map(async (part) => (await part).props),
    );
  const before = await othersProps();
  await user.type("Mother's name", "Rekha Dasi");
  await user.wait(1000);

  (await othersProps()).forEach((props, place) => expect(props).toBe(before[place]));
});

test("each field has its keyboard, and a name keeps the suggestions that a transliterating one needs", async () => {
  const user = await openApp(await surveyorWith([]));
  await user.tap("New household");

  expect((await user.input("Head of household")).props).toMatchObject({
    autoCapitalize: "words",
    enterKeyHint: "next",
  });
  expect((await user.input("Head of household")).props.autoCorrect).toBeUndefined();
  expect((await user.input("Household number")).props.autoCapitalize).toBe("characters");
  expect((await user.input("Number of members")).props.inputMode).toBe("numeric");
});

test("a number that is taken names its household and offers a free one", async () => {
  const user = await openApp(await surveyorWith([{ householdNo: "12", headName: "Rekha Das" }]));
  await startHousehold(user, { Religion: "Other", "Other religion": "Sarna" }, [aChild("Rupa")]);
  await user.tap("Mark complete");
  await user.see("Number 12 belongs to Rekha Das, Dubra. 12A is free");

  await user.tap("Use 12A");
  await user.tap("Mark complete");
  await user.see("✓ This household is complete.");
});

test("Has completed class 12 is offered only after class 12, and is pointed out anywhere else", async () => {
  const slip = { ...DROPOUT, dob: "2008-03-04", ageYears: 18, reason: "completed_12" };
  const user = await openApp(await surveyorWith([{ children: [slip] }]));
  for (const name of ["Export", 'Child 1a: "Has completed class 12" does not fit last class 3.'])
    await user.tap(name);
  await fill(user, { Reason: "Marriage", "Reason: Marriage": true });
  expect(user.optionsOf("Reason")).not.toContain("Has completed class 12");

  await fill(user, { Close: true, "Last class attended": "12", "Reason: Marriage": true });
  expect(user.optionsOf("Reason")).toContain("Has completed class 12");
});

test("Mark complete with no child offers to add one, or to say that there are none", async () => {
  const phone = await surveyorWith([{ state: "draft", children: [] }]);
  const user = await openApp(phone);
  for (const name of [/^Continue/, "Mark complete", "No children here"]) await user.tap(name);

  await user.seeControl("Next household");
  expect(await storedHouseholds(phone)).toMatchObject([
    { state: "draft", visitOutcome: "no_children" },
  ]);
});

test("an offered school with no type leaves the chosen one, and the head is offered as one parent only", async () => {
  const { user } = await atNewSibling({
    ...FAMILY,
    children: [{ motherName: null, fatherName: null, schoolType: null }],
  });
  await fill(user, {
    "Education status": "Enrolled",
    "School type": "Private",
    "Dubra Primary School": true,
  });
  expect(await user.control("Private")).toBeChecked();
  await user.tap("Father's name is Tapan Das");
  expect(user.labelsLike(/name is Tapan Das/)).toEqual([]);
});

test("a name or a number that breaks its rule is mended in one tap", async () => {
  const user = await openApp(await surveyorWith([]));
  await fill(user, {
    "New household": true,
    "Household number": "12/3",
    "Use 12X3": true,
    "Head of household": "Md. Rafiq Sk.",
    "Use Md Rafiq Sk": true,
  });
  expect([await user.valueOf("Household number"), await user.valueOf("Head of household")]).toEqual(
    ["12X3", "Md Rafiq Sk"],
  );
});

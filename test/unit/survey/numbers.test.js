import { numbersAfter } from "../../../src/domain/householdNumbers.js";
import { BLANK_HOUSEHOLD } from "../../../src/domain/schemas/household.js";
import { expectRefusal, HURA, PARA, surveyor } from "./surveyor.js";

test.each([
  ["9", "10"],
  ["007", "008"],
  ["099", "100"],
  ["H9", "H10"],
  ["W2H15", "W2H16"],
  ["12A", "13"],
  ["12ক", "13"],
  ["12345678901234567890", "12345678901234567891"],
  [`${"A".repeat(19)}9`, undefined],
])("after %s comes %s", (number, next) => {
  expect(numbersAfter(number)[0]).toBe(next);
});

test("a number is unique whatever its case or script, and the error offers a free one", async () => {
  const { completed, households } = await surveyor();
  const own = await completed();
  expect(await households.numberClash("new", " १२")).toEqual({
    freeNumber: "12A",
    message: "Number 12 belongs to Md Rahim, Dubra. 12A is free",
  });
  await completed({ householdNo: "12a" });
  expect((await households.numberClash("new", "12A")).freeNumber).toBe("12B");
  expect(await households.numberClash(own, "12")).toBeNull();
  expect(await households.numberClash("new", "012")).toBeNull();
});

test("drafts without a number do not clash", async () => {
  const { draft, households } = await surveyor();
  await draft({ householdNo: "" });
  expect(await households.numberClash("new", "")).toBeNull();
});

test("Mark complete checks the number again, against exported households too", async () => {
  const { completed, finalise } = await surveyor();
  await completed();
  await finalise();
  await expectRefusal(completed({ village: "Rakhera" }), "number_taken", "Md Rahim, Dubra");
});

test.each([
  ["another block", PARA],
  ["a block of the same code in another district", { ...HURA, districtCode: "bankura" }],
])("%s has its own numbers and villages", async (_, area) => {
  const { completed, profile, households, numbers } = await surveyor();
  const previous = await completed();
  await profile.chooseArea(area);
  expect((await households.open("new", { after: previous })).typed).toEqual(BLANK_HOUSEHOLD);
  await completed();
  expect(await numbers({ group: "completed" })).toEqual(["12", "12"]);
});

test("the next household carries the place and the next free number, and nothing else", async () => {
  const { completed, draft, households } = await surveyor();
  await draft({ householdNo: "13" });
  expect((await households.open("new", { after: await completed() })).typed).toEqual({
    ...BLANK_HOUSEHOLD,
    village: "Dubra",
    habitation: "Majhi Tola",
    householdNo: "14",
  });
});

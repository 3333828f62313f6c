import { EVERY_ROW } from "../../../src/config/limits.js";
import { CHILD, HOUSEHOLD, NEVER_ENROLLED } from "./answers.js";
import { expectRefusal, HURA, PARA, surveyor } from "./surveyor.js";

const LATER = "2027-01-09T09:00:00+05:30";
let app;
beforeEach(async () => {
  app = await surveyor();
});

test("a household is corrected and completed after a child's 19th birthday, who keeps 18", async () => {
  const dob = "06/01/2008";
  const id = await app.completed({}, [{ dob }]);
  app.clock.set(LATER);
  await app.children.save(await app.firstChild(id), { ...CHILD, dob, name: "Sabina" });
  await app.households.complete(id);
  expect(await app.households.get(id)).toMatchObject({
    state: "completed",
    children: [{ name: "Sabina", ageYears: 18 }],
  });
  await expectRefusal(app.addChild(id, { dob }), "invalid", "This date gives 19");
});

test("a five-year-old who turns 6 before Mark complete is 6, and out of school", async () => {
  const id = await app.draft({}, [{ ...NEVER_ENROLLED, dob: "07/01/2021" }]);
  app.clock.set(LATER);
  await app.households.complete(id);
  expect(await app.lists.page(EVERY_ROW, { list: "out_of_school" })).toMatchObject([{ Age: "6" }]);
});

test.each(["1980", "2021"])(
  "a phone that says %s saves no child and completes nothing, and keeps typing",
  async (year) => {
    const id = await app.draft({}, [{}]);
    app.clock.set(`${year}-06-01T10:00:00+05:30`);
    await expectRefusal(app.addChild(id), "invalid", "Set the phone's date");
    await expectRefusal(app.households.complete(id), "invalid", "Set the phone's date");
    await app.households.saveDraft(id, { ...HOUSEHOLD, headName: "Rupa" });
    expect((await app.households.get(id)).headName).toBe("Rupa");
    expect((await app.backups.status()).dateNotice).toContain(year);
  },
);

test("of two drafts with one number only the later is in error, and is pointed out before sending", async () => {
  const [first, second] = [await app.draft({}, [{}]), await app.draft({}, [{ name: "Rupa" }])];
  expect(await app.households.numberClash(first, "12")).toBeNull();
  await expectRefusal(app.households.complete(second), "number_taken");
  await app.households.complete(first);
  expect((await app.exports.preview({ scope: "all" })).warnings).toMatchObject([
    { HouseholdID: second, warning: "usedNumber" },
  ]);
});

test.each([
  ["Bimal Kumar Oraon", "Bimal Oraon"],
  ["Bimal  Oraon", "bimal oraon"],
  ["അവന്\u200D", "അവൻ"],
  ["Anne D’Mello", "D'Mello"],
])("%s is found by %s, as a head and as a child", async (name, search) => {
  await app.draft({ headName: name }, [{ name }]);
  await app.draft({ householdNo: "13" }, [{}]);
  expect([await app.numbers({ search }), await app.lists.count({ search })]).toEqual([["12"], 1]);
});

test("the next number goes on after a house that has none", async () => {
  await app.completed();
  const after = await app.draft({ householdNo: "" });
  expect((await app.households.open("new", { after })).typed.householdNo).toBe("13");
});

test("a past export is finalised later, without the households that have changed since", async () => {
  const [kept, changed] = [await app.completed(), await app.completed({ householdNo: "13" })];
  const { id } = await app.exports.create({ format: "csv", scope: "new" });
  await app.addChild(changed);
  await app.households.complete(changed);
  await app.exports.again(id, { format: "csv", finalise: true });
  expect([
    (await app.households.get(kept)).state,
    (await app.households.get(changed)).state,
  ]).toEqual(["exported", "completed"]);
  expect(await app.exports.history(EVERY_ROW)).toMatchObject([
    { lockedCount: 1, householdCount: 2 },
    { changedSince: 1 },
  ]);
});

test("a file has the code of the block that it holds, after the area has changed", async () => {
  await app.completed();
  await app.profile.chooseArea(PARA);
  expect((await app.exports.create({ format: "csv" })).fileName).toContain(HURA.blockCode);
  await app.completed();
  expect((await app.exports.create({ format: "csv" })).fileName).toContain(PARA.blockCode);
});

import { HOUSEHOLD } from "./answers.js";
import { expectRefusal, HURA, PARA, surveyor } from "./surveyor.js";

test("changing the area moves no draft, even when it is edited", async () => {
  const { draft, profile, households } = await surveyor();
  const id = await draft();
  await profile.chooseArea(PARA);
  await households.saveDraft(id, { ...HOUSEHOLD, headName: "Rupa" });
  expect(await households.open(id)).toMatchObject({ blockName: "Hura", household: HURA });
  expect(await households.get(await draft())).toMatchObject(PARA);
});

test("moved days later, households are completed again, after a 19th birthday too, and still remind", async () => {
  const { draft, completed, moves, households, householdList, clock, numbers } = await surveyor();
  const done = [
    await completed({ householdNo: "1" }, [{ dob: "06/01/2008" }]),
    await completed({ householdNo: "2" }),
  ];
  const completedAt = "2027-01-09T09:00:00+05:30";
  clock.set(completedAt);
  expect(await moves.toBlock([...done, await draft()], PARA)).toHaveLength(3);
  expect(await numbers({ group: "completed" })).toEqual(["2", "1"]);
  expect(await households.get(done[0])).toMatchObject({
    ...PARA,
    completedAt,
    children: [{ ageYears: 18 }],
  });
  expect((await householdList.overview()).overdue).toBe(2);
  expect(await moves.toBlock(done, PARA)).toEqual([]);
});

test("one that could not be completed again is named beforehand, and becomes a draft", async () => {
  const { completed, moves, households, clock } = await surveyor();
  const id = await completed({}, [
    { dob: "07/01/2021", educationStatus: "never_enrolled", reason: "too_young" },
  ]);
  clock.set("2027-01-09T09:00:00+05:30");
  expect(await moves.preview([id], PARA)).toMatchObject([
    { obstacle: expect.stringContaining("Salma: This reason does not fit") },
  ]);
  await moves.toBlock([id], PARA);
  expect(await households.get(id)).toMatchObject({ ...PARA, state: "draft" });
});

test("a number that is taken there stops the whole move", async () => {
  const { draft, completed, moves, households } = await surveyor();
  await moves.toBlock([await draft({ headName: "Rupa" })], PARA);
  const ids = [await completed({ householdNo: "1" }), await completed()];
  await expectRefusal(
    moves.toBlock(ids, PARA),
    "number_taken",
    "In Para: Number 12 belongs to Rupa",
  );
  expect(await households.get(ids[0])).toMatchObject({ ...HURA, state: "completed" });
});

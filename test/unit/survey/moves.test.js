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

test("moved households can be completed again together, if they still pass", async () => {
  const { draft, completed, moves, households, clock, numbers } = await surveyor();
  const done = [
    await completed({ householdNo: "1" }, [{ dob: "06/01/2008" }]),
    await completed({ householdNo: "2" }),
  ];
  expect(await moves.toBlock([...done, await draft()], PARA)).toEqual({
    count: 3,
    wereCompleted: done,
  });

  const completedAt = "2027-01-06T09:00:00+05:30";
  clock.set(completedAt);
  expect(await moves.completeAgain(done)).toEqual([expect.stringContaining("Salma: Age")]);
  expect(await numbers({ group: "completed" })).toEqual(["2"]);
  expect(await households.get(done[1])).toMatchObject({ ...PARA, completedAt });
  expect(await moves.toBlock(done, PARA)).toEqual({ count: 0, wereCompleted: [] });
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

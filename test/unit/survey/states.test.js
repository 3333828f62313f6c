import { BLANK_HOUSEHOLD } from "../../../src/domain/schemas/household.js";
import { NOW } from "../../support/phone.js";
import { CHILD, DROPOUT, HOUSEHOLD } from "./answers.js";
import { expectRefusal, HURA, PARA, surveyor } from "./surveyor.js";

const LATER = "2027-01-05T16:00:00+05:30";

let app;
beforeEach(async () => {
  app = await surveyor();
});

test("a survey cannot start without a block", async () => {
  await app.profile.chooseArea({ ...HURA, blockCode: null, blockName: null });
  await expectRefusal(app.households.open("new"), "no_area");
  await expectRefusal(app.draft(), "no_area");
});

test("Mark complete needs valid fields and a child", async () => {
  const id = await app.draft({ headName: "M. Rahim" });
  await expectRefusal(app.households.complete(id), "invalid", "Letters and spaces only");
  await app.households.saveDraft(id, HOUSEHOLD);
  await expectRefusal(app.households.complete(id), "invalid", "at least one child");
  expect(await app.households.get(id)).toMatchObject({ state: "draft", completedAt: null });
});

test("children cannot outnumber the members, by either road", async () => {
  const id = await app.draft({ memberCount: "2" }, [{}, {}]);
  await expectRefusal(app.children.reserve(id), "no_room", "member count");
  await expectRefusal(app.addChild(id), "no_room", "member count");
  await app.children.save(await app.firstChild(id), { ...CHILD, name: "Sabina" });

  await app.households.saveDraft(id, { ...HOUSEHOLD, memberCount: "1" });
  await expectRefusal(app.households.complete(id), "invalid", "2 children are recorded");
});

test("an invalid child is not saved, nor are answers that are hidden", async () => {
  const id = await app.draft();
  await expectRefusal(app.addChild(id, { ...DROPOUT, lastClass: null }), "invalid", "last class");
  await app.addChild(id, {
    ...DROPOUT,
    schoolType: "aided",
    disabilityType: "blindness",
    hasCertificate: true,
  });
  expect((await app.households.get(id)).children).toMatchObject([
    {
      ...DROPOUT,
      schoolName: null,
      schoolType: null,
      currentClass: null,
      isCwsn: false,
      disabilityType: null,
      hasCertificate: null,
    },
  ]);
});

test("a double tap does each thing once", async () => {
  const twice = (tap) => Promise.all([tap(), tap()]);
  await twice(() => app.households.saveDraft("one", { ...HOUSEHOLD, memberCount: "1" }));
  await twice(() => app.children.save({ householdId: "one", id: "child" }, CHILD));
  await twice(() => app.households.complete("one"));
  expect(await app.householdList.overview()).toMatchObject({
    households: { all: 1, completed: 1 },
    totals: { children: 1 },
  });

  await twice(() => app.households.remove("one"));
  expect(await app.numbers()).toEqual([]);
});

const EDITS = Object.entries({
  "a changed value": (id) => app.households.saveDraft(id, { ...HOUSEHOLD, memberCount: "7" }),
  "an added child": (id) => app.addChild(id),
  "a changed child": (_, child) => app.children.save(child, { ...CHILD, currentClass: 5 }),
  "a half-typed child": (id) => app.children.keepUnfinished(app.newChild(id), { name: "R" }),
  "a deleted child": (_, child) => app.children.remove(child),
  "a visit's outcome": (id) => app.households.markVisit(id, { visitOutcome: "refused" }),
  "a reset": (id) => app.households.reset(id),
});

describe("a completed household", () => {
  let id, child;
  beforeEach(async () => {
    id = await app.completed();
    child = await app.firstChild(id);
    app.clock.set(LATER);
  });

  test.each(EDITS)("returns to draft after %s", async (_, edit) => {
    await edit(id, child);
    expect(await app.households.get(id)).toMatchObject({
      state: "draft",
      completedAt: null,
      createdAt: NOW,
      updatedAt: LATER,
    });
  });

  test("is not changed by opening it or saving the same answers", async () => {
    const { household, typed } = await app.households.open(id);
    await app.households.saveDraft(id, { ...typed, headName: "Md Rahim ", memberCount: "६" });
    const same = { ...(await app.children.open(child)).typed, dob: "4/3/2015", lastClass: 2 };
    await app.children.keepUnfinished(child, same);
    await app.children.save(child, same);
    await app.children.remove(app.newChild(id));
    await app.households.markVisit(id, null);
    await app.households.complete(id);
    expect(await app.households.get(id)).toEqual(household);
  });

  describe("once finalised", () => {
    beforeEach(() => app.finalise());

    test("takes no edit and cannot be deleted", async () => {
      const before = await app.households.get(id);
      for (const [, edit] of EDITS) await expectRefusal(edit(id, child), "read_only");
      await expectRefusal(app.moves.toBlock([id], PARA), "read_only");
      await expectRefusal(app.households.remove(id), "read_only");
      expect(await app.households.get(id)).toEqual({
        ...before,
        state: "exported",
        completedAt: NOW,
      });
    });

    test.each([
      "UPDATE households SET state = 'completed' WHERE id = $id",
      "DELETE FROM households WHERE id = $id",
      "INSERT OR REPLACE INTO households SELECT * FROM households WHERE id = $id",
      "UPDATE children SET name = 'Other' WHERE household_id = $id",
      "UPDATE children SET household_id = $id WHERE household_id <> $id",
      "DELETE FROM children WHERE household_id = $id",
      "INSERT OR REPLACE INTO children SELECT * FROM children WHERE household_id = $id",
      "INSERT INTO unfinished_children (survey, id, household_id, typed) VALUES (1, 'new', $id, '{}')",
    ])("is guarded by the database itself against %s", async (statement) => {
      await app.draft({ householdNo: "13" }, [{}]);
      await expect(app.db.write((sql) => sql.run(statement, { $id: id }))).rejects.toMatchObject({
        message: expect.stringContaining("read-only"),
      });
    });
  });
});

test("Reset clears every field and child, and the record stays as a draft", async () => {
  const id = await app.completed();
  await app.children.keepUnfinished(app.newChild(id), { name: "R" });
  await app.households.reset(id);
  await app.households.dropIfUntouched(id, BLANK_HOUSEHOLD);
  expect(await app.households.open(id)).toMatchObject({
    typed: BLANK_HOUSEHOLD,
    household: { ...HURA, state: "draft", children: [], unfinished: [] },
  });
});

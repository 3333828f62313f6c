import { BLANK_CHILD } from "../../../src/domain/schemas/child.js";
import { BLANK_HOUSEHOLD } from "../../../src/domain/schemas/household.js";
import { diskFullError } from "../../../src/utils/errors.js";
import { CHILD, HOUSEHOLD } from "./answers.js";
import { expectRefusal, surveyor } from "./surveyor.js";

const HALF_TYPED = { ...BLANK_CHILD, name: "Ru", dob: "04/0" };

// No waiting save runs until a test asks for it.
jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });

let app, households, children;
beforeEach(async () => {
  app = await surveyor();
  ({ households, children } = app);
});

test.each(["", "0", "99", "six", "1.5", "12345678901234567890"])(
  "a draft keeps invalid answers, with %j members",
  async (memberCount) => {
    const typed = { ...BLANK_HOUSEHOLD, headName: "M. R@him", householdNo: "12/", memberCount };
    households.saveSoon("one", typed);
    expect((await households.open("one")).typed).toEqual(typed);
  },
);

test("going to the background saves at once", async () => {
  const stop = app.appLifecycle.watch({ onLock: jest.fn() });
  households.saveSoon("one", HOUSEHOLD);
  expect(await households.get("one")).toBeNull();
  await app.device.appState.changeTo("background");
  stop();
  expect((await households.get("one")).headName).toBe("Md Rahim");
});

test("a new household left untouched leaves no record, whatever it started with", async () => {
  const { typed } = await households.open("new", await app.completed());
  expect(await households.get("new")).toBeNull();
  await households.saveDraft("new", typed);
  await children.keepUnfinished(app.newChild("new"), BLANK_CHILD);
  await households.dropIfUntouched("new", typed);
  await households.reset("another");
  expect(await app.numbers()).toEqual(["12"]);
});

test.each([
  ["a letter not yet saved", (id) => households.saveSoon(id, { headName: "M" })],
  ["a half-typed child", (id) => children.keepSoon(app.newChild(id), HALF_TYPED)],
  ["a child", (id) => app.addChild(id)],
  ["a visit's outcome", (id) => households.markVisit(id, { visitOutcome: "refused" })],
])("a new household with only %s is kept", async (_, touch) => {
  await households.saveDraft("new", BLANK_HOUSEHOLD);
  await touch("new");
  await households.dropIfUntouched("new", BLANK_HOUSEHOLD);
  expect(await households.get("new")).not.toBeNull();
});

describe("a half-typed child", () => {
  let id, child;
  beforeEach(async () => {
    id = await app.draft({}, [{}]);
    child = app.newChild(id);
    children.keepSoon(child, HALF_TYPED);
  });

  test("comes back as typed, and is in no count and no export", async () => {
    expect(await children.open(child)).toMatchObject({ isSaved: false, typed: HALF_TYPED });
    expect((await households.get(id)).unfinished).toEqual([{ id: child.id, typed: HALF_TYPED }]);
    expect(await app.householdList.overview()).toMatchObject({
      totals: { children: 1 },
      resumable: { id, childId: child.id },
    });
    expect((await app.exports.create({ format: "csv", scope: "all" })).childCount).toBe(1);
  });

  test.each([
    ["finished", () => children.save(child, CHILD)],
    ["discarded", () => children.discard(child)],
  ])("holds Mark complete back until it is %s", async (_, settle) => {
    await expectRefusal(households.complete(id), "invalid", "unfinished child");
    await settle();
    await households.complete(id);
    expect(await households.get(id)).toMatchObject({ state: "completed", unfinished: [] });
  });

  test("that changes a saved child leaves that child as saved", async () => {
    const saved = await app.firstChild(id);
    await children.keepUnfinished(saved, HALF_TYPED);
    expect((await households.get(id)).children).toMatchObject([{ name: "Salma" }]);
    await children.discard(saved);
    expect((await children.open(saved)).typed).toMatchObject(CHILD);
  });

  test("stays deleted, even if its form saves once more", async () => {
    await children.remove(child);
    children.keepSoon(child, HALF_TYPED);
    expect((await households.open(id)).household.unfinished).toEqual([]);
  });

  describe.each([0, 1, 3, 10, 30, 100])("with a save %i steps under way", (steps) => {
    async function interrupt(action) {
      households.saveSoon(id, { ...HOUSEHOLD, headName: "Back Again" });
      const saving = app.autosave.flush();
      for (let step = 0; step < steps; step++) await null;
      await Promise.all([action(id), saving]);
    }

    test("goes with a reset, and nothing comes back", async () => {
      await interrupt(households.reset);
      expect(await households.open(id)).toMatchObject({
        typed: BLANK_HOUSEHOLD,
        household: { unfinished: [] },
      });
    });

    test("goes with its household, and nothing comes back", async () => {
      await interrupt(households.remove);
      households.saveSoon(id, HOUSEHOLD);
      expect((await households.open(id)).household).toBeNull();
      expect(
        await app.db.read((sql) =>
          sql.all("SELECT id FROM unfinished_children UNION SELECT id FROM children"),
        ),
      ).toEqual([]);
    });
  });
});

test("a reset before the first save leaves the same empty draft as one after it", async () => {
  households.saveSoon("new", HOUSEHOLD);
  await households.reset("new");
  expect(await households.open("new")).toMatchObject({
    typed: BLANK_HOUSEHOLD,
    household: { state: "draft" },
  });
});

test("a save that an export overtakes is reported, and holds up no other form", async () => {
  households.saveSoon(await app.completed(), { ...HOUSEHOLD, headName: "Too Late" });
  await app.finalise();
  households.saveSoon("next", { headName: "Rupa" });
  expect((await households.open("next")).typed.headName).toBe("Rupa");
  expect(app.autosave.state().error.code).toBe("read_only");
  await app.autosave.flush();
  expect(app.autosave.state()).toEqual({ status: "idle" });
});

test.each([
  ["a reset", ({ householdId }) => households.reset(householdId)],
  ["deleting the household", ({ householdId }) => households.remove(householdId)],
  ["deleting the child", (child) => children.remove(child)],
  ["discarding the child", (child) => children.discard(child)],
])("when %s fails, what was last typed is still saved", async (_, clear) => {
  const child = app.newChild(await app.draft());
  households.saveSoon(child.householdId, { ...HOUSEHOLD, headName: "Just Typed" });
  children.keepSoon(child, HALF_TYPED);
  jest.spyOn(app.db, "write").mockRejectedValueOnce(diskFullError());
  await expectRefusal(clear(child), "disk_full");
  expect((await households.open(child.householdId)).typed.headName).toBe("Just Typed");
  expect((await children.open(child)).typed).toEqual(HALF_TYPED);
});

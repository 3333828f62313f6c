import { DAY_MS } from "../../../src/utils/dates.js";
import { DROPOUT, HOUSEHOLD, NEVER_ENROLLED, SPECIAL_NEEDS } from "./answers.js";
import { expectRefusal, surveyor } from "./surveyor.js";

let app;
beforeEach(async () => {
  app = await surveyor();
});

async function visited(householdNo, visitOutcome) {
  const id = await app.draft({ householdNo, headName: "" });
  await app.households.markVisit(id, { visitOutcome, visitNote: " Ask on Sunday " });
  return id;
}

describe("the list", () => {
  beforeEach(async () => {
    await app.completed({ householdNo: "10", headName: "सुनीता देवी" }, [DROPOUT, SPECIAL_NEEDS]);
    await app.finalise();
    await app.completed({ householdNo: "2", village: "Upar Para" }, [DROPOUT]);
    await app.draft({ householdNo: "H10", village: "uparpara", headName: "100%" }, [
      NEVER_ENROLLED,
    ]);
    await visited("H2", "nobody_home");
    await visited("2A", "refused");
    await visited("007", "no_children");
  });

  test.each([
    [{}, "007 2A H2 H10 2 10"],
    [{ order: "number" }, "2 2A 007 10 H2 H10"],
    [{ group: "draft", order: "number" }, "2A H2 H10"],
    [{ group: "completed" }, "2"],
    [{ group: "exported" }, "10"],
    [{ group: "toFinish" }, "H10"],
    [{ group: "toRevisit" }, "2A H2"],
    [{ group: "noChildren" }, "007"],
    [{ has: ["dropout"] }, "2 10"],
    [{ has: ["neverEnrolled"] }, "H10"],
    [{ has: ["dropout", "specialNeeds"] }, "10"],
    [{ village: "Upar Para" }, "H10 2"],
    [{ village: "Dubra", group: "editable", has: ["dropout"] }, ""],
    [{ search: " RAHIM " }, "2"],
    [{ search: "देवी" }, "10"],
    [{ search: "१०" }, "10 H10"],
    [{ search: "No. 2" }, "2 2A H2"],
    [{ search: "rahim md" }, "2"],
    [{ search: "%" }, ""],
    [{ search: "_" }, ""],
    [{ search: "' OR 1 --" }, ""],
  ])("with %j shows %j", async (filter, numbers) => {
    expect((await app.numbers(filter)).join(" ")).toBe(numbers);
  });

  test("has as many rows as each count says, and each village once", async () => {
    for (const [group, count] of Object.entries(await app.householdList.counts())) {
      expect(await app.numbers({ group })).toHaveLength(count);
    }
    await app.households.remove(await app.draft({ village: "Gone" }));
    await app.draft({ village: "" });
    expect(await app.householdList.villages()).toEqual(["Dubra", "Upar Para"]);
  });

  test("keeps the last saved first when the clock is set back, page by page", async () => {
    app.clock.set("2020-01-01T00:00:00+05:30");
    await app.draft({ householdNo: "99" });
    expect(await app.numbers({}, { offset: 0, limit: 2 })).toEqual(["99", "007"]);
    expect(await app.householdList.list({ offset: 6, limit: 2 })).toMatchObject([
      { householdNo: "10", childCount: 2 },
    ]);
  });
});

describe("a visit's outcome", () => {
  test("leaves a draft with its note, until it is taken back or a child is saved", async () => {
    const [one, other] = [await visited("1", "refused"), await visited("2", "nobody_home")];
    expect(await app.households.get(one)).toMatchObject({
      state: "draft",
      visitNote: "Ask on Sunday",
    });
    await app.households.markVisit(one, null);
    await app.addChild(other);
    expect(await app.numbers({ group: "toFinish" })).toEqual(["2", "1"]);
  });

  test("needs a choice, and a note that fits", async () => {
    const id = await app.draft();
    await expectRefusal(app.households.markVisit(id, {}), "invalid", "Choose");
    await expectRefusal(
      app.households.markVisit(id, { visitOutcome: "refused", visitNote: "a".repeat(121) }),
      "invalid",
      "120",
    );
  });

  test("of no children never stands beside a child, saved or half typed", async () => {
    const id = await visited("1", "no_children");
    const markAgain = () => app.households.markVisit(id, { visitOutcome: "no_children" });
    await app.children.keepUnfinished(app.newChild(id), { name: "R" });
    expect((await app.households.get(id)).visitOutcome).toBeNull();
    await expectRefusal(markAgain(), "invalid", "unfinished child");
    await app.addChild(id);
    await expectRefusal(markAgain(), "invalid", "has children");
  });
});

describe("Home", () => {
  const home = (openForm) => app.householdList.overview(openForm);

  test("offers the form that was open, or else the last draft to finish", async () => {
    expect(await home()).toMatchObject({
      resumable: null,
      completedToday: 0,
      overdue: 0,
      households: { all: 0 },
      totals: { children: 0 },
    });
    const draft = await app.draft({ householdNo: "1" });
    await visited("2", "no_children");
    const open = { householdId: await app.completed(), childId: "child" };
    expect((await home(open)).resumable).toMatchObject({ id: open.householdId, childId: "child" });
    await app.finalise();
    expect((await home(open)).resumable.id).toBe(draft);
    expect((await home({ householdId: "never saved" })).resumable.id).toBe(draft);
  });

  test("starts today's count again at local midnight", async () => {
    app.clock.set("2027-01-05T23:59:59+05:30");
    await app.completed();
    expect((await home()).completedToday).toBe(1);
    app.clock.advance(1000);
    expect((await home()).completedToday).toBe(0);
  });

  test.each(["2027-01-05T00:30:00+05:30", "2027-01-05T23:30:00-11:00"])(
    "reminds exactly 3 days after %s, until an export",
    async (now) => {
      const overdueAfter = async (milliseconds) => {
        app.clock.advance(milliseconds);
        return (await home()).overdue;
      };
      app.clock.set(now);
      const id = await app.completed();
      expect([await overdueAfter(3 * DAY_MS - 1000), await overdueAfter(1000)]).toEqual([0, 1]);

      await app.exports.create({ format: "csv", scope: "new" });
      expect(await overdueAfter(9 * DAY_MS)).toBe(0);

      await app.households.saveDraft(id, { ...HOUSEHOLD, memberCount: "7" });
      await app.households.complete(id);
      expect([await overdueAfter(0), await overdueAfter(3 * DAY_MS)]).toEqual([0, 1]);
    },
  );
});

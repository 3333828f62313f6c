import fc from "fast-check";
import { CHILD, DROPOUT, HOUSEHOLD } from "./answers.js";
import { HURA, PARA, surveyor } from "./surveyor.js";

const blank = () => ({
  state: "draft",
  block: HURA,
  number: "",
  members: null,
  children: {},
  halfTyped: {},
});
const edited = (house, changes) => ({ ...house, ...changes, state: "draft" });
const sizeOf = (object) => Object.keys(object).length;
const without = (object, key) =>
  Object.fromEntries(Object.entries(object).filter(([own]) => own !== key));
const isTaken = ({ number, block }, others) =>
  number !== "" &&
  others.some(
    (other) => other.block === block && other.number.toLowerCase() === number.toLowerCase(),
  );

// `run` does it in the app. `model` gives the household afterwards, or the code of the refusal.
let numberings = 0;
const renumbered = (house, changes) => ({ ...house, ...changes, numberedAt: ++numberings });
const hadItFirst = (house) => (other) =>
  other.state !== "draft" || other.numberedAt < house.numberedAt;

const ACTIONS = {
  type: {
    run: (app, { id, number, members }) =>
      app.households.saveDraft(id, {
        ...HOUSEHOLD,
        householdNo: number,
        memberCount: `${members}`,
      }),
    model(house, { number, members }) {
      if (house.number === number && house.members === members) return house;
      return edited(
        house.number.toLowerCase() === number.toLowerCase() ? house : renumbered(house),
        { number, members },
      );
    },
  },
  saveChild: {
    run: (app, { child, isDropout }) =>
      app.children.save(child, { ...CHILD, ...(isDropout && DROPOUT) }),
    model(house, { child, isDropout }) {
      const isFull = sizeOf(house.children) >= (house.members ?? Infinity);
      if (isFull && !(child.id in house.children)) return "no_room";
      const finished = { ...house, halfTyped: without(house.halfTyped, child.id) };
      if (house.children[child.id] === isDropout) return finished;
      return edited(finished, { children: { ...house.children, [child.id]: isDropout } });
    },
  },
  halfType: {
    run: (app, { child }) => app.children.keepUnfinished(child, { name: "R" }),
    model: (house, { child }) =>
      edited(house, { halfTyped: { ...house.halfTyped, [child.id]: true } }),
  },
  removeChild: {
    run: (app, { child }) => app.children.remove(child),
    model: (house, { child }) => ({
      ...(child.id in house.children ? edited(house) : house),
      children: without(house.children, child.id),
      halfTyped: without(house.halfTyped, child.id),
    }),
  },
  complete: {
    run: (app, { id }) => app.households.complete(id),
    model(house, { others }) {
      if (house.number === "" || sizeOf(house.children) > house.members) return "invalid";
      if (house.state === "draft" && isTaken(house, others.filter(hadItFirst(house))))
        return "number_taken";
      if (sizeOf(house.children) === 0 || sizeOf(house.halfTyped) > 0) return "invalid";
      return { ...house, state: "completed" };
    },
  },
  move: {
    run: (app, { id, block }) => app.moves.toBlock([id], block),
    model(house, { block, others }) {
      if (house.block === block) return house;
      return isTaken({ ...house, block }, others) ? "number_taken" : renumbered(house, { block });
    },
  },
  reset: {
    run: (app, { id }) => app.households.reset(id),
    model: ({ block }) => ({ ...blank(), block }),
  },
  remove: { run: (app, { id }) => app.households.remove(id), model: () => null },
};

const COMMON = ["type", "saveChild", "complete"];
const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), ...COMMON, ...COMMON, "complete", "export"),
  id: fc.constantFrom("a", "b", "c"),
  place: fc.constantFrom(1, 2),
  number: fc.constantFrom("1a", "1A", "2", "3", "4"),
  members: fc.constantFrom(1, 2, 3),
  block: fc.constantFrom(HURA, PARA),
  isDropout: fc.boolean(),
  finalise: fc.boolean(),
});

const outcomeOf = (work) =>
  work.then(
    () => "done",
    (error) => error.code ?? error,
  );

async function expectExport(app, houses, { finalise }) {
  const outcome = await outcomeOf(app.exports.create({ format: "csv", scope: "all", finalise }));
  const hasRows = [...houses.values()].some(({ children }) => sizeOf(children) > 0);
  expect(outcome).toBe(hasRows ? "done" : "nothing_to_export");
  for (const house of houses.values())
    if (finalise && house.state === "completed") house.state = "exported";
  return outcome;
}

async function expectAction(app, houses, step) {
  const { action, id, place } = step;
  const house = houses.get(id) ?? (["type", "remove"].includes(action) ? blank() : null);
  if (!house) return "done";
  const others = [...houses.values()].filter((other) => other !== house);
  const details = { ...step, others, child: { householdId: id, id: id + place } };
  const next = house.state === "exported" ? "read_only" : ACTIONS[action].model(house, details);

  const outcome = await outcomeOf(ACTIONS[action].run(app, details));
  expect(outcome).toBe(typeof next === "string" ? next : "done");
  if (next === null) houses.delete(id);
  else if (outcome === "done") houses.set(id, next);
  return outcome;
}

async function expectSame(app, houses) {
  for (const [id, { numberedAt: _order, ...house }] of houses) {
    const stored = await app.households.get(id);
    expect(stored.completedAt === null).toBe(house.state === "draft");
    expect({
      state: stored.state,
      block: [HURA, PARA].find(({ blockCode }) => blockCode === stored.blockCode),
      number: stored.householdNo,
      members: stored.memberCount,
      children: Object.fromEntries(
        stored.children.map((child) => [child.id, child.educationStatus === "dropout"]),
      ),
      halfTyped: Object.fromEntries(stored.unfinished.map((child) => [child.id, true])),
    }).toEqual(house);
  }
  const countIn = (wanted) => [...houses.values()].filter(({ state }) => state === wanted).length;
  const children = [...houses.values()].flatMap((house) => Object.values(house.children));
  expect(await app.householdList.overview()).toMatchObject({
    households: {
      draft: countIn("draft"),
      completed: countIn("completed"),
      exported: countIn("exported"),
    },
    totals: { children: children.length, dropout: children.filter(Boolean).length },
  });
}

test("any run of actions leaves the records and counts of a simple model", async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 120, size: "max" }), async (steps) => {
      const [app, houses] = [await surveyor(), new Map()];
      for (const step of steps) {
        outcomes.add(
          await (step.action === "export" ? expectExport : expectAction)(app, houses, step),
        );
        await expectSame(app, houses);
      }
    }),
    { seed: 2027, numRuns: 20, unbiased: true },
  );
  expect([...outcomes].sort().join(" ")).toBe(
    "done invalid no_room nothing_to_export number_taken read_only",
  );
});

import { typedChild } from "../../../src/domain/schemas/child.js";
import { typedHousehold } from "../../../src/domain/schemas/household.js";
import { edit, householdsWhere } from "../model.js";
import { anyHousehold } from "./answers.js";

const MOST_HOUSEHOLDS = 8;
const MOST_CHILDREN = 4;

const count = (byId) => Object.keys(byId).length;
const hasRoom = ({ children, unfinished }) => count(children) + count(unfinished) < MOST_CHILDREN;

/** A step on one of the surveyor's unlocked households of which `holds` is true. */
const onHousehold = (holds, plan) => (world) => {
  const { data } = world.model;
  if (data?.role !== "surveyor") return null;
  const ids = householdsWhere(data, (each) => each.state !== "exported" && holds(each));
  return ids.length > 0 && plan(world.random.pick(ids), world);
};

function saveDraft(id, { random }) {
  const household = anyHousehold(random);
  const typed = typedHousehold(household);
  return {
    run: ({ households }) => households.saveDraft(id, typed),
    apply: (model) => (edit(model, id).headName = household.headName),
  };
}

export const SURVEY_STEPS = {
  "new household": (world) =>
    world.model.data?.role === "surveyor" &&
    world.model.data.block &&
    count(world.model.data.households) < MOST_HOUSEHOLDS &&
    saveDraft(world.random.uuid(), world),

  "edit household": onHousehold(() => true, saveDraft),

  "save child": onHousehold(
    (household) => hasRoom(household) || count(household.unfinished) > 0,
    (householdId, { model, random }) => {
      const [id = random.uuid()] = Object.keys(model.data.households[householdId].unfinished);
      const [child] = anyHousehold(random).children;
      return {
        run: ({ children }) => children.save({ householdId, id }, typedChild(child)),
        apply(changed) {
          const household = edit(changed, householdId);
          household.children[id] = child.name;
          delete household.unfinished[id];
        },
      };
    },
  ),

  "half-type child": onHousehold(hasRoom, (householdId, { random }) => {
    const [child] = anyHousehold(random).children;
    const typed = { ...typedChild(child), dob: "04/0" };
    return {
      run: ({ children }) => children.keepUnfinished({ householdId, id: child.id }, typed),
      apply: (model) => (edit(model, householdId).unfinished[child.id] = child.name),
    };
  }),

  complete: onHousehold(
    ({ state, children, unfinished }) =>
      state === "draft" && count(children) > 0 && count(unfinished) === 0,
    (id) => ({
      run: ({ households }) => households.complete(id),
      apply: ({ data }) => (data.households[id].state = "completed"),
    }),
  ),

  "delete household": onHousehold(
    () => true,
    (id) => ({
      run: ({ households }) => households.remove(id),
      apply: ({ data }) => delete data.households[id],
    }),
  ),
};

import { TEST_PIN } from "../../dev/logins.js";
import { NAME_SETS } from "../../dev/sample/names.js";
import { attachmentOf, DAY, inPurulia, pickOn } from "./world.js";

const NAMES = NAME_SETS[0];
const MOST_CHILDREN = 5;
const EDUCATION = {
  Enrolled: { educationStatus: "enrolled", schoolName: "Primary School", currentClass: 3 },
  Dropout: { educationStatus: "dropout", lastClass: 2, leftYear: 2025, reason: "financial" },
  "Never enrolled": { educationStatus: "never_enrolled", reason: "school_far" },
};
export const anyStatus = (random) => random.pick(["Enrolled", ...Object.keys(EDUCATION)]);
const anyName = (random) => `${random.pick(NAMES.female)} ${random.pick(NAMES.family)}`;
const asDraft = (household) => Object.assign(household, { state: "draft", surveyedAt: "" });

export async function saveChild({ services }, household, child) {
  await services.children.save(
    { householdId: household.id, id: child.id },
    { name: child.name, dob: child.dob, gender: "female", ...EDUCATION[child.status] },
  );
  asDraft(household).children = [
    ...household.children.filter(({ id }) => id !== child.id),
    { ...child, isInOpenSchooling: false },
  ];
  household.isMarked = false;
}

export const addNewChild = ({ random }, surveyor, household) =>
  saveChild(surveyor, household, {
    id: random.uuid(),
    name: anyName(random),
    dob: `${random.between(2, 28)}/6/${random.between(2012, 2018)}`,
    status: anyStatus(random),
  });

export async function markComplete(surveyor, household) {
  if (household.state !== "draft" || household.children.length === 0) return;
  await surveyor.services.households.complete(household.id);
  Object.assign(household, { state: "completed", surveyedAt: surveyor.now });
}

async function fillIn({ random }, { services: { households } }, { id, village }) {
  const { typed } = await households.open(random.uuid(), { village });
  const answers = {
    headName: anyName(random),
    memberCount: "9",
    religion: "hindu",
    community: "st",
    motherTongue: "santali",
  };
  await households.saveDraft(id, { ...typed, ...answers, village, householdNo: id.slice(-10) });
}

async function knock(world, surveyor) {
  const { random } = world;
  const household = asDraft({
    id: random.uuid(),
    block: surveyor.block,
    village: random.pick(surveyor.villages),
    surveyor: surveyor.name,
    children: [],
  });
  await fillIn(world, surveyor, household);
  surveyor.year.households.push(household);
  return household;
}

function forget({ year }, household, children) {
  children.forEach(({ id }) => year.dropped.add(id));
  asDraft(household).children = household.children.filter((child) => !children.includes(child));
}

/** Each changes a household that has children and is not locked. */
const EDITS = {
  correct({ random }, surveyor, household) {
    const child = random.pick(household.children);
    return saveChild(surveyor, household, {
      ...child,
      name: `${child.name}a`,
      status: anyStatus(random),
    });
  },
  addChild: (world, surveyor, household) =>
    household.children.length < MOST_CHILDREN && addNewChild(world, surveyor, household),
  async deleteChild({ random }, surveyor, household) {
    const child = random.pick(household.children);
    await surveyor.services.children.remove({ householdId: household.id, id: child.id });
    forget(surveyor, household, [child]);
  },
  async deleteHousehold(_world, surveyor, household) {
    await surveyor.services.households.remove(household.id);
    forget(surveyor, household, household.children);
    surveyor.year.households = surveyor.year.households.filter((other) => other !== household);
  },
  async resetAndRetype(world, surveyor, household) {
    await surveyor.services.households.reset(household.id);
    forget(surveyor, household, household.children);
    await fillIn(world, surveyor, household);
    if (world.random.chance(60)) await addNewChild(world, surveyor, household);
  },
  async move(_world, surveyor, household) {
    household.block = household.block === "Hura" ? "Para" : "Hura";
    await surveyor.services.moves.toBlock([household.id], inPurulia(household.block));
    if (household.state === "completed") household.surveyedAt = surveyor.now;
  },
};

/** One piece of work at a door or at home. */
export async function surveySome(world, surveyor) {
  const { random } = world;
  const editable = surveyor.year.households.filter(
    ({ state, children }) => state !== "exported" && children.length > 0,
  );
  const isEdit = editable.length > 0 && random.chance(45);
  const household = isEdit ? random.pick(editable) : await knock(world, surveyor);
  if (isEdit) {
    await random.pick([EDITS.correct, ...Object.values(EDITS)])(world, surveyor, household);
  } else if (random.chance(12)) {
    await surveyor.services.households.markVisit(household.id, {
      visitOutcome: random.pick(["nobody_home", "refused", "no_children"]),
    });
    household.isMarked = true;
  } else {
    for (let left = random.between(1, 3); left > 0; left--)
      await addNewChild(world, surveyor, household);
  }
  if (random.chance(80)) await markComplete(surveyor, household);
}

export async function restoreOnNewPhone(world, person) {
  const { code, confirm } = await person.services.access.offerRecoveryCode(TEST_PIN);
  await confirm(code);
  const backup = attachmentOf(await person.services.backups.create());
  await person.services.session.close();
  Object.assign(person, world.newPhone(), { phoneNumber: person.phoneNumber + 1 });
  const [picked] = await pickOn(person, [backup]);
  await person.services.backups.restore(picked, { code, pin: TEST_PIN });
}

/** Far enough ahead to be wrong still when a late file comes. */
export const WRONG_CLOCK_AHEAD = 100 * DAY;

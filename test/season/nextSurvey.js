import assert from "node:assert";
import { TEST_PIN } from "../../dev/logins.js";
import { EVERY_ROW } from "../../src/config/limits.js";
import { isNotAtSchool, newYear, shouldCount } from "./model.js";
import { exportFile, takeIn } from "./sending.js";
import { addNewChild, anyStatus, markComplete, saveChild, surveySome } from "./surveying.js";
import { checkExactly } from "./totals.js";
import { playWeeks } from "./weeks.js";
import { attachmentOf, DAY, pickOn } from "./world.js";

const STATUS_LABELS = {
  enrolled: "Enrolled",
  dropout: "Dropout",
  never_enrolled: "Never enrolled",
};

const allAsCsv = async ({ services }) =>
  String(attachmentOf(await services.exports.create({ format: "csv" })).content);

async function inFirstSurvey({ services: { surveys } }, work) {
  const [first, second] = await surveys.list();
  await surveys.open(first.seq);
  const result = await work();
  await surveys.open(second.seq);
  return result;
}

async function confirmDoor(world, surveyor, last) {
  const { random } = world;
  const { toConfirm } = surveyor.services;
  world.pass();
  if (random.chance(6)) return toConfirm.markMovedAway(last.id);
  const household = {
    ...last,
    surveyor: surveyor.name,
    state: "draft",
    surveyedAt: "",
    isMarked: false,
    children: [],
  };
  await toConfirm.begin(last.id);
  surveyor.year.households.push(household);
  for (const { id, typed, state } of (await toConfirm.door(last.id)).children) {
    const child = {
      id,
      name: typed.name,
      dob: typed.dob,
      status: STATUS_LABELS[typed.educationStatus],
      isInOpenSchooling: typed.reason === "other_course",
    };
    if (random.chance(8)) await toConfirm.markLeft({ householdId: last.id, id });
    else if (state !== "likely" || random.chance(25))
      await saveChild(surveyor, household, { ...child, status: anyStatus(random) });
    else
      await toConfirm
        .confirmChild({ householdId: last.id, id })
        .then(() => household.children.push(child));
  }
  if (random.chance(10)) await addNewChild(world, surveyor, household);
  return markComplete(surveyor, household);
}

async function checkComparison(world, person) {
  const [before, now] = ["lastYear", "year"].map(
    (which) => new Map(shouldCount(world, person, which).map((row) => [row.id, row])),
  );
  function changeOf(id) {
    const [was, is] = [before.get(id), now.get(id)];
    if (!is) return "not_found";
    if (!isNotAtSchool(is)) return is.status === "Enrolled" && was && isNotAtSchool(was) && "back";
    return !was ? "newly_found" : isNotAtSchool(was) ? "still_out" : "left_school";
  }
  const { counts } = await person.services.reports.comparison();
  for (const [since, count] of Object.entries(counts)) {
    const expected = [...new Set([...before.keys(), ...now.keys()])].filter(
      (id) => changeOf(id) === since,
    );
    const listed = await person.services.lists.page(EVERY_ROW, { since });
    assert.deepEqual(
      [count, listed.map(({ ChildID }) => ChildID).sort()],
      [expected.length, expected.sort()],
      `${person.name}'s ${since} differs`,
    );
  }
  return counts;
}

/** A year on, with a late file from the first survey and a village that changes hands. */
export async function playNextSurvey(world, weeks) {
  const { people, district } = world;
  const [teacher, lateSender] = world.surveyors();
  const [block, village] = [teacher.sendsTo, teacher.villages.pop()];
  const successor = people.find(({ isSilent }) => isSilent);

  for (let done = 0; done < 5; done++) await surveySome(world, lateSender);
  for (const household of lateSender.year.households) await markComplete(lateSender, household);
  const lateFile = await exportFile(world, lateSender, { format: "xlsx" });
  const firstYearsRows = await allAsCsv(teacher);
  const handedOver = shouldCount(world, block).filter((row) => row.village === village);
  const forSuccessor =
    handedOver.length > 0 &&
    attachmentOf(await block.services.exports.create({ format: "xlsx", village }));

  world.pass(330 * DAY);
  for (const person of people) {
    await person.services.surveys.start({ surveyName: "2028", currentPin: TEST_PIN });
    Object.assign(person, { lastYear: person.year, year: newYear(), isSilent: false });
  }
  if (forSuccessor) {
    const { loading } = successor.services;
    await loading.load(await loading.read((await pickOn(successor, [forSuccessor]))[0]));
  }

  const lastYears = people.flatMap(({ lastYear }) => lastYear.households);
  for (const surveyor of world.surveyors()) {
    const awaited = (await surveyor.services.toConfirm.list(EVERY_ROW)).map(({ id }) => id);
    const own =
      surveyor === successor
        ? handedOver.map(({ householdId }) => householdId)
        : surveyor.lastYear.households.map(({ id }) => id);
    assert.deepEqual(
      awaited.toSorted(),
      [...new Set(own)].sort(),
      `${surveyor.name} has other households to confirm`,
    );
    await checkExactly(world, surveyor);
    for (const last of lastYears.filter(({ id }) => awaited.includes(id))) {
      if (surveyor === successor || last.village !== village)
        await confirmDoor(world, surveyor, last);
    }
  }
  await playWeeks(world, weeks);

  await takeIn(world, block, [lateFile], "lastYear");
  const sentUp = await inFirstSurvey(block, async () => {
    await block.services.decisions.accept({});
    await checkExactly(world, block, "lastYear");
    return attachmentOf(await block.services.exports.create({ format: "xlsx" }));
  });
  await takeIn(world, district, [sentUp], "lastYear");
  await inFirstSurvey(district, () =>
    district.services.decisions.accept({}).then(() => checkExactly(world, district, "lastYear")),
  );
  assert.equal(
    await inFirstSurvey(teacher, () => allAsCsv(teacher)),
    firstYearsRows,
    "The first year's export has changed",
  );

  let counts;
  for (const person of people.toReversed()) {
    await checkExactly(world, person);
    counts = await checkComparison(world, person);
  }
  return `${shouldCount(world, district).length} children (${Object.entries(counts)
    .map(([since, count]) => `${count} ${since.replace("_", " ")}`)
    .join(", ")})`;
}

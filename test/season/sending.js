import assert from "node:assert";
import { EVERY_ROW } from "../../src/config/limits.js";
import { asModelRow, modelRows } from "./model.js";
import { checkTotals } from "./totals.js";
import { attachmentOf, DAY, pickOn } from "./world.js";

export const noteEvent = ({ counts }, name) => (counts[name] = (counts[name] ?? 0) + 1);

function householdsIn({ year, now }, { scope, fromDate }) {
  const isInScope = {
    all: () => true,
    new: ({ state }) => state === "completed",
    range: ({ surveyedAt }) => surveyedAt >= fromDate && surveyedAt.slice(0, 10) <= now,
  };
  return year.households.filter(isInScope[scope]);
}

/** Exports, and gives the file with what the model knows of it. Null where there is nothing to export. */
export async function exportFile(world, sender, { format, scope = "all", finalise = false }) {
  world.pass();
  const { year, services, role, now } = sender;
  const request = {
    format,
    scope,
    finalise,
    fromDate: new Date(Date.parse(now) - 4 * DAY).toISOString().slice(0, 10),
    toDate: now.slice(0, 10),
  };
  const households = householdsIn(sender, request);
  // Between workbooks an officer's count is known only within bounds, which `checkTotals` has held it to.
  const rows =
    role === "officer"
      ? (await services.lists.page(EVERY_ROW, {})).map(asModelRow)
      : modelRows(households);
  if (rows.length === 0) return null;

  const made = await services.exports.create(request);
  assert.equal(
    made.childCount,
    rows.length,
    `${sender.name}'s file has other children than its scope`,
  );
  rows.forEach(({ id }) => year.sent.add(id));
  const counted = new Set(
    (role === "officer" ? rows : modelRows(year.households)).map(({ id }) => id),
  );
  year.sent.forEach((id) => counted.has(id) || year.dropped.add(id));
  for (const household of households)
    if (finalise && household.state === "completed") household.state = "exported";

  const file = {
    ...attachmentOf(made),
    sender,
    year,
    rows,
    order: year.made.length,
    isWorkbook: format === "xlsx",
    hasWrongClock: sender.clockAhead > 0,
    phoneNumber: sender.phoneNumber,
    stillSent: [...year.sent].filter((id) => counted.has(id)),
  };
  year.made.push(file);
  noteEvent(world, "files");
  return file;
}

/** The officer picks these files together, and taps Accept all. */
export async function takeIn(world, officer, files, which = "year") {
  world.pass();
  const { imports, decisions } = officer.services;
  await imports.addPicked(await pickOn(officer, files), undefined, ({ fileName }) =>
    assert.fail(`${officer.name} was asked which survey ${fileName} is for`),
  );
  officer[which].received.push(...files);
  await decisions.acceptAll();
  await checkTotals(world, officer);
}

/** Sends a file in any format and scope, which may be lost, renamed, repeated or late. */
export async function sendCarelessly(world, sender) {
  const { random } = world;
  const format = world.isCsvOnly || random.chance(50) ? "csv" : "xlsx";
  const file = await exportFile(world, sender, {
    format,
    scope: random.pick(["new", "new", "all", "range"]),
    finalise: random.chance(12),
  });
  if (!file) return;
  const fate = random.pick([
    "lost",
    "renamed",
    "repeated",
    "late",
    "late",
    "on time",
    "on time",
    "on time",
  ]);
  noteEvent(world, fate);
  if (fate === "renamed")
    Object.assign(file, { name: `DOC-WA${world.counts.files}.${format}`, isRenamed: true });
  if (fate === "late" || fate === "repeated") world.delayed.push(file);
  if (fate !== "lost" && fate !== "late") await takeIn(world, sender.sendsTo, [file]);
}

/** Some of the delayed files come at last, and are picked together. */
export async function deliverLate(world, officer, percent) {
  const files = world.delayed.filter(
    ({ sender }) => sender.sendsTo === officer && world.random.chance(percent),
  );
  world.delayed = world.delayed.filter((file) => !files.includes(file));
  if (files.length > 0) await takeIn(world, officer, files);
}

import assert from "node:assert";
import fs from "node:fs";
import { isDeepStrictEqual } from "node:util";
import { NAME_SETS } from "../../dev/sample/names.js";
import { isWhole } from "../../src/db/core/connection.js";
import { expectedOf } from "./model.js";
import { observe } from "./observe.js";

const SURNAMES = NAME_SETS.flatMap(({ family }) => family);
const ANY_SURNAME = new RegExp(` (${SURNAMES.join("|")})`);

// Rows from SQLite and clones belong to another realm under Jest, which a strict comparison minds.
const plain = (value) => JSON.parse(JSON.stringify(value));

function requireNoName(error) {
  for (let link = error; link; link = link.cause)
    assert.doesNotMatch(link.message + JSON.stringify(link), ANY_SURNAME, "An error holds a name");
}

async function startAgain(phone) {
  const storedNames = () => fs.readdirSync(phone.device.files.documentsDir).join();
  const wasMidWrite = storedNames().includes("-journal");
  const { isSetUp, loss } = await phone.restart();
  assert.equal(loss, null, `The app started empty: ${loss}`);
  assert.doesNotMatch(storedNames(), /building|wiping/, "Half-done files outlived a start");
  if (isSetUp && wasMidWrite)
    assert(await phone.services.db.read(isWhole), "The database is damaged");
}

/**
 * A confirmed step must have happened, and any other must have happened wholly or not at all.
 * Moves the model on, and tells whether the step is done.
 */
export async function judge(world, step, { isConfirmed, isDead, error }) {
  const { phone, random, model: before } = world;
  const after = structuredClone(before);
  step.apply(after);
  const [undone, done] = [before, after].map((model) => plain(expectedOf(model)));
  const look = async () => plain(await observe(phone, [before.data, after.data].filter(Boolean)));

  requireNoName(error);
  if (isDead) await startAgain(phone);
  else if (error) await step.carryOn?.(phone.services);

  const seen = await look();
  const isDone = isConfirmed || !isDeepStrictEqual(seen, undone);
  if (isDone) {
    assert.deepStrictEqual(seen, done);
    await step.check?.(phone);
    world.model = after;
  }

  // The other times, the same process has to do the next piece of work.
  if (error && random.chance(50)) {
    await startAgain(phone);
    assert.deepStrictEqual(await look(), seen);
  }
  return isDone;
}

import fs from "node:fs";
import { TEST_PIN } from "../../dev/logins.js";
import { createRandom } from "../../dev/sample/random.js";
import { createServices } from "../../src/services/index.js";
import { createNodeDevice } from "../stand-ins/node/index.js";
import { newYear } from "./model.js";

const START = Date.parse("2026-11-02T09:00:00+05:30");
const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
const inIndia = (instant) => `${new Date(instant + 330 * MINUTE).toISOString().slice(0, 19)}+05:30`;

const TEACHERS = {
  Hura: {
    "Anima Roy": ["Dubra", "Rakhera"],
    "Biplab Gorai": ["Manguria"],
    "Kajal Hansda": ["Fufundi"],
  },
  Para: { "Farida Khatun": ["Anara", "Dubra"], "Sunil Murmu": ["Kalabani"] },
};
const SILENT = "Kajal Hansda";

/** A district officer, two block officers and their surveyors, each with a phone. All share one true time. */
export async function createWorld({ folder, seed, isCsvOnly, tamper }) {
  const random = createRandom(seed);
  let now = START;
  let phoneCount = 0;

  function newPhone() {
    const device = createNodeDevice({ folder: `${folder}/${++phoneCount}`, now: inIndia(now) });
    device.crypto.uuid = random.uuid;
    device.crypto.randomBytes = async (length) =>
      Uint8Array.from({ length }, () => random.between(0, 255));
    const services = createServices(device);
    tamper?.(services);
    return { device, services };
  }

  async function newPerson(name, role, more) {
    const person = {
      name,
      role,
      ...more,
      ...newPhone(),
      phoneNumber: 0,
      clockAhead: 0,
      year: newYear(),
    };
    await person.services.session.setUp({ name, role, designation: "Teacher", pin: TEST_PIN });
    return person;
  }

  const district = await newPerson("District Officer", "officer", { block: null });
  const people = [district];
  for (const [block, teachers] of Object.entries(TEACHERS)) {
    const officer = await newPerson(`${block} Officer`, "officer", { block, sendsTo: district });
    people.push(officer);
    for (const [name, villages] of Object.entries(teachers))
      people.push(
        await newPerson(name, "surveyor", {
          block,
          villages,
          sendsTo: officer,
          isSilent: name === SILENT,
        }),
      );
  }

  return {
    random,
    isCsvOnly,
    people,
    district,
    newPhone,
    blocks: people.filter(({ sendsTo }) => sendsTo === district),
    surveyors: () => people.filter(({ role, isSilent }) => role === "surveyor" && !isSilent),
    counts: {},
    /** Files on their way, which come late. */
    delayed: [],
    /** Lets time pass, and gives the true time. */
    pass(milliseconds = random.between(2, 20) * MINUTE) {
      now += milliseconds;
      for (const person of people) {
        person.now = inIndia(now + person.clockAhead);
        person.device.clock.set(person.now);
      }
      return inIndia(now);
    },
  };
}

export const inPurulia = (block) => ({
  districtCode: "WB-PURULIA",
  districtName: "Purulia",
  blockCode: block && `WB-PURULIA-${block.toUpperCase()}`,
  blockName: block,
});

export const attachmentOf = ({ fileName, uri }) => ({
  name: fileName,
  content: fs.readFileSync(uri),
});

export function pickOn({ device: { filePicker } }, attachments) {
  filePicker.willPick(attachments);
  return filePicker.pick();
}

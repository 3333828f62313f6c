import Papa from "papaparse";
import { firstRun, PILLS, SHEETS } from "../flows.js";
import { sampleStreet } from "./street.js";

/** Runs in the page, so that what is counted is what the app really received. */
function startCounting() {
  window.effort = { taps: 0, keys: 0 };
  document.addEventListener("touchstart", () => window.effort.taps++, true);
  document.addEventListener("keydown", () => window.effort.keys++, true);
}

async function typeInto(user, label, text) {
  const input = user.input(label);
  if (!(await input.evaluate((node) => node === document.activeElement))) await input.tap();
  // What an aid has filled in is cleared at no cost, as if it had never been there.
  await input.selectText();
  await user.page.keyboard.type(text);
}

/** With the fewest taps and keys that need no aid: a list is searched only if the option is out of view. */
async function answerPlainly(user, label, answer) {
  if (PILLS.includes(label)) return user.choose(label, answer);
  if (!SHEETS.includes(label)) return typeInto(user, label, answer);
  const option = new RegExp(`^${answer}(,|$)`);
  await user.tap(`${label}: Choose`);
  const sheet = user.page.getByRole("dialog", { name: label });
  await sheet.getByRole("radio").nth(7).waitFor();
  if ((await sheet.getByLabel(option).count()) === 0)
    await typeInto(user, "Search", answer.slice(0, 3));
  return user.choose(label, option);
}

const OFFERED_AGAIN = ["School name", "Mother tongue", "Reason"];

function createAidedAnswerer() {
  const used = new Set();
  return async (user, label, answer) => {
    const isOffered = OFFERED_AGAIN.includes(label) && used.has(answer);
    used.add(answer);
    if (isOffered) return user.tap(answer);
    if (label === "School type" && (await user.control(answer).isChecked())) return null;
    if (![...PILLS, ...SHEETS].includes(label) && (await user.valueOf(label)) === answer)
      return null;
    if (label === "Father's name") return user.tap(`${label} is ${answer}`);
    if (!label.endsWith("'s name")) return answerPlainly(user, label, answer);
    const [first, family] = answer.split(" ");
    await typeInto(user, label, first);
    return user.tap(`${label} ends in ${family}`);
  };
}

export const WAYS = {
  plain: {
    createAnswerer: () => answerPlainly,
    nextChild: ["Save", "Add child"],
    nextHousehold: ["Done", "New household"],
  },
  aided: {
    createAnswerer: createAidedAnswerer,
    nextChild: ["Save and add another child"],
    nextHousehold: ["Next household"],
  },
};

/** Every answer as the app now shows it, with those that a file leaves out. */
async function readRecords(user) {
  await user.tap("Export");
  const { content } = await user.receive(() => user.tap("Export and share"));
  const { data: rows } = Papa.parse(content.toString(), { header: true, skipEmptyLines: true });
  for (const name of ["Back", "Report", "Village register", /^Dubra/]) await user.tap(name);
  const register = await user.receive(() => user.tap("Share as PDF"));
  return {
    rows: rows.map(({ HouseholdID, ChildID, SurveyedAt, DeviceTag, ...answers }) => answers),
    register: register.content.toString().match(/<tbody.*?<\/tbody>/gs),
  };
}

/** Enters the street on a new phone in one of the `WAYS`. */
export async function walkStreet(browser, { createAnswerer, nextChild, nextHousehold }) {
  const user = await browser.openPhone();
  const answer = createAnswerer();
  async function enter(taps, answers) {
    for (const name of taps) await user.tap(name);
    // The form before this one had an answer there.
    const firstEmpty = "Head of household" in answers ? "Head of household" : "Child's name";
    await user.input(firstEmpty).and(user.page.locator('[value=""]')).waitFor();
    for (const [label, value] of Object.entries(answers)) await answer(user, label, value);
  }

  await firstRun(user);
  await user.page.evaluate(startCounting);
  for (const [door, { household, children }] of sampleStreet().entries()) {
    await enter(door === 0 ? ["New household"] : nextHousehold, household);
    for (const [place, child] of children.entries())
      await enter(place === 0 ? ["Add child"] : nextChild, child);
    await user.tap("Save");
    await user.tap("Mark complete");
  }
  await user.tap("Done");

  const { taps, keys } = await user.page.evaluate(() => window.effort);
  return { taps, keys, records: await readRecords(user) };
}

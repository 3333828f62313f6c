import Papa from "papaparse";
import { TEST_PIN } from "../../../dev/logins.js";
import { REASONS } from "../../../src/config/reasons.js";
import { DAY_MS } from "../../../src/utils/dates.js";
import { firstRun, PILLS, SHEETS, tapAll } from "../flows.js";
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
  const option = new RegExp(`^${answer.replace(/[()]/g, "\\$&")}(,|$)`);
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
  let head;
  return async (user, label, answer) => {
    const isOffered = OFFERED_AGAIN.includes(label) && used.has(answer);
    used.add(answer);
    if (isOffered) return user.tap(answer);
    if (label === "School type" && (await user.control(answer).isChecked())) return null;
    if (![...PILLS, ...SHEETS].includes(label) && (await user.valueOf(label)) === answer)
      return null;
    if (label === "Head of household") head = answer;
    const [first, family] = answer.split(" ");
    if (!label.endsWith("'s name") || !head.endsWith(family))
      return answerPlainly(user, label, answer);
    if (label === "Father's name" && answer === head) return user.tap(`${label} is ${answer}`);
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
  await tapAll(user, "Export", "CSV");
  const { content } = await user.receive(() => user.tap("Export and share"));
  const { data: rows } = Papa.parse(content.toString(), { header: true, skipEmptyLines: true });
  await tapAll(user, "Back", "Report", "Share or print", "Village register", "Dubra, Kanke");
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

  return {
    ...(await user.page.evaluate(() => window.effort)),
    records: await readRecords(user),
    user,
  };
}

export const NEWBORN = "Baby Rani";

/** A year after `walkStreet`, from starting the survey: the first child has gone, one has dropped out, and one is born. */
export async function confirmStreet(user) {
  const street = sampleStreet();
  const everyChild = street.flatMap(({ children }) => children);
  const [gone, dropout] = [everyChild[0], everyChild.findLast((child) => child.Class > 3)];
  async function answerAll(answers) {
    for (const [label, value] of Object.entries(answers)) await answerPlainly(user, label, value);
  }

  await user.tap("Home");
  await user.page.evaluate(
    (timePassed) => Object.assign(window, { timePassed, effort: { taps: 0, keys: 0 } }).timePassed,
    365 * DAY_MS,
  );
  await tapAll(user, "New household", "Start a new survey");
  await answerAll({ "Survey name": "2028", PIN: TEST_PIN });
  await tapAll(user, "Start the survey", "10 households to confirm", /No\. 21 /);
  for (const { household, children } of street) {
    await user.seeControl(new RegExp(`No\\. ${household["Household number"]} .*Tap to change`));
    for (const [place, child] of children.entries()) {
      await user.seeControl(new RegExp(`^${children.length - place} child(ren)? to ask`));
      const verb = child === gone ? "Has left" : child === dropout ? "Change" : "Right";
      await user.tapFirst(`${verb}: ${child["Child's name"]}`);
      if (child !== dropout) continue;
      await answerAll({
        "Education status": "Dropout",
        "Last class attended": child.Class,
        "Year of leaving": "2027",
        Reason: "Long illness",
      });
      await user.tap("Save");
    }
    if (household === street.at(-1).household) {
      await user.tap("Add child");
      await answerAll({
        "Child's name": NEWBORN,
        "Date of birth": "01102027",
        Gender: "Female",
        "Education status": "Never enrolled",
        Reason: REASONS.labelOf("too_young"),
      });
      await user.tap("Save");
    }
    await user.tap("Complete, next door");
  }
  await user.seeControl("To confirm 0");
  await user.tap("Back");
  return { ...(await user.page.evaluate(() => window.effort)), records: await readRecords(user) };
}
